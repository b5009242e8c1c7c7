import { countDaysBetween } from './dates';

/** Both dates are `YYYY-MM-DD`, and both are included. */
export interface DateRange {
  fromDate: string;
  toDate: string;
}

export function countRangeDays({ fromDate, toDate }: DateRange): number {
  return countDaysBetween(fromDate, toDate) + 1;
}

export function getMonthStart(date: string): string {
  return `${date.slice(0, 7)}-01`;
}
