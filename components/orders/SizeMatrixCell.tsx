import { memo, use, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/hooks/useColors';
import { RevealViewContext } from '@/hooks/useRevealedView';
import type { SizeMatrix } from '@/hooks/useSizeMatrix';
import { type Cell, getCellKey, isSameCell } from '@/lib/size-matrix';
import { radius, type Tone, tones, typography } from '@/lib/tokens';

const HORIZONTAL_INSETS = 14;
const DIGIT_WIDTH_PER_FONT_SIZE = 0.65;

/** Returns a short caption under the quantity, such as the ordered pieces, and a tone that marks the cell. */
export type DescribeCell = (cell: Cell, qty: number) => { caption?: string; tone?: Tone } | undefined;

interface SizeMatrixCellProps extends Cell {
  matrix: SizeMatrix;
  colourLabel: string;
  width: number;
  fontScale: number;
  describeCell?: DescribeCell;
}

/** Shrinks the font of a long quantity until it fits a cell of `width`. */
function getFontSize(qty: number, width: number, fontScale: number): number {
  const digitWidth = (width - HORIZONTAL_INSETS) / String(qty).length;
  return Math.min(typography.body.fontSize * fontScale, digitWidth / DIGIT_WIDTH_PER_FONT_SIZE);
}

export const SizeMatrixCell = memo(function SizeMatrixCell({
  matrix,
  colour,
  size,
  colourLabel,
  width,
  fontScale,
  describeCell,
}: SizeMatrixCellProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const revealView = use(RevealViewContext);
  const boxRef = useRef<View>(null);
  const cell = { colour, size };
  const cellKey = getCellKey(cell);
  const qty = useStore(matrix.store, (state) => state.quantities[cellKey] ?? 0);
  const isActive = useStore(matrix.store, (state) => isSameCell(state.activeCell, cell));

  useEffect(() => {
    if (!isActive) return undefined;
    revealView(boxRef.current);
    return () => revealView(null);
  }, [isActive, revealView]);

  if (!matrix.isEditable(cell)) {
    return (
      <View style={[styles.target, { width }]}>
        <View style={[styles.box, { backgroundColor: colors.fill, borderColor: colors.fill }]} />
      </View>
    );
  }

  const { caption, tone } = describeCell?.(cell, qty) ?? {};
  const toneColors = tone && tones[tone];
  const boxColors = isActive
    ? { backgroundColor: colors.brandTint, borderColor: colors.text, borderWidth: 2 }
    : { backgroundColor: colors[toneColors?.tint ?? 'card'], borderColor: colors[toneColors?.color ?? 'border'] };
  return (
    <Touchable
      aria-label={t('sizeMatrix.cell', { colour: colourLabel, size })}
      aria-valuetext={caption ? `${qty}, ${caption}` : String(qty)}
      aria-selected={isActive}
      onPress={() => matrix.selectCell(cell)}
      style={[styles.target, { width }]}
    >
      <View ref={boxRef} collapsable={false} style={[styles.box, boxColors]}>
        {qty > 0 && (
          <Text
            weight="medium"
            tabular
            numberOfLines={1}
            allowFontScaling={false}
            style={{ fontSize: getFontSize(qty, width, fontScale) }}
          >
            {qty}
          </Text>
        )}
        {caption ? (
          <Text
            variant="caption"
            color={toneColors?.color}
            tabular
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            style={styles.caption}
          >
            {caption}
          </Text>
        ) : null}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { padding: 2.5 },
  box: { flex: 1, alignItems: 'center', justifyContent: 'center', borderWidth: 1, borderRadius: radius.input },
  caption: { fontSize: 10, lineHeight: 13 },
});
