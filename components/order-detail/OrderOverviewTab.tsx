import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ApprovalNotice } from '@/components/approvals/ApprovalNotice';
import { Notice } from '@/components/common/Notice';
import { ScrollContent } from '@/components/common/ScrollContent';
import { OrderCostCard } from '@/components/finance/OrderCostCard';
import { OrderRiskBanner } from '@/components/follow-up/OrderRiskBanner';
import { OrderProductionCard } from '@/components/production/OrderProductionCard';
import { OrderPlanCard } from '@/components/sales-plan/OrderPlanCard';
import { PendingRecords } from '@/components/sync/PendingRecords';
import type { OrderRead } from '@/services/generated';

import { OrderLinesCard } from './OrderLinesCard';
import { OrderTermsCard } from './OrderTermsCard';
import { OrderValueCard } from './OrderValueCard';
import { StageTimeline } from './StageTimeline';

export function OrderOverviewTab({ order }: { order: OrderRead }) {
  const { t } = useTranslation();
  const isConfirmed = order.confirmedDate !== null;
  return (
    <ScrollContent>
      <PendingRecords operations={['createShipment']} referencedId={order.id} />
      <OrderRiskBanner order={order} />
      {order.stage !== 'cancelled' && <ApprovalNotice approval={order.approval} />}
      {order.pendingAmendmentId !== null && (
        <Notice
          tone="warning"
          icon="clock-outline"
          title={t('orderDetail.amendmentPending')}
          message={t('orderDetail.amendmentPendingMessage')}
          onPress={() => router.push(`/orders/${order.id}/amendments`)}
        />
      )}
      <StageTimeline order={order} />
      <OrderValueCard order={order} />
      <OrderLinesCard order={order} />
      {isConfirmed && <OrderProductionCard order={order} />}
      {isConfirmed && <OrderCostCard order={order} />}
      <OrderTermsCard order={order} />
      <OrderPlanCard order={order} />
    </ScrollContent>
  );
}
