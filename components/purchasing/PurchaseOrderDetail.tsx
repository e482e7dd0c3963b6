import Big from 'big.js';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ApprovalNotice } from '@/components/approvals/ApprovalNotice';
import { Card, Divider, ListCard } from '@/components/common/Card';
import { HeadlineFigure } from '@/components/common/HeadlineFigure';
import { Icon } from '@/components/common/Icon';
import { DetailRow, ListRow } from '@/components/common/ListRow';
import { MetricRow } from '@/components/common/Metrics';
import { Notice } from '@/components/common/Notice';
import { ProgressBar } from '@/components/common/ProgressBar';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { DocumentLedgerCard } from '@/components/finance/DocumentLedgerCard';
import { OrderStageTag } from '@/components/orders/OrderStageTag';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { useAccount } from '@/hooks/useAccount';
import { formatDate } from '@/lib/dates';
import { formatExchangeRate } from '@/lib/exchange-rates';
import { calculateProgressPct } from '@/lib/figures';
import { formatAmount, formatMoney, formatNumber, formatPercent, formatPrice } from '@/lib/numbers';
import { spacing } from '@/lib/tokens';
import { formatQuantity, joinDetails } from '@/lib/units';
import type { PurchaseOrderLineRead, PurchaseOrderRead } from '@/services/generated';

import { PurchaseOrderStatusTag } from './PurchaseOrderTags';
import { ReceiptsCard } from './ReceiptsCard';

interface DetailProps {
  purchaseOrder: PurchaseOrderRead;
}

export function PurchaseOrderDetail({ purchaseOrder }: DetailProps) {
  const { t } = useTranslation();
  const { baseCurrency } = useAccount().company;

  const { currency, lines, orders, orderedDate } = purchaseOrder;
  return (
    <ScrollContent>
      <Notices purchaseOrder={purchaseOrder} />
      <PendingRecords operations={['receivePurchaseOrder']} referencedId={purchaseOrder.id} />
      <SummaryCard purchaseOrder={purchaseOrder} />
      <ListCard
        title={t('purchasing.materials')}
        accessory={<Text variant="secondary">{t('purchasing.lineCount', { count: lines.length })}</Text>}
      >
        {lines.map((line) => (
          <LineRow key={line.materialId} line={line} purchaseOrder={purchaseOrder} />
        ))}
      </ListCard>
      <ReceiptsCard purchaseOrder={purchaseOrder} />
      {orderedDate && (
        <DocumentLedgerCard
          kind="cash_out"
          documentId={purchaseOrder.id}
          canPay={purchaseOrder.status !== 'cancelled'}
        />
      )}
      {orders.length > 0 && (
        <ListCard title={t('purchasing.servedOrders')}>
          {orders.map((order) => (
            <ListRow
              key={order.id}
              title={order.customerName}
              subtitle={joinDetails(order.orderNo, t('purchasing.ships', { date: formatDate(order.shipDate) }))}
              trailing={<OrderStageTag stage={order.stage} />}
              onPress={() => router.push(`/orders/${order.id}`)}
            />
          ))}
        </ListCard>
      )}
      <Card title={t('purchasing.details')}>
        <DetailRow
          label={t('purchasing.createdBy')}
          value={joinDetails(purchaseOrder.createdByName, formatDate(purchaseOrder.createdAt))}
        />
        {currency !== baseCurrency && (
          <>
            <DetailRow label={t('common.exchangeRate')} value={formatExchangeRate(purchaseOrder.exchangeRate)} />
            <DetailRow
              label={t('purchasing.baseAmount', { currency: baseCurrency })}
              value={formatMoney(purchaseOrder.baseAmount, baseCurrency)}
            />
          </>
        )}
        <DetailRow label={t('common.notes')} value={purchaseOrder.notes} />
      </Card>
    </ScrollContent>
  );
}

function Notices({ purchaseOrder }: DetailProps) {
  const { t } = useTranslation();
  const { id, allowedActions, status, approval, overdueDays, expectedDate, endReason, lines } = purchaseOrder;
  const unpricedCount = status === 'draft' ? lines.filter((line) => Big(line.price).eq(0)).length : 0;
  return (
    <>
      {status !== 'cancelled' && <ApprovalNotice approval={approval} />}
      {overdueDays > 0 && expectedDate && (
        <Notice
          tone="danger"
          title={t('purchasing.overdueTitle', { count: overdueDays })}
          message={t('purchasing.overdueMessage', { date: formatDate(expectedDate) })}
        />
      )}
      {unpricedCount > 0 && (
        <Notice
          tone="warning"
          title={t('purchasing.unpriced', { count: unpricedCount })}
          message={t('purchasing.unpricedMessage')}
          onPress={allowedActions.includes('edit') ? () => router.push(`/purchase-orders/${id}/edit`) : undefined}
        />
      )}
      {endReason !== '' && (
        <Notice
          tone="info"
          title={t(status === 'cancelled' ? 'purchasing.cancelled' : 'purchasing.closedShort')}
          message={endReason}
        />
      )}
    </>
  );
}

function SummaryCard({ purchaseOrder }: DetailProps) {
  const { t } = useTranslation();
  const { supplierId, supplierName, orderedDate, expectedDate, overdueDays } = purchaseOrder;
  return (
    <Card>
      <Touchable role="link" hitSlop={spacing.md} onPress={() => router.push(`/parties/${supplierId}`)}>
        <Row gap="none">
          <Text variant="header" style={{ flexShrink: 1 }}>
            {supplierName}
          </Text>
          <Icon name="chevron-right" size={20} color="secondary" />
        </Row>
      </Touchable>
      <HeadlineFigure
        label={t('common.total')}
        value={purchaseOrder.totalAmount}
        currency={purchaseOrder.currency}
        accessory={<PurchaseOrderStatusTag purchaseOrder={purchaseOrder} />}
      />
      <Divider />
      <MetricRow
        metrics={[
          {
            label: t('purchasing.orderedDate'),
            value: orderedDate ? formatDate(orderedDate) : t('purchasing.notPlaced'),
          },
          {
            label: t('purchasing.expected'),
            value: expectedDate ? formatDate(expectedDate) : t('purchasing.notSet'),
            color: overdueDays > 0 ? 'danger' : undefined,
          },
          { label: t('purchasing.received'), value: formatPercent(purchaseOrder.receivedPct) },
        ]}
      />
    </Card>
  );
}

function LineRow({ line, purchaseOrder }: DetailProps & { line: PurchaseOrderLineRead }) {
  const { t } = useTranslation();
  const { currency, receipts } = purchaseOrder;
  const qty = formatQuantity(line.qty, line.unit);
  const percent = calculateProgressPct(line.receivedQty, line.qty);
  return (
    <Touchable
      onPress={() => router.push(`/stock/${line.materialId}`)}
      style={{ paddingVertical: spacing.md, gap: spacing.sm }}
    >
      <Column gap="none">
        <Row align="flex-start">
          <Text weight="semibold" flex>
            {line.materialName}
          </Text>
          <Text weight="semibold" tabular>
            {formatAmount(line.amount, currency)}
          </Text>
        </Row>
        <Text variant="caption">{joinDetails(line.materialCode, `${qty} × ${formatPrice(line.price, currency)}`)}</Text>
      </Column>
      {receipts.length > 0 && (
        <Column gap="xs">
          <ProgressBar label={line.materialName} percent={percent} color={percent >= 100 ? 'success' : 'progress'} />
          <Text variant="caption">
            {t('purchasing.receivedOf', { receivedQty: formatNumber(line.receivedQty), qty })}
          </Text>
        </Column>
      )}
    </Touchable>
  );
}
