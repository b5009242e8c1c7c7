import type { BookInput, Ticket } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { cancelPendingCharges } from '../payments/queries';
import { assertBookingOpen, calculateBookingExpiry } from '../tickets/eligibility';
import { getTicket } from '../tickets/get-ticket';
import { savePassengers } from '../tickets/passengers';
import { lockTicket } from '../tickets/queries';
import { getTicketTripStatus, transitionTicket } from '../tickets/status';
import { assertTripOpen } from '../trips/departure-rules';
import { updateTicketSeats } from '../trips/seat-inventory';
import { assertOwnActiveHold } from './hold-rules';

export async function bookTicket(
  context: ActorTransactionContext,
  ticketId: string,
  input: BookInput,
): Promise<Ticket> {
  const { db, actor, clock } = context;
  const ticket = await lockTicket(context, actor.company.id, ticketId);
  const now = clock.now();

  assertTripOpen(ticket.tripId, getTicketTripStatus(ticket, now));
  assertOwnActiveHold(ticket, actor, now);
  assertBookingOpen(ticket, now);

  const changes = { status: 'booked', expiresAt: calculateBookingExpiry(ticket) } as const;
  await cancelPendingCharges(db, ticketId);
  await savePassengers(db, ticket, input.passengers);
  await updateTicketSeats(db, ticket, changes);
  await transitionTicket(db, ticket, changes, { type: 'booked', actor, createdAt: now });
  return getTicket(context, ticketId);
}
