import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/common/StatusTag';
import type { Tone } from '@/lib/tokens';
import type { OrderStage } from '@/services/generated';

const STAGE_TONES: Record<OrderStage, Tone> = {
  draft: 'neutral',
  pending_approval: 'warning',
  confirmed: 'brand',
  in_production: 'info',
  shipped: 'success',
  closed: 'neutral',
  cancelled: 'danger',
};

export function OrderStageTag({ stage }: { stage: OrderStage }) {
  const { t } = useTranslation();
  return <StatusTag label={t(`orderStages.${stage}`)} tone={STAGE_TONES[stage]} />;
}
