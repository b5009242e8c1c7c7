import { DEFAULT_LANGUAGE, type Language } from '@bus/contract';
import { createInstance, type TFunction } from 'i18next';
import type { en } from './locales/en';
import { RESOURCES } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translator = TFunction;

const i18n = createInstance();

void i18n.init({
  lng: DEFAULT_LANGUAGE,
  resources: RESOURCES,
  initAsync: false,
  showSupportNotice: false,
  // The output is plain text. A caller that puts it into HTML must escape it.
  interpolation: { escapeValue: false },
});

export function getTranslator(language: Language): Translator {
  return i18n.getFixedT(language);
}
