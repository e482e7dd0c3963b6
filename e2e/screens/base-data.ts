import { buildRecordRoute } from '../support/routes';
import { captureScreen } from '../support/screens';

captureScreen('customers', '/parties?type=customer');
captureScreen('customers-empty', '/parties?type=customer', { user: 'new_company' });
captureScreen('customer', buildRecordRoute('/parties?type=customer', '/parties/{id}'));
captureScreen('customer-new', '/parties/new?type=customer', { prepare: (app, t) => app.tapButton(t('common.save')) });
captureScreen('customer-edit', buildRecordRoute('/parties?type=customer', '/parties/{id}/edit'));
captureScreen('currency-picker', '/parties/new?type=customer', {
  prepare: (app, t) => app.tapButton(t('common.currency')),
});
captureScreen('customers-no-results', '/parties?type=customer', {
  prepare: async (app, t) => {
    await app.page.getByLabel(t('common.search'), { exact: true }).fill('zzz');
    await app.expectText(t('common.noResults'));
  },
});
captureScreen('base-data', '/base-data');
captureScreen('suppliers', '/parties?type=supplier');
captureScreen('materials', '/materials');
captureScreen('material-new', '/materials/new');
captureScreen('material-no-permission', '/materials/new', { user: 'warehouse' });
captureScreen('material-edit', buildRecordRoute('/materials', '/materials/{id}'), {
  height: 950,
});
captureScreen('sizes', '/base-data/sizes');
captureScreen('size-edit', '/base-data/sizes', { prepare: (app) => app.tapText('XXL') });
captureScreen('colours', '/base-data/colours');
captureScreen('colour-edit', '/base-data/colours', { prepare: (app) => app.tapText('Brick') });
captureScreen('workshops', '/base-data/workshops');
captureScreen('workshop-new', '/base-data/workshops', {
  prepare: (app, t) => app.tapButton(t('baseData.workshop.add')),
});
captureScreen('workers', '/base-data/workers');
captureScreen('worker-edit', '/base-data/workers', { prepare: (app) => app.tapText('张秀英') });
