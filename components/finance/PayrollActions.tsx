import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, IconButton } from '@/components/common/Button';
import { BottomBar, goBack } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { useAccount, useToday } from '@/hooks/useAccount';
import { useApiAction } from '@/hooks/useApiAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useForm } from '@/hooks/useForm';
import { formatMoney } from '@/lib/numbers';
import { requiredChoice } from '@/lib/validation';
import { translateError } from '@/services/api-errors';
import { confirmAction, showSnackbar } from '@/services/feedback';
import {
  approvePayrollRun,
  deletePayrollRun,
  payPayrollRun,
  type PayrollRunRead,
  recomputePayrollRun,
} from '@/services/generated';

const paymentSchema = z.object({ date: requiredChoice });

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

export function PayrollBottomBar({ run }: { run: PayrollRunRead }) {
  const { t } = useTranslation();
  const paymentSheet = useDisclosure();
  const { allowedActions } = run;
  const path = { id: run.id };
  const recompute = useApiAction(() => recomputePayrollRun({ path }), { successMessage: t('payroll.recomputed') });
  const approve = useApiAction(() => approvePayrollRun({ path }), { successMessage: t('payroll.approved') });

  async function approveAfterConfirmation(): Promise<void> {
    const texts = { title: t('payroll.approveTitle'), message: t('payroll.approveMessage') };
    if (await confirmAction({ ...texts, confirmLabel: t('payroll.approve') })) approve.run();
  }

  return (
    <>
      {allowedActions.length > 0 && (
        <BottomBar>
          {allowedActions.includes('recompute') && (
            <Button
              variant="outline"
              label={t('payroll.recompute')}
              isLoading={recompute.isPending}
              onPress={recompute.run}
            />
          )}
          {allowedActions.includes('approve') && (
            <Button
              flex
              label={t('payroll.approve')}
              isLoading={approve.isPending}
              onPress={approveAfterConfirmation}
            />
          )}
          {allowedActions.includes('pay') && (
            <Button flex icon="cash-minus" label={t('payroll.pay')} onPress={paymentSheet.open} />
          )}
        </BottomBar>
      )}
      {paymentSheet.isOpen && <PaymentSheet run={run} close={paymentSheet.close} />}
    </>
  );
}

function PaymentSheet({ run, close }: { run: PayrollRunRead; close: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const { baseCurrency } = useAccount().company;
  const form = useForm({
    schema: paymentSchema,
    initialValues: { date: today },
    onSubmit: async (body) => {
      await payPayrollRun({ path: { id: run.id }, body });
      showSnackbar(t('payroll.paid'));
      close();
    },
  });
  return (
    <FormSheet form={form} title={t('payroll.pay')} submitLabel={t('common.confirm')} close={close}>
      <Text color="secondary">{t('payroll.payMessage', { amount: formatMoney(run.totalAmount, baseCurrency) })}</Text>
      <DateField {...form.getField('date')} label={t('common.date')} maxDate={today} />
    </FormSheet>
  );
}
