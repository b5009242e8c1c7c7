import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { setUpTestServer } from '../server/set-up-test-server';
import { startDatabaseProxy } from './support/database-proxy';
import { listInvariantViolations } from './support/invariants';
import {
  createCompanyAtSystemTime,
  INTERRUPTION_CASES,
  listStoredSales,
  MARKER_NAME,
  NO_RESPONSE,
  sellAllSeats,
  spawnServer,
} from './support/sale-load';

const testServer = setUpTestServer();
let secondServer;

beforeAll(async () => {
  secondServer = await spawnServer(testServer);
});

afterAll(() => secondServer.stop());

test.for(INTERRUPTION_CASES)(
  'every acknowledged sale exists once when a process is killed $phase a commit (seed $seed)',
  { timeout: 120_000 },
  async ({ phase, seed }) => {
    const proxy = await startDatabaseProxy(testServer.databaseUrl);
    onTestFinished(proxy.stop);
    const firstServer = await spawnServer(proxy);
    onTestFinished(() => firstServer.stop('SIGKILL'));
    const { company, trip } = await createCompanyAtSystemTime(testServer);
    const failures = [];

    const [sales] = await Promise.all([
      sellAllSeats({ company, trip, serverUrls: [firstServer.url, secondServer.url], seed, failures }),
      proxy.interceptCommit(MARKER_NAME, phase).then(() => firstServer.stop('SIGKILL')),
    ]);

    expect(failures).toContain(NO_RESPONSE);
    expect(await listStoredSales(testServer, trip)).toEqual(sales);
    expect(await listInvariantViolations(testServer, company)).toEqual([]);
  },
);
