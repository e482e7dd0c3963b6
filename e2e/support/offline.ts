import { expect } from '@playwright/test';

import type { App } from './app';

const OFFLINE_QUERY_NAMES = [
  '"users"',
  '"parties"',
  '"materials"',
  '"samples"',
  '"sales_orders"',
  '"workshops"',
  '"workers"',
  'listSizes',
  'listColours',
];

/** The copies are stored once the live socket is open, so the app is then ready to go offline or receive a push. */
export async function waitForOfflineCopies({ page }: App) {
  await page.waitForFunction(
    (names) => names.every((name) => Object.keys(localStorage).some((key) => key.includes(name))),
    OFFLINE_QUERY_NAMES,
  );
}

/** Disconnects once the open screen and the offline copies have loaded. */
export async function goOffline(app: App) {
  await waitForOfflineCopies(app);
  await expect(app.page.locator('[aria-busy="true"]').filter({ visible: true })).toHaveCount(0);
  await app.page.context().setOffline(true);
}

/** Reconnects and waits until no record is pending. */
export async function reconnectAndSync(app: App) {
  await app.page.context().setOffline(false);
  await expect(app.getText('Pending sync')).toHaveCount(0);
}
