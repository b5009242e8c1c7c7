import type { Fare, FareInput } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { getCoachLayout } from '../../catalog/coach-layouts';
import { insertFare } from '../../catalog/fares';
import { getRoute } from '../../catalog/routes';
import { getSegmentRange } from '../../catalog/stop-range';

export async function createFare({ db, actor }: ActorTransactionContext, input: FareInput): Promise<Fare> {
  const route = await getRoute(db, actor.company.id, input.routeId);
  const { first, last } = getSegmentRange(route.stops, input);
  const layout = input.layoutId ? await getCoachLayout(db, actor.company.id, input.layoutId) : null;
  return insertFare(db, actor.company.id, {
    routeId: route.id,
    fromStopId: first.stopId,
    toStopId: last.stopId,
    layoutId: layout?.id,
    amountCents: input.amountCents,
  });
}
