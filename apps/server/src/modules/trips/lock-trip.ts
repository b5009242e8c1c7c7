import type { Expression } from 'kysely';
import type { TransactionContext } from '../../context';
import { createNotFoundError } from '../../errors';

export interface TripLock {
  tripId: string;
  seatMapVersion: number;
}

/** Also reports the new version to open seat maps, if the transaction commits. */
async function incrementSeatMapVersion(
  { db, runAfterCommit, tripChangeBus }: TransactionContext,
  companyId: string,
  tripId: string | Expression<string>,
): Promise<TripLock | undefined> {
  const lock = await db
    .updateTable('trip')
    .set((eb) => ({ seatMapVersion: eb('seatMapVersion', '+', 1) }))
    .where('companyId', '=', companyId)
    .where('id', '=', tripId)
    .returning(['id as tripId', 'seatMapVersion'])
    .executeTakeFirst();
  if (lock !== undefined) runAfterCommit(() => tripChangeBus.publishChange(lock));
  return lock;
}

/**
 * Serializes changes to a trip's seats and tickets until the transaction ends.
 * Call it first, and read the trip, its tickets and the clock after it. Lock several trips in id order.
 */
export async function lockTrip(
  context: TransactionContext,
  companyId: string,
  tripId: string,
): Promise<TripLock> {
  const lock = await incrementSeatMapVersion(context, companyId, tripId);
  if (lock === undefined) throw createNotFoundError('Trip', tripId);
  return lock;
}

/** `lockTrip` for the trip of a ticket. A ticket's `tripId` never changes. */
export async function lockTripOfTicket(
  context: TransactionContext,
  companyId: string,
  ticketId: string,
): Promise<TripLock> {
  const tripId = context.db.selectFrom('ticket').select('tripId').where('id', '=', ticketId).$asScalar();
  const lock = await incrementSeatMapVersion(context, companyId, tripId);
  if (lock === undefined) throw createNotFoundError('Ticket', ticketId);
  return lock;
}
