import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SearchToggle } from '@/components/common/SearchToggle';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { WorkLogComparison } from '@/components/work-logs/WorkLogComparison';
import { WorkLogList } from '@/components/work-logs/WorkLogList';
import { useToggledSearch } from '@/hooks/useToggledSearch';

const SEGMENTS = ['mine', 'team', 'compare'] as const;

export default function WorkLogScreen() {
  const { t } = useTranslation();
  const search = useToggledSearch();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('mine');
  const isList = segment !== 'compare';
  return (
    <Screen
      title={t('workLogs.title')}
      actions={isList && <SearchToggle search={search} />}
      header={
        <>
          {isList && search.isVisible && <SearchField search={search} autoFocus />}
          <SegmentedControl
            options={SEGMENTS.map((value) => ({ value, label: t(`workLogs.segments.${value}`) }))}
            value={segment}
            onChange={setSegment}
          />
        </>
      }
    >
      {isList ? <WorkLogList key={segment} isOwnOnly={segment === 'mine'} search={search} /> : <WorkLogComparison />}
    </Screen>
  );
}
