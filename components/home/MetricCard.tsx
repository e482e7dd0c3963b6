import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useColors } from '@/hooks/useColors';
import { radius, spacing } from '@/lib/tokens';
import type { HomeRead } from '@/services/generated';

/** Home's three counts, overlapping the lower edge of the header. */
export function MetricCard({ home, isLoading }: { home: HomeRead | undefined; isLoading: boolean }) {
  const { t } = useTranslation();
  const colors = useColors();
  const metrics = [
    { label: t('home.pendingApprovals'), count: home?.pendingApprovalCount, route: '/approvals' },
    { label: t('home.openTasks'), count: home?.openTaskCount, route: '/tasks' },
    { label: t('home.unreadAlerts'), count: home?.unreadAlertCount, route: '/alerts', isUrgent: true },
  ];
  return (
    <View>
      <View style={[styles.headerOverlap, { backgroundColor: colors.brand }]} />
      <View aria-busy={isLoading} style={[styles.card, { backgroundColor: colors.card }]}>
        {metrics.map(({ label, count, route, isUrgent }, index) => (
          <Touchable
            key={route}
            aria-label={count === undefined ? label : `${label}: ${count}`}
            onPress={() => router.push(route)}
            style={[styles.metric, index > 0 && { borderLeftWidth: 1, borderColor: colors.divider }]}
          >
            <Text variant="screenTitle" color={isUrgent && count ? 'danger' : 'text'} tabular>
              {count ?? '–'}
            </Text>
            <Text variant="caption" align="center">
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  headerOverlap: { position: 'absolute', top: 0, left: 0, right: 0, height: 32 },
  card: { flexDirection: 'row', marginHorizontal: spacing.lg, paddingVertical: spacing.md, borderRadius: radius.card },
  metric: { flex: 1, alignItems: 'center', paddingHorizontal: spacing.xs },
});
