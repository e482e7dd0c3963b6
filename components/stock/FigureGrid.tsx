import { StyleSheet, useWindowDimensions } from 'react-native';

import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useColors } from '@/hooks/useColors';
import { sumIntegers } from '@/lib/numbers';
import { radius, spacing } from '@/lib/tokens';

const MIN_SINGLE_ROW_WIDTH = 360;
const MAX_SINGLE_ROW_CHARACTER_COUNT = 26;

interface FigureGridProps {
  figures: { label: string; value: string }[];
  warning?: string | false;
}

/** A material's labelled figures: one row, or two columns on a narrow screen and for long values. */
export function FigureGrid({ figures, warning }: FigureGridProps) {
  const colors = useColors();
  const { width, fontScale } = useWindowDimensions();
  const characterCount = sumIntegers(figures.map(({ value }) => value.length));
  const isSingleRow = width / fontScale >= MIN_SINGLE_ROW_WIDTH && characterCount <= MAX_SINGLE_ROW_CHARACTER_COUNT;
  return (
    <Column gap="xs" style={[styles.grid, { backgroundColor: colors.page }]}>
      <Row justify="space-between" gap="xs" wrap>
        {figures.map(({ label, value }, index) => (
          <Column
            key={label}
            gap="none"
            style={
              isSingleRow ? [styles.figure, index === figures.length - 1 && styles.lastFigure] : styles.halfWidthFigure
            }
          >
            <Text variant="caption">{label}</Text>
            <Text variant="secondary" weight="semibold" color="text" tabular>
              {value}
            </Text>
          </Column>
        ))}
      </Row>
      {warning ? (
        <Text variant="caption" color="warning">
          {warning}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { borderRadius: radius.input, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  // Equal widths align the columns of consecutive grids.
  figure: { minWidth: '20%' },
  halfWidthFigure: { width: '48%' },
  lastFigure: { alignItems: 'flex-end' },
});
