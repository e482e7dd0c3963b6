import { useTranslation } from 'react-i18next';

import { UserPickerField } from '@/components/base-data/PickerFields';
import { Card } from '@/components/common/Card';
import { HeadlineAmount } from '@/components/common/Metrics';
import { Notice } from '@/components/common/Notice';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { ChoiceField } from '@/components/form/ChoiceField';
import { FieldRow } from '@/components/form/FieldFrame';
import { PickerField } from '@/components/form/PickerField';
import { DecimalField, TextField } from '@/components/form/TextField';
import { useAccount } from '@/hooks/useAccount';
import type { Form } from '@/hooks/useForm';
import { type SizeMatrix, useMatrixLines } from '@/hooks/useSizeMatrix';
import { formatMoney, parseDecimalInput, roundAmount, sumIntegers } from '@/lib/numbers';
import { type OrderFormValues, TRADE_TERMS } from '@/lib/order-form';
import { applyPricing, calculateOrderTotal } from '@/lib/order-pricing';
import { formatPieces, joinDetails } from '@/lib/units';

import { PortFields } from './PortFields';

interface TermsStepProps {
  form: Form<OrderFormValues>;
  matrix: SizeMatrix;
  /** The customer and the style. */
  description: string;
  /** The order whose terms were prefilled. */
  sourceOrderNo: string | undefined;
}

function OrderSummaryCard({ form: { values }, matrix, description }: TermsStepProps) {
  const { t } = useTranslation();
  const { baseCurrency, approvalThreshold } = useAccount().company;
  const lines = applyPricing(useMatrixLines(matrix), values);
  const total = calculateOrderTotal(lines, values.currency);
  const baseTotal = roundAmount(total.times(parseDecimalInput(values.exchangeRate) ?? 1), baseCurrency);
  return (
    <Card>
      <Column gap="none">
        <Text variant="secondary">{description}</Text>
        <HeadlineAmount value={total} currency={values.currency} />
        {values.currency !== baseCurrency && <Text variant="secondary">{formatMoney(baseTotal, baseCurrency)}</Text>}
        <Text variant="secondary">
          {joinDetails(
            formatPieces(sumIntegers(lines.map((line) => line.qty))),
            t('orderList.ships', { date: values.shipDate }),
          )}
        </Text>
      </Column>
      {baseTotal.gt(approvalThreshold) && (
        <Notice
          tone="info"
          title={t('orderEditor.needsApproval', { threshold: formatMoney(approvalThreshold, baseCurrency) })}
        />
      )}
    </Card>
  );
}

export function TermsStep(props: TermsStepProps) {
  const { form, sourceOrderNo } = props;
  const { t } = useTranslation();
  const tradeTerms = TRADE_TERMS.map((value) => ({
    value,
    label: value,
    description: t(`orderEditor.tradeTermNames.${value}`),
  }));
  const paymentMethods = (['tt', 'lc'] as const).map((value) => ({
    value,
    label: t(`orderEditor.paymentMethods.${value}`),
  }));
  return (
    <>
      <OrderSummaryCard {...props} />
      {sourceOrderNo ? (
        <Notice tone="brand" icon="history" title={t('orderEditor.termsCopied', { orderNo: sourceOrderNo })} />
      ) : null}
      <Card>
        <PickerField<string>
          {...form.getField('tradeTerms')}
          label={t('orderEditor.tradeTerms')}
          options={tradeTerms}
        />
        <PortFields form={form} />
      </Card>
      <Card>
        <ChoiceField
          {...form.getField('paymentMethod')}
          label={t('orderEditor.paymentMethod')}
          options={paymentMethods}
        />
        <FieldRow>
          <DecimalField {...form.getField('depositPct')} flex label={t('orderEditor.deposit')} suffix="%" />
          <DecimalField {...form.getField('tolerancePct')} flex label={t('orderEditor.tolerance')} suffix="± %" />
        </FieldRow>
      </Card>
      <Card>
        <UserPickerField {...form.getField('ownerId')} label={t('orderEditor.owner')} />
        <TextField {...form.getField('notes')} label={t('common.notes')} multiline isOptional />
      </Card>
    </>
  );
}
