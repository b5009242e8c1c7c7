import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './common';

/** A cost must be less than this. */
export const COST_LIMIT_CENTS = 1_000_000_00;
export const MAX_COST_NOTE_LENGTH = 200;

export const costTypeSchema = z.enum(['fuel', 'toll', 'allowance', 'other']);
export type CostType = z.infer<typeof costTypeSchema>;

export const costInputSchema = z.object({
  type: costTypeSchema,
  amountCents: z.int().positive().lt(COST_LIMIT_CENTS),
  note: createTextSchema(0, MAX_COST_NOTE_LENGTH).optional(),
  paidByUserId: idSchema
    .nullish()
    .describe('The user whose cash paid the cost. Null when the office pays it.'),
});
export type CostInput = z.infer<typeof costInputSchema>;

export const costChangesSchema = costInputSchema.partial();
export type CostChanges = z.infer<typeof costChangesSchema>;

export const departureCostSchema = z.object({
  id: z.string(),
  tripId: z.string(),
  type: costTypeSchema,
  amountCents: z.int(),
  note: z.string(),
  paidByUserId: z.string().nullable(),
  paidByUserName: z.string().nullable(),
  createdByUserId: z.string(),
  createdAt: timestampSchema,
});
export type DepartureCost = z.infer<typeof departureCostSchema>;

export const tripCostsSchema = z.object({
  items: z.array(departureCostSchema),
  nextCursor: z.null(),
  totals: z.object({
    netSalesCents: z.int(),
    transfersCents: z.int().describe('Fares that reschedules moved to this trip, minus those moved away.'),
    costsCents: z.int(),
    marginCents: z.int().describe('netSalesCents plus transfersCents minus costsCents.'),
  }),
});
export type TripCosts = z.infer<typeof tripCostsSchema>;
