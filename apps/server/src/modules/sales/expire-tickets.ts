import { type Dependencies, runTransaction, type TransactionContext } from '../../context';
import { lockTicket } from '../tickets/queries';
import { hasExpired, transitionTicket } from '../tickets/status';
import { releaseSeats } from '../trips/seat-inventory';

async function expireTicket(context: TransactionContext, companyId: string, ticketId: string): Promise<void> {
  const ticket = await lockTicket(context, companyId, ticketId);
  const now = context.clock.now();
  // The ticket may have been sold or extended while this transaction waited for the lock.
  if (!hasExpired(ticket, now)) return;

  await releaseSeats(context.db, ticket, { wasCancelled: false });
  await transitionTicket(
    context.db,
    ticket,
    { status: 'cancelled' },
    { type: 'expired', actor: null, createdAt: now },
  );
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
