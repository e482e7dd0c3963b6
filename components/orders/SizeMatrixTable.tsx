import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { ColourLabel } from '@/components/base-data/ColourLabel';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text, type TextProps } from '@/components/common/Text';
import { useColors } from '@/hooks/useColors';
import { formatNumber } from '@/lib/numbers';
import { indexQuantities, type MatrixAxes, type MatrixLine, sumQuantities } from '@/lib/size-matrix';
import { spacing } from '@/lib/tokens';

function TableCell({ isHeader, children }: { isHeader?: boolean; children: ReactNode }) {
  const borderColor = useColors().divider;
  return <View style={isHeader ? styles.headerCell : [styles.cell, { borderColor }]}>{children}</View>;
}

function CellText(props: TextProps) {
  return <Text variant="secondary" color="text" tabular numberOfLines={1} maxFontSizeMultiplier={1.3} {...props} />;
}

interface FigureColumnProps {
  title: string;
  quantities: number[];
  /** Omitted when there is only one row. */
  total: number | undefined;
  isTotal?: boolean;
}

function FigureColumn({ title, quantities, total, isTotal }: FigureColumnProps) {
  return (
    <View style={isTotal ? styles.totalColumn : styles.sizeColumn}>
      <TableCell isHeader>
        <CellText variant="caption" color="secondary" style={styles.figure}>
          {title}
        </CellText>
      </TableCell>
      {quantities.map((qty, index) => (
        <TableCell key={index}>
          <CellText weight={isTotal ? 'semibold' : 'regular'} color={qty ? 'text' : 'secondary'} style={styles.figure}>
            {qty ? formatNumber(qty) : '–'}
          </CellText>
        </TableCell>
      ))}
      {total !== undefined && (
        <TableCell>
          <CellText weight="semibold" style={styles.figure}>
            {formatNumber(total)}
          </CellText>
        </TableCell>
      )}
    </View>
  );
}

/** Quantities by colour and size, with totals. Colours and row totals stay in place while sizes scroll sideways. */
export function SizeMatrixTable({ colours, sizes, lines }: MatrixAxes & { lines: readonly MatrixLine[] }) {
  const { t } = useTranslation();
  const quantities = indexQuantities(lines);
  const borderColor = useColors().border;
  const hasTotalRow = colours.length > 1;
  const [viewportWidth, setViewportWidth] = useState(0);
  const [contentWidth, setContentWidth] = useState(0);
  const hasHiddenSizes = viewportWidth > 0 && contentWidth > viewportWidth + 1;

  function sumColumn(columnSizes: readonly string[]): Pick<FigureColumnProps, 'quantities' | 'total'> {
    return {
      quantities: colours.map((colour) => sumQuantities({ colours: [colour], sizes: columnSizes }, quantities)),
      total: hasTotalRow ? sumQuantities({ colours, sizes: columnSizes }, quantities) : undefined,
    };
  }

  return (
    <Column gap="xs" style={styles.table}>
      <Row gap="none" align="flex-start">
        <View style={styles.labels}>
          <TableCell isHeader>{null}</TableCell>
          {colours.map((colour) => (
            <TableCell key={colour}>
              <ColourLabel isInTable maxFontSizeMultiplier={1.3} name={colour} />
            </TableCell>
          ))}
          {hasTotalRow && (
            <TableCell>
              <CellText weight="semibold">{t('common.total')}</CellText>
            </TableCell>
          )}
        </View>
        <ScrollView
          horizontal
          onLayout={(event) => setViewportWidth(event.nativeEvent.layout.width)}
          onContentSizeChange={setContentWidth}
          persistentScrollbar
          style={hasHiddenSizes && [styles.scrollArea, { borderColor }]}
          contentContainerStyle={styles.sizes}
        >
          {sizes.map((size) => (
            <FigureColumn key={size} title={size} {...sumColumn([size])} />
          ))}
        </ScrollView>
        <FigureColumn isTotal title={t('common.total')} {...sumColumn(sizes)} />
      </Row>
      {hasHiddenSizes && (
        <Row gap="xs" justify="center">
          <Icon name="gesture-swipe-horizontal" size={18} color="brandText" />
          <Text variant="caption" color="brandText" weight="medium" style={styles.hint}>
            {t('sizeMatrix.swipeHint', { sizeCount: sizes.length })}
          </Text>
        </Row>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  table: { marginVertical: -spacing.xs },
  labels: { maxWidth: '32%' },
  scrollArea: { marginLeft: spacing.xs, borderLeftWidth: 1, borderRightWidth: 1 },
  hint: { flexShrink: 1 },
  sizes: { flexGrow: 1 },
  sizeColumn: { flexGrow: 1, minWidth: 42 },
  totalColumn: { minWidth: 52 },
  headerCell: { height: 28, justifyContent: 'center' },
  cell: { height: 38, justifyContent: 'center', borderTopWidth: 1 },
  figure: { textAlign: 'right', paddingLeft: spacing.sm },
});
