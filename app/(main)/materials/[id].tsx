import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MaterialForm } from '@/components/base-data/MaterialForm';
import { QueryScreen } from '@/components/common/QueryView';
import { RoleGate } from '@/components/common/StateViews';
import { useFreshMaterial } from '@/hooks/base-data/useBaseData';

export default function EditMaterialScreen() {
  const { t } = useTranslation();
  const query = useFreshMaterial(useLocalSearchParams<{ id: string }>().id);
  return (
    <RoleGate roles={['admin']} title={t('baseData.material.edit')}>
      <QueryScreen title={t('baseData.material.edit')} query={query}>
        {(material) => <MaterialForm material={material} />}
      </QueryScreen>
    </RoleGate>
  );
}
