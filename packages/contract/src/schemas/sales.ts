import { z } from 'zod';
import { seatNumberSchema } from './catalog';
import { createTextSchema, hasUniqueValues, idSchema, nameSchema, phoneSchema } from './common';
import { paymentInputSchema } from './payments';
import { genderSchema } from './tickets';

export const MAX_SEATS_PER_TICKET = 10;
export const HOLD_DURATION_MINUTES = 10;
/** A booking expires this long before departure. */
export const BOOKING_CUTOFF_MINUTES = 120;

export const seatNumbersSchema = z
  .array(seatNumberSchema)
  .min(1)
  .max(MAX_SEATS_PER_TICKET)
  .refine(hasUniqueValues, 'values must be unique');

export const holdInputSchema = z.object({
  tripId: idSchema,
  fromStopId: idSchema,
  toStopId: idSchema,
  boardingStopId: idSchema,
  droppingStopId: idSchema,
  seatNumbers: seatNumbersSchema,
  seatMapVersion: z.int32().min(0),
});
export type HoldInput = z.infer<typeof holdInputSchema>;

export const passengerInputSchema = z.object({
  seatNumber: seatNumberSchema,
  phone: phoneSchema,
  name: nameSchema,
  gender: genderSchema,
  idNumber: createTextSchema(0, 40).nullish(),
});
export type PassengerInput = z.infer<typeof passengerInputSchema>;

const passengerListSchema = z.array(passengerInputSchema).min(1).max(MAX_SEATS_PER_TICKET);

export const bookInputSchema = z.object({ passengers: passengerListSchema });
export type BookInput = z.infer<typeof bookInputSchema>;

export const sellInputSchema = z.object({
  passengers: passengerListSchema.optional().describe('Optional when the ticket already has passengers.'),
  payment: paymentInputSchema,
});
export type SellInput = z.infer<typeof sellInputSchema>;

export const passengerLookupInputSchema = z.object({ phone: phoneSchema });

export const passengerLookupSchema = z.object({
  passenger: z.object({ name: z.string(), gender: genderSchema }).nullable(),
});
export type PassengerLookup = z.infer<typeof passengerLookupSchema>;
