import { DEFAULT_LANGUAGE, type Language, languageSchema } from '@bus/contract';
import { api } from '../../api/api';
import { i18n } from '../../i18n/i18n';
import { readJsonItem, writeJsonItem } from '../../services/key-value-store';
import type { Localization } from '../../services/localization';
import type { AppThunk } from '../../state/core-state';

const STORAGE_KEY = 'language';

function getDeviceLanguage(localization: Localization): Language {
  for (const languageCode of localization.getLanguageCodes()) {
    const language = languageSchema.safeParse(languageCode).data;
    if (language !== undefined) return language;
  }
  return DEFAULT_LANGUAGE;
}

/** Applies the stored language, or the device's first supported language if none is stored. */
export function restoreLanguage(): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, { keyValueStore, localization }) => {
    const storedLanguage = await readJsonItem(keyValueStore, STORAGE_KEY, languageSchema);
    await i18n.changeLanguage(storedLanguage ?? getDeviceLanguage(localization));
  };
}

/** The language belongs to the device, so it outlives a session. */
export function changeLanguage(language: Language): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { keyValueStore }) => {
    await i18n.changeLanguage(language);
    // The server rendered the cached notifications in the previous language.
    dispatch(api.util.invalidateTags(['Notifications']));
    await writeJsonItem(keyValueStore, STORAGE_KEY, language);
  };
}
