/** The purchase order form's values as typed, and their conversion to a request. */
import { t } from 'i18next';
import { z } from 'zod';

import { exchangeRateSchema } from '@/lib/exchange-rates';
import { formatDecimalInput } from '@/lib/numbers';
import { decimal, longText, optional, requiredChoice } from '@/lib/validation';
import type { LinkedOrderRead, PurchaseOrderRead } from '@/services/generated';

export interface LineValues {
  materialId: string;
  materialCode: string;
  materialName: string;
  unit: string;
  qty: string;
  price: string;
}

export interface PurchaseOrderValues {
  supplierId: string;
  currency: string;
  /** Ignored while `currency` is the base currency. */
  exchangeRate: string;
  expectedDate: string;
  notes: string;
  lines: LineValues[];
  orders: LinkedOrderRead[];
}

export function buildNewValues(baseCurrency: string, orders: LinkedOrderRead[]): PurchaseOrderValues {
  return { supplierId: '', currency: baseCurrency, exchangeRate: '', expectedDate: '', notes: '', lines: [], orders };
}

export function buildEditValues(purchaseOrder: PurchaseOrderRead): PurchaseOrderValues {
  const { supplierId, currency, exchangeRate, expectedDate, notes, lines, orders } = purchaseOrder;
  return {
    supplierId,
    currency,
    exchangeRate: formatDecimalInput(exchangeRate),
    expectedDate: expectedDate ?? '',
    notes,
    lines: lines.map((line) => ({ ...line, qty: formatDecimalInput(line.qty), price: formatDecimalInput(line.price) })),
    orders,
  };
}

export function buildPurchaseOrderSchema(baseCurrency: string) {
  const line = z.object({ materialId: z.string(), qty: decimal({ positive: true }), price: decimal() });
  const fields = z.object({
    supplierId: requiredChoice,
    currency: requiredChoice,
    exchangeRate: exchangeRateSchema,
    expectedDate: optional(z.string()),
    notes: longText,
    lines: z.array(line).min(1, t('purchasing.noLines')),
    orderIds: z.array(z.string()),
  });
  return z.preprocess(
    (values: PurchaseOrderValues) => ({
      ...values,
      exchangeRate: values.currency === baseCurrency ? '1' : values.exchangeRate,
      orderIds: values.orders.map((order) => order.id),
    }),
    fields,
  );
}
