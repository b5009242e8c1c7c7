import { addDays, type DateRange, getMonthStart } from '@bus/contract';
import { formatDayAndMonth, formatRelativeDate, getDayOfMonth } from '../i18n/format';

export type DateRangePreset =
  'today' | 'yesterday' | 'tomorrow' | 'next7Days' | 'last7Days' | 'last30Days' | 'thisMonth' | 'lastMonth';

export function getPresetRange(preset: DateRangePreset, today: string): DateRange {
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  const rangeByPreset: Record<DateRangePreset, DateRange> = {
    today: { fromDate: today, toDate: today },
    yesterday: { fromDate: addDays(today, -1), toDate: addDays(today, -1) },
    tomorrow: { fromDate: addDays(today, 1), toDate: addDays(today, 1) },
    next7Days: { fromDate: today, toDate: addDays(today, 6) },
    last7Days: { fromDate: addDays(today, -6), toDate: today },
    last30Days: { fromDate: addDays(today, -29), toDate: today },
    thisMonth: { fromDate: getMonthStart(today), toDate: today },
    lastMonth: { fromDate: getMonthStart(lastMonthEnd), toDate: lastMonthEnd },
  };
  return rangeByPreset[preset];
}

/** "Today", "3–9 Jan" or "28 Dec – 3 Jan" */
export function formatDateRange({ fromDate, toDate }: DateRange, today: string): string {
  if (fromDate === toDate) return formatRelativeDate(fromDate, today);
  if (getMonthStart(fromDate) === getMonthStart(toDate)) {
    return `${getDayOfMonth(fromDate)}–${formatDayAndMonth(toDate)}`;
  }
  return `${formatDayAndMonth(fromDate)} – ${formatDayAndMonth(toDate)}`;
}
