import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/common/StatusTag';
import { useToday } from '@/hooks/useAccount';
import { countDaysBetween, formatDate } from '@/lib/dates';

export function TaskDueTag({ dueDate, done }: { dueDate: string; done: boolean }) {
  const { t } = useTranslation();
  const dayCount = countDaysBetween(useToday(), dueDate);
  if (done) return <StatusTag tone="success" label={t('tasks.done')} />;
  if (dayCount < 0) return <StatusTag tone="danger" label={t('tasks.daysLate', { count: -dayCount })} />;
  if (dayCount === 0) return <StatusTag tone="brand" label={t('tasks.dueToday')} />;
  return <StatusTag tone="neutral" label={dayCount === 1 ? t('tasks.tomorrow') : formatDate(dueDate)} />;
}
