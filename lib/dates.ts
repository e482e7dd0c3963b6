/** Calendar dates are `YYYY-MM-DD` strings, as in the API. Formats follow the interface language. */
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

export function toIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

const dateFormatsByTimeZone = new Map<string, Intl.DateTimeFormat>();

/** Cached, because list rows ask for today on every render and the constructor is slow on Hermes. */
function getDateFormat(timeZone: string): Intl.DateTimeFormat {
  let dateFormat = dateFormatsByTimeZone.get(timeZone);
  if (!dateFormat) {
    dateFormat = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
    dateFormatsByTimeZone.set(timeZone, dateFormat);
  }
  return dateFormat;
}

export function getTodayInTimeZone(timeZone: string): string {
  const [month, day, year] = getDateFormat(timeZone).format(new Date()).split('/');
  return `${year}-${month}-${day}`;
}

export function shiftDate(isoDate: string, dayCount: number): string {
  return toIsoDate(addDays(parseISO(isoDate), dayCount));
}

/** Positive when `toDate` is after `fromDate`. */
export function countDaysBetween(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** `15 Mar`, with the year when it is not the current one. Accepts a date or a timestamp. */
export function formatDate(isoValue: string): string {
  const date = parseISO(isoValue);
  return isThisYear(date) ? format(date, t('formats.day')) : formatFullDate(isoValue);
}

/** `15 Mar 2027` */
export function formatFullDate(isoValue: string): string {
  return format(parseISO(isoValue), t('formats.fullDate'));
}

/** `09:12` for today, otherwise `15 Mar 09:12`. */
export function formatTimestamp(isoTimestamp: string): string {
  const time = formatClockTime(isoTimestamp);
  return isToday(parseISO(isoTimestamp)) ? time : `${formatDate(isoTimestamp)} ${time}`;
}

/** Formats a `YYYY-MM` period as `March 2027`, `March`, `Mar` or `2027`. */
export function formatPeriod(
  period: string,
  style: 'monthAndYear' | 'month' | 'shortMonth' | 'year' = 'monthAndYear',
): string {
  return format(parseISO(period), t(`formats.${style}`));
}

/** "Today", "Yesterday" or the date. */
export function formatDayLabel(isoDate: string, today: string): string {
  const dayCount = countDaysBetween(isoDate, today);
  if (dayCount === 0) return t('common.today');
  return dayCount === 1 ? t('common.yesterday') : formatDate(isoDate);
}

/** The day label of a timestamp, in the phone's time zone like `formatClockTime`. */
export function formatTimestampDay(isoTimestamp: string): string {
  return formatDayLabel(toIsoDate(parseISO(isoTimestamp)), toIsoDate(new Date()));
}

/** `09:12` */
export function formatClockTime(isoTimestamp: string): string {
  return format(parseISO(isoTimestamp), 'HH:mm');
}
