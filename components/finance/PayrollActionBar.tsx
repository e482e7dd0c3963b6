import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { BottomBar } from '@/components/common/Screen';
import { DateFormSheet } from '@/components/form/DateFormSheet';
import { useAccount } from '@/hooks/useAccount';
import { useApiAction } from '@/hooks/useApiAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatMoney } from '@/lib/numbers';
import { confirmAction, showSnackbar } from '@/services/feedback';
import { approvePayrollRun, payPayrollRun, type PayrollRunRead, recomputePayrollRun } from '@/services/generated';

export function PayrollActionBar({ run }: { run: PayrollRunRead }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const paymentSheet = useDisclosure();
  const { allowedActions } = run;
  const path = { id: run.id };
  const recompute = useApiAction(() => recomputePayrollRun({ path }), { successMessage: t('payroll.recomputed') });
  const approve = useApiAction(() => approvePayrollRun({ path }), { successMessage: t('payroll.approved') });

  async function approveAfterConfirmation(): Promise<void> {
    const texts = { title: t('payroll.approveTitle'), message: t('payroll.approveMessage') };
    if (await confirmAction({ ...texts, confirmLabel: t('payroll.approve') })) approve.run();
  }

  async function payRun(date: string): Promise<void> {
    await payPayrollRun({ path, body: { date } });
    showSnackbar(t('payroll.paid'));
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
      {paymentSheet.isOpen && (
        <DateFormSheet
          title={t('payroll.pay')}
          message={t('payroll.payMessage', { amount: formatMoney(run.totalAmount, baseCurrency) })}
          dateLabel={t('common.date')}
          onSubmit={payRun}
          close={paymentSheet.close}
        />
      )}
    </>
  );
}
