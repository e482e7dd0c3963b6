import { Stack } from 'expo-router';

import { useAccountRefresh } from '@/hooks/account/useAccountRefresh';

export { ScreenErrorBoundary as ErrorBoundary } from '@/components/app/ScreenErrorBoundary';

export default function MainLayout() {
  useAccountRefresh();
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}
