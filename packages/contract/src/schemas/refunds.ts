import { z } from 'zod';
import { amountCentsSchema, createTextSchema, pageQuerySchema } from './common';
import { type PaymentInput, paymentMethodSchema, paymentReferenceSchema } from './payments';
import { seatNumbersSchema } from './sales';
import { refundSchema } from './tickets';

const feeWaiverReasonSchema = createTextSchema(2, 200);

export const cancelInputSchema = z.object({
  seatNumbers: seatNumbersSchema.optional().describe("Defaults to all of the ticket's seats."),
  expectedRefundCents: amountCentsSchema.optional(),
  feeWaiverReason: feeWaiverReasonSchema.optional().describe('Waives the fee. Requires refunds.approve.'),
});
export type CancelInput = z.infer<typeof cancelInputSchema>;

const payoutShape = { method: paymentMethodSchema, reference: paymentReferenceSchema.nullish() };
const MISSING_REFERENCE_ISSUE = { path: ['reference'], message: 'is required unless method is cash' };

function hasRequiredReference({ method, reference }: PaymentInput): boolean {
  return method === 'cash' || typeof reference === 'string';
}

export const payoutInputSchema = z.object(payoutShape).refine(hasRequiredReference, MISSING_REFERENCE_ISSUE);
export type PayoutInput = z.infer<typeof payoutInputSchema>;

export const refundInputSchema = cancelInputSchema
  .extend(payoutShape)
  .refine(hasRequiredReference, MISSING_REFERENCE_ISSUE);
export type RefundInput = z.infer<typeof refundInputSchema>;

export const cancellationQuoteInputSchema = z.object({
  seatNumbers: seatNumbersSchema.optional(),
  isFeeWaived: z.boolean().optional(),
});
export type CancellationQuoteInput = z.infer<typeof cancellationQuoteInputSchema>;

const feeBandSchema = z.object({
  minHours: z.int(),
  maxHours: z.int().nullable(),
  feePercent: z.number(),
  isCurrent: z.boolean(),
});
export type FeeBand = z.infer<typeof feeBandSchema>;

export const cancellationQuoteSchema = z.object({
  seatNumbers: z.array(z.string()),
  minutesUntilDeparture: z.int(),
  feeBands: z.array(feeBandSchema).describe('Empty when no cancel rule applies to the ticket.'),
  paidCents: z.int(),
  feePercent: z.number(),
  feeCents: z.int(),
  refundCents: z.int(),
  requiresApproval: z.boolean(),
  payoutOptions: z
    .array(z.object({ method: paymentMethodSchema, amountCents: z.int() }))
    .describe('What the user can pay out by each method. The rest of refundCents stays due.'),
});
export type CancellationQuote = z.infer<typeof cancellationQuoteSchema>;

export const dueRefundQuerySchema = pageQuerySchema.extend({
  filter: z.enum(['all', 'awaitingApproval']).default('all'),
});
export type DueRefundQuery = z.infer<typeof dueRefundQuerySchema>;

export const dueRefundSchema = refundSchema.extend({
  pnr: z.string(),
  passengerName: z.string().nullable(),
});
export type DueRefund = z.infer<typeof dueRefundSchema>;
