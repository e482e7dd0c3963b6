import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { BaseDataListScreen } from '@/components/base-data/BaseDataListScreen';
import { IconTile } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { ImportButton } from '@/components/spreadsheets/ImportButton';
import { useMaterialList } from '@/hooks/base-data/useBaseData';
import { useHasRole } from '@/hooks/useAccount';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { joinDetails } from '@/lib/units';

export default function MaterialListScreen() {
  const { t } = useTranslation();
  const isAdmin = useHasRole('admin');
  const isNarrow = useIsNarrowScreen();
  return (
    <BaseDataListScreen
      kind="material"
      actions={<ImportButton subject="materials" />}
      useRecords={useMaterialList}
      onAdd={isAdmin && (() => router.push('/materials/new'))}
      renderItem={({ id, code, name, kind, supplierName }) => (
        <ListRow
          leading={kind === 'fabric' ? <IconTile name="layers-outline" /> : <IconTile name="tag-outline" tone="info" />}
          title={name}
          subtitle={joinDetails(code, !isNarrow && t(`baseData.materialKinds.${kind}`), supplierName)}
          onPress={() => router.push(isAdmin ? `/materials/${id}` : `/stock/${id}`)}
        />
      )}
    />
  );
}
