import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SearchToggle } from '@/components/common/SearchToggle';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TaskList } from '@/components/tasks/TaskList';
import type { TaskSegment } from '@/hooks/tasks/useTasks';
import { useHasRole } from '@/hooks/useAccount';
import { useToggledSearch } from '@/hooks/useToggledSearch';

export default function TaskListScreen() {
  const { t } = useTranslation();
  const search = useToggledSearch();
  const segments: TaskSegment[] = useHasRole('admin')
    ? ['mine', 'assigned', 'all', 'done']
    : ['mine', 'assigned', 'done'];
  const params = useLocalSearchParams<{ segment?: string }>();
  const segment = segments.find((value) => value === params.segment) ?? 'mine';
  return (
    <Screen
      title={t('tasks.title')}
      actions={<SearchToggle search={search} />}
      header={
        <>
          {search.isVisible && <SearchField search={search} autoFocus />}
          <SegmentedControl
            options={segments.map((value) => ({ value, label: t(`tasks.segments.${value}`) }))}
            value={segment}
            onChange={(value) => router.setParams({ segment: value })}
          />
        </>
      }
    >
      {/* The key prevents one segment's tasks from showing while another loads. */}
      <TaskList key={segment} segment={segment} search={search} onAdd={() => router.push('/tasks/new')} />
    </Screen>
  );
}
