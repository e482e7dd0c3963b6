import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { Card, SectionLabel } from '@/components/common/Card';
import type { QueuedRecordFormState } from '@/hooks/sync/useQueuedRecordForm';
import { canAddLine, canRemoveLine, type FieldGroup, type LineList } from '@/lib/editable-fields';
import { spacing } from '@/lib/tokens';
import type { QueuedRecord } from '@/stores/sync-queue';

import { QueuedFields } from './QueuedFields';

/** A longer list starts with only the lines that the server refused. */
const MAX_EXPANDED_LINE_COUNT = 20;

interface QueuedLineListProps {
  form: QueuedRecordFormState;
  record: QueuedRecord;
  list: LineList;
}

/** A card for each line of `list`, and a button that adds one. */
export function QueuedLineList({ form, record, list }: QueuedLineListProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(list.lines.length <= MAX_EXPANDED_LINE_COUNT);
  const errorPaths = Object.keys(record.rejection?.fields ?? {});
  const isShown = ({ path }: FieldGroup) =>
    isExpanded || errorPaths.some((other) => `${other}.`.startsWith(`${path}.`));

  function renderLine(line: FieldGroup, index: number) {
    const title = record.labels[String(line.values.entryId)] ?? t('sync.line', { number: index + 1 });
    const removeButton = canRemoveLine(list) && (
      <View style={styles.removeButton}>
        <IconButton
          icon="trash-can-outline"
          color="secondary"
          label={t('sync.removeLine', { title })}
          onPress={() => form.removeLine(list, line)}
        />
      </View>
    );
    return (
      <Fragment key={line.path}>
        <Card title={title} accessory={removeButton}>
          <QueuedFields form={form} record={record} fields={line.fields} />
        </Card>
        {line.lists.map((innerList) => (
          <QueuedLineList key={innerList.path} form={form} record={record} list={innerList} />
        ))}
      </Fragment>
    );
  }

  if (list.lines.length === 0 && !canAddLine(list)) return null;
  return (
    <>
      <SectionLabel label={t(`sync.lists.${list.name}`)} />
      {list.lines.map((line, index) => isShown(line) && renderLine(line, index))}
      {!isExpanded && (
        <Button
          variant="outline"
          label={t('sync.showAllLines', { count: list.lines.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && canAddLine(list) && (
        <Button
          variant="outline"
          icon="plus"
          label={t(list.name === 'contents' ? 'sync.addContent' : 'sync.addLine')}
          onPress={() => form.addLine(list)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ removeButton: { margin: -spacing.md } });
