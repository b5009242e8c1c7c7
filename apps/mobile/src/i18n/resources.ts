import type { Language } from '@bus/contract';
import { bn } from './locales/bn';
import { en } from './locales/en';

export const RESOURCES: Record<Language, { translation: typeof en }> = {
  en: { translation: en },
  bn: { translation: bn },
};
