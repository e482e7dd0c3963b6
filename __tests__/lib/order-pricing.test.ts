import { applyPricing, calculateOrderTotal, extractPricing } from '@/lib/order-pricing';

function buildLine(colour: string, size: string, unitPrice: string) {
  return { colour, size, qty: 1, unitPrice };
}

describe('extractPricing', () => {
  it('takes the most common price as the unit price', () => {
    const lines = [buildLine('Navy', 'XS', '8'), buildLine('Navy', 'S', '8.50'), buildLine('Navy', 'M', '8.5')];

    expect(extractPricing(lines)).toEqual({
      unitPrice: '8.5',
      sizePrices: [{ size: 'XS', price: '8' }],
      cellPrices: [],
    });
  });

  it('preserves prices that differ between the colours of one size', () => {
    const lines = [buildLine('Navy', 'S', '8'), buildLine('White', 'S', '7'), buildLine('Navy', 'M', '9')];

    expect(applyPricing(lines, extractPricing(lines))).toEqual(lines);
  });
});

describe('applyPricing', () => {
  it('reads a decimal comma', () => {
    const pricing = { unitPrice: '8,5', sizePrices: [], cellPrices: [] };

    expect(applyPricing([{ colour: 'Navy', size: 'S', qty: 1 }], pricing)[0]?.unitPrice).toBe('8.5');
  });
});

describe('calculateOrderTotal', () => {
  it('rounds each line half-up before summing', () => {
    const lines = [buildLine('Navy', 'S', '1.005'), buildLine('Navy', 'M', '1.005')];

    expect(calculateOrderTotal(lines, 'USD').toFixed()).toBe('2.02');
  });
});
