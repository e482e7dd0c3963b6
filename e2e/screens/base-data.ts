import { captureScreen } from '../support/screens';

captureScreen('customers', '/parties?type=customer');
captureScreen('customers-empty', '/parties?type=customer', { user: 'new_company' });
captureScreen('customer', async (user) => `/parties/${(await user.get('/parties?type=customer')).items[0].id}`);
captureScreen('customer-new', '/parties/new?type=customer', { prepare: (app, t) => app.tapButton(t('common.save')) });
captureScreen(
  'customer-edit',
  async (user) => `/parties/${(await user.get('/parties?type=customer')).items[0].id}/edit`,
);
captureScreen('currency-picker', '/parties/new?type=customer', {
  prepare: (app, t) => app.tapButton(t('common.currency')),
});
captureScreen('base-data', '/base-data');
captureScreen('suppliers', '/parties?type=supplier');
captureScreen('materials', '/materials');
captureScreen('material-new', '/materials/new');
captureScreen('material-no-permission', '/materials/new', { user: 'warehouse' });
captureScreen('material-edit', async (user) => `/materials/${(await user.get('/materials')).items[0].id}`, {
  height: 950,
});
captureScreen('sizes', '/base-data/sizes', { prepare: (app) => app.tapText('XXL') });
captureScreen('colours', '/base-data/colours', { prepare: (app) => app.tapText('Brick') });
captureScreen('workshops', '/base-data/workshops', { prepare: (app, t) => app.tapButton(t('baseData.workshop.add')) });
captureScreen('workers', '/base-data/workers', { prepare: (app) => app.tapText('张秀英') });
