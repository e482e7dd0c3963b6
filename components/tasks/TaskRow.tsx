import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { SyncTag } from '@/components/sync/SyncTag';
import type { TaskListItem } from '@/hooks/tasks/useTasks';
import { useToggleTask } from '@/hooks/tasks/useToggleTask';
import { useAccount } from '@/hooks/useAccount';
import { useColors } from '@/hooks/useColors';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/tokens';
import { joinDetails } from '@/lib/units';

import { TaskDueTag } from './TaskDueTag';

function TaskCheckbox({ task }: { task: TaskListItem }) {
  const colors = useColors();
  const toggle = useToggleTask();
  const isQueued = task.queuedRecord !== undefined;
  return (
    <Touchable
      role="checkbox"
      aria-label={task.title}
      aria-checked={task.done}
      disabled={isQueued || toggle.isPending}
      onPress={() => toggle.run(task)}
      style={styles.checkbox}
    >
      {toggle.isPending ? (
        <ActivityIndicator color={colors.secondary} />
      ) : (
        <Icon
          name={task.done ? 'check-circle' : 'circle-outline'}
          size={24}
          color={task.done ? 'success' : isQueued ? 'border' : 'secondary'}
        />
      )}
    </Touchable>
  );
}

export function TaskRow({ task }: { task: TaskListItem }) {
  const { t } = useTranslation();
  const userId = useAccount().user.id;

  function describePeople(): string {
    if (task.assigneeId !== userId) return task.assigneeName;
    return task.creatorId === userId ? t('tasks.ownTask') : t('tasks.from', { name: task.creatorName });
  }

  return (
    <Row gap="xs">
      {/* The key resets the pending state when the list recycles this row. */}
      <TaskCheckbox key={task.id} task={task} />
      <Touchable
        onPress={() => router.push(task.queuedRecord ? `/sync/${task.id}` : `/tasks/${task.id}`)}
        style={styles.content}
      >
        <Text weight="semibold" color={task.done ? 'secondary' : 'text'} numberOfLines={2}>
          {task.title}
        </Text>
        <Row wrap gap="xs" justify="space-between">
          <Text variant="secondary" numberOfLines={2} style={styles.details}>
            {joinDetails(describePeople(), task.orderNo)}
          </Text>
          {task.queuedRecord ? (
            <SyncTag record={task.queuedRecord} />
          ) : (
            <TaskDueTag dueDate={task.dueDate} done={task.done} />
          )}
        </Row>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: -spacing.md,
  },
  details: { flexShrink: 1 },
  content: { flex: 1, gap: 2, paddingVertical: spacing.md },
});
