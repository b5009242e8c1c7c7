import { createFakeDevice } from '@bus/dev-mobile/src/fake-device';
import { decodeEscpos } from '@bus/dev-mobile/src/printer/decode-escpos';
import { FAKE_BLUETOOTH_PRINTER } from '@bus/dev-mobile/src/printer/fake-printers';

/** Creates a fake device on which the Bluetooth printer RPP02N is already chosen. */
export async function createDeviceWithPrinter({ settings, faults } = {}) {
  const device = createFakeDevice();
  const storedSettings = {
    printer: FAKE_BLUETOOTH_PRINTER,
    paperWidthMm: 58,
    isAutoPrintEnabled: false,
    ...settings,
  };
  await device.keyValueStore.setItem('printer-settings', JSON.stringify(storedSettings));
  device.printerTransport.setFaults(faults);
  return device;
}

export function listPrintedPages(device) {
  const { writes } = device.printerTransport.getState();
  return writes.filter((write) => write.isComplete).map((write) => decodeEscpos(write.bytes));
}
