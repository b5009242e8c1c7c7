import { getTimestampDate, MINUTE_MS } from '@bus/contract';
import { tzOffset } from '@date-fns/tz';

const MAX_CACHED_OFFSET_COUNT = 10_000;
const offsetMinutesCache = new Map<string, number>();

/** Caches by minute, because `tzOffset` formats a date through Intl and an offset changes only on a whole minute. */
function getOffsetMinutes(timezone: string, instant: Date): number {
  const cacheKey = `${timezone} ${Math.floor(instant.getTime() / MINUTE_MS)}`;
  const cachedOffsetMinutes = offsetMinutesCache.get(cacheKey);
  if (cachedOffsetMinutes !== undefined) return cachedOffsetMinutes;

  if (offsetMinutesCache.size >= MAX_CACHED_OFFSET_COUNT) offsetMinutesCache.clear();
  const offsetMinutes = tzOffset(timezone, instant);
  offsetMinutesCache.set(cacheKey, offsetMinutes);
  return offsetMinutes;
}

function formatUtcOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Formats as ISO 8601 at the offset of `timezone`. A timestamp inside a JSON aggregate arrives as a string. */
export function formatTimestamp(instant: Date | string, timezone: string): string {
  const date = new Date(instant);
  const offsetMinutes = getOffsetMinutes(timezone, date);
  const localTime = new Date(date.getTime() + offsetMinutes * MINUTE_MS);
  return localTime.toISOString().replace(/(\.000)?Z$/, formatUtcOffset(offsetMinutes));
}

export function getBusinessDate(instant: Date, timezone: string): string {
  return getTimestampDate(formatTimestamp(instant, timezone));
}

export function addMinutes(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * MINUTE_MS);
}
