import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps, type ViewStyle } from 'react-native';

import { ColourLabel } from '@/components/base-data/ColourLabel';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text, type TextProps } from '@/components/common/Text';
import { useColourDisplay } from '@/hooks/base-data/useColourDisplay';
import { useRowHeights } from '@/hooks/orders/useRowHeights';
import { useColors } from '@/hooks/useColors';
import { formatNumber } from '@/lib/numbers';
import { indexQuantities, type MatrixAxes, type MatrixLine, type Quantities, sumQuantities } from '@/lib/size-matrix';
import { countCharacterWidths } from '@/lib/text-width';
import { spacing } from '@/lib/tokens';

/** The padding of the screen and of the card, on both sides. */
const HORIZONTAL_INSETS = 4 * spacing.lg;
const MIN_COLUMN_WIDTH = 42;
const MIN_TOTAL_COLUMN_WIDTH = 52;
const MIN_ROW_HEIGHT = 38;
const SWATCH_WIDTH = 18;
const CHARACTER_WIDTH = 7.4;
const MAX_SIZE_ROW_COUNT = 10;
const MAX_FONT_SCALE = 1.3;

interface SizeMatrixTableProps extends MatrixAxes {
  lines: readonly MatrixLine[];
}

/** A row or a column: its label and the colours or sizes that it sums. */
interface Series {
  key: string;
  label: ReactNode;
  filter: Partial<MatrixAxes>;
}

function estimateColumnWidth(text: string): number {
  return Math.max(countCharacterWidths(text) * CHARACTER_WIDTH + spacing.sm, MIN_COLUMN_WIDTH);
}

/** True when the sizes are too many for columns but the colours are not, so that swapping them avoids scrolling. */
function useIsTransposed({ colours, sizes }: MatrixAxes, quantities: Quantities): boolean {
  const { width, fontScale } = useWindowDimensions();
  const describeColour = useColourDisplay();
  const availableWidth = (width - HORIZONTAL_INSETS) / Math.min(fontScale, MAX_FONT_SCALE);
  const estimateTotalWidth = (columnSizes: readonly string[]) =>
    estimateColumnWidth(formatNumber(sumQuantities({ colours, sizes: columnSizes }, quantities)));
  const colourWidth =
    SWATCH_WIDTH + Math.max(...colours.map((name) => estimateColumnWidth(describeColour(name).label)));
  const sizeColumnsWidth = sizes.reduce((sum, size) => sum + estimateTotalWidth([size]), 0);
  const totalWidth = Math.max(estimateTotalWidth(sizes), MIN_TOTAL_COLUMN_WIDTH);
  const sizeColumnsFit = colourWidth + sizeColumnsWidth + totalWidth <= availableWidth;
  const colourColumnsFit = MIN_COLUMN_WIDTH + colours.length * colourWidth + totalWidth <= availableWidth;
  return !sizeColumnsFit && colourColumnsFit && sizes.length <= MAX_SIZE_ROW_COUNT;
}

/** Quantities by colour and size, with totals. */
export function SizeMatrixTable({ colours, sizes, lines }: SizeMatrixTableProps) {
  const { t } = useTranslation();
  const quantities = indexQuantities(lines);
  const isTransposed = useIsTransposed({ colours, sizes }, quantities);
  const { getRowHeight, recordLabelHeight } = useRowHeights(MIN_ROW_HEIGHT);
  const colourSeries = colours.map((colour) => ({
    key: colour,
    label: <ColourLabel variant="secondary" color="text" maxFontSizeMultiplier={MAX_FONT_SCALE} name={colour} />,
    filter: { colours: [colour] },
  }));
  const sizeSeries = sizes.map((size) => ({
    key: size,
    label: isTransposed ? <CellText>{size}</CellText> : <ColumnTitle title={size} />,
    filter: { sizes: [size] },
  }));
  const totalRow: Series = { key: '', label: <CellText weight="semibold">{t('common.total')}</CellText>, filter: {} };
  const totalColumn: Series = { key: '', label: <ColumnTitle title={t('common.total')} />, filter: {} };
  const bodyRows: Series[] = isTransposed ? sizeSeries : colourSeries;
  const rows = bodyRows.length > 1 ? [...bodyRows, totalRow] : bodyRows;

  function renderColumn(column: Series, style: ViewStyle) {
    return (
      <View key={column.key} style={style}>
        <View style={styles.headerCell}>{column.label}</View>
        {rows.map((row) => (
          <FigureCell
            key={row.key}
            qty={sumQuantities({ colours, sizes, ...row.filter, ...column.filter }, quantities)}
            height={getRowHeight(row.key)}
            isTotal={row === totalRow || column === totalColumn}
          />
        ))}
      </View>
    );
  }

  const labelColumn = (
    <View style={styles.labelColumn}>
      <View style={styles.headerCell} />
      {rows.map((row) => (
        <BodyCell key={row.key} onLayout={(event) => recordLabelHeight(row.key, event)} style={styles.labelCell}>
          {row.label}
        </BodyCell>
      ))}
    </View>
  );

  if (isTransposed) {
    return (
      <Row gap="none" align="flex-start" style={styles.table}>
        {labelColumn}
        {colourSeries.map((column) => renderColumn(column, styles.transposedColumn))}
        {colours.length > 1 && renderColumn(totalColumn, styles.transposedColumn)}
      </Row>
    );
  }
  return (
    <ScrollingTable start={labelColumn} end={renderColumn(totalColumn, styles.totalColumn)} sizeCount={sizes.length}>
      {sizeSeries.map((column) => renderColumn(column, styles.sizeColumn))}
    </ScrollingTable>
  );
}

