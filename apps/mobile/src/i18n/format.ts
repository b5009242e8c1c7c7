import { countDaysBetween, getTimestampDate, getTimestampTime, MINUTE_MS } from '@bus/contract';
import { t } from 'i18next';

export function formatWeekday(date: string): string {
  return t('common.weekdays', { returnObjects: true })[new Date(date).getUTCDay()] ?? '';
}

export function getDayOfMonth(date: string): number {
  return new Date(date).getUTCDate();
}

export function formatMonth(date: string): string {
  return t('common.months', { returnObjects: true })[new Date(date).getUTCMonth()] ?? '';
}

/** "9 Jan" */
export function formatDayAndMonth(date: string): string {
  return `${getDayOfMonth(date)} ${formatMonth(date)}`;
}

/** "Sat 9 Jan" */
export function formatDate(date: string): string {
  return `${formatWeekday(date)} ${formatDayAndMonth(date)}`;
}

/** "Today", "Tomorrow", "Yesterday" or "Sat 9 Jan" */
export function formatRelativeDate(date: string, today: string): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return t('common.today');
  if (dayCount === 1) return t('common.tomorrow');
  if (dayCount === -1) return t('common.yesterday');
  return formatDate(date);
}

/** "Today 11:30" */
export function formatDateTime(timestamp: string, today: string): string {
  return `${formatRelativeDate(getTimestampDate(timestamp), today)} ${getTimestampTime(timestamp)}`;
}

/** "45 min", "6 h" or "5 h 30 min" */
export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('common.minutes', { minutes });
  return minutes === 0 ? t('common.hours', { hours }) : t('common.hoursAndMinutes', { hours, minutes });
}

export function formatDuration(fromTimestamp: string, toTimestamp: string): string {
  return formatMinutes(Math.round((Date.parse(toTimestamp) - Date.parse(fromTimestamp)) / MINUTE_MS));
}

/** "AC · Coach 301" */
export function formatCoach({ coachType, coachNumber }: { coachType: string; coachNumber: string }): string {
  return t('common.coach', { coachType, coachNumber });
}
