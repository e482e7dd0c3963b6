import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/hooks/useColors';
import { MIN_TOUCH_SIZE, spacing } from '@/lib/tokens';

const MARKER_SIZE = 22;
const MARKERS = {
  completed: { fill: 'success', border: 'success', icon: 'check', iconColor: 'card' },
  overdue: { fill: 'danger', border: 'danger', icon: 'exclamation-thick', iconColor: 'card' },
  skipped: { fill: 'divider', border: 'divider', icon: 'minus', iconColor: 'secondary' },
  next: { fill: 'brand', border: 'text' },
  later: { fill: 'card', border: 'border' },
} as const;

export type MarkerKind = keyof typeof MARKERS;

interface TimelineRowProps {
  marker: MarkerKind;
  title: string;
  details: string[];
  trailing: ReactNode;
  isLast?: boolean;
  onPress: () => void;
  /** Buttons under the details. */
  children?: ReactNode;
}

export function TimelineRow({ marker, title, details, trailing, isLast, onPress, children }: TimelineRowProps) {
  const colors = useColors();
  const appearance = MARKERS[marker];
  return (
    <Row gap="md" align="stretch">
      <Column gap="none" align="center">
        <View
          style={[styles.marker, { backgroundColor: colors[appearance.fill], borderColor: colors[appearance.border] }]}
        >
          {'icon' in appearance && <Icon name={appearance.icon} size={14} color={appearance.iconColor} />}
        </View>
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.divider }]} />}
      </Column>
      <Column gap="xs" flex style={!isLast && styles.content}>
        <Touchable onPress={() => onPress()} style={styles.target}>
          <Row style={styles.titleLine}>
            <Text weight="semibold" color={marker === 'skipped' ? 'secondary' : 'text'} flex>
              {title}
            </Text>
            {trailing}
          </Row>
          {details.map((detail, index) => (
            <Text key={index} variant="secondary" numberOfLines={3}>
              {detail}
            </Text>
          ))}
        </Touchable>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  connector: { flex: 1, width: 2 },
  content: { paddingBottom: spacing.md },
  target: { minHeight: MIN_TOUCH_SIZE },
  titleLine: { minHeight: MARKER_SIZE },
});
