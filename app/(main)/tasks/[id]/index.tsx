import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/common/Avatar';
import { Button } from '@/components/common/Button';
import { Card, ListCard } from '@/components/common/Card';
import { IconTile } from '@/components/common/Icon';
import { DetailRow, ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { BottomBar, Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { TaskDueTag } from '@/components/tasks/TaskDueTag';
import { useTask } from '@/hooks/tasks/useTasks';
import { useToggleTask } from '@/hooks/tasks/useToggleTask';
import { useAccount } from '@/hooks/useAccount';
import { formatFullDate, formatTimestamp } from '@/lib/dates';
import type { TaskRead } from '@/services/generated';

function PersonRow({ id, name, label }: { id: string; name: string; label: string }) {
  const { t } = useTranslation();
  const isColleague = id !== useAccount().user.id;
  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={label}
      value={isColleague ? t('tasks.sendMessage') : undefined}
      onPress={isColleague ? () => router.push(`/messages/${id}`) : undefined}
    />
  );
}

function TaskDetail({ task }: { task: TaskRead }) {
  const { t } = useTranslation();
  const toggle = useToggleTask();
  return (
    <>
      <ScrollContent>
        <Card>
          <Row align="flex-start" gap="md">
            <Text variant="header" flex selectable>
              {task.title}
            </Text>
            <TaskDueTag dueDate={task.dueDate} done={task.done} />
          </Row>
          {task.notes !== '' && <Text selectable>{task.notes}</Text>}
          <DetailRow label={t('tasks.dueDate')} value={formatFullDate(task.dueDate)} />
          <DetailRow label={t('tasks.createdAt')} value={formatTimestamp(task.createdAt)} />
          <DetailRow label={t('tasks.doneAt')} value={task.doneAt && formatTimestamp(task.doneAt)} />
        </Card>
        <ListCard>
          <PersonRow id={task.assigneeId} name={task.assigneeName} label={t('tasks.assignee')} />
          {task.creatorId !== task.assigneeId && (
            <PersonRow id={task.creatorId} name={task.creatorName} label={t('tasks.creator')} />
          )}
          {task.orderNo !== null && (
            <ListRow
              leading={<IconTile name="clipboard-text-outline" />}
              title={task.orderNo}
              subtitle={t('tasks.order')}
              onPress={() => router.push(`/orders/${task.orderId}`)}
            />
          )}
        </ListCard>
      </ScrollContent>
      <BottomBar>
        {task.allowedActions.includes('edit') && (
          <Button variant="outline" label={t('common.edit')} onPress={() => router.push(`/tasks/${task.id}/edit`)} />
        )}
        <Button
          flex
          variant={task.done ? 'outline' : 'primary'}
          icon={task.done ? 'restore' : 'check'}
          label={t(task.done ? 'tasks.reopen' : 'tasks.markDone')}
          isLoading={toggle.isPending}
          onPress={() => toggle.run(task)}
        />
      </BottomBar>
    </>
  );
}

export default function TaskScreen() {
  const { t } = useTranslation();
  const query = useTask(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t('tasks.detailTitle')}>
      <QueryView query={query}>{(task) => <TaskDetail task={task} />}</QueryView>
    </Screen>
  );
}
