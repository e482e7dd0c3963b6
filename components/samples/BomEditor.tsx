import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import type { FieldProps } from '@/hooks/useForm';
import { MAX_BOM_LINES } from '@/lib/bom';
import type { BomLineRead } from '@/services/generated';

import { BomLineRow } from './BomLineRow';
import { BomLineSheet } from './BomLineSheet';

interface BomEditorProps extends FieldProps<BomLineRead[]> {
  /** The colours and sizes that a line may be limited to. */
  colours: readonly string[];
  sizes: readonly string[];
}

/** A card that edits a bill of materials, one line at a time. Validate its field with `bomSchema`. */
export function BomEditor({ value: lines, onChange, error, colours, sizes }: BomEditorProps) {
  const { t } = useTranslation();
  // The index after the last line is a new line.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);

  function replaceLine(index: number, replacements: BomLineRead[]): void {
    onChange([...lines.slice(0, index), ...replacements, ...lines.slice(index + 1)]);
    setEditedIndex(null);
  }

  return (
    <>
      <ListCard title={t('bomEditor.title')} accessory={<Text variant="caption">{t('bomEditor.perPiece')}</Text>}>
        {lines.map((line, index) => (
          <BomLineRow key={index} line={line} onPress={() => setEditedIndex(index)} />
        ))}
        {lines.length < MAX_BOM_LINES && (
          <ListRow
            icon="plus"
            color="brandText"
            title={t('bomEditor.addLine')}
            subtitle={lines.length === 0 ? t('bomEditor.emptyHint') : undefined}
            hasChevron={false}
            onPress={() => setEditedIndex(lines.length)}
          />
        )}
      </ListCard>
      {error ? <Notice tone="danger" title={error} /> : null}
      {editedIndex !== null && (
        <BomLineSheet
          line={lines[editedIndex]}
          colours={colours}
          sizes={sizes}
          onSave={(line) => replaceLine(editedIndex, [line])}
          onRemove={() => replaceLine(editedIndex, [])}
          close={() => setEditedIndex(null)}
        />
      )}
    </>
  );
}
