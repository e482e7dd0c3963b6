import { act, screen, waitFor } from '@testing-library/react-native';

import AlertCentreScreen from '@/app/(main)/alerts';
import MessageCentreScreen from '@/app/(main)/messages';
import ConversationScreen from '@/app/(main)/messages/[colleagueId]';
import { buildPage } from '@/dev/fakes/api';
import { useSystemNotifications } from '@/hooks/inbox/useSystemNotifications';
import type { NotificationRead } from '@/services/generated';

import { buildUser } from '../fixtures/account';
import { buildMessage, buildNotification, buildNotificationPage } from '../fixtures/collaboration';
import {
  api,
  currentRoute,
  device,
  fillField,
  pressButton,
  pressText,
  renderScreen,
  setOnline,
} from '../support/render';

const COLLEAGUE = buildUser({ id: 'user-2', name: 'Li Wei', role: 'sales' });

function SystemNotificationHost() {
  useSystemNotifications();
  return null;
}

describe('alert centre', () => {
  it('explains what appears when empty', async () => {
    api.respond('GET /alerts', buildNotificationPage([]));
    await renderScreen(AlertCentreScreen);

    expect(await screen.findByText('No alerts')).toBeOnTheScreen();
  });

  it.each<[Partial<NotificationRead>, object]>([
    [{}, { pathname: '/stock/material-1' }],
    [{ kind: 'lc_expiry', refType: 'letter_of_credit', refId: 'lc-1' }, { pathname: '/letters-of-credit/lc-1' }],
    [
      { kind: 'milestone_overdue', refType: 'order', refId: 'order-1' },
      { pathname: '/orders/order-1', params: { tab: 'follow-up' } },
    ],
  ])('opens the record of %j and marks it read', async (overrides, expectedRoute) => {
    api.respond('GET /alerts', buildNotificationPage([buildNotification(overrides)]));
    await renderScreen(AlertCentreScreen);

    await pressText('Cotton jersey is down to 90 m.');

    expect(currentRoute).toMatchObject(expectedRoute);
    expect(api.getRequests('POST /notifications/notification-1/read')).toHaveLength(1);
  });

  it('marks all read', async () => {
    api.respond('GET /alerts', buildNotificationPage([buildNotification()]));
    api.respond('POST /alerts/read-all', {}, 204);
    await renderScreen(AlertCentreScreen);
    await screen.findByText('Unread 1');
    api.respond('GET /alerts', buildNotificationPage([buildNotification({ read: true })]));

    await pressButton('Mark all read');

    await screen.findByText('All marked as read');
    expect(screen.queryByText('Unread 1')).toBeNull();
  });

  it('shows "No results" when the unread filter matches nothing', async () => {
    api.respond('GET /alerts', ({ query }) =>
      buildNotificationPage(query.read ? [] : [buildNotification({ read: true })]),
    );
    await renderScreen(AlertCentreScreen);

    await pressButton('Unread');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });

  it('lists alerts and offers Settings when the permission is denied', async () => {
    device.notifier.permission = 'denied';
    api.respond('GET /alerts', buildNotificationPage([buildNotification()]));
    await renderScreen(AlertCentreScreen);

    await pressText('Phone notifications are off');

    expect(screen.getByText('Cotton jersey is down to 90 m.')).toBeOnTheScreen();
    expect(device.notifier.hasOpenedSettings).toBe(true);
  });
});

describe('message centre', () => {
  it('opens the conversation of a message', async () => {
    api.respond(
      'GET /messages',
      buildNotificationPage([
        buildNotification({ kind: 'message', title: 'Li Wei', refType: 'message', senderId: 'user-2' }),
      ]),
    );
    await renderScreen(MessageCentreScreen);

    await pressText('Li Wei');

    expect(currentRoute.pathname).toBe('/messages/user-2');
  });

  it('offers every colleague but the user as a recipient', async () => {
    api.respond('GET /users', buildPage([buildUser(), COLLEAGUE]));
    await renderScreen(MessageCentreScreen);

    await pressButton('New message');

    expect(await screen.findByText('Li Wei')).toBeOnTheScreen();
    expect(screen.queryByText('Wang Fang')).toBeNull();
  });
});

describe('conversation', () => {
  async function renderConversation(colleague = COLLEAGUE) {
    api.respond('GET /users/{id}', colleague);
    api.respond('GET /conversations/{id}/messages', buildPage([buildMessage()]));
    await renderScreen(ConversationScreen, { params: { colleagueId: colleague.id } });
    await screen.findByText('The lab dips have arrived');
  }

  it('marks the received messages read', async () => {
    await renderConversation();

    await waitFor(() => expect(api.getRequests('POST /conversations/user-2/read')).toHaveLength(1));
  });

  it('shows a message written offline as "Pending sync"', async () => {
    await renderConversation();
    await setOnline(false);

    await fillField('Message', 'Thank you');
    await pressButton('Send');

    expect(await screen.findByText('Pending sync')).toBeOnTheScreen();
    expect(screen.getByText('Thank you')).toBeOnTheScreen();
  });

  it('keeps the text of a refused message', async () => {
    api.reject('POST /messages', 500, 'internal_error');
    api.respond('HEAD /health', {}, 204);
    await renderConversation();

    await fillField('Message', 'Thank you');
    await pressButton('Send');
    await screen.findByText(/The server ran into a problem/);
    await pressButton('Send');

    expect(api.getRequests('POST /messages')[1]?.body).toMatchObject({ text: 'Thank you' });
  });

  it('keeps text that is typed while the previous message is being sent', async () => {
    let resolveResponse = (_message: object) => {};
    api.respond('POST /messages', () => new Promise((resolve) => (resolveResponse = resolve)), 201);
    await renderConversation();
    await fillField('Message', 'Thank you');
    await pressButton('Send');

    await fillField('Message', 'Thank you See you at 3');
    await act(async () => resolveResponse(buildMessage()));

    expect(await screen.findByDisplayValue('See you at 3')).toBeOnTheScreen();
  });

  it('has no composer for a deactivated colleague', async () => {
    await renderConversation({ ...COLLEAGUE, active: false });

    await screen.findByText(/has been deactivated/);

    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('system notifications', () => {
  it('asks for the permission when it is undetermined', async () => {
    device.notifier.permission = 'undetermined';

    await renderScreen(SystemNotificationHost);

    await waitFor(() => expect(device.notifier.permission).toBe('granted'));
  });

  it('opens the record of a tapped notification', async () => {
    await renderScreen(SystemNotificationHost);
    const data = { notificationId: 'notification-1', kind: 'task', refType: 'task', refId: 'task-1', senderId: null };

    await act(async () => device.notifier.tapNotification({ title: 'New task', body: '', data }));

    expect(currentRoute.pathname).toBe('/tasks/task-1');
  });
});
