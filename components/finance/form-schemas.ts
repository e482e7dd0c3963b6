/** The rules that the finance forms share. */
import Big from 'big.js';
import { t } from 'i18next';
import { z } from 'zod';

import { type AllocationLine, sumTypedAmounts } from '@/lib/allocations';
import { exchangeRateSchema } from '@/lib/exchange-rates';
import { formatNumber, getCurrencyPlaces } from '@/lib/numbers';
import { decimal, longText, optional, requiredChoice } from '@/lib/validation';
import type { AllocationInput } from '@/services/generated';

/** The fields of every form that posts money. Check the result with `validateMoney`. */
export const moneyFields = {
  amount: decimal({ positive: true }),
  currency: requiredChoice,
  exchangeRate: optional(exchangeRateSchema),
  date: requiredChoice,
  note: longText,
};

export function addFieldIssue(context: z.RefinementCtx, field: string, message: string): void {
  context.addIssue({ code: 'custom', path: [field], message });
}

/** Requires a rate for a foreign currency, and no more decimals than the currency has. */
export function validateMoney(baseCurrency: string) {
  return (fields: { amount: string; currency: string; exchangeRate: string | null }, context: z.RefinementCtx) => {
    if (fields.currency !== baseCurrency && fields.exchangeRate === null) {
      addFieldIssue(context, 'exchangeRate', t('validation.required'));
    }
    const places = getCurrencyPlaces(fields.currency);
    if (!Big(fields.amount).round(places).eq(fields.amount)) {
      addFieldIssue(context, 'amount', places ? t('validation.places', { places }) : t('validation.integer'));
    }
  };
}

export const allocationLines = z.array(
  z
    .object({ entryId: z.string(), openAmount: z.string(), amount: optional(decimal()) })
    .superRefine(({ amount, openAmount }, context) => {
      if (amount && Big(amount).gt(openAmount)) {
        addFieldIssue(context, 'amount', t('payments.aboveOpen', { amount: formatNumber(openAmount) }));
      }
    }),
);

type ParsedLine = Omit<AllocationLine, 'amount'> & { amount: string | null };

export function validateAllocatedTotal(lines: ParsedLine[], total: Big, context: z.RefinementCtx): void {
  const excess = sumTypedAmounts(lines.map((line) => line.amount ?? '')).minus(total);
  if (excess.gt(0)) addFieldIssue(context, 'lines', t('payments.aboveTotal', { amount: formatNumber(excess) }));
}

export function toAllocations(lines: ParsedLine[]): AllocationInput[] {
  return lines.flatMap(({ entryId, amount }) => (amount && Big(amount).gt(0) ? [{ entryId, amount }] : []));
}
