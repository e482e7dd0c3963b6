import { listCalendarWeeks } from '@/lib/calendar';

it('starts each week on Monday', () => {
  expect(listCalendarWeeks('2027-01')[0]).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});

it('includes the last day of a month that spans six weeks', () => {
  expect(listCalendarWeeks('2027-05')[5]?.[0]).toBe('2027-05-31');
});
