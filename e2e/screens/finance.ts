import type { ApiUser } from '../support/api';
import { buildRecordRoute } from '../support/routes';
import { captureScreen } from '../support/screens';

function getEntryRoute(query: string, suffix = '') {
  return buildRecordRoute(`/ledger-entries?${query}`, `/finance/entries/{id}${suffix}`);
}

async function getDraftRun(user: ApiUser) {
  return user.get(`/payroll-runs/${(await user.get('/payroll-runs?status=draft')).items[0].id}`);
}

const OVERDUE_RECEIVABLE = 'kind=receivable&status=overdue';
const DEPOSIT = 'kind=cash_in&status=open';

captureScreen('finance', '/finance', { user: 'finance' });
captureScreen('finance-no-permission', '/finance', { user: 'sales' });
captureScreen('finance-new-entry', '/finance', { prepare: (app, t) => app.tapButton(t('finance.add')) });
captureScreen('finance-receivables', '/finance/receivables');
captureScreen('finance-receivables-by-customer', '/finance/receivables', {
  prepare: (app, t) => app.tapTab(t('ledger.receivable.byParty')),
});
captureScreen('finance-payables', '/finance/payables');
captureScreen('finance-receivable', getEntryRoute(OVERDUE_RECEIVABLE));
captureScreen('finance-written-off', getEntryRoute('status=written_off'));
captureScreen('finance-deposit', getEntryRoute(DEPOSIT));
captureScreen('finance-settle', getEntryRoute(OVERDUE_RECEIVABLE, '/settle'));
captureScreen('finance-allocate', getEntryRoute(DEPOSIT, '/allocate'));
captureScreen('finance-payment', '/finance/payments/new?kind=cash_out', {
  height: 1200,
  prepare: async (app, t) => {
    await app.choose(t('finance.supplier'), '桥头纽扣拉链');
    await app.fill(t('payments.cash_out.amount'), '5000');
  },
});
captureScreen('finance-receipt', buildRecordRoute('/orders?search=45001', '/finance/payments/new?orderId={id}'), {
  height: 1100,
});
captureScreen('finance-manual-entry', '/finance/entries/new?kind=receivable', {
  prepare: (app, t) => app.tapButton(t('common.save')),
});
captureScreen('finance-cash-book', '/finance/cash-book');
captureScreen('finance-cash-book-empty', '/finance/cash-book', { user: 'new_company' });
captureScreen('finance-payroll', '/finance/payroll');
captureScreen('finance-payroll-new', '/finance/payroll', { prepare: (app, t) => app.tapButton(t('payroll.add')) });
captureScreen('finance-payroll-run', async (user) => `/finance/payroll/${(await getDraftRun(user)).id}`);
captureScreen('finance-payroll-records', async (user) => {
  const run = await getDraftRun(user);
  return `/finance/payroll/${run.id}/records?workerId=${run.lines[0].workerId}`;
});
captureScreen('finance-costs', '/finance/costs');
captureScreen(
  'finance-cost-sheet',
  async (user) => `/finance/costs/${(await user.get('/cost-sheets?search=MS-0418')).items[0].orderId}`,
  { height: 1200 },
);
captureScreen('finance-cost-item', '/finance/costs/new');
captureScreen('finance-report-ageing', '/finance/reports/ageing');
captureScreen('finance-report-sales', '/finance/reports/sales');
captureScreen('finance-report-shipments', async (user) => {
  const { rows } = await user.get('/reports/sales-by-month');
  return `/finance/reports/shipments?period=${rows.findLast((row: { qty: number }) => row.qty > 0).period}`;
});
captureScreen('finance-report-profit', '/finance/reports/profit');
captureScreen('finance-report-stock', '/finance/reports/stock');
captureScreen('finance-cost-card', buildRecordRoute('/orders?search=45001', '/orders/{id}'), {
  prepare: (app, t) => app.getButton(t('costs.add')).scrollIntoViewIfNeeded(),
});
captureScreen(
  'finance-customer-receivables',
  buildRecordRoute('/parties?search=Maison', '/finance/receivables?partyId={id}'),
);
