import { SOCKET_HEARTBEAT_INTERVAL_MS } from '@bus/contract';
import { anonymousClient } from '@bus/test/api-client';
import { advanceClock } from '@bus/test/clock';
import { createEmptyCompany } from '@bus/test/factories/companies';
import { createCompanyWithTrip } from '@bus/test/factories/departures';
import { createHold } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { openSocket, requestSubscription, subscribeToTrip } from '@bus/test/server/trip-sockets';
import { afterEach, expect, test, vi } from 'vitest';

setUpTestServer();
afterEach(() => vi.useRealTimers());

test('an unknown token closes the socket with code 4401', async () => {
  const { trip } = await createCompanyWithTrip();

  const socket = await requestSubscription({ token: 'unknown-token' }, trip);

  expect(await socket.closeCode).toBe(4401);
});

test("another company's trip closes the socket with code 4404", async () => {
  const { trip } = await createCompanyWithTrip();
  const otherCompany = await createEmptyCompany();

  const socket = await requestSubscription(otherCompany.admin, trip);

  expect(await socket.closeCode).toBe(4404);
});

test.each(['not JSON', 'null', '{"type":"subscribe","token":"token","tripId":"1"}'])(
  'the first message %s closes the socket with code 4400',
  async (text) => {
    const socket = await openSocket();

    socket.sendText(text);

    expect(await socket.closeCode).toBe(4400);
  },
);

test('a second message closes the socket with code 4400', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const socket = await subscribeToTrip(company.agent, trip);

  socket.sendText('{}');

  expect(await socket.closeCode).toBe(4400);
});

test('a message over 1,024 bytes closes the socket with code 1009', async () => {
  const socket = await openSocket();

  socket.sendText('x'.repeat(1025));

  expect(await socket.closeCode).toBe(1009);
});

test('a socket that never subscribes is closed with code 4408', async () => {
  const socket = await openSocket();

  expect(await socket.closeCode).toBe(4408);
});

test("a user's 51st socket is closed with code 4429", async () => {
  const { company, trip } = await createCompanyWithTrip();
  await Promise.all(Array.from({ length: 50 }, () => subscribeToTrip(company.agent, trip)));

  const socket = await requestSubscription(company.agent, trip);

  expect(await socket.closeCode).toBe(4429);
});

test('signing out closes the sockets of that session only', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const supervisorSocket = await subscribeToTrip(company.supervisor, trip);
  const agentSocket = await subscribeToTrip(company.agent, trip);

  await company.supervisor.delete('/v1/sessions/current');

  expect(await supervisorSocket.closeCode).toBe(4401);
  await createHold(company, { trip });
  expect(await agentSocket.readMessage()).toMatchObject({ type: 'changed' });
});

test('an open socket does not keep an idle session from expiring', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const socket = await subscribeToTrip(company.agent, trip);

  await advanceClock({ hours: 12 });

  expect(await socket.closeCode).toBe(4401);
});

test('an idle socket receives heartbeats', async () => {
  const { company, trip } = await createCompanyWithTrip();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'], shouldClearNativeTimers: true });
  const socket = await subscribeToTrip(company.agent, trip);

  vi.advanceTimersByTime(SOCKET_HEARTBEAT_INTERVAL_MS);

  expect(await socket.readMessage()).toEqual({ type: 'heartbeat' });
});

test('a client that does not answer a ping is disconnected', async () => {
  const { company, trip } = await createCompanyWithTrip();
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'], shouldClearNativeTimers: true });
  const socket = await subscribeToTrip(company.agent, trip, { autoPong: false });

  vi.advanceTimersByTime(2 * SOCKET_HEARTBEAT_INTERVAL_MS);

  expect(await socket.closeCode).toBe(1006);
});

test('a request without an upgrade is refused', async () => {
  const response = await anonymousClient.get('/v1/trip-changes');

  expect(response).toMatchObject({ status: 400, body: { code: 'VALIDATION_FAILED' } });
});
