import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { UserPickerField } from '@/components/base-data/PickerFields';
import { Avatar } from '@/components/common/Avatar';
import { Card, Divider } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { QueryView } from '@/components/common/QueryView';
import { ScrollContent } from '@/components/common/ScrollContent';
import { Column, Row } from '@/components/common/Stack';
import { EmptyListView } from '@/components/common/StateViews';
import { Text } from '@/components/common/Text';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { FieldRow } from '@/components/form/FieldFrame';
import { useAccount, useToday } from '@/hooks/useAccount';
import { useWorkLogComparison } from '@/hooks/work-logs/useWorkLogs';
import { formatDayLabel, shiftDate } from '@/lib/dates';
import { spacing } from '@/lib/tokens';
import type { CompareWorkLogsData, WorkLogSide } from '@/services/generated';

const MODES = ['dates', 'users'] as const;
/** The narrowest screen, in points at the default text size, on which two full dates fit side by side. */
const MIN_TWO_DATE_WIDTH = 420;

function SideCard({ side }: { side: WorkLogSide }) {
  const { t } = useTranslation();
  const today = useToday();
  return (
    <Card style={styles.side}>
      <Row>
        <Avatar name={side.user.name} size={32} />
        <Column gap="none" flex>
          <Text weight="semibold" numberOfLines={1}>
            {side.user.name}
          </Text>
          <Text variant="caption">{formatDayLabel(side.date, today)}</Text>
        </Column>
      </Row>
      <Divider />
      <Text selectable color={side.text === null ? 'secondary' : 'text'} style={styles.text}>
        {side.text ?? t('workLogs.noEntry')}
      </Text>
      <Divider />
      <Row gap="xs">
        <Icon
          name="checkbox-marked-circle-outline"
          size={16}
          color={side.completedTaskCount > 0 ? 'success' : 'secondary'}
        />
        <Text variant="caption" flex>
          {t('workLogs.completedTasks', { count: side.completedTaskCount })}
        </Text>
      </Row>
    </Card>
  );
}

function SideBySide({ query }: { query: CompareWorkLogsData['query'] }) {
  return (
    <QueryView query={useWorkLogComparison(query)} isInline>
      {({ left, right }) => (
        <Row align="stretch">
          <SideCard side={left} />
          <SideCard side={right} />
        </Row>
      )}
    </QueryView>
  );
}

/** Compares one person on two dates, or two people on one date. */
export function WorkLogComparison() {
  const { t } = useTranslation();
  const today = useToday();
  const [mode, setMode] = useState<(typeof MODES)[number]>('dates');
  const [userId, setUserId] = useState(useAccount().user.id);
  const [otherUserId, setOtherUserId] = useState('');
  const [date, setDate] = useState(shiftDate(today, -1));
  const [otherDate, setOtherDate] = useState(today);
  const { width, fontScale } = useWindowDimensions();
  const fitsTwoDates = width / fontScale >= MIN_TWO_DATE_WIDTH;
  const DateGroup = fitsTwoDates ? FieldRow : Column;
  const isByUsers = mode === 'users';
  const query = {
    leftUserId: userId,
    leftDate: date,
    rightUserId: isByUsers ? otherUserId : userId,
    rightDate: isByUsers ? date : otherDate,
  };
  return (
    <ScrollContent>
      <Card>
        <ChoiceField
          label={t('workLogs.compareBy')}
          options={MODES.map((value) => ({ value, label: t(`workLogs.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
        {isByUsers ? (
          <>
            <DateField label={t('common.date')} value={date} onChange={setDate} maxDate={today} />
            <FieldRow>
              <UserPickerField flex label={t('workLogs.firstUser')} value={userId} onChange={setUserId} />
              <UserPickerField flex label={t('workLogs.secondUser')} value={otherUserId} onChange={setOtherUserId} />
            </FieldRow>
          </>
        ) : (
          <>
            <UserPickerField label={t('workLogs.user')} value={userId} onChange={setUserId} />
            <DateGroup>
              <DateField
                flex={fitsTwoDates}
                label={t('workLogs.firstDate')}
                value={date}
                onChange={setDate}
                maxDate={today}
              />
              <DateField
                flex={fitsTwoDates}
                label={t('workLogs.secondDate')}
                value={otherDate}
                onChange={setOtherDate}
                maxDate={today}
              />
            </DateGroup>
          </>
        )}
      </Card>
      {query.rightUserId === '' ? (
        <EmptyListView icon="account-multiple-outline" title={t('workLogs.chooseSecondUser')} />
      ) : (
        <SideBySide query={query} />
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  side: { flex: 1, padding: spacing.md },
  text: { flexGrow: 1, minHeight: 88, lineHeight: 22 },
});
