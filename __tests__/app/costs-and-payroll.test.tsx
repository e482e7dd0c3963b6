import { screen, waitFor } from '@testing-library/react-native';

import CostSheetScreen from '@/app/(main)/finance/costs/[orderId]';
import NewCostItemScreen from '@/app/(main)/finance/costs/new';
import PayrollRunScreen from '@/app/(main)/finance/payroll/[id]';
import AgeingReportScreen from '@/app/(main)/finance/reports/ageing';
import OrderProfitScreen from '@/app/(main)/finance/reports/profit';
import SalesByMonthScreen from '@/app/(main)/finance/reports/sales';
import StockValueScreen from '@/app/(main)/finance/reports/stock';
import { OrderCostCard } from '@/components/finance/OrderCostCard';
import { buildPage } from '@/dev/fakes/api';
import type { OrderProfitReport, Role, SalesByMonthReport, StockValueReport } from '@/services/generated';

import { buildCostSheet, buildCostSources, buildEntry, buildPayrollRun } from '../fixtures/finance';
import { buildOrder } from '../fixtures/orders';
import {
  api,
  currentRoute,
  fillField,
  pressButton,
  pressText,
  renderScreen,
  renderWithProviders,
} from '../support/render';

describe('order cost card', () => {
  function renderCard(role: Role, sheet = buildCostSheet()) {
    api.respond('GET /cost-sheets/{orderId}', sheet);
    return renderWithProviders(<OrderCostCard order={buildOrder({ id: sheet.orderId, stage: sheet.stage })} />, {
      role,
    });
  }

  it('shows a unit cost of 30.00 for 30,000 on 1,000 shipped pieces', async () => {
    await renderCard('finance');

    expect(await screen.findByText('CNY 30.00')).toBeOnTheScreen();
  });

  it('is labelled provisional until the order has finished shipping', async () => {
    await renderCard('finance', buildCostSheet({ stage: 'in_production', isProvisional: true }));

    expect(await screen.findByText('Provisional')).toBeOnTheScreen();
  });

  it('gives sales the totals without a link to their sources', async () => {
    await renderCard('sales');

    await screen.findByText('30,000.00');

    expect(screen.queryByText('Details')).toBeNull();
  });

  it('lists the customer’s entries without the payables of cost items', async () => {
    api.respond(
      'GET /ledger-entries',
      buildPage([buildEntry(), buildEntry({ id: 'entry-2', entryNo: 'AP-0001', kind: 'payable' })]),
    );

    await renderCard('finance');

    expect(await screen.findByText('AR-0001')).toBeOnTheScreen();
    expect(screen.queryByText('AP-0001')).toBeNull();
  });

  it('requests nothing for a role that lacks it', async () => {
    await renderCard('warehouse');

    expect(api.getRequests('GET /cost-sheets/{orderId}')).toEqual([]);
  });
});

describe('cost sheet', () => {
  it('opens the material behind a source row', async () => {
    api.respond('GET /cost-sheets/{orderId}', buildCostSheet());
    api.respond('GET /cost-sheets/{orderId}/sources', buildCostSources());
    await renderScreen(CostSheetScreen, { params: { orderId: 'order-1' } });

    await pressText('Cotton jersey');

    expect(currentRoute.pathname).toBe('/stock/material-1');
  });

  it('refuses a cost with more decimals than its currency has', async () => {
    await renderScreen(NewCostItemScreen, { params: { orderId: 'order-1' } });

    await fillField('Amount', '10.005');
    await pressButton('Save');

    expect(await screen.findByText('Use at most 2 decimals.')).toBeOnTheScreen();
  });
});

