import { z } from 'zod';
import { timestampSchema } from './common';

export const paymentMethodSchema = z.enum(['cash', 'card', 'qr']);
export type PaymentMethod = z.infer<typeof paymentMethodSchema>;

const paymentStatusSchema = z.enum(['pending', 'paid', 'failed', 'expired', 'refunded']);
export type PaymentStatus = z.infer<typeof paymentStatusSchema>;

export const paymentInputSchema = z.object({ method: z.literal('cash') });

export const paymentSchema = z.object({
  id: z.string(),
  method: paymentMethodSchema,
  status: paymentStatusSchema,
  amountCents: z.int(),
  reference: z.string().nullable(),
  createdAt: timestampSchema,
});
export type Payment = z.infer<typeof paymentSchema>;
