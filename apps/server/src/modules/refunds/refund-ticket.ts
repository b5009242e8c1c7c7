import type { RefundInput, Ticket } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { AppError } from '../../errors';
import { listFareRefunds, type RefundRecord } from '../payments/refund-queries';
import { listPayoutMethods, sumAmountCents } from '../payments/refund-rules';
import { getTicket } from '../tickets/get-ticket';
import { lockTicket, type TicketRecord } from '../tickets/queries';
import { cancelLockedTicket } from './cancel-ticket';
import { payOutRefunds } from './pay-refund';
import { assertQuoteUnchanged } from './quote-cancellation';

/** Cancels the requested seats that are still sold, and returns every refund that is due for the request. */
async function collectDueRefunds(
  context: ActorTransactionContext,
  ticket: TicketRecord,
  input: RefundInput,
): Promise<RefundRecord[]> {
  const soldSeatNumbers = ticket.status === 'sold' ? ticket.seatNumbers : [];
  const requestedSeatNumbers = input.seatNumbers ?? soldSeatNumbers;
  const unsoldSeatNumbers = requestedSeatNumbers.filter(
    (seatNumber) => !soldSeatNumbers.includes(seatNumber),
  );
  const isRequested = (refund: RefundRecord): boolean =>
    input.seatNumbers === undefined ||
    (refund.kind === 'cancellation' &&
      refund.seatNumbers.every((seatNumber) => unsoldSeatNumbers.includes(seatNumber)));

  const refunds = await listFareRefunds(context.db, [ticket.id]);
  const dueRefunds = refunds.filter((refund) => refund.status === 'due' && isRequested(refund));
  const dueSeatNumbers = dueRefunds.flatMap((refund) => refund.seatNumbers);
  const seatNumbers =
    input.seatNumbers?.filter((seatNumber) => !dueSeatNumbers.includes(seatNumber)) ?? soldSeatNumbers;

  if (seatNumbers.length === 0 && dueRefunds.length > 0) return dueRefunds;
  if (ticket.status !== 'sold') {
    throw new AppError(
      'INVALID_TICKET_STATUS',
      `Ticket (${ticket.id}) is ${ticket.status}, with no refund due`,
    );
  }
  return [...dueRefunds, ...(await cancelLockedTicket(context, ticket, { ...input, seatNumbers }))];
}

/**
 * Cancels and pays out in one transaction, so a refused payout also rolls the cancellation back.
 * Of a fare that was paid by several methods, the parts that `input.method` cannot pay stay due.
 */
export async function refundTicket(
  context: ActorTransactionContext,
  ticketId: string,
  input: RefundInput,
): Promise<Ticket> {
  const { actor } = context;
  const ticket = await lockTicket(context, actor.company.id, ticketId);
  const refunds = await collectDueRefunds(context, ticket, input);
  assertQuoteUnchanged('expectedRefundCents', input.expectedRefundCents, sumAmountCents(refunds));

  const matchingRefunds = refunds.filter((refund) =>
    listPayoutMethods(actor, refund.method).includes(input.method),
  );
  // With no match, paying all of them reports why the method is refused.
  await payOutRefunds(context, ticketId, matchingRefunds.length > 0 ? matchingRefunds : refunds, input);
  return getTicket(context, ticketId);
}
