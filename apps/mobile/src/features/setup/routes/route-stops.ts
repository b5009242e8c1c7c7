import type { Route, StopReference } from '@bus/contract';
import { t } from 'i18next';
import { formatMinutes } from '../../../i18n/format';

export type RouteStop = Route['stops'][number];

const DEFAULT_LEG_MINUTES = 60;

export function getTotalMinutes(stops: RouteStop[]): number {
  return stops.at(-1)?.offsetMinutes ?? 0;
}

/** "3 stops · 5 h 30 min" */
export function formatRouteSummary(stops: RouteStop[]): string {
  return t('network.routes.summary', {
    stopCount: stops.length,
    duration: formatMinutes(getTotalMinutes(stops)),
  });
}

function suggestOffsetMinutes(previousStop: RouteStop | undefined, nextStop: RouteStop | undefined): number {
  if (previousStop === undefined) return 0;
  if (nextStop === undefined) return previousStop.offsetMinutes + DEFAULT_LEG_MINUTES;
  return Math.round((previousStop.offsetMinutes + nextStop.offsetMinutes) / 2);
}

/** The other stops keep their times. */
export function insertStop(stops: RouteStop[], index: number, { id, name }: StopReference): RouteStop[] {
  const offsetMinutes = suggestOffsetMinutes(stops[index - 1], stops[index]);
  return [...stops.slice(0, index), { stopId: id, name, offsetMinutes }, ...stops.slice(index)];
}

/** The other stops keep the travel times between them. */
export function removeStop(stops: RouteStop[], index: number): RouteStop[] {
  const remainingStops = stops.filter((_, stopIndex) => stopIndex !== index);
  const startMinutes = remainingStops[0]?.offsetMinutes ?? 0;
  return remainingStops.map((stop) => ({ ...stop, offsetMinutes: stop.offsetMinutes - startMinutes }));
}

/** Swaps the stops at `index` and `index + 1`. The times stay at their indexes, so they never decrease. */
export function swapWithNextStop(stops: RouteStop[], index: number): RouteStop[] {
  const [stop, nextStop] = stops.slice(index);
  if (stop === undefined || nextStop === undefined) return stops;
  return [
    ...stops.slice(0, index),
    { ...nextStop, offsetMinutes: stop.offsetMinutes },
    { ...stop, offsetMinutes: nextStop.offsetMinutes },
    ...stops.slice(index + 2),
  ];
}

/** Adds `minutes` to the stop at `startIndex` and to every later stop. */
export function shiftStops(stops: RouteStop[], startIndex: number, minutes: number): RouteStop[] {
  return stops.map((stop, index) =>
    index < startIndex ? stop : { ...stop, offsetMinutes: stop.offsetMinutes + minutes },
  );
}

export function reverseStops(stops: RouteStop[]): RouteStop[] {
  const totalMinutes = getTotalMinutes(stops);
  return stops.map((stop) => ({ ...stop, offsetMinutes: totalMinutes - stop.offsetMinutes })).reverse();
}
