import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/lib/tokens';

import { type IconName, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The narrowest screen, in points at the default text size, on which four labels fit side by side. */
const MIN_FOUR_COLUMN_WIDTH = 320;

export interface Shortcut {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function ShortcutGrid({ shortcuts, columnCount }: { shortcuts: Shortcut[]; columnCount?: number }) {
  const { width, fontScale } = useWindowDimensions();
  const defaultColumnCount = width / fontScale >= MIN_FOUR_COLUMN_WIDTH ? 4 : 3;
  const shortcutWidth = `${100 / (columnCount ?? defaultColumnCount)}%` as const;
  return (
    <View style={styles.grid}>
      {shortcuts.map(({ label, icon, onPress }) => (
        <Touchable key={label} onPress={() => onPress()} style={[styles.shortcut, { width: shortcutWidth }]}>
          <IconTile name={icon} size={44} />
          <Text variant="caption" color="text" align="center" maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.lg, marginHorizontal: -spacing.md },
  shortcut: { alignItems: 'center', gap: 6 },
});
