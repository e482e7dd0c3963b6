import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ProgressBar } from '@/components/common/ProgressBar';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { TitleRow } from '@/components/common/TitleRow';
import { formatDate } from '@/lib/dates';
import { formatMoney, formatPercent } from '@/lib/numbers';
import { formatDueDate } from '@/lib/purchase-orders';
import { spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import type { PurchaseOrderSummary } from '@/services/generated';

import { OverdueTag, PurchaseOrderStatusTag } from './PurchaseOrderTags';

export function PurchaseOrderCard({ purchaseOrder }: { purchaseOrder: PurchaseOrderSummary }) {
  const { t } = useTranslation();
  const { id, poNo, supplierName, status, orders, lines, overdueDays, receivedPct } = purchaseOrder;
  const separator = t('formats.listSeparator');
  return (
    <Card onPress={() => router.push(`/purchase-orders/${id}`)} style={{ gap: spacing.sm }}>
      <Column gap="none">
        <TitleRow title={supplierName} tag={<PurchaseOrderStatusTag purchaseOrder={purchaseOrder} />} />
        <Text variant="secondary" numberOfLines={1}>
          {joinDetails(poNo, orders.map((order) => order.orderNo).join(separator))}
        </Text>
        <Text variant="secondary" numberOfLines={1}>
          {lines.map((line) => line.materialName).join(separator)}
        </Text>
      </Column>
      {status === 'partly_received' && (
        <Row gap="md">
          <Column flex>
            <ProgressBar label={t('purchasing.received')} percent={receivedPct} />
          </Column>
          <Text variant="secondary" weight="semibold" tabular>
            {formatPercent(receivedPct)}
          </Text>
        </Row>
      )}
      <Row justify="space-between" wrap>
        <Text weight="semibold" tabular>
          {formatMoney(purchaseOrder.totalAmount, purchaseOrder.currency)}
        </Text>
        {overdueDays > 0 ? (
          <OverdueTag dayCount={overdueDays} />
        ) : (
          <Text variant="secondary">
            {formatDueDate(purchaseOrder) ?? formatDate(purchaseOrder.orderedDate ?? purchaseOrder.createdAt)}
          </Text>
        )}
      </Row>
    </Card>
  );
}
