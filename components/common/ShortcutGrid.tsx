import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/tokens';

import { type IconName, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Shortcut {
  label: string;
  icon: IconName;
  onPress: () => void;
}

export function ShortcutGrid({ shortcuts, columnCount = 4 }: { shortcuts: Shortcut[]; columnCount?: number }) {
  return (
    <View style={styles.grid}>
      {shortcuts.map(({ label, icon, onPress }) => (
        <Touchable key={label} onPress={() => onPress()} style={[styles.shortcut, { width: `${100 / columnCount}%` }]}>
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
