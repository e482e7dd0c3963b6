import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { radius, spacing, type Tone, tones } from '@/lib/tokens';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function StatusTag({ label, tone, icon }: { label: string; tone: Tone; icon?: IconName }) {
  const { color, tint } = tones[tone];
  return (
    <View style={[styles.tag, { backgroundColor: useColors()[tint] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="caption" weight="semibold" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

/** An unread or pending count. Renders nothing for zero. */
export function CountBadge({ count = 0 }: { count?: number }) {
  return count > 0 ? <StatusTag tone="danger" label={count > 99 ? '99+' : String(count)} /> : null;
}

const styles = StyleSheet.create({
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.input,
  },
  label: { flexShrink: 1 },
});
