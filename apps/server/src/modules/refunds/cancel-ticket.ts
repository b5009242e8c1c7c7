import type { CancelInput, Ticket } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import type { RefundRecord } from '../payments/refund-queries';
import { sumAmountCents } from '../payments/refund-rules';
import { cancelSeats } from '../tickets/cancel-seats';
import { getTicket } from '../tickets/get-ticket';
import { insertTicketEvent } from '../tickets/history';
import { getTicketRecord, lockTicket, type TicketRecord } from '../tickets/queries';
import { completeTicketRefund } from './complete-ticket-refund';
import { assertQuoteUnchanged, planCancellation } from './quote-cancellation';
import { createDueRefunds } from './refund-plan';

/** Cancels seats of a locked ticket, and returns the refunds that become due. */
export async function cancelLockedTicket(
  context: ActorTransactionContext,
  ticket: TicketRecord,
  { seatNumbers = ticket.seatNumbers, feeWaiverReason }: CancelInput,
): Promise<RefundRecord[]> {
  const { db, actor, clock } = context;
  const now = clock.now();
  const isFeeWaived = feeWaiverReason !== undefined;
  const cancellation = await planCancellation(context, ticket, { seatNumbers, isFeeWaived }, now);

  await cancelSeats(db, ticket, seatNumbers, { actor, createdAt: now });
  if (isFeeWaived) {
    const details = { reason: feeWaiverReason };
    await insertTicketEvent(db, ticket.id, { type: 'fee_waived', actor, createdAt: now, details });
  }
  const { feeCents } = cancellation;
  return createDueRefunds(context, ticket, cancellation, { kind: 'cancellation', feeCents, seatNumbers });
}

export async function cancelTicket(
  context: ActorTransactionContext,
  ticketId: string,
  input: CancelInput,
): Promise<Ticket> {
  const { db, actor, clock } = context;
  const ticket = await lockTicket(context, actor.company.id, ticketId);
  const refunds = await cancelLockedTicket(context, ticket, input);
  assertQuoteUnchanged('expectedRefundCents', input.expectedRefundCents, sumAmountCents(refunds));

  // At a 100% fee no payout follows, and the refunds of the other seats may all be paid.
  await completeTicketRefund(context, await getTicketRecord(db, actor.company.id, ticketId), clock.now());
  return getTicket(context, ticketId);
}
