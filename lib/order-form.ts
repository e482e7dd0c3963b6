/** The values and rules of the order editor's fields. Quantities are in the size matrix instead. */
import { z } from 'zod';

import type { OrderRead, PaymentMethod } from '@/services/generated';

import { exchangeRateSchema } from './exchange-rates';
import { formatDecimalInput } from './numbers';
import { extractPricing, type Pricing } from './order-pricing';
import { decimal, longText, optional, requiredChoice, text } from './validation';

export const MAX_ORDER_LINES = 2000;
export const TRADE_TERMS = ['FOB', 'CIF', 'CFR', 'FCA', 'EXW', 'DAP', 'DDP'] as const;

export const unitPriceSchema = decimal({ max: 99_999_999 });
const percentageSchema = decimal({ max: 100 });

/** The fields that stay editable after confirmation. */
export const orderDetailsSchema = z.object({
  ownerId: requiredChoice,
  customerPoNo: text,
  portOfLoading: text,
  portOfDischarge: text,
  notes: longText,
});

const orderSchema = orderDetailsSchema.extend({
  sampleId: optional(requiredChoice),
  customerId: requiredChoice,
  skipSampleApprovals: z.boolean(),
  orderDate: requiredChoice,
  shipDate: requiredChoice,
  currency: requiredChoice,
  exchangeRate: exchangeRateSchema,
  unitPrice: unitPriceSchema,
  tradeTerms: text,
  paymentMethod: z.enum(['tt', 'lc']),
  depositPct: percentageSchema,
  tolerancePct: percentageSchema,
});

/** The rate field is hidden for `baseCurrency`, so its text is then ignored. */
export function buildOrderSchema(baseCurrency: string) {
  return z.preprocess(
    (values: OrderFormValues) => (values.currency === baseCurrency ? { ...values, exchangeRate: '1' } : values),
    orderSchema,
  );
}

interface OrderTerms {
  tradeTerms: string;
  portOfLoading: string;
  portOfDischarge: string;
  paymentMethod: PaymentMethod;
  depositPct: string;
  tolerancePct: string;
}

export interface OrderFormValues extends Pricing, OrderTerms, z.input<typeof orderDetailsSchema> {
  sampleId: string;
  customerId: string;
  skipSampleApprovals: boolean;
  orderDate: string;
  shipDate: string;
  /** Blank until the first step is complete, when it defaults to the customer's. */
  currency: string;
  exchangeRate: string;
}

const DEFAULT_TERMS: OrderTerms = {
  tradeTerms: 'FOB',
  portOfLoading: '',
  portOfDischarge: '',
  paymentMethod: 'tt',
  depositPct: '0',
  tolerancePct: '3',
};

/** Returns the terms of `order`, or the default terms without one. */
export function getOrderTerms(order: OrderRead | undefined): OrderTerms {
  if (!order) return DEFAULT_TERMS;
  return {
    tradeTerms: order.tradeTerms,
    portOfLoading: order.portOfLoading,
    portOfDischarge: order.portOfDischarge,
    paymentMethod: order.paymentMethod,
    depositPct: formatDecimalInput(order.depositPct),
    tolerancePct: formatDecimalInput(order.tolerancePct),
  };
}

export function buildNewOrderValues(today: string, ownerId: string): OrderFormValues {
  return {
    sampleId: '',
    customerId: '',
    customerPoNo: '',
    skipSampleApprovals: false,
    orderDate: today,
    shipDate: '',
    currency: '',
    exchangeRate: '',
    ...extractPricing([]),
    ...DEFAULT_TERMS,
    ownerId,
    notes: '',
  };
}

export function buildDraftValues(order: OrderRead): OrderFormValues {
  return {
    sampleId: order.sampleId ?? '',
    customerId: order.customerId,
    customerPoNo: order.customerPoNo,
    skipSampleApprovals: order.skipSampleApprovals,
    orderDate: order.orderDate,
    shipDate: order.shipDate,
    currency: order.currency,
    exchangeRate: formatDecimalInput(order.exchangeRate),
    ...extractPricing(order.lines),
    ...getOrderTerms(order),
    ownerId: order.ownerId,
    notes: order.notes,
  };
}

/** A repeat keeps the style, prices and terms of `order`, but not its dates, PO number or exchange rate. */
export function buildRepeatValues(order: OrderRead, today: string, ownerId: string): OrderFormValues {
  const ownValues = { customerPoNo: '', orderDate: today, shipDate: '', exchangeRate: '', skipSampleApprovals: false };
  return { ...buildDraftValues(order), ...ownValues, ownerId };
}
