import { type CoachLayout, type LayoutCell, listSeatNumbers } from '@bus/contract';

export type LayoutGrid = Pick<CoachLayout, 'rowCount' | 'columnCount' | 'cells'>;

export const PRESETS = ['twoPlusTwo', 'twoPlusOne', 'fiveSeatBackRow'] as const;
export type Preset = (typeof PRESETS)[number];

export const NUMBERINGS = ['byRow', 'sequential'] as const;
type Numbering = (typeof NUMBERINGS)[number];

const SEAT: LayoutCell = { type: 'seat', seatNumber: null };
const AISLE: LayoutCell = { type: 'aisle', seatNumber: null };
const ROW_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

function splitRows({ rowCount, columnCount, cells }: LayoutGrid): LayoutCell[][] {
  return Array.from({ length: rowCount }, (_, index) =>
    cells.slice(index * columnCount, (index + 1) * columnCount),
  );
}

function joinRows(rows: LayoutCell[][]): LayoutGrid {
  return { rowCount: rows.length, columnCount: rows[0]?.length ?? 0, cells: rows.flat() };
}

function hasSameTypes(cells: LayoutCell[], otherCells: LayoutCell[]): boolean {
  return (
    cells.length === otherCells.length && cells.every((cell, index) => cell.type === otherCells[index]?.type)
  );
}

/** A to Z, then AA onward. */
function getRowLabel(rowIndex: number): string {
  const prefix = rowIndex < ROW_LETTERS.length ? '' : 'A';
  return prefix + ROW_LETTERS.charAt(rowIndex % ROW_LETTERS.length);
}

/** Numbers every seat. A row without seats, such as the driver's, takes no letter. */
export function numberSeats(grid: LayoutGrid, numbering: Numbering): LayoutGrid {
  const numbersByRow = splitRows(grid)
    .map((row) => row.filter((cell) => cell.type === 'seat'))
    .filter((seats) => seats.length > 0)
    .flatMap((seats, rowIndex) => seats.map((_, seatIndex) => `${getRowLabel(rowIndex)}${seatIndex + 1}`));
  const seatNumbers =
    numbering === 'byRow' ? numbersByRow : numbersByRow.map((_, index) => String(index + 1));
  const cells = grid.cells.map(({ type }) => ({
    type,
    seatNumber: type === 'seat' ? (seatNumbers.shift() ?? null) : null,
  }));
  return { ...grid, cells };
}

/** Returns null once a seat number has been edited. */
export function findNumbering(grid: LayoutGrid): Numbering | null {
  const seatNumbers = listSeatNumbers(grid.cells).join();
  return (
    NUMBERINGS.find(
      (numbering) => listSeatNumbers(numberSeats(grid, numbering).cells).join() === seatNumbers,
    ) ?? null
  );
}

/** Returns an unused number for a seat at `cellIndex`, with the same letters as the other seats of its row. */
export function suggestSeatNumber(grid: LayoutGrid, cellIndex: number): string {
  const rowIndex = Math.floor(cellIndex / grid.columnCount);
  const [rowSeatNumber] = listSeatNumbers(splitRows(grid)[rowIndex] ?? []);
  const prefix = rowSeatNumber?.replace(/\d+$/, '').slice(0, 3) ?? getRowLabel(rowIndex);
  const usedNumbers = new Set(grid.cells.map((cell) => cell.seatNumber));
  let suffix = 1;
  while (usedNumbers.has(`${prefix}${suffix}`)) suffix += 1;
  return `${prefix}${suffix}`;
}

export function replaceCell(grid: LayoutGrid, cellIndex: number, newCell: LayoutCell): LayoutGrid {
  return { ...grid, cells: grid.cells.map((cell, index) => (index === cellIndex ? newCell : cell)) };
}

/** Continues automatic numbering if `oldGrid` has it. Otherwise only the new seats get a number. */
function rebuildGrid(oldGrid: LayoutGrid, rows: LayoutCell[][]): LayoutGrid {
  let grid = joinRows(rows);
  const numbering = findNumbering(oldGrid);
  if (numbering !== null) return numberSeats(grid, numbering);
  for (const [cellIndex, { type, seatNumber }] of grid.cells.entries()) {
    if (type !== 'seat' || seatNumber !== null) continue;
    grid = replaceCell(grid, cellIndex, { type, seatNumber: suggestSeatNumber(grid, cellIndex) });
  }
  return grid;
}

export function createPresetGrid(
  preset: Preset,
  rowCount: number,
  numbering: Numbering = 'byRow',
): LayoutGrid {
  const row = preset === 'twoPlusOne' ? [SEAT, SEAT, AISLE, SEAT] : [SEAT, SEAT, AISLE, SEAT, SEAT];
  const backRow = preset === 'fiveSeatBackRow' ? row.map(() => SEAT) : row;
  return numberSeats(joinRows([...Array.from({ length: rowCount - 1 }, () => row), backRow]), numbering);
}

export function findPreset(grid: LayoutGrid): Preset | null {
  return (
    PRESETS.find((preset) => hasSameTypes(createPresetGrid(preset, grid.rowCount).cells, grid.cells)) ?? null
  );
}

/** Returns the index of the row to repeat or remove. A back row that differs from the row before it stays last. */
function getLastRegularRowIndex(rows: LayoutCell[][]): number {
  const hasBackRow = rows.length > 1 && !hasSameTypes(rows.at(-1) ?? [], rows.at(-2) ?? []);
  return rows.length - (hasBackRow ? 2 : 1);
}

export function addRow(grid: LayoutGrid): LayoutGrid {
  const rows = splitRows(grid);
  const rowIndex = getLastRegularRowIndex(rows);
  const copyRow = (row: LayoutCell[]): LayoutCell[] =>
    row.map((cell) => (cell.type === 'aisle' ? AISLE : SEAT));
  return rebuildGrid(
    grid,
    rows.flatMap((row, index) => (index === rowIndex ? [row, copyRow(row)] : [row])),
  );
}

export function removeRow(grid: LayoutGrid): LayoutGrid {
  const rows = splitRows(grid);
  const rowIndex = getLastRegularRowIndex(rows);
  return rebuildGrid(
    grid,
    rows.filter((_, index) => index !== rowIndex),
  );
}

export function addColumn(grid: LayoutGrid): LayoutGrid {
  return rebuildGrid(
    grid,
    splitRows(grid).map((row) => [...row, SEAT]),
  );
}

export function removeColumn(grid: LayoutGrid): LayoutGrid {
  return rebuildGrid(
    grid,
    splitRows(grid).map((row) => row.slice(0, -1)),
  );
}
