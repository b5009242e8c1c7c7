import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { connectivity } from './src/adapters/connectivity';
import { createFileSharing } from './src/adapters/file-sharing';
import { haptics } from './src/adapters/haptics';
import { localization } from './src/adapters/localization';
import { createEncryptedDatabaseFile } from './src/adapters/offline-cache/encrypted-database-file';
import { createSqlOfflineCache } from './src/adapters/offline-cache/sql-offline-cache';
import { blePrinterTransport } from './src/adapters/printer/ble-printer-transport';
import { classicPrinterTransport } from './src/adapters/printer/classic-printer-transport';
import { createPush } from './src/adapters/push';
import { qrScanner } from './src/adapters/qr-scanner';
import { secureStore } from './src/adapters/secure-store';
import { App } from './src/root/app';
import type { Services } from './src/services/services';

const apiUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
if (typeof apiUrl !== 'string')
  throw new Error('EXPO_PUBLIC_API_URL must be set to the address of the server');

const services: Services = {
  apiUrl,
  fetch: (request) => fetch(request),
  createWebSocket: (url) => new WebSocket(url),
  createRandomId: randomUUID,
  secureStore,
  keyValueStore: AsyncStorage,
  connectivity,
  fileSharing: createFileSharing(),
  haptics,
  localization,
  offlineCache: createSqlOfflineCache(createEncryptedDatabaseFile(secureStore)),
  printerTransport: Platform.OS === 'ios' ? blePrinterTransport : classicPrinterTransport,
  push: createPush(),
  qrScanner,
};

registerRootComponent(() => <App services={services} />);
