import { type Dependencies, runTransaction, type TransactionContext } from '../../context';
import type { Database } from '../../db/schema';
import type { Charge } from '../../services/payment-gateway';
import { getActor } from '../identity/actor-queries';
import {
  cancelPendingCharges,
  getPaymentRecord,
  type PaymentRecord,
  updatePayment,
} from '../payments/queries';
import { lockReschedulePair } from '../reschedules/reschedule-pair';
import { recordTicketExpiry } from '../sales/expire-tickets';
import { insertTicketEvent } from '../tickets/history';
import { lockTicket } from '../tickets/queries';
import { type LockedCharge, settlePaidCharge } from './settle-paid-charge';

/** What the gateway reported: a charge, its refusal to create one, or null if it has none. */
export type GatewayReport = Charge | { status: 'refused' } | null;

export function isChargeOverdue(payment: PaymentRecord, now: Date): boolean {
  return payment.expiresAt !== null && payment.expiresAt <= now;
}

async function lockCharge(
  context: TransactionContext,
  { id, companyId, ticketId, rescheduledTicketId }: PaymentRecord,
): Promise<LockedCharge> {
  const { oldTicket, newTicket: ticket } =
    rescheduledTicketId === null
      ? { oldTicket: null, newTicket: await lockTicket(context, companyId, ticketId) }
      : await lockReschedulePair(context, companyId, rescheduledTicketId, ticketId);
  const payment = await getPaymentRecord(context.db, companyId, id);
  return { payment, ticket, oldTicket, now: context.clock.now() };
}

/** The seats stay held or booked, so that the passenger can pay another way. */
async function failCharge(db: Database, { payment, now }: LockedCharge): Promise<void> {
  await updatePayment(db, payment.id, { status: 'failed', qrText: null });
  await insertTicketEvent(db, payment.ticketId, { type: 'charge_failed', actor: null, createdAt: now });
}

/** A hold ends with its charge. A booking keeps its own expiry. */
async function expireCharge(db: Database, { ticket, now }: LockedCharge): Promise<void> {
  await cancelPendingCharges(db, ticket.id);
  await insertTicketEvent(db, ticket.id, { type: 'charge_expired', actor: null, createdAt: now });
  if (ticket.status === 'held') await recordTicketExpiry(db, ticket, now);
}

async function applyReport(
  context: TransactionContext,
  locked: LockedCharge,
  report: GatewayReport,
): Promise<void> {
  const { db, logger } = context;
  const { payment, now } = locked;
  if (payment.status === 'paid' || payment.status === 'refunded') return;

  if (report?.status === 'paid') {
    const actor = await getActor(db, payment.userId);
    const isRecordable = report.currency === actor.company.currency && report.amountCents > 0;
    if (isRecordable) return settlePaidCharge({ ...context, actor }, locked, report);

    const { currency, amountCents, reference } = report;
    logger.error(
      { paymentId: payment.id, currency, amountCents, reference },
      'Paid charge has an unusable amount or currency',
    );
    if (payment.status === 'pending') await failCharge(db, locked);
    return;
  }

  if (payment.status !== 'pending') return;
  const hasEnded = report?.status === 'expired' || report?.status === 'cancelled';
  if (hasEnded || isChargeOverdue(payment, now)) return expireCharge(db, locked);
  if (report?.status === 'failed' || report?.status === 'refused') return failCharge(db, locked);
  if (report !== null)
    await updatePayment(db, payment.id, { reference: report.reference, qrText: report.qrText });
}

/**
 * Applies a gateway's report to a charge, and returns the updated payment. Creation, polling, callbacks and
 * jobs all end here. A repeated or outdated report changes nothing.
 */
export function settleCharge(
  dependencies: Dependencies,
  payment: PaymentRecord,
  report: GatewayReport,
): Promise<PaymentRecord> {
  return runTransaction(dependencies, async (context) => {
    await applyReport(context, await lockCharge(context, payment), report);
    return getPaymentRecord(context.db, payment.companyId, payment.id);
  });
}
