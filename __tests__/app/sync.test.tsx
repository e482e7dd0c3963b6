import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import PartyListScreen from '@/app/(main)/parties';
import SyncScreen from '@/app/(main)/sync';
import QueuedRecordScreen from '@/app/(main)/sync/[id]';
import { MaterialPickerField, PartyPickerField } from '@/components/base-data/PickerFields';
import { WorkshopPickerField } from '@/components/base-data/WorkshopPickerField';
import { Button } from '@/components/common/Button';
import { buildPage } from '@/dev/fakes/api';
import { useSignOut } from '@/hooks/account/useSignOut';
import { getQueuedRecords, type RecordRequest } from '@/services/sync/queue';

import { buildMaterial, buildParty } from '../fixtures/base-data';
import { buildProductionRecord } from '../fixtures/production';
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
import { queueOffline } from '../support/sync';

const CUSTOMER_ID = '00000000-0000-4000-8000-000000000001';
const CUSTOMER: RecordRequest = {
  id: CUSTOMER_ID,
  operation: 'createParty',
  body: { id: CUSTOMER_ID, type: 'customer', name: 'Maison Arlet', currency: 'EUR', paymentTermsDays: 30 },
};
const ORDER: RecordRequest = {
  id: 'order-1',
  operation: 'createOrder',
  body: {
    id: 'order-1',
    customerId: CUSTOMER_ID,
    currency: 'EUR',
    shipDate: '2030-03-15',
    lines: [{ colour: 'Navy', size: 'M', qty: 1200, unitPrice: '8.5' }],
  },
};

async function queueRejectedCustomer(...laterRequests: RecordRequest[]) {
  api.reject('POST /parties', 422, 'duplicate_value', { params: { value: 'Maison Arlet' } });
  await queueOffline(CUSTOMER, ...laterRequests);
  await setOnline(true);
  await waitFor(() => expect(getQueuedRecords()[0]?.rejection).not.toBeNull());
}

function buildPurchaseRequest(lines: object[]): RecordRequest {
  return { id: 'po-1', operation: 'createPurchaseOrder', body: { id: 'po-1', lines } };
}

function MaterialPicker() {
  const [value, setValue] = useState('');
  return <MaterialPickerField label="Material" value={value} onChange={setValue} />;
}

function WorkshopPicker() {
  const [value, setValue] = useState('');
  return <WorkshopPickerField label="Workshop" value={value} onChange={setValue} />;
}

function CustomerPicker() {
  const [value, setValue] = useState('');
  return <PartyPickerField type="customer" label="Customer" value={value} onChange={setValue} />;
}

