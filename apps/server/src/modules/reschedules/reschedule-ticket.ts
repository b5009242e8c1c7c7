import type { RescheduleInput, RescheduleQuote, Ticket } from '@bus/contract';
import type { ActorContext, ActorTransactionContext } from '../../context';
import { createValidationError } from '../../errors';
import { assertQuoteUnchanged } from '../refunds/quote-cancellation';
import { collectPayment } from '../sales/collect-payment';
import { getTicket } from '../tickets/get-ticket';
import { completeReschedule } from './complete-reschedule';
import { getReschedulePair, lockReschedulePair } from './reschedule-pair';
import { assertReschedulable, calculateRescheduleQuote } from './reschedule-rules';

export async function quoteReschedule(
  { db, actor, clock }: ActorContext,
  ticketId: string,
  heldTicketId: string,
): Promise<RescheduleQuote> {
  const pair = await getReschedulePair(db, actor.company.id, ticketId, heldTicketId);
  assertReschedulable(pair, actor, clock.now());
  return calculateRescheduleQuote(pair);
}

/** Returns the new ticket. It is still a hold while a charge for the fare difference is pending. */
export async function rescheduleTicket(
  context: ActorTransactionContext,
  ticketId: string,
  input: RescheduleInput,
): Promise<Ticket> {
  const { actor, clock } = context;
  const pair = await lockReschedulePair(context, actor.company.id, ticketId, input.heldTicketId);
  const now = clock.now();

  assertReschedulable(pair, actor, now);
  const { differenceCents } = calculateRescheduleQuote(pair);
  assertQuoteUnchanged('expectedDifferenceCents', input.expectedDifferenceCents, differenceCents);

  if (differenceCents <= 0) {
    await completeReschedule(context, pair, null, now);
    return getTicket(context, input.heldTicketId);
  }

  if (input.payment === undefined) {
    throw createValidationError('payment', `is required to collect differenceCents (${differenceCents})`);
  }
  const payment = await collectPayment(
    context,
    pair.newTicket,
    { ...input.payment, amountCents: differenceCents, rescheduledTicketId: ticketId },
    now,
  );
  if (payment.status === 'paid') await completeReschedule(context, pair, payment, now);
  return getTicket(context, input.heldTicketId);
}
