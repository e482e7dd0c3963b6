import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SearchToggle } from '@/components/common/SearchToggle';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { TaskList } from '@/components/tasks/TaskList';
import type { TaskSegment } from '@/hooks/tasks/useTasks';
import { useHasRole } from '@/hooks/useAccount';
import { useToggledSearch } from '@/hooks/useToggledSearch';

const OWN_SEGMENTS: TaskSegment[] = ['mine', 'assigned', 'done'];
const TEAM_SEGMENTS: TaskSegment[] = ['teamOpen', 'teamDone'];

export default function TaskListScreen() {
  const { t } = useTranslation();
  const search = useToggledSearch();
  const isAdministrator = useHasRole('admin');
  const params = useLocalSearchParams<{ segment?: string }>();
  const allowedSegments = isAdministrator ? [...OWN_SEGMENTS, ...TEAM_SEGMENTS] : OWN_SEGMENTS;
  const segment = allowedSegments.find((value) => value === params.segment) ?? 'mine';
  const isTeamView = TEAM_SEGMENTS.includes(segment);
  const segments = isTeamView ? TEAM_SEGMENTS : OWN_SEGMENTS;
  return (
    <Screen
      title={t(isTeamView ? 'tasks.teamTitle' : 'tasks.title')}
      actions={
        <>
          {isAdministrator && !isTeamView && (
            <IconButton
              icon="account-group-outline"
              label={t('tasks.teamTitle')}
              onPress={() => router.push('/tasks?segment=teamOpen')}
            />
          )}
          <SearchToggle search={search} />
        </>
      }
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
