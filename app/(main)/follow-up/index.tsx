import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { ChipBar } from '@/components/common/Chip';
import { FilterChoiceChips } from '@/components/common/FilterChoiceChips';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { MilestoneSheet } from '@/components/follow-up/MilestoneSheet';
import { WorklistRow } from '@/components/follow-up/WorklistRow';
import { useWorklist } from '@/hooks/follow-up/useFollowUp';
import { useAccount } from '@/hooks/useAccount';
import { useSearch } from '@/hooks/useSearch';
import { joinDetails } from '@/lib/units';
import type { WorklistItem, WorklistPeriod } from '@/services/generated';

const PERIODS: WorklistPeriod[] = ['overdue', 'today', 'week'];
const SCOPES = ['mine', 'everyone'] as const;

export default function WorklistScreen() {
  const { t } = useTranslation();
  const { user } = useAccount();
  const isAdmin = user.role === 'admin';
  const search = useSearch();
  const [scope, setScope] = useState<(typeof SCOPES)[number]>(isAdmin ? 'everyone' : 'mine');
  const [period, setPeriod] = useState<WorklistPeriod>();
  const [selectedStep, setSelectedStep] = useState<WorklistItem | null>(null);
  const worklist = useWorklist({
    search: search.term,
    ownerId: scope === 'mine' ? user.id : undefined,
    period: period && [period],
  });
  const counts = worklist.firstPage?.counts;
  const periodOptions = PERIODS.map((value) => ({
    value,
    label: joinDetails(t(`followUp.periods.${value}`), counts && String(counts[value])),
  }));
  return (
    <Screen
      title={t('followUp.title')}
      actions={
        isAdmin && (
          <IconButton
            icon="cog-outline"
            label={t('followUpTemplate.title')}
            onPress={() => router.push('/follow-up/template')}
          />
        )
      }
      header={
        <>
          <SegmentedControl
            options={SCOPES.map((value) => ({ value, label: t(`followUp.${value}`) }))}
            value={scope}
            onChange={setScope}
          />
          <SearchField search={search} placeholder={t('followUp.worklistSearch')} />
          <ChipBar>
            <FilterChoiceChips options={periodOptions} value={period} onChange={setPeriod} />
          </ChipBar>
        </>
      }
    >
      <PagedList
        query={worklist}
        layout="rows"
        renderItem={(item) => (
          <WorklistRow item={item} showsOwner={scope === 'everyone'} onPress={() => setSelectedStep(item)} />
        )}
        onClearFilters={search.term !== '' && (() => search.setText(''))}
        empty={{
          icon: 'calendar-check-outline',
          tone: 'success',
          title: t(`followUp.worklistEmpty.${period ?? 'all'}`),
          message: t('followUp.worklistEmptyMessage'),
          action: scope === 'mine' && { label: t('followUp.showEveryone'), onPress: () => setScope('everyone') },
        }}
      />
      {selectedStep && (
        <MilestoneSheet milestone={selectedStep} order={selectedStep.order} close={() => setSelectedStep(null)} />
      )}
    </Screen>
  );
}
