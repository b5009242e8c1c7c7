import type { Trip } from '@bus/contract';
import type { ActorContext } from '../../context';
import { formatTimestamp } from '../../values/business-time';
import { calculateDelayMinutes, canStartBoarding, getStopStatus } from './departure-rules';
import { getTripRecord, type TripRecord } from './queries';

export function convertToTrip(record: TripRecord, timezone: string, now: Date): Trip {
  const stops = record.stops.map((stop) => ({
    stopId: stop.stopId,
    stopIndex: stop.stopIndex,
    name: stop.name,
    isBoardingPoint: stop.isBoardingPoint,
    isDroppingPoint: stop.isDroppingPoint,
    scheduledAt: formatTimestamp(stop.scheduledAt, timezone),
    expectedAt: formatTimestamp(stop.expectedAt, timezone),
    delayMinutes: calculateDelayMinutes(stop),
    status: getStopStatus(stop, now),
    isMarkedDeparted: stop.departedAt !== null,
    canStartBoarding: record.cancelledAt === null && canStartBoarding(stop, now),
  }));
  const firstStopStatus = stops[0]?.status ?? 'scheduled';
  return {
    id: record.id,
    routeId: record.routeId,
    routeName: record.routeName,
    layoutId: record.layoutId,
    coachType: record.coachType,
    coachNumber: record.coachNumber,
    departAt: formatTimestamp(record.departAt, timezone),
    status: record.cancelledAt === null ? firstStopStatus : 'cancelled',
    cancelReason: record.cancelReason,
    stops,
  };
}

export async function getTrip({ db, actor, clock }: ActorContext, tripId: string): Promise<Trip> {
  const record = await getTripRecord(db, actor.company.id, tripId);
  return convertToTrip(record, actor.company.timezone, clock.now());
}