describe('sync screen', () => {
  it('says that everything is synced when the queue is empty', async () => {
    await renderScreen(SyncScreen);

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  it('describes an order by the name of its queued customer', async () => {
    await renderScreen(SyncScreen);

    await queueOffline(CUSTOMER, ORDER);

    expect(await screen.findByText('Draft order · 1,200 pcs · 15 Mar 2030')).toBeOnTheScreen();
    expect(screen.getAllByText('Maison Arlet')).toHaveLength(2);
  });

  it('names a party by its type', async () => {
    await renderScreen(SyncScreen);

    await queueOffline(CUSTOMER);

    expect(await screen.findByText('Customer')).toBeOnTheScreen();
  });

  it('shows the reason of a rejection and what waits for it', async () => {
    await renderScreen(SyncScreen);

    await queueRejectedCustomer(ORDER);

    expect(await screen.findByText('“Maison Arlet” is already in use.')).toBeOnTheScreen();
    expect(screen.getByText('Draft order · Waits for “Maison Arlet”')).toBeOnTheScreen();
  });

  it('sends a rejected record again on Retry', async () => {
    await renderScreen(SyncScreen);
    await queueRejectedCustomer();
    api.respond('POST /parties', buildParty(), 201);

    await pressButton('Retry');

    expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
  });

  it('resends output above the tolerance with allowExcess on "Record anyway"', async () => {
    const body = { id: 'output-1', process: 'packing', qty: 4000, date: '2027-01-05', allowExcess: false };
    const params = { totalQty: 4000, maxQty: 1030, orderQty: 1000 };
    api.reject('POST /production-records', 422, 'output_exceeds_tolerance', { params });
    await renderScreen(SyncScreen);
    await queueOffline({ id: body.id, operation: 'createProductionRecord', body });
    await setOnline(true);
    await screen.findByText(/1,030/);
    api.respond('POST /production-records', buildProductionRecord(), 201);

    await pressButton('Record anyway');

    await screen.findByText('Everything is synced');
    expect(api.getRequests('POST /production-records').at(-1)?.body).toEqual({ ...body, allowExcess: true });
  });

  it('discards a record only after confirmation', async () => {
    await renderScreen(QueuedRecordScreen, { params: { id: CUSTOMER_ID } });
    await queueOffline(CUSTOMER, ORDER);

    await pressButton('Discard');

    expect(await screen.findByText(/1 other waiting record depends on it/)).toBeOnTheScreen();
    expect(getQueuedRecords()).toHaveLength(2);
  });
});

describe('queued record form', () => {
  it('resends a corrected record under its id', async () => {
    await renderScreen(QueuedRecordScreen, { params: { id: CUSTOMER_ID } });
    await queueRejectedCustomer();
    api.respond('POST /parties', buildParty(), 201);

    await fillField('Name', 'Maison Arlet Paris');
    await pressButton('Save and retry');

    await waitFor(() => expect(getQueuedRecords()).toEqual([]));
    expect(api.getRequests('POST /parties').at(-1)?.body).toEqual({ ...CUSTOMER.body, name: 'Maison Arlet Paris' });
  });

  it('keeps pieces as integers and prices as decimal strings', async () => {
    await renderScreen(QueuedRecordScreen, { params: { id: ORDER.id } });
    await queueOffline(ORDER);

    await fillField('Quantity', '900');
    await fillField('Unit price', '8,75');
    await pressButton('Save');

    await waitFor(() =>
      expect(getQueuedRecords()[0]?.body.lines).toEqual([{ colour: 'Navy', size: 'M', qty: 900, unitPrice: '8.75' }]),
    );
  });

  it('removes a line and keeps the edits of the others', async () => {
    await renderScreen(QueuedRecordScreen, { params: { id: 'po-1' } });
    await queueOffline(
      buildPurchaseRequest([
        { materialId: 'material-1', qty: '5' },
        { materialId: 'material-2', qty: '6', price: '2' },
      ]),
    );

    await fillField('Price', '3');
    await pressButton('Remove Line 1');
    await pressButton('Save');

    await waitFor(() =>
      expect(getQueuedRecords()[0]?.body.lines).toEqual([{ materialId: 'material-2', qty: '6', price: '3' }]),
    );
  });

  it('adds a line', async () => {
    api.respond('GET /materials', buildPage([buildMaterial({ id: 'material-2', name: 'Rib' })]));
    await renderScreen(QueuedRecordScreen, { params: { id: 'po-1' } });
    await act(async () => device.liveSocket.emitEvent({ type: 'resync' }));
    await queueOffline(buildPurchaseRequest([{ materialId: 'material-1', qty: '5', price: '2' }]));

    await pressButton('Add line');
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Material' })[1]!));
    await pressText('Rib');
    await pressButton('Save');

    await waitFor(() =>
      expect(getQueuedRecords()[0]?.body.lines).toEqual([
        { materialId: 'material-1', qty: '5', price: '2' },
        { materialId: 'material-2', qty: '5', price: '2' },
      ]),
    );
  });

  it('does not offer to remove the only line', async () => {
    await renderScreen(QueuedRecordScreen, { params: { id: ORDER.id } });

    await queueOffline(ORDER);

    expect(await screen.findByText('Line 1')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove Line 1' })).toBeNull();
  });

  it('starts with only the refused line of a long record', async () => {
    const fields = { 'lines.7.qty': { code: 'not_found', message: '', params: {} } };
    api.reject('POST /purchase-orders', 422, 'validation_failed', { fields });
    await renderScreen(QueuedRecordScreen, { params: { id: 'po-1' } });
    await queueOffline(buildPurchaseRequest(Array.from({ length: 100 }, () => ({ qty: '1' }))));

    await setOnline(true);

    expect(await screen.findByText('Line 8')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Quantity')).toHaveLength(1);
  });
});

describe('queued records elsewhere', () => {
  it('lists a queued customer as "Pending sync"', async () => {
    api.respond('GET /parties', buildPage([buildParty()]));
    await renderScreen(PartyListScreen);

    await queueOffline(CUSTOMER);

    expect(await screen.findByText('Maison Arlet')).toBeOnTheScreen();
    expect(screen.getByText('Pending sync')).toBeOnTheScreen();
  });

  it('opens the sync screen from the banner of a rejection', async () => {
    await renderScreen(PartyListScreen);
    await queueRejectedCustomer();

    await pressText('1 record could not be synced');

    expect(currentRoute.pathname).toBe('/sync');
  });

  it('offers a customer created offline in the picker', async () => {
    await renderScreen(CustomerPicker);
    await queueOffline(CUSTOMER);

    await pressButton('Customer');

    expect(await screen.findByText('Pending sync · EUR')).toBeOnTheScreen();
  });

  it('offers a material created offline in the picker', async () => {
    await renderScreen(MaterialPicker);
    const body = { id: 'material-9', code: 'T-9', name: 'Hang tag', kind: 'trim', unit: 'pcs' };
    await queueOffline({ id: body.id, operation: 'createMaterial', body });

    await pressButton('Material');

    expect(await screen.findByText(/^Pending sync · T-9/)).toBeOnTheScreen();
  });

  it('selects a workshop that was added offline from its picker', async () => {
    await renderScreen(WorkshopPicker);
    await setOnline(false);

    await pressButton('Workshop');
    await pressButton('New workshop');
    await fillField('Name', 'Line 9');
    await pressButton('Save');

    expect(await screen.findByText('Line 9')).toBeOnTheScreen();
  });

  it('searches the offline copy in a picker that was never opened online', async () => {
    api.respond(
      'GET /parties',
      buildPage([
        buildParty(),
        buildParty({ id: 'party-2', name: 'Kestrel Outdoor' }),
        buildParty({ id: 'party-3', name: 'Keqiao Mill', type: 'supplier' }),
      ]),
    );
    await renderScreen(CustomerPicker);
    await act(async () => device.liveSocket.emitEvent({ type: 'resync' }));
    await setOnline(false);

    await pressButton('Customer');
    await fillField('Search', 'ke');

    await waitFor(() => expect(screen.queryByText('Nordvik Apparel')).toBeNull());
    expect(screen.getByText('Kestrel Outdoor')).toBeOnTheScreen();
    expect(screen.queryByText('Keqiao Mill')).toBeNull();
  });

  it('warns of unsynced records before signing out', async () => {
    await renderScreen(function SignOutButton() {
      return <Button label="Leave" onPress={useSignOut()} />;
    });
    await queueOffline(CUSTOMER, ORDER);

    await pressButton('Leave');

    expect(await screen.findByText(/2 records have not been synced/)).toBeOnTheScreen();
  });
});
