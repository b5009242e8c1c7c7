import { createValidationError } from '../../errors';

interface StopParameter {
  /** The request field that a validation error names. */
  field: string;
  stopId: string;
}

export interface StopRange<Stop> {
  first: Stop;
  last: Stop;
  /** From `first` to `last`, both included. */
  stops: Stop[];
}

function getStop<Stop extends { stopId: string }>(stops: Stop[], { field, stopId }: StopParameter): Stop {
  const stop = stops.find((candidate) => candidate.stopId === stopId);
  if (stop === undefined)
    throw createValidationError(field, `stop (${stopId}) is outside the route or segment`);
  return stop;
}

/** Returns the part of the ordered `stops` between two of them. `start` must precede `end`. */
export function getStopRange<Stop extends { stopId: string }>(
  stops: Stop[],
  start: StopParameter,
  end: StopParameter,
): StopRange<Stop> {
  const first = getStop(stops, start);
  const last = getStop(stops, end);
  const firstIndex = stops.indexOf(first);
  const lastIndex = stops.indexOf(last);
  if (firstIndex >= lastIndex) {
    throw createValidationError(
      end.field,
      `index (${lastIndex}) must be greater than the index of ${start.field} (${firstIndex})`,
    );
  }
  return { first, last, stops: stops.slice(firstIndex, lastIndex + 1) };
}

export function getSegmentRange<Stop extends { stopId: string }>(
  stops: Stop[],
  segment: { fromStopId: string; toStopId: string },
): StopRange<Stop> {
  return getStopRange(
    stops,
    { field: 'fromStopId', stopId: segment.fromStopId },
    { field: 'toStopId', stopId: segment.toStopId },
  );
}
