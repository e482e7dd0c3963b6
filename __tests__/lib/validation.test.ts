import { decimal, integer, optional } from '@/lib/validation';

describe('number schemas', () => {
  it.each([
    [decimal(), '1.00001', 'Use at most 4 decimals.'],
    [decimal({ positive: true }), '0', 'Enter a number above 0.'],
    [decimal({ max: 100 }), '100.5', 'Enter at most 100.'],
    [integer(), '1.5', 'Enter a whole number.'],
    [integer(), ' ', 'This is required.'],
  ])('explains invalid input %#', (schema, text, expectedMessage) => {
    expect(schema.safeParse(text).error?.issues[0]?.message).toBe(expectedMessage);
  });

  it('converts blank optional text to null', () => {
    expect(optional(decimal()).parse(' ')).toBeNull();
  });
});
