import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/common/StatusTag';
import type { Tone } from '@/lib/tokens';
import type { LetterOfCreditStatus } from '@/services/generated';

const STATUS_TONES: Record<LetterOfCreditStatus, Tone> = {
  received: 'brand',
  presented: 'info',
  paid: 'success',
  expired: 'danger',
};

export function CreditStatusTag({ status }: { status: LetterOfCreditStatus }) {
  const { t } = useTranslation();
  return <StatusTag tone={STATUS_TONES[status]} label={t(`credits.status.${status}`)} />;
}
