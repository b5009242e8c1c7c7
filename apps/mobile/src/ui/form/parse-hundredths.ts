import { parseAmount } from '@bus/contract';

/** Parses a typed decimal into hundredths: 750 for "7.5". Invalid text gives NaN, which every number schema refuses. */
export function parseHundredths(text: string): number {
  const amount = parseAmount(text);
  return amount.status === 'valid' ? amount.amountCents : NaN;
}
