import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/common/StatusTag';
import type { ShipmentSummary } from '@/services/generated';

export function ShipmentTag({ shipment }: { shipment: ShipmentSummary }) {
  const { t } = useTranslation();
  if (shipment.voidedAt) return <StatusTag tone="danger" label={t('shipments.voided')} />;
  return (
    <StatusTag
      tone={shipment.isFinal ? 'success' : 'info'}
      label={t(shipment.isFinal ? 'shipments.kinds.final' : 'shipments.kinds.partial')}
    />
  );
}
