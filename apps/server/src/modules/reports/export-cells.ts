import type { Cell } from 'write-excel-file/node';

export function createHeadingCell(text: string, align: 'left' | 'right' = 'left'): Cell {
  return { value: text, fontWeight: 'bold', align };
}

export const MONEY_FORMAT = '#,##0.00';

/** A spreadsheet date has no time zone, so the cell holds the local time of `timestamp` as if it were UTC. */
export function createTimeCell(timestamp: string): Cell {
  return { value: new Date(`${timestamp.slice(0, 19)}Z`), format: 'yyyy-mm-dd hh:mm', align: 'left' };
}

export function createDateCell(date: string): Cell {
  return { value: new Date(date), format: 'yyyy-mm-dd', align: 'left' };
}
