import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, type ViewStyle } from 'react-native';

import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/lib/tokens';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
  isOptional?: boolean;
  /** For a field in a table, whose column heading names it. Screen readers still read `label`. */
  isLabelHidden?: boolean;
  /** Takes an equal share of a `FieldRow`. */
  flex?: boolean;
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  isOptional,
  isLabelHidden,
  flex,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Column flex={flex} style={styles.frame}>
      {!isLabelHidden && (
        <Row>
          <Text variant="secondary" weight="semibold" color="text" style={styles.label}>
            {label}
          </Text>
          {isOptional && <Text variant="caption">{t('common.optional')}</Text>}
        </Row>
      )}
      {children}
      {error || hint ? (
        <Text variant="caption" color={error ? 'danger' : 'secondary'} role={error ? 'alert' : undefined}>
          {error ?? hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The narrowest screen, in points at the default text size, on which two labels fit side by side. */
const MIN_TWO_COLUMN_WIDTH = 290;

/** Fields side by side; give each `flex`. Large text on a small screen stacks them. */
export function FieldRow({ children }: { children: ReactNode }) {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale < MIN_TWO_COLUMN_WIDTH) {
    return <Column>{Children.map(children, (field) => field && <Row>{field}</Row>)}</Column>;
  }
  return (
    <Row gap="md" align="flex-start">
      {children}
    </Row>
  );
}

export function useInputBoxStyle(hasError: boolean, isFocused = false): ViewStyle[] {
  const colors = useColors();
  const restingColor = isFocused ? colors.text : colors.border;
  return [styles.box, { backgroundColor: colors.card, borderColor: hasError ? colors.danger : restingColor }];
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  label: { flexShrink: 1 },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
    borderWidth: 1,
  },
});
