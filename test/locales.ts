const PLACEHOLDER_PATTERN = /\{\{[^}]*\}\}|<\/?\w+>/g;
const NON_LATIN_DIGIT_PATTERN = /(?![0-9])\p{Decimal_Number}/u;

/** Returns a `[key, text]` entry for each text of `locale`. A key is a dotted path. */
function listTexts(locale, keyPrefix = '') {
  return Object.entries(locale).flatMap(([name, value]) =>
    typeof value === 'string' ? [[keyPrefix + name, value]] : listTexts(value, `${keyPrefix}${name}.`),
  );
}

export function listKeys(locale) {
  return listTexts(locale)
    .map(([key]) => key)
    .sort();
}

/** Lists each interpolation and markup tag with its key, such as "common.late {{duration}}". */
export function listPlaceholders(locale) {
  return listTexts(locale)
    .flatMap(([key, text]) => (text.match(PLACEHOLDER_PATTERN) ?? []).map((match) => `${key} ${match}`))
    .sort();
}

export function listTextsWithNonLatinDigits(locale) {
  return listTexts(locale).filter(([, text]) => NON_LATIN_DIGIT_PATTERN.test(text));
}
