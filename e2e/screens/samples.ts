import { buildRecordRoute } from '../support/routes';
import { captureScreen } from '../support/screens';

const getSampleRoute = buildRecordRoute('/samples?search=P2701', '/samples/{id}');
const getEditRoute = buildRecordRoute('/samples?search=P2701', '/samples/{id}/edit');

captureScreen('samples', '/samples');
captureScreen('samples-empty', '/samples', { user: 'new_company' });
captureScreen('sample', getSampleRoute, { height: 1400 });
captureScreen('sample-photo', getSampleRoute, { prepare: (app, t) => app.tapButton(t('samplePhotos.enlarge')) });
captureScreen('sample-new', '/samples/new');
captureScreen('sample-camera', '/samples/new', {
  prepare: async (app, t) => {
    await app.tapButton(t('samplePhotos.add'));
    await app.tapButton(t('samplePhotos.takePhoto'));
  },
});
captureScreen('sample-edit', getEditRoute, { height: 1400 });
captureScreen('sample-colours', getEditRoute, { prepare: (app, t) => app.tapButton(t('samples.colours')) });
captureScreen('sample-bom-line', getEditRoute, { prepare: (app) => app.tapText('全棉珠地 藏青') });
