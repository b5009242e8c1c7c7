import { createContext, use } from 'react';
import type { Connectivity } from './connectivity';
import type { FileSharing } from './file-sharing';
import type { Haptics } from './haptics';
import type { KeyValueStore } from './key-value-store';
import type { Localization } from './localization';
import type { PrinterTransport } from './printer-transport';
import type { OfflineCache } from './offline-cache';
import type { Push } from './push';
import type { QrScanner } from './qr-scanner';

/** What an entry point builds and passes to the app. */
export interface Services {
  apiUrl: string;
  fetch: (request: Request) => Promise<Response>;
  createWebSocket: (url: string) => WebSocket;
  createRandomId: () => string;
  /** Encrypted by the system's keystore. It holds the session. */
  secureStore: KeyValueStore;
  keyValueStore: KeyValueStore;
  connectivity: Connectivity;
  fileSharing: FileSharing;
  haptics: Haptics;
  localization: Localization;
  printerTransport: PrinterTransport;
  offlineCache: OfflineCache;
  push: Push;
  qrScanner: QrScanner;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (services === null) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
