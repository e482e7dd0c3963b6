import { captureScreen } from '../support/screens';

captureScreen('customers', '/parties?type=customer');
captureScreen('customers-empty', '/parties?type=customer', { user: 'new_company' });
captureScreen('customer', async (user) => `/parties/${(await user.get('/parties?type=customer')).items[0].id}`);
captureScreen('customer-new', '/parties/new?type=customer', { prepare: (app, t) => app.tapButton(t('common.save')) });
captureScreen('currency-picker', '/parties/new?type=customer', {
  prepare: (app, t) => app.tapButton(t('common.currency')),
});
