import { router } from 'expo-router';
import { t } from 'i18next';
import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/common/StatusTag';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/numbers';
import type { Tone } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';
import type { EntryStatus, LedgerEntryRow } from '@/services/generated';

import { AmountRow } from './AmountRow';
import { isPaymentKind } from './entry-kinds';

const STATUS_TONES: Record<EntryStatus, Tone> = {
  open: 'info',
  overdue: 'danger',
  settled: 'success',
  written_off: 'warning',
  voided: 'neutral',
};

export function getEntryTitle(entry: LedgerEntryRow): string {
  return entry.partyName ?? (entry.category ? t(`ledger.categories.${entry.category}`) : t('finance.noParty'));
}

export function EntryStatusTag({ entry }: { entry: LedgerEntryRow }) {
  const { t } = useTranslation();
  const { kind, status, overdueDays } = entry;
  if (isPaymentKind(kind) && status === 'settled') return null;
  if (isPaymentKind(kind) && status === 'open') return <StatusTag tone="brand" label={t('ledger.unallocated')} />;
  const label = overdueDays > 0 ? t('ledger.daysOverdue', { count: overdueDays }) : t(`ledger.statuses.${status}`);
  return <StatusTag tone={STATUS_TONES[status]} label={label} />;
}

/** A receivable or payable. While it is open, the row shows what is still owed. */
export function EntryRow({ entry }: { entry: LedgerEntryRow }) {
  const { t } = useTranslation();
  const isOpen = entry.status === 'open' || entry.status === 'overdue';
  return (
    <AmountRow
      title={getEntryTitle(entry)}
      subtitle={joinDetails(entry.entryNo, entry.orderNo ?? entry.poNo ?? entry.note)}
      amount={formatMoney(isOpen ? entry.openAmount : entry.amount, entry.currency)}
      isVoided={entry.status === 'voided'}
      detail={
        entry.status === 'open' ? (
          t('ledger.dueOn', { date: formatDate(entry.dueDate) })
        ) : (
          <EntryStatusTag entry={entry} />
        )
      }
      onPress={() => router.push(`/finance/entries/${entry.id}`)}
    />
  );
}
