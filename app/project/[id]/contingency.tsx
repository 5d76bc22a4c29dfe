import { ProjectRoute } from '@/components/project/ProjectRoute';
import { ContingencyScreen } from '@/components/schedule/ContingencyScreen';

export default function ContingencyRoute() {
  return <ProjectRoute screen={ContingencyScreen} feature="contingency" />;
}
