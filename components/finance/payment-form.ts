/** The payment form's values, rules and confirmation. */
import { router } from 'expo-router';
import { t } from 'i18next';
import { z } from 'zod';

import { type AllocationLine, sumTypedAmounts } from '@/lib/allocations';
import { decimal, optional } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import type { CashCategory } from '@/services/generated';

import { CASH_CATEGORIES, type PaymentKind } from './entry-kinds';
import { allocationLines, moneyFields, validateAllocatedTotal, validateMoney } from './form-schemas';

export interface PaymentValues {
  category: CashCategory;
  partyId: string;
  documentId: string;
  amount: string;
  currency: string;
  exchangeRate: string;
  bankCharge: string;
  date: string;
  note: string;
  lines: AllocationLine[] | null;
}

/** Whether a payment of `category` has a customer or supplier and settles their entries. */
export function isTradeCategory(category: CashCategory): boolean {
  return category === 'customer_payment' || category === 'supplier_payment';
}

export function buildPaymentSchema(baseCurrency: string) {
  return z
    .object({
      ...moneyFields,
      category: z.enum(CASH_CATEGORIES),
      partyId: z.string(),
      documentId: z.string(),
      bankCharge: optional(decimal()),
      lines: allocationLines.nullable(),
    })
    .superRefine(validateMoney(baseCurrency))
    .superRefine(({ amount, bankCharge, lines }, context) => {
      if (lines) validateAllocatedTotal(lines, sumTypedAmounts([amount, bankCharge ?? '']), context);
    })
    .refine(({ category, partyId }) => !isTradeCategory(category) || partyId !== '', {
      path: ['partyId'],
      error: () => t('validation.required'),
      when: () => true,
    });
}

export function showPaymentSaved(kind: PaymentKind, paymentId: string | undefined): void {
  if (!paymentId) return showSnackbar(t('sync.queued'));
  const openPayment = () => router.push(`/finance/entries/${paymentId}`);
  showSnackbar(t(`payments.${kind}.saved`), { label: t('common.open'), onPress: openPayment });
}
