import type { ActorTransactionContext } from '../../context';
import type { Database } from '../../db/schema';
import { notifyUsers } from '../notifications/notify-users';
import { insertRefund, listFareRefunds, type RefundRecord } from '../payments/refund-queries';
import {
  allocateRefund,
  exceedsRefundLimit,
  type RefundPart,
  sumAmountCents,
} from '../payments/refund-rules';
import type { TicketRecord } from '../tickets/queries';

export interface RefundPlan {
  /** Empty for a refund of 0. */
  parts: RefundPart[];
  /** What the refund limit applies to. 0 for a refund of 0. */
  cumulativeCents: number;
}

function listFarePayments(db: Database, ticketIds: string[]): Promise<RefundPart[]> {
  return db
    .selectFrom('payment')
    .select(['id as paymentId', 'method', 'amountCents'])
    .where('ticketId', 'in', ticketIds)
    .where('status', '=', 'paid')
    .where('isOverpayment', '=', false)
    .orderBy('id')
    .execute();
}

/** Plans a refund against the payments of `ticket` and of the tickets that it replaces. */
export async function planRefund(
  db: Database,
  ticket: TicketRecord,
  refundCents: number,
): Promise<RefundPlan> {
  if (refundCents === 0) return { parts: [], cumulativeCents: 0 };

  const ticketIds = [...ticket.replacedTicketIds, ticket.id];
  const payments = await listFarePayments(db, ticketIds);
  const earlierRefunds = await listFareRefunds(db, ticketIds);
  return {
    parts: allocateRefund(refundCents, payments, earlierRefunds),
    cumulativeCents: sumAmountCents(earlierRefunds) + refundCents,
  };
}

/** Stores `plan` as refunds that are due, and asks for approval if it is over the user's refund limit. */
export async function createDueRefunds(
  context: ActorTransactionContext,
  ticket: TicketRecord,
  { parts, cumulativeCents }: RefundPlan,
  { kind, feeCents, seatNumbers }: Pick<RefundRecord, 'kind' | 'feeCents' | 'seatNumbers'>,
): Promise<RefundRecord[]> {
  const { db, actor, clock } = context;
  const isApprovalRequested = exceedsRefundLimit(actor, cumulativeCents);

  const refunds: RefundRecord[] = [];
  for (const [index, part] of parts.entries()) {
    const refund = await insertRefund(db, {
      ...part,
      companyId: ticket.companyId,
      ticketId: ticket.id,
      kind,
      seatNumbers,
      feeCents: index === 0 ? feeCents : 0,
      seatCount: index === 0 ? seatNumbers.length : 0,
      cumulativeCents,
      isApprovalRequested,
      createdByUserId: actor.user.id,
      createdAt: clock.now(),
    });
    refunds.push(refund);
  }

  if (isApprovalRequested) {
    await notifyUsers(
      context,
      ticket.companyId,
      {
        kind: 'refund_approval_requested',
        ticketId: ticket.id,
        pnr: ticket.pnr,
        amountCents: sumAmountCents(parts),
        requesterName: actor.user.displayName,
      },
      { permission: 'refunds.approve' },
    );
  }
  return refunds;
}
