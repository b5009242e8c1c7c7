import type { Trip, TripInput } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { getCoachLayout } from '../../catalog/coach-layouts';
import { getRoute } from '../../catalog/routes';
import { getTrip } from '../../trips/get-trip';
import { insertTrip } from '../../trips/schedule';

export async function createTrip(context: ActorTransactionContext, input: TripInput): Promise<Trip> {
  const { db, actor } = context;
  const route = await getRoute(db, actor.company.id, input.routeId);
  const layout = await getCoachLayout(db, actor.company.id, input.layoutId);

  const tripId = await insertTrip(db, actor.company, {
    route,
    layoutId: layout.id,
    departAt: new Date(input.departAt),
    coachNumber: input.coachNumber,
  });
  return getTrip(context, tripId);
}
