import { parseISO, startOfMonth, startOfYear } from 'date-fns';

import { countDaysBetween, formatDate, shiftDate, toIsoDate } from './dates';

/** Both dates are included. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export const RANGE_PRESETS = ['today', 'last7Days', 'thisMonth', 'lastMonth', 'thisYear'] as const;
export type RangePreset = (typeof RANGE_PRESETS)[number];

function getMonthToDate(endDate: string): DateRange {
  return { startDate: toIsoDate(startOfMonth(parseISO(endDate))), endDate };
}

export function getTrailingRange(endDate: string, dayCount: number): DateRange {
  return { startDate: shiftDate(endDate, 1 - dayCount), endDate };
}

export function getPresetRange(preset: RangePreset, today: string): DateRange {
  switch (preset) {
    case 'today':
      return getTrailingRange(today, 1);
    case 'last7Days':
      return getTrailingRange(today, 7);
    case 'thisMonth':
      return getMonthToDate(today);
    case 'lastMonth':
      return getMonthToDate(shiftDate(getMonthToDate(today).startDate, -1));
    case 'thisYear':
      return { startDate: toIsoDate(startOfYear(parseISO(today))), endDate: today };
  }
}

export function countRangeDays({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function listRangeDates(range: DateRange): string[] {
  return Array.from({ length: countRangeDays(range) }, (_, index) => shiftDate(range.startDate, index));
}

/** `1 Mar – 15 Mar`, or one date for a single day. */
export function formatDateRange({ startDate, endDate }: DateRange): string {
  return startDate === endDate ? formatDate(startDate) : `${formatDate(startDate)} – ${formatDate(endDate)}`;
}
