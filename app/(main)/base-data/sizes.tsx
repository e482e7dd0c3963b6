import { SheetEditedListScreen } from '@/components/base-data/SheetEditedListScreen';
import { SizeSheet } from '@/components/base-data/SizeSheet';
import { useSizeList } from '@/hooks/base-data/useBaseData';

export default function SizeListScreen() {
  return (
    <SheetEditedListScreen
      kind="size"
      useRecords={useSizeList}
      EditorSheet={SizeSheet}
      getRowProps={(size) => ({ title: size.name })}
    />
  );
}
