import type { Route, RouteInput } from '@bus/contract';
import { sql, type SqlBool } from 'kysely';
import type { ActorTransactionContext } from '../../../context';
import { deleteFaresOutsideRoute } from '../../catalog/fares';
import { getRoute, renameRoute, replaceRouteStops } from '../../catalog/routes';
import { assertStopsExist } from '../../catalog/stops';
import { replaceTripStops } from '../../trips/schedule';
import { canReplaceStops, lockTrips, selectTrips } from '../trip-usage';

const HAS_NO_DEPARTURE_STATE = sql<SqlBool>`not exists (select from trip_stop where trip_id = trip.id
  and (expected_at <> scheduled_at or boarding_started_at is not null or departed_at is not null))`;

/** Copies the route's stops to its future trips. A trip that has tickets, a delay or boarding keeps its own. */
async function applyRouteToTrips(context: ActorTransactionContext, route: Route): Promise<void> {
  const { db, actor, clock } = context;
  const futureTrips = selectTrips(context)
    .where('trip.routeId', '=', route.id)
    .where('trip.departAt', '>', clock.now())
    .where('trip.cancelledAt', 'is', null);
  await lockTrips(futureTrips);

  const stopIds = route.stops.map((stop) => stop.stopId);
  const trips = await futureTrips
    .select(['trip.id', 'trip.departAt'])
    .where(canReplaceStops(stopIds, clock.now()))
    .where(HAS_NO_DEPARTURE_STATE)
    .execute();
  await replaceTripStops(db, actor.company, route, trips);
}

export async function editRoute(
  context: ActorTransactionContext,
  routeId: string,
  { name, stops }: Partial<RouteInput>,
): Promise<Route> {
  const { db, actor } = context;
  const { id } = await getRoute(db, actor.company.id, routeId);
  if (name !== undefined) await renameRoute(db, id, name);
  if (stops === undefined) return getRoute(db, actor.company.id, id);

  const stopIds = stops.map((stop) => stop.stopId);
  await assertStopsExist(db, actor.company.id, stopIds);
  await replaceRouteStops(db, id, stops);
  await deleteFaresOutsideRoute(db, id);
  const route = await getRoute(db, actor.company.id, id);
  await applyRouteToTrips(context, route);
  return route;
}
