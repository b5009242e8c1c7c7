import type { Actor } from '@bus/contract';
import type { TransactionContext } from '../../context';
import { calculatePercentage } from '../../values/percentage';
import { insertLedgerEntries, type NewLedgerEntry } from '../ledger/entries';
import type { PaymentRecord } from '../payments/queries';
import type { TicketRecord } from '../tickets/queries';
import { transitionTicket } from '../tickets/status';
import { updateTicketSeats } from '../trips/seat-inventory';

/** Builds the fields that every ledger entry of a received payment has. */
export function buildPaymentEntry(payment: PaymentRecord, tripId: string): Omit<NewLedgerEntry, 'type'> {
  const { id, ticketId, userId, counterId, amountCents, method, reference, isGatewayCharge } = payment;
  return {
    paymentId: id,
    tripId,
    ticketId,
    userId,
    counterId,
    amountCents,
    method,
    reference,
    isGatewayCharge,
  };
}

/** Turns a hold or booking into a sale by `seller`, who took `payment`. */
export async function completeSale(
  { db, analytics, runAfterCommit }: TransactionContext,
  seller: Actor,
  ticket: TicketRecord,
  payment: PaymentRecord,
  now: Date,
): Promise<void> {
  const { company } = seller;
  const { commissionRate } = seller.user;
  const { userId, counterId, method, amountCents } = payment;
  const { id: ticketId, tripId } = ticket;
  const seatCount = ticket.seatNumbers.length;

  await updateTicketSeats(db, ticket, { status: 'sold', expiresAt: null });
  await transitionTicket(
    db,
    ticket,
    { status: 'sold', soldAt: now, agentId: userId, counterId, commissionRate },
    { type: 'sold', actor: seller, createdAt: now },
  );

  const commissionCents = calculatePercentage(amountCents, commissionRate, company.currency);
  const entries: NewLedgerEntry[] = [
    { ...buildPaymentEntry(payment, tripId), type: 'sale', seatCount },
    { type: 'commission', amountCents: commissionCents, userId, counterId, tripId, ticketId },
  ];
  await insertLedgerEntries(db, company, entries, now);
  runAfterCommit(() =>
    analytics?.trackEvent({
      name: 'sale_completed',
      companyId: company.id,
      userId,
      method,
      seatCount,
      amountCents,
    }),
  );
}
