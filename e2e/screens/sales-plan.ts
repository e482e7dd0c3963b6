import { captureScreen } from '../support/screens';

captureScreen('sales-plan', '/sales-plan', { height: 1500 });
captureScreen('sales-plan-customers', '/sales-plan', {
  prepare: (app, t) => app.tapTab(t('salesPlan.scopes.customer')),
});
captureScreen('sales-plan-merchandiser', async (user) => `/sales-plan/scope?ownerId=${user.session.user.id}`, {
  user: 'sales',
});
captureScreen('sales-plan-targets', '/sales-plan/targets');
captureScreen('sales-plan-empty', '/sales-plan', { user: 'new_company' });
captureScreen('sales-plan-no-permission', '/sales-plan', { user: 'warehouse' });
