import { screen } from '@testing-library/react-native';

import ProductionScreen from '@/app/(main)/production';
import NewOutputScreen from '@/app/(main)/production/new';
import { OrderProductionCard } from '@/components/production/OrderProductionCard';
import { buildPage } from '@/dev/fakes/api';
import { getTodayInTimeZone } from '@/lib/dates';
import type { OrderAction } from '@/services/generated';

import { buildCompany } from '../fixtures/account';
import { buildWorker, buildWorkshop } from '../fixtures/base-data';
import { buildOrder } from '../fixtures/orders';
import { buildOrderProduction, buildProductionRecord, buildProgressItem } from '../fixtures/production';
import {
  api,
  fillField,
  pressButton,
  pressText,
  renderScreen,
  renderWithProviders,
  setOnline,
} from '../support/render';
import { expectRequestBodies } from '../support/requests';
import { queueOffline } from '../support/sync';

beforeEach(() => {
  const factory = buildWorkshop({ id: 'workshop-2', name: 'Hengda Garments', isOutsideFactory: true });
  api.respond('GET /workshops', buildPage([buildWorkshop(), factory]));
  api.respond('GET /workers', buildPage([buildWorker(), buildWorker({ id: 'worker-2', name: 'Yang Guilan' })]));
  api.respond('GET /orders/{id}/production', buildOrderProduction());
  api.respond('GET /production-progress', { items: [buildProgressItem()] });
  api.respond('GET /production-daily-output', { items: [] });
  api.respond('GET /production-records', buildPage([buildProductionRecord()]));
  api.respond('POST /production-records', buildProductionRecord());
});

describe('order production card', () => {
  it.each([
    ['production', 0],
    ['admin', 1],
  ] as const)('shows "Record output" only when the action bar lacks it: %s', async (role, buttonCount) => {
    const allowedActions: OrderAction[] = role === 'admin' ? ['record_shipment'] : [];
    await renderWithProviders(<OrderProductionCard order={buildOrder({ stage: 'in_production', allowedActions })} />, {
      role,
    });

    await screen.findByText(/pcs finished/);

    expect(screen.queryAllByRole('button', { name: 'Record output' })).toHaveLength(buttonCount);
  });
});

describe('progress', () => {
  it('shows a worker’s share of finished pieces', async () => {
    await renderScreen(ProductionScreen, { params: { view: 'worker' } });

    expect(await screen.findByRole('button', { name: 'Zhang Xiuying' })).toHaveTextContent(/40%/);
  });

  it('opens the records of the pressed worker', async () => {
    await renderScreen(ProductionScreen, { params: { view: 'worker' } });

    await pressText('Zhang Xiuying');

    expect(api.getRequests('GET /production-records').at(-1)?.query.workerId).toBe('worker-1');
  });

  it('requests the chosen period', async () => {
    const today = getTodayInTimeZone(buildCompany().timeZone);
    await renderScreen(ProductionScreen);

    await pressButton('Any date');
    await pressText('Today');

    expect(api.getRequests('GET /production-progress').at(-1)?.query).toMatchObject({
      startDate: today,
      endDate: today,
    });
  });

  it('explains an empty list', async () => {
    api.respond('GET /production-progress', { items: [] });
    await renderScreen(ProductionScreen);

    expect(await screen.findByText('No orders to produce')).toBeOnTheScreen();
  });

  it('has no "Record output" for a merchandiser', async () => {
    await renderScreen(ProductionScreen, { role: 'sales' });

    expect(screen.queryByRole('button', { name: 'Record output' })).toBeNull();
  });
});

describe('records', () => {
  it('voids a record with a reason', async () => {
    api.respond('POST /production-records/{id}/void', buildProductionRecord());
    await renderScreen(ProductionScreen, { params: { view: 'records' } });

    await pressText('Zhang Xiuying');
    await pressButton('Void');
    await fillField('Reason', 'Counted twice');
    await pressButton('Void');

    expect(api.getRequests('POST /production-records/record-1/void')).toMatchObject([
      { body: { reason: 'Counted twice' } },
    ]);
  });

  it('says why a record in an approved payroll cannot be voided', async () => {
    const record = buildProductionRecord({ isInApprovedPayroll: true, allowedActions: [] });
    api.respond('GET /production-records', buildPage([record]));
    await renderScreen(ProductionScreen, { params: { view: 'records' } });

    await pressText('Zhang Xiuying');

    expect(screen.getByText(/in an approved payroll/)).toBeOnTheScreen();
  });
});

