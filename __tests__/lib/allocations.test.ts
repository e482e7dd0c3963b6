import Big from 'big.js';

import { allocateInOrder, calculateExchangeGain, sumTypedAmounts } from '@/lib/allocations';

describe('allocateInOrder', () => {
  const entries = [
    { id: 'first', openAmount: '100.10' },
    { id: 'second', openAmount: '50.00' },
    { id: 'third', openAmount: '50.00' },
  ];

  it('fills each entry before the next', () => {
    expect(allocateInOrder(Big('120.30'), entries).map((line) => line.amount)).toEqual(['100.1', '20.2', '']);
  });

  it('leaves an excess unallocated', () => {
    expect(allocateInOrder(Big(500), entries).map((line) => line.amount)).toEqual(['100.1', '50', '50']);
  });
});

describe('sumTypedAmounts', () => {
  it('counts blank and invalid text as zero', () => {
    expect(sumTypedAmounts(['0.1', '0,2', '', 'x']).toFixed()).toBe('0.3');
  });
});

describe('calculateExchangeGain', () => {
  const rates = { paymentRate: Big('7.20'), bookedRate: Big('7.10') };

  it('is a gain when money comes in at a higher rate', () => {
    expect(calculateExchangeGain('cash_in', Big(100), rates, 'CNY').toFixed()).toBe('10');
  });

  it('is a loss when money goes out at a higher rate', () => {
    expect(calculateExchangeGain('cash_out', Big(100), rates, 'CNY').toFixed()).toBe('-10');
  });
});
