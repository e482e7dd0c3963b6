import { ApiCompany, type ApiUser, getDate } from '../support/api';
import { buildRecordRoute } from '../support/routes';
import { captureScreen } from '../support/screens';

const INVOICES = '/trade-docs?type=invoice&hasMismatch=false';
const PACKING_LISTS = '/trade-docs?type=packing_list&hasMismatch=false';
const MISMATCHES = '/trade-docs?type=packing_list&hasMismatch=true';
const OPEN_CONTRACTS = '/customs-contracts?status=open';
const ORDERS = '/orders?search=45001';

async function createInvoiceChoiceRoute(user: ApiUser) {
  const orderId = (await new ApiCompany(user).createConfirmedOrder()).id;
  for (const qty of [600, 400]) {
    const lines = [{ colour: 'Navy', size: 'M', qty, unitPrice: '10' }];
    await user.post('/trade-docs', { type: 'invoice', orderId, lines });
  }
  return `/trade-docs/new-packing-list?orderId=${orderId}`;
}

async function createPaidCreditRoute(user: ApiUser) {
  const order = await new ApiCompany(user).createConfirmedOrder({ shipDate: getDate(60) });
  const money = { orderId: order.id, amount: '10000', currency: 'CNY' };
  const dates = { latestShipDate: getDate(60), expiry: getDate(81) };
  const { id } = await user.post('/letters-of-credit', { lcNo: 'LC-778', ...money, ...dates });
  await user.post(`/letters-of-credit/${id}/present`, {});
  await user.post(`/letters-of-credit/${id}/pay`, {});
  await user.post('/ledger-entries', { kind: 'cash_in', ...money });
  return `/letters-of-credit/${id}`;
}

captureScreen('print-proforma', buildRecordRoute(ORDERS, '/orders/{id}/proforma'));
captureScreen('print-status-report', buildRecordRoute(ORDERS, '/orders/{id}/status-report'));
captureScreen(
  'print-purchase-order',
  buildRecordRoute('/purchase-orders?status=ordered', '/purchase-orders/{id}/print'),
);
captureScreen('print-mismatch', buildRecordRoute(MISMATCHES, '/trade-docs/{id}/preview'));

captureScreen('trade-docs', '/trade-docs');
captureScreen('trade-docs-empty', '/trade-docs', { user: 'new_company' });
captureScreen('trade-invoice', buildRecordRoute(INVOICES, '/trade-docs/{id}'), { height: 1300 });
captureScreen('trade-invoice-email', buildRecordRoute(INVOICES, '/trade-docs/{id}'), {
  prepare: (app, t) => app.tapButton(t('tradeDocs.email')),
});
captureScreen('trade-invoice-order', '/trade-docs/new-invoice');
captureScreen('trade-invoice-new', buildRecordRoute(ORDERS, '/trade-docs/new-invoice?orderId={id}'), { height: 1300 });
captureScreen('trade-invoice-edit', buildRecordRoute(INVOICES, '/trade-docs/{id}/edit'));
captureScreen('trade-invoice-choice', createInvoiceChoiceRoute, { user: 'new_company' });
captureScreen('trade-packing-list', buildRecordRoute(MISMATCHES, '/trade-docs/{id}'));
captureScreen('trade-packing-list-new', buildRecordRoute(INVOICES, '/trade-docs/new-packing-list?invoiceId={id}'));
captureScreen('trade-packing-list-edit', buildRecordRoute(PACKING_LISTS, '/trade-docs/{id}/edit'));
captureScreen('trade-pack-by-size', buildRecordRoute(MISMATCHES, '/trade-docs/{id}/edit?pack=true'));
captureScreen('trade-carton-range', buildRecordRoute(PACKING_LISTS, '/trade-docs/{id}/edit?range=0'));

captureScreen('credits', '/letters-of-credit');
captureScreen('credit', buildRecordRoute('/letters-of-credit', '/letters-of-credit/{id}'));
captureScreen('credit-new', buildRecordRoute(ORDERS, '/letters-of-credit/new?orderId={id}'));

captureScreen('credit-edit', buildRecordRoute('/letters-of-credit?status=received', '/letters-of-credit/{id}/edit'), {
  height: 1300,
});
captureScreen('credit-paid', createPaidCreditRoute, { user: 'new_company' });

captureScreen('customs-contract-new', '/customs-contracts/new');
captureScreen('customs-contracts', '/customs-contracts');
captureScreen('customs-contract', buildRecordRoute(OPEN_CONTRACTS, '/customs-contracts/{id}'));
captureScreen('customs-entry', buildRecordRoute(OPEN_CONTRACTS, '/customs-contracts/{id}'), {
  prepare: (app, t) => app.tapButton(t('customs.recordEntry')),
});
captureScreen('customs-write-off-refused', buildRecordRoute(OPEN_CONTRACTS, '/customs-contracts/{id}'), {
  prepare: (app, t) => app.tapButton(t('customs.writeOff')),
});
captureScreen('customs-contract-edit', buildRecordRoute(OPEN_CONTRACTS, '/customs-contracts/{id}/edit'), {
  height: 1300,
});

captureScreen('trade-order-documents', buildRecordRoute('/orders?search=MA-2402', '/orders/{id}?tab=shipping'), {
  height: 1300,
});
captureScreen('trade-order-credit', buildRecordRoute('/orders?search=MS-0561', '/orders/{id}?tab=shipping'), {
  height: 1300,
});
