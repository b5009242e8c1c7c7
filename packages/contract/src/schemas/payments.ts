import { z } from 'zod';
import { normalizeDigits } from '../input/normalization';
import { createTextSchema, timestampSchema } from './common';

export const CHARGE_DURATION_MINUTES = 15;

export const paymentMethodSchema = z.enum(['cash', 'card', 'qr']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

const paymentStatusSchema = z.enum(['pending', 'paid', 'failed', 'expired', 'refunded']);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

export const paymentReferenceSchema = createTextSchema(1, 64).overwrite(normalizeDigits);

export const paymentInputSchema = z
  .object({
    method: paymentMethodSchema,
    reference: paymentReferenceSchema
      .nullish()
      .describe('Required for card. Without it, qr starts a gateway charge.'),
  })
  .refine((payment) => payment.method !== 'card' || typeof payment.reference === 'string', {
    path: ['reference'],
    message: 'is required when method is card',
  });
export type PaymentInput = z.infer<typeof paymentInputSchema>;

export function isChargeRequest({ method, reference }: PaymentInput): boolean {
  return method === 'qr' && typeof reference !== 'string';
}

export const chargeInputSchema = z.object({ scannedCode: z.string().min(1).max(2048).optional() });
export type ChargeInput = z.infer<typeof chargeInputSchema>;

export const paymentSchema = z.object({
  id: z.string(),
  ticketId: z.string(),
  method: paymentMethodSchema,
  status: paymentStatusSchema,
  amountCents: z.int(),
  reference: z.string().nullable(),
  isGatewayCharge: z.boolean(),
  isOverpayment: z.boolean(),
  qrText: z.string().nullable(),
  expiresAt: timestampSchema.nullable(),
  rescheduledTicketId: z
    .string()
    .nullable()
    .describe('Set on a fare difference: the ticket that is replaced.'),
  createdAt: timestampSchema,
});
export type Payment = z.infer<typeof paymentSchema>;

export const chargeStateSchema = paymentSchema.extend({
  hasGatewayTimedOut: z.boolean().describe('The gateway did not answer, so the status may be out of date.'),
});
export type ChargeState = z.infer<typeof chargeStateSchema>;
