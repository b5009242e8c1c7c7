import { MINUTE_MS, type TripStatus, type TripStop } from '@bus/contract';
import { AppError } from '../../errors';
import { addMinutes } from '../../values/business-time';

/** How long past its expected time a stop stays open once boarding has started. */
export const MAX_BOARDING_OVERRUN_MINUTES = 120;

export interface DepartureState {
  expectedAt: Date;
  boardingStartedAt: Date | null;
  departedAt: Date | null;
}

export function hasDeparted(stop: DepartureState, now: Date): boolean {
  if (stop.departedAt !== null) return true;
  const overrunMinutes = stop.boardingStartedAt === null ? 0 : MAX_BOARDING_OVERRUN_MINUTES;
  return now > addMinutes(stop.expectedAt, overrunMinutes);
}

/** A late coach can start boarding after its expected time, for as long as that would reopen the stop. */
export function canStartBoarding(stop: DepartureState, now: Date): boolean {
  return stop.boardingStartedAt === null && !hasDeparted({ ...stop, boardingStartedAt: now }, now);
}

export function getStopStatus(stop: DepartureState, now: Date): TripStop['status'] {
  if (hasDeparted(stop, now)) return 'departed';
  return stop.boardingStartedAt === null ? 'scheduled' : 'boarding';
}

/** Returns the trip's status as seen from `stop`. */
export function getTripStatus(cancelledAt: Date | null, stop: DepartureState, now: Date): TripStatus {
  return cancelledAt === null ? getStopStatus(stop, now) : 'cancelled';
}

export function isTripOpen(status: TripStatus): boolean {
  return status === 'scheduled' || status === 'boarding';
}

export function assertTripOpen(tripId: string, status: TripStatus): void {
  if (status === 'cancelled') throw new AppError('TRIP_CANCELLED', `Trip (${tripId}) is cancelled`);
  if (status === 'departed')
    throw new AppError('TRIP_DEPARTED', `Trip (${tripId}) has departed from the boarding stop`);
}

export function calculateDelayMinutes(stop: { scheduledAt: Date; expectedAt: Date }): number {
  return Math.round((stop.expectedAt.getTime() - stop.scheduledAt.getTime()) / MINUTE_MS);
}
