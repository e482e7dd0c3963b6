import { Children, Fragment, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/lib/tokens';

import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { OptionalTouchable, Touchable } from './Touchable';

interface CardProps {
  title?: string;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Card({ title, accessory, onPress, style, children }: CardProps) {
  const cardStyle = [styles.card, { backgroundColor: useColors().card }, style];
  return (
    <OptionalTouchable onPress={onPress} style={cardStyle}>
      {title !== undefined && <CardTitle title={title} accessory={accessory} />}
      {children}
    </OptionalTouchable>
  );
}

/** A card of rows with dividers between them. */
export function ListCard({ title, accessory, children }: Pick<CardProps, 'title' | 'accessory' | 'children'>) {
  return (
    <Card style={styles.listCard}>
      {title !== undefined && (
        <View style={styles.listTitle}>
          <CardTitle title={title} accessory={accessory} />
        </View>
      )}
      {Children.toArray(children).map((child, index) => (
        <Fragment key={typeof child === 'object' && 'key' in child ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

function CardTitle({ title, accessory }: { title: string; accessory: ReactNode }) {
  return (
    <Row>
      <Text variant="title" role="heading" flex>
        {title}
      </Text>
      {accessory}
    </Row>
  );
}

/** A card accessory that opens more, such as "All 7". */
export function CardLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <Text variant="secondary" align="right" style={styles.linkLabel}>
        {label}
      </Text>
      <Icon name="chevron-right" size={18} color="secondary" />
    </Touchable>
  );
}

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useColors().divider }} />;
}

/** A label above a group of cards. */
export function SectionLabel({ label }: { label: string }) {
  return (
    <Text variant="secondary" weight="semibold" role="heading" style={styles.sectionLabel}>
      {label}
    </Text>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: spacing.lg, gap: spacing.md },
  listCard: { paddingVertical: spacing.xs, gap: 0 },
  listTitle: { paddingTop: spacing.md, paddingBottom: spacing.xs },
  linkLabel: { flexShrink: 1 },
  link: {
    maxWidth: '55%',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -spacing.md,
    marginRight: -spacing.xs,
    paddingLeft: spacing.md,
  },
  sectionLabel: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});
