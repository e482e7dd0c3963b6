import { useTranslation } from 'react-i18next';

import { StatusTag } from '@/components/common/StatusTag';
import { formatPercent } from '@/lib/numbers';
import { calculateAchievedPercent } from '@/lib/sales-plan';
import type { PlanFigures } from '@/services/generated';

export function AchievedTag({ figures }: { figures: PlanFigures }) {
  const { t } = useTranslation();
  const percent = calculateAchievedPercent(figures.bookedAmount, figures.targetAmount);
  if (percent === null) return <StatusTag tone="neutral" label={t('salesPlan.noTarget')} />;
  return (
    <StatusTag
      tone={percent >= 100 ? 'success' : 'brand'}
      label={t('salesPlan.bookedPercent', { percent: formatPercent(percent) })}
    />
  );
}
