import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/common/StatusTag';
import type { Tone } from '@/lib/tokens';
import type { SampleStatus } from '@/services/generated';

const STATUS_TONES: Record<SampleStatus, Tone> = {
  draft: 'neutral',
  sent: 'info',
  approved: 'success',
  rejected: 'danger',
};

export function SampleStatusTag({ status }: { status: SampleStatus }) {
  const { t } = useTranslation();
  return <StatusTag label={t(`samples.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
