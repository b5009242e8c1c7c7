import type { BlockSeatsInput, Trip } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { assertSeatsInLayout } from '../catalog/assert-seats-in-layout';
import { getTrip } from '../trips/get-trip';
import { claimSeats, releaseBlockedSeats } from '../trips/seat-inventory';
import { getTripStop, lockActiveTrip } from './trip-access';

export async function blockSeats(
  context: ActorTransactionContext,
  tripId: string,
  { seatNumbers, reason, fromStopId }: BlockSeatsInput,
): Promise<Trip> {
  const trip = await lockActiveTrip(context, tripId);
  assertSeatsInLayout('seatNumbers', seatNumbers, trip.seatNumbers);

  await claimSeats(
    context.db,
    {
      tripId,
      seatNumbers,
      fromStopIndex: fromStopId === undefined ? 0 : getTripStop(trip, fromStopId, 'fromStopId').stopIndex,
      toStopIndex: trip.stops.length - 1,
      status: 'blocked',
      ticketId: null,
      expiresAt: null,
      blockReason: reason,
      expectedVersion: trip.seatMapVersion,
      newVersion: trip.seatMapVersion,
    },
    context.clock.now(),
  );
  return getTrip(context, tripId);
}

/** A seat that is not blocked stays unchanged. */
export async function unblockSeats(
  context: ActorTransactionContext,
  tripId: string,
  seatNumbers: string[],
): Promise<Trip> {
  await lockActiveTrip(context, tripId);
  await releaseBlockedSeats(context.db, tripId, seatNumbers);
  return getTrip(context, tripId);
}
