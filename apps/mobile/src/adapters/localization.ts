import { getLocales } from 'expo-localization';
import type { Localization } from '../services/localization';

export const localization: Localization = {
  getLanguageCodes: () => getLocales().flatMap((locale) => locale.languageCode ?? []),
};
