import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/common/Notice';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { useRefreshControl } from '@/components/common/ScrollContent';
import { Column } from '@/components/common/Stack';
import { AtRiskCard } from '@/components/home/AtRiskCard';
import { DueStepsCard } from '@/components/home/DueStepsCard';
import { GettingStartedCard } from '@/components/home/GettingStartedCard';
import { HomeHeader } from '@/components/home/HomeHeader';
import { MetricCard } from '@/components/home/MetricCard';
import { ModuleShortcuts } from '@/components/home/ModuleShortcuts';
import { QuickActions } from '@/components/home/QuickActions';
import { useColors } from '@/hooks/useColors';
import { useHome } from '@/hooks/useHome';
import { spacing } from '@/lib/tokens';
import { translateError } from '@/services/api-errors';

export default function HomeScreen() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const { data: home, error, refetch } = useHome();
  const hasFailed = !home && error !== null;
  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      {isFocused && <StatusBar style="dark" />}
      <View style={{ height: insets.top, backgroundColor: colors.brand }} />
      <OfflineBanner />
      <ScrollView refreshControl={useRefreshControl()}>
        <HomeHeader unreadMessageCount={home?.unreadMessageCount ?? 0} />
        <MetricCard home={home} isLoading={!home && !hasFailed} />
        <Column style={styles.content}>
          {hasFailed && <Notice tone="warning" icon="refresh" title={translateError(error)} onPress={refetch} />}
          {home?.hasCustomerOrSample === false ? <GettingStartedCard /> : <QuickActions />}
          {!hasFailed && <DueStepsCard />}
          <AtRiskCard />
          <ModuleShortcuts />
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, content: { padding: spacing.lg, paddingTop: spacing.md } });
