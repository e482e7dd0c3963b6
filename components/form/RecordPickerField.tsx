import { t } from 'i18next';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { RecordSheet, type RecordSource } from '@/components/common/RecordSheet';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { FieldProps } from '@/hooks/useForm';

import { PickerButton, type PickerFrameProps } from './PickerField';

/** The props of a picker whose value is a record id, or `''` while nothing is chosen. */
export interface RecordFieldProps<Item> extends PickerFrameProps, FieldProps<string> {
  /** Receives the chosen record, to prefill other fields. */
  onSelect?: (item: Item) => void;
}

interface RecordPickerFieldProps<Item> extends RecordFieldProps<Item>, RecordSource<Item> {
  /** The record of `value`, for a value that the form started with. */
  record: Item | undefined;
  /** A button under the list that opens the form of a new record. `onCreate` selects that record. */
  addAction?: { label: string; openForm: (onCreate: (item: Item) => void) => void } | false;
}

/** A `value` whose record has not loaded has no `label`, but must not look like an empty field. */
export function getPickerText(value: string, label: string | undefined): string | undefined {
  return value === '' ? undefined : (label ?? t('common.selected'));
}

export function RecordPickerField<Item extends { id: string }>(props: RecordPickerFieldProps<Item>) {
  const {
    value,
    onChange,
    onBlur: _onBlur,
    onSelect,
    record,
    useRecords,
    describeRecord,
    emptyMessage,
    addAction,
    ...frame
  } = props;
  const sheet = useDisclosure();
  const [pickedRecord, setPickedRecord] = useState<Item>();
  const selectedRecord = [record, pickedRecord].find((item) => item?.id === value);

  function selectRecord(item: Item): void {
    setPickedRecord(item);
    onChange(item.id);
    onSelect?.(item);
  }

  const addButton = addAction && (
    <Button
      variant="outline"
      icon="plus"
      label={addAction.label}
      onPress={() => {
        sheet.close();
        addAction.openForm(selectRecord);
      }}
    />
  );

  return (
    <>
      <PickerButton
        {...frame}
        text={getPickerText(value, selectedRecord && describeRecord(selectedRecord).label)}
        onPress={sheet.open}
        onClear={() => onChange('')}
      />
      <RecordSheet
        {...sheet}
        title={frame.label}
        useRecords={useRecords}
        describeRecord={describeRecord}
        emptyMessage={addAction ? undefined : emptyMessage}
        selectedId={value}
        footer={addButton}
        onSelect={selectRecord}
      />
    </>
  );
}
