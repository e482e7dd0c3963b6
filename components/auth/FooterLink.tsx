import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE } from '@/lib/tokens';

interface FooterLinkProps {
  icon: IconName;
  /** Read by screen readers in place of `text`. */
  label: string;
  text: string;
  onPress: () => void;
}

export function FooterLink({ icon, label, text, onPress }: FooterLinkProps) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.link}>
      <Icon name={icon} size={16} color="secondary" />
      <Text variant="secondary" numberOfLines={1}>
        {text}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TOUCH_SIZE, flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
