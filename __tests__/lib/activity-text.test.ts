import { describeActivity } from '@/lib/activity-text';

describe('describeActivity', () => {
  it('includes the amount when it is readable', () => {
    const { sentence } = describeActivity({
      code: 'order_created',
      params: { qty: 1000, amount: '8500.00', currency: 'USD' },
    });

    expect(sentence).toBe('Created the order for 1,000 pcs, USD 8,500.00');
  });

  it('leaves out a withheld amount', () => {
    const { sentence } = describeActivity({
      code: 'order_created',
      params: { qty: 1000, amount: null, currency: null },
    });

    expect(sentence).toBe('Created the order for 1,000 pcs');
  });

  it('quotes a reason that the sentence lacks', () => {
    const params = { shipmentNo: 'SH-0001', reason: 'Wrong order' };

    expect(describeActivity({ code: 'shipment_voided', params }).quote).toBe('Wrong order');
  });

  it('shows no raw code for a change that this version does not know', () => {
    expect(describeActivity({ code: 'added_by_a_newer_server', params: {} }).sentence).toBe('Updated the order');
  });
});
