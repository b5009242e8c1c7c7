import { resolve } from 'node:path';
import { createFakeDevice } from '@bus/dev-mobile/src/fake-device';
import { AppProviders } from '@bus/mobile/src/root/app-providers';
import { afterAll, beforeAll, beforeEach } from '@jest/globals';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { getServerUrl, nodeFetch } from '../api-client';
import { setClock, START_TIME } from '../clock';
import { spawnTestServer } from '../server/spawn-test-server';
import { buildStoredSession } from '../stored-session';
import { createNodeWebSocket } from './web-sockets';

/** Gives a Jest file its own server and database. */
export function setUpScreenTests() {
  let server;
  beforeAll(async () => {
    server = await spawnTestServer();
  });
  beforeEach(() => setClock(START_TIME));
  afterAll(() => server.stop());
}

/**
 * Renders the whole app at `url` against the test server, and returns its fake device.
 * - `client` is an API client whose session the app starts with.
 * - `device` is the device of an earlier render, for a restart.
 * - `fetch` and `createWebSocket` replace the network, to lose or delay requests and live updates.
 */
export async function renderApp({
  url = '/',
  client,
  device = createFakeDevice(),
  fetch = nodeFetch,
  createWebSocket = createNodeWebSocket,
} = {}) {
  if (client) {
    const { secureItems, items } = buildStoredSession(client);
    for (const [key, value] of secureItems) await device.secureStore.setItem(key, value);
    for (const [key, value] of items) await device.keyValueStore.setItem(key, value);
  }
  await render(
    <AppProviders services={{ ...device, apiUrl: getServerUrl(), fetch, createWebSocket }}>
      <ExpoRoot context={getMockContext(resolve('apps/mobile/src/app'))} location={url} />
    </AppProviders>,
  );
  return device;
}
