import { App } from '@bus/mobile/src/root/app';
import type { Services } from '@bus/mobile/src/services/services';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createFakeDevice } from './src/fake-device';
import { browserFileSharing } from './src/fake-file-sharing';
import { createFakeOfflineCache } from './src/fake-offline-cache';
import { FakePrinterLayout } from './src/printer/fake-printer-layout';

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the host that serves the bundle, unless EXPO_PUBLIC_API_URL names another. */
function getApiUrl(): string {
  const configuredUrl: unknown = process.env.EXPO_PUBLIC_API_URL;
  if (typeof configuredUrl === 'string') return configuredUrl;
  const bundleUrl = Platform.OS === 'web' ? window.location.href : `http://${Constants.expoConfig?.hostUri}`;
  return `http://${new URL(bundleUrl).hostname}:${DEV_SERVER_PORT}`;
}

const device = createFakeDevice();
device.push.setStatus('granted');

if (Platform.OS === 'web') {
  window.addEventListener('online', () => device.connectivity.setHasNetwork(true));
  window.addEventListener('offline', () => device.connectivity.setHasNetwork(false));
  if (new URLSearchParams(window.location.search).has('denyPush')) device.push.setStatus('denied');
}

const services: Services = {
  ...device,
  apiUrl: getApiUrl(),
  fetch: (request) => fetch(request),
  createWebSocket: (url) => new WebSocket(url),
  // Unlike the in-memory fakes, AsyncStorage survives a reload.
  secureStore: AsyncStorage,
  keyValueStore: AsyncStorage,
  offlineCache: createFakeOfflineCache(AsyncStorage),
  fileSharing: Platform.OS === 'web' ? browserFileSharing : device.fileSharing,
};

registerRootComponent(() => (
  <FakePrinterLayout transport={device.printerTransport}>
    <App services={services} />
  </FakePrinterLayout>
));
