import { type Actor, ANY_STOP_BOARDING_PERMISSIONS } from '@bus/contract';
import type { ActorTransactionContext } from '../../context';
import { AppError, createValidationError } from '../../errors';
import { hasPermission } from '../identity/actor';
import { hasDeparted } from '../trips/departure-rules';
import { lockTrip } from '../trips/lock-trip';
import { getTripRecord, type TripRecord, type TripStopRecord } from '../trips/queries';

/** Locks and reads a trip, and throws TRIP_CANCELLED if it is cancelled. Read the clock after this call. */
export async function lockActiveTrip(context: ActorTransactionContext, tripId: string): Promise<TripRecord> {
  const companyId = context.actor.company.id;
  await lockTrip(context, companyId, tripId);
  const trip = await getTripRecord(context.db, companyId, tripId);
  if (trip.cancelledAt !== null) throw new AppError('TRIP_CANCELLED', `Trip (${tripId}) is cancelled`);
  return trip;
}

export function assertTripUnfinished(trip: TripRecord, now: Date): void {
  if (trip.stops.every((stop) => hasDeparted(stop, now))) {
    throw new AppError('TRIP_DEPARTED', `Trip (${trip.id}) has reached its last stop`);
  }
}

/** `field` is the request field that the validation error names. */
export function getTripStop(trip: TripRecord, stopId: string, field = 'stopId'): TripStopRecord {
  const stop = trip.stops.find((candidate) => candidate.stopId === stopId);
  if (stop === undefined) throw createValidationError(field, `stop (${stopId}) is not on trip (${trip.id})`);
  return stop;
}

export function canBoardAtStop(actor: Actor, stopId: string): boolean {
  return (
    actor.counter?.stopId === stopId ||
    ANY_STOP_BOARDING_PERMISSIONS.some((permission) => hasPermission(actor, permission))
  );
}

export function assertCanBoardAtStop(actor: Actor, stopId: string): void {
  if (!canBoardAtStop(actor, stopId)) {
    throw new AppError('PERMISSION_DENIED', `stopId (${stopId}) is not the stop of the user's counter`);
  }
}
