import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/common/Stack';
import { useColors } from '@/hooks/useColors';
import { spacing } from '@/lib/tokens';

const BUBBLE_LAYOUTS = [
  { width: '55%', alignSelf: 'flex-start' },
  { width: '70%', alignSelf: 'flex-end' },
  { width: '40%', alignSelf: 'flex-start' },
] as const;

export function ConversationSkeleton() {
  const { t } = useTranslation();
  const backgroundColor = useColors().divider;
  return (
    <Column accessible aria-busy aria-label={t('common.loading')} gap="lg" justify="flex-end" flex style={styles.list}>
      {BUBBLE_LAYOUTS.map((layout) => (
        <View key={layout.width} style={[styles.bubble, layout, { backgroundColor }]} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ list: { padding: spacing.lg }, bubble: { height: 42, borderRadius: 16 } });
