import { useLocalSearchParams } from 'expo-router';

import { type FilterIds, ProductionView } from '@/components/production/ProductionView';

export default function ProductionScreen() {
  const {
    view,
    orderId = '',
    workshopId = '',
    workerId = '',
  } = useLocalSearchParams<Partial<FilterIds> & { view?: string }>();
  return <ProductionView initialView={view} initialIds={{ orderId, workshopId, workerId }} />;
}
