import { ApiCompany, type ApiUser } from '../support/api';
import { buildRecordRoute } from '../support/routes';
import { captureScreen } from '../support/screens';

const ORDERS = '/orders?search=45001';

async function createEmptyOrderFormRoute(user: ApiUser) {
  const orderId = (await new ApiCompany(user).createConfirmedOrder()).id;
  const workshop = await user.post('/workshops', { name: '后整车间' });
  await user.post('/workers', { name: '徐晓红', workshopId: workshop.id, pieceRate: '0.9' });
  return `/production/new?orderId=${orderId}`;
}

captureScreen('production-orders', '/production', { user: 'production', height: 1100 });
captureScreen('production-empty', '/production', { user: 'new_company' });
captureScreen('production-workshops', '/production?view=workshop');
captureScreen('production-workers', '/production?view=worker');
captureScreen('production-records', '/production?view=records');
captureScreen('production-record', '/production?view=records', {
  prepare: (app) => app.tap(app.getText('徐晓红').first()),
});
captureScreen('production-worker-records', '/production?view=worker', { prepare: (app) => app.tapText('黄小梅') });
captureScreen('production-new', buildRecordRoute(ORDERS, '/production/new?orderId={id}'), {
  prepare: async (app, t) => {
    await app.tapButton(t('processes.sewing'));
    await app.choose(t('production.worker'), '张秀英');
    await app.fill(t('production.qty'), '180');
  },
});
captureScreen('production-saved', createEmptyOrderFormRoute, {
  user: 'new_company',
  prepare: async (app, t) => {
    await app.tapButton(t('processes.packing'));
    await app.choose(t('production.worker'), '徐晓红');
    await app.fill(t('production.qty'), '400');
    await app.tapButton(t('common.save'));
    await app.expectText('40%');
  },
});
captureScreen('production-order-card', buildRecordRoute(ORDERS, '/orders/{id}'), {
  user: 'production',
  height: 1200,
});
