import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/lib/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  leading?: ReactNode;
  icon?: IconName;
  trailingIcon?: IconName;
}

export function Chip({ label, onPress, isSelected = false, leading, icon, trailingIcon }: ChipProps) {
  const colors = useColors();
  const color = isSelected ? 'onBrand' : 'text';
  return (
    <Touchable aria-label={label} aria-selected={isSelected} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.brand : colors.fill }]}>
        {leading}
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="secondary" weight="medium" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

/** Chips that scroll sideways, edge to edge inside a padded header. */
export function ChipBar({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.barContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto further lines. */
export function ChipGroup({ children }: { children: ReactNode }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 34,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
  bar: { flexGrow: 0, marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
  barContent: { paddingHorizontal: spacing.lg, gap: spacing.sm },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
