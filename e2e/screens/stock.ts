import type { ApiUser } from '../support/api';
import { findFirstId } from '../support/routes';
import { captureScreen } from '../support/screens';

function findMaterialId(user: ApiUser, code: string) {
  return findFirstId(user, `/stock?search=${code}`);
}

function findOrderId(user: ApiUser, customerPoNo: string) {
  return findFirstId(user, `/orders?search=${customerPoNo}`);
}

const getItemRoute = (code: string) => async (user: ApiUser) => `/stock/${await findMaterialId(user, code)}`;
const getFormRoute = (form: string, code: string, customerPoNo?: string) => async (user: ApiUser) => {
  const orderId = customerPoNo ? await findOrderId(user, customerPoNo) : '';
  return `/stock/${form}?materialId=${await findMaterialId(user, code)}&orderId=${orderId}`;
};

captureScreen('stock-list', '/supply?segment=stock', { user: 'warehouse' });
captureScreen('stock-list-empty', '/supply?segment=stock', { user: 'new_company' });
captureScreen('stock-item', getItemRoute('F-1050'), { height: 1100 });
captureScreen('stock-item-on-order', getItemRoute('T-2207'), { height: 1100 });
captureScreen('stock-item-movement', getItemRoute('F-1050'), { prepare: (app) => app.tapText('样衣间领用') });
captureScreen('stock-issue', getFormRoute('issue', 'T-2210', 'HK-1302'), {
  prepare: (app, t) => app.fill(t('stock.qty'), '5000'),
});
captureScreen('stock-issue-demands', getFormRoute('issue', 'T-2207'));
captureScreen('stock-receive-on-order', getFormRoute('receive', 'T-2207'));
captureScreen('stock-receive', getFormRoute('receive', 'F-2001'), {
  prepare: (app, t) => app.fill(t('stock.qty'), '120.5'),
});
captureScreen('stock-return', getFormRoute('return', 'F-1001', '45001'));
captureScreen('stock-adjust', getFormRoute('adjust', 'T-2101'), {
  prepare: (app, t) => app.fill(t('stock.adjust.countedQty'), '5800'),
});
captureScreen('stock-issue-order', async (user) => `/stock/issue-order?orderId=${await findOrderId(user, 'HK-1302')}`);
captureScreen('stock-issue-order-choice', '/stock/issue-order');
captureScreen('stock-report', '/stock/report');
captureScreen('stock-report-period', '/stock/report', {
  prepare: (app, t) => app.tapButton(t('dateRanges.thisMonth')),
});
