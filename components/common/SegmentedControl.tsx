import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/lib/tokens';

import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentsProps<Value extends string> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({ options, value, onChange }: SegmentsProps<Value>) {
  const colors = useColors();
  return (
    <View role="tablist" style={[styles.track, { backgroundColor: colors.divider }]}>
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
                variant="secondary"
                weight={isSelected ? 'semibold' : 'medium'}
                color={isSelected ? 'text' : 'secondary'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.card },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs },
  thumb: { flexGrow: 1, justifyContent: 'center', borderRadius: radius.input },
});
