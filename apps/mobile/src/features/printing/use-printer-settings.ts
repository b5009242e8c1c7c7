import { useSelector, useStore } from 'react-redux';
import { useServices } from '../../services/services';
import { showErrorToast } from '../../ui/toast';
import {
  type PrinterSettings,
  printerSettingsChanged,
  selectPrinterSettings,
  storePrinterSettings,
} from './printer-settings-slice';

export function usePrinterSettings(): [PrinterSettings, (changes: Partial<PrinterSettings>) => void] {
  const { keyValueStore } = useServices();
  const store = useStore<{ printerSettings: PrinterSettings }>();

  function updateSettings(changes: Partial<PrinterSettings>): void {
    store.dispatch(printerSettingsChanged(changes));
    storePrinterSettings(keyValueStore, selectPrinterSettings(store.getState())).catch(showErrorToast);
  }

  return [useSelector(selectPrinterSettings), updateSettings];
}
