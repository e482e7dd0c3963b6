/** Calendar months, written `YYYY-MM`. */
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export function getPeriod(isoDate: string): string {
  return isoDate.slice(0, 'YYYY-MM'.length);
}

export function shiftPeriod(period: string, monthCount: number): string {
  return format(addMonths(parseISO(period), monthCount), 'yyyy-MM');
}

/** Accepts a period or a date. */
export function getYear(isoValue: string): number {
  return Number(isoValue.slice(0, 'YYYY'.length));
}

export function listYearPeriods(year: number): string[] {
  return Array.from({ length: 12 }, (_, index) => shiftPeriod(`${year}-01`, index));
}
