import { useTranslation } from 'react-i18next';

import { type ApiAction, useApiAction } from '@/hooks/useApiAction';
import { translateError } from '@/services/api-errors';
import { showSnackbar } from '@/services/feedback';
import { completeTask, reopenTask, type TaskRead } from '@/services/generated';

type ToggledTask = Pick<TaskRead, 'id' | 'done'>;

/** Completes an open task, with an undo, or reopens a done one. */
export function useToggleTask(): ApiAction<ToggledTask> {
  const { t } = useTranslation();

  // Not a mutation of this hook: the row that owns it has left the list by the time the user can undo.
  function undoCompletion(id: string): void {
    reopenTask({ path: { id } }).catch((error: unknown) => showSnackbar(translateError(error)));
  }

  return useApiAction(({ id, done }: ToggledTask) => (done ? reopenTask : completeTask)({ path: { id } }), {
    onSuccess: (_, { id, done }) => {
      if (done) showSnackbar(t('tasks.reopened'));
      else showSnackbar(t('tasks.completed'), { label: t('tasks.undo'), onPress: () => undoCompletion(id) });
    },
  });
}