interface ScrollingTableProps {
  start: ReactNode;
  end: ReactNode;
  sizeCount: number;
  children: ReactNode;
}

/** The `start` and `end` columns stay in place while the size columns between them scroll sideways. */
function ScrollingTable({ start, end, sizeCount, children }: ScrollingTableProps) {
  const { t } = useTranslation();
  const borderColor = useColors().border;
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const hasHiddenSizes = viewportWidth > 0 && contentWidth > viewportWidth + 1;
  return (
    <Column gap="xs" style={styles.table}>
      <Row gap="none" align="flex-start">
        {start}
        <ScrollView
          horizontal
          onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
          onContentSizeChange={setContentWidth}
          persistentScrollbar
          style={hasHiddenSizes && [styles.scrollArea, { borderColor }]}
          contentContainerStyle={styles.sizes}
        >
          {children}
        </ScrollView>
        {end}
      </Row>
      {hasHiddenSizes && (
        <Row gap="xs" justify="center">
          <Icon name="gesture-swipe-horizontal" size={18} color="brandText" />
          <Text variant="caption" color="brandText" weight="medium" style={styles.hint}>
            {t('sizeMatrix.swipeHint', { sizeCount })}
          </Text>
        </Row>
      )}
    </Column>
  );
}

function BodyCell({ style, ...props }: ViewProps) {
  return <View style={[styles.bodyCell, { borderColor: useColors().divider }, style]} {...props} />;
}

function CellText(props: TextProps) {
  return (
    <Text
      variant="secondary"
      color="text"
      tabular
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...props}
    />
  );
}

function ColumnTitle({ title }: { title: string }) {
  return (
    <CellText variant="caption" color="secondary">
      {title}
    </CellText>
  );
}

function FigureCell({ qty, height, isTotal }: { qty: number; height: number; isTotal: boolean }) {
  return (
    <BodyCell style={{ height }}>
      <CellText weight={isTotal ? 'semibold' : 'regular'} color={qty ? 'text' : 'secondary'} style={styles.figure}>
        {qty ? formatNumber(qty) : '–'}
      </CellText>
    </BodyCell>
  );
}

const styles = StyleSheet.create({
  table: { marginVertical: -spacing.xs },
  scrollArea: { marginLeft: spacing.xs, borderLeftWidth: 1, borderRightWidth: 1 },
  hint: { flexShrink: 1 },
  sizes: { flexGrow: 1 },
  labelColumn: { maxWidth: '40%' },
  sizeColumn: { flexGrow: 1, minWidth: MIN_COLUMN_WIDTH },
  transposedColumn: { flexGrow: 1 },
  totalColumn: { minWidth: MIN_TOTAL_COLUMN_WIDTH },
  headerCell: {
    height: 30,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: spacing.sm,
  },
  labelCell: { minHeight: MIN_ROW_HEIGHT, paddingVertical: spacing.xs },
  bodyCell: { justifyContent: 'center', borderTopWidth: 1 },
  figure: { textAlign: 'right', paddingLeft: spacing.sm },
});
