import { useLocalSearchParams } from 'expo-router';

import { TaskForm } from '@/components/tasks/TaskForm';

export default function NewTaskScreen() {
  return <TaskForm orderId={useLocalSearchParams<{ orderId?: string }>().orderId} />;
}
