import { expect, test } from 'vitest';
import { formatMoney } from './money';

test.each([
  [24_827_000, 'BDT', '৳2,48,270'],
  [233_250, 'BDT', '৳2,332.50'],
  [-9000, 'BDT', '−৳90'],
  [123_456_705, 'USD', '$1,234,567.05'],
  [0, 'KES', 'KES\u00a00'],
])('%i cents in %s format as %s', (amountCents, currency, expectedText) => {
  expect(formatMoney(amountCents, currency)).toBe(expectedText);
});
