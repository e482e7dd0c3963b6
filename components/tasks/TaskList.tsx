import { useTranslation } from 'react-i18next';

import { FloatingButton } from '@/components/common/Button';
import { Card, SectionLabel } from '@/components/common/Card';
import { SectionedList } from '@/components/common/SectionedList';
import { EmptyListView } from '@/components/common/StateViews';
import { type TaskListItem, type TaskSegment, useTaskList } from '@/hooks/tasks/useTasks';
import { useToday } from '@/hooks/useAccount';
import type { Search } from '@/hooks/useSearch';
import { formatPeriod } from '@/lib/dates';

import { TaskRow } from './TaskRow';

export function TaskList({ segment, search, onAdd }: { segment: TaskSegment; search: Search; onAdd: () => void }) {
  const { t } = useTranslation();
  const today = useToday();
  const query = useTaskList(segment, search.term);
  const addAction = { label: t('tasks.add'), onPress: onAdd };
  const isDoneList = segment === 'done' || segment === 'teamDone';
  const lastTask = query.data?.at(-1);
  const hasNothingLater = !isDoneList && search.term === '' && lastTask !== undefined && lastTask.dueDate <= today;

  function getSectionLabel({ dueDate }: TaskListItem): string {
    if (isDoneList) return formatPeriod(dueDate);
    if (dueDate === today) return t('common.today');
    return t(dueDate < today ? 'tasks.overdue' : 'tasks.later');
  }

  return (
    <>
      <SectionedList
        query={query}
        getSectionLabel={getSectionLabel}
        renderItem={(task) => <TaskRow task={task} />}
        hasFloatingButton
        onClearFilters={search.term !== '' && (() => search.setText(''))}
        empty={{
          icon: 'calendar-check-outline',
          title: t(`tasks.empty.${segment}.title`),
          message: t(`tasks.empty.${segment}.message`),
          action: addAction,
        }}
        footer={
          hasNothingLater && (
            <>
              <SectionLabel label={t('tasks.later')} />
              <Card style={{ padding: 0 }}>
                <EmptyListView
                  icon="calendar-check-outline"
                  title={t('tasks.nothingLater')}
                  message={t('tasks.empty.assigned.message')}
                />
              </Card>
            </>
          )
        }
      />
      {(search.term !== '' || query.data?.length !== 0) && <FloatingButton {...addAction} />}
    </>
  );
}
