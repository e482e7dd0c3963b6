import { WorkLogForm } from '@/components/work-logs/WorkLogForm';

export default function NewWorkLogScreen() {
  return <WorkLogForm />;
}
