import { listSeatNumbers } from '@bus/contract';
import { expect, test } from '@jest/globals';
import { addColumn, addRow, createPresetGrid, numberSeats, replaceCell } from './layout-grid';

test('a 2+1 grid numbers three seats a row', () => {
  const { cells } = createPresetGrid('twoPlusOne', 2);

  expect(listSeatNumbers(cells)).toEqual(['A1', 'A2', 'A3', 'B1', 'B2', 'B3']);
});

test('rows after Z take two letters', () => {
  const { cells } = createPresetGrid('twoPlusTwo', 30);

  expect(listSeatNumbers(cells).at(-1)).toBe('AD4');
});

test('a row without seats takes no letter', () => {
  const cells = ['driver', 'seat'].map((type) => ({ type, seatNumber: null }));

  const grid = numberSeats({ rowCount: 2, columnCount: 1, cells }, 'byRow');

  expect(listSeatNumbers(grid.cells)).toEqual(['A1']);
});

test('a five-seat back row stays last when a row is added', () => {
  expect(addRow(createPresetGrid('fiveSeatBackRow', 3))).toEqual(createPresetGrid('fiveSeatBackRow', 4));
});

test('a new row continues sequential numbering', () => {
  const { cells } = addRow(createPresetGrid('twoPlusOne', 1, 'sequential'));

  expect(listSeatNumbers(cells)).toEqual(['1', '2', '3', '4', '5', '6']);
});

test('a new column keeps edited seat numbers', () => {
  const grid = replaceCell(createPresetGrid('twoPlusOne', 1), 3, { type: 'seat', seatNumber: 'VIP' });

  expect(listSeatNumbers(addColumn(grid).cells)).toEqual(['A1', 'A2', 'VIP', 'A3']);
});
