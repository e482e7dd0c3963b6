import type { TFunction } from 'i18next';

import type { ApiUser } from '../support/api';
import type { App } from '../support/app';
import { captureScreen } from '../support/screens';

async function getConversationRoute(user: ApiUser) {
  return `/messages/${(await user.get('/conversations')).items[0].colleague.id}`;
}

async function queueTask(app: App, t: TFunction, title: string) {
  await app.tapButton(t('tasks.add'));
  await app.fill(t('tasks.titleField'), title);
  await app.tapButton(t('common.save'));
  await app.expectText(t('sync.queued'));
}

async function queueTaskOffline(app: App, t: TFunction) {
  await app.page.context().setOffline(true);
  await queueTask(app, t, 'Send PP sample by courier');
}

/** Queues a material whose code is in use, so the server rejects it and the demo company is unchanged. */
async function openSyncWithRejection(app: App, t: TFunction) {
  await app.page.context().setOffline(true);
  await app.fill(t('baseData.name'), 'Cotton piqué, navy');
  await app.fill(t('baseData.code'), 'F-1001');
  await app.tapButton(t('common.save'));
  await app.page.context().setOffline(false);
  await app.tapText(t('sync.review'));
  await app.expectText(t('sync.retry'));
}

captureScreen('tasks', '/tasks');
captureScreen('tasks-assigned', '/tasks?segment=assigned');
captureScreen('tasks-team', '/tasks?segment=teamOpen');
captureScreen('tasks-done', '/tasks?segment=done');
captureScreen('tasks-empty', '/tasks', { user: 'new_company' });
captureScreen('tasks-offline', '/tasks', { user: 'sales', prepare: queueTaskOffline });
captureScreen('task', async (user) => `/tasks/${(await user.get('/tasks?scope=mine&done=false')).items[0].id}`);
captureScreen(
  'task-edit',
  async (user) => `/tasks/${(await user.get('/tasks?scope=assigned_by_me')).items[0].id}/edit`,
);
captureScreen('task-new', '/tasks/new');
captureScreen('alerts', '/alerts');
captureScreen('alerts-empty', '/alerts', { user: 'new_company' });
captureScreen('messages', '/messages');
captureScreen('messages-colleagues', '/messages', { prepare: (app, t) => app.tapTab(t('inbox.segments.colleagues')) });
captureScreen('messages-conversation', getConversationRoute, { user: 'sales' });
captureScreen('work-logs', '/work-logs', { user: 'sales' });
captureScreen('work-logs-team', '/work-logs', { prepare: (app, t) => app.tapTab(t('workLogs.segments.team')) });
captureScreen('work-logs-new', '/work-logs/new');
captureScreen(
  'work-logs-edit',
  async (user) => `/work-logs/${(await user.get(`/work-logs?userId=${user.session.user.id}`)).items[0].id}`,
  { user: 'sales' },
);
captureScreen('work-logs-compare', '/work-logs', {
  user: 'sales',
  prepare: async (app, t) => {
    await app.tapTab(t('workLogs.segments.compare'));
    await app.tapButton(t('workLogs.modes.users'));
    await app.choose(t('workLogs.secondUser'), 'Amy Lin');
  },
});
captureScreen('sync-empty', '/sync');
captureScreen('sync-pending', '/tasks', {
  prepare: async (app, t) => {
    await queueTaskOffline(app, t);
    await app.tapText(t('sync.pendingCount', { count: 1 }));
  },
});
captureScreen('sync-rejected', '/materials/new', { prepare: openSyncWithRejection });
captureScreen('sync-edit', '/materials/new', {
  prepare: async (app, t) => {
    await openSyncWithRejection(app, t);
    await app.tapButton(t('common.edit'));
  },
});
captureScreen(
  'sync-edit-lines',
  async (user) => `/shipments/new?orderId=${(await user.get('/orders?stage=in_production')).items[0].id}`,
  {
    height: 1100,
    prepare: async (app, t) => {
      await app.page.context().setOffline(true);
      await app.tapButton(t('common.save'));
      await app.tapText(t('sync.pendingCount', { count: 1 }));
      await app.tapText(t('sync.operations.createShipment'));
    },
  },
);
