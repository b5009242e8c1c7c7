import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_AMOUNT_CENTS } from '../schemas/common';
import { formatAmount } from '../values/money';
import { parseAmount } from './amounts';

test.each([
  ['1500', 150_000],
  [' 1,500 ', 150_000],
  ['1 500', 150_000],
  ['12,50,000', 125_000_000],
  ['1.250.000', 125_000_000],
  ['1,500.5', 150_050],
  ['1.500,50', 150_050],
  ['99,5', 9950],
  ['.5', 50],
  ['15.', 1500],
  ['১,৫০০', 150_000],
  ['१५००', 150_000],
  ['١٬٥٠٠٫٢٥', 150_025],
  ['๑๕๐๐', 150_000],
])('"%s" parses as %i cents', (text, amountCents) => {
  expect(parseAmount(text)).toEqual({ status: 'valid', amountCents });
});

test('one dot before three digits is ambiguous', () => {
  expect(parseAmount('1.500')).toEqual({ status: 'ambiguous' });
});

test.each(['', '.', '-5', 'abc', '1e3', '1,5,00', '1,500,50', '0.125', '12345.678', '9'.repeat(20)])(
  '"%s" is invalid',
  (text) => {
    expect(parseAmount(text)).toEqual({ status: 'invalid' });
  },
);

test('a formatted amount parses back to the same cents', () => {
  const property = fc.property(
    fc.integer({ min: 0, max: MAX_AMOUNT_CENTS }),
    fc.constantFrom('BDT', 'USD'),
    (amountCents, currency) => {
      expect(parseAmount(formatAmount(amountCents, currency))).toEqual({ status: 'valid', amountCents });
    },
  );

  fc.assert(property, { seed: 1 });
});
