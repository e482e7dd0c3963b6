import { t } from 'i18next';
import { z } from 'zod';

import { integer, optional, requiredChoice, requiredText } from '@/lib/validation';

const MAX_PIECES = 10_000_000;

export const outputSchema = z
  .object({
    orderId: requiredChoice,
    workshopId: requiredChoice,
    isOutsideFactory: z.boolean(),
    workerId: optional(requiredChoice),
    process: requiredText,
    qty: integer({ positive: true, max: MAX_PIECES }),
    date: requiredChoice,
  })
  .refine((fields) => fields.isOutsideFactory || fields.workerId !== null, {
    path: ['workerId'],
    error: () => t('validation.required'),
    // Reported together with the errors of other fields, not after they are fixed.
    when: () => true,
  });

export type OutputValues = z.input<typeof outputSchema>;
