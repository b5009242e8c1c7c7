import { getTimestampDate, MINUTE_MS } from '@bus/contract';
import { tzOffset } from '@date-fns/tz';

function formatUtcOffset(offsetMinutes: number): string {
  const hours = String(Math.floor(Math.abs(offsetMinutes) / 60)).padStart(2, '0');
  const minutes = String(Math.abs(offsetMinutes) % 60).padStart(2, '0');
  return `${offsetMinutes < 0 ? '-' : '+'}${hours}:${minutes}`;
}

/** Formats as ISO 8601 at the offset of `timezone`. A timestamp inside a JSON aggregate arrives as a string. */
export function formatTimestamp(instant: Date | string, timezone: string): string {
  const date = new Date(instant);
  const offsetMinutes = tzOffset(timezone, date);
  const localTime = new Date(date.getTime() + offsetMinutes * MINUTE_MS);
  return localTime.toISOString().replace(/(\.000)?Z$/, formatUtcOffset(offsetMinutes));
}

export function getBusinessDate(instant: Date, timezone: string): string {
  return getTimestampDate(formatTimestamp(instant, timezone));
}

export function addMinutes(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * MINUTE_MS);
}
