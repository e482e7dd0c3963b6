import type { TFunction } from 'i18next';

import type { App } from '../support/app';
import { buildRecordRoute } from '../support/routes';
import { captureScreen } from '../support/screens';

async function queueTaskOffline(app: App, t: TFunction) {
  await app.page.context().setOffline(true);
  await app.tapButton(t('tasks.add'));
  await app.fill(t('tasks.titleField'), 'Send PP sample by courier');
  await app.tapButton(t('common.save'));
  await app.expectText(t('sync.queued'));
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

captureScreen('tasks-offline', '/tasks', { user: 'sales', prepare: queueTaskOffline });
captureScreen('sync-empty', '/sync');
captureScreen('sync-record-gone', '/sync/unknown');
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
captureScreen('sync-edit-lines', buildRecordRoute('/orders?stage=in_production', '/shipments/new?orderId={id}'), {
  height: 1100,
  prepare: async (app, t) => {
    await app.page.context().setOffline(true);
    await app.tapButton(t('common.save'));
    await app.tapText(t('sync.pendingCount', { count: 1 }));
    await app.tapText(t('sync.operations.createShipment'));
  },
});
