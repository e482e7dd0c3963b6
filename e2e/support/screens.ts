/** Captures screens of the demo company into screenshots/, with one page load per language for both themes. */
import { createInstance, type TFunction } from 'i18next';

import { en } from '../../i18n/locales/en';
import { zhCN } from '../../i18n/locales/zh-CN';
import type { Role } from '../../services/generated';
import { ApiCompany, type ApiUser, logInToDemoCompany } from './api';
import type { App } from './app';
import { PageActivity } from './page-activity';
import {
  failApiRequests,
  getVariantNames,
  scaleText,
  SCREEN_STATE,
  stallApiRequests,
  TEXT_SCALE,
} from './screen-variants';
import { expect, test } from './test';

const COLOR_SCHEMES = ['light', 'dark'] as const;

interface ScreenOptions {
  /** A demo role (default admin), the administrator of a new company, or nobody. */
  user?: Role | 'new_company' | 'signed_out';
  /**
   * Runs once the route has loaded, to open a sheet or fill a form. It must not change the demo company.
   * The loading and error states skip it.
   */
  prepare?: (app: App, t: TFunction) => Promise<unknown>;
  /** A taller viewport, to show a screen that scrolls. */
  height?: number;
}

async function getUser(user: ScreenOptions['user'] = 'admin') {
  if (user === 'signed_out') return null;
  return user === 'new_company' ? (await ApiCompany.register()).admin : logInToDemoCompany(user);
}

async function waitForHeading({ page }: App) {
  await expect(page.getByRole('heading').filter({ visible: true }).first()).toBeVisible();
}

export function captureScreen(
  name: string,
  route: string | ((user: ApiUser) => Promise<string>),
  options: ScreenOptions = {},
) {
  test(name, async ({ app, page, language, viewport }) => {
    const user = await getUser(options.user);
    if (options.height && viewport) await page.setViewportSize({ ...viewport, height: options.height });
    const url = typeof route === 'string' ? route : await route(user!);
    const resources = { en: { translation: en }, zh: { translation: zhCN } };
    const t = await createInstance().init({ lng: language, resources });

    const activity = new PageActivity(page);
    if (SCREEN_STATE === 'loading') await stallApiRequests(page);
    if (SCREEN_STATE === 'error') await failApiRequests(page);
    await app.open(user, url);
    await waitForHeading(app);
    if (SCREEN_STATE !== 'loading') await activity.waitUntilIdle();
    if (options.prepare && SCREEN_STATE !== 'loading' && SCREEN_STATE !== 'error') {
      await options.prepare(app, t);
      await activity.waitUntilIdle();
    }
    if (SCREEN_STATE === 'offline') await page.context().setOffline(true);
    await activity.waitForRender();
    if (TEXT_SCALE) await scaleText(page, TEXT_SCALE);

    for (const colorScheme of COLOR_SCHEMES) {
      await page.emulateMedia({ colorScheme });
      await activity.waitForRender();
      const fileName = [name, ...getVariantNames(), language, colorScheme, 'png'].join('.');
      await page.screenshot({ path: `screenshots/${fileName}`, animations: 'disabled' });
    }
  });
}
