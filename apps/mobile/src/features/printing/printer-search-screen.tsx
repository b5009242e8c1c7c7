import { useNavigation } from 'expo-router';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Printer } from '../../services/printer-transport';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { SectionHeader } from '../../ui/list-row';
import { goBack } from '../../ui/navigation';
import { Screen, ScreenContent } from '../../ui/screen';
import { PaperWidthCard } from './paper-width-card';
import { PrinterList } from './printer-list';
import { describeFailure, RecoveryButtons } from './printer-problem';
import { usePrinterSearch } from './use-printer-search';
import { usePrinterSettings } from './use-printer-settings';

/** It also offers the paper width, because a failed print resumes as soon as a printer is chosen. */
export function PrinterSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [settings, updateSettings] = usePrinterSettings();
  const { status, printers, restartSearch } = usePrinterSearch();
  const isSearching = status === 'searching';
  const hasFailed = status !== 'searching' && status !== 'finished';

  function choosePrinter(printer: Printer): void {
    updateSettings({ printer });
    if (navigation.isFocused()) goBack();
  }

  return (
    <Screen
      title={t('printing.choosePrinter')}
      footer={
        hasFailed ? (
          <RecoveryButtons reason={status} onRetry={restartSearch} />
        ) : (
          <Button
            variant={printers.length === 0 && !isSearching ? 'filled' : 'tinted'}
            icon={RotateCw}
            label={t(isSearching ? 'printing.search.searching' : 'printing.search.again')}
            isLoading={isSearching}
            onPress={restartSearch}
          />
        )
      }
    >
      <ScreenContent>
        {printers.length > 0 && (
          <>
            <PaperWidthCard />
            <SectionHeader title={t('printing.search.title')} />
            <PrinterList
              printers={printers}
              chosenAddress={settings.printer?.address}
              onPaired={choosePrinter}
            />
          </>
        )}
        {hasFailed && <EmptyState {...describeFailure({ reason: status })} />}
        {!hasFailed && printers.length === 0 && (
          <EmptyState
            icon={isSearching ? BluetoothSearching : SearchX}
            title={t(isSearching ? 'printing.search.searchingTitle' : 'printing.search.noneFound')}
            message={t('printing.search.help')}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}
