import type { ApiUser } from '../support/api';
import { captureScreen } from '../support/screens';

function getOrderRoute(customerPoNo: string, tab: string) {
  return async (user: ApiUser) =>
    `/orders/${(await user.get(`/orders?search=${customerPoNo}`)).items[0].id}?tab=${tab}`;
}

captureScreen('orders', '/orders');
captureScreen('orders-at-risk', '/orders?atRisk=true');
captureScreen('orders-without-prices', '/orders?stage=all', { user: 'warehouse' });
captureScreen('orders-empty', '/orders', { user: 'new_company' });
captureScreen('orders-ship-date', '/orders', { prepare: (app, t) => app.tapButton(t('orderList.shipDate')) });

captureScreen('follow-up-tab', getOrderRoute('45001', 'follow-up'), { height: 1000 });
captureScreen('follow-up-tab-rescheduled', getOrderRoute('HK-1302', 'follow-up'));
captureScreen('follow-up-tab-draft', getOrderRoute('MS-0590', 'follow-up'));
captureScreen('follow-up-risks', getOrderRoute('MA-2455', 'overview'));
captureScreen('follow-up-reschedule', getOrderRoute('45001', 'follow-up'), {
  prepare: (app, t) => app.tapButton(t('followUp.reschedule')),
});
captureScreen('follow-up-add-step', getOrderRoute('45001', 'follow-up'), {
  prepare: (app, t) => app.tapButton(t('followUp.addStep')),
});

captureScreen('worklist', '/follow-up');
captureScreen('worklist-empty', '/follow-up', { user: 'new_company' });
captureScreen('worklist-step', '/follow-up', {
  prepare: (app, t) => app.tapText(t('followUp.steps.inline_inspection')),
});
captureScreen('follow-up-template', '/follow-up/template');
captureScreen('follow-up-template-step', '/follow-up/template', {
  prepare: (app, t) => app.tapText(t('followUp.steps.lab_dip_approved')),
});

captureScreen('search', '/search');
captureScreen('search-results', '/search', {
  prepare: async (app, t) => {
    await app.page.getByRole('searchbox').fill('no');
    await app.expectText(t('globalSearch.parties'));
  },
});
