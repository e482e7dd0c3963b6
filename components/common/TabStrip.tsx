import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/tokens';

import { ScrollableRow } from './ScrollableRow';
import type { SegmentsProps } from './SegmentedControl';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Underlined tabs for the sections of a detail screen. Place it last in the `header` of a `Screen`. */
export function TabStrip<Value extends string>({ options, value, onChange }: SegmentsProps<Value>) {
  const colors = useColors();
  const isNarrow = useIsNarrowScreen();
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <ScrollableRow
      role="tablist"
      activeIndex={selectedIndex}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {options.map((option, index) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={index === selectedIndex}
          onPress={() => onChange(option.value)}
          style={styles.tab}
        >
          <Text
            variant={isNarrow ? 'caption' : 'body'}
            weight={index === selectedIndex ? 'semibold' : 'medium'}
            color={index === selectedIndex ? 'text' : 'secondary'}
          >
            {option.label}
          </Text>
          {index === selectedIndex && <View style={[styles.underline, { backgroundColor: colors.brand }]} />}
        </Touchable>
      ))}
    </ScrollableRow>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg, marginBottom: -spacing.md },
  content: { paddingHorizontal: spacing.sm },
  tab: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 4 },
  underline: { position: 'absolute', bottom: 0, left: 4, right: 4, height: 3, borderRadius: 2 },
});
