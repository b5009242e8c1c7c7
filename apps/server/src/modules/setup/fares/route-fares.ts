import type { RouteFares, RouteFaresQuery, SegmentFareInput } from '@bus/contract';
import type { ActorContext, ActorTransactionContext } from '../../../context';
import { selectFares, writeRouteFares } from '../../catalog/fares';
import { getRoute } from '../../catalog/routes';
import { assertFaresValid } from './assert-fares-valid';

export async function getRouteFares(
  { db, actor }: ActorContext,
  routeId: string,
  { layoutId, fromStopId }: RouteFaresQuery,
): Promise<RouteFares> {
  const route = await getRoute(db, actor.company.id, routeId);
  const routeFares = selectFares(db, actor.company.id)
    .where('routeId', '=', route.id)
    .where((eb) => eb.or([eb('layoutId', 'is', null), eb('layoutId', '=', layoutId ?? null)]));
  const requestedFares =
    fromStopId === undefined ? routeFares : routeFares.where('fromStopId', '=', fromStopId);
  const origins = routeFares
    .clearSelect()
    .select((eb) => ['fromStopId', eb.fn.count<number>('toStopId').distinct().as('pricedSegmentCount')])
    .groupBy('fromStopId');
  return { fares: await requestedFares.execute(), origins: await origins.execute() };
}

export async function editRouteFares(
  context: ActorTransactionContext,
  routeId: string,
  fares: SegmentFareInput[],
): Promise<void> {
  await assertFaresValid(context, routeId, fares);
  await writeRouteFares(context.db, context.actor.company.id, routeId, fares);
}
