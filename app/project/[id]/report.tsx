import { ProjectRoute } from '@/components/project/ProjectRoute';
import { ReportScreen } from '@/components/report/ReportScreen';

export default function ReportRoute() {
  return <ProjectRoute screen={ReportScreen} feature="report" />;
}
