import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import SampleListScreen from '@/app/(main)/samples';
import SampleScreen from '@/app/(main)/samples/[id]';
import EditSampleScreen from '@/app/(main)/samples/[id]/edit';
import NewSampleScreen from '@/app/(main)/samples/new';
import { buildPage } from '@/dev/fakes/api';
import type { SampleRead } from '@/services/generated';
import { useSyncQueueStore } from '@/stores/sync-queue';

import { buildSample } from '../fixtures/samples';
import {
  api,
  currentRoute,
  device,
  fillField,
  pressButton,
  pressText,
  renderScreen,
  setOnline,
} from '../support/render';

describe('sample list', () => {
  it('offers to add the first sample when empty', async () => {
    api.respond('GET /samples', buildPage([]));
    await renderScreen(SampleListScreen);

    await screen.findByText('No samples yet');
    await pressButton('New sample');

    expect(currentRoute.pathname).toBe('/samples/new');
  });

  it('shows "No results" for a status without samples', async () => {
    api.respond('GET /samples', ({ query }) => buildPage(query.status === 'sent' ? [] : [buildSample()]));
    await renderScreen(SampleListScreen);

    await pressButton('Sent');

    expect(await screen.findByText('No results')).toBeOnTheScreen();
  });

  it('has no add button for a buyer', async () => {
    api.respond('GET /samples', buildPage([buildSample()]));
    await renderScreen(SampleListScreen, { role: 'buyer' });

    await screen.findByText('Piqué polo');

    expect(screen.queryByRole('button', { name: 'New sample' })).toBeNull();
  });
});

describe('sample detail', () => {
  function renderSample(overrides?: Partial<SampleRead>) {
    api.respond('GET /samples/{id}', buildSample(overrides));
    return renderScreen(SampleScreen, { params: { id: 'sample-1' } });
  }

  it('opens the order editor with the sample', async () => {
    await renderSample();

    await pressButton('Convert to order');

    expect(currentRoute).toMatchObject({ pathname: '/orders/new', params: { sampleId: 'sample-1' } });
  });

  it('changes the status', async () => {
    api.respond('POST /samples/{id}/status', buildSample({ status: 'sent' }));
    await renderSample();

    await pressButton('Change status');
    await pressText('Mark as sent');

    await screen.findByText('Status changed to “Sent”');
    expect(api.getRequests('POST /samples/{id}/status')[0]?.body).toEqual({ status: 'sent' });
  });

  it('makes the enlarged photo the cover', async () => {
    api.respond('POST /sample-photos/{id}/cover', buildSample());
    await renderSample({ photos: ['photo-1', 'photo-2'] });

    await pressButton('Enlarge photo');
    await pressButton('Next photo');
    await pressButton('Use as cover');

    await screen.findByText('Cover changed');
    expect(api.getRequests('POST /sample-photos/photo-2/cover')).toHaveLength(1);
  });

  it('moves to the next photo on a swipe', async () => {
    await renderSample({ photos: ['photo-1', 'photo-2'] });
    await pressButton('Enlarge photo');
    const { width } = Dimensions.get('window');

    fireEvent.scroll(screen.getByLabelText('Photos'), {
      nativeEvent: { contentOffset: { x: width } },
    });

    expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
  });

  it('removes a photo after confirmation', async () => {
    api.respond('DELETE /sample-photos/{id}', buildSample());
    await renderSample({ photos: ['photo-1'] });

    await pressButton('Enlarge photo');
    await pressButton('Remove photo');
    await pressButton('Remove');

    await screen.findByText('Photo removed');
    expect(api.getRequests('DELETE /sample-photos/photo-1')).toHaveLength(1);
  });

  it('accepts no photo after the twelfth', async () => {
    await renderSample({ photos: Array.from({ length: 12 }, (_, index) => `photo-${index}`) });

    await screen.findByText('Piqué polo');

    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });
});

describe('new sample', () => {
  beforeEach(async () => {
    api.respond('POST /samples', buildSample());
    api.respond('POST /samples/{id}/photos', buildSample());
    await renderScreen(NewSampleScreen);
    await fillField('Style no.', 'P2701');
    await fillField('Style name', 'Piqué polo');
  });

  async function choosePhotoSource(label: string) {
    await pressButton('Add photo');
    await pressText(label);
  }

  it('uploads the photo from the camera after saving', async () => {
    await choosePhotoSource('Take photo');
    await pressButton('Take photo');
    await pressButton('Save');

    await screen.findByText('Sample saved');
    expect(api.getRequests('POST /samples/{id}/photos')).toHaveLength(1);
  });

  it('offers the library when the camera is denied', async () => {
    device.camera.isGranted = false;

    await choosePhotoSource('Take photo');
    await pressButton('Choose from library');

    expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
  });

  it('saves without a photo when camera and library are denied', async () => {
    device.camera.isGranted = false;
    device.photoLibrary.isGranted = false;

    await choosePhotoSource('Take photo');
    await pressButton('Choose from library');
    await pressButton('Continue without');
    await pressButton('Save');

    await screen.findByText('Sample saved');
    expect(api.getRequests('POST /samples/{id}/photos')).toEqual([]);
  });

  it('opens the saved sample and names the cause when a photo is refused', async () => {
    api.reject('POST /samples/{id}/photos', 422, 'invalid_image');

    await choosePhotoSource('Choose from library');
    await pressButton('Save');

    expect(await screen.findByText(/Not every photo was saved. This file is not a readable/)).toBeOnTheScreen();
    expect(currentRoute.pathname).toMatch(/^\/samples\/.+/);
  });

  it('queues the sample and then its photo when offline', async () => {
    await choosePhotoSource('Choose from library');
    await setOnline(false);

    await pressButton('Save');

    await waitFor(() => expect(currentRoute.pathname).toBe('/'));
    const operations = useSyncQueueStore.getState().records.map((record) => record.operation);
    expect(operations).toEqual(['createSample', 'uploadSamplePhoto']);
  });
});

describe('bill of materials', () => {
  beforeEach(async () => {
    api.respond('GET /samples/{id}', buildSample());
    api.respond('PATCH /samples/{id}', buildSample());
    await renderScreen(EditSampleScreen, { params: { id: 'sample-1' } });
    await pressText('Cotton piqué');
  });

  async function saveSample() {
    await pressButton('Save');
    await screen.findByText('Sample saved');
    return api.getRequests('PATCH /samples/{id}')[0]?.body;
  }

  it('limits a line to one colour', async () => {
    await pressButton('Navy');
    await pressButton('Done');

    expect(await saveSample()).toMatchObject({ bom: [{ materialId: 'material-1', colours: ['Navy'] }] });
  });

  it('removes a line', async () => {
    await pressButton('Remove material');

    expect(await saveSample()).toMatchObject({ bom: [] });
  });

  it('refuses a usage of zero', async () => {
    await fillField('Usage per piece', '0');
    await pressButton('Done');

    expect(await screen.findByText('Enter a number above 0.')).toBeOnTheScreen();
  });
});
