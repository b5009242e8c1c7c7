import { createContext, type ReactNode, use, useEffect, useId, useReducer } from 'react';
import { useSelector } from 'react-redux';
import { z } from 'zod';
import { selectIsOnline } from '../state/connection-slice';
import type { CoreState } from '../state/core-state';

/** When the server last confirmed the data of one query, by the server's clock. */
interface DataTime {
  reporterId: string;
  timeMs: number | null;
}

// The offline cache adds cachedAtMs to each response that it answers with. A paged query has one per page.
const responseSchema = z.object({ cachedAtMs: z.number().optional() });
const queryDataSchema = responseSchema.extend({ pages: z.array(responseSchema).optional() });

const OldestDataTimeContext = createContext<number | null>(null);
const ReportDataTimeContext = createContext<((dataTime: DataTime) => void) | null>(null);

function replaceDataTime(dataTimes: DataTime[], dataTime: DataTime): DataTime[] {
  const otherDataTimes = dataTimes.filter(({ reporterId }) => reporterId !== dataTime.reporterId);
  return dataTime.timeMs === null ? otherDataTimes : [...otherDataTimes, dataTime];
}

function findOldestTimeMs(timesMs: (number | null | undefined)[]): number | null {
  const knownTimesMs = timesMs.filter((timeMs) => typeof timeMs === 'number');
  return knownTimesMs.length > 0 ? Math.min(...knownTimesMs) : null;
}

/** Collects the age of a screen's queries for its StatusBanner. */
export function DataTimeProvider({ children }: { children: ReactNode }): ReactNode {
  const [dataTimes, reportDataTime] = useReducer(replaceDataTime, []);
  return (
    <ReportDataTimeContext value={reportDataTime}>
      <OldestDataTimeContext value={findOldestTimeMs(dataTimes.map(({ timeMs }) => timeMs))}>
        {children}
      </OldestDataTimeContext>
    </ReportDataTimeContext>
  );
}

/** Null if the screen shows no stale data. */
export function useOldestDataTimeMs(): number | null {
  return use(OldestDataTimeContext);
}

function findCacheTimeMs(data: unknown): number | null {
  const { cachedAtMs, pages = [] } = queryDataSchema.safeParse(data).data ?? {};
  return findOldestTimeMs([cachedAtMs, ...pages.map((page) => page.cachedAtMs)]);
}

interface ReportedQuery {
  currentData?: unknown;
  fulfilledTimeStamp?: number;
  isFetching: boolean;
}

/** Returns null if `query` has no data, or its data is current or about to be replaced. */
function getStaleDataTimeMs(state: CoreState, query: ReportedQuery): number | null {
  const { currentData, fulfilledTimeStamp, isFetching } = query;
  if (currentData === undefined || fulfilledTimeStamp === undefined) return null;
  // One request can fall back to the cache while the others succeed.
  if (selectIsOnline(state)) return isFetching ? null : findCacheTimeMs(currentData);
  return findCacheTimeMs(currentData) ?? fulfilledTimeStamp + state.serverClock.skewMs;
}

/** Tells the screen's StatusBanner how old the data of `query` is. */
export function useDataTimeReport(query: ReportedQuery): void {
  const reporterId = useId();
  const reportDataTime = use(ReportDataTimeContext);
  const timeMs = useSelector((state: CoreState) => getStaleDataTimeMs(state, query));

  useEffect(() => {
    if (timeMs === null) return;
    reportDataTime?.({ reporterId, timeMs });
    return () => reportDataTime?.({ reporterId, timeMs: null });
  }, [reportDataTime, reporterId, timeMs]);
}
