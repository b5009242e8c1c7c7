import { sql } from 'kysely';
import type { Database } from '../../db/schema';

// Every function here requires the trip lock.

export async function markBoardingStarted(
  db: Database,
  tripId: string,
  stopIndex: number,
  now: Date,
): Promise<void> {
  await db
    .updateTable('tripStop')
    .set({ boardingStartedAt: now })
    .where('tripId', '=', tripId)
    .where('stopIndex', '=', stopIndex)
    .execute();
}

/** Marks the stop at `stopIndex` and every earlier stop. A stop that is already marked keeps its time. */
export async function markStopsDeparted(
  db: Database,
  tripId: string,
  stopIndex: number,
  now: Date,
): Promise<void> {
  await db
    .updateTable('tripStop')
    .set({ departedAt: now })
    .where('tripId', '=', tripId)
    .where('stopIndex', '<=', stopIndex)
    .where('departedAt', 'is', null)
    .execute();
}

/** Replaces the delay of the stop at `fromStopIndex` and of every later stop. */
export async function setStopDelays(
  db: Database,
  tripId: string,
  fromStopIndex: number,
  delayMinutes: number,
): Promise<void> {
  await db
    .updateTable('tripStop')
    .set({ expectedAt: sql`scheduled_at + make_interval(mins => ${delayMinutes})` })
    .where('tripId', '=', tripId)
    .where('stopIndex', '>=', fromStopIndex)
    .execute();
}

export async function markTripCancelled(
  db: Database,
  tripId: string,
  reason: string,
  now: Date,
): Promise<void> {
  await db
    .updateTable('trip')
    .set({ cancelledAt: now, cancelReason: reason })
    .where('id', '=', tripId)
    .execute();
}

export async function setTripCoach(
  db: Database,
  tripId: string,
  { layoutId, coachNumber }: { layoutId: string; coachNumber: string },
): Promise<void> {
  await db.updateTable('trip').set({ layoutId, coachNumber }).where('id', '=', tripId).execute();
}
