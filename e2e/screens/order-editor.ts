import type { TFunction } from 'i18next';

import type { ApprovalRead } from '../../services/generated';
import type { ApiUser } from '../support/api';
import type { App } from '../support/app';
import { buildOrderRoute, buildRecordRoute, findOrderId } from '../support/routes';
import { captureScreen } from '../support/screens';

function buildApprovalRoute(entityType: ApprovalRead['entityType']) {
  return async (user: ApiUser) => {
    const approvals: ApprovalRead[] = (await user.get('/approvals?limit=200')).items;
    return `/approvals/${approvals.find((approval) => approval.entityType === entityType)?.id}`;
  };
}

const getJacketRoute = buildRecordRoute('/samples?search=K2710', '/orders/new?sampleId={id}');

async function openQuantitiesStep(app: App, t: TFunction) {
  await app.tapButton(t('orderEditor.leadDays', { dayCount: 90 }));
  await app.tapButton(t('common.next'));
}

async function getRepeatRoute(user: ApiUser) {
  return `/orders/new?repeatOfId=${await findOrderId(user, '45001')}`;
}

captureScreen('order-editor-1-blank', '/orders/new');
captureScreen('order-editor-1-style', getJacketRoute, { user: 'sales' });
captureScreen('order-editor-1-calendar', getJacketRoute, {
  prepare: (app, t) => app.tapButton(t('orderEditor.shipDate')),
});
captureScreen('order-editor-1-calendar-year', getJacketRoute, {
  prepare: async (app, t) => {
    await app.tapButton(t('orderEditor.shipDate'));
    await app.tap(app.getSheet().getByRole('button', { expanded: false }));
  },
});
captureScreen('order-editor-1-draft', buildOrderRoute('MS-0590', '/edit'));
captureScreen('order-editor-no-permission', '/orders/new', { user: 'warehouse' });
captureScreen('order-editor-1-repeat', getRepeatRoute);
captureScreen('order-editor-2-keypad', getRepeatRoute, {
  prepare: async (app, t) => {
    await openQuantitiesStep(app, t);
    await app.tapButton(/ L$/);
  },
});
captureScreen('order-editor-2-quantities', getJacketRoute, { prepare: openQuantitiesStep });
captureScreen('order-editor-2-ratio', getJacketRoute, {
  prepare: async (app, t) => {
    await openQuantitiesStep(app, t);
    await app.tapButton(t('sizeMatrix.ratioFill'));
    await app.fill(t('sizeMatrix.totalPieces'), '10000');
  },
});
captureScreen('order-editor-2-size-prices', getRepeatRoute, {
  prepare: async (app, t) => {
    await openQuantitiesStep(app, t);
    await app.tapText(t('orderEditor.pricesBySize'));
    await app.fill('XL', '9.20');
  },
});
captureScreen('order-editor-3-terms', getJacketRoute, {
  height: 1000,
  prepare: async (app, t) => {
    await openQuantitiesStep(app, t);
    await app.tapButton(t('sizeMatrix.ratioFill'));
    await app.fill(t('sizeMatrix.totalPieces'), '10000');
    await app.tapButton(t('sizeMatrix.fill'));
    await app.fill(t('orderEditor.unitPrice'), '12.40');
    await app.tapButton(t('common.next'));
  },
});
captureScreen('order-editor-details', buildOrderRoute('45001', '/details'));
captureScreen('order-editor-bom', buildOrderRoute('45001', '/bom'));
captureScreen('order-editor-locked', buildOrderRoute('45001', '/edit'));
captureScreen('amendment-new', buildOrderRoute('MA-2402', '/amend'), {
  prepare: async (app, t) => {
    await app.tapButton(/ M$/);
    for (const key of ['2', '00', t('sizeMatrix.nextCell'), '1', '5', '00', t('sizeMatrix.hideKeypad')])
      await app.tapButton(key);
  },
});
captureScreen('amendment-history', buildOrderRoute('45077', '/amendments'));
captureScreen('approvals', '/approvals', { prepare: (app, t) => app.tapTab(t('approvals.views.all')) });
captureScreen('approvals-empty', '/approvals', { user: 'new_company' });
captureScreen('approval-order', buildApprovalRoute('order'));
captureScreen('approval-rejection', buildApprovalRoute('order'), {
  prepare: (app, t) => app.tapButton(t('approvals.reject')),
});
captureScreen('approval-amendment', buildApprovalRoute('amendment'));
captureScreen('approval-purchase-order', buildApprovalRoute('purchase_order'));
captureScreen('approval-no-approver', '/approvals/no-approver', { user: 'new_company' });
