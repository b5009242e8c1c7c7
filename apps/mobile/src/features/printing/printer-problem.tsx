import { t } from 'i18next';
import type { LucideIcon } from 'lucide-react-native';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import PrinterIcon from 'lucide-react-native/icons/printer';
import PrinterX from 'lucide-react-native/icons/printer-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scroll from 'lucide-react-native/icons/scroll';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../api/api-error';
import type { Printer } from '../../services/printer-transport';
import { useServices } from '../../services/services';
import { Button } from '../../ui/button';
import type { Tone } from '../../ui/theme';
import { formatPrinterName } from './format-printer-name';
import type { PrintFailure } from './run-print-job';

interface Appearance {
  icon: LucideIcon;
  tone: Tone;
}

const APPEARANCE_BY_REASON: Record<PrintFailure['reason'], Appearance> = {
  no_printer: { icon: PrinterIcon, tone: 'primary' },
  not_found: { icon: PrinterX, tone: 'danger' },
  out_of_paper: { icon: Scroll, tone: 'warning' },
  write_failed: { icon: PrinterX, tone: 'danger' },
  bluetooth_off: { icon: BluetoothOff, tone: 'warning' },
  permission_denied: { icon: ShieldAlert, tone: 'warning' },
  request_failed: { icon: CloudAlert, tone: 'danger' },
};

/** Returns the props of an EmptyState. */
export function describeFailure(
  failure: PrintFailure,
  printer: Printer | null = null,
): Appearance & { title: string; message: string } {
  const appearance = APPEARANCE_BY_REASON[failure.reason];
  if (failure.reason === 'request_failed') {
    return { ...appearance, title: t('printing.requestFailed'), message: getErrorMessage(failure.error) };
  }
  return {
    ...appearance,
    title: t(`printing.problems.${failure.reason}.title`),
    message: t(`printing.problems.${failure.reason}.message`, {
      printerName: printer && formatPrinterName(printer),
    }),
  };
}

interface RecoveryButtonsProps {
  reason: PrintFailure['reason'];
  onRetry: () => void;
}

/** Retry, led by the system prompt or settings that remove the cause, if there are any. */
export function RecoveryButtons({ reason, onRetry }: RecoveryButtonsProps): ReactNode {
  const { printerTransport } = useServices();
  const { requestBluetooth } = printerTransport;

  if (reason === 'bluetooth_off' && requestBluetooth !== null) {
    return (
      <Button
        icon={Bluetooth}
        label={t('printing.turnOnBluetooth')}
        onPress={() => requestBluetooth().then(onRetry)}
      />
    );
  }
  const isDenied = reason === 'permission_denied';
  return (
    <>
      {isDenied && (
        <Button label={t('printing.openSettings')} onPress={() => printerTransport.openSettings()} />
      )}
      <Button
        variant={isDenied ? 'tinted' : 'filled'}
        icon={RotateCw}
        label={t('common.retry')}
        onPress={onRetry}
      />
    </>
  );
}
