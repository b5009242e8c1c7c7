import { createApiClient } from '@bus/test/api-client';
import { advanceClock, runJobs, START_TIME } from '@bus/test/clock';
import { createSignedInUser, createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { createHold, getSeatMap, requestHold } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { startTestServer } from '@bus/test/server/start-test-server';
import { subscribeToTrip } from '@bus/test/server/trip-sockets';
import { expect, onTestFinished, test, vi } from 'vitest';

const server = setUpTestServer();

/** Starts a server that shares only the database with the first. */
async function startSecondServer() {
  const secondServer = await startTestServer({ databaseUrl: server.databaseUrl });
  secondServer.clock.freezeAt(new Date(START_TIME));
  onTestFinished(secondServer.stop);
  return secondServer;
}

function terminateListenConnections() {
  return server.pool.query(`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and application_name = 'trip_changes'
  `);
}

test('a hold made through one server is reported by another, with its seat map version', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  const { url: serverUrl } = await startSecondServer();
  const socket = await subscribeToTrip(company.supervisor, trip);

  await createHold(company, { trip, client: createApiClient({ token: company.agent.token, serverUrl }) });

  const { seatMapVersion } = await getSeatMap(company.supervisor, trip);
  expect(await socket.readMessage()).toEqual({ type: 'changed', seatMapVersion });
});

test('a hold is reported to 500 sockets on two servers', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  const serverUrls = [server.url, (await startSecondServer()).url];
  const sockets = [];
  for (let userIndex = 0; userIndex < 10; userIndex++) {
    const client = await createSignedInUser(company);
    const options = { serverUrl: serverUrls[userIndex % 2] };
    sockets.push(
      ...(await Promise.all(Array.from({ length: 50 }, () => subscribeToTrip(client, trip, options)))),
    );
  }

  await createHold(company, { trip });

  const messages = await Promise.all(sockets.map((socket) => socket.readMessage()));
  expect(messages.filter((message) => message.type === 'changed')).toHaveLength(500);
});

test('a change of another trip is not reported', async () => {
  const company = await createTestCompany();
  const [trip, otherTrip] = [await createTrip(company), await createTrip(company)];
  await createHold(company, { trip: otherTrip });
  const socket = await subscribeToTrip(company.agent, trip);

  await createHold(company, { trip: otherTrip, seatNumbers: ['A2'] });
  await createHold(company, { trip });

  const { seatMapVersion } = await getSeatMap(company.agent, trip);
  expect(await socket.readMessage()).toEqual({ type: 'changed', seatMapVersion });
});

test('a refused hold publishes no change', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  await createHold(company, { trip });
  const publishChange = vi.spyOn(server.tripChangeBus, 'publishChange');
  onTestFinished(() => publishChange.mockRestore());

  const response = await requestHold(company.supervisor, trip);

  expect(response.body.code).toBe('SEAT_TAKEN');
  expect(publishChange).not.toHaveBeenCalled();
});

test('the expiry of a hold publishes a change', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  await createHold(company, { trip });
  const publishChange = vi.spyOn(server.tripChangeBus, 'publishChange');
  onTestFinished(() => publishChange.mockRestore());

  await advanceClock({ minutes: 11 });
  await runJobs();

  expect(publishChange).toHaveBeenCalledWith(expect.objectContaining({ tripId: trip.id }));
});

test('a lost LISTEN connection interrupts a subscription until it is restored', async () => {
  const company = await createTestCompany();
  const socket = await subscribeToTrip(company.agent, await createTrip(company));

  await terminateListenConnections();

  expect(await socket.readMessage()).toEqual({ type: 'interrupted' });
  expect(await socket.readMessage()).toEqual({ type: 'subscribed' });
});

test('a hold made during an interruption is reported after it', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  const socket = await subscribeToTrip(company.agent, trip);
  await terminateListenConnections();
  await socket.readMessage();

  await createHold(company, { trip });

  expect(await socket.readMessage()).toEqual({ type: 'subscribed' });
  expect(await socket.readMessage()).toMatchObject({ type: 'changed' });
});

test('a server that shuts down closes its sockets with code 1001', async () => {
  const company = await createTestCompany();
  const secondServer = await startSecondServer();
  const socket = await subscribeToTrip(company.agent, await createTrip(company), {
    serverUrl: secondServer.url,
  });

  await secondServer.app.close();

  expect(await socket.closeCode).toBe(1001);
});
