import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { LinkButton } from '../../ui/button';
import { LANGUAGE_NAMES } from './language-names';
import { LanguageSheet } from './language-sheet';

export function LanguageButton(): ReactNode {
  const { t } = useTranslation();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <LinkButton
        icon={Languages}
        label={languageName}
        accessibilityLabel={t('language.current', { languageName })}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
