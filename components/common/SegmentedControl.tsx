import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/lib/tokens';

import { ScrollableRow } from './ScrollableRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ options, value, onChange }: SegmentsProps<Value>) {
  const colors = useColors();
  const isNarrow = useIsNarrowScreen();
  const selectedIndex = options.findIndex((option) => option.value === value);
  return (
    <ScrollableRow
      role="tablist"
      activeIndex={selectedIndex}
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.card }]}>
              <Text
                variant={isNarrow ? 'caption' : 'secondary'}
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'secondary'}
                align="center"
                maxFontSizeMultiplier={1.3}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </ScrollableRow>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.card },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.input },
});
