import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getPartySource } from '@/components/base-data/record-sources';
import { FloatingButton } from '@/components/common/Button';
import { SectionLabel } from '@/components/common/Card';
import { Chip, ChipBar } from '@/components/common/Chip';
import { FilterChip } from '@/components/common/FilterChip';
import { RecordFilterChip } from '@/components/common/RecordFilterChip';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { type EmptyListViewProps, RoleGate } from '@/components/common/StateViews';
import { ListWithPending } from '@/components/sync/ListWithPending';
import { useParty } from '@/hooks/base-data/useBaseData';
import { useLedgerEntryList, useOpenEntries, usePartyBalances } from '@/hooks/finance/useLedger';
import { useSearch } from '@/hooks/useSearch';
import type { AgeingBucketCode, EntryStatus, ListLedgerEntriesData } from '@/services/generated';

import { AGEING_BUCKETS, type OwedKind, PARTY_TYPES, SETTLING_KINDS } from './entry-kinds';
import { EntryRow } from './EntryRow';
import { OpenTotalCard } from './OpenTotalCard';
import { PartyBalanceList } from './PartyBalanceList';
import { UnallocatedPayments } from './UnallocatedPayments';

const STATUS_FILTERS = ['open', 'overdue', 'settled', undefined] as const;

interface Filters {
  status?: EntryStatus;
  partyId?: string;
  bucket?: AgeingBucketCode;
}

/** Receivables or payables, one by one or by party. Links may preset `partyId` and `bucket`. */
export function EntryListScreen({ kind }: { kind: OwedKind }) {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ partyId?: string; bucket?: AgeingBucketCode }>();
  const search = useSearch();
  const [view, setView] = useState<'entries' | 'parties'>('entries');
  const [filters, setFilters] = useState<Filters>({ status: 'open', partyId: params.partyId, bucket: params.bucket });
  const title = t(`ledger.${kind}.title`);
  const addAction = { label: t(`ledger.${kind}.add`), onPress: () => router.push(`/finance/entries/new?kind=${kind}`) };
  const empty: EmptyListViewProps = {
    icon: kind === 'receivable' ? 'tray-arrow-down' : 'tray-arrow-up',
    title: t(`ledger.${kind}.emptyTitle`),
    message: t(`ledger.${kind}.emptyMessage`),
    action: addAction,
  };
  const isFiltered = Boolean(search.term || filters.partyId || filters.bucket) || filters.status !== 'open';

  function showEntries(partyId?: string): void {
    search.setText('');
    setFilters({ status: 'open', partyId });
    setView('entries');
  }

  return (
    <RoleGate roles={['finance']} title={title}>
      <Screen
        title={title}
        header={
          <>
            <SegmentedControl
              value={view}
              onChange={setView}
              options={[
                { value: 'entries', label: t('ledger.entries') },
                { value: 'parties', label: t(`ledger.${kind}.byParty`) },
              ]}
            />
            <SearchField search={search} placeholder={view === 'entries' ? t('ledger.searchPlaceholder') : undefined} />
            {view === 'entries' && <EntryFilters kind={kind} filters={filters} onChange={setFilters} />}
          </>
        }
      >
        {view === 'entries' ? (
          <EntryList
            kind={kind}
            query={{ ...filters, search: search.term }}
            empty={empty}
            onClearFilters={isFiltered && (() => showEntries())}
            addButton={<FloatingButton {...addAction} />}
          />
        ) : (
          <PartyBalanceList kind={kind} search={search} empty={empty} onSelect={showEntries} />
        )}
      </Screen>
    </RoleGate>
  );
}

interface EntryFiltersProps {
  kind: OwedKind;
  filters: Filters;
  onChange: (filters: Filters) => void;
}

function EntryFilters({ kind, filters, onChange }: EntryFiltersProps) {
  const { t } = useTranslation();
  const party = useParty(filters.partyId ?? '').data;
  return (
    <ChipBar>
      <RecordFilterChip
        label={t(`finance.${PARTY_TYPES[kind]}`)}
        source={getPartySource(PARTY_TYPES[kind])}
        value={party}
        onChange={(selected) => onChange({ ...filters, partyId: selected?.id })}
      />
      <FilterChip
        label={t('ledger.ageing')}
        options={AGEING_BUCKETS.map((code) => ({ value: code, label: t(`ledger.bucketNames.${code}`) }))}
        value={filters.bucket ?? null}
        onChange={(bucket) => onChange({ ...filters, status: 'open', bucket: bucket ?? undefined })}
      />
      {STATUS_FILTERS.map((status) => (
        <Chip
          key={status ?? 'all'}
          label={status ? t(`ledger.statuses.${status}`) : t('common.all')}
          isSelected={status === filters.status}
          onPress={() => onChange({ partyId: filters.partyId, status })}
        />
      ))}
    </ChipBar>
  );
}

interface EntryListProps {
  kind: OwedKind;
  query: ListLedgerEntriesData['query'];
  empty: EmptyListViewProps;
  onClearFilters: (() => void) | false;
  addButton: ReactNode;
}

function EntryList({ kind, query, addButton, ...listProps }: EntryListProps) {
  const { t } = useTranslation();
  const entries = useLedgerEntryList({ ...query, kind });
  const partyId = query?.partyId;
  const payments = useOpenEntries({ kind: SETTLING_KINDS[kind], partyId }, partyId !== undefined).data ?? [];
  const totals = usePartyBalances({ kind, search: '' }).data;
  const hasTotal = !listProps.onClearFilters && Boolean(entries.data?.length);
  return (
    <>
      <ListWithPending
        pendingFilter={{ operations: ['createLedgerEntry'], where: { kind } }}
        {...listProps}
        query={entries}
        layout="rows"
        hasFloatingButton
        header={
          hasTotal
            ? totals && <OpenTotalCard kind={kind} totals={totals} />
            : payments.length > 0 && (
                <>
                  <UnallocatedPayments payments={payments} />
                  <SectionLabel label={t(`ledger.${kind}.title`)} />
                </>
              )
        }
        renderItem={(entry) => <EntryRow entry={entry} />}
      />
      {entries.data?.length !== 0 && addButton}
    </>
  );
}
