import { z } from 'zod';
import {
  coachLayoutSchema,
  MAX_LAYOUT_COLUMN_COUNT,
  MAX_LAYOUT_ROW_COUNT,
  seatNumberSchema,
} from './catalog';
import { createTextSchema, hasUniqueValues, idSchema } from './common';
import { coachNumberSchema } from './trip-setup';

export const MAX_DELAY_DAYS = 2;
export const MAX_DELAY_MINUTES = MAX_DELAY_DAYS * 24 * 60;
export const MAX_DISRUPTION_REASON_LENGTH = 200;

export const delayInputSchema = z.object({
  stopId: idSchema.describe('The delay applies to this stop and every later one.'),
  delayMinutes: z
    .int()
    .min(0)
    .max(MAX_DELAY_MINUTES)
    .describe('Counted from the scheduled time, so it replaces an earlier delay.'),
});
export type DelayInput = z.infer<typeof delayInputSchema>;

export const disruptionReasonInputSchema = z.object({
  reason: createTextSchema(1, MAX_DISRUPTION_REASON_LENGTH),
});

/** A ticket of a cancelled trip that has been neither refunded nor rescheduled. */
export const waitingTicketSchema = z.object({
  id: z.string(),
  pnr: z.string(),
  passengerName: z.string(),
  phone: z.string(),
  seatNumbers: z.array(z.string()),
  boardingStopId: z.string(),
  droppingStopId: z.string(),
  hasRefundDue: z.boolean(),
});
export type WaitingTicket = z.infer<typeof waitingTicketSchema>;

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

export const coachChangeQuerySchema = z.object({ layoutId: idSchema });

/** A held, booked or sold seat whose number the new coach layout lacks. */
const displacedSeatSchema = z.object({
  ticketId: z.string(),
  seatNumber: z.string(),
  passengerName: z.string().nullable().describe('Null for a hold without passengers.'),
  boardingStopId: z.string(),
  droppingStopId: z.string(),
  fromStopIndex: z.int(),
  toStopIndex: z.int(),
  freeSeatNumbers: z
    .array(z.string())
    .describe("The new layout's seats that are free on the ticket's segment."),
});
export type DisplacedSeat = z.infer<typeof displacedSeatSchema>;

export const coachChangePreviewSchema = z.object({
  layout: coachLayoutSchema,
  displacedSeats: z.array(displacedSeatSchema),
});
export type CoachChangePreview = z.infer<typeof coachChangePreviewSchema>;

const seatAssignmentSchema = z.object({
  ticketId: idSchema,
  seatNumber: seatNumberSchema,
  newSeatNumber: seatNumberSchema,
});
export type SeatAssignment = z.infer<typeof seatAssignmentSchema>;

export const coachChangeInputSchema = z.object({
  layoutId: idSchema,
  coachNumber: coachNumberSchema,
  seatAssignments: z.array(seatAssignmentSchema).default([]).describe('One entry for each displaced seat.'),
});
export type CoachChangeInput = z.infer<typeof coachChangeInputSchema>;

export function findSeatAssignment(
  assignments: SeatAssignment[],
  seat: DisplacedSeat,
): SeatAssignment | undefined {
  return assignments.find(
    ({ ticketId, seatNumber }) => ticketId === seat.ticketId && seatNumber === seat.seatNumber,
  );
}
