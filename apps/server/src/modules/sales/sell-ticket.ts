import type { SellInput, Ticket } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { createValidationError } from '../../errors';
import { getTicket } from '../tickets/get-ticket';
import { savePassengers } from '../tickets/passengers';
import { lockTicket } from '../tickets/queries';
import { getEffectiveStatus, getTicketTripStatus } from '../tickets/status';
import { assertTripOpen } from '../trips/departure-rules';
import { collectPayment } from './collect-payment';
import { completeSale } from './complete-sale';
import { assertOwnActiveHold } from './hold-rules';

/** Sells the user's own hold, or anyone's booking. With a pending charge, the ticket keeps its status. */
export async function sellTicket(
  context: ActorTransactionContext,
  ticketId: string,
  input: SellInput,
): Promise<Ticket> {
  const { db, actor, clock } = context;
  const ticket = await lockTicket(context, actor.company.id, ticketId);
  const now = clock.now();

  assertTripOpen(ticket.tripId, getTicketTripStatus(ticket, now));
  if (getEffectiveStatus(ticket, now) !== 'booked') assertOwnActiveHold(ticket, actor, now);
  if (input.passengers === undefined && !ticket.hasPassengers) {
    throw createValidationError('passengers', 'is required, because the ticket has none');
  }

  if (input.passengers !== undefined) await savePassengers(db, ticket, input.passengers);
  const payment = await collectPayment(
    context,
    ticket,
    { ...input.payment, amountCents: ticket.totalFareCents, rescheduledTicketId: null },
    now,
  );
  if (payment.status === 'paid') await completeSale(context, actor, ticket, payment, now);
  return getTicket(context, ticketId);
}
