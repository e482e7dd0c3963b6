import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/common/StatusTag';
import type { Tone } from '@/lib/tokens';
import type { PurchaseOrderStatus, PurchaseOrderSummary } from '@/services/generated';

const STATUS_TONES: Record<PurchaseOrderStatus, Tone> = {
  draft: 'neutral',
  pending_approval: 'warning',
  ordered: 'brand',
  partly_received: 'info',
  received: 'success',
  cancelled: 'neutral',
};

export function PurchaseOrderStatusTag({ purchaseOrder }: { purchaseOrder: PurchaseOrderSummary }) {
  const { t } = useTranslation();
  const { status, isClosedShort } = purchaseOrder;
  if (isClosedShort) return <StatusTag tone="neutral" label={t('purchasing.closedShort')} />;
  return <StatusTag tone={STATUS_TONES[status]} label={t(`purchasing.statuses.${status}`)} />;
}

export function OverdueTag({ dayCount }: { dayCount: number }) {
  const { t } = useTranslation();
  return <StatusTag tone="danger" label={t('purchasing.daysLate', { count: dayCount })} />;
}
