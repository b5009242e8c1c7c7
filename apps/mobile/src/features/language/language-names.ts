import type { Language } from '@bus/contract';

/** Each name is in its own language, so that a user who cannot read the current one can find it. */
export const LANGUAGE_NAMES: Record<Language, string> = { en: 'English', bn: 'বাংলা' };
