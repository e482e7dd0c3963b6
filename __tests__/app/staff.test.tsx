import { screen, waitFor } from '@testing-library/react-native';

import StaffScreen from '@/app/(main)/staff';
import { buildPage } from '@/dev/fakes/api';

import { buildUser } from '../fixtures/account';
import { api, device, pressButton, pressText, renderScreen, SERVER_URL } from '../support/render';

async function chooseBuyerRole(userName: string) {
  await pressText(userName);
  await pressText('Change role');
  await pressText('Buyer');
}

beforeEach(() => {
  api.respond('GET /users', buildPage([buildUser(), buildUser({ id: 'user-2', name: 'Li Wei', role: 'sales' })]));
  api.respond('PATCH /users/{id}', buildUser({ role: 'buyer' }));
});

it('shares an invite code with the server address', async () => {
  api.respond('POST /invites', {
    id: 'invite-1',
    code: 'ABCDE23456',
    role: 'buyer',
    expiresAt: '2027-01-17T02:00:00Z',
  });
  await renderScreen(StaffScreen);

  await pressButton('Invite a colleague');
  await pressText('Buyer');
  await pressButton('Share');

  expect(device.shareSheet.texts).toEqual([expect.stringContaining(`${SERVER_URL}\nInvite code: ABCDE23456`)]);
});

it("changes a colleague's role without a confirmation", async () => {
  await renderScreen(StaffScreen);

  await chooseBuyerRole('Li Wei');

  await screen.findByText('Saved');
  expect(api.getRequests('PATCH /users/user-2')).toMatchObject([{ body: { role: 'buyer', version: 1 } }]);
});

it("changes the administrator's own role only after a confirmation", async () => {
  await renderScreen(StaffScreen);

  await chooseBuyerRole('Wang Fang');
  await screen.findByText('Stop being an administrator?');
  expect(api.getRequests('PATCH /users/user-1')).toEqual([]);
  await pressButton('Change role');

  await waitFor(() => expect(api.getRequests('PATCH /users/user-1')).toHaveLength(1));
});
