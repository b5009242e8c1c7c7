import { t } from 'i18next';
import type { Printer } from '../../services/printer-transport';

/** The Bluetooth name of a built-in printer, such as "InnerPrinter", means nothing to the user. */
export function formatPrinterName(printer: Printer): string {
  return printer.kind === 'terminal' ? t('printing.settings.builtInPrinter') : printer.name;
}
