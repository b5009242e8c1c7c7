import type { Services } from '@bus/mobile/src/services/services';
import { createFakeConnectivity, type FakeConnectivity } from './fake-connectivity';
import { createFakeFileSharing, type FakeFileSharing } from './fake-file-sharing';
import { createFakeHaptics, type FakeHaptics } from './fake-haptics';
import { createFakeKeyValueStore } from './fake-key-value-store';
import { createFakeLocalization } from './fake-localization';
import { createFakeOfflineCache } from './fake-offline-cache';
import { createFakePush, type FakePush } from './fake-push';
import { createFakeQrScanner, type FakeQrScanner } from './fake-qr-scanner';
import { createFakePrinterTransport, type FakePrinterTransport } from './printer/fake-printer-transport';

/** A fake for every device service. */
export interface FakeDevice extends Omit<Services, 'apiUrl' | 'fetch' | 'createWebSocket'> {
  connectivity: FakeConnectivity;
  fileSharing: FakeFileSharing;
  haptics: FakeHaptics;
  printerTransport: FakePrinterTransport;
  push: FakePush;
  qrScanner: FakeQrScanner;
}

export function createFakeDevice(): FakeDevice {
  return {
    createRandomId: () => `${Date.now()}-${Math.random().toString(36).slice(2)}`,
    secureStore: createFakeKeyValueStore(),
    keyValueStore: createFakeKeyValueStore(),
    connectivity: createFakeConnectivity(),
    fileSharing: createFakeFileSharing(),
    haptics: createFakeHaptics(),
    localization: createFakeLocalization(),
    printerTransport: createFakePrinterTransport(),
    offlineCache: createFakeOfflineCache(createFakeKeyValueStore()),
    push: createFakePush(),
    qrScanner: createFakeQrScanner(),
  };
}
