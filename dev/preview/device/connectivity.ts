import type { Connectivity } from '@/services/device/connectivity';

export const connectivity: Connectivity = {
  subscribe(_healthUrl, onChange) {
    const controller = new AbortController();
    window.addEventListener('online', () => onChange(true), { signal: controller.signal });
    window.addEventListener('offline', () => onChange(false), { signal: controller.signal });
    onChange(navigator.onLine);
    return () => controller.abort();
  },
  refresh: async () => {},
};
