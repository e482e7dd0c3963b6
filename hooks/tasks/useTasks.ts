import { useQuery } from '@tanstack/react-query';

import { prependQueuedItems } from '@/hooks/list-queries';
import { useAccount } from '@/hooks/useAccount';
import { type PagedQuery, usePagedQuery } from '@/hooks/usePagedQuery';
import { useQueuedRecords } from '@/hooks/useQueuedRecords';
import { matchesSearch } from '@/lib/text-search';
import type { ListTasksData, TaskCreate, TaskRead, UserRead } from '@/services/generated';
import { getTaskOptions, listTasksInfiniteOptions } from '@/services/generated/@tanstack/react-query.gen';
import type { QueuedRecord } from '@/stores/sync-queue';

export type TaskSegment = 'mine' | 'assigned' | 'done' | 'teamOpen' | 'teamDone';

export type TaskListItem = Pick<
  TaskRead,
  'id' | 'title' | 'dueDate' | 'done' | 'assigneeId' | 'assigneeName' | 'creatorId' | 'creatorName' | 'orderNo'
> & {
  queuedRecord?: QueuedRecord<TaskCreate>;
};

const SEGMENT_QUERIES: Record<TaskSegment, ListTasksData['query']> = {
  mine: { scope: 'mine', done: false },
  assigned: { scope: 'assigned_by_me', done: false },
  done: { scope: 'involving_me', done: true },
  teamOpen: { done: false },
  teamDone: { done: true },
};

function buildQueuedTask(queuedRecord: QueuedRecord<TaskCreate>, creator: UserRead): TaskListItem {
  const { id, body, labels } = queuedRecord;
  return {
    id,
    title: body.title,
    dueDate: body.dueDate,
    done: false,
    assigneeId: body.assigneeId,
    assigneeName: labels[body.assigneeId] ?? '',
    creatorId: creator.id,
    creatorName: creator.name,
    orderNo: labels[body.orderId ?? ''] ?? null,
    queuedRecord,
  };
}

/** The segment that lists an open task that `userId` created. */
export function getCreatorSegment(assigneeId: string, userId: string): TaskSegment {
  return assigneeId === userId ? 'mine' : 'assigned';
}

/** The tasks of `segment` by due date, including those in the sync queue. */
export function useTaskList(segment: TaskSegment, search: string): PagedQuery<TaskListItem> {
  const { user } = useAccount();
  const serverQuery = usePagedQuery(listTasksInfiniteOptions({ query: { ...SEGMENT_QUERIES[segment], search } }));
  const queuedTasks = useQueuedRecords('createTask')
    .map((record) => buildQueuedTask(record, user))
    .filter((task) => segment === 'teamOpen' || segment === getCreatorSegment(task.assigneeId, user.id))
    .filter((task) => matchesSearch(search, task.title));
  const query = prependQueuedItems<TaskListItem>(serverQuery, queuedTasks);
  if (!query.data || queuedTasks.length === 0) return query;
  return { ...query, data: [...query.data].sort((first, second) => first.dueDate.localeCompare(second.dueDate)) };
}

export function useTask(id: string) {
  return useQuery(getTaskOptions({ path: { id } }));
}
