import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RoleGate } from '@/components/common/StateViews';
import { CostItemForm } from '@/components/finance/CostItemForm';

export default function NewCostItemScreen() {
  const { t } = useTranslation();
  const { orderId } = useLocalSearchParams<{ orderId?: string }>();
  return (
    <RoleGate roles={['finance']} title={t('costs.add')}>
      <CostItemForm orderId={orderId} />
    </RoleGate>
  );
}
