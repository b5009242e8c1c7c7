import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Check from 'lucide-react-native/icons/check';
import PrinterIcon from 'lucide-react-native/icons/printer';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { type Printer, PrinterError } from '../../services/printer-transport';
import { useServices } from '../../services/services';
import { Badge } from '../../ui/badge';
import { IconTile } from '../../ui/icon';
import { ListCard } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { useColors } from '../../ui/theme';
import { formatPrinterName } from './format-printer-name';
import { describeFailure } from './printer-problem';

// Printers of one model share a name. The end of the address, which is on their label, tells them apart.
const ADDRESS_SUFFIX_LENGTH = 5;

interface PrinterRowProps {
  printer: Printer;
  isChosen: boolean;
  isPairing: boolean;
  onPress: (() => void) | undefined;
}

function PrinterRow({ printer, isChosen, isPairing, onPress }: PrinterRowProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const isBuiltIn = printer.kind === 'terminal';
  const leading = <IconTile icon={isBuiltIn ? PrinterIcon : Bluetooth} size={36} />;
  const title = formatPrinterName(printer);
  if (isPairing) {
    const progress = <ActivityIndicator color={colors.primary} />;
    return (
      <ListRow leading={leading} title={title} subtitle={t('printing.search.pairing')} trailing={progress} />
    );
  }
  const suffix = printer.address.slice(-ADDRESS_SUFFIX_LENGTH).toUpperCase();
  return (
    <ListRow
      leading={leading}
      title={title}
      subtitle={
        isBuiltIn ? t('printing.settings.kinds.terminal') : t('printing.search.addressSuffix', { suffix })
      }
      trailing={
        isChosen ? <Badge tone="success" icon={Check} label={t('printing.search.chosen')} /> : undefined
      }
      onPress={onPress}
    />
  );
}

interface PrinterListProps {
  printers: Printer[];
  chosenAddress: string | undefined;
  onPaired: (printer: Printer) => void;
}

export function PrinterList({ printers, chosenAddress, onPaired }: PrinterListProps): ReactNode {
  const { t } = useTranslation();
  const { printerTransport } = useServices();
  const [pairingAddress, setPairingAddress] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function pairPrinter(printer: Printer): Promise<void> {
    const refusalMessage = t('printing.search.pairingFailed', { printerName: formatPrinterName(printer) });
    setErrorMessage(null);
    setPairingAddress(printer.address);
    try {
      if (await printerTransport.pairPrinter(printer.address)) onPaired(printer);
      else setErrorMessage(refusalMessage);
    } catch (error) {
      setErrorMessage(
        error instanceof PrinterError ? describeFailure(error, printer).message : refusalMessage,
      );
    }
    setPairingAddress(null);
  }

  return (
    <>
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <ListCard>
        {printers.map((printer) => (
          <PrinterRow
            key={printer.address}
            printer={printer}
            isChosen={printer.address === chosenAddress}
            isPairing={printer.address === pairingAddress}
            onPress={pairingAddress === null ? () => void pairPrinter(printer) : undefined}
          />
        ))}
      </ListCard>
    </>
  );
}
