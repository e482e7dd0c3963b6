import { screen } from '@testing-library/react-native';

import FinanceScreen from '@/app/(main)/(tabs)/finance';
import CashBookScreen from '@/app/(main)/finance/cash-book';
import LedgerEntryScreen from '@/app/(main)/finance/entries/[id]';
import AllocatePaymentScreen from '@/app/(main)/finance/entries/[id]/allocate';
import SettleEntryScreen from '@/app/(main)/finance/entries/[id]/settle';
import NewLedgerEntryScreen from '@/app/(main)/finance/entries/new';
import NewPaymentScreen from '@/app/(main)/finance/payments/new';
import ReceivablesScreen from '@/app/(main)/finance/receivables';
import { buildPage } from '@/dev/fakes/api';
import type { LedgerEntryRead } from '@/services/generated';

import { buildParty } from '../fixtures/base-data';
import { buildDeposit, buildEntry, buildFinanceSummary } from '../fixtures/finance';
import { api, currentRoute, fillField, pressButton, pressText, renderScreen, setOnline } from '../support/render';
import { waitForRequestBody } from '../support/requests';
import { buildOrder } from '../fixtures/orders';

const OPEN_ENTRIES = [buildEntry(), buildEntry({ id: 'entry-2', entryNo: 'AR-0002' })];

function renderEntryScreen(Screen: React.ComponentType, entry: LedgerEntryRead) {
  api.respond('GET /ledger-entries/{id}', entry);
  return renderScreen(Screen, { params: { id: entry.id } });
}

beforeEach(() => {
  api.respond('GET /parties', buildPage([buildParty({ id: 'party-1', currency: 'CNY' })]));
  api.respond('GET /ledger-entries', buildPage(OPEN_ENTRIES));
  api.respond('POST /ledger-entries', buildDeposit(), 201);
});

describe('Finance tab', () => {
  it('tells other roles who has it, without requesting figures', async () => {
    await renderScreen(FinanceScreen, { role: 'sales' });

    expect(screen.getByText('Available to: Administrator, Accountant.')).toBeOnTheScreen();
    expect(api.getRequests('GET /reports/finance-summary')).toEqual([]);
  });

  it('shows what customers owe', async () => {
    api.respond('GET /reports/finance-summary', buildFinanceSummary());
    await renderScreen(FinanceScreen, { role: 'finance' });

    expect(await screen.findByText('CNY 1,284,500.00')).toBeOnTheScreen();
  });

  it('opens the receivables of an ageing bar', async () => {
    api.respond('GET /reports/finance-summary', buildFinanceSummary());
    await renderScreen(FinanceScreen);

    await pressButton('1–30 days: CNY 412,300.00');

    expect(currentRoute).toMatchObject({ pathname: '/finance/receivables', params: { bucket: 'days_1_30' } });
  });

  it('keeps the shortcuts when the summary fails to load', async () => {
    api.timeOut('GET /reports/finance-summary');
    await renderScreen(FinanceScreen);

    await screen.findByText('Could not load this');

    expect(screen.getByText('Cash book')).toBeOnTheScreen();
  });
});

describe('receivables', () => {
  it('marks an overdue entry with its days', async () => {
    api.respond('GET /ledger-entries', buildPage([buildEntry({ status: 'overdue', overdueDays: 14 })]));
    await renderScreen(ReceivablesScreen);

    expect(await screen.findByText('14 days overdue')).toBeOnTheScreen();
  });

  it('offers a manual entry when nothing is open', async () => {
    api.respond('GET /ledger-entries', buildPage([]));
    await renderScreen(ReceivablesScreen);

    await screen.findByText('No open receivables');
    await pressButton('New receivable');

    expect(currentRoute.pathname).toBe('/finance/entries/new');
  });

  it('requires a rate for a manual entry in a foreign currency', async () => {
    api.respond('GET /parties', buildPage([buildParty({ currency: 'USD' })]));
    await renderScreen(NewLedgerEntryScreen);
    await pressButton('Customer');
    await pressText('Nordvik Apparel');
    await fillField('Amount', '100');

    await pressButton('Save');

    expect(await screen.findByText('This is required.')).toBeOnTheScreen();
  });
});

describe('entry', () => {
  it('offers no action that the server does not allow', async () => {
    await renderEntryScreen(LedgerEntryScreen, buildEntry({ status: 'settled', allowedActions: [] }));

    await screen.findByText('Nordvik Apparel');

    expect(screen.queryByRole('button', { name: /Record money in|More actions/ })).toBeNull();
  });

  it('writes off with a reason', async () => {
    api.respond('POST /ledger-entries/{id}/write-off', buildEntry());
    await renderEntryScreen(LedgerEntryScreen, buildEntry());
    await pressButton('More actions');
    await pressText('Write off');

    await fillField('Reason', 'Quality claim');
    await pressButton('Write off');

    expect(await waitForRequestBody('POST /ledger-entries/{id}/write-off')).toEqual({ reason: 'Quality claim' });
  });
});

