import { DEFAULT_LANGUAGE, type Language } from '@bus/contract';
import { createInstance, type TFunction } from 'i18next';
import { en } from './locales/en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

export type Translator = TFunction;

const i18n = createInstance();

void i18n.init({
  lng: DEFAULT_LANGUAGE,
  fallbackLng: DEFAULT_LANGUAGE,
  resources: { en: { translation: en } },
  initAsync: false,
  showSupportNotice: false,
  // The output is plain text. A caller that puts it into HTML must escape it.
  interpolation: { escapeValue: false },
});

/** A key that `language` lacks is translated in `DEFAULT_LANGUAGE`. */
export function getTranslator(language: Language): Translator {
  return i18n.getFixedT(language);
}
