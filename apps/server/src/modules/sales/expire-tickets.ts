import { type Dependencies, runTransaction, type TransactionContext } from '../../context';
import type { Database } from '../../db/schema';
import { lockTicket, type TicketRecord } from '../tickets/queries';
import { hasExpired, transitionTicket } from '../tickets/status';
import { releaseSeats } from '../trips/seat-inventory';

export async function recordTicketExpiry(db: Database, ticket: TicketRecord, now: Date): Promise<void> {
  await releaseSeats(db, ticket, { wasCancelled: false });
  await transitionTicket(
    db,
    ticket,
    { status: 'cancelled' },
    { type: 'expired', actor: null, createdAt: now },
  );
}

async function expireTicket(context: TransactionContext, companyId: string, ticketId: string): Promise<void> {
  const ticket = await lockTicket(context, companyId, ticketId);
  const now = context.clock.now();
  // The ticket may have been sold or extended while this transaction waited for the lock.
  if (!hasExpired(ticket, now)) return;
  // The charge's last status query decides whether this ticket is sold or expires.
  if (ticket.pendingChargeExpiresAt !== null) return;
  await recordTicketExpiry(context.db, ticket, now);
}

/** Records the expiry of holds and bookings. Their seats already count as free. */
export async function expireTickets(dependencies: Dependencies): Promise<void> {
  const expiredTickets = await dependencies.db
    .selectFrom('ticket')
    .select(['id', 'companyId'])
    .where('expiresAt', '<=', dependencies.clock.now())
    .execute();
  for (const { id, companyId } of expiredTickets) {
    await runTransaction(dependencies, (context) => expireTicket(context, companyId, id));
  }
}
