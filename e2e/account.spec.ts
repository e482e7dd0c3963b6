import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { generateEmail, PASSWORD } from './support/api';
import { App } from './support/app';
import { MAIL_DIRECTORY } from './support/environment';
import { expect, test } from './support/test';

async function findMailedCode(recipient: string) {
  const names = await readdir(MAIL_DIRECTORY).catch(() => []);
  const messages = await Promise.all(names.map((name) => readFile(path.join(MAIL_DIRECTORY, name), 'utf8')));
  return messages.find((message) => message.includes(recipient))?.match(/code is (\w{10})/)?.[1];
}

test('acceptance 1: a new company opens on Home with zero counts and the prompt', async ({ app }) => {
  await app.open(null);

  await app.tapButton('Create company');
  await app.fill('Company name', 'Hailan Garments');
  await app.fill('Your name', 'Wang Fang');
  await app.fill('E-mail', generateEmail());
  await app.fill('Password', PASSWORD);
  await app.tapButton('Create company');

  await app.expectText('Create your first customer or sample');
  for (const label of ['To approve', 'Open tasks', 'Unread alerts']) {
    await expect(app.getButton(`${label}: 0`)).toBeVisible();
  }
});

test('acceptance 11: switching to English changes every module label without a restart', async ({ page, company }) => {
  const app = new App(page, 'zh');
  await app.open(company.admin);
  await app.expectText('销售与单证');

  await app.tapTab('我的');
  await app.choose('语言 简体中文', 'English');

  await app.expectText('Message centre');
  for (const tab of ['Orders', 'Supply', 'Finance', 'Home']) {
    await app.tapTab(tab);
    await expect(page.getByRole('tab', { name: tab, selected: true })).toBeVisible();
    await expect(app.getText(/[一-鿿]/).and(page.locator(':not([aria-hidden="true"] *)'))).toHaveCount(0);
  }
});

test('an invited colleague joins with the role of the code', async ({ app, secondApp, company }) => {
  await app.open(company.admin, '/staff');
  await app.choose('Invite a colleague', 'Warehouse clerk');
  const code = await app.getText(/^\w{5}-\w{5}$/).innerText();

  await secondApp.open(null);
  await secondApp.tapButton('Join by code');
  await secondApp.fill('Invite code', code);
  await secondApp.fill('Your name', 'Sun Li');
  await secondApp.fill('E-mail', generateEmail());
  await secondApp.fill('Password', PASSWORD);
  await secondApp.tapButton('Join');

  await secondApp.expectText('Test Garments · Warehouse clerk');
});

test('a forgotten password is reset with the e-mailed code', async ({ app, company }) => {
  const { email } = company.admin.session.user;
  await app.open(null);

  await app.tapButton('Forgot password?');
  await app.fill('E-mail', email);
  await app.tapButton('E-mail me a code');
  await expect.poll(() => findMailedCode(email)).toBeDefined();
  await app.fill('Sign-in code', (await findMailedCode(email)) ?? '');
  await app.fill('New password', 'a different password');
  await app.tapButton('Reset password');

  await app.expectText('Test Garments · Administrator');
});

test('changing the password keeps this phone signed in', async ({ app, company }) => {
  await app.open(company.admin, '/me');

  await app.tapText('Change password');
  await app.fill('Current password', PASSWORD);
  await app.fill('New password', 'a different password');
  await app.tapButton('Save');
  await app.expectText('Password changed');
  await app.tapText('Staff');

  await app.expectText('You');
});
