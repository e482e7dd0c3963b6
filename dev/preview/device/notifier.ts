import { lightColors } from '@/lib/tokens';
import type { Notifier } from '@/services/device/notifier';

const BANNER_DURATION_MS = 6_000;
const BANNER_STYLE = `position: fixed; top: 8px; left: 8px; right: 8px; z-index: 1000; padding: 12px 16px; cursor: pointer;
  border-radius: 16px; font: 14px/20px Inter_400Regular, sans-serif; white-space: pre-line;
  background: ${lightColors.inverse}; color: ${lightColors.onInverse}; box-shadow: 0 4px 16px ${lightColors.shadow}`;

const tapListeners = new Set<(data: Record<string, unknown>) => void>();
let currentBanner: HTMLElement | undefined;

/** Draws the system's notification banner in the page. */
export const notifier: Notifier = {
  getPermission: async () => 'granted',
  requestPermission: async () => 'granted',
  openSettings: async () => {},
  async display({ title, body, data }) {
    const banner = Object.assign(document.createElement('div'), { role: 'status', ariaLabel: 'System notification' });
    banner.style.cssText = BANNER_STYLE;
    banner.textContent = `${title}\n${body}`;
    banner.onclick = () => {
      banner.remove();
      tapListeners.forEach((listener) => listener(data));
    };
    currentBanner?.remove();
    currentBanner = document.body.appendChild(banner);
    setTimeout(() => banner.remove(), BANNER_DURATION_MS);
  },
  dismissAll: async () => currentBanner?.remove(),
  subscribeToTaps(onTap) {
    tapListeners.add(onTap);
    return () => tapListeners.delete(onTap);
  },
};
