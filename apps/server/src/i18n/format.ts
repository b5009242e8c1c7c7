import { getTimestampDate, getTimestampTime } from '@bus/contract';
import type { Translator } from './translator';

/** Formats a `YYYY-MM-DD` date as "Sat 9 Jan". */
export function formatDate(t: Translator, date: string): string {
  const midnight = new Date(date);
  return t('common.date', {
    weekday: t('common.weekdays', { returnObjects: true })[midnight.getUTCDay()],
    day: midnight.getUTCDate(),
    month: t('common.months', { returnObjects: true })[midnight.getUTCMonth()],
  });
}

/** Formats a `YYYY-MM-DD` date as "Sat 9 Jan 2027". */
export function formatDateWithYear(t: Translator, date: string): string {
  return t('common.dateWithYear', { date: formatDate(t, date), year: new Date(date).getUTCFullYear() });
}

/** Formats `timestamp` at its own offset as "Sat 9 Jan, 11:30". */
export function formatDateTime(t: Translator, timestamp: string): string {
  return t('common.dateTime', {
    date: formatDate(t, getTimestampDate(timestamp)),
    time: getTimestampTime(timestamp),
  });
}

/** "45 min", "6 h" or "5 h 30 min" */
export function formatMinutes(t: Translator, totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('common.minutes', { minutes });
  return minutes === 0 ? t('common.hours', { hours }) : t('common.hoursAndMinutes', { hours, minutes });
}
