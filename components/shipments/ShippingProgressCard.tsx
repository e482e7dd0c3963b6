import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { MetricRow } from '@/components/common/Metrics';
import { ProgressBar } from '@/components/common/ProgressBar';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Text } from '@/components/common/Text';
import { SizeMatrixTable } from '@/components/orders/SizeMatrixTable';
import { formatDate } from '@/lib/dates';
import { formatNumber, formatPercent, sumIntegers } from '@/lib/numbers';
import { getRemainingQty, listRemainingLines } from '@/lib/shipment-quantities';
import { formatPieces, joinDetails } from '@/lib/units';
import type { OrderRead } from '@/services/generated';

const VIEWS = ['remaining', 'shipped'] as const;

export function ShippingProgressCard({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const isShipped = order.shippedDate !== null;
  const [chosenView, setChosenView] = useState<(typeof VIEWS)[number]>();
  const view = chosenView ?? (isShipped ? 'shipped' : 'remaining');
  const percent = (order.shippedQty / order.totalQty) * 100;
  const lines =
    view === 'remaining'
      ? listRemainingLines(order.lines)
      : order.lines.map((line) => ({ ...line, qty: line.shippedQty }));
  return (
    <Card>
      <MetricRow
        metrics={[
          { label: t('shipments.ordered'), value: formatNumber(order.totalQty) },
          { label: t('shipments.shipped'), value: formatNumber(order.shippedQty) },
          { label: t('shipments.remaining'), value: formatNumber(sumIntegers(order.lines.map(getRemainingQty))) },
        ]}
      />
      <ProgressBar label={t('shipments.shipped')} percent={percent} color={percent >= 100 ? 'success' : 'progress'} />
      <Text variant="caption">
        {joinDetails(
          !isShipped &&
            order.balanceShipDate &&
            t('shipments.balanceShipsOn', { date: formatDate(order.balanceShipDate) }),
          t('shipments.toleranceLimit', {
            pieces: formatPieces(order.maxShippableQty),
            percent: formatPercent(order.tolerancePct),
          }),
        )}
      </Text>
      {order.shippedQty > 0 && (
        <>
          <SegmentedControl
            options={VIEWS.map((value) => ({ value, label: t(`shipments.${value}`) }))}
            value={view}
            onChange={setChosenView}
          />
          <SizeMatrixTable colours={order.colours} sizes={order.sizes} lines={lines} />
        </>
      )}
    </Card>
  );
}
