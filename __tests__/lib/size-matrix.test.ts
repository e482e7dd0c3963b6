import { appendDigits, distributeByRatio, fillByRatio, listCommonRatios, MAX_CELL_QTY } from '@/lib/size-matrix';

describe('distributeByRatio', () => {
  it('gives the remaining pieces to the largest remainders', () => {
    expect(distributeByRatio(10_000, [1, 2, 2, 1])).toEqual([1667, 3333, 3333, 1667]);
  });

  it('prefers the earlier of equal remainders', () => {
    expect(distributeByRatio(10, [1, 1, 1])).toEqual([4, 3, 3]);
  });

  it('gives nothing to a weight of zero', () => {
    expect(distributeByRatio(7, [0, 1, 1])).toEqual([0, 4, 3]);
  });

  it('returns zeros when every weight is zero', () => {
    expect(distributeByRatio(7, [0, 0])).toEqual([0, 0]);
  });
});

describe('fillByRatio', () => {
  it('splits the total between colours, then between sizes', () => {
    const lines = fillByRatio({ colours: ['Navy', 'White'], sizes: ['S', 'M'] }, 601, [1, 2]);

    expect(lines.map((line) => line.qty)).toEqual([100, 201, 100, 200]);
  });
});

describe('listCommonRatios', () => {
  it('omits ratios that are equal for the size count', () => {
    expect(listCommonRatios(4)).toEqual([
      [1, 2, 2, 1],
      [1, 1, 1, 1],
    ]);
  });
});

describe('appendDigits', () => {
  it('ignores digits that exceed the maximum', () => {
    expect(appendDigits(MAX_CELL_QTY, '0')).toBe(MAX_CELL_QTY);
  });
});
