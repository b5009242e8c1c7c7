import { expect, test } from 'vitest';
import { getRequestLanguage } from './request-language';

test.each([
  [undefined, 'en'],
  ['*', 'en'],
  ['bn', 'bn'],
  ['BN-bd', 'bn'],
  ['en, bn', 'en'],
  ['fr, bn;q=0.5', 'bn'],
  ['en;q=0.4, bn; q=0.9', 'bn'],
  ['bn;q=0', 'en'],
  [';;,bn;q=1.2.3', 'en'],
])('Accept-Language %j selects %s', (header, expectedLanguage) => {
  expect(getRequestLanguage({ headers: { 'accept-language': header } })).toBe(expectedLanguage);
});
