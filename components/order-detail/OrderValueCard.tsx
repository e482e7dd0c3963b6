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
  return (
    <Column gap="sm" aria-busy={!tracking}>
      <ProgressRow
        label={t('orderDetail.progress.materials')}
        percent={materialCount && (readyCount / materialCount) * 100}
        value={materialCount ? t('orderDetail.materialsIn', { readyCount, materialCount }) : PLACEHOLDER}
      />
      <ProgressRow
        label={t('orderDetail.progress.production')}
        percent={Number(tracking?.progressPct ?? 0)}
        value={tracking ? formatPercent(tracking.progressPct) : PLACEHOLDER}
      />
      <ProgressRow
        label={t('orderDetail.progress.shipped')}
        percent={(order.shippedQty / order.totalQty) * 100}
        value={formatPieces(order.shippedQty)}
      />
      {order.totalAmount !== null && (
        <ProgressRow
          label={t('orderDetail.progress.paid')}
          percent={Number(tracking?.payment?.paidPct ?? 0)}
          value={tracking?.payment ? formatPercent(tracking.payment.paidPct) : PLACEHOLDER}
        />
      )}
    </Column>
  );
}

function ProgressRow({ label, percent, value }: { label: string; percent: number; value: string }) {
  return (
    <Row>
      <Text variant="secondary" style={styles.label}>
        {label}
      </Text>
      <Column flex>
        <ProgressBar label={label} percent={percent} color={percent >= 100 ? 'success' : 'progress'} />
      </Column>
      <Text variant="secondary" color="text" weight="semibold" align="right" tabular style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: 0 },
  label: { minWidth: 74 },
  value: { minWidth: 78 },
});
