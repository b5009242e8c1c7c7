import type { DelayInput, Trip } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { AppError } from '../../errors';
import { addMinutes } from '../../values/business-time';
import { moveBookingExpiries } from '../tickets/trip-changes';
import { calculateDelayMinutes } from '../trips/departure-rules';
import { getTrip } from '../trips/get-trip';
import { notifyDisruption } from '../trips/notify-disruption';
import type { TripRecord, TripStopRecord } from '../trips/queries';
import { setStopDelays } from '../trips/trip-updates';
import { getTripStop, lockActiveTrip } from './trip-access';

function assertDelayAllowed(trip: TripRecord, stop: TripStopRecord, delayMinutes: number): void {
  // A stop whose expected time has only passed can be delayed, because a delay is often reported late.
  if (stop.departedAt !== null) {
    throw new AppError('TRIP_DEPARTED', `Trip (${trip.id}) is marked departed from stop (${stop.stopId})`);
  }

  const previousStop = trip.stops[stop.stopIndex - 1];
  if (
    previousStop?.departedAt === null &&
    addMinutes(stop.scheduledAt, delayMinutes) < previousStop.expectedAt
  ) {
    throw new AppError(
      'DELAY_OUT_OF_ORDER',
      `delayMinutes (${delayMinutes}) would put stop (${stop.stopId}) before the previous stop's expectedAt`,
    );
  }
}

export async function delayTrip(
  context: ActorTransactionContext,
  tripId: string,
  { stopId, delayMinutes }: DelayInput,
): Promise<Trip> {
  const trip = await lockActiveTrip(context, tripId);
  const fromStop = getTripStop(trip, stopId);
  assertDelayAllowed(trip, fromStop, delayMinutes);

  const affectedStops = trip.stops.slice(fromStop.stopIndex);
  if (affectedStops.some((stop) => calculateDelayMinutes(stop) !== delayMinutes)) {
    await setStopDelays(context.db, tripId, fromStop.stopIndex, delayMinutes);
    await notifyDisruption(context, trip, { kind: 'trip_delayed', delayMinutes });
    await moveBookingExpiries(context, tripId);
  }
  return getTrip(context, tripId);
}
