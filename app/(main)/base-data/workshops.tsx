import { useTranslation } from 'react-i18next';

import { SheetEditedListScreen } from '@/components/base-data/SheetEditedListScreen';
import { WorkshopSheet } from '@/components/base-data/WorkshopSheet';
import { IconTile } from '@/components/common/Icon';
import { useWorkshopList } from '@/hooks/base-data/useBaseData';

export default function WorkshopListScreen() {
  const { t } = useTranslation();
  return (
    <SheetEditedListScreen
      kind="workshop"
      useRecords={useWorkshopList}
      EditorSheet={WorkshopSheet}
      getRowProps={({ name, isOutsideFactory }) => ({
        leading: <IconTile name="factory" tone={isOutsideFactory ? 'info' : 'brand'} />,
        title: name,
        subtitle: t(isOutsideFactory ? 'baseData.outsideFactory' : 'baseData.ownWorkshop'),
      })}
    />
  );
}
