import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/chromium';
import { findPython, SERVER_DIRECTORY } from './dev/python';
import { MAIL_DIRECTORY, PREVIEW_PORT, PREVIEW_URL, SERVER_PORT, TIME_ZONE } from './e2e/support/environment';

const STARTUP_TIMEOUT_MS = 15 * 60_000;

const screenshotProjects = ['en', 'zh'].map((language) => ({
  name: `screens-${language}`,
  testMatch: 'screens/*.ts',
  use: { language, deviceScaleFactor: 2 },
}));

export default defineConfig<{ language: string }>({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: Number(process.env.SCREEN_WIDTH ?? 390), height: 800 },
    timezoneId: TIME_ZONE,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [{ name: 'e2e', testMatch: '*.spec.ts' }, ...screenshotProjects],
  webServer: process.env.E2E_SERVER_URL
    ? []
    : [
        {
          command: `"${findPython()}" -m dev.serve --temporary-database --port ${SERVER_PORT} --mail-directory "${MAIL_DIRECTORY}"`,
          cwd: SERVER_DIRECTORY,
          port: SERVER_PORT,
          timeout: STARTUP_TIMEOUT_MS,
          gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
        },
        {
          command: `expo export --platform web --output-dir .expo/dist && sirv .expo/dist --single --etag --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
          cwd: 'dev/preview',
          env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
          port: PREVIEW_PORT,
          timeout: STARTUP_TIMEOUT_MS,
        },
      ],
});
