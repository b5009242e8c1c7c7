import type { Trip } from '@bus/contract';
import { t } from 'i18next';
import { formatCoach, formatDateTime } from '../../i18n/format';

/** "Today 10:00 · Chattogram · AC · Coach 301" */
export function formatTripSummary(trip: Trip, today: string): string {
  return [formatDateTime(trip.departAt, today), trip.stops.at(-1)?.name, formatCoach(trip)].join(' · ');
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
