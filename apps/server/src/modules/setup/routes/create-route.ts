import type { Route, RouteInput } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { getRoute, insertRoute } from '../../catalog/routes';
import { assertStopsExist } from '../../catalog/stops';

export async function createRoute({ db, actor }: ActorTransactionContext, input: RouteInput): Promise<Route> {
  const stopIds = input.stops.map((stop) => stop.stopId);
  await assertStopsExist(db, actor.company.id, stopIds);
  const routeId = await insertRoute(db, actor.company.id, input);
  return getRoute(db, actor.company.id, routeId);
}
