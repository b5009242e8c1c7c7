import type { Company } from '@bus/contract';
import { sql } from 'kysely';
import type { Database } from '../../db/schema';
import { calculatePercentage } from '../../values/percentage';
import { insertLedgerEntries } from '../ledger/entries';
import { listFareRefunds, type RefundRecord } from '../payments/refund-queries';
import { sumAmountCents } from '../payments/refund-rules';
import { getTicketRecord, type TicketRecord } from '../tickets/queries';

/** Returns the fare of the seats that are neither refunded nor moved to another ticket. */
function calculateCommissionBaseCents(ticket: TicketRecord, refunds: RefundRecord[]): number {
  const refundedFareCents = refunds
    .filter((refund) => refund.kind === 'cancellation' && refund.status === 'paid')
    .reduce((totalCents, refund) => totalCents + refund.amountCents + refund.feeCents, 0);
  const transferredCents =
    ticket.status === 'rescheduled' ? ticket.seatFareCents * ticket.seatNumbers.length : 0;
  return ticket.totalFareCents - refundedFareCents - transferredCents;
}

/**
 * Appends the difference between the commission that the seller has earned on a ticket and what the ledger
 * holds. Rounding the total, not each change, leaves exactly 0 after the last seat is refunded.
 */
export async function reconcileCommission(
  db: Database,
  company: Company,
  ticketId: string,
  now: Date,
): Promise<void> {
  const ticket = await getTicketRecord(db, company.id, ticketId);
  const baseCents = calculateCommissionBaseCents(ticket, await listFareRefunds(db, [ticketId]));
  const earnedCents = calculatePercentage(baseCents, ticket.commissionRate ?? 0, company.currency);
  const entries = await db
    .selectFrom('ledgerEntry')
    .select('amountCents')
    .where('ticketId', '=', ticketId)
    .where('type', '=', sql.lit('commission'))
    .execute();

  const amountCents = earnedCents - sumAmountCents(entries);
  if (amountCents === 0) return;
  const { agentId: userId, counterId, tripId } = ticket;
  await insertLedgerEntries(
    db,
    company,
    [{ type: 'commission', amountCents, userId, counterId, tripId, ticketId }],
    now,
  );
}
