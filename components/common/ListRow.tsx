import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, spacing } from '@/lib/tokens';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { OptionalTouchable, Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** A plain icon with a regular-weight title, as in a menu. */
  icon?: IconName;
  /** A thumbnail, tile or avatar. */
  leading?: ReactNode;
  /** Secondary text at the right. */
  value?: string;
  trailing?: ReactNode;
  color?: ColorName;
  onPress?: () => void;
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, leading, value, trailing, color, onPress, hasChevron = onPress !== undefined } = props;
  return (
    <OptionalTouchable onPress={onPress} style={styles.row}>
      {icon && <Icon name={icon} color={color ?? 'secondary'} />}
      {leading}
      <Column gap="none" flex>
        <Text weight={icon ? 'regular' : 'semibold'} color={color} numberOfLines={2} style={icon && styles.menuTitle}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap="xs" style={styles.trailing}>
        {value ? (
          <Text color="secondary" numberOfLines={1} style={styles.value}>
            {value}
          </Text>
        ) : null}
        {trailing}
        {hasChevron && <Icon name="chevron-right" size={20} color="secondary" />}
      </Row>
    </OptionalTouchable>
  );
}

/** A label and its value, for the details of a document. Renders nothing for an empty `value`. */
export function DetailRow({ label, value, onPress }: { label: string; value?: string | null; onPress?: () => void }) {
  if (!value) return null;
  const content = (
    <Row gap="lg" align="flex-start">
      <Text color="secondary" style={styles.detailLabel}>
        {label}
      </Text>
      <Text weight="medium" color={onPress ? 'brandText' : 'text'} align="right" flex>
        {value}
      </Text>
    </Row>
  );
  return onPress ? (
    <Touchable role="link" onPress={() => onPress()} hitSlop={spacing.md}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  menuTitle: { fontSize: 15, lineHeight: 22 },
  trailing: { maxWidth: '55%' },
  value: { flexShrink: 1 },
  detailLabel: { maxWidth: '50%' },
});
