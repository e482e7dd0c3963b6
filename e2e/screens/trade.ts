import type { ApiUser } from '../support/api';
import { captureScreen } from '../support/screens';

async function findFirst(user: ApiUser, url: string) {
  return (await user.get(url)).items[0];
}

function routeTo(listUrl: string, buildRoute: (id: string) => string) {
  return async (user: ApiUser) => buildRoute((await findFirst(user, listUrl)).id);
}

const INVOICES = '/trade-docs?type=invoice&hasMismatch=false';
const PACKING_LISTS = '/trade-docs?type=packing_list&hasMismatch=false';
const MISMATCHES = '/trade-docs?type=packing_list&hasMismatch=true';
const OPEN_CONTRACTS = '/customs-contracts?status=open';
const ORDERS = '/orders?search=45001';

captureScreen(
  'print-proforma',
  routeTo(ORDERS, (id) => `/orders/${id}/proforma`),
);
captureScreen(
  'print-status-report',
  routeTo(ORDERS, (id) => `/orders/${id}/status-report`),
);
captureScreen(
  'print-purchase-order',
  routeTo('/purchase-orders?status=ordered', (id) => `/purchase-orders/${id}/print`),
);
captureScreen(
  'print-mismatch',
  routeTo(MISMATCHES, (id) => `/trade-docs/${id}/preview`),
);

captureScreen('trade-docs', '/trade-docs');
captureScreen('trade-docs-empty', '/trade-docs', { user: 'new_company' });
captureScreen(
  'trade-invoice',
  routeTo(INVOICES, (id) => `/trade-docs/${id}`),
  { height: 1300 },
);
captureScreen(
  'trade-invoice-email',
  routeTo(INVOICES, (id) => `/trade-docs/${id}`),
  { prepare: (app, t) => app.tapButton(t('tradeDocs.email')) },
);
captureScreen('trade-invoice-order', '/trade-docs/new-invoice');
captureScreen(
  'trade-invoice-new',
  routeTo(ORDERS, (id) => `/trade-docs/new-invoice?orderId=${id}`),
  { height: 1300 },
);
captureScreen(
  'trade-packing-list',
  routeTo(MISMATCHES, (id) => `/trade-docs/${id}`),
);
captureScreen(
  'trade-packing-list-new',
  routeTo(INVOICES, (id) => `/trade-docs/new-packing-list?invoiceId=${id}`),
);
captureScreen(
  'trade-packing-list-edit',
  routeTo(PACKING_LISTS, (id) => `/trade-docs/${id}/edit`),
);
captureScreen(
  'trade-pack-by-size',
  routeTo(MISMATCHES, (id) => `/trade-docs/${id}/edit?pack=true`),
);
captureScreen(
  'trade-carton-range',
  routeTo(PACKING_LISTS, (id) => `/trade-docs/${id}/edit?range=0`),
);

captureScreen('credits', '/letters-of-credit');
captureScreen(
  'credit',
  routeTo('/letters-of-credit', (id) => `/letters-of-credit/${id}`),
);
captureScreen(
  'credit-new',
  routeTo(ORDERS, (id) => `/letters-of-credit/new?orderId=${id}`),
);

captureScreen('customs-contracts', '/customs-contracts');
captureScreen(
  'customs-contract',
  routeTo(OPEN_CONTRACTS, (id) => `/customs-contracts/${id}`),
);
captureScreen(
  'customs-entry',
  routeTo(OPEN_CONTRACTS, (id) => `/customs-contracts/${id}`),
  { prepare: (app, t) => app.tapButton(t('customs.recordEntry')) },
);
captureScreen(
  'customs-write-off-refused',
  routeTo(OPEN_CONTRACTS, (id) => `/customs-contracts/${id}`),
  { prepare: (app, t) => app.tapButton(t('customs.writeOff')) },
);
captureScreen(
  'customs-contract-edit',
  routeTo(OPEN_CONTRACTS, (id) => `/customs-contracts/${id}/edit`),
  { height: 1300 },
);

captureScreen(
  'trade-order-documents',
  routeTo('/orders?search=MA-2402', (id) => `/orders/${id}?tab=shipping`),
  { height: 1300 },
);
captureScreen(
  'trade-order-credit',
  routeTo('/orders?search=MS-0561', (id) => `/orders/${id}?tab=shipping`),
  { height: 1300 },
);
