import { ColourSwatch } from '@/components/base-data/ColourLabel';
import { ColourSheet } from '@/components/base-data/ColourSheet';
import { SheetEditedListScreen } from '@/components/base-data/SheetEditedListScreen';
import { useColourList } from '@/hooks/base-data/useBaseData';

export default function ColourListScreen() {
  return (
    <SheetEditedListScreen
      kind="colour"
      useRecords={useColourList}
      EditorSheet={ColourSheet}
      getRowProps={(colour) => ({
        leading: <ColourSwatch hex={colour.hex} size={28} />,
        title: colour.name,
        value: colour.chineseName,
      })}
    />
  );
}
