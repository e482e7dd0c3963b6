import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/common/StatusTag';
import type { Tone } from '@/lib/tokens';
import type { PayrollStatus } from '@/services/generated';

const STATUS_TONES: Record<PayrollStatus, Tone> = { draft: 'neutral', approved: 'info', paid: 'success' };

export function PayrollStatusTag({ status }: { status: PayrollStatus }) {
  const { t } = useTranslation();
  return <StatusTag tone={STATUS_TONES[status]} label={t(`payroll.statuses.${status}`)} />;
}
