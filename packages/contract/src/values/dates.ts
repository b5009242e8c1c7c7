export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** Adds calendar days to a `YYYY-MM-DD` date. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return (Date.parse(toDate) - Date.parse(fromDate)) / DAY_MS;
}

/** Returns `YYYY-MM-DD` at the timestamp's own offset, which in a response is the company's. */
export function getTimestampDate(timestamp: string): string {
  return timestamp.slice(0, 10);
}

/** Returns `HH:mm` at the timestamp's own offset, which in a response is the company's. */
export function getTimestampTime(timestamp: string): string {
  return timestamp.slice(11, 16);
}
