import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { delayTrip } from '@bus/test/factories/departures';
import {
  buildRouteStops,
  createStop,
  createTrip,
  createTripSeries,
  listItems,
} from '@bus/test/factories/network';
import {
  buildHoldInput,
  createHold,
  createSoldTicket,
  getSeat,
  getTicket,
} from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

function editStops(company, stops) {
  return readBody(company.admin.patch(`/v1/routes/${company.route.id}`, { stops: buildRouteStops(stops) }));
}

async function listTripStopNames(company, tripId) {
  const { stops } = await readBody(company.admin.get(`/v1/trips/${tripId}`));
  return stops.map((stop) => stop.name);
}

test.each([
  ['one stop', [0], [0]],
  ['a repeated stop', [0, 1, 0], [0, 60, 120]],
  ['a decreasing offset', [0, 1, 2], [0, 60, 30]],
])('a route with %s is invalid', async (_, stopIndexes, offsetsMinutes) => {
  const company = await createTestCompany();
  const stops = stopIndexes.map((stopIndex, index) => ({
    stopId: company.stops[stopIndex].id,
    offsetMinutes: offsetsMinutes[index],
  }));

  const response = await company.admin.post('/v1/routes', { name: 'Express', stops });

  expect(response.body.details.fields).toMatchObject([{ field: 'stops' }]);
});

test('editing a route leaves a sold seat sold at its price', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  const ticket = await createSoldTicket(company, { trip, fromIndex: 1 });

  await editStops(company, [await createStop(company, { name: 'Gazipur' }), ...company.stops]);

  expect(await getSeat(company.agent, trip, 'A1', { fromIndex: 1 })).toMatchObject({ status: 'sold' });
  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'sold',
    totalFareCents: 30_000,
    departAt: ticket.departAt,
  });
});

test('a future trip without tickets takes the new stops', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);

  await editStops(company, company.stops.slice(1));

  expect(await listTripStopNames(company, trip.id)).toEqual(['Cumilla', 'Chattogram']);
});

test('a departed trip keeps its stops', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company, { hoursUntilDeparture: 1 });
  await advanceClock({ hours: 2 });

  await editStops(company, company.stops.slice(1));

  expect(await listTripStopNames(company, trip.id)).toHaveLength(3);
});

test('a released hold does not keep a trip from taking an added stop', async () => {
  const company = await createTestCompany();
  const hold = await createHold(company);
  await company.agent.post(`/v1/tickets/${hold.id}/release`);

  await editStops(company, [...company.stops, await createStop(company, { name: 'Teknaf' })]);

  expect(await listTripStopNames(company, hold.tripId)).toContain('Teknaf');
});

test('a cancelled ticket stays readable after its boarding stop leaves the route', async () => {
  const company = await createTestCompany();
  const hold = await createHold(company);
  await company.agent.post(`/v1/tickets/${hold.id}/release`);

  await editStops(company, company.stops.slice(1));

  expect(await getTicket(company.agent, hold)).toMatchObject({ status: 'cancelled' });
});

test('reordering stops deletes only the fares whose direction is reversed', async () => {
  const company = await createTestCompany();
  const [dhaka, cumilla, chattogram] = company.stops;

  await editStops(company, [dhaka, chattogram, cumilla]);

  expect(await listItems(company, '/v1/fares')).toMatchObject([
    { fromStopId: dhaka.id },
    { fromStopId: dhaka.id },
  ]);
});

test('a hold keeps its seat through a concurrent route edit', async () => {
  const company = await createTestCompany();
  for (let index = 0; index < 10; index++) {
    const trip = await createTrip(company);
    const holdInput = await buildHoldInput(company.agent, trip);

    await Promise.all([
      readBody(company.agent.post('/v1/tickets', holdInput)),
      editStops(company, company.stops),
    ]);

    expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ status: 'held' });
  }
});

test('deleting a route names its first five future trips', async () => {
  const company = await createTestCompany();
  const trips = await createTripSeries(company, { toDate: '2027-01-20' });

  const response = await company.admin.delete(`/v1/routes/${company.route.id}`);

  const records = trips.slice(0, 5).map(({ id, departAt }) => ({ type: 'trip', id, departAt }));
  expect(response.body.details).toMatchObject({ records, hasMoreRecords: true });
});

test('a route cannot be deleted while a trip is under way', async () => {
  const company = await createTestCompany();
  await createTrip(company, { hoursUntilDeparture: 1 });
  await advanceClock({ hours: 2 });

  const response = await company.admin.delete(`/v1/routes/${company.route.id}`);

  expect(response.body.code).toBe('RECORD_IN_USE');
});

test('a past ticket keeps the name of its deleted route', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 1 });
  await advanceClock({ hours: 7 });

  await readBody(company.admin.delete(`/v1/routes/${company.route.id}`));

  expect(await getTicket(company.agent, ticket)).toMatchObject({ routeName: 'Dhaka – Chattogram' });
});

test('a return route copies the reversed fares between its own stops', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  const [dhaka, , chattogram] = company.stops;
  const input = { name: 'Return', stops: buildRouteStops([chattogram, dhaka]) };

  const { body: route } = await company.admin.post('/v1/routes', {
    ...input,
    reverseFaresOfRouteId: company.route.id,
  });

  expect(await listItems(company, '/v1/fares', { routeId: route.id })).toMatchObject([
    { fromStopId: chattogram.id, toStopId: dhaka.id, amountCents: 50_000 },
  ]);
});

test('a delayed trip keeps its stops', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  await delayTrip(company, trip, 30);

  await editStops(company, company.stops.slice(1));

  expect(await listTripStopNames(company, trip.id)).toHaveLength(3);
});
