import { screen, waitFor } from '@testing-library/react-native';

import OrderBomScreen from '@/app/(main)/orders/[id]/bom';
import OrderDetailsScreen from '@/app/(main)/orders/[id]/details';
import EditOrderScreen from '@/app/(main)/orders/[id]/edit';
import NewOrderScreen from '@/app/(main)/orders/new';
import { buildPage } from '@/dev/fakes/api';
import type { OrderCreate } from '@/services/generated';

import { buildParty } from '../fixtures/base-data';
import { buildOrder } from '../fixtures/orders';
import { buildSample } from '../fixtures/samples';
import { api, currentRoute, fillField, pressButton, pressText, renderScreen, setOnline } from '../support/render';

const ORDER_PARAMS = { params: { id: 'order-1' } };
const SAMPLE = buildSample({
  customerId: 'party-1',
  customerName: 'Nordvik Apparel',
  colours: ['Navy'],
  sizes: ['S', 'M', 'L', 'XL'],
});

beforeEach(() => {
  api.respond('GET /samples/{id}', SAMPLE);
  api.respond('GET /parties/{id}', buildParty());
  api.respond('GET /exchange-rates', { USD: '7.25' });
  api.respond('GET /orders/{id}', buildOrder());
  api.respond('POST /orders', buildOrder({ stage: 'draft' }));
});

async function pressButtons(...names: string[]) {
  for (const name of names) await pressButton(name);
}

async function openQuantitiesStep(params: Record<string, string> = { sampleId: 'sample-1' }) {
  await renderScreen(NewOrderScreen, { params });
  await screen.findByText('Nordvik Apparel');
  await pressButtons('90 days', 'Next');
}

async function fillByRatio() {
  await pressButton('Fill by ratio');
  await fillField('Total pieces', '10000');
  await pressButton('Fill');
  await fillField('Unit price', '8.5');
}

async function openTermsStep() {
  await openQuantitiesStep();
  await fillByRatio();
  await pressButton('Next');
}

async function getCreatedOrder() {
  await waitFor(() => expect(currentRoute.pathname).toBe('/orders/order-1'));
  return api.getRequests('POST /orders')[0]?.body as OrderCreate;
}

describe('new order', () => {
  it('stays on the first step without a customer and a ship date', async () => {
    await renderScreen(NewOrderScreen);

    await pressButton('Next');

    expect(screen.getAllByText('This is required.')).toHaveLength(2);
  });

  it('shows a customer that failed to load as selected', async () => {
    api.reject('GET /parties/{id}', 500, 'internal_error');

    await renderScreen(NewOrderScreen, { params: { sampleId: 'sample-1' } });

    expect(await screen.findByRole('button', { name: 'Customer' })).toHaveAccessibilityValue({ text: 'Selected' });
  });

  it('stays on the second step without a quantity', async () => {
    await openQuantitiesStep();

    await pressButton('Next');

    expect(screen.getByText('Enter a quantity for at least one colour and size.')).toBeOnTheScreen();
  });

  it('prefills the last rate of the customer’s currency', async () => {
    await openTermsStep();

    await pressButton('Save draft');

    expect(await getCreatedOrder()).toMatchObject({ currency: 'USD', exchangeRate: '7.25' });
  });

  it('fills the sizes of the sample by ratio', async () => {
    await openTermsStep();

    await pressButton('Save draft');

    expect((await getCreatedOrder()).lines.map((line) => line.qty)).toEqual([1667, 3333, 3333, 1667]);
  });

  it('gives a size its own price', async () => {
    await openQuantitiesStep();
    await fillByRatio();

    await pressText('Prices by size');
    await fillField('XL', '9.2');
    await pressButtons('Done', 'Next', 'Save draft');

    expect((await getCreatedOrder()).lines.map((line) => line.unitPrice)).toEqual(['8.5', '8.5', '8.5', '9.2']);
  });

  it('asks before removing a size that has quantities', async () => {
    await openQuantitiesStep();
    await fillByRatio();

    await pressButtons('Add size', 'XL');

    expect(await screen.findByText('Remove 1,667 pcs?')).toBeOnTheScreen();
  });

  it('says that a total above the threshold needs approval', async () => {
    await openTermsStep();

    expect(screen.getByText('Above CNY 50,000.00, so submitting sends it for approval.')).toBeOnTheScreen();
  });

  it('does not submit a saved draft', async () => {
    await openTermsStep();

    await pressButton('Save draft');

    await screen.findByText('SO-0001 saved as a draft');
    expect(api.getRequests('POST /orders/{id}/submit')).toEqual([]);
  });

  it('reports that a submitted order waits for approval', async () => {
    api.respond('POST /orders/{id}/submit', buildOrder({ stage: 'pending_approval' }));
    await openTermsStep();

    await pressButton('Submit');

    expect(await screen.findByText('SO-0001 was sent for approval')).toBeOnTheScreen();
  });

  it('offers the options when nobody can approve', async () => {
    api.reject('POST /orders/{id}/submit', 422, 'no_approver');
    await openTermsStep();

    await pressButton('Submit');

    await waitFor(() => expect(currentRoute.pathname).toBe('/approvals/no-approver'));
  });

  it('queues a draft when it is submitted without a connection', async () => {
    await openTermsStep();
    await setOnline(false);

    await pressButton('Submit');

    expect(await screen.findByText(/It syncs as a draft/)).toBeOnTheScreen();
  });

  it('repeats the lines and terms of an order, without its PO number and rate', async () => {
    await openQuantitiesStep({ repeatOfId: 'order-1' });

    await pressButtons('Next', 'Save draft');

    const order = await getCreatedOrder();
    expect(order).toMatchObject({ repeatOfId: 'order-1', depositPct: '30', customerPoNo: '', exchangeRate: '7.25' });
    expect(order.lines).toHaveLength(4);
  });

  it('names the roles that may create an order', async () => {
    await renderScreen(NewOrderScreen, { role: 'buyer' });

    expect(screen.getByText('Available to: Administrator, Merchandiser.')).toBeOnTheScreen();
  });
});

