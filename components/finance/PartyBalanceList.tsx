import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { AmountRow } from '@/components/common/AmountRow';
import { Avatar } from '@/components/common/Avatar';
import { PagedList } from '@/components/common/PagedList';
import type { EmptyListViewProps } from '@/components/common/StateViews';
import { usePartyBalances } from '@/hooks/finance/useLedger';
import { toSinglePage } from '@/hooks/list-queries';
import type { Search } from '@/hooks/useSearch';
import { formatAmount, formatMoney } from '@/lib/numbers';
import type { PartyBalance } from '@/services/generated';

import type { OwedKind } from './entry-kinds';
import { OpenTotalCard } from './OpenTotalCard';
import { OverdueCaption } from './OverdueCaption';

interface PartyBalanceListProps {
  kind: OwedKind;
  search: Search;
  empty: EmptyListViewProps;
  onSelect: (partyId: string | undefined) => void;
}

export function PartyBalanceList({ kind, search, empty, onSelect }: PartyBalanceListProps) {
  const query = usePartyBalances({ kind, search: search.term });

  return (
    <PagedList
      query={toSinglePage(query, ({ items }) => items.map((row) => ({ ...row, id: `${row.partyId}:${row.currency}` })))}
      layout="rows"
      empty={empty}
      onClearFilters={search.term !== '' && (() => search.setText(''))}
      header={query.data?.items.length ? <OpenTotalCard kind={kind} totals={query.data} /> : null}
      renderItem={(row) => <PartyBalanceRow row={row} onPress={() => onSelect(row.partyId ?? undefined)} />}
    />
  );
}

function PartyBalanceRow({ row, onPress }: { row: PartyBalance; onPress: () => void }) {
  const { t } = useTranslation();
  const name = row.partyName ?? t('finance.noParty');
  const countText = row.entryCount > 0 && t('ledger.openCount', { count: row.entryCount });
  const depositText =
    Big(row.unallocatedAmount).gt(0) &&
    t('ledger.prepaidAmount', { amount: formatAmount(row.unallocatedAmount, row.currency) });
  return (
    <AmountRow
      leading={<Avatar name={name} size={36} />}
      title={name}
      subtitle={[countText, depositText].filter(Boolean).join('\n')}
      amount={formatMoney(row.openAmount, row.currency)}
      detail={<OverdueCaption amount={row.overdueAmount} currency={row.currency} />}
      onPress={onPress}
    />
  );
}
