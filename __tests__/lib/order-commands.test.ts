import { listOrderCommands, selectBarCommands } from '@/lib/order-commands';

import { buildApprovalSummary, buildOrder } from '../fixtures/orders';

describe('listOrderCommands', () => {
  it('offers a warehouse clerk no document with prices', () => {
    expect(listOrderCommands(buildOrder({ allowedActions: [] }), 'warehouse')).toEqual([
      'status_report',
      'assign_task',
    ]);
  });
});

describe('selectBarCommands', () => {
  it('leads with the shipment of an open order', () => {
    expect(selectBarCommands(listOrderCommands(buildOrder(), 'sales'))).toEqual({
      primary: 'record_shipment',
      secondary: 'amend',
    });
  });

  it('leads with the output record for a production supervisor', () => {
    const commands = listOrderCommands(buildOrder({ allowedActions: [] }), 'production');

    expect(selectBarCommands(commands).primary).toBe('record_output');
  });

  it('leads with the review for an approver', () => {
    const order = buildOrder({ stage: 'pending_approval', approval: buildApprovalSummary(), allowedActions: [] });

    expect(selectBarCommands(listOrderCommands(order, 'admin')).primary).toBe('review');
  });

  it('does not show one command twice', () => {
    expect(selectBarCommands(['repeat'])).toEqual({ primary: 'repeat', secondary: undefined });
  });
});
