import { z } from 'zod';
import { createTextSchema } from './common';
import { seatNumbersSchema } from './sales';
import { ticketSchema } from './tickets';

export const boardingInputSchema = z.object({
  pnr: createTextSchema(1, 60),
  seatNumbers: seatNumbersSchema.optional().describe("Defaults to all of the ticket's seats."),
});
export type BoardingInput = z.infer<typeof boardingInputSchema>;

export const undoBoardingInputSchema = z.object({ seatNumbers: seatNumbersSchema });

const boardingOutcomeSchema = z.enum([
  'boarded',
  'already_boarded',
  'unpaid',
  'wrong_stop',
  'wrong_trip',
  'cancelled',
  'not_found',
]);
export type BoardingOutcome = z.infer<typeof boardingOutcomeSchema>;

export const boardingResultSchema = z.object({
  outcome: boardingOutcomeSchema.describe('Only `boarded` changes the ticket.'),
  ticket: ticketSchema.nullable(),
});
export type BoardingResult = z.infer<typeof boardingResultSchema>;
