import type { ActorTransactionContext } from '../../context';
import type { Database } from '../../db/schema';
import { addMinutes } from '../../values/business-time';
import { insertLedgerEntries } from '../ledger/entries';
import { notifyUsers } from '../notifications/notify-users';
import { cancelPendingCharges, type PaymentRecord, updatePayment } from '../payments/queries';
import { insertRefund } from '../payments/refund-queries';
import { completeReschedule } from '../reschedules/complete-reschedule';
import { calculateRescheduleQuote, findRescheduleRefusal } from '../reschedules/reschedule-rules';
import { buildPaymentEntry, completeSale } from '../sales/complete-sale';
import { insertTicketEvent } from '../tickets/history';
import type { TicketRecord } from '../tickets/queries';
import { getEffectiveStatus, getTicketTripStatus } from '../tickets/status';
import { isTripOpen } from '../trips/departure-rules';
import type { LockedCharge } from './lock-charge';

/** The last status query of a charge runs up to one job interval after its expiry. */
const SETTLEMENT_GRACE_MINUTES = 2;

/** Once a hold has expired, setup can delete its trip or remove its seats, and the inventory rows remain. */
async function ownsAllSeats(db: Database, ticket: TicketRecord): Promise<boolean> {
  const { rowCount } = await db
    .selectFrom('seatInventory')
    .innerJoin('trip', 'trip.id', 'seatInventory.tripId')
    .innerJoin('coachLayout', 'coachLayout.id', 'trip.layoutId')
    .select((eb) => eb.fn.countAll<number>().as('rowCount'))
    .where('tripId', '=', ticket.tripId)
    .where('ticketId', '=', ticket.id)
    .where('trip.archivedAt', 'is', null)
    .where((eb) => eb('seatNumber', '=', eb.fn.any('coachLayout.seatNumbers')))
    .executeTakeFirstOrThrow();
  return rowCount === ticket.seatNumbers.length * ticket.legCount;
}

/** Returns the amount that completes the sale or reschedule now, or null if it can no longer be completed. */
function findAmountDueCents({ payment, ticket, oldTicket, now }: LockedCharge): number | null {
  const graceMinutes = payment.status === 'pending' ? SETTLEMENT_GRACE_MINUTES : 0;
  const status = getEffectiveStatus(ticket, addMinutes(now, -graceMinutes));
  const isUnpaid = status === 'held' || status === 'booked';
  if (!isUnpaid || !isTripOpen(getTicketTripStatus(ticket, now))) return null;
  if (oldTicket === null) return ticket.totalFareCents;

  const pair = { oldTicket, newTicket: ticket };
  const refusal = findRescheduleRefusal(pair, now);
  // The cutoff was met when the charge started, so it does not apply again.
  const canReschedule = status === 'held' && (refusal === null || refusal === 'cutoff_passed');
  return canReschedule ? calculateRescheduleQuote(pair).differenceCents : null;
}

async function recordOverpayment(
  context: ActorTransactionContext,
  { payment, ticket, now }: LockedCharge,
): Promise<void> {
  const { db, actor } = context;
  const { companyId, ticketId, amountCents } = payment;
  const entry = { ...buildPaymentEntry(payment, ticket.tripId), type: 'overpayment' } as const;
  await insertLedgerEntries(db, actor.company, [entry], now);
  await insertRefund(db, {
    companyId,
    ticketId,
    paymentId: payment.id,
    kind: 'overpayment',
    method: payment.method,
    amountCents,
    createdByUserId: payment.userId,
    createdAt: now,
  });
  await insertTicketEvent(db, ticketId, {
    type: 'overpaid',
    actor: null,
    createdAt: now,
    details: { amountCents },
  });
  await notifyUsers(
    context,
    companyId,
    { kind: 'late_payment', ticketId, pnr: ticket.pnr, amountCents },
    { userIds: [payment.userId], permission: 'refunds.approve' },
  );
}

/** Completes the charge's sale or reschedule, or records the money as an overpayment. The actor started the charge. */
export async function settlePaidCharge(
  context: ActorTransactionContext,
  locked: LockedCharge,
  { amountCents, reference }: Pick<PaymentRecord, 'amountCents' | 'reference'>,
): Promise<void> {
  const { db, actor } = context;
  const { ticket, oldTicket, now } = locked;
  const canComplete = amountCents === findAmountDueCents(locked) && (await ownsAllSeats(db, ticket));

  const changes = {
    status: 'paid',
    amountCents,
    reference,
    qrText: null,
    isOverpayment: !canComplete,
  } as const;
  await updatePayment(db, locked.payment.id, changes);
  const payment = { ...locked.payment, ...changes };

  if (!canComplete) return recordOverpayment(context, { ...locked, payment });
  if (oldTicket !== null) return completeReschedule(context, { oldTicket, newTicket: ticket }, payment, now);
  // A newer charge is pending if the passenger paid a code that had been replaced.
  await cancelPendingCharges(db, ticket.id);
  await completeSale(context, actor, ticket, payment, now);
}
