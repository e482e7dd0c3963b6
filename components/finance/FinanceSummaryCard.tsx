import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { HeadlineAmount, MetricRow } from '@/components/common/Metrics';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useAccount } from '@/hooks/useAccount';
import { useColors } from '@/hooks/useColors';
import { formatSignedNumber, formatWholeAmount } from '@/lib/figures';
import type { FinanceSummary } from '@/services/generated';

export function FinanceSummaryCard({ summary }: { summary: FinanceSummary }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;

  return (
    <Card style={{ backgroundColor: useColors().inverse }}>
      <Column gap="none">
        <Text variant="caption" color="onInverseSecondary">
          {t('finance.customersOwe')}
        </Text>
        <HeadlineAmount value={summary.receivableAmount} currency={baseCurrency} color="brand" />
      </Column>
      <MetricRow
        labelColor="onInverseSecondary"
        metrics={[
          {
            label: t('finance.overdue'),
            value: formatWholeAmount(summary.overdueAmount),
            color: Big(summary.overdueAmount).gt(0) ? 'onInverseDanger' : 'onInverse',
          },
          { label: t('finance.weOwe'), value: formatWholeAmount(summary.payableAmount), color: 'onInverse' },
          {
            label: t('finance.netCash'),
            value: formatSignedNumber(Big(summary.monthNetCashAmount).round()),
            color: 'onInverse',
          },
        ]}
      />
    </Card>
  );
}
