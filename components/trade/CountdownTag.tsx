import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/common/StatusTag';
import { useToday } from '@/hooks/useAccount';
import { countDaysBetween } from '@/lib/dates';

/** The days until `date`. It turns to the warning tone within `warningDays`, when the deadline's alert is raised. */
export function CountdownTag({ date, warningDays }: { date: string; warningDays: number }) {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(useToday(), date);
  if (dayCount < 0) return <StatusTag tone="danger" label={t('countdown.daysAgo', { count: -dayCount })} />;
  if (dayCount === 0) return <StatusTag tone="danger" label={t('countdown.today')} />;
  return (
    <StatusTag
      tone={dayCount <= warningDays ? 'warning' : 'neutral'}
      label={t('countdown.daysLeft', { count: dayCount })}
    />
  );
}
