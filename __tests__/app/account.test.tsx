import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { usePreferencesStore } from '@/stores/preferences';
import { useSessionStore } from '@/stores/session';

import { buildCompany, buildHome, buildSession, buildUser } from '../fixtures/account';
import {
  api,
  device,
  fillField,
  pressButton,
  pressText,
  renderApp,
  SERVER_URL,
  setOnline,
  startTestApp,
} from '../support/render';

async function signIn() {
  await fillField('E-mail', 'fang@example.com');
  await fillField('Password', 'correct horse');
  await pressButton('Sign in');
}

beforeEach(() => api.respond('GET /home', buildHome()));

describe('signed out', () => {
  it('shows sign-in in place of any other screen', async () => {
    await renderApp('/orders', { role: null });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('stores the token and opens Home after signing in', async () => {
    api.respond('POST /auth/login', buildSession());
    await renderApp('/sign-in', { role: null });

    await signIn();

    await screen.findByText(/Wang Fang/);
    expect(await device.secureStore.getItem('token')).toBe('token-1');
  });

  it('explains a wrong password', async () => {
    api.reject('POST /auth/login', 401, 'invalid_credentials');
    await renderApp('/sign-in', { role: null });

    await signIn();

    expect(await screen.findByText('The e-mail or password is not right.')).toBeOnTheScreen();
  });

  it('shows zero counts and the prompt after creating a company', async () => {
    api.respond('POST /auth/register', buildSession());
    api.respond('GET /home', buildHome({ hasCustomerOrSample: false }));
    await renderApp('/create-company', { role: null });

    await fillField('Company name', 'Hailan Garments');
    await fillField('Your name', 'Wang Fang');
    await fillField('E-mail', 'fang@example.com');
    await fillField('Password', 'correct horse');
    await pressButton('Create company');

    expect(await screen.findByText('Create your first customer or sample')).toBeOnTheScreen();
    expect(screen.getAllByText('0')).toHaveLength(3);
  });

  it('switches to a server that answers the health check', async () => {
    api.respond('HEAD /health', {}, 204);
    await renderApp('/sign-in', { role: null });

    await pressButton('Server address');
    await fillField('Address', ' erp.example.com/ ');
    await pressButton('Connect');

    await waitFor(() => expect(usePreferencesStore.getState().serverUrl).toBe('https://erp.example.com'));
  });

  it('keeps the server when the new address does not answer', async () => {
    await renderApp('/sign-in', { role: null });

    await pressButton('Server address');
    await fillField('Address', 'wrong.example.com');
    await pressButton('Connect');

    await screen.findByText('No Seamport server answered at this address.');
    expect(useSessionStore.getState().serverUrl).toBe(SERVER_URL);
  });

  it('offers the server address while the server cannot be reached', async () => {
    await renderApp('/sign-in', { role: null });
    await setOnline(false);

    await pressText('The server cannot be reached');

    expect(await screen.findByRole('button', { name: 'Connect' })).toBeOnTheScreen();
  });

  it('requests a sign-in code for the e-mail address typed on the sign-in screen', async () => {
    await renderApp('/sign-in', { role: null });
    await fillField('E-mail', 'fang+erp@example.com');

    await pressButton('Forgot password?');
    await pressButton('E-mail me a code');

    expect(api.requests.at(-1)?.body).toEqual({ email: 'fang+erp@example.com' });
  });

  it('discards a keychain token that an earlier installation left', async () => {
    await device.secureStore.setItem('token', 'old-token');

    await startTestApp({ role: null });

    expect(await device.secureStore.getItem('token')).toBeNull();
  });
});

describe('signed in', () => {
  it('returns to sign-in on a 401 and says why', async () => {
    api.reject('GET /home', 401, 'invalid_token');
    await renderApp('/');

    expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
  });

  it('switches every label to Chinese without a restart', async () => {
    await renderApp('/me');

    await pressText('Language');
    await pressText('简体中文');

    expect(await screen.findByRole('tab', { name: '订单' })).toBeOnTheScreen();
    expect(screen.getByText('消息中心')).toBeOnTheScreen();
  });

  it('applies the chosen theme to what the system draws', async () => {
    await renderApp('/me');

    await pressText('Theme');
    await pressText('Dark');

    expect(device.appearance.theme).toBe('dark');
  });

  it('applies a role change without signing in again', async () => {
    api.respond('GET /auth/me', { user: buildUser({ role: 'warehouse' }), company: buildCompany() });
    await renderApp('/');

    expect(await screen.findByRole('button', { name: 'Issue stock' })).toBeOnTheScreen();
  });

  it('confirms a saved name', async () => {
    api.respond('PATCH /auth/me', { user: buildUser({ name: 'Fang Wang' }), company: buildCompany() });
    await renderApp('/me');

    await pressButton('Edit profile');
    await fillField('Your name', 'Fang Wang');
    await pressButton('Save');

    expect(await screen.findByText('Saved')).toBeOnTheScreen();
  });

  it('removes the token on sign-out', async () => {
    await renderApp('/me');

    await pressButton('Sign out');
    fireEvent.press(within(await screen.findByLabelText('Sign out?')).getByRole('button', { name: 'Sign out' }));

    await screen.findByRole('button', { name: 'Sign in' });
    expect(await device.secureStore.getItem('token')).toBeNull();
  });

  it('saves the approval threshold with the version that was read', async () => {
    api.respond('PATCH /company', buildCompany());
    await renderApp('/company');

    await fillField('Approval threshold', '80000');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(api.getRequests('PATCH /company')[0]?.body).toMatchObject({ approvalThreshold: '80000', version: 1 });
  });
});
