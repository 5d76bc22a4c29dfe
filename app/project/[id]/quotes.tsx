import { ProjectRoute } from '@/components/project/ProjectRoute';
import { QuotesScreen } from '@/components/quotes/QuotesScreen';

export default function QuotesRoute() {
  return <ProjectRoute screen={QuotesScreen} feature="quotes" />;
}
