import type { BlockingRecord } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import type { Database } from '../../../db/schema';
import { archiveCoachLayout, getCoachLayout } from '../../catalog/coach-layouts';
import { assertNotInUse, REFERENCE_QUERY_LIMIT } from '../record-in-use';
import { listBlockingTrips, selectUnfinishedTrips } from '../trip-usage';

/** Lists one fare of each route that has fares for the layout. */
async function listBlockingFares(db: Database, layoutId: string): Promise<BlockingRecord[]> {
  const fares = await db
    .selectFrom('fare')
    .innerJoin('route', 'route.id', 'fare.routeId')
    .distinctOn('fare.routeId')
    .select(['fare.id', 'route.name'])
    .where('fare.layoutId', '=', layoutId)
    .orderBy('fare.routeId')
    .limit(REFERENCE_QUERY_LIMIT)
    .execute();
  return fares.map((fare) => ({ ...fare, type: 'fare' }));
}

export async function deleteCoachLayout(context: ActorTransactionContext, layoutId: string): Promise<void> {
  const { db, actor, clock } = context;
  const layout = await getCoachLayout(db, actor.company.id, layoutId);
  const trips = selectUnfinishedTrips(context).where('trip.layoutId', '=', layout.id);
  assertNotInUse(`Coach layout (${layout.id})`, [
    ...(await listBlockingTrips(context, trips)),
    ...(await listBlockingFares(db, layout.id)),
  ]);

  await archiveCoachLayout(db, layout.id, clock.now());
}
