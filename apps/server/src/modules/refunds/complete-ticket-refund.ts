import type { ActorTransactionContext } from '../../context';
import { markFarePaymentsRefunded } from '../payments/queries';
import { listFareRefunds } from '../payments/refund-queries';
import type { TicketRecord } from '../tickets/queries';
import { transitionTicket } from '../tickets/status';

/** A cancelled ticket becomes refunded once it has a cancellation refund and no refund of its fare is due. */
export async function completeTicketRefund(
  { db, actor }: ActorTransactionContext,
  ticket: TicketRecord,
  now: Date,
): Promise<void> {
  if (ticket.status !== 'cancelled') return;
  const refunds = await listFareRefunds(db, [ticket.id]);
  const hasCancellationRefund = refunds.some((refund) => refund.kind === 'cancellation');
  if (!hasCancellationRefund || refunds.some((refund) => refund.status === 'due')) return;

  const methods = refunds.map((refund) => refund.method);
  await markFarePaymentsRefunded(db, [...ticket.replacedTicketIds, ticket.id], methods);
  await transitionTicket(db, ticket, { status: 'refunded' }, { type: 'refunded', actor, createdAt: now });
}
