import { t } from 'i18next';

import type { TemplateStepOutput } from '@/services/generated';

export type TemplateStep = TemplateStepOutput;

/** Every order has these steps, so they cannot be changed. */
export function isLockedStep({ code }: TemplateStep): boolean {
  return code === 'order_confirmed' || code === 'shipped';
}

export function describeStepTiming({ code, offsetDays }: TemplateStep): string {
  if (code === 'order_confirmed') return t('followUpTemplate.onConfirmation');
  if (code === 'balance_received') return t('followUpTemplate.afterPaymentTerms');
  if (offsetDays === 0) return t('followUpTemplate.onShipDate');
  const count = Math.abs(offsetDays);
  return t(offsetDays < 0 ? 'followUpTemplate.daysBefore' : 'followUpTemplate.daysAfter', { count });
}

/** Returns `steps` in the order in which they fall due, as the server stores them. */
export function sortTemplateSteps(steps: TemplateStep[]): TemplateStep[] {
  return [...steps].sort((first, second) => getSortKey(first) - getSortKey(second));
}

function getSortKey({ code, offsetDays }: TemplateStep): number {
  if (code === 'order_confirmed') return -Infinity;
  if (code === 'balance_received') return Infinity;
  // Shipping comes after any other step on the ship date.
  return code === 'shipped' ? 0.5 : offsetDays;
}
