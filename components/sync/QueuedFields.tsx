import { FieldRow } from '@/components/form/FieldFrame';
import type { QueuedRecordFormState } from '@/hooks/sync/useQueuedRecordForm';
import type { EditableField, FieldKind } from '@/lib/editable-fields';
import type { QueuedRecord } from '@/stores/sync-queue';

import { QueuedField } from './QueuedField';

const HALF_WIDTH_KINDS: FieldKind[] = ['colour', 'size', 'number'];

const isHalfWidth = ({ kind }: EditableField) => HALF_WIDTH_KINDS.includes(kind);

/** Puts neighbouring short fields side by side. */
function splitIntoRows(fields: EditableField[]): EditableField[][] {
  const rows: EditableField[][] = [];
  for (const field of fields) {
    const lastRow = rows.at(-1);
    if (lastRow?.length === 1 && [...lastRow, field].every(isHalfWidth)) lastRow.push(field);
    else rows.push([field]);
  }
  return rows;
}

interface QueuedFieldsProps {
  form: QueuedRecordFormState;
  record: QueuedRecord;
  fields: EditableField[];
}

export function QueuedFields({ form, record, fields }: QueuedFieldsProps) {
  return splitIntoRows(fields).map((row) => (
    <FieldRow key={row[0]?.path}>
      {row.map((field) => {
        const input = form.getInput(field);
        return <QueuedField key={field.path} {...input} field={field} placeholder={record.labels[input.value]} />;
      })}
    </FieldRow>
  ));
}
