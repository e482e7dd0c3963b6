import { expect, type Locator, type Page } from '@playwright/test';
import { differenceInCalendarMonths, format, parseISO } from 'date-fns';

import { type ApiUser, getDate } from './api';
import { SERVER_URL } from './environment';

/** Drives the app as a user does. Locators match only what is visible, and the open sheet takes precedence. */
export class App {
  /** The number of taps made through this object, for the tap budgets of everyday jobs. */
  tapCount = 0;

  constructor(
    readonly page: Page,
    private readonly language = 'en',
  ) {}

  /** Opens `url`, signed in as `user` unless it is null. Call it once per page; navigate by tapping afterwards. */
  async open(user: ApiUser | null, url = '/') {
    const preferences = { state: { language: this.language, theme: 'system', serverUrl: SERVER_URL }, version: 1 };
    const storage: Record<string, string> = { preferences: JSON.stringify(preferences) };
    if (user) {
      const { token, ...account } = user.session;
      Object.assign(storage, { 'secure:token': token, account: JSON.stringify(account) });
    }
    await this.page.addInitScript((items) => {
      // Only on the first load, so that a reload keeps what the app has stored since.
      if (window === window.top && !localStorage.preferences) Object.assign(localStorage, items);
    }, storage);
    await this.page.goto(url);
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true }).filter({ visible: true }).last();
  }

  getSheet() {
    return this.page.getByRole('dialog').last();
  }

  async expectText(text: string | RegExp) {
    await expect(this.getText(text).first()).toBeVisible();
  }

  async tap(locator: Locator) {
    this.tapCount += 1;
    await locator.click();
  }

  tapButton(name: string | RegExp) {
    return this.tap(this.getButton(name));
  }

  async tapButtons(...names: string[]) {
    for (const name of names) await this.tapButton(name);
  }

  tapText(text: string | RegExp) {
    return this.tap(this.getText(text).last());
  }

  tapTab(name: string) {
    return this.tap(this.page.getByRole('tab', { name, exact: true }).filter({ visible: true }).last());
  }

  fill(label: string, text: string) {
    return this.page.getByRole('textbox', { name: label, exact: true }).filter({ visible: true }).last().fill(text);
  }

  /** Opens the picker called `label` and chooses `option`. */
  async choose(label: string, option: string) {
    await this.tapButton(label);
    await this.tap(this.getSheet().getByText(option).first());
  }

  /** Opens the date field called `label`, which must be empty or in the current month, and chooses a later `isoDate`. */
  async chooseDate(label: string, isoDate: string) {
    await this.tapButton(label);
    const monthCount = differenceInCalendarMonths(parseISO(isoDate), parseISO(getDate()));
    for (let index = 0; index < monthCount; index += 1) await this.tapButton('Next month');
    await this.tap(this.getSheet().getByRole('button', { name: format(parseISO(isoDate), 'd MMM yyyy'), exact: true }));
  }

  /** Presses `label` in the confirmation dialog. */
  confirm(label: string) {
    return this.tap(this.page.getByRole('alertdialog').getByRole('button', { name: label, exact: true }));
  }
}
