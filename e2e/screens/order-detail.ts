import type { ApiUser } from '../support/api';
import { buildOrderRoute, buildRecordRoute, findOrderId } from '../support/routes';
import { captureScreen } from '../support/screens';

async function getNewShipmentRoute(user: ApiUser) {
  return `/shipments/new?orderId=${await findOrderId(user, 'MA-2402')}`;
}

const getShipmentRoute = buildRecordRoute('/shipments', '/shipments/{id}');

captureScreen('order-overview', buildOrderRoute('45001'));
captureScreen('order-overview-full', buildOrderRoute('45001'), { height: 2100 });
captureScreen('order-overview-draft', buildOrderRoute('MS-0590'));
captureScreen('order-overview-pending', buildOrderRoute('KO-8102'));
captureScreen('order-overview-closed', buildOrderRoute('44102'));
captureScreen('order-overview-cancelled', buildOrderRoute('HK-1244'));
captureScreen('order-overview-without-prices', buildOrderRoute('45001'), { user: 'production' });
captureScreen('order-menu', buildOrderRoute('45001'), { prepare: (app, t) => app.tapButton(t('common.more')) });
captureScreen('order-cancel', buildOrderRoute('HK-1302'), {
  prepare: async (app, t) => {
    await app.tapButton(t('common.more'));
    await app.tapButton(t('orderDetail.actions.cancel'));
  },
});
captureScreen('order-close', buildOrderRoute('HK-1251'), {
  prepare: (app, t) => app.tapButton(t('orderDetail.actions.close')),
});
captureScreen('order-shipping', buildOrderRoute('MA-2402', '?tab=shipping'));
captureScreen('order-shipping-empty', buildOrderRoute('45077', '?tab=shipping'));
captureScreen('order-activity', buildOrderRoute('45001', '?tab=activity'));
captureScreen('shipment-new', getNewShipmentRoute);
captureScreen('shipment-new-above-tolerance', getNewShipmentRoute, {
  prepare: async (app) => {
    await app.tapButton(/^(Brick|砖红) XS$/);
    for (const digit of '700') await app.tapButton(digit);
  },
});
captureScreen('shipment', getShipmentRoute);
captureScreen('shipment-void', getShipmentRoute, { prepare: (app, t) => app.tapButton(t('shipments.void')) });
