import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/Button';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { SampleActionBar } from '@/components/samples/SampleActionBar';
import { SampleDetail } from '@/components/samples/SampleDetail';
import { useSample } from '@/hooks/samples/useSamples';

export default function SampleScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSample(id);
  return (
    <Screen
      title={query.data?.styleNo ?? t('samples.sample')}
      actions={
        query.data?.allowedActions.includes('edit') && (
          <IconButton
            icon="pencil-outline"
            label={t('common.edit')}
            onPress={() => router.push(`/samples/${id}/edit`)}
          />
        )
      }
    >
      <QueryView query={query}>
        {(sample) => (
          <>
            <SampleDetail sample={sample} />
            <SampleActionBar sample={sample} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
