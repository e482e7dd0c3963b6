import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { MIN_TOUCH_SIZE, radius, spacing, type Tone, tones } from '@/lib/tokens';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';
import { OptionalTouchable } from './Touchable';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  brand: 'lightbulb-outline',
  success: 'check-circle',
  warning: 'alert',
  danger: 'alert-circle',
  info: 'information',
};

interface NoticeProps {
  tone: Tone;
  title: string;
  message?: string | null;
  icon?: IconName;
  onPress?: () => void;
}

/** A tinted message inside a screen. */
export function Notice({ tone, title, message, icon = TONE_ICONS[tone], onPress }: NoticeProps) {
  const { color, tint } = tones[tone];
  // The neutral tint is made for cards and is too close to the colour of the page.
  const style = [styles.notice, { backgroundColor: useColors()[tone === 'neutral' ? 'divider' : tint] }];
  return (
    <OptionalTouchable
      role={tone === 'danger' && !onPress ? 'alert' : undefined}
      accessible
      onPress={onPress}
      style={style}
    >
      <Icon name={icon} size={20} color={color} />
      <Column gap="xs" flex>
        <Text weight={message ? 'semibold' : 'medium'} color={color}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color="text">
            {message}
          </Text>
        ) : null}
      </Column>
      {onPress && <Icon name="chevron-right" size={20} color={color} />}
    </OptionalTouchable>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radius.card,
  },
});
