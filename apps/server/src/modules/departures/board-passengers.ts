import {
  type BoardingInput,
  type BoardingOutcome,
  type BoardingResult,
  parsePnr,
  type Ticket,
} from '@bus/contract';
import type { ActorContext, ActorTransactionContext } from '../../context';
import { assertIssued, assertSeatsOnTicket } from '../tickets/eligibility';
import { getTicket } from '../tickets/get-ticket';
import { lockTicket, selectTicketRecords, type TicketRecord } from '../tickets/queries';
import { getEffectiveStatus } from '../tickets/status';
import { setPassengersBoarded } from '../tickets/trip-changes';
import { assertCanBoardAtStop, canBoardAtStop, lockActiveTrip } from './trip-access';

async function findTicketByPnr({ db, actor }: ActorContext, text: string): Promise<TicketRecord | undefined> {
  const pnr = parsePnr(text);
  if (pnr === null) return undefined;
  return selectTicketRecords(db, actor.company.id).where('ticket.pnr', '=', pnr).executeTakeFirst();
}

/** Returns the outcome that refuses `ticket` on the trip, or null if its passengers can board. */
function findRefusal(
  { actor, clock }: ActorContext,
  ticket: TicketRecord,
  tripId: string,
): BoardingOutcome | null {
  const status = getEffectiveStatus(ticket, clock.now());
  if (status === 'cancelled' || status === 'refunded' || status === 'rescheduled') return 'cancelled';
  if (ticket.tripId !== tripId) return 'wrong_trip';
  if (!canBoardAtStop(actor, ticket.boardingStopId)) return 'wrong_stop';
  return status === 'sold' ? null : 'unpaid';
}

export async function boardPassengers(
  context: ActorTransactionContext,
  tripId: string,
  input: BoardingInput,
): Promise<BoardingResult> {
  await lockActiveTrip(context, tripId);
  const ticket = await findTicketByPnr(context, input.pnr);
  if (ticket === undefined) return { outcome: 'not_found', ticket: null };
  const refusal = findRefusal(context, ticket, tripId);
  if (refusal !== null) return { outcome: refusal, ticket: await getTicket(context, ticket.id) };

  const seatNumbers = input.seatNumbers ?? ticket.seatNumbers;
  assertSeatsOnTicket(ticket, seatNumbers);
  const hadAllBoarded = seatNumbers.every((seatNumber) => ticket.boardedSeatNumbers.includes(seatNumber));
  await setPassengersBoarded(context, ticket, seatNumbers, true);
  return {
    outcome: hadAllBoarded ? 'already_boarded' : 'boarded',
    ticket: await getTicket(context, ticket.id),
  };
}

export async function undoBoarding(
  context: ActorTransactionContext,
  ticketId: string,
  seatNumbers: string[],
): Promise<Ticket> {
  const ticket = await lockTicket(context, context.actor.company.id, ticketId);
  assertCanBoardAtStop(context.actor, ticket.boardingStopId);
  assertIssued(ticket, context.clock.now());
  assertSeatsOnTicket(ticket, seatNumbers);

  await setPassengersBoarded(context, ticket, seatNumbers, false);
  return getTicket(context, ticketId);
}
