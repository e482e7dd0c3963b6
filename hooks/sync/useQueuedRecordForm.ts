import { useState } from 'react';
import { z } from 'zod';

import { type FieldProps, type FormStatus, useForm } from '@/hooks/useForm';
import {
  addLine,
  buildBody,
  buildFieldGroup,
  type EditableField,
  type FieldGroup,
  type LineList,
  listFields,
  replaceList,
} from '@/lib/editable-fields';
import { generateRecordId } from '@/lib/ids';
import { formatDecimalInput } from '@/lib/numbers';
import { decimal, integer, longText, requiredLongText } from '@/lib/validation';
import { translateErrorDetail } from '@/services/api-errors';
import type { QueuedRecord, RecordBody } from '@/stores/sync-queue';

export interface QueuedRecordFormState extends FormStatus {
  group: FieldGroup;
  getInput: (field: EditableField) => FieldProps<string>;
  addLine: (list: LineList) => void;
  removeLine: (list: LineList, line: FieldGroup) => void;
}

/** Formik reads a dot as nesting, and the form's values are flat. */
const getInputName = ({ path }: EditableField) => path.replaceAll('.', '_');

function formatInput({ kind, value }: EditableField): string {
  return kind === 'number' && typeof value === 'string' && value ? formatDecimalInput(value) : String(value ?? '');
}

function buildInputSchema({ name, kind, value }: EditableField): z.ZodType<unknown, string> {
  if (kind === 'number') return typeof value === 'number' ? integer() : decimal({ places: 6 });
  if (kind === 'switch') return z.stringbool();
  return kind === 'longText' && name !== 'text' ? longText : requiredLongText;
}

function mapInputs<Value>(group: FieldGroup, getValue: (field: EditableField) => Value): Record<string, Value> {
  return Object.fromEntries(listFields(group).map((field) => [getInputName(field), getValue(field)]));
}

/** Edits the fields and lines of any queued record. `onSave` receives the corrected request body. */
export function useQueuedRecordForm(
  record: QueuedRecord,
  onSave: (body: RecordBody) => Promise<void>,
): QueuedRecordFormState {
  const fieldErrors = record.rejection?.fields ?? {};
  const [initialGroup] = useState(() => buildFieldGroup(record.body, Object.keys(fieldErrors)));
  const [group, setGroup] = useState(initialGroup);
  const form = useForm({
    schema: z.object(mapInputs(group, buildInputSchema)),
    initialValues: mapInputs(initialGroup, formatInput),
    onSubmit: (values) => onSave(buildBody(group, (field) => values[getInputName(field)])),
  });
  return {
    ...form,
    group,
    isDirty: form.isDirty || group !== initialGroup,
    isLocked: record.isUnconfirmed,
    getInput: (field) => {
      const input = form.getField(getInputName(field));
      const fieldError = input.value === formatInput(field) ? fieldErrors[field.path] : undefined;
      return { ...input, error: input.error ?? (fieldError && translateErrorDetail(fieldError)) };
    },
    addLine: (list) => {
      const newGroup = replaceList(group, addLine(list, generateRecordId()));
      const newInputs = Object.entries(mapInputs(newGroup, formatInput)).filter(([name]) => !(name in form.values));
      form.setValues(Object.fromEntries(newInputs));
      setGroup(newGroup);
    },
    removeLine: (list, line) =>
      setGroup(replaceList(group, { ...list, lines: list.lines.filter((other) => other !== line) })),
  };
}
