import { normalizeDigits, normalizeText } from './normalization';

export type ParsedAmount = { status: 'valid'; amountCents: number } | { status: 'ambiguous' | 'invalid' };

// Groups of three (1,250,000) or the Indian system (12,50,000), with one kind of separator.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([,. '])(?:\d{2,3}\1)*\d{3}$/;
const FRACTION_PATTERN = /^(.*)([.,])(\d{0,2})$/;
// "1.500" is 1500 in some locales and 1.5 in others.
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}\.\d{3}$/;
const MAX_INTEGER_DIGIT_COUNT = 12;

/** Parses a typed, non-negative amount with at most 2 decimals. */
export function parseAmount(text: string): ParsedAmount {
  const normalizedText = normalizeDigits(normalizeText(text))
    .replace(/\u066b/g, '.')
    .replace(/\u066c/g, ',');
  if (AMBIGUOUS_PATTERN.test(normalizedText)) return { status: 'ambiguous' };

  const [, integerText = normalizedText, decimalSeparator, fractionDigits = ''] =
    FRACTION_PATTERN.exec(normalizedText) ?? [];
  const integerDigits = integerText.replace(/\D/g, '');
  const isWellFormed = integerText === integerDigits || GROUPED_INTEGER_PATTERN.test(integerText);
  const reusesSeparator = decimalSeparator !== undefined && integerText.includes(decimalSeparator);
  const hasDigits = integerDigits !== '' || fractionDigits !== '';
  if (!isWellFormed || reusesSeparator || !hasDigits || integerDigits.length > MAX_INTEGER_DIGIT_COUNT) {
    return { status: 'invalid' };
  }
  return { status: 'valid', amountCents: Number(integerDigits + fractionDigits.padEnd(2, '0')) };
}
