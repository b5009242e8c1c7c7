import { router } from 'expo-router';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import PrinterIcon from 'lucide-react-native/icons/printer';
import PrinterCheck from 'lucide-react-native/icons/printer-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Printer } from '../../services/printer-transport';
import { Button, LinkButton } from '../../ui/button';
import { CheckboxRow } from '../../ui/checkbox-row';
import { EmptyState } from '../../ui/empty-state';
import { IconTile } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Screen, ScreenContent } from '../../ui/screen';
import { formatPrinterName } from './format-printer-name';
import { PaperWidthCard } from './paper-width-card';
import { describeFailure } from './printer-problem';
import { usePrintJob } from './use-print-job';
import { usePrinterSettings } from './use-printer-settings';

function openPrinterSearch(): void {
  router.push('/printer/search');
}

function TestPageButton(): ReactNode {
  const { t } = useTranslation();
  const { startPrint, isPrinting, failureSheet } = usePrintJob({ path: 'v1/test-page/prints' });
  return (
    <>
      <Button
        icon={PrinterIcon}
        label={t(isPrinting ? 'printing.printing' : 'printing.settings.printTestPage')}
        isLoading={isPrinting}
        onPress={startPrint}
      />
      {failureSheet}
    </>
  );
}

function ChosenPrinterSettings({ printer }: { printer: Printer }): ReactNode {
  const { t } = useTranslation();
  const [settings, updateSettings] = usePrinterSettings();
  return (
    <>
      <ListRow
        leading={<IconTile icon={PrinterCheck} tone="success" size={48} />}
        title={formatPrinterName(printer)}
        subtitle={t(`printing.settings.kinds.${printer.kind}`)}
        trailing={
          <LinkButton
            label={t('printing.settings.change')}
            accessibilityLabel={t('printing.changePrinter')}
            onPress={openPrinterSearch}
          />
        }
      />
      <PaperWidthCard />
      <CheckboxRow
        label={t('printing.settings.autoPrint')}
        hint={t('printing.settings.autoPrintHint')}
        isChecked={settings.isAutoPrintEnabled}
        onChange={(isAutoPrintEnabled) => updateSettings({ isAutoPrintEnabled })}
      />
      <Button
        variant="plain"
        label={t('printing.settings.forget')}
        onPress={() => updateSettings({ printer: null })}
      />
    </>
  );
}

export function PrinterSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const [{ printer }] = usePrinterSettings();
  const searchButton = (
    <Button icon={BluetoothSearching} label={t('printing.search.start')} onPress={openPrinterSearch} />
  );
  return (
    <Screen
      title={t('printing.settings.title')}
      subtitle={t('printing.settings.subtitle')}
      footer={printer === null ? searchButton : <TestPageButton />}
    >
      <ScreenContent>
        {printer === null ? (
          <EmptyState {...describeFailure({ reason: 'no_printer' })} />
        ) : (
          <ChosenPrinterSettings printer={printer} />
        )}
      </ScreenContent>
    </Screen>
  );
}