describe('output form', () => {
  const CREATE_ROUTE = 'POST /production-records';

  async function fillOutput(picker: 'Worker' | 'Workshop', option: string, qty: string) {
    await renderScreen(NewOutputScreen, { role: 'production', params: { orderId: 'order-1' } });
    await pressButton('Packing (finished)');
    await pressButton(picker);
    await pressText(option);
    await fillField('Quantity', qty);
  }

  function rejectAsExcess() {
    const params = { totalQty: 4400, maxQty: 1030, orderQty: 1000 };
    api.reject(CREATE_ROUTE, 422, 'output_exceeds_tolerance', { params });
  }

  it('takes the workshop from the chosen worker', async () => {
    await fillOutput('Worker', 'Zhang Xiuying', '400');

    await pressButton('Save');

    await expectRequestBodies(CREATE_ROUTE, [
      { orderId: 'order-1', workshopId: 'workshop-1', workerId: 'worker-1', qty: 400 },
    ]);
  });

  it('requires a worker in the company’s own workshop', async () => {
    await fillOutput('Workshop', 'Line 1', '400');

    await pressButton('Save');

    expect(screen.getByText('This is required.')).toBeOnTheScreen();
  });

  it('needs no worker for an outside factory', async () => {
    await fillOutput('Workshop', 'Hengda Garments', '400');

    await pressButton('Save');

    await expectRequestBodies(CREATE_ROUTE, [{ workshopId: 'workshop-2', workerId: null }]);
  });

  it('dates late output on the day that the order ended', async () => {
    api.respond('GET /orders/{id}/production', buildOrderProduction({ endedDate: '2026-03-20' }));
    await fillOutput('Worker', 'Zhang Xiuying', '400');

    await pressButton('Save');

    await expectRequestBodies(CREATE_ROUTE, [{ date: '2026-03-20' }]);
  });

  it('accepts a process by name', async () => {
    await fillOutput('Worker', 'Zhang Xiuying', '400');

    await pressButton('Other');
    await fillField('Process name', 'Embroidery');
    await pressButton('Save');

    await expectRequestBodies(CREATE_ROUTE, [{ process: 'Embroidery' }]);
  });

  it('keeps the order and process for the next worker', async () => {
    await fillOutput('Worker', 'Zhang Xiuying', '400');
    await pressButton('Save');

    await pressButton('Record another');
    await pressText('Yang Guilan');
    await fillField('Quantity', '250');
    await pressButton('Save');

    await expectRequestBodies(CREATE_ROUTE, [
      { qty: 400 },
      { orderId: 'order-1', process: 'packing', workerId: 'worker-2', qty: 250 },
    ]);
  });

  it('resends excess output once the user confirms', async () => {
    rejectAsExcess();
    await fillOutput('Worker', 'Zhang Xiuying', '4000');

    await pressButton('Save');
    await pressButton('Record anyway');

    await expectRequestBodies(CREATE_ROUTE, [{ allowExcess: false }, { allowExcess: true }]);
  });

  it('does not resend excess output when the user keeps editing', async () => {
    rejectAsExcess();
    await fillOutput('Worker', 'Zhang Xiuying', '4000');

    await pressButton('Save');
    await pressButton('Keep editing');

    await expectRequestBodies(CREATE_ROUTE, [{ allowExcess: false }]);
  });

  it('asks about excess from the cached totals offline, then queues the record', async () => {
    await fillOutput('Worker', 'Zhang Xiuying', '631');
    await setOnline(false);

    await pressButton('Save');
    await pressButton('Record anyway');

    expect(await screen.findByText('Saved on this phone, pending sync')).toBeOnTheScreen();
  });

  it('counts queued output towards the tolerance', async () => {
    await fillOutput('Worker', 'Zhang Xiuying', '400');
    await queueOffline({
      id: 'queued-record-1',
      operation: 'createProductionRecord',
      body: { orderId: 'order-1', workshopId: 'workshop-1', process: 'packing', qty: 400, date: '2027-01-05' },
    });

    await pressButton('Save');

    expect(await screen.findByText(/would total 1,200 pcs/)).toBeOnTheScreen();
  });
});
