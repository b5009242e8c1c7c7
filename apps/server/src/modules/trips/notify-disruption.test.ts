import { describe, expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { createSignedInUser } from '@bus/test/factories/companies';
import {
  cancelTrip,
  createCompanyWithTrip,
  createSmallLayout,
  delayTrip,
  requestCoachChange,
} from '@bus/test/factories/departures';
import { createStop } from '@bus/test/factories/network';
import { createBooking } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

async function listNotifications(client) {
  return (await readBody(client.get('/v1/notifications'))).items;
}

async function createOffRouteUser(company, role) {
  const stop = await createStop(company, { name: 'Sylhet' });
  const counter = await readBody(
    company.admin.post('/v1/counters', { name: 'Sylhet counter', stopId: stop.id }),
  );
  return createSignedInUser(company, { role, counterId: counter.id });
}

describe.each([
  ['trip_delayed', (company, trip) => delayTrip(company, trip, 30)],
  ['trip_cancelled', cancelTrip],
  [
    'layout_changed',
    async (company, trip) => requestCoachChange(company.supervisor, trip, await createSmallLayout(company)),
  ],
])('%s', (kind, disruptTrip) => {
  test("reaches the counters on the trip's stops", async () => {
    const { company, trip } = await createCompanyWithTrip();

    await disruptTrip(company, trip);

    expect(await listNotifications(company.agent)).toMatchObject([{ kind, refId: trip.id }]);
  });

  test('reaches an agent elsewhere who has a ticket on the trip', async () => {
    const { company, trip } = await createCompanyWithTrip();
    const agent = await createOffRouteUser(company, 'agent');
    await createBooking(company, { trip, client: agent });

    await disruptTrip(company, trip);

    expect(await listNotifications(agent)).toMatchObject([{ kind }]);
  });

  test('reaches a supervisor elsewhere', async () => {
    const { company, trip } = await createCompanyWithTrip();
    const supervisor = await createOffRouteUser(company, 'supervisor');

    await disruptTrip(company, trip);

    expect(await listNotifications(supervisor)).toMatchObject([{ kind }]);
  });
});

test('an agent elsewhere without a ticket on the trip is not notified', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const agent = await createOffRouteUser(company, 'agent');

  await cancelTrip(company, trip);

  expect(await listNotifications(agent)).toEqual([]);
});

test('a delay that changes no time sends no notification', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await delayTrip(company, trip, 30);

  await delayTrip(company, trip, 30);

  expect(await listNotifications(company.agent)).toHaveLength(1);
});