describe('editing an order', () => {
  it('updates a draft with the version that was read', async () => {
    const draft = buildOrder({ stage: 'draft', version: 4, allowedActions: ['edit'] });
    api.respond('GET /orders/{id}', draft);
    api.respond('PATCH /orders/{id}', draft);
    await renderScreen(EditOrderScreen, ORDER_PARAMS);

    await pressButtons('Next', 'Next', 'Save draft');

    await screen.findByText('SO-0001 saved as a draft');
    expect(api.getRequests('PATCH /orders/{id}')[0]?.body).toMatchObject({ version: 4, exchangeRate: '7.1' });
  });

  it('explains why a confirmed order cannot be edited', async () => {
    await renderScreen(EditOrderScreen, ORDER_PARAMS);

    expect(await screen.findByText('The stage of SO-0001 is “Confirmed”.')).toBeOnTheScreen();
  });

  it('sends only the details of a confirmed order', async () => {
    api.respond('PATCH /orders/{id}', buildOrder());
    await renderScreen(OrderDetailsScreen, ORDER_PARAMS);

    await fillField('Port of discharge', 'Hamburg');
    await pressButton('Save');

    await screen.findByText('Saved');
    expect(api.getRequests('PATCH /orders/{id}')[0]?.body).toEqual({
      version: 1,
      ownerId: 'user-1',
      customerPoNo: '45001',
      portOfLoading: 'Ningbo',
      portOfDischarge: 'Hamburg',
      notes: '',
    });
  });

  it('explains a conflicting edit of the bill of materials', async () => {
    api.reject('PATCH /orders/{id}', 409, 'stale_version');
    await renderScreen(OrderBomScreen, ORDER_PARAMS);

    await pressButton('Save');

    expect(await screen.findByText(/Someone else has changed this record/)).toBeOnTheScreen();
  });
});

describe('terms of a returning customer', () => {
  beforeEach(() => {
    const latestOrder = buildOrder({ orderNo: 'SO-0007', tradeTerms: 'CIF', portOfDischarge: 'Gothenburg' });
    api.respond('GET /orders', buildPage([latestOrder]));
    api.respond('GET /orders/{id}', latestOrder);
  });

  it('copies them from the latest order and names it', async () => {
    await openTermsStep();
    expect(screen.getByText(/SO-0007/)).toBeOnTheScreen();
    await pressButton('Save draft');

    expect(await getCreatedOrder()).toMatchObject({ tradeTerms: 'CIF', portOfDischarge: 'Gothenburg' });
  });

  it('keeps an edited term after a return to the quantities', async () => {
    await openTermsStep();
    await fillField('Port of discharge', 'Hamburg');
    await pressButtons('Back', 'Next', 'Save draft');

    expect(await getCreatedOrder()).toMatchObject({ portOfDischarge: 'Hamburg' });
  });
});
