import type { ActorTransactionContext } from '../../context';
import { AppError } from '../../errors';
import { getRefundRecord, type RefundRecord } from '../payments/refund-queries';
import { lockTicket, type TicketRecord } from '../tickets/queries';

/** Locks the trip of the refund's ticket, then reads both. Throws REFUND_ALREADY_PAID unless it is due. */
export async function lockDueRefund(
  context: ActorTransactionContext,
  refundId: string,
): Promise<{ refund: RefundRecord; ticket: TicketRecord }> {
  const { db, actor } = context;
  const { ticketId } = await getRefundRecord(db, actor.company.id, refundId);
  const ticket = await lockTicket(context, actor.company.id, ticketId);
  const refund = await getRefundRecord(db, actor.company.id, refundId);
  if (refund.status !== 'due')
    throw new AppError('REFUND_ALREADY_PAID', `Refund (${refundId}) is already paid`);
  return { refund, ticket };
}
