import { afterAll, beforeAll, beforeEach } from 'vitest';
import { START_TIME } from '../clock';
import { startTestServer } from './start-test-server';

/** Gives a Vitest file its own server and database. The returned object is filled before the first test. */
export function setUpTestServer(options) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(options));
    process.env.TEST_SERVER_URL = server.url;
  });
  beforeEach(() => server.clock.freezeAt(new Date(START_TIME)));
  afterAll(() => server.stop());
  return server;
}
