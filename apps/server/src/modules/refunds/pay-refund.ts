import type { Actor, PaymentMethod, PayoutInput, Refund } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { AppError } from '../../errors';
import { hasPermission } from '../identity/actor';
import { insertLedgerEntries, type NewLedgerEntry } from '../ledger/entries';
import { updatePayment } from '../payments/queries';
import {
  convertToRefund,
  getRefundRecord,
  type RefundRecord,
  requiresApproval,
  updateRefund,
} from '../payments/refund-queries';
import { listPayoutMethods } from '../payments/refund-rules';
import { insertTicketEvent } from '../tickets/history';
import { getTicketRecord, type TicketRecord } from '../tickets/queries';
import { reconcileCommission } from './commission';
import { completeTicketRefund } from './complete-ticket-refund';
import { lockDueRefund } from './lock-refund';

function assertPayable(refund: RefundRecord, actor: Actor, method: PaymentMethod): void {
  if (requiresApproval(refund, actor)) {
    throw new AppError(
      'REFUND_APPROVAL_REQUIRED',
      `The refunded total (${refund.cumulativeCents}) exceeds refundLimitCents (${actor.user.refundLimitCents})`,
    );
  }
  if (listPayoutMethods(actor, refund.method).includes(method)) return;
  throw new AppError(
    method === 'cash' ? 'REFUND_APPROVAL_REQUIRED' : 'REFUND_METHOD_MISMATCH',
    `method (${method}) differs from the method of the payment (${refund.method})`,
  );
}

async function recordPayout(
  { db, actor, analytics, runAfterCommit }: ActorTransactionContext,
  ticket: TicketRecord,
  refund: RefundRecord,
  payout: PayoutInput,
  now: Date,
): Promise<void> {
  const { amountCents, feeCents, paymentId } = refund;
  const { method } = payout;
  const reference = method === 'cash' ? null : payout.reference;
  const userId = actor.user.id;
  const isOverpayment = refund.kind === 'overpayment';

  await updateRefund(db, refund.id, {
    status: 'paid',
    approvedByUserId: refund.approvedByUserId ?? (hasPermission(actor, 'refunds.approve') ? userId : null),
    paidByUserId: userId,
    paidMethod: method,
    reference,
    paidAt: now,
  });
  const entry: NewLedgerEntry = {
    type: isOverpayment ? 'overpayment' : 'refund',
    amountCents: -amountCents,
    seatCount: -refund.seatCount,
    method,
    reference,
    userId,
    counterId: actor.counter?.id ?? null,
    tripId: ticket.tripId,
    ticketId: ticket.id,
    paymentId,
  };
  await insertLedgerEntries(db, actor.company, [entry], now);
  await insertTicketEvent(db, ticket.id, {
    type: 'refund_paid',
    actor,
    createdAt: now,
    details: { amountCents },
  });

  if (isOverpayment) await updatePayment(db, paymentId, { status: 'refunded' });
  runAfterCommit(() =>
    analytics?.trackEvent({
      name: 'refund_done',
      companyId: ticket.companyId,
      userId,
      method,
      amountCents,
      feeCents,
    }),
  );
}

/** Pays `refunds`, which are due on one ticket. The caller holds the trip's lock. */
export async function payOutRefunds(
  context: ActorTransactionContext,
  ticketId: string,
  refunds: RefundRecord[],
  payout: PayoutInput,
): Promise<void> {
  const { db, actor, clock } = context;
  const ticket = await getTicketRecord(db, actor.company.id, ticketId);
  const now = clock.now();

  for (const refund of refunds) {
    assertPayable(refund, actor, payout.method);
    await recordPayout(context, ticket, refund, payout, now);
  }
  await reconcileCommission(db, actor.company, ticketId, now);
  await completeTicketRefund(context, ticket, now);
}

export async function payRefund(
  context: ActorTransactionContext,
  refundId: string,
  payout: PayoutInput,
): Promise<Refund> {
  const { db, actor } = context;
  const { refund } = await lockDueRefund(context, refundId);
  await payOutRefunds(context, refund.ticketId, [refund], payout);
  return convertToRefund(await getRefundRecord(db, actor.company.id, refundId), actor);
}
