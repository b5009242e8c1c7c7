import type { NewRouteInput, Route } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { deleteFaresOutsideRoute, selectFares, writeRouteFares } from '../../catalog/fares';
import { getRoute, insertRoute } from '../../catalog/routes';
import { assertStopsExist } from '../../catalog/stops';

async function copyReversedFares(
  { db, actor }: ActorTransactionContext,
  sourceRouteId: string,
  targetRouteId: string,
): Promise<void> {
  const sourceRoute = await getRoute(db, actor.company.id, sourceRouteId);
  const fares = await selectFares(db, actor.company.id).where('routeId', '=', sourceRoute.id).execute();
  const reversedFares = fares.map((fare) => ({
    ...fare,
    fromStopId: fare.toStopId,
    toStopId: fare.fromStopId,
  }));
  await writeRouteFares(db, actor.company.id, targetRouteId, reversedFares);
  await deleteFaresOutsideRoute(db, targetRouteId);
}

export async function createRoute(context: ActorTransactionContext, input: NewRouteInput): Promise<Route> {
  const { db, actor } = context;
  const stopIds = input.stops.map((stop) => stop.stopId);
  await assertStopsExist(db, actor.company.id, stopIds);

  const routeId = await insertRoute(db, actor.company.id, input);
  if (input.reverseFaresOfRouteId) await copyReversedFares(context, input.reverseFaresOfRouteId, routeId);
  return getRoute(db, actor.company.id, routeId);
}
