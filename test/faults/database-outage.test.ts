import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { SMTPServer } from 'smtp-server';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { createApiClient, readBody } from '../api-client';
import { createUser } from '../factories/companies';
import { requestHold } from '../factories/tickets';
import { setUpTestServer } from '../server/set-up-test-server';
import { subscribeToTrip } from '../server/trip-sockets';
import { startDatabaseProxy } from './support/database-proxy';
import { listInvariantViolations } from './support/invariants';
import {
  createCompanyAtSystemTime,
  INTERRUPTION_CASES,
  listStoredSales,
  MARKER_NAME,
  sellAllSeats,
  spawnServer,
} from './support/sale-load';
import { waitUntil } from './support/wait-until';

const testServer = setUpTestServer();
/** `{ address, reply }` for each email. Its job keeps running until the test calls `reply`. */
const deliveries = [];
const smtpServer = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: ({ address }, _session, reply) => deliveries.push({ address, reply }),
});
let proxy;
let server;

beforeAll(async () => {
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  proxy = await startDatabaseProxy(testServer.databaseUrl);
  server = await spawnServer(proxy, {
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(smtpServer.server.address().port),
    SMTP_SECURITY: 'none',
    SMTP_FROM: 'office@example.com',
  });
});

afterEach(endOutage);

afterAll(async () => {
  await server.stop();
  proxy.stop();
  smtpServer.close();
});

async function getHealthStatus() {
  return (await createApiClient({ serverUrl: server.url }).get('/health')).status;
}

async function endOutage() {
  proxy.acceptConnections();
  await waitUntil(async () => (await getHealthStatus()) === 200);
}

async function readMessageType(socket) {
  const { type } = await socket.readMessage();
  return type === 'heartbeat' ? readMessageType(socket) : type;
}

async function listJobIds(name) {
  const { rows } = await testServer.pool.query(
    'select id from graphile_worker.jobs where task_identifier = $1',
    [name],
  );
  return rows.map((row) => row.id);
}

/** Starts an outage in which an email job fails, so that the worker cannot record its result. Returns the address. */
async function startOutageDuringJob() {
  const { company } = await createCompanyAtSystemTime(testServer);
  await createUser(company, { email: `${randomUUID()}@example.com` });
  const delivery = await waitUntil(() => deliveries.shift());

  proxy.cutConnections();
  delivery.reply(new Error('Mailbox unavailable'));
  await waitUntil(() => smtpServer.connections.size === 0);
  await getHealthStatus();
  return delivery.address;
}

async function acceptNextEmail() {
  const delivery = await waitUntil(() => deliveries.shift());
  delivery.reply();
  return delivery.address;
}

test.for(INTERRUPTION_CASES)(
  'sales get 503 and then complete once when connections are cut $phase a commit (seed $seed)',
  async ({ phase, seed }) => {
    const { company, trip } = await createCompanyAtSystemTime(testServer);
    const failures = [];
    async function runOutage() {
      await proxy.interceptCommit(MARKER_NAME, phase);
      proxy.cutConnections();
      await waitUntil(() => failures.length >= 20);
      proxy.acceptConnections();
    }

    const [sales] = await Promise.all([
      sellAllSeats({ company, trip, serverUrls: [server.url], seed, failures }),
      runOutage(),
    ]);

    expect(new Set(failures)).toEqual(new Set(['DATABASE_UNAVAILABLE']));
    expect(await listStoredSales(testServer, trip)).toEqual(sales);
    expect(await listInvariantViolations(testServer, company)).toEqual([]);
  },
);

test('the health check answers 503 during an outage', async () => {
  proxy.cutConnections();

  expect(await getHealthStatus()).toBe(503);
});

test('an open seat map is told of an outage, and gets changes again after it', async () => {
  const { company, trip } = await createCompanyAtSystemTime(testServer);
  const agent = createApiClient({ token: company.agent.token, serverUrl: server.url });
  const socket = await subscribeToTrip(agent, trip, { serverUrl: server.url });

  proxy.cutConnections();
  expect(await readMessageType(socket)).toBe('interrupted');
  await endOutage();
  expect(await readMessageType(socket)).toBe('subscribed');
  await readBody(requestHold(agent, trip));

  expect(await readMessageType(socket)).toBe('changed');
});

test('a job that fails during an outage is retried after it', async () => {
  const address = await startOutageDuringJob();

  await endOutage();

  expect(await acceptNextEmail()).toBe(address);
});

test('scheduled jobs are enqueued again after an outage', async () => {
  await startOutageDuringJob();
  await testServer.pool.query('select graphile_worker.complete_jobs($1)', [
    await listJobIds('expire-tickets'),
  ]);

  await endOutage();
  await acceptNextEmail();

  await expect.poll(() => listJobIds('expire-tickets'), { timeout: 40_000 }).not.toEqual([]);
});
