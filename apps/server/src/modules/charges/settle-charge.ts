import { type Dependencies, runTransaction, type TransactionContext } from '../../context';
import type { Database } from '../../db/schema';
import { enqueueJob, GATEWAY_MAX_ATTEMPT_COUNT } from '../../jobs/job';
import type { Charge } from '../../services/payment-gateway';
import { getActor } from '../identity/actor-queries';
import {
  CANCEL_CHARGE_JOB_NAME,
  cancelPendingCharges,
  getPaymentRecord,
  type PaymentRecord,
  updatePayment,
} from '../payments/queries';
import { recordTicketExpiry } from '../sales/expire-tickets';
import { insertTicketEvent } from '../tickets/history';
import { lockCharge, type LockedCharge } from './lock-charge';
import { findOtherPaymentByReference } from './queries';
import { reportWrongCurrency } from './report-wrong-currency';
import { settlePaidCharge } from './settle-paid-charge';

/** What the gateway reported: a charge, its refusal to create one, or null if it has none. */
export type GatewayReport = Charge | { status: 'refused' } | null;

export function isChargeOverdue(payment: PaymentRecord, now: Date): boolean {
  return payment.expiresAt !== null && payment.expiresAt <= now;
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

async function savePendingCharge(db: Database, payment: PaymentRecord, charge: Charge): Promise<void> {
  const otherPayment = await findOtherPaymentByReference(db, payment, charge.reference);
  const reference = otherPayment === undefined ? charge.reference : null;
  await updatePayment(db, payment.id, { reference, qrText: charge.qrText });
}

async function applyPaidReport(
  context: TransactionContext,
  locked: LockedCharge,
  charge: Charge,
): Promise<void> {
  const { db } = context;
  const { payment } = locked;
  const { amountCents } = charge;
  const actor = await getActor(db, payment.userId);
  const otherPayment = await findOtherPaymentByReference(db, payment, charge.reference);
  const isCompanyCurrency = charge.currency === actor.company.currency;
  // During a gateway outage, an agent can record this money by typing the reference from the passenger's wallet.
  const isAlreadyRecorded =
    otherPayment?.isGatewayCharge === false &&
    otherPayment.amountCents === amountCents &&
    otherPayment.createdAt >= payment.createdAt;

  if (isCompanyCurrency && amountCents > 0 && !isAlreadyRecorded) {
    const reference = otherPayment === undefined ? charge.reference : null;
    return settlePaidCharge({ ...context, actor }, locked, { amountCents, reference });
  }
  if (payment.status === 'pending') await failCharge(db, locked);
  if (!isCompanyCurrency) await reportWrongCurrency({ ...context, actor }, locked, charge);
}

async function applyReport(
  context: TransactionContext,
  locked: LockedCharge,
  report: GatewayReport,
): Promise<void> {
  const { db } = context;
  const { payment, now } = locked;
  if (payment.status === 'paid' || payment.status === 'refunded') return;
  if (report?.status === 'paid') return applyPaidReport(context, locked, report);

  if (payment.status !== 'pending') {
    // The first cancellation can reach the gateway before the request that creates the charge.
    if (report?.status === 'pending') {
      await enqueueJob(db, CANCEL_CHARGE_JOB_NAME, { paymentId: payment.id }, GATEWAY_MAX_ATTEMPT_COUNT);
    }
    return;
  }

  const hasEnded = report?.status === 'expired' || report?.status === 'cancelled';
  if (hasEnded || isChargeOverdue(payment, now)) return expireCharge(db, locked);
  if (report?.status === 'failed' || report?.status === 'refused') return failCharge(db, locked);
  if (report !== null) await savePendingCharge(db, payment, report);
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
