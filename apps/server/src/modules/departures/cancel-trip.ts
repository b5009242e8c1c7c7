import type { Trip } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { cancelUnpaidTickets } from '../tickets/trip-changes';
import { getTrip } from '../trips/get-trip';
import { notifyDisruption } from '../trips/notify-disruption';
import { markTripCancelled } from '../trips/trip-updates';
import { assertTripUnfinished, lockActiveTrip } from './trip-access';

/** Sold tickets stay sold until each is refunded or rescheduled. */
export async function cancelTrip(
  context: ActorTransactionContext,
  tripId: string,
  reason: string,
): Promise<Trip> {
  const trip = await lockActiveTrip(context, tripId);
  const now = context.clock.now();
  assertTripUnfinished(trip, now);

  await markTripCancelled(context.db, tripId, reason, now);
  // The owners of holds and bookings are recipients only while those tickets are active.
  await notifyDisruption(context, trip, { kind: 'trip_cancelled', reason });
  await cancelUnpaidTickets(context, tripId, reason);
  return getTrip(context, tripId);
}
