import { useLocalSearchParams } from 'expo-router';

import type { FilterIds } from '@/components/production/OutputFilterChips';
import { ProductionView } from '@/components/production/ProductionView';

export default function ProductionScreen() {
  const {
    view,
    orderId = '',
    workshopId = '',
    workerId = '',
  } = useLocalSearchParams<Partial<FilterIds> & { view?: string }>();
  return <ProductionView initialView={view} initialIds={{ orderId, workshopId, workerId }} />;
}
