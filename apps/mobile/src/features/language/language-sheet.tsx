import { type Language, languageSchema } from '@bus/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { useAppDispatch } from '../../state/core-state';
import { Column } from '../../ui/layout';
import { OptionRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { LANGUAGE_NAMES } from './language-names';
import { changeLanguage } from './stored-language';

export function LanguageSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();

  function selectLanguage(language: Language): void {
    void dispatch(changeLanguage(language));
    onClose();
  }

  return (
    <Sheet title={t('language.title')} subtitle={t('language.help')} onClose={onClose}>
      <Column role="radiogroup" aria-label={t('language.title')} gap="sm">
        {languageSchema.options.map((language) => (
          <OptionRow
            key={language}
            title={LANGUAGE_NAMES[language]}
            isSelected={language === currentLanguage}
            onPress={() => selectLanguage(language)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
