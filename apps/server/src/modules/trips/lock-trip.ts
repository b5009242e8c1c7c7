import type { Compilable } from 'kysely';
import type { TransactionContext } from '../../context';
import { type Parameter, type ParameterSet, precompileQuery } from '../../db/precompile';
import type { Database } from '../../db/schema';
import { createNotFoundError } from '../../errors';

export interface TripLock {
  tripId: string;
  seatMapVersion: number;
}

function buildLockQuery(
  db: Database,
  companyId: Parameter<string>,
  tripId: Parameter<string>,
): Compilable<TripLock> {
  return db
    .updateTable('trip')
    .set((eb) => ({ seatMapVersion: eb('seatMapVersion', '+', 1) }))
    .where('companyId', '=', companyId)
    .where('id', '=', tripId)
    .returning(['id as tripId', 'seatMapVersion']);
}

const tripLockQuery = precompileQuery(
  (db, { companyId, tripId }: ParameterSet<{ companyId: string; tripId: string }>) =>
    buildLockQuery(db, companyId, tripId),
);

const ticketTripLockQuery = precompileQuery(
  (db, { companyId, ticketId }: ParameterSet<{ companyId: string; ticketId: string }>) => {
    const tripId = db.selectFrom('ticket').select('tripId').where('id', '=', ticketId).$asScalar();
    return buildLockQuery(db, companyId, tripId);
  },
);

/** Reports the lock's `seatMapVersion` to open seat maps, if the transaction commits. */
function publishAfterCommit({ runAfterCommit, tripChangeBus }: TransactionContext, lock: TripLock): void {
  runAfterCommit(() => tripChangeBus.publishChange(lock));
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
  const lock = await tripLockQuery.executeTakeFirst(context.db, { companyId, tripId });
  if (lock === undefined) throw createNotFoundError('Trip', tripId);
  publishAfterCommit(context, lock);
  return lock;
}

/** `lockTrip` for the trip of a ticket. A ticket's `tripId` never changes. */
export async function lockTripOfTicket(
  context: TransactionContext,
  companyId: string,
  ticketId: string,
): Promise<TripLock> {
  const lock = await ticketTripLockQuery.executeTakeFirst(context.db, { companyId, ticketId });
  if (lock === undefined) throw createNotFoundError('Ticket', ticketId);
  publishAfterCommit(context, lock);
  return lock;
}
