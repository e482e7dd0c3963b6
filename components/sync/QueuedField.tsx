import { useTranslation } from 'react-i18next';

import {
  ColourPickerField,
  MaterialPickerField,
  PartyPickerField,
  SizePickerField,
  UserPickerField,
} from '@/components/base-data/PickerFields';
import { WorkerPickerField } from '@/components/base-data/WorkerPickerField';
import { WorkshopPickerField } from '@/components/base-data/WorkshopPickerField';
import { Column } from '@/components/common/Stack';
import { DateField } from '@/components/form/DateField';
import { SwitchField } from '@/components/form/SwitchField';
import { DecimalField, TextField } from '@/components/form/TextField';
import { OrderPickerField } from '@/components/orders/OrderPickerField';
import { SamplePickerField } from '@/components/samples/SamplePickerField';
import type { FieldProps } from '@/hooks/useForm';
import type { EditableField } from '@/lib/editable-fields';

interface QueuedFieldProps extends FieldProps<string> {
  field: EditableField;
  /** The name of the chosen record, shown while a picker cannot load it. */
  placeholder: string | undefined;
}

/** The input for one field of a queued request. A switch holds `'true'` or `'false'`. */
export function QueuedField({ field, ...inputProps }: QueuedFieldProps) {
  const { t } = useTranslation();
  const props = { ...inputProps, flex: true, label: t(`sync.fields.${field.name}`) };
  switch (field.kind) {
    case 'text':
      return <TextField {...props} />;
    case 'longText':
      return <TextField {...props} multiline />;
    case 'number':
      return <DecimalField {...props} />;
    case 'date':
      return <DateField {...props} />;
    case 'switch':
      return (
        <Column flex>
          <SwitchField
            label={props.label}
            value={props.value === 'true'}
            onChange={(isOn) => props.onChange(String(isOn))}
          />
        </Column>
      );
    case 'colour':
      return <ColourPickerField {...props} />;
    case 'size':
      return <SizePickerField {...props} />;
    case 'user':
      return <UserPickerField {...props} />;
    case 'customer':
    case 'supplier':
      return <PartyPickerField {...props} type={field.kind} />;
    case 'party':
      return <PartyPickerField {...props} />;
    case 'material':
      return <MaterialPickerField {...props} />;
    case 'workshop':
      return <WorkshopPickerField {...props} />;
    case 'worker':
      return <WorkerPickerField {...props} />;
    case 'order':
      return <OrderPickerField {...props} />;
    case 'sample':
      return <SamplePickerField {...props} />;
  }
}
