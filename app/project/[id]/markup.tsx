import { ProjectRoute } from '@/components/project/ProjectRoute';
import { MarkupScreen } from '@/components/markup/MarkupScreen';

export default function MarkupRoute() {
  return <ProjectRoute screen={MarkupScreen} feature="markup" />;
}
