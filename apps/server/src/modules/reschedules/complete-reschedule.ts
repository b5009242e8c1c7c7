import type { ActorTransactionContext } from '../../context';
import type { Database } from '../../db/schema';
import { insertLedgerEntries, type NewLedgerEntry } from '../ledger/entries';
import { cancelPendingCharges, type PaymentRecord } from '../payments/queries';
import { reconcileCommission } from '../refunds/commission';
import { createDueRefunds, planRefund } from '../refunds/refund-plan';
import { buildPaymentEntry } from '../sales/complete-sale';
import { calculateBookingExpiry } from '../tickets/eligibility';
import { listActivePassengers, savePassengers } from '../tickets/passengers';
import { transitionTicket } from '../tickets/status';
import { releaseSeats, updateTicketSeats } from '../trips/seat-inventory';
import { calculateRescheduleQuote, type ReschedulePair } from './reschedule-rules';

/** The passengers take the new seats in order. */
async function copyPassengers(db: Database, { oldTicket, newTicket }: ReschedulePair): Promise<void> {
  const oldPassengers = await listActivePassengers(db, oldTicket.id);
  const passengers = oldPassengers.map((passenger, index) => ({
    ...passenger,
    seatNumber: newTicket.seatNumbers[index] ?? passenger.seatNumber,
  }));
  await savePassengers(db, newTicket, passengers);
}

async function replaceTicket(
  { db, actor }: ActorTransactionContext,
  pair: ReschedulePair,
  now: Date,
): Promise<void> {
  const { oldTicket, newTicket } = pair;
  const { newFareCents } = calculateRescheduleQuote(pair);
  const isSold = oldTicket.status === 'sold';
  const status = isSold ? 'sold' : 'booked';
  const expiresAt = isSold ? null : calculateBookingExpiry(newTicket);

  await cancelPendingCharges(db, newTicket.id);
  await copyPassengers(db, pair);
  await updateTicketSeats(db, newTicket, { status, expiresAt });
  await transitionTicket(
    db,
    newTicket,
    {
      status,
      expiresAt,
      soldAt: isSold ? now : null,
      seatFareCents: newFareCents / newTicket.seatNumbers.length,
      totalFareCents: newFareCents,
      agentId: oldTicket.agentId,
      counterId: oldTicket.counterId,
      commissionRate: oldTicket.commissionRate,
      replacedTicketIds: [...oldTicket.replacedTicketIds, oldTicket.id],
    },
    { type: 'reissued', actor, createdAt: now, details: { pnr: oldTicket.pnr } },
  );

  await cancelPendingCharges(db, oldTicket.id);
  await releaseSeats(db, oldTicket, { wasCancelled: true });
  await transitionTicket(
    db,
    oldTicket,
    { status: 'rescheduled', replacedByTicketId: newTicket.id },
    { type: 'rescheduled', actor, createdAt: now, details: { pnr: newTicket.pnr } },
  );
}

function buildTransferEntries(
  { oldTicket, newTicket }: ReschedulePair,
  amountCents: number,
): NewLedgerEntry[] {
  const seatCount = oldTicket.seatNumbers.length;
  const transfer = { type: 'transfer', userId: oldTicket.agentId, counterId: oldTicket.counterId } as const;
  return [
    {
      ...transfer,
      tripId: oldTicket.tripId,
      ticketId: oldTicket.id,
      amountCents: -amountCents,
      seatCount: -seatCount,
    },
    { ...transfer, tripId: newTicket.tripId, ticketId: newTicket.id, amountCents, seatCount },
  ];
}

/**
 * Replaces the old ticket with the new one, and moves a paid fare and its commission along.
 * `payment` is the paid fare difference, or null if none is owed. The caller holds both trips' locks.
 */
export async function completeReschedule(
  context: ActorTransactionContext,
  pair: ReschedulePair,
  payment: PaymentRecord | null,
  now: Date,
): Promise<void> {
  const { db, actor } = context;
  const { oldTicket, newTicket } = pair;
  await replaceTicket(context, pair, now);
  if (oldTicket.status !== 'sold') return;

  const { oldFareCents, differenceCents } = calculateRescheduleQuote(pair);
  const entries = buildTransferEntries(pair, oldFareCents);
  if (payment !== null) entries.push({ ...buildPaymentEntry(payment, newTicket.tripId), type: 'sale' });
  await insertLedgerEntries(db, actor.company, entries, now);
  await reconcileCommission(db, actor.company, oldTicket.id, now);
  await reconcileCommission(db, actor.company, newTicket.id, now);

  if (differenceCents < 0) {
    const plan = await planRefund(db, oldTicket, -differenceCents);
    await createDueRefunds(context, newTicket, plan, {
      kind: 'fare_difference',
      feeCents: 0,
      seatNumbers: [],
    });
  }
}
