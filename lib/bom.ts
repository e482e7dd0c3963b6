import { z } from 'zod';

export const MAX_BOM_LINES = 200;

/** Reduces the lines of a `BomEditor`, which validates them, to the fields of the request. */
export const bomSchema = z.array(
  z.object({
    materialId: z.string(),
    usagePerPiece: z.string(),
    wastagePct: z.string(),
    colours: z.array(z.string()),
    sizes: z.array(z.string()),
  }),
);
