import { Stack } from 'expo-router';

import { useAccountRefresh } from '@/hooks/account/useAccountRefresh';
import { useSystemNotifications } from '@/hooks/inbox/useSystemNotifications';

export { ScreenErrorBoundary as ErrorBoundary } from '@/components/app/ScreenErrorBoundary';

export default function MainLayout() {
  useAccountRefresh();
  useSystemNotifications();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
