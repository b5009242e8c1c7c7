import type { Trip } from '@bus/contract';
import { t } from 'i18next';
import { formatDateTime } from '../../i18n/format';

/** "Today 10:00 · Chattogram · Coach 301" */
export function formatTripSummary(trip: Trip, today: string): string {
  return t('departures.summary', {
    departure: formatDateTime(trip.departAt, today),
    destination: trip.stops.at(-1)?.name,
    coachNumber: trip.coachNumber,
  });
}

/** "Dhaka to Cumilla" */
export function formatStopRange(
  trip: Trip,
  points: { boardingStopId: string; droppingStopId: string },
): string {
  const findStopName = (stopId: string): string | undefined =>
    trip.stops.find((stop) => stop.stopId === stopId)?.name;
  return t('departures.stopRange', {
    from: findStopName(points.boardingStopId),
    to: findStopName(points.droppingStopId),
  });
}
