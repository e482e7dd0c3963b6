import { formatMoney, formatNumber, formatPrice, parseDecimalInput } from '@/lib/numbers';

describe('formatting', () => {
  it('keeps every digit of an amount that a float cannot hold', () => {
    expect(formatMoney('90071992547409.93', 'USD')).toBe('USD 90,071,992,547,409.93');
  });

  it('uses the minor unit of the currency', () => {
    expect(formatMoney('1500.5', 'JPY')).toBe('JPY 1,501');
  });

  it.each([
    ['8.5', 'USD 8.50'],
    ['1.005', 'USD 1.005'],
  ])('formats the price %s as %s', (price, expected) => {
    expect(formatPrice(price, 'USD')).toBe(expected);
  });

  it('groups a negative quantity and drops trailing zeros', () => {
    expect(formatNumber('-1260.5000')).toBe('-1,260.5');
  });
});

describe('parseDecimalInput', () => {
  it.each([
    ['1,2', '1.2'],
    ['.5', '0.5'],
    ['0,125', '0.125'],
    [' 12. ', '12'],
  ])('reads %p as %s', (text, expected) => {
    expect(parseDecimalInput(text)?.toFixed()).toBe(expected);
  });

  it.each(['', '1,200', '1.2.3', '-1', '1e3', 'abc'])('rejects %p', (text) => {
    expect(parseDecimalInput(text)).toBeNull();
  });
});
