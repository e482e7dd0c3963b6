import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { RoleGate } from '@/components/common/StateViews';
import { SampleForm } from '@/components/samples/SampleForm';

export default function NewSampleScreen() {
  const { t } = useTranslation();
  const { returnAfterSave } = useLocalSearchParams<{ returnAfterSave?: string }>();
  return (
    <RoleGate roles={['sales']} title={t('samples.add')}>
      <SampleForm returnAfterSave={returnAfterSave === 'true'} />
    </RoleGate>
  );
}
