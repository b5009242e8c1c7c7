import type { Trip } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { getTrip } from '../trips/get-trip';
import { markStopsDeparted } from '../trips/trip-updates';
import { getTripStop, lockActiveTrip } from './trip-access';

export async function markDeparted(
  context: ActorTransactionContext,
  tripId: string,
  stopId: string,
): Promise<Trip> {
  const trip = await lockActiveTrip(context, tripId);
  const stop = getTripStop(trip, stopId);

  await markStopsDeparted(context.db, tripId, stop.stopIndex, context.clock.now());
  return getTrip(context, tripId);
}
