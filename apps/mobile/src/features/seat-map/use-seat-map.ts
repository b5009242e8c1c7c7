import { type SeatMap, type SeatMapQuery, SECOND_MS } from '@bus/contract';
import { usePolling } from '../../api/use-polling';
import type { QueryState } from '../../ui/query-view';
import { useGetSeatMapQuery } from './seat-map-api';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

/** Loads a segment's seat map and keeps it up to date. */
export function useSeatMap(tripId: string, { fromStopId, toStopId }: SeatMapQuery): QueryState<SeatMap> {
  return useGetSeatMapQuery({ tripId, fromStopId, toStopId }, usePolling(REFRESH_INTERVAL_MS));
}
