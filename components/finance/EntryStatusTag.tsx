import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/common/StatusTag';
import type { Tone } from '@/lib/tokens';
import type { EntryStatus, LedgerEntryRow } from '@/services/generated';

import { isPaymentKind } from './entry-kinds';

const STATUS_TONES: Record<EntryStatus, Tone> = {
  open: 'info',
  overdue: 'danger',
  settled: 'success',
  written_off: 'warning',
  voided: 'neutral',
};

export function EntryStatusTag({ entry }: { entry: LedgerEntryRow }) {
  const { t } = useTranslation();
  const { kind, status, overdueDays } = entry;
  if (isPaymentKind(kind) && status === 'settled') return null;
  if (isPaymentKind(kind) && status === 'open') return <StatusTag tone="brand" label={t('ledger.unallocated')} />;
  const label = overdueDays > 0 ? t('ledger.daysOverdue', { count: overdueDays }) : t(`ledger.statuses.${status}`);
  return <StatusTag tone={STATUS_TONES[status]} label={label} />;
}
