import i18next from 'i18next';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

void i18next.init({
  lng: 'en',
  resources: { en: { translation: en } },
  initAsync: false,
  showSupportNotice: false,
  // React renders values as text, so HTML escaping would show up on screen.
  interpolation: { escapeValue: false },
});

export const i18n = i18next;
