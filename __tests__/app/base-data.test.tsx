import { screen } from '@testing-library/react-native';

import SizeListScreen from '@/app/(main)/base-data/sizes';
import WorkerListScreen from '@/app/(main)/base-data/workers';
import EditMaterialScreen from '@/app/(main)/materials/[id]';
import NewMaterialScreen from '@/app/(main)/materials/new';
import { buildPage } from '@/dev/fakes/api';
import { getMaterialOptions } from '@/services/generated/@tanstack/react-query.gen';
import { queryClient } from '@/services/query-client';

import { buildMaterial, buildWorker, buildWorkshop } from '../fixtures/base-data';
import { api, fillField, pressButton, pressText, renderScreen, startTestApp } from '../support/render';

async function fillMaterialForm() {
  await fillField('Code', 'F-1001');
  await fillField('Name', 'Cotton piqué');
}

describe('material form', () => {
  it('reads a decimal comma', async () => {
    api.respond('POST /materials', buildMaterial());
    await renderScreen(NewMaterialScreen);

    await fillMaterialForm();
    await fillField('Purchase price', '18,5');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(api.getRequests('POST /materials')[0]?.body).toMatchObject({ purchasePrice: '18.5', unit: 'm' });
  });

  it.each([
    [['Trim'], 'pcs'],
    [['kg', 'Trim'], 'kg'],
  ])('after choosing %j, saves the unit %s', async (labels, expectedUnit) => {
    await renderScreen(NewMaterialScreen);
    await fillMaterialForm();

    for (const label of labels) await pressText(label);
    await pressButton('Save');

    expect(api.getRequests('POST /materials')[0]?.body).toMatchObject({ kind: 'trim', unit: expectedUnit });
  });

  it('shows a field error of the server until the field changes', async () => {
    const fields = { code: { code: 'duplicate_value', message: '', params: { value: 'F-1001' } } };
    api.reject('POST /materials', 422, 'duplicate_value', { fields });
    await renderScreen(NewMaterialScreen);
    await fillMaterialForm();
    await pressButton('Save');
    await screen.findAllByText('“F-1001” is already in use.');

    await fillField('Code', 'F-1002');

    expect(screen.queryByText('“F-1001” is already in use.')).toBeNull();
  });

  it("starts from the server's record when an older version is cached", async () => {
    await startTestApp();
    const { queryKey } = getMaterialOptions({ path: { id: 'material-1' } });
    queryClient.setQueryData(queryKey, buildMaterial({ name: 'Old name', version: 1 }));
    api.respond('GET /materials/{id}', buildMaterial({ name: 'New name', version: 2 }));
    await renderScreen(EditMaterialScreen, { params: { id: 'material-1' } });

    await pressButton('Save');

    expect(api.getRequests('PATCH /materials/{id}')[0]?.body).toMatchObject({ name: 'New name', version: 2 });
  });

  it('resends the same id and values after a timeout', async () => {
    api.timeOut('POST /materials');
    await renderScreen(NewMaterialScreen);
    await fillMaterialForm();
    await pressButton('Save');

    api.respond('POST /materials', buildMaterial());
    await pressButton('Try again');

    await screen.findByText('Saved');
    const [first, second] = api.getRequests('POST /materials');
    expect(second?.body).toEqual(first?.body);
  });
});

describe('lists edited in a sheet', () => {
  it('adds a worker to the chosen workshop', async () => {
    api.respond('GET /workers', buildPage([]));
    api.respond('GET /workshops', buildPage([buildWorkshop()]));
    api.respond('POST /workers', buildWorker());
    await renderScreen(WorkerListScreen);

    await screen.findByText('No workers yet');
    await pressButton('New worker');
    await fillField('Name', 'Zhang Xiuying');
    await fillField('Piece rate', '2');
    await pressButton('Workshop');
    await pressText('Line 1');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(api.getRequests('POST /workers')[0]?.body).toMatchObject({ workshopId: 'workshop-1', pieceRate: '2' });
  });

  it('offers no action to a role other than administrator', async () => {
    api.respond('GET /sizes', buildPage([{ id: 'size-1', name: 'XL', position: 10, archived: false, version: 1 }]));
    await renderScreen(SizeListScreen, { role: 'sales' });

    await screen.findByText('XL');

    expect(screen.queryByRole('button', { name: /New size|XL/ })).toBeNull();
  });
});
