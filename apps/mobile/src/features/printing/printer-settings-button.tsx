import { router } from 'expo-router';
import PrinterIcon from 'lucide-react-native/icons/printer';
import PrinterCheck from 'lucide-react-native/icons/printer-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { IconButton } from '../../ui/button';
import { selectPrinterSettings } from './printer-settings-slice';

/** For the dashboard's header. The icon has a check mark once a printer is chosen. */
export function PrinterSettingsButton(): ReactNode {
  const { t } = useTranslation();
  const { printer } = useSelector(selectPrinterSettings);
  return (
    <IconButton
      icon={printer === null ? PrinterIcon : PrinterCheck}
      color="onBrand"
      label={t('printing.settings.title')}
      onPress={() => router.push('/printer')}
    />
  );
}
