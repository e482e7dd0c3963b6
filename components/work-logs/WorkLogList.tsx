import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/common/Avatar';
import { FloatingButton, IconButton } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { SectionedList } from '@/components/common/SectionedList';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SyncTag } from '@/components/sync/SyncTag';
import { useAccount, useToday } from '@/hooks/useAccount';
import type { Search } from '@/hooks/useSearch';
import { getWorkLogRoute, useWorkLogList, type WorkLogListItem } from '@/hooks/work-logs/useWorkLogs';
import { formatDayLabel } from '@/lib/dates';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/tokens';

function WorkLogRow({ log }: { log: WorkLogListItem }) {
  const { t } = useTranslation();
  const isOwn = log.userId === useAccount().user.id;
  return (
    <Column gap="xs" style={styles.row}>
      <Row style={styles.author}>
        <Avatar name={log.userName} size={28} />
        <Text weight="semibold" numberOfLines={1} flex>
          {log.userName}
        </Text>
        {log.queuedRecord && <SyncTag record={log.queuedRecord} />}
        {isOwn && (
          <IconButton
            icon="pencil-outline"
            color="secondary"
            label={t('workLogs.edit')}
            onPress={() => router.push(getWorkLogRoute(log))}
          />
        )}
      </Row>
      <Text selectable style={styles.text}>
        {log.text}
      </Text>
    </Column>
  );
}

export function WorkLogList({ isOwnOnly, search }: { isOwnOnly: boolean; search: Search }) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const today = useToday();
  const query = useWorkLogList(isOwnOnly ? user.id : undefined, search.term);
  const addAction = { label: t('workLogs.add'), onPress: () => router.push('/work-logs/new') };
  const newestLog = query.data?.[0];
  const isTodayMissing = isOwnOnly && search.term === '' && newestLog !== undefined && newestLog.date < today;
  return (
    <>
      <SectionedList
        query={query}
        getSectionLabel={(log) => formatDayLabel(log.date, today)}
        renderItem={(log) => <WorkLogRow log={log} />}
        header={
          isTodayMissing && (
            <Notice
              tone="brand"
              icon="notebook-edit-outline"
              title={t('workLogs.writeToday')}
              onPress={addAction.onPress}
            />
          )
        }
        hasFloatingButton
        onClearFilters={search.term !== '' && (() => search.setText(''))}
        empty={{
          icon: 'notebook-outline',
          title: t('workLogs.emptyTitle'),
          message: t('workLogs.emptyMessage'),
          action: addAction,
        }}
      />
      {(search.term !== '' || query.data?.length !== 0) && <FloatingButton {...addAction} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  author: { minHeight: MIN_TOUCH_SIZE, marginRight: -spacing.md },
  text: { lineHeight: 22 },
});
