import { normalizeDigits, normalizeText } from '../input/normalization';

/** Contains no look-alike pairs, such as O and 0 or S and 5. */
export const PNR_ALPHABET = 'ABCDEFGHJKLMNPQRSTUVWXYZ379';
export const PNR_LENGTH = 8;

const PNR_PATTERN = new RegExp(`^[${PNR_ALPHABET}]{${PNR_LENGTH}}$`);

export function formatPnr(pnr: string): string {
  return `${pnr.slice(0, 4)} ${pnr.slice(4)}`;
}

/** Parses a typed or scanned PNR in any letter case, with spaces or dashes. Returns null for other text. */
export function parsePnr(text: string): string | null {
  const pnr = normalizeDigits(normalizeText(text))
    .replace(/[ \u2010-\u2015-]/g, '')
    .toUpperCase();
  return PNR_PATTERN.test(pnr) ? pnr : null;
}
