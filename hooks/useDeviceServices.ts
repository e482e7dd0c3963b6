import { createContext, use } from 'react';

import type { DeviceServices } from '@/services/device';

export const DeviceServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const device = use(DeviceServicesContext);
  if (!device) throw new Error('useDeviceServices requires a DeviceServicesContext provider');
  return device;
}
