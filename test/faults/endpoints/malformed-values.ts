import fc from 'fast-check';

const NIL_ID = '00000000-0000-0000-0000-000000000000';
const WRONG_TYPE_VALUES = [undefined, null, true, [], {}];
const TEXTS = ['', 'Nus\0rat', 'Nus\ud800rat', '%_\\', "'; --", '{{a}} $t(b)', 'x'.repeat(5000)];
const NUMBERS = [-1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, 'NaN'];
const DATES = ['2027-02-30', '2027-13-01', '0000-01-01', '9999-12-31', '2000-01-01', '2099-12-31'];
const TIMESTAMPS = DATES.flatMap((date) => [`${date}T00:00:00+23:59`, `${date}T23:59:59-23:59`]);

const SORT_KEYS = [
  'Nus\0rat',
  1e308,
  ['Nus\0rat', NIL_ID],
  ['0000-01-01', NIL_ID],
  ['2027-01-09', 1e308],
  ['0000-01-01T00:00:00Z', NIL_ID],
  ['2027-01-09', '0000-01-01T00:00:00+23:59', NIL_ID],
];

const VALUES_BY_FORMAT = {
  date: DATES,
  'date-time': TIMESTAMPS,
  uuid: ['', `${NIL_ID}\0`, NIL_ID],
};

function encodeCursor(sortKey) {
  return Buffer.from(JSON.stringify(sortKey)).toString('base64url');
}

function listValuesOfType({ path, schema }) {
  if (path.at(-1) === 'cursor') return ['%', ...SORT_KEYS.map(encodeCursor)];
  if (schema.format in VALUES_BY_FORMAT) return VALUES_BY_FORMAT[schema.format];
  if (schema.enum) return ['constructor'];
  if (schema.type === 'string') return [...TEXTS, 'ß'.repeat(schema.maxLength ?? 1)];
  if (schema.type === 'integer' || schema.type === 'number')
    return [...NUMBERS, schema.minimum, schema.maximum];
  return [];
}

/** Lists invalid and extreme values for a field of /openapi.json. */
export function listMalformedValues(field) {
  const isJson = field.path[0] === 'body';
  return [...listValuesOfType(field), ...(isJson ? WRONG_TYPE_VALUES : [])];
}

export const randomValueArbitrary = fc.oneof(
  fc.string({ unit: 'binary', maxLength: 8 }),
  fc.string({ unit: 'binary-ascii', maxLength: 8 }),
  fc.string({ unit: 'grapheme', maxLength: 30 }),
  fc.double(),
  fc.maxSafeInteger(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
  fc
    .tuple(fc.nat(9999), fc.nat(13), fc.nat(32))
    .map((parts) => parts.map((part) => String(part).padStart(2, '0')).join('-')),
  fc.array(fc.string(), { maxLength: 3 }),
  fc.jsonValue({ maxDepth: 2 }).map(encodeCursor),
);
