import type { FareInput } from '@bus/contract';
import type { ActorContext } from '../../../context';
import { getCoachLayout } from '../../catalog/coach-layouts';
import { getRoute } from '../../catalog/routes';
import { getSegmentRange } from '../../catalog/stop-range';

/** Throws unless the route and each layout exist, and each fare's stops are on the route in that order. */
export async function assertFaresValid(
  { db, actor }: ActorContext,
  routeId: string,
  fares: Pick<FareInput, 'fromStopId' | 'toStopId' | 'layoutId'>[],
): Promise<void> {
  const route = await getRoute(db, actor.company.id, routeId);
  for (const fare of fares) getSegmentRange(route.stops, fare);
  const layoutIds = new Set(fares.flatMap((fare) => fare.layoutId ?? []));
  for (const layoutId of layoutIds) await getCoachLayout(db, actor.company.id, layoutId);
}
