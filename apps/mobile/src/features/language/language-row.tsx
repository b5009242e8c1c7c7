import Languages from 'lucide-react-native/icons/languages';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { LANGUAGE_NAMES } from './language-names';
import { LanguageSheet } from './language-sheet';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation();
  const languageName = LANGUAGE_NAMES[useLanguage()];
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        leading={<IconTile icon={Languages} size={36} />}
        title={t('language.title')}
        subtitle={languageName}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <LanguageSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
