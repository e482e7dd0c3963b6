import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { BottomBar } from '@/components/common/Screen';
import { DateField } from '@/components/form/DateField';
import { FormSheet } from '@/components/form/FormSheet';
import { useToday } from '@/hooks/useAccount';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useForm } from '@/hooks/useForm';
import { requiredChoice } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import { type LetterOfCreditRead, payLetterOfCredit, presentLetterOfCredit } from '@/services/generated';

const schema = z.object({ date: requiredChoice });

type Step = 'present' | 'pay';

/** Edit, and the next status of `credit`. Renders nothing when the user has neither. */
export function CreditActionBar({ credit }: { credit: LetterOfCreditRead }) {
  const { t } = useTranslation();
  const sheet = useDisclosure();
  const step = credit.allowedActions.find((action) => action === 'present' || action === 'pay');
  if (!step) return null;
  return (
    <BottomBar>
      {credit.allowedActions.includes('edit') && (
        <Button
          variant="outline"
          label={t('common.edit')}
          onPress={() => router.push(`/letters-of-credit/${credit.id}/edit`)}
        />
      )}
      <Button flex icon="check" label={t(`credits.${step}`)} onPress={sheet.open} />
      {sheet.isOpen && <StepSheet credit={credit} step={step} close={sheet.close} />}
    </BottomBar>
  );
}

function StepSheet({ credit, step, close }: { credit: LetterOfCreditRead; step: Step; close: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const isPayment = step === 'pay';
  const form = useForm({
    schema,
    initialValues: { date: today },
    onSubmit: async (body) => {
      await (isPayment ? payLetterOfCredit : presentLetterOfCredit)({ path: { id: credit.id }, body });
      close();
      const recordReceipt = {
        label: t('ledger.receivable.pay'),
        onPress: () => router.push(`/finance/payments/new?kind=cash_in&orderId=${credit.orderId}`),
      };
      showSnackbar(t('common.saved'), isPayment ? recordReceipt : undefined);
    },
  });
  return (
    <FormSheet form={form} close={close} title={t(`credits.${step}`)} submitLabel={t('common.confirm')}>
      <DateField
        {...form.getField('date')}
        label={t(isPayment ? 'credits.paidDate' : 'credits.presentedDate')}
        hint={isPayment ? t('credits.payHint') : undefined}
        maxDate={today}
      />
    </FormSheet>
  );
}
