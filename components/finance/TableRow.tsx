import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { OptionalTouchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/tokens';

interface TableRowProps {
  /** A label, a short figure and an amount. */
  cells: [string, string, string];
  variant?: 'heading' | 'total';
  onPress?: () => void;
}

/** A row of a report table, for use in a `ListCard`. */
export function TableRow({ cells: [label, figure, amount], variant, onPress }: TableRowProps) {
  const textProps = {
    variant: variant === 'heading' ? 'caption' : 'secondary',
    color: variant === 'heading' ? 'secondary' : 'text',
    weight: variant === 'total' ? 'semibold' : undefined,
    // Three columns of figures do not fit a narrow screen at a larger scale.
    maxFontSizeMultiplier: 1.15,
  } as const;
  return (
    <OptionalTouchable onPress={onPress} style={styles.row}>
      <Text {...textProps} style={styles.label}>
        {label}
      </Text>
      <Text {...textProps} align="right" tabular style={styles.figure}>
        {figure}
      </Text>
      <Text {...textProps} align="right" tabular style={styles.amount}>
        {amount}
      </Text>
      <View style={styles.chevron}>{onPress && <Icon name="chevron-right" size={16} color="secondary" />}</View>
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  label: { flex: 1 },
  // A long figure widens its cell and wraps the label, so that a number never breaks.
  figure: { minWidth: '18%' },
  amount: { minWidth: '36%' },
  chevron: { width: 16, marginLeft: -spacing.xs, marginRight: -spacing.sm },
});
