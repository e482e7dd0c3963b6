import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { goBack } from '@/components/common/Screen';
import { translateError } from '@/services/api-errors';
import { confirmAction, showSnackbar } from '@/services/feedback';
import { deletePayrollRun, type PayrollRunRead } from '@/services/generated';

export function DeletePayrollRunButton({ run }: { run: PayrollRunRead }) {
  const { t } = useTranslation();
  // Not useApiAction, which would wait for the deleted run to reload before leaving the screen.
  const { mutate, isPending } = useMutation({
    mutationFn: () => deletePayrollRun({ path: { id: run.id } }),
    onSuccess: () => {
      showSnackbar(t('payroll.deleted'));
      goBack();
    },
    onError: (error) => showSnackbar(translateError(error)),
  });

  async function deleteAfterConfirmation(): Promise<void> {
    const texts = { title: t('payroll.deleteTitle'), message: t('payroll.deleteMessage') };
    if (await confirmAction({ ...texts, confirmLabel: t('payroll.delete'), isDestructive: true })) mutate();
  }

  if (!run.allowedActions.includes('delete')) return null;
  return (
    <IconButton
      icon="trash-can-outline"
      label={t('payroll.delete')}
      isLoading={isPending}
      onPress={deleteAfterConfirmation}
    />
  );
}
