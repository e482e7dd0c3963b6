import { t } from 'i18next';

import { formatPeriod } from '@/lib/dates';

/** Formats a `YYYY-MM` period as `Sep 2026`, for table cells and range labels. */
export function formatShortPeriod(period: string): string {
  return t('reports.shortPeriod', { month: formatPeriod(period, 'shortMonth'), year: formatPeriod(period, 'year') });
}
