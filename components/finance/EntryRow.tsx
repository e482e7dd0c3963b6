import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { Avatar } from '@/components/common/Avatar';
import { formatDate } from '@/lib/dates';
import { formatMoney } from '@/lib/numbers';
import { joinDetails } from '@/lib/units';
import type { LedgerEntryRow } from '@/services/generated';

import { getEntryTitle } from './entry-title';
import { EntryStatusTag } from './EntryStatusTag';

/** A receivable or payable. While it is open, the row shows what is still owed. */
export function EntryRow({ entry }: { entry: LedgerEntryRow }) {
  const { t } = useTranslation();
  const isOpen = entry.status === 'open' || entry.status === 'overdue';
  return (
    <AmountRow
      leading={<Avatar name={getEntryTitle(entry)} size={36} />}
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
