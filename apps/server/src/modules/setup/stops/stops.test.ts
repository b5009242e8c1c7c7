import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { createEmptyCompany, createTestCompany } from '@bus/test/factories/companies';
import { buildRouteStops, createStop, createTrip, listItems } from '@bus/test/factories/network';
import { createSoldTicket, getSeat, getTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

test('the next page continues in name order', async () => {
  const company = await createTestCompany();
  const { nextCursor } = await readBody(company.admin.get('/v1/stops', { limit: 2 }));

  const stops = await listItems(company, '/v1/stops', { cursor: nextCursor });

  expect(stops).toMatchObject([{ name: 'Dhaka Sayedabad' }]);
});

test('search matches part of a name in any letter case', async () => {
  const company = await createTestCompany();

  expect(await listItems(company, '/v1/stops', { query: 'MILL' })).toMatchObject([{ name: 'Cumilla' }]);
});

test("a stop cannot take another stop's name", async () => {
  const { admin, stops } = await createTestCompany();

  const response = await admin.patch(`/v1/stops/${stops[0].id}`, { name: ' cumilla' });

  expect(response.body).toMatchObject({ code: 'DUPLICATE_RECORD', details: { fields: [{ field: 'name' }] } });
});

test('renaming a stop leaves a sold seat sold at its price', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  const trip = await createTrip(company);
  const ticket = await createSoldTicket(company, { trip });

  await readBody(company.admin.patch(`/v1/stops/${company.stops[0].id}`, { name: 'Dhaka Central' }));

  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ status: 'sold' });
  expect(await getTicket(company.agent, ticket)).toMatchObject({ status: 'sold', totalFareCents: 50_000 });
});

test('deleting a stop in use names its counters and routes', async () => {
  const { admin, stops } = await createTestCompany();

  const response = await admin.delete(`/v1/stops/${stops[0].id}`);

  expect(response).toMatchObject({ status: 409, body: { code: 'RECORD_IN_USE' } });
  expect(response.body.details.records).toMatchObject([
    { type: 'counter', name: 'Sayedabad counter' },
    { type: 'route', name: 'Dhaka – Chattogram' },
  ]);
});

test('a stop that only a future trip still serves cannot be deleted', async () => {
  const company = await createTestCompany();
  const [dhaka, cumilla, chattogram] = company.stops;
  const ticket = await createSoldTicket(company);
  await readBody(
    company.admin.patch(`/v1/routes/${company.route.id}`, { stops: buildRouteStops([dhaka, chattogram]) }),
  );

  const response = await company.admin.delete(`/v1/stops/${cumilla.id}`);

  expect(response.body.details.records).toMatchObject([{ type: 'trip', id: ticket.tripId }]);
});

test("a deleted stop's name can be used again", async () => {
  const company = await createEmptyCompany();
  const oldStop = await createStop(company, { name: 'Feni' });
  await company.admin.delete(`/v1/stops/${oldStop.id}`);

  const newStop = await createStop(company, { name: 'Feni' });

  expect(await listItems(company, '/v1/stops')).toEqual([newStop]);
});

test('a stop is never both deleted and added to a concurrent new route', async () => {
  const company = await createTestCompany();
  for (let index = 0; index < 10; index++) {
    const stop = await createStop(company, { name: `Stop ${index}` });

    const responses = await Promise.all([
      company.admin.delete(`/v1/stops/${stop.id}`),
      company.admin.post('/v1/routes', { name: stop.name, stops: buildRouteStops([stop, company.stops[0]]) }),
    ]);

    expect(responses.filter((response) => response.status < 300)).toHaveLength(1);
  }
});
