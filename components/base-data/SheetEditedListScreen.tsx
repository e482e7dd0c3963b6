import { type ComponentProps, type ComponentType, type ReactNode, useState } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { useHasRole } from '@/hooks/useAccount';
import type { CreateResult } from '@/hooks/useCreateRecord';
import type { PagedQuery } from '@/hooks/usePagedQuery';

import { BaseDataListScreen } from './BaseDataListScreen';
import type { BaseDataKind } from './kinds';

export interface EditorSheetProps<Item> {
  /** Undefined for a new record. */
  record?: Item;
  close: () => void;
  /** Set when a picker opened the sheet. */
  onCreate?: (result: CreateResult<Item>) => void;
}

interface SheetEditedListScreenProps<Item> {
  kind: BaseDataKind;
  useRecords: (query: { search: string; archived: boolean }) => PagedQuery<Item>;
  getRowProps: (item: Item) => ComponentProps<typeof ListRow>;
  EditorSheet: ComponentType<EditorSheetProps<Item>>;
  actions?: ReactNode;
}

/** A list of short base data records, which an administrator adds and edits in a sheet. */
export function SheetEditedListScreen<Item extends { id: string }>({
  getRowProps,
  EditorSheet,
  ...listProps
}: SheetEditedListScreenProps<Item>) {
  const isAdmin = useHasRole('admin');
  const [editor, setEditor] = useState<{ record?: Item } | null>(null);
  return (
    <>
      <BaseDataListScreen
        {...listProps}
        onAdd={isAdmin && (() => setEditor({}))}
        renderItem={(record) => (
          <ListRow {...getRowProps(record)} onPress={isAdmin ? () => setEditor({ record }) : undefined} />
        )}
      />
      {editor && <EditorSheet record={editor.record} close={() => setEditor(null)} />}
    </>
  );
}
