import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { ColourLabel } from '@/components/base-data/ColourLabel';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { useRowHeights } from '@/hooks/orders/useRowHeights';
import { type SizeMatrix, useMatrixAxes } from '@/hooks/useSizeMatrix';
import { formatNumber } from '@/lib/numbers';
import { type MatrixAxes, sumQuantities } from '@/lib/size-matrix';
import { MIN_TOUCH_SIZE, spacing, typography } from '@/lib/tokens';
import { formatPieces } from '@/lib/units';

import { type DescribeCell, SizeMatrixCell } from './SizeMatrixCell';

/** Fits a total of five digits, so that typing does not resize the grid. */
const MIN_LABEL_WIDTH = 76;
const HEADER_HEIGHT = 24;
const ROW_HEIGHT = 50;
const MAX_CELL_WIDTH = 96;
const SIZE_CHARACTER_WIDTH = 9;
const MAX_FONT_SCALE = 1.3;

/** Fits every size if it can. Otherwise half a column stays in view, to show that the grid scrolls. */
function calculateCellWidth(gridWidth: number, sizeCount: number, minWidth: number): number {
  if (gridWidth >= sizeCount * minWidth) return Math.min(gridWidth / sizeCount, MAX_CELL_WIDTH);
  const wholeColumnCount = Math.max(Math.floor(gridWidth / minWidth - 0.5), 1);
  return Math.max(gridWidth / (wholeColumnCount + 0.5), minWidth);
}

function useMatrixTotal(matrix: SizeMatrix, axes: MatrixAxes): number {
  return useStore(matrix.store, (state) => sumQuantities(axes, state.quantities));
}

function ColourTotal({ matrix, colour, sizes }: { matrix: SizeMatrix; colour: string; sizes: readonly string[] }) {
  const total = useMatrixTotal(matrix, { colours: [colour], sizes });
  return (
    <Text variant="caption" tabular maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {formatPieces(total)}
    </Text>
  );
}

function SizeTotal({
  matrix,
  colours,
  size,
  width,
}: {
  matrix: SizeMatrix;
  colours: readonly string[];
  size: string;
  width: number;
}) {
  const total = useMatrixTotal(matrix, { colours, sizes: [size] });
  return <ColumnCaption text={formatNumber(total)} width={width} />;
}

function ColumnCaption({ text, width }: { text: string; width: number }) {
  return (
    <Text
      variant="caption"
      align="center"
      tabular
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={{ width }}
    >
      {text}
    </Text>
  );
}

/** The grid of `matrix`, for a card inside a `MatrixFormScreen`. Colours stay in place while sizes scroll sideways. */
export function SizeMatrixEditor({ matrix, describeCell }: { matrix: SizeMatrix; describeCell?: DescribeCell }) {
  const { t } = useTranslation();
  const { colours, sizes } = useMatrixAxes(matrix);
  const describeColour = useColourDisplay();
  // Measured from the heading, because Android scales each font size by its own factor.
  const [headingHeight, setHeadingHeight] = useState(0);
  const scale = Math.min(Math.max(headingHeight / typography.caption.lineHeight, 1), MAX_FONT_SCALE);
  const [gridWidth, setGridWidth] = useState(0);
  const scrollRef = useRef<ScrollView>(null);
  const sizeLabelWidth = Math.max(0, ...sizes.map((size) => size.length)) * SIZE_CHARACTER_WIDTH;
  const minCellWidth = Math.min(Math.max(sizeLabelWidth, MIN_TOUCH_SIZE), MAX_CELL_WIDTH);
  const cellWidth = calculateCellWidth(gridWidth, sizes.length, minCellWidth * scale);
  const minRowHeight = Math.round(ROW_HEIGHT * scale);
  const { getRowHeight, recordLabelHeight } = useRowHeights(minRowHeight);
  const hasSizeTotals = colours.length > 1;

  useEffect(
    () =>
      matrix.store.subscribe(({ activeCell }, previousState) => {
        if (!activeCell || activeCell === previousState.activeCell) return;
        const centre = (sizes.indexOf(activeCell.size) + 0.5) * cellWidth;
        scrollRef.current?.scrollTo({ x: Math.max(centre - gridWidth / 2, 0) });
      }),
    [matrix, sizes, cellWidth, gridWidth],
  );

  return (
    <Row gap="none" align="flex-start">
      <View style={[styles.labels, { minWidth: MIN_LABEL_WIDTH * scale }]}>
        <Row style={styles.header}>
          <Text
            variant="caption"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            onLayout={(event) => setHeadingHeight(event.nativeEvent.layout.height)}
          >
            {t('sizeMatrix.colour')}
          </Text>
        </Row>
        {colours.map((colour) => (
          <View
            key={colour}
            onLayout={(event) => recordLabelHeight(colour, event)}
            style={[styles.label, { minHeight: minRowHeight }]}
          >
            <ColourLabel variant="secondary" color="text" maxFontSizeMultiplier={MAX_FONT_SCALE} name={colour} />
            <ColourTotal matrix={matrix} colour={colour} sizes={sizes} />
          </View>
        ))}
        {hasSizeTotals && (
          <Row style={styles.header}>
            <Text variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {t('common.total')}
            </Text>
          </Row>
        )}
      </View>
      <ScrollView
        ref={scrollRef}
        horizontal
        keyboardShouldPersistTaps="handled"
        onLayout={(event) => setGridWidth(event.nativeEvent.layout.width)}
      >
        <View>
          <Row gap="none" style={styles.header}>
            {sizes.map((size) => (
              <ColumnCaption key={size} text={size} width={cellWidth} />
            ))}
          </Row>
          {colours.map((colour) => (
            <Row key={colour} gap="none" align="stretch" style={{ height: getRowHeight(colour) }}>
              {sizes.map((size) => (
                <SizeMatrixCell
                  key={size}
                  matrix={matrix}
                  colour={colour}
                  size={size}
                  colourLabel={describeColour(colour).label}
                  width={cellWidth}
                  fontScale={scale}
                  describeCell={describeCell}
                />
              ))}
            </Row>
          ))}
          {hasSizeTotals && (
            <Row gap="none" style={styles.header}>
              {sizes.map((size) => (
                <SizeTotal key={size} matrix={matrix} colours={colours} size={size} width={cellWidth} />
              ))}
            </Row>
          )}
        </View>
      </ScrollView>
    </Row>
  );
}

const styles = StyleSheet.create({
  labels: { maxWidth: '42%', paddingRight: spacing.xs },
  header: { height: HEADER_HEIGHT },
  label: { justifyContent: 'center', paddingVertical: 2 },
});