describe('settling one entry', () => {
  it('allocates the amount received together with the bank charge', async () => {
    await renderEntryScreen(SettleEntryScreen, buildEntry());

    await fillField('Amount received', '965');
    await fillField('Bank charge', '35');
    await pressButton('Save');

    expect(await waitForRequestBody('POST /ledger-entries')).toMatchObject({
      amount: '965',
      bankCharge: '35',
      allocations: [{ entryId: 'entry-1', amount: '1000' }],
    });
  });

  it('previews the exchange gain', async () => {
    await renderEntryScreen(
      SettleEntryScreen,
      buildEntry({ currency: 'USD', exchangeRate: '7.10', openAmount: '100' }),
    );

    await fillField('Exchange rate', '7.20');

    expect(screen.getByText('CNY 10.00')).toBeOnTheScreen();
  });

  it('refuses a refund above the deposit', async () => {
    await renderEntryScreen(SettleEntryScreen, buildDeposit());

    await fillField('Amount paid', '1000.01');
    await pressButton('Save');

    expect(await screen.findByText('Enter at most 1,000.')).toBeOnTheScreen();
  });
});

describe('payment form', () => {
  async function enterReceipt(amount: string) {
    await renderScreen(NewPaymentScreen, { params: { kind: 'cash_in' } });
    await pressButton('Customer');
    await pressText('Nordvik Apparel');
    await fillField('Amount received', amount);
    await screen.findByLabelText('Allocate to AR-0001');
  }

  it('allocates to the oldest entry first', async () => {
    await enterReceipt('1500');

    expect(screen.getByLabelText('Allocate to AR-0001')).toHaveDisplayValue('1000');
    expect(screen.getByLabelText('Allocate to AR-0002')).toHaveDisplayValue('500');
  });

  it('offers the customer’s open total as the amount', async () => {
    await enterReceipt('');

    await pressButton('Open CNY 2,000.00');

    expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('2000');
  });

  it('says that a payment on an order with no open entry is its deposit', async () => {
    api.respond('GET /orders/{id}', buildOrder());
    api.respond('GET /ledger-entries', buildPage([]));

    await renderScreen(NewPaymentScreen, { params: { orderId: 'order-1' } });

    expect(await screen.findByText(/held as its deposit/)).toBeOnTheScreen();
  });

  it('sends the allocation that the user typed', async () => {
    await enterReceipt('800');

    await fillField('Allocate to AR-0001', '');
    await fillField('Allocate to AR-0002', '800');
    await pressButton('Save');

    expect(await waitForRequestBody('POST /ledger-entries')).toMatchObject({
      allocations: [{ entryId: 'entry-2', amount: '800' }],
    });
  });

  it('refuses allocations above the payment', async () => {
    await enterReceipt('800');

    await fillField('Allocate to AR-0002', '100');
    await pressButton('Save');

    expect(await screen.findByText('The allocations are 100 more than the payment.')).toBeOnTheScreen();
  });

  it('shows the refusal when another payment has settled the entry', async () => {
    const params = { documentNo: 'AR-0001', currency: 'CNY', openAmount: '400.00' };
    api.reject('POST /ledger-entries', 422, 'allocation_exceeds_open_amount', { params });
    await enterReceipt('800');

    await pressButton('Save');

    expect(await screen.findByText('AR-0001 has only CNY 400.00 open.')).toBeOnTheScreen();
  });

  it('reports the missing customer together with the missing amount', async () => {
    await renderScreen(NewPaymentScreen, { params: { kind: 'cash_in' } });

    await pressButton('Save');

    expect(await screen.findAllByText('This is required.')).toHaveLength(2);
  });

  it('queues an expense while offline and sends it on reconnect', async () => {
    await renderScreen(NewPaymentScreen, { params: { kind: 'cash_out', category: 'rent' } });
    await setOnline(false);
    await fillField('Amount paid', '18000');
    await pressButton('Save');

    await setOnline(true);

    expect(await waitForRequestBody('POST /ledger-entries')).toMatchObject({
      kind: 'cash_out',
      category: 'rent',
      amount: '18000',
    });
  });
});

describe('allocating a deposit', () => {
  it('sends the open amount that it showed', async () => {
    api.respond('POST /ledger-entries/{id}/allocate', buildDeposit());
    await renderEntryScreen(AllocatePaymentScreen, buildDeposit());

    await pressButton('Allocate');

    expect(await waitForRequestBody('POST /ledger-entries/{id}/allocate')).toEqual({
      expectedOpenAmount: '1000.00',
      allocations: [{ entryId: 'entry-1', amount: '1000' }],
    });
  });
});

describe('cash book', () => {
  it('shows the running balance under each payment', async () => {
    api.respond('GET /cash-book', buildPage([{ ...buildDeposit(), balance: '7500.00' }]));
    await renderScreen(CashBookScreen);

    expect(await screen.findByText('7,500.00')).toBeOnTheScreen();
  });

  it('asks for the opening balance when empty', async () => {
    api.respond('GET /cash-book', buildPage([]));
    await renderScreen(CashBookScreen);

    await pressButton('Enter opening balance');

    expect(currentRoute.params).toMatchObject({ kind: 'cash_in', category: 'opening_balance' });
  });
});
