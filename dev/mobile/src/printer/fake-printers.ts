import type { Printer } from '@bus/mobile/src/services/printer-transport';

export const FAKE_BLUETOOTH_PRINTER: Printer = {
  kind: 'bluetooth',
  address: 'DC:0D:30:4F:7A:21',
  name: 'RPP02N',
};
export const FAKE_BUILT_IN_PRINTER: Printer = {
  kind: 'terminal',
  address: '00:11:22:33:44:55',
  name: 'InnerPrinter',
};
