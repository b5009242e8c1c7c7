import { z } from 'zod';
import { normalizePhone, normalizeText } from '../input/normalization';
import { createTextSchema, dateSchema, pageQuerySchema, timestampSchema } from './common';
import { paymentMethodSchema, paymentSchema } from './payments';
import { tripStatusSchema } from './trips';

export const MIN_TICKET_QUERY_LENGTH = 3;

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
  'fee_waived',
  'refund_approved',
  'refund_paid',
  'refunded',
  'rescheduled',
  'reissued',
  'charge_started',
  'charge_failed',
  'charge_expired',
  'overpaid',
  'wrong_currency_paid',
  'seat_changed',
  'passenger_corrected',
  'boarded',
  'boarding_undone',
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
    reference: z.string().optional().describe("The gateway's id of a charge."),
    pnr: z.string().optional().describe('The other ticket of a reschedule.'),
  }),
  userName: z.string().nullable(),
  counterName: z.string().nullable(),
  createdAt: timestampSchema,
});
export type TicketEvent = z.infer<typeof ticketEventSchema>;

export const refundSchema = z.object({
  id: z.string(),
  ticketId: z.string(),
  kind: z.enum(['cancellation', 'fare_difference', 'overpayment']),
  status: z.enum(['due', 'paid']),
  amountCents: z.int(),
  feeCents: z.int(),
  seatNumbers: z.array(z.string()),
  method: paymentMethodSchema.describe('The method of the original payment.'),
  paidMethod: paymentMethodSchema.nullable(),
  reference: z.string().nullable(),
  approvedByUserId: z.string().nullable(),
  isAwaitingApproval: z.boolean(),
  canApprove: z.boolean(),
  payoutMethods: z.array(paymentMethodSchema).describe('Empty when the user cannot pay the refund.'),
  paidAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Refund = z.infer<typeof refundSchema>;

const ticketRestrictionSchema = z.enum(['departed', 'boarded', 'already_rescheduled', 'cutoff_passed']);
export type TicketRestriction = z.infer<typeof ticketRestrictionSchema>;

const ticketActionSchema = z.enum([
  'sell',
  'charge',
  'chargeScannedCode',
  'book',
  'release',
  'print',
  'cancel',
  'refund',
  'reschedule',
  'changeSeat',
  'editPassenger',
]);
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
  seatNumbers: z.array(z.string()).describe('Excludes the seats of an earlier partial cancellation.'),
  cancellableSeatNumbers: z.array(z.string()),
  seatFareCents: z.int(),
  totalFareCents: z.int().describe('Fixed at the sale: a refund does not reduce it.'),
  expiresAt: timestampSchema.nullable(),
  printCount: z.int(),
  replacedByTicketId: z.string().nullable(),
  replacesTicketId: z.string().nullable(),
  isDisrupted: z.boolean().describe('Sold, on a trip that was cancelled before the dropping stop.'),
  restriction: ticketRestrictionSchema
    .nullable()
    .describe(
      'Why a booked or sold ticket cannot be rescheduled. departed and boarded also limit cancelling.',
    ),
  passengers: z.array(passengerSchema),
  payments: z.array(paymentSchema),
  refunds: z.array(refundSchema),
  history: z.array(ticketEventSchema),
  allowedActions: z.array(ticketActionSchema),
});
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketSearchQuerySchema = pageQuerySchema
  .extend({
    query: createTextSchema(0, 60)
      .refine(
        (query) => query === '' || query.length >= MIN_TICKET_QUERY_LENGTH,
        `must be empty or have at least ${MIN_TICKET_QUERY_LENGTH} characters`,
      )
      .default(''),
    fromDate: dateSchema.optional(),
    toDate: dateSchema.optional(),
  })
  .refine(({ fromDate, toDate }) => fromDate === undefined || toDate === undefined || fromDate <= toDate, {
    path: ['toDate'],
    message: 'must not precede fromDate',
  });
export type TicketSearchQuery = z.infer<typeof ticketSearchQuerySchema>;

// Must match the generated column passenger.phone_suffix.
const PHONE_SUFFIX_LENGTH = 10;

export function getPhoneSuffix(phone: string): string {
  return phone.replace('+', '').slice(-PHONE_SUFFIX_LENGTH);
}

/** Digits match phones, with or without a country code. Any other text matches names. */
export function parsePassengerQuery(query: string): { field: 'name' | 'phone'; text: string } {
  const phone = normalizePhone(query);
  if (/^\+?\d{3,}$/.test(phone)) return { field: 'phone', text: getPhoneSuffix(phone) };
  return { field: 'name', text: normalizeText(query) };
}

export const ticketSummarySchema = ticketSchema
  .pick({
    id: true,
    pnr: true,
    status: true,
    tripStatus: true,
    boardingStopName: true,
    droppingStopName: true,
    departAt: true,
    seatNumbers: true,
    totalFareCents: true,
  })
  .extend({ passengers: z.array(passengerSchema.pick({ name: true, phone: true })) });
export type TicketSummary = z.infer<typeof ticketSummarySchema>;
