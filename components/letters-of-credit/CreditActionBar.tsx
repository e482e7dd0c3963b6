import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { BottomBar } from '@/components/common/Screen';
import { DateFormSheet } from '@/components/form/DateFormSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import { showSnackbar } from '@/services/feedback';
import { type LetterOfCreditRead, payLetterOfCredit, presentLetterOfCredit } from '@/services/generated';

/** Edit, and the next status of `credit`. A paid credit, and a user who cannot edit, get no bar. */
export function CreditActionBar({ credit: { id, orderId, allowedActions } }: { credit: LetterOfCreditRead }) {
  const { t } = useTranslation();
  const presentationSheet = useDisclosure();
  const paymentSheet = useDisclosure();

  async function markPresented(date: string): Promise<void> {
    await presentLetterOfCredit({ path: { id }, body: { date } });
    showSnackbar(t('common.saved'));
  }

  async function markPaid(date: string): Promise<void> {
    await payLetterOfCredit({ path: { id }, body: { date } });
    showSnackbar(t('common.saved'), {
      label: t('ledger.receivable.pay'),
      onPress: () => router.push(`/finance/payments/new?kind=cash_in&orderId=${orderId}`),
    });
  }

  return (
    <>
      {allowedActions.includes('edit') && (
        <BottomBar>
          <Button
            variant="outline"
            label={t('common.edit')}
            onPress={() => router.push(`/letters-of-credit/${id}/edit`)}
          />
          {allowedActions.includes('present') && (
            <Button flex icon="check" label={t('credits.present')} onPress={presentationSheet.open} />
          )}
          {allowedActions.includes('pay') && (
            <Button flex icon="check" label={t('credits.pay')} onPress={paymentSheet.open} />
          )}
        </BottomBar>
      )}
      {presentationSheet.isOpen && (
        <DateFormSheet
          title={t('credits.present')}
          dateLabel={t('credits.presentedDate')}
          onSubmit={markPresented}
          close={presentationSheet.close}
        />
      )}
      {paymentSheet.isOpen && (
        <DateFormSheet
          title={t('credits.pay')}
          message={t('credits.payHint')}
          dateLabel={t('credits.paidDate')}
          onSubmit={markPaid}
          close={paymentSheet.close}
        />
      )}
    </>
  );
}
