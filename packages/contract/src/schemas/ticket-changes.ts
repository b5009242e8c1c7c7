import { z } from 'zod';
import { seatNumberSchema } from './catalog';
import { idSchema } from './common';
import { paymentInputSchema } from './payments';
import { passengerInputSchema } from './sales';

export const rescheduleQuoteQuerySchema = z.object({ heldTicketId: idSchema });

export const rescheduleQuoteSchema = z.object({
  oldFareCents: z.int(),
  newFareCents: z.int(),
  differenceCents: z.int().describe('Positive to collect, negative to refund. Always 0 for a booking.'),
  isSurchargeWaived: z.boolean(),
});
export type RescheduleQuote = z.infer<typeof rescheduleQuoteSchema>;

export const rescheduleInputSchema = z.object({
  heldTicketId: idSchema,
  payment: paymentInputSchema.optional().describe('Required when a fare difference is collected.'),
  expectedDifferenceCents: z.int().optional(),
});
export type RescheduleInput = z.infer<typeof rescheduleInputSchema>;

export const seatChangeInputSchema = z.object({
  seatNumber: seatNumberSchema,
  newSeatNumber: seatNumberSchema,
  seatMapVersion: z.int32().min(0),
});
export type SeatChangeInput = z.infer<typeof seatChangeInputSchema>;

export const passengerParamsSchema = z.object({ id: idSchema, seatNumber: seatNumberSchema });

export const passengerChangesSchema = passengerInputSchema.pick({ name: true, phone: true }).partial();
export type PassengerChanges = z.infer<typeof passengerChangesSchema>;
