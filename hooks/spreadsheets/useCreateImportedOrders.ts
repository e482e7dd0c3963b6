import { t } from 'i18next';
import { useState } from 'react';

import { generateRecordId } from '@/lib/ids';
import { isNetworkError, UnconfirmedCreateError } from '@/services/api-errors';
import { createOrder, type ImportedOrder, type OrderCreate, updateOrder } from '@/services/generated';

interface SharedTerms extends Pick<OrderCreate, 'customerId' | 'currency' | 'exchangeRate' | 'shipDate'> {
  /** For lines that have no price in the file. */
  unitPrice: string | null;
}

/**
 * Returns a function that saves `orders` as drafts and resolves to their ids.
 * A retry creates none of them twice, and gives all of them its own `terms`.
 */
export function useCreateImportedOrders(orders: ImportedOrder[]): (terms: SharedTerms) => Promise<string[]> {
  const [drafts] = useState(() => orders.map((order) => ({ ...order, id: generateRecordId() })));
  const [attemptedTerms] = useState(() => new Set<string>());
  return async (sharedTerms) => {
    const { unitPrice, ...terms } = sharedTerms;
    attemptedTerms.add(JSON.stringify(sharedTerms));
    try {
      for (const { id, sampleId, styleNo, customerPoNo, lines } of drafts) {
        const pricedLines = lines.map((line) => ({ ...line, unitPrice: line.unitPrice ?? unitPrice ?? '' }));
        const fields = { ...terms, lines: pricedLines };
        // Without a sample, the notes are the only place that can keep the style number.
        const notes = !sampleId && styleNo ? t('spreadsheets.styleNote', { styleNo }) : '';
        const { data: order } = await createOrder({ body: { ...fields, id, sampleId, customerPoNo, notes } });
        // A repeated create returns the stored draft unchanged.
        if (attemptedTerms.size > 1) await updateOrder({ path: { id }, body: { ...fields, version: order.version } });
      }
    } catch (error) {
      throw isNetworkError(error) ? new UnconfirmedCreateError(false, { cause: error }) : error;
    }
    return drafts.map((draft) => draft.id);
  };
}
