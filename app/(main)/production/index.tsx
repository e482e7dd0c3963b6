import { useLocalSearchParams } from 'expo-router';

import { type FilterIds, ProductionView } from '@/components/production/ProductionView';

export default function ProductionScreen() {
  const { orderId = '', workshopId = '', workerId = '' } = useLocalSearchParams<Partial<FilterIds>>();
  return <ProductionView initialIds={{ orderId, workshopId, workerId }} />;
}
