import { expect, test } from '@jest/globals';
import '../../i18n/i18n';
import { calculateAxisTicks, formatAxisTick } from './chart-axis';

test('the ticks are round values that cover the largest amount', () => {
  expect(calculateAxisTicks([2_820_000, 4_685_000])).toEqual([0, 2_500_000, 5_000_000]);
});

test('the ticks extend below 0 for a negative amount', () => {
  expect(calculateAxisTicks([-10_000, 80_000])).toEqual([-50_000, 0, 50_000, 100_000]);
});

test('the axis has a height when every amount is 0', () => {
  expect(calculateAxisTicks([0, 0])).toEqual([0, 100]);
});

test.each([
  [50_000, '500'],
  [250_000, '2.5k'],
  [-500_000_000, '−5M'],
])('%d cents is labelled %s', (amountCents, expectedLabel) => {
  expect(formatAxisTick(amountCents)).toBe(expectedLabel);
});
