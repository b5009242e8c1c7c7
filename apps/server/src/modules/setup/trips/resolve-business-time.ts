import { TZDate } from '@date-fns/tz';

/** Returns the instant at which clocks in `timezone` show `time` on `date`. A skipped time moves forward. */
export function resolveBusinessTime(date: string, time: string, timezone: string): Date {
  const fields = new Date(`${date}T${time}Z`);
  const zonedDate = new TZDate(
    fields.getUTCFullYear(),
    fields.getUTCMonth(),
    fields.getUTCDate(),
    fields.getUTCHours(),
    fields.getUTCMinutes(),
    timezone,
  );
  return new Date(zonedDate.getTime());
}
