import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { TaskForm } from '@/components/tasks/TaskForm';
import { useTask } from '@/hooks/tasks/useTasks';

export default function EditTaskScreen() {
  const { t } = useTranslation();
  const query = useTask(useLocalSearchParams<{ id: string }>().id);
  return (
    <QueryScreen title={t('tasks.edit')} query={query}>
      {(task) => <TaskForm task={task} />}
    </QueryScreen>
  );
}
