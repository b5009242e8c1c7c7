import type { Localization } from '@bus/mobile/src/services/localization';

export function createFakeLocalization(languageCodes = ['en']): Localization {
  return { getLanguageCodes: () => languageCodes };
}
