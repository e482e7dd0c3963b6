import {
  calculateTotalAmount,
  convertBasePrice,
  findLastDeliveryDate,
  subtractPendingReceipts,
} from '@/lib/purchase-orders';

import { buildPurchaseLine, buildPurchaseOrder } from '../fixtures/purchasing';

describe('calculateTotalAmount', () => {
  it('rounds each line before summing', () => {
    const line = { qty: '1', price: '1.005' };

    expect(calculateTotalAmount([line, line], 'CNY').toFixed()).toBe('2.02');
  });

  it('counts an unfinished line as zero', () => {
    expect(calculateTotalAmount([{ qty: '', price: '5' }], 'CNY').toFixed()).toBe('0');
  });
});

describe('convertBasePrice', () => {
  it('divides by the rate and keeps four decimals', () => {
    expect(convertBasePrice('10', '7.1')).toBe('1.4085');
  });

  it.each(['', '0'])('returns no price for the rate "%s"', (exchangeRate) => {
    expect(convertBasePrice('10', exchangeRate)).toBe('');
  });
});

describe('findLastDeliveryDate', () => {
  it('returns the latest date among placed purchase orders that still owe the material', () => {
    const purchaseOrders = [
      buildPurchaseOrder({ status: 'ordered', expectedDate: '2027-02-10' }),
      buildPurchaseOrder({ status: 'ordered', expectedDate: '2027-02-01' }),
      buildPurchaseOrder({ status: 'draft', expectedDate: '2027-03-01' }),
      buildPurchaseOrder({
        status: 'partly_received',
        expectedDate: '2027-03-01',
        lines: [buildPurchaseLine({ unreceivedQty: '0' })],
      }),
    ];

    expect(findLastDeliveryDate(purchaseOrders, 'material-1')).toBe('2027-02-10');
  });
});

describe('subtractPendingReceipts', () => {
  it('lowers what is left to receive, but not below zero', () => {
    const line = buildPurchaseLine({ unreceivedQty: '60', receivableQty: '70' });

    expect(subtractPendingReceipts([line], [{ lines: [{ materialId: line.materialId, qty: '65' }] }])).toMatchObject([
      { unreceivedQty: '0', receivableQty: '5' },
    ]);
  });
});
