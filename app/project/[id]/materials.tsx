import { ProjectRoute } from '@/components/project/ProjectRoute';
import { MaterialsScreen } from '@/components/materials/MaterialsScreen';

export default function MaterialsRoute() {
  return <ProjectRoute screen={MaterialsScreen} />;
}
