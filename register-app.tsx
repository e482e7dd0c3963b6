import { registerRootComponent } from 'expo';
import { ExpoRoot, SplashScreen } from 'expo-router';

import { DeviceServicesContext } from '@/hooks/useDeviceServices';
import type { DeviceServices } from '@/services/device';
import { startApp } from '@/services/startup';

/** Starts the app on `device`. `defaultServerUrl` applies until the user sets a server address. */
export function registerApp(device: DeviceServices, defaultServerUrl: string): void {
  const routes = require.context('./app', true, /\.tsx$/);
  void SplashScreen.preventAutoHideAsync();
  void startApp(device, defaultServerUrl);
  registerRootComponent(() => (
    <DeviceServicesContext value={device}>
      <ExpoRoot context={routes} />
    </DeviceServicesContext>
  ));
}
