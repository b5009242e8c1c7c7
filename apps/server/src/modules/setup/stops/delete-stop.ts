import type { BlockingRecord } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import type { Database } from '../../../db/schema';
import { archiveStop, getStop } from '../../catalog/stops';
import { selectOpenOrigins } from '../../trips/trip-offers';
import { assertNotInUse, REFERENCE_QUERY_LIMIT } from '../record-in-use';
import { listBlockingTrips, selectTrips } from '../trip-usage';

async function listBlockingCounters(db: Database, stopId: string): Promise<BlockingRecord[]> {
  const counters = await db
    .selectFrom('counter')
    .select(['id', 'name'])
    .where('stopId', '=', stopId)
    .where('archivedAt', 'is', null)
    .orderBy('name')
    .limit(REFERENCE_QUERY_LIMIT)
    .execute();
  return counters.map((counter) => ({ ...counter, type: 'counter' }));
}

async function listBlockingRoutes(db: Database, stopId: string): Promise<BlockingRecord[]> {
  const routes = await db
    .selectFrom('routeStop')
    .innerJoin('route', 'route.id', 'routeStop.routeId')
    .select(['route.id', 'route.name'])
    .where('routeStop.stopId', '=', stopId)
    .where('route.archivedAt', 'is', null)
    .orderBy('route.name')
    .limit(REFERENCE_QUERY_LIMIT)
    .execute();
  return routes.map((route) => ({ ...route, type: 'route' }));
}

export async function deleteStop(context: ActorTransactionContext, stopId: string): Promise<void> {
  const { db, actor, clock } = context;
  const stop = await getStop(db, actor.company.id, stopId);
  const now = clock.now();

  const subject = `Stop (${stop.id})`;
  assertNotInUse(subject, [
    ...(await listBlockingCounters(db, stop.id)),
    ...(await listBlockingRoutes(db, stop.id)),
  ]);
  // A trip with tickets keeps a stop that its route has dropped.
  const tripIds = selectOpenOrigins(db, actor.company.id, now)
    .select('origin.tripId')
    .where('origin.stopId', '=', stop.id);
  assertNotInUse(
    subject,
    await listBlockingTrips(context, selectTrips(context).where('trip.id', 'in', tripIds)),
  );

  await archiveStop(db, stop.id, now);
}
