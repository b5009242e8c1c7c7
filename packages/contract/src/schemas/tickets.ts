import { z } from 'zod';
import { timestampSchema } from './common';
import { paymentSchema } from './payments';
import { tripStatusSchema } from './trips';

export const ticketStatusSchema = z.enum(['held', 'booked', 'sold', 'cancelled', 'rescheduled', 'refunded']);
export type TicketStatus = z.infer<typeof ticketStatusSchema>;

export const genderSchema = z.enum(['female', 'male', 'other']);
export type Gender = z.infer<typeof genderSchema>;

const passengerSchema = z.object({
  seatNumber: z.string(),
  name: z.string(),
  phone: z.string(),
  gender: genderSchema,
  idNumber: z.string().nullable(),
  isCancelled: z.boolean(),
  hasBoarded: z.boolean(),
});
export type Passenger = z.infer<typeof passengerSchema>;

const ticketEventTypeSchema = z.enum([
  'held',
  'released',
  'expired',
  'booked',
  'sold',
  'cancelled',
  'seat_changed',
  'boarded',
  'printed',
  'reprinted',
  'print_failed',
  'shared',
]);
export type TicketEventType = z.infer<typeof ticketEventTypeSchema>;

const ticketEventSchema = z.object({
  type: ticketEventTypeSchema,
  details: z.object({
    seatNumbers: z.array(z.string()).optional(),
    previousSeatNumbers: z.array(z.string()).optional(),
    amountCents: z.int().optional(),
    reason: z.string().optional(),
  }),
  userName: z.string().nullable(),
  counterName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type TicketEvent = z.infer<typeof ticketEventSchema>;

const ticketActionSchema = z.enum(['sell', 'release', 'print']);
export type TicketAction = z.infer<typeof ticketActionSchema>;

export const ticketSchema = z.object({
  id: z.string(),
  pnr: z.string(),
  status: ticketStatusSchema,
  tripId: z.string(),
  tripStatus: tripStatusSchema,
  routeId: z.string(),
  routeName: z.string(),
  coachType: z.string(),
  coachNumber: z.string(),
  fromStopId: z.string(),
  toStopId: z.string(),
  boardingStopId: z.string(),
  boardingStopName: z.string(),
  droppingStopId: z.string(),
  droppingStopName: z.string(),
  departAt: timestampSchema.describe('Expected time at the boarding stop.'),
  arriveAt: timestampSchema.describe('Expected time at the dropping stop.'),
  delayMinutes: z.int(),
  seatNumbers: z.array(z.string()),
  seatFareCents: z.int(),
  totalFareCents: z.int(),
  expiresAt: timestampSchema.nullable(),
  printCount: z.int(),
  replacedByTicketId: z.string().nullable(),
  passengers: z.array(passengerSchema),
  payments: z.array(paymentSchema),
  history: z.array(ticketEventSchema),
  allowedActions: z.array(ticketActionSchema),
});
export type Ticket = z.infer<typeof ticketSchema>;
