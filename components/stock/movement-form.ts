/** The parts that the Issue, Receive, Return and Adjust forms share. */
import { useLocalSearchParams } from 'expo-router';
import { t } from 'i18next';
import { z } from 'zod';

import { goBack } from '@/components/common/Screen';
import { useToday } from '@/hooks/useAccount';
import { useCreateRecord } from '@/hooks/useCreateRecord';
import { useForm } from '@/hooks/useForm';
import { formatQuantity } from '@/lib/units';
import { decimal, longText, requiredChoice } from '@/lib/validation';
import { showSnackbar } from '@/services/feedback';
import type { StockMovementRead } from '@/services/generated';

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

/** The form of an issue or a return, which moves one material to or from an order. */
export function useOrderMovementForm<Body extends object>(
  schema: z.ZodType<Body>,
  request: (options: { body: Body & { id?: string } }) => Promise<{ data: StockMovementRead }>,
) {
  const create = useCreateRecord(request);
  return useForm({
    schema,
    initialValues: { ...useMovementParams(), qty: '', date: useToday(), reason: '' },
    onSubmit: async (body) => finishMovement((await create({ body })).record),
  });
}
