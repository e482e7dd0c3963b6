import { buildOrderRoute } from '../support/routes';
import { captureScreen } from '../support/screens';

captureScreen('orders', '/orders');
captureScreen('orders-at-risk', '/orders?atRisk=true');
captureScreen('orders-without-prices', '/orders?stage=all', { user: 'warehouse' });
captureScreen('orders-empty', '/orders', { user: 'new_company' });
captureScreen('orders-ship-date', '/orders', { prepare: (app, t) => app.tapButton(t('orderList.shipDate')) });

captureScreen('follow-up-tab', buildOrderRoute('45001', '?tab=follow-up'), { height: 1000 });
captureScreen('follow-up-tab-rescheduled', buildOrderRoute('HK-1302', '?tab=follow-up'));
captureScreen('follow-up-tab-draft', buildOrderRoute('MS-0590', '?tab=follow-up'));
captureScreen('follow-up-risks', buildOrderRoute('MA-2455', '?tab=overview'));
captureScreen('follow-up-reschedule', buildOrderRoute('45001', '?tab=follow-up'), {
  prepare: (app, t) => app.tapButton(t('followUp.reschedule')),
});
captureScreen('follow-up-add-step', buildOrderRoute('45001', '?tab=follow-up'), {
  prepare: (app, t) => app.tapButton(t('followUp.addStep')),
});

captureScreen('worklist', '/follow-up');
captureScreen('worklist-empty', '/follow-up', { user: 'new_company' });
captureScreen('worklist-step', '/follow-up', {
  prepare: (app, t) => app.tapText(t('followUp.steps.inline_inspection')),
});
captureScreen('follow-up-template', '/follow-up/template');
captureScreen('follow-up-template-no-permission', '/follow-up/template', { user: 'sales' });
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
