import type { Trip } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { assertTripOpen, canStartBoarding, getStopStatus } from '../trips/departure-rules';
import { getTrip } from '../trips/get-trip';
import { markBoardingStarted } from '../trips/trip-updates';
import { assertCanBoardAtStop, getTripStop, lockActiveTrip } from './trip-access';

/** A repeated request changes nothing while the stop is still boarding. */
export async function startBoarding(
  context: ActorTransactionContext,
  tripId: string,
  stopId: string,
): Promise<Trip> {
  const trip = await lockActiveTrip(context, tripId);
  const now = context.clock.now();
  const stop = getTripStop(trip, stopId);
  assertCanBoardAtStop(context.actor, stopId);

  if (canStartBoarding(stop, now)) await markBoardingStarted(context.db, tripId, stop.stopIndex, now);
  else assertTripOpen(tripId, getStopStatus(stop, now));
  return getTrip(context, tripId);
}
