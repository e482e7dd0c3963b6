import type { App } from './support/app';
import { SERVER_URL } from './support/environment';
import { waitForOfflineCopies } from './support/offline';
import { expect, test } from './support/test';

async function saveTask(app: App, title: string, assigneeName?: string) {
  await app.tapButton('New task');
  await app.fill('Title', title);
  if (assigneeName) await app.choose('Assignee', assigneeName);
  await app.tapButton('Save');
}

test('acceptance 10: a task created offline syncs and notifies its assignee', async ({ app, secondApp, company }) => {
  await secondApp.open(await company.addUser('sales', 'Li Wei'), '/tasks');
  await app.open(company.admin, '/tasks');
  await waitForOfflineCopies(secondApp);
  await waitForOfflineCopies(app);

  await app.page.context().setOffline(true);
  await saveTask(app, 'Send PP sample by courier', 'Li Wei');
  await app.expectText('Pending sync');
  await secondApp.expectText('Nothing to do');

  await app.page.context().setOffline(false);
  const notification = secondApp.page.getByRole('status', { name: 'System notification' });
  await secondApp.tap(notification.filter({ hasText: 'Wang Fang assigned you “Send PP sample by courier”' }));
  await expect(secondApp.getButton('Mark done')).toBeVisible();
  await app.expectText('Due today');
  await expect(app.getText('Pending sync')).toHaveCount(0);
});

test('a task whose response is lost is stored once', async ({ app, company }) => {
  await app.open(company.admin, '/tasks');
  await app.expectText('Nothing to do');
  let postCount = 0;
  await app.page.route(`${SERVER_URL}/tasks`, async (route) => {
    postCount += 1;
    if (postCount > 1) return route.continue();
    await route.fetch();
    await route.abort('connectionreset');
  });

  await saveTask(app, 'Book space');

  await expect.poll(() => postCount).toBe(2);
  await expect(app.getText(/waiting to sync/)).toHaveCount(0);
  expect((await company.admin.get('/tasks')).items).toHaveLength(1);
});

test('a task is stored once when the app is killed before the response', async ({ app, company }) => {
  await app.open(company.admin, '/tasks');
  await app.expectText('Nothing to do');
  await app.page.route(`${SERVER_URL}/tasks`, (route) => route.fetch(), { times: 1 });
  await saveTask(app, 'Book space');
  await expect.poll(async () => (await company.admin.get('/tasks')).items).toHaveLength(1);

  const resend = app.page.waitForResponse((response) => response.request().method() === 'POST');
  await app.page.reload();

  expect((await resend).ok()).toBe(true);
  expect((await company.admin.get('/tasks')).items).toHaveLength(1);
});

test('a list and its queued task survive a restart without the server', async ({ app, company }) => {
  await company.admin.post('/tasks', {
    title: 'Stored earlier',
    assigneeId: company.admin.session.user.id,
    dueDate: '2030-03-15',
  });
  await app.open(company.admin, '/tasks');
  await app.expectText('Stored earlier');
  await app.page.route(`${SERVER_URL}/**`, (route) => route.abort('internetdisconnected'));
  await saveTask(app, 'Entered offline');
  await app.expectText('Pending sync');

  await app.page.reload();

  await app.expectText('Stored earlier');
  await app.expectText('Entered offline');
  await app.page.unrouteAll();
  await expect.poll(async () => (await company.admin.get('/tasks')).items).toHaveLength(2);
});

test('a rejected task is corrected on the sync screen', async ({ app, company }) => {
  const { user } = (await company.addUser('sales', 'Li Wei')).session;
  await company.addUser('buyer', 'Chen Jianguo');
  await app.open(company.admin, '/tasks');
  await waitForOfflineCopies(app);
  await app.page.context().setOffline(true);
  await saveTask(app, 'Chase polybags', 'Li Wei');
  await app.expectText('Pending sync');
  await company.admin.patch(`/users/${user.id}`, { version: user.version, active: false });
  await app.page.context().setOffline(false);

  await app.tapText('1 record could not be synced');
  await app.tapButton('Edit');
  await app.choose('Assignee', 'Chen Jianguo');
  await app.tapButton('Save and retry');

  await app.expectText('Everything is synced');
  expect((await company.admin.get('/tasks')).items).toMatchObject([
    { title: 'Chase polybags', assigneeName: 'Chen Jianguo' },
  ]);
});
