// Arabic-Indic, Extended Arabic-Indic, Devanagari, Bengali, Thai and fullwidth digits.
const NON_ASCII_DIGIT_PATTERN =
  /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f\u09e6-\u09ef\u0e50-\u0e59\uff10-\uff19]/g;
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0xff10];

// Zero-width space, direction marks and the byte order mark, which pasted text often carries.
// The zero-width joiners (U+200C, U+200D) are kept, because Indic and Arabic spelling needs them.
const INVISIBLE_CHARACTER_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_DIGIT_PATTERN, (digit) => {
    const codePoint = digit.charCodeAt(0);
    const zeroCodePoint = Math.max(...ZERO_CODE_POINTS.filter((zero) => zero <= codePoint));
    return String(codePoint - zeroCodePoint);
  });
}

/** Applies NFC, removes invisible characters, collapses whitespace and trims. */
export function normalizeText(text: string): string {
  return text.replace(INVISIBLE_CHARACTER_PATTERN, '').normalize('NFC').replace(/\s+/g, ' ').trim();
}

/** Removes spaces, dots, dashes and brackets. A leading `+` is kept. */
export function normalizePhone(text: string): string {
  return normalizeDigits(normalizeText(text)).replace(/[ .()[\]\u2010-\u2015-]/g, '');
}
