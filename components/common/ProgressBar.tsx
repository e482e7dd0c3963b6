import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import type { ColorName } from '@/lib/tokens';

interface ProgressBarProps {
  label: string;
  percent: number;
  /** What a screen reader says in place of the percentage. */
  valueText?: string;
  color?: ColorName;
  /** A second segment after the first, such as "on order" after "in-house". */
  extraPercent?: number;
  extraColor?: ColorName;
}

function clampPercent(percent: number, max: number): number {
  return Math.min(Math.max(percent, 0), max);
}

export function ProgressBar({
  label,
  percent,
  valueText,
  color = 'progress',
  extraPercent = 0,
  extraColor = 'progress',
}: ProgressBarProps) {
  const colors = useColors();
  const value = clampPercent(percent, 100);
  return (
    <View
      role="progressbar"
      accessible
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(value)}
      aria-valuetext={valueText}
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      <View style={{ width: `${value}%`, backgroundColor: colors[color] }} />
      <View style={{ width: `${clampPercent(extraPercent, 100 - value)}%`, backgroundColor: colors[extraColor] }} />
    </View>
  );
}

const styles = StyleSheet.create({ track: { height: 6, borderRadius: 3, flexDirection: 'row', overflow: 'hidden' } });
