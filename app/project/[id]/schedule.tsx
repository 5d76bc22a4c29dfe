import { ProjectRoute } from '@/components/project/ProjectRoute';
import { ScheduleScreen } from '@/components/schedule/ScheduleScreen';

export default function ScheduleRoute() {
  return <ProjectRoute screen={ScheduleScreen} feature="schedule" />;
}
