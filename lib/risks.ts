import { t } from 'i18next';

import type { LateForecastRisk, NextStep, OrderTracking } from '@/services/generated';

import { getStepName } from './milestones';
import { formatQuantity } from './units';

export type Risk = OrderTracking['risks'][number];

export function isScheduleRisk({ code }: Risk): boolean {
  return code === 'forecast_late' || code === 'lc_ship_date_exceeded';
}

/** The short label that a list card shows beside `nextStep`. */
export function getRiskLabel(risk: Risk, nextStep: NextStep | null): string {
  if (risk.code !== 'forecast_late') return t(`risks.labels.${risk.code}`);
  const isNextStepLate = nextStep?.code === risk.stepCode && nextStep.dueInDays === -risk.days;
  return t(isNextStepLate ? 'followUp.daysLate' : 'risks.forecastDelay', { count: risk.days });
}

/** One sentence that names the cause. */
export function describeRisk(risk: Risk): string {
  switch (risk.code) {
    case 'forecast_late':
      return describeLateForecast(risk);
    case 'lc_ship_date_exceeded':
      return t('risks.creditExceeded', { count: risk.days });
    case 'fabric_short':
    case 'trim_short':
      return t('risks.shortage', { name: risk.materialName, quantity: formatQuantity(risk.shortageQty, risk.unit) });
    case 'purchase_order_overdue':
      return t('risks.purchaseOverdue', { poNo: risk.poNo, count: risk.days });
    case 'colour_without_fabric':
      return t('risks.missingFabric', { colours: risk.colours.join(t('formats.listSeparator')) });
  }
}

function describeLateForecast({ days, poNo, stepCode, stepName, stepStatus }: LateForecastRisk): string {
  if (poNo) return t('risks.fabricExpectedLate', { poNo, count: days });
  const step = getStepName({ code: stepCode, name: stepName });
  return t(stepStatus === 'open' ? 'risks.stepLate' : 'risks.stepFinishedLate', { step, count: days });
}
