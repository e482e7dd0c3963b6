import { type ReactNode, useState } from 'react';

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
  renderFooter?: (closeSheet: () => void) => ReactNode;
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
    renderFooter,
    ...frame
  } = props;
  const sheet = useDisclosure();
  const [pickedRecord, setPickedRecord] = useState<Item>();
  const selectedRecord = [record, pickedRecord].find((item) => item?.id === value);
  return (
    <>
      <PickerButton
        {...frame}
        text={selectedRecord && describeRecord(selectedRecord).label}
        onPress={sheet.open}
        onClear={() => onChange('')}
      />
      <RecordSheet
        {...sheet}
        title={frame.label}
        useRecords={useRecords}
        describeRecord={describeRecord}
        emptyMessage={emptyMessage}
        selectedId={value}
        footer={renderFooter?.(sheet.close)}
        onSelect={(item) => {
          setPickedRecord(item);
          onChange(item.id);
          onSelect?.(item);
        }}
      />
    </>
  );
}
