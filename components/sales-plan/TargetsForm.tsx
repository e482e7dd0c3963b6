import Big from 'big.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { finishUpdate } from '@/components/form/finish-save';
import { FooterFigure } from '@/components/form/FooterFigure';
import { FormScreen } from '@/components/form/FormScreen';
import { DecimalField, IntegerField } from '@/components/form/TextField';
import type { PlanScope } from '@/hooks/sales-plan/useSalesPlan';
import { useAccount } from '@/hooks/useAccount';
import { useForm } from '@/hooks/useForm';
import { formatPeriod } from '@/lib/dates';
import { formatDecimalInput, formatMoney, parseDecimalInput, sumDecimals } from '@/lib/numbers';
import { decimal, integer, optional } from '@/lib/validation';
import { replaceYearTargets, type SalesPlanRead } from '@/services/generated';

const schema = z.object({
  months: z.array(z.object({ period: z.string(), amount: optional(decimal({ places: 2 })), qty: optional(integer()) })),
});

export function TargetsForm({ plan, scope }: { plan: SalesPlanRead; scope: PlanScope }) {
  const { t } = useTranslation();
  const { company } = useAccount();
  const form = useForm({
    schema,
    initialValues: {
      months: plan.months.map(({ period, targetAmount, targetQty }) => ({
        period,
        amount: Big(targetAmount).eq(0) ? '' : formatDecimalInput(targetAmount),
        qty: String(targetQty ?? ''),
      })),
    },
    onSubmit: async ({ months }) => {
      const targets = months
        .filter(({ amount, qty }) => amount !== null || qty !== null)
        .map((month) => ({ ...month, amount: month.amount ?? '0' }));
      await replaceYearTargets({ body: { year: plan.year, ...scope, targets } });
      finishUpdate();
    },
  });
  const { months } = form.values;
  const totalAmount = sumDecimals(months.map((month) => parseDecimalInput(month.amount) ?? 0));
  const copyJanuary = () =>
    form.setValues({ months: months.map((month) => ({ ...month, ...months[0], period: month.period })) });
  return (
    <FormScreen
      form={form}
      title={t('salesPlan.targetsTitle', { year: plan.year })}
      footerStart={
        <FooterFigure label={t('salesPlan.yearTotal')} value={formatMoney(totalAmount, company.baseCurrency)} />
      }
    >
      <Card title={plan.scopeName ?? company.name}>
        <Row style={styles.heading}>
          <Text variant="caption" style={styles.amount}>
            {t('salesPlan.amount', { currency: company.baseCurrency })}
          </Text>
          <Text variant="caption" flex>
            {t('salesPlan.pieces')}
          </Text>
        </Row>
        {months.map(({ period }, index) => (
          <Column key={period} gap="xs">
            <Row align="flex-start">
              <Text weight="medium" style={styles.month}>
                {formatPeriod(period, 'shortMonth')}
              </Text>
              <Column style={styles.amount}>
                <DecimalField
                  {...form.getNestedField(`months.${index}.amount`)}
                  isLabelHidden
                  label={t('salesPlan.amountOf', { month: formatPeriod(period, 'month') })}
                />
              </Column>
              <IntegerField
                {...form.getNestedField(`months.${index}.qty`)}
                flex
                isLabelHidden
                label={t('salesPlan.piecesOf', { month: formatPeriod(period, 'month') })}
              />
            </Row>
            {index === 0 && (
              <Button variant="text" icon="content-copy" label={t('salesPlan.copyDown')} onPress={copyJanuary} />
            )}
          </Column>
        ))}
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  heading: { marginLeft: 52 },
  month: { width: 44, marginTop: 14 },
  amount: { flex: 1.3 },
});
