import { languageSchema } from '@bus/contract';
import { listKeys, listPlaceholders, listTextsWithNonLatinDigits } from '@bus/test/locales';
import { describe, expect, test } from '@jest/globals';
import { en } from './locales/en';
import { RESOURCES } from './resources';

describe.each(languageSchema.exclude(['en']).options)('locale %s', (language) => {
  const locale = RESOURCES[language].translation;

  test('has exactly the keys of locale en', () => {
    expect(listKeys(locale)).toEqual(listKeys(en));
  });

  test('has the placeholders of locale en in each text', () => {
    expect(listPlaceholders(locale)).toEqual(listPlaceholders(en));
  });

  test('has only Latin digits', () => {
    expect(listTextsWithNonLatinDigits(locale)).toEqual([]);
  });
});
