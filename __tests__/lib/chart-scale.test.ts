import { calculateAxisTicks } from '@/lib/chart-scale';

describe('calculateAxisTicks', () => {
  it.each([
    [[1_800_000], [0, 1_000_000, 2_000_000]],
    [
      [-40, 90],
      [-50, 0, 50, 100],
    ],
    [[0], [0, 1]],
  ])('spans %j with round values', (values, expected) => {
    expect(calculateAxisTicks(values)).toEqual(expected);
  });
});
