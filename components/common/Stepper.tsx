import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/tokens';

import { Icon } from './Icon';
import { ScrollableRow } from './ScrollableRow';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps {
  labels: readonly string[];
  currentIndex: number;
  /** Called when the user presses a completed step. */
  onSelect: (index: number) => void;
}

/** The numbered steps of a long form. */
export function Stepper({ labels, currentIndex, onSelect }: StepperProps) {
  const colors = useColors();
  const isNarrow = useIsNarrowScreen();
  return (
    <ScrollableRow activeIndex={currentIndex} style={styles.stepper} contentContainerStyle={styles.steps}>
      {labels.map((label, index) => {
        const isDone = index < currentIndex;
        const isCurrent = index === currentIndex;
        const fill = isDone ? colors.success : isCurrent ? colors.brand : undefined;
        return (
          <Fragment key={label}>
            {index > 0 && <View style={[styles.line, { backgroundColor: colors.border }]} />}
            <Touchable
              aria-label={label}
              aria-selected={isCurrent}
              disabled={!isDone}
              onPress={() => onSelect(index)}
              style={styles.step}
            >
              <View style={[styles.marker, { backgroundColor: fill, borderColor: fill ?? colors.border }]}>
                {isDone ? (
                  <Icon name="check" size={14} color="card" />
                ) : (
                  <Text
                    variant="caption"
                    weight="semibold"
                    color={isCurrent ? 'onBrand' : 'secondary'}
                    maxFontSizeMultiplier={1}
                  >
                    {index + 1}
                  </Text>
                )}
              </View>
              <Text
                variant={isNarrow ? 'caption' : 'secondary'}
                weight={isCurrent ? 'semibold' : 'regular'}
                color={isDone || isCurrent ? 'text' : 'secondary'}
              >
                {label}
              </Text>
            </Touchable>
          </Fragment>
        );
      })}
    </ScrollableRow>
  );
}

const styles = StyleSheet.create({
  stepper: { marginHorizontal: -spacing.lg, marginVertical: -spacing.sm },
  steps: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: MIN_TOUCH_SIZE },
  marker: { width: 22, height: 22, borderRadius: 11, borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
  line: { flexGrow: 1, minWidth: spacing.xs, height: 1 },
});
