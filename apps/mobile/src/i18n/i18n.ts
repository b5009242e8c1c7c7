import { DEFAULT_LANGUAGE } from '@bus/contract';
import i18next from 'i18next';
import type { en } from './locales/en';
import { RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

// Hermes has no Intl.PluralRules. Without it i18next selects `_one` for a count of 1, and `_other` otherwise.
void i18next.init({
  lng: DEFAULT_LANGUAGE,
  resources: RESOURCES,
  initAsync: false,
  showSupportNotice: false,
  // React renders values as text, so HTML escaping would show up on screen.
  interpolation: { escapeValue: false },
});

export const i18n = i18next;
