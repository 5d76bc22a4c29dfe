import { ProjectRoute } from '@/components/project/ProjectRoute';
import { ResultScreen } from '@/components/result/ResultScreen';

export default function ResultRoute() {
  return <ProjectRoute screen={ResultScreen} />;
}
