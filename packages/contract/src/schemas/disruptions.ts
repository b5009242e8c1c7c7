import { z } from 'zod';
import { MAX_LAYOUT_COLUMN_COUNT, MAX_LAYOUT_ROW_COUNT, seatNumberSchema } from './catalog';
import { createTextSchema, hasUniqueValues, idSchema } from './common';

export const MAX_DELAY_DAYS = 2;
export const MAX_DISRUPTION_REASON_LENGTH = 200;

export const disruptionReasonInputSchema = z.object({
  reason: createTextSchema(1, MAX_DISRUPTION_REASON_LENGTH),
});

export const unblockSeatsInputSchema = z.object({
  seatNumbers: z
    .array(seatNumberSchema)
    .min(1)
    .max(MAX_LAYOUT_ROW_COUNT * MAX_LAYOUT_COLUMN_COUNT)
    .refine(hasUniqueValues, 'values must be unique'),
});

export const blockSeatsInputSchema = unblockSeatsInputSchema.extend({
  ...disruptionReasonInputSchema.shape,
  fromStopId: idSchema.optional().describe('The block starts here, by default at the first stop.'),
});
export type BlockSeatsInput = z.infer<typeof blockSeatsInputSchema>;
