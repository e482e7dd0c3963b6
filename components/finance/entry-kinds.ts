import type { EntryKind } from '@/services/generated';

export type OwedKind = 'receivable' | 'payable';
export type PaymentKind = 'cash_in' | 'cash_out';

export const PARTY_TYPES = {
  receivable: 'customer',
  payable: 'supplier',
  cash_in: 'customer',
  cash_out: 'supplier',
} as const;

/** The kind of payment that settles each kind of entry. Settling a payment refunds it. */
export const SETTLING_KINDS = {
  receivable: 'cash_in',
  payable: 'cash_out',
  cash_in: 'cash_out',
  cash_out: 'cash_in',
} as const;

export const SETTLED_KINDS = { cash_in: 'receivable', cash_out: 'payable' } as const;

export function isPaymentKind(kind: EntryKind): kind is PaymentKind {
  return kind === 'cash_in' || kind === 'cash_out';
}

export const AGEING_BUCKETS = ['not_due', 'days_1_30', 'days_31_60', 'days_61_90', 'over_90'] as const;

export const CASH_CATEGORIES = [
  ...(['customer_payment', 'supplier_payment', 'refund', 'payroll', 'tax_rebate', 'tax'] as const),
  ...(['rent', 'utilities', 'currency_exchange', 'opening_balance', 'other'] as const),
];
