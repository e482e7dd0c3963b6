import { ActivityIndicator, StyleSheet } from 'react-native';

import { useBottomInset } from '@/hooks/useBottomInset';
import { useColors } from '@/hooks/useColors';
import { type ColorName, MIN_TOUCH_SIZE, radius, spacing } from '@/lib/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { background: 'brand', border: 'brand', label: 'onBrand' },
  outline: { background: 'card', border: 'border', label: 'text' },
  danger: { background: 'dangerTint', border: 'dangerTint', label: 'danger' },
  text: { background: 'transparent', border: 'transparent', label: 'brandText' },
} as const satisfies Record<string, Record<string, ColorName>>;
const DISABLED = { background: 'divider', border: 'divider', label: 'secondary' } as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isLoading?: boolean;
  disabled?: boolean;
  /** 44 points high, for buttons inside cards. */
  compact?: boolean;
  /** Takes the free width of a row. */
  flex?: boolean;
  /** Like `flex`, but never narrower than its label, for a row that wraps. */
  grow?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  disabled,
  compact,
  flex,
  grow,
}: ButtonProps) {
  const colors = useColors();
  const palette = disabled ? DISABLED : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[palette.background], borderColor: colors[palette.border] },
        (compact || variant === 'text') && styles.compact,
        variant === 'text' && styles.text,
        flex && styles.flex,
        grow && styles.grow,
      ]}
    >
      {isLoading && <ActivityIndicator color={colors[palette.label]} />}
      {icon && !isLoading && <Icon name={icon} size={20} color={palette.label} />}
      <Text variant={compact ? 'body' : 'title'} weight="semibold" color={palette.label} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  isLoading?: boolean;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, color = 'text', isLoading, disabled }: IconButtonProps) {
  const colors = useColors();
  return (
    <Touchable aria-label={label} disabled={disabled || isLoading} onPress={() => onPress()} style={styles.iconButton}>
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size={24} color={disabled ? 'border' : color} />
      )}
    </Touchable>
  );
}

/** The add button of a list. `PagedList` and `ScrollContent` leave room for it with `hasFloatingButton`. */
export function FloatingButton({
  label,
  onPress,
  icon = 'plus',
}: {
  label: string;
  onPress: () => void;
  icon?: IconName;
}) {
  const colors = useColors();
  const bottom = useBottomInset() + spacing.lg;
  const surface = { bottom, backgroundColor: colors.brand, boxShadow: `0 4px 12px ${colors.shadow}` };
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.floating, surface]}>
      <Icon name={icon} size={26} color="onBrand" />
    </Touchable>
  );
}

export const FLOATING_BUTTON_CLEARANCE = 88;

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE },
  text: { paddingHorizontal: spacing.xs },
  flex: { flex: 1, paddingHorizontal: spacing.sm },
  grow: { flexGrow: 1, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
  iconButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
  floating: {
    position: 'absolute',
    right: spacing.lg,
    width: 56,
    height: 56,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
