import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '@/components/common/Notice';
import { OfflineBanner } from '@/components/common/OfflineBanner';
import { useRefreshControl } from '@/components/common/ScrollContent';
import { Column } from '@/components/common/Stack';
import { TodayFollowUpCard } from '@/components/follow-up/TodayFollowUpCard';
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
  return (
    <View style={[styles.screen, { backgroundColor: colors.page }]}>
      {isFocused && <StatusBar style="dark" />}
      <View style={{ height: insets.top, backgroundColor: colors.brand }} />
      <OfflineBanner />
      <ScrollView refreshControl={useRefreshControl()}>
        <HomeHeader unreadMessageCount={home?.unreadMessageCount ?? 0} />
        <MetricCard home={home} />
        <Column style={styles.content}>
          {error && !home && <Notice tone="warning" icon="refresh" title={translateError(error)} onPress={refetch} />}
          {home?.hasCustomerOrSample === false ? <GettingStartedCard /> : <QuickActions />}
          <TodayFollowUpCard />
          <ModuleShortcuts />
        </Column>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, content: { padding: spacing.lg, paddingTop: spacing.md } });
