import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ShipmentDetail } from '@/components/shipments/ShipmentDetail';
import { useShipment } from '@/hooks/shipments/useShipment';

export default function ShipmentScreen() {
  const { t } = useTranslation();
  const query = useShipment(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={query.data?.shipmentNo ?? t('shipments.shipment')}>
      <QueryView query={query}>{(shipment) => <ShipmentDetail shipment={shipment} />}</QueryView>
    </Screen>
  );
}
