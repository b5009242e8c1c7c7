import { beforeAll, describe, expect, test } from '@jest/globals';
import { i18n } from './i18n';

describe('without Intl.PluralRules, as on Hermes', () => {
  // Jest gives each test file its own Intl object.
  beforeAll(() => {
    delete Intl.PluralRules;
  });

  test.each([
    ['en', 1, 'Delete trip'],
    ['en', 3, 'Delete 3 trips'],
    ['bn', 1, 'ট্রিপ মুছুন'],
    ['bn', 3, '3টি ট্রিপ মুছুন'],
  ])('language %s selects the plural form for count %i', (language, count, expectedText) => {
    expect(i18n.t('network.trips.delete', { lng: language, count })).toBe(expectedText);
  });

  test.each([
    ['en', 'No trips'],
    ['bn', 'ট্রিপ নেই'],
  ])('language %s selects the zero form for count 0', (language, expectedText) => {
    expect(i18n.t('reports.tripCount', { lng: language, count: 0 })).toBe(expectedText);
  });
});
