/** The lines and terms of the document that a request refers to. */
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmendmentChanges } from '@/components/amendments/AmendmentChanges';
import { AmountRow } from '@/components/common/AmountRow';
import { Card, CardLink, ListCard } from '@/components/common/Card';
import { DetailRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { OrderLinesCard } from '@/components/order-detail/OrderLinesCard';
import { formatFullDate } from '@/lib/dates';
import { formatAmount, formatPercent, formatPrice } from '@/lib/numbers';
import { formatQuantity, joinDetails } from '@/lib/units';
import type { ApprovalDetail, OrderRead, PurchaseOrderRead } from '@/services/generated';

function OrderTermsSummary({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const deposit =
    Number(order.depositPct) > 0 && t('approvals.deposit', { percent: formatPercent(order.depositPct ?? 0) });
  return (
    <Card
      title={order.orderNo}
      accessory={<CardLink label={t('approvals.openOrder')} onPress={() => router.push(`/orders/${order.id}`)} />}
    >
      <DetailRow
        label={t('orderEditor.style')}
        value={order.styleNo && `${order.styleNo} ${order.styleName}`}
        onPress={() => router.push(`/samples/${order.sampleId}`)}
      />
      <DetailRow label={t('orderEditor.customerPoNo')} value={order.customerPoNo} />
      <DetailRow label={t('orderEditor.shipDate')} value={formatFullDate(order.shipDate)} />
      <DetailRow
        label={t('orderEditor.tradeTerms')}
        value={joinDetails(order.tradeTerms, order.portOfLoading, order.portOfDischarge)}
      />
      <DetailRow
        label={t('orderEditor.paymentMethod')}
        value={joinDetails(t(`orderEditor.paymentMethods.${order.paymentMethod}`), deposit)}
      />
      <DetailRow label={t('orderEditor.tolerance')} value={`±${formatPercent(order.tolerancePct)}`} />
      <DetailRow label={t('common.notes')} value={order.notes} />
    </Card>
  );
}

function PurchaseOrderCards({ purchaseOrder }: { purchaseOrder: PurchaseOrderRead }) {
  const { t } = useTranslation();
  const { currency, expectedDate } = purchaseOrder;
  const link = (
    <CardLink
      label={t('approvals.openPurchaseOrder')}
      onPress={() => router.push(`/purchase-orders/${purchaseOrder.id}`)}
    />
  );
  return (
    <>
      <ListCard title={t('approvals.materials')}>
        {purchaseOrder.lines.map((line) => (
          <AmountRow
            key={line.materialId}
            title={line.materialName}
            subtitle={joinDetails(
              line.materialCode,
              `${formatQuantity(line.qty, line.unit)} × ${formatPrice(line.price, currency)}`,
            )}
            amount={formatAmount(line.amount, currency)}
            onPress={() => router.push(`/stock/${line.materialId}`)}
          />
        ))}
      </ListCard>
      <Card title={purchaseOrder.poNo} accessory={link}>
        <DetailRow label={t('approvals.expectedDate')} value={expectedDate && formatFullDate(expectedDate)} />
        {purchaseOrder.orders.map((order) => (
          <DetailRow
            key={order.id}
            label={t('approvals.forOrder')}
            value={joinDetails(order.orderNo, order.customerName)}
            onPress={() => router.push(`/orders/${order.id}`)}
          />
        ))}
        <DetailRow label={t('common.notes')} value={purchaseOrder.notes} />
      </Card>
    </>
  );
}

export function ApprovalDocument({ approval: { order, amendment, purchaseOrder } }: { approval: ApprovalDetail }) {
  const { t } = useTranslation();
  return (
    <>
      {amendment && (
        <Card title={t('amendments.numbered', { number: amendment.number })}>
          <Text>{amendment.reason}</Text>
          <AmendmentChanges amendment={amendment} />
        </Card>
      )}
      {order && !amendment && <OrderLinesCard order={order} />}
      {order && <OrderTermsSummary order={order} />}
      {purchaseOrder && <PurchaseOrderCards purchaseOrder={purchaseOrder} />}
    </>
  );
}
