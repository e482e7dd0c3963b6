import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RoleGate } from '@/components/common/StateViews';
import { OutputForm } from '@/components/production/OutputForm';

export default function NewOutputScreen() {
  const { t } = useTranslation();
  const { orderId = '' } = useLocalSearchParams<{ orderId?: string }>();
  return (
    <RoleGate roles={['production']} title={t('production.record')}>
      <OutputForm orderId={orderId} />
    </RoleGate>
  );
}
