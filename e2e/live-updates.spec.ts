import { waitForOfflineCopies } from './support/offline';
import { expect, test } from './support/test';

test('a message reaches an open conversation without a refresh', async ({ app, secondApp, company }) => {
  const colleague = await company.addUser('sales', 'Li Wei');
  await secondApp.open(colleague, `/messages/${company.admin.session.user.id}`);
  await secondApp.expectText('No messages yet');
  await app.open(company.admin, '/messages');

  await app.choose('New message', 'Li Wei');
  await app.fill('Message', '色样已寄出');
  await app.tapButton('Send');

  await expect(secondApp.page.getByText('色样已寄出', { exact: true })).toBeVisible();
  await expect.poll(async () => (await colleague.get('/messages')).unreadCount).toBe(0);
});

test('a deactivated user returns to the sign-in screen', async ({ app, company }) => {
  const colleague = await company.addUser('sales');
  const { id, version } = colleague.session.user;
  await app.open(colleague, '/tasks');
  await waitForOfflineCopies(app);

  await company.admin.patch(`/users/${id}`, { version, active: false });

  await expect(app.getButton('Sign in')).toBeVisible();
});
