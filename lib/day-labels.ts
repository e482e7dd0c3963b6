import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { t } from 'i18next';

import { countDaysBetween, formatDate, toIsoDate } from './dates';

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
