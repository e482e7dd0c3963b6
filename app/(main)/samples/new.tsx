import { useTranslation } from 'react-i18next';

import { RoleGate } from '@/components/common/StateViews';
import { SampleForm } from '@/components/samples/SampleForm';

export default function NewSampleScreen() {
  const { t } = useTranslation();
  return (
    <RoleGate roles={['sales']} title={t('samples.add')}>
      <SampleForm />
    </RoleGate>
  );
}
