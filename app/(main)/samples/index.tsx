import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@/components/common/Button';
import { ChipBar } from '@/components/common/Chip';
import { FilterChoiceChips } from '@/components/common/FilterChoiceChips';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SampleCard } from '@/components/samples/SampleCard';
import { PendingRecords } from '@/components/sync/PendingRecords';
import { useSampleList } from '@/hooks/samples/useSamples';
import { useHasRole } from '@/hooks/useAccount';
import { useQueuedRecords } from '@/hooks/useQueuedRecords';
import { useSearch } from '@/hooks/useSearch';
import type { SampleStatus } from '@/services/generated';

const STATUSES: SampleStatus[] = ['draft', 'sent', 'approved', 'rejected'];

export default function SampleListScreen() {
  const { t } = useTranslation();
  const search = useSearch();
  const [status, setStatus] = useState<SampleStatus>();
  const query = useSampleList({ search: search.term, status });
  const hasQueuedSamples = useQueuedRecords('createSample').length > 0;
  const isFiltered = search.term !== '' || status !== undefined;
  const addAction = useHasRole('sales') && { label: t('samples.add'), onPress: () => router.push('/samples/new') };

  function clearFilters(): void {
    search.setText('');
    setStatus(undefined);
  }

  return (
    <Screen
      title={t('samples.title')}
      header={
        <>
          <SearchField search={search} placeholder={t('samples.searchPlaceholder')} />
          <ChipBar>
            <FilterChoiceChips
              options={STATUSES.map((value) => ({ value, label: t(`samples.statuses.${value}`) }))}
              value={status}
              onChange={setStatus}
            />
          </ChipBar>
        </>
      }
    >
      <PagedList
        query={query}
        header={hasQueuedSamples && <PendingRecords operations={['createSample']} />}
        renderItem={(sample) => <SampleCard sample={sample} />}
        hasFloatingButton
        onClearFilters={isFiltered && clearFilters}
        empty={{
          icon: 'hanger',
          title: t(hasQueuedSamples ? 'sync.noneSynced' : 'samples.emptyTitle'),
          message: t('samples.emptyMessage'),
          action: addAction,
        }}
      />
      {addAction && (isFiltered || query.data?.length !== 0) && <FloatingButton {...addAction} />}
    </Screen>
  );
}
