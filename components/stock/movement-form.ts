/** The parts that the Issue, Receive, Return and Adjust forms share. */
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { z } from 'zod';

import { goBack } from '@/components/common/Screen';
import { formatQuantity } from '@/lib/units';
import { decimal, longText, requiredChoice } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import type { OrderStage, StockMovementRead } from '@/services/generated';

export const ISSUABLE_STAGES: OrderStage[] = ['confirmed', 'in_production', 'shipped'];
export const movementSchema = z.object({ materialId: requiredChoice, date: requiredChoice, reason: longText });
export const movementQty = decimal({ positive: true });

/** Both ids are `''` unless the link that opened the form names them. */
export function useMovementParams(): { materialId: string; orderId: string } {
  const { materialId = '', orderId = '' } = useLocalSearchParams<{ materialId?: string; orderId?: string }>();
  return { materialId, orderId };
}

/** Confirms a saved movement and leaves the form. `movement` is undefined when it was queued. */
export function finishMovement(movement: StockMovementRead | undefined): void {
  if (movement) {
    const { name, unit } = movement.material;
    showSnackbar(t('stock.savedMessage', { name, qty: formatQuantity(movement.onHandAfter, unit) }));
  } else {
    showSnackbar(t('sync.queued'));
  }
  goBack();
}
