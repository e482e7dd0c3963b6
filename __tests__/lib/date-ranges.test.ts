import { getPresetRange, listRangeDates } from '@/lib/date-ranges';

it.each([
  ['today', '2027-01-03', '2027-01-03'],
  ['last7Days', '2026-12-28', '2027-01-03'],
  ['thisMonth', '2027-01-01', '2027-01-03'],
  ['lastMonth', '2026-12-01', '2026-12-31'],
  ['thisYear', '2027-01-01', '2027-01-03'],
] as const)('on 2027-01-03, %s is %s to %s', (preset, startDate, endDate) => {
  expect(getPresetRange(preset, '2027-01-03')).toEqual({ startDate, endDate });
});

it('lists every date of a range, including both bounds', () => {
  expect(listRangeDates({ startDate: '2028-02-28', endDate: '2028-03-01' })).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});
