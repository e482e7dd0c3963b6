import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ChipBar } from '@/components/common/Chip';
import { DateRangeChip } from '@/components/common/DateRangeChip';
import { BottomBar, Screen } from '@/components/common/Screen';
import { Column } from '@/components/common/Stack';
import { TabStrip } from '@/components/common/TabStrip';
import { useHasRole } from '@/hooks/useAccount';
import type { DateRange } from '@/lib/date-ranges';

import { type FilterIds, OutputFilterChips } from './OutputFilterChips';
import { OutputRecordList } from './OutputRecordList';
import { ProgressList } from './ProgressList';

const VIEWS = ['order', 'workshop', 'worker', 'records'] as const;
const NO_IDS: FilterIds = { orderId: '', workshopId: '', workerId: '' };

export function ProductionView({ initialView, initialIds }: { initialView?: string; initialIds: FilterIds }) {
  const { t } = useTranslation();
  const canRecord = useHasRole('production');
  const [view, setView] = useState(
    VIEWS.find((name) => name === initialView) ?? (initialIds.workerId ? 'records' : 'order'),
  );
  const [range, setRange] = useState<DateRange | null>(null);
  const [ids, setIds] = useState(initialIds);
  const filter = {
    orderId: ids.orderId || undefined,
    workshopId: ids.workshopId || undefined,
    workerId: ids.workerId || undefined,
  };
  const isFiltered = range !== null || Object.values(ids).some(Boolean);
  const setFilterId = (name: keyof FilterIds, record: { id: string } | null) =>
    setIds({ ...ids, [name]: record?.id ?? '' });

  function clearFilters(): void {
    setRange(null);
    setIds(NO_IDS);
  }

  return (
    <Screen
      title={t('production.title')}
      header={
        <>
          <ChipBar>
            <DateRangeChip
              value={range}
              onChange={setRange}
              noRange={{ label: t('production.anyDate'), onSelect: () => setRange(null) }}
            />
            <OutputFilterChips ids={ids} onChange={setFilterId} />
          </ChipBar>
          <TabStrip
            options={VIEWS.map((value) => ({ value, label: t(`production.views.${value}`) }))}
            value={view}
            onChange={setView}
          />
        </>
      }
    >
      <Column gap="none" flex>
        {view === 'records' ? (
          <OutputRecordList filter={{ ...filter, ...range }} onClearFilters={isFiltered && clearFilters} />
        ) : (
          <ProgressList
            key={view}
            groupBy={view}
            filter={filter}
            range={range}
            onClearFilters={isFiltered && clearFilters}
            onShowRecords={(item) => {
              setFilterId(`${view}Id`, item);
              setView('records');
            }}
          />
        )}
      </Column>
      {canRecord && (
        <BottomBar>
          <Button
            flex
            icon="plus"
            label={t('production.record')}
            onPress={() => router.push({ pathname: '/production/new', params: { orderId: ids.orderId } })}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
