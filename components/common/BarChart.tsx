import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import { calculateAxisTicks } from '@/lib/chart-scale';
import { countCharacterWidths } from '@/lib/text-width';
import { type ColorName, radius, spacing } from '@/lib/tokens';
import { formatCompactNumber } from '@/lib/units';

import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const PLOT_HEIGHT = 140;
const PLOT_MARGIN = 8;
const AXIS_WIDTH = 40;
const MAX_BAR_WIDTH = 28;
const LABEL_WIDTH = 56;
const LATIN_CHARACTER_WIDTH = 5;
const LABEL_GAP = 8;

export interface ChartColumn {
  label: string;
  /** What a screen reader says, with the exact figures. */
  description: string;
  /** Drawn from zero in order, each in front of the one before. Values only position the bars, so floats suffice. */
  bars: { value: number; color: ColorName }[];
  /** A target line across the column. */
  marker?: number;
}

interface BarChartProps {
  columns: ChartColumn[];
  selectedIndex?: number;
  onSelect?: (index: number) => void;
}

export function BarChart({ columns, selectedIndex, onSelect }: BarChartProps) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const ticks = calculateAxisTicks(
    columns.flatMap(({ bars, marker = 0 }) => [marker, ...bars.map((bar) => bar.value)]),
  );
  const [min, max] = [Math.min(...ticks), Math.max(...ticks)];
  const getY = (value: number) => PLOT_MARGIN + ((max - value) / (max - min)) * PLOT_HEIGHT;
  const columnWidth = width / Math.max(columns.length, 1);
  const barWidth = Math.min(columnWidth * 0.62, MAX_BAR_WIDTH);
  const maxLabelWidth = Math.max(
    1,
    ...columns.map((column) => countCharacterWidths(column.label) * LATIN_CHARACTER_WIDTH),
  );
  const labelInterval = Math.ceil((maxLabelWidth + LABEL_GAP) / Math.max(columnWidth, 1));

  return (
    <View style={styles.chart}>
      {ticks.map((tick) => (
        <Text
          key={tick}
          variant="caption"
          allowFontScaling={false}
          numberOfLines={1}
          aria-hidden
          style={[styles.tick, { top: getY(tick) - 8 }]}
        >
          {formatCompactNumber(tick)}
        </Text>
      ))}
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {columns.map(({ label, description }, index) => (
          <Touchable
            key={index}
            role={onSelect ? 'button' : 'img'}
            aria-label={description}
            aria-selected={index === selectedIndex}
            disabled={!onSelect}
            onPress={() => onSelect?.(index)}
            style={[styles.column, index === selectedIndex && { backgroundColor: colors.fill }]}
          >
            {index % labelInterval === 0 && (
              <Text
                variant="caption"
                color={index === selectedIndex ? 'text' : 'secondary'}
                weight={index === selectedIndex ? 'semibold' : 'regular'}
                allowFontScaling={false}
                style={styles.label}
              >
                {label}
              </Text>
            )}
          </Touchable>
        ))}
        <View aria-hidden style={styles.drawing}>
          <Svg width={width} height={PLOT_HEIGHT + 2 * PLOT_MARGIN}>
            {ticks.map((tick) => (
              <Line key={tick} x1={0} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.divider} />
            ))}
            {columns.map(({ bars, marker }, index) => {
              const x = (index + 0.5) * columnWidth - barWidth / 2;
              return (
                <G key={index}>
                  {bars.map(({ value, color }, barIndex) => (
                    <Rect
                      key={barIndex}
                      x={x}
                      y={getY(Math.max(value, 0))}
                      width={barWidth}
                      height={Math.abs(getY(value) - getY(0))}
                      rx={3}
                      fill={colors[color]}
                    />
                  ))}
                  {marker ? (
                    // The outline keeps the light marker of the dark theme visible on a yellow bar.
                    <Rect
                      x={x - 2}
                      y={getY(marker) - 2}
                      width={barWidth + 4}
                      height={4}
                      rx={2}
                      fill={colors.text}
                      stroke={colors.card}
                      strokeWidth={1.5}
                    />
                  ) : null}
                </G>
              );
            })}
          </Svg>
        </View>
      </View>
    </View>
  );
}

export function Legend({ items }: { items: { label: string; color: ColorName; isLine?: boolean }[] }) {
  const colors = useColors();
  return (
    <Row gap="md" justify="center" wrap>
      {items.map(({ label, color, isLine }) => (
        <Row key={label} gap="xs">
          <View style={[isLine ? styles.legendLine : styles.legendDot, { backgroundColor: colors[color] }]} />
          <Text variant="caption">{label}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_HEIGHT + 2 * PLOT_MARGIN + 20 },
  tick: { position: 'absolute', left: -spacing.sm, width: AXIS_WIDTH + 2, fontSize: 11, textAlign: 'right' },
  plot: { flex: 1, flexDirection: 'row', marginLeft: AXIS_WIDTH },
  drawing: { position: 'absolute', pointerEvents: 'none' },
  column: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', borderRadius: radius.input },
  label: { width: LABEL_WIDTH, marginBottom: 2, fontSize: 11, textAlign: 'center', pointerEvents: 'none' },
  legendDot: { width: 10, height: 10, borderRadius: 5 },
  legendLine: { width: 12, height: 2.5 },
});
