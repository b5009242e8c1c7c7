import type { ActorTransactionContext } from '../../../context';
import { deleteRouteFares } from '../../catalog/fares';
import { archiveRoute, getRoute } from '../../catalog/routes';
import { assertNotInUse } from '../record-in-use';
import { listBlockingTrips, selectUnfinishedTrips } from '../trip-usage';

export async function deleteRoute(context: ActorTransactionContext, routeId: string): Promise<void> {
  const { db, actor, clock } = context;
  const route = await getRoute(db, actor.company.id, routeId);
  const trips = selectUnfinishedTrips(context).where('trip.routeId', '=', route.id);
  assertNotInUse(`Route (${route.id})`, await listBlockingTrips(context, trips));

  await deleteRouteFares(db, route.id);
  await archiveRoute(db, route.id, clock.now());
}
