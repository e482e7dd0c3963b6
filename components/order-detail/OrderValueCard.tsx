import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { HeadlineAmount } from '@/components/common/Metrics';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useOrderTracking } from '@/hooks/orders/useOrders';
import { useAccount } from '@/hooks/useAccount';
import { formatMoney, formatPercent } from '@/lib/numbers';
import { spacing } from '@/lib/tokens';
import { formatPieces } from '@/lib/units';
import type { OrderRead } from '@/services/generated';

// Shown for a figure that has not loaded or does not apply.
const PLACEHOLDER = '–';

/** The order's value, or its quantity for roles that cannot read prices, and its progress once confirmed. */
export function OrderValueCard({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;
  const { totalAmount, baseAmount, currency } = order;
  const tolerance = `±${formatPercent(order.tolerancePct)}`;
  return (
    <Card>
      <Column gap="none">
        <Row justify="space-between" wrap style={styles.line}>
          <Text variant="secondary">{t(totalAmount === null ? 'orderDetail.quantity' : 'orderDetail.value')}</Text>
          <Text variant="secondary" tabular>
            {totalAmount === null ? tolerance : `${formatPieces(order.totalQty)} ${tolerance}`}
          </Text>
        </Row>
        <Row justify="space-between" align="baseline" wrap style={styles.line}>
          {totalAmount === null ? (
            <Text variant="amount">{formatPieces(order.totalQty)}</Text>
          ) : (
            <HeadlineAmount value={totalAmount} currency={currency} />
          )}
          {baseAmount !== null && currency !== baseCurrency && (
            <Text variant="secondary" tabular>
              {formatMoney(baseAmount, baseCurrency)}
            </Text>
          )}
        </Row>
      </Column>
      {order.confirmedDate !== null && order.stage !== 'cancelled' && <OrderProgress order={order} />}
    </Card>
  );
}

function OrderProgress({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const { data: tracking, error, refetch } = useOrderTracking(order.id);
  if (!tracking && error)
    return <Notice tone="warning" icon="refresh" title={t('orderDetail.progressFailed')} onPress={refetch} />;
  const materialCount = tracking?.materials.length ?? 0;
  const readyCount = tracking?.readyMaterialCount ?? 0;
  const rows = [
    {
      label: t('orderDetail.progress.materials'),
      percent: materialCount && (readyCount / materialCount) * 100,
      value: materialCount ? t('orderDetail.materialsIn', { readyCount, materialCount }) : PLACEHOLDER,
    },
    {
      label: t('orderDetail.progress.production'),
      percent: Number(tracking?.progressPct ?? 0),
      value: tracking ? formatPercent(tracking.progressPct) : PLACEHOLDER,
    },
    {
      label: t('orderDetail.progress.shipped'),
      percent: (order.shippedQty / order.totalQty) * 100,
      value: formatPieces(order.shippedQty),
    },
  ];
  if (order.totalAmount !== null) {
    rows.push({
      label: t('orderDetail.progress.paid'),
      percent: Number(tracking?.payment?.paidPct ?? 0),
      value: tracking?.payment ? formatPercent(tracking.payment.paidPct) : PLACEHOLDER,
    });
  }
  return <ProgressTable rows={rows} isLoading={!tracking} />;
}

interface ProgressTableProps {
  rows: { label: string; percent: number; value: string }[];
  isLoading: boolean;
}

/** Laid out by column, so that the bars align at any text size. A screen reader reads each row from its bar. */
function ProgressTable({ rows, isLoading }: ProgressTableProps) {
  return (
    <Row gap="md" align="stretch" aria-busy={isLoading} style={styles.table}>
      <Column gap="none">
        {rows.map(({ label }) => (
          <Text key={label} variant="secondary" style={styles.cell}>
            {label}
          </Text>
        ))}
      </Column>
      <Column gap="none" justify="space-around" flex>
        {rows.map(({ label, percent, value }) => (
          <ProgressBar
            key={label}
            label={label}
            valueText={value}
            percent={percent}
            color={percent >= 100 ? 'success' : 'progress'}
          />
        ))}
      </Column>
      <Column gap="none" align="flex-end" style={styles.values}>
        {rows.map(({ label, value }) => (
          <Text key={label} variant="secondary" color="text" weight="semibold" tabular style={styles.cell}>
            {value}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  table: { marginVertical: -spacing.xs },
  cell: { paddingVertical: spacing.xs },
  values: { minWidth: 64 },
});