describe('payroll run', () => {
  function renderRun(run = buildPayrollRun()) {
    api.respond('GET /payroll-runs/{id}', run);
    return renderScreen(PayrollRunScreen, { params: { id: run.id } });
  }

  it('opens the records of a worker', async () => {
    await renderRun();

    await pressText('Zhang Xiuying');

    expect(currentRoute).toMatchObject({
      pathname: '/finance/payroll/run-1/records',
      params: { workerId: 'worker-1' },
    });
  });

  it('finds a worker by name', async () => {
    const run = buildPayrollRun();
    const otherLines = run.lines.map((line) => ({ ...line, workerId: 'worker-2', workerName: 'Yang Guilan' }));
    await renderRun({ ...run, lines: [...run.lines, ...otherLines] });

    await fillField('Search', 'yang');

    await waitFor(() => expect(screen.queryByText('Zhang Xiuying')).not.toBeOnTheScreen());
    expect(screen.getByText('Yang Guilan')).toBeOnTheScreen();
  });

  it('asks before approving', async () => {
    await renderRun();

    await pressButton('Approve');

    expect(await screen.findByText('Approve this payroll?')).toBeOnTheScreen();
    expect(api.getRequests('POST /payroll-runs/{id}/approve')).toEqual([]);
  });

  it('pays an approved run', async () => {
    api.respond('POST /payroll-runs/{id}/pay', buildPayrollRun({ status: 'paid' }));
    await renderRun(buildPayrollRun({ status: 'approved', allowedActions: ['pay'] }));

    await pressButton('Pay');
    await pressButton('Confirm');

    expect(await screen.findByText('Wages entered in the cash book')).toBeOnTheScreen();
  });

  it('says why a run has no lines', async () => {
    await renderRun(buildPayrollRun({ lines: [] }));

    expect(await screen.findByText('No output to pay')).toBeOnTheScreen();
  });
});

describe('reports', () => {
  const totals = {
    orderCount: 1,
    provisionalCount: 0,
    revenue: '40000.00',
    totalCost: '30000.00',
    writtenOffAmount: '0.00',
    profit: '10000.00',
    marginPct: '25.0',
  };
  const profitReport: OrderProfitReport = {
    totals,
    months: [{ ...totals, period: '2026-03' }],
    items: [buildCostSheet()],
    nextCursor: null,
  };

  it('shows the role message when the server refuses', async () => {
    api.reject('GET /reports/receivables-ageing', 403, 'role_required', { params: { roles: ['admin', 'finance'] } });
    await renderScreen(AgeingReportScreen, { role: 'buyer' });

    expect(await screen.findByText('Not available for your role')).toBeOnTheScreen();
  });

  it('opens the shipments of a month', async () => {
    const rows = [{ period: '2026-03', shipmentCount: 1, qty: 1000, amount: '40000.00' }];
    api.respond('GET /reports/sales-by-month', {
      totalQty: 1000,
      totalAmount: '40000.00',
      rows,
    } satisfies SalesByMonthReport);
    await renderScreen(SalesByMonthScreen);

    await pressText('Mar 2026');

    expect(currentRoute).toMatchObject({ pathname: '/finance/reports/shipments', params: { period: '2026-03' } });
  });

  it('limits the profit rows to the month whose bar is pressed', async () => {
    api.respond('GET /reports/order-profit', profitReport);
    await renderScreen(OrderProfitScreen);

    await pressButton('March 2026: CNY 10,000.00');

    await waitFor(() => expect(api.getRequests('GET /reports/order-profit').at(-1)?.query.period).toBe('2026-03'));
  });

  it('moves the profit report back by twelve months', async () => {
    api.respond('GET /reports/order-profit', profitReport);
    await renderScreen(OrderProfitScreen);

    await pressButton('Earlier 12 months');

    expect(await screen.findByText('Apr 2024 – Mar 2025')).toBeOnTheScreen();
  });

  it('explains an empty stock report', async () => {
    const report: StockValueReport = { totalAmount: '0', fabricAmount: '0', trimAmount: '0', rows: [] };
    api.respond('GET /reports/stock-value', report);
    await renderScreen(StockValueScreen);

    expect(await screen.findByText('Nothing in stock')).toBeOnTheScreen();
  });
});
