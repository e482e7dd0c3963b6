import { useTranslation } from 'react-i18next';

import { useApiAction } from '@/hooks/useApiAction';
import { getStepName } from '@/lib/milestones';
import { showSnackbar } from '@/services/feedback';
import {
  type MilestoneCompletion,
  type MilestoneRead,
  completeMilestone,
  reopenMilestone,
  skipMilestone,
} from '@/services/generated';

/** The one-tap actions on `milestone`. `onSuccess` runs once the screens show the result. */
export function useMilestoneActions(milestone: MilestoneRead, onSuccess?: () => void) {
  const { t } = useTranslation();
  const path = { id: milestone.id };
  const name = getStepName(milestone);

  const reopen = useApiAction(() => reopenMilestone({ path }), {
    onSuccess: ({ data }) => {
      const isOpen = data.status === 'open';
      showSnackbar(isOpen ? t('followUp.reopenedMessage', { name }) : t('followUp.completedAgainMessage'));
      onSuccess?.();
    },
  });

  function reportFinished(message: string, result: MilestoneRead): void {
    const canUndo = milestone.status === 'open' && result.allowedActions.includes('reopen');
    showSnackbar(message, canUndo ? { label: t('followUp.undo'), onPress: () => reopen.run() } : undefined);
    onSuccess?.();
  }

  const complete = useApiAction((body: MilestoneCompletion) => completeMilestone({ path, body }), {
    onSuccess: ({ data }) => reportFinished(t('followUp.completedMessage', { name }), data),
  });
  const skip = useApiAction(() => skipMilestone({ path }), {
    onSuccess: ({ data }) => reportFinished(t('followUp.skippedMessage', { name }), data),
  });
  return { complete, skip, reopen };
}
