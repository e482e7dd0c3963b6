import { test as base, expect } from '@playwright/test';

import { ApiCompany } from './api';
import { App } from './app';

interface Fixtures {
  language: string;
  /** A new, empty company. */
  company: ApiCompany;
  app: App;
  /** A second phone, with its own storage and connection. */
  secondApp: App;
}

export const test = base.extend<Fixtures>({
  language: ['en', { option: true }],
  company: async ({}, provide) => provide(await ApiCompany.register()),
  app: async ({ page, language }, provide) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await provide(new App(page, language));
    expect(pageErrors).toEqual([]);
  },
  secondApp: async ({ browser, language }, provide) => {
    const context = await browser.newContext();
    await provide(new App(await context.newPage(), language));
    await context.close();
  },
});

export { expect };
