import {
  calculatePackingTotals,
  countPieces,
  findMismatchedCells,
  listUnpackedLines,
  numberCartons,
  packBySize,
  type PackingRule,
} from '@/lib/packing';
import type { CartonRange } from '@/services/generated';

import { buildCartonRange, buildInvoice } from '../fixtures/trade';

const RULE: PackingRule = {
  piecesPerCarton: 24,
  mixesRemainders: false,
  netKg: '7.2',
  grossKg: '8.4',
  lengthCm: '60',
  widthCm: '40',
  heightCm: '30',
};

function buildItem(size: string, qty: number, colour = 'Navy') {
  return { colour, size, qty };
}

function describeRanges(ranges: CartonRange[]): string[] {
  return ranges.map(
    ({ cartonCount, contents }) =>
      `${cartonCount}: ${contents.map(({ colour, size, qty }) => `${colour} ${size} ${qty}`).join(', ')}`,
  );
}

describe('calculatePackingTotals', () => {
  it('totals 100 cartons of 24', () => {
    expect(calculatePackingTotals([buildCartonRange()])).toEqual({
      cartons: 100,
      totalQty: 2400,
      netKg: '720',
      grossKg: '840',
      cbm: '7.2',
    });
  });
});

describe('numberCartons', () => {
  it('numbers ranges consecutively from 1', () => {
    const ranges = [100, 1, 20].map((cartonCount) => buildCartonRange({ cartonCount }));

    expect(numberCartons(ranges).map((range) => range.firstCartonNo)).toEqual([1, 101, 102]);
  });
});

describe('findMismatchedCells', () => {
  it('names both cells when two sizes are swapped', () => {
    const range = buildCartonRange({ contents: [buildItem('M', 14), buildItem('L', 10)] });

    expect(findMismatchedCells(buildInvoice().lines, [range])).toEqual([
      { colour: 'Navy', size: 'M', invoicedQty: 1000, packedQty: 1400 },
      { colour: 'Navy', size: 'L', invoicedQty: 1400, packedQty: 1000 },
    ]);
  });

  it('names a packed cell that is not invoiced', () => {
    const ranges = [buildCartonRange(), buildCartonRange({ cartonCount: 1, contents: [buildItem('XL', 5)] })];

    expect(findMismatchedCells(buildInvoice().lines, ranges)).toEqual([
      { colour: 'Navy', size: 'XL', invoicedQty: 0, packedQty: 5 },
    ]);
  });
});

describe('listUnpackedLines', () => {
  it('omits over-packed cells', () => {
    const cells = [
      { colour: 'Navy', size: 'M', invoicedQty: 10, packedQty: 14 },
      { colour: 'Navy', size: 'L', invoicedQty: 14, packedQty: 10 },
    ];

    expect(listUnpackedLines(cells)).toEqual([buildItem('L', 4)]);
  });
});

describe('packBySize', () => {
  it('puts the part-filled cartons after the full ones', () => {
    const ranges = packBySize([buildItem('M', 1000), buildItem('L', 48), buildItem('XL', 5)], RULE);

    expect(describeRanges(ranges)).toEqual(['41: Navy M 24', '2: Navy L 24', '1: Navy M 16', '1: Navy XL 5']);
  });

  it('scales the net weight of a part-filled carton and keeps the weight of the empty carton', () => {
    expect(packBySize([buildItem('M', 16)], RULE)).toMatchObject([{ netKg: '4.8', grossKg: '6' }]);
  });

  it('keeps the net weight of one very light piece above zero', () => {
    expect(packBySize([buildItem('M', 1)], { ...RULE, piecesPerCarton: 5000 })).toMatchObject([{ netKg: '0.01' }]);
  });

  it('mixes remainders within a colour only', () => {
    const lines = [buildItem('M', 16), buildItem('M', 3, 'White'), buildItem('L', 10)];

    expect(describeRanges(packBySize(lines, { ...RULE, mixesRemainders: true }))).toEqual([
      '1: Navy M 16, Navy L 8',
      '1: White M 3',
      '1: Navy L 2',
    ]);
  });

  it.each([true, false])(
    'packs 39 sizes exactly and overfills no carton with mixesRemainders %s',
    (mixesRemainders) => {
      const lines = Array.from({ length: 39 }, (_, index) => buildItem(String(index), 1 + index * 37));

      const ranges = packBySize(lines, { ...RULE, mixesRemainders });

      expect(findMismatchedCells(lines, ranges)).toEqual([]);
      expect(Math.max(...ranges.map((range) => countPieces(range.contents)))).toBe(24);
    },
  );
});
