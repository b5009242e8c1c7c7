import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { expect, onTestFinished, test } from 'vitest';
import { startTripChangeBus } from './postgres-trip-change-bus';

const server = setUpTestServer();

async function startConnectedBus() {
  const bus = startTripChangeBus(server.databaseUrl, server.logger);
  onTestFinished(() => bus.close());
  await once(bus.events, 'connect');
  return bus;
}

test('changes of one trip are merged into the one with the highest version', async () => {
  const bus = await startConnectedBus();
  const tripId = randomUUID();

  for (const seatMapVersion of [1, 3, 2]) bus.publishChange({ tripId, seatMapVersion });

  expect(await once(bus.events, 'change')).toEqual([{ tripId, seatMapVersion: 3 }]);
});

test('more changes than one NOTIFY payload holds are all delivered', async () => {
  const bus = await startConnectedBus();
  const changes = Array.from({ length: 1000 }, () => ({ tripId: randomUUID(), seatMapVersion: 2 ** 31 - 1 }));
  const receivedChanges = [];
  bus.events.on('change', (change) => receivedChanges.push(change));

  for (const change of changes) bus.publishChange(change);

  await expect.poll(() => receivedChanges, { timeout: 20_000 }).toEqual(changes);
});

test('closing the bus sends its pending changes', async () => {
  const [sender, receiver] = [await startConnectedBus(), await startConnectedBus()];
  const change = { tripId: randomUUID(), seatMapVersion: 1 };
  const delivery = once(receiver.events, 'change');

  sender.publishChange(change);
  await sender.close();

  expect(await delivery).toEqual([change]);
});

test('a malformed payload on the channel is ignored', async () => {
  const bus = await startConnectedBus();
  const change = { tripId: randomUUID(), seatMapVersion: 1 };
  const delivery = once(bus.events, 'change');

  await server.pool.query("notify trip_changes, 'not JSON'");
  bus.publishChange(change);

  expect(await delivery).toEqual([change]);
});
