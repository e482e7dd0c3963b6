import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { type FieldProps, useForm } from '@/hooks/useForm';
import { text } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import { type ShipmentRead, updateShipment } from '@/services/generated';

export const transportSchema = z.object({ vessel: text, billOfLadingNo: text });

export function TransportFields({ getField }: { getField: (name: 'vessel' | 'billOfLadingNo') => FieldProps<string> }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        {...getField('vessel')}
        label={t('shipments.vessel')}
        autoCapitalize="words"
        autoCorrect={false}
        isOptional
      />
      <TextField
        {...getField('billOfLadingNo')}
        label={t('shipments.billOfLadingNo')}
        autoCapitalize="characters"
        autoCorrect={false}
        isOptional
      />
    </>
  );
}

/** Mount it only while it is open. */
export function TransportSheet({ shipment, close }: { shipment: ShipmentRead; close: () => void }) {
  const { t } = useTranslation();
  const form = useForm({
    schema: transportSchema,
    initialValues: { vessel: shipment.vessel, billOfLadingNo: shipment.billOfLadingNo, version: shipment.version },
    onSubmit: async (fields, { version }) => {
      await updateShipment({ path: { id: shipment.id }, body: { ...fields, version } });
      showSnackbar(t('common.saved'));
      close();
    },
  });
  return (
    <FormSheet form={form} title={t('shipments.transport')} close={close}>
      <TransportFields getField={form.getField} />
    </FormSheet>
  );
}
