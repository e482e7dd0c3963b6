import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import { SampleForm } from '@/components/samples/SampleForm';
import { useSample } from '@/hooks/samples/useSamples';

export default function EditSampleScreen() {
  const { t } = useTranslation();
  const query = useSample(useLocalSearchParams<{ id: string }>().id);
  return (
    <RoleGate roles={['sales']} title={t('samples.edit')}>
      <QueryScreen title={t('samples.edit')} query={query}>
        {(sample) => <SampleForm sample={sample} />}
      </QueryScreen>
    </RoleGate>
  );
}
