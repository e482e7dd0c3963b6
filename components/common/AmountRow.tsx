import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { type ColorName, spacing } from '@/lib/tokens';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { OptionalTouchable } from './Touchable';

interface AmountRowProps {
  title: string;
  subtitle?: string | null;
  /** Omitted on a narrow screen. */
  leading?: ReactNode;
  amount: string;
  amountColor?: ColorName;
  isVoided?: boolean;
  /** Shown under the amount: a caption or a tag. */
  detail?: ReactNode;
  onPress?: () => void;
}

/** A list row of two lines. Each line divides its width on its own, so a long detail does not narrow the title. */
export function AmountRow({
  title,
  subtitle,
  leading,
  amount,
  amountColor,
  isVoided,
  detail,
  onPress,
}: AmountRowProps) {
  const isNarrow = useIsNarrowScreen();
  return (
    <OptionalTouchable onPress={onPress} style={styles.row}>
      {!isNarrow && leading}
      <Column flex style={styles.lines}>
        <Row align="flex-start">
          <Text weight="semibold" numberOfLines={2} flex>
            {title}
          </Text>
          <Text
            weight="semibold"
            color={isVoided ? 'secondary' : amountColor}
            tabular
            style={isVoided && styles.voided}
          >
            {amount}
          </Text>
        </Row>
        <Row>
          <Text variant="caption" numberOfLines={3} flex>
            {subtitle}
          </Text>
          <View style={styles.detail}>
            {typeof detail === 'string' ? (
              <Text variant="caption" align="right" tabular>
                {detail}
              </Text>
            ) : (
              detail
            )}
          </View>
        </Row>
      </Column>
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  lines: { gap: 2 },
  detail: { maxWidth: '55%' },
  voided: { textDecorationLine: 'line-through' },
});
