import { ProjectRoute } from '@/components/project/ProjectRoute';
import { WorkingScreen } from '@/components/pricing/WorkingScreen';

export default function WorkingRoute() {
  return <ProjectRoute screen={WorkingScreen} />;
}
