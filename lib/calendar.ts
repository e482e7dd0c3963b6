import { addDays } from 'date-fns/addDays';
import { isSameMonth } from 'date-fns/isSameMonth';
import { parseISO } from 'date-fns/parseISO';
import { startOfWeek } from 'date-fns/startOfWeek';

import { toIsoDate } from './dates';

/** The range of dates that the server accepts. */
export const MIN_DATE = '2000-01-01';
export const MAX_DATE = '2099-12-31';

export const WEEKDAYS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;

// The most that a month can span. A constant count keeps the calendar's height the same in every month.
export const WEEK_COUNT = 6;

/** Lists the dates of a `YYYY-MM` period in weeks from Monday. Days of the adjacent months are null. */
export function listCalendarWeeks(period: string): (string | null)[][] {
  const month = parseISO(period);
  const firstMonday = startOfWeek(month, { weekStartsOn: 1 });
  return Array.from({ length: WEEK_COUNT }, (_, weekIndex) =>
    WEEKDAYS.map((_weekday, dayIndex) => {
      const date = addDays(firstMonday, weekIndex * WEEKDAYS.length + dayIndex);
      return isSameMonth(date, month) ? toIsoDate(date) : null;
    }),
  );
}

/** Works on dates and on periods, because both sort as text. */
export function clampDate(value: string, min: string, max: string): string {
  if (value < min) return min;
  return value > max ? max : value;
}
