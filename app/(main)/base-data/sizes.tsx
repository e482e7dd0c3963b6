import { useTranslation } from 'react-i18next';

import { SheetEditedListScreen } from '@/components/base-data/SheetEditedListScreen';
import { SizeSheet } from '@/components/base-data/SizeSheet';
import { useSizeList } from '@/hooks/base-data/useBaseData';

export default function SizeListScreen() {
  const { t } = useTranslation();
  return (
    <SheetEditedListScreen
      kind="size"
      useRecords={useSizeList}
      EditorSheet={SizeSheet}
      getRowProps={({ name, position }) => ({ title: name, value: t('baseData.positionValue', { position }) })}
    />
  );
}
