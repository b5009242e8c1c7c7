import type { Trip, TripInput } from '@bus/contract';
import type { ActorTransactionContext } from '../../../context';
import { createId } from '../../../db/ids';
import { getCoachLayout } from '../../catalog/coach-layouts';
import { getRoute } from '../../catalog/routes';
import { getTrip } from '../../trips/get-trip';
import { insertTrips } from '../../trips/schedule';

export async function createTrip(context: ActorTransactionContext, input: TripInput): Promise<Trip> {
  const { db, actor } = context;
  const route = await getRoute(db, actor.company.id, input.routeId);
  const layout = await getCoachLayout(db, actor.company.id, input.layoutId);

  const trip = {
    id: createId(),
    layoutId: layout.id,
    departAt: new Date(input.departAt),
    coachNumber: input.coachNumber,
  };
  await insertTrips(db, actor.company, route, [trip]);
  return getTrip(context, trip.id);
}
