import { expect, test } from 'vitest';
import { calculatePercentage } from './percentage';

test.each([
  [100_000, 0.05, 5000],
  [10, 0.05, 1],
  [9, 0.05, 0],
  // 100 × 0.145 is 14.499999999999998 in floating point.
  [100, 0.145, 15],
  [99_999_999_990, 0.9999, 99_989_999_990],
])('%i cents at the rate %f round half up to %i', (amountCents, rate, expectedCents) => {
  expect(calculatePercentage(amountCents, rate, 'BDT')).toBe(expectedCents);
});

test('a currency without a minor unit rounds to whole units', () => {
  expect(calculatePercentage(101_000, 0.05, 'JPY')).toBe(5100);
});

test('the result never exceeds the amount', () => {
  expect(calculatePercentage(150, 1, 'JPY')).toBe(150);
});
