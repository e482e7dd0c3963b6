import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/form/FormSheet';
import { useForm } from '@/hooks/useForm';
import { showSnackbar } from '@/services/feedback';
import { type ShipmentRead, updateShipment } from '@/services/generated';

import { TransportFields, transportSchema } from './TransportFields';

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
