import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { createEmptyCompany, createTestCompany } from '@bus/test/factories/companies';
import { createLongRoute, createTrip, listItems } from '@bus/test/factories/network';
import {
  createHold,
  createSoldTicket,
  getSeat,
  getTicket,
  requestHold,
  requestSale,
} from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

/** Sets the fare from the first stop to the last. */
function setFare({ admin, route, stops }, fields) {
  const fare = { fromStopId: stops[0].id, toStopId: stops[2].id, ...fields };
  return admin.patch(`/v1/routes/${route.id}/fares`, { fares: [fare] });
}

test('changing a fare leaves a sold seat sold at its price', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  const trip = await createTrip(company);
  const ticket = await createSoldTicket(company, { trip });
  const [fare] = await listItems(company, '/v1/fares');

  await readBody(company.admin.patch(`/v1/fares/${fare.id}`, { amountCents: 70_000 }));

  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ status: 'sold' });
  expect(await getTicket(company.agent, ticket)).toMatchObject({ status: 'sold', totalFareCents: 50_000 });
});

test('a hold sells at the price it was held at', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  const hold = await createHold(company);
  await readBody(setFare(company, { amountCents: 70_000 }));

  const response = await requestSale(company.agent, hold);

  expect(response.body.totalFareCents).toBe(50_000);
});

test('a new hold takes the changed fare', async () => {
  const company = await createTestCompany();

  await setFare(company, { amountCents: 70_000 });

  expect((await createHold(company)).totalFareCents).toBe(70_000);
});

test('a null amount deletes the fare', async () => {
  const company = await createTestCompany();

  await setFare(company, { amountCents: null });

  expect((await requestHold(company.agent, await createTrip(company))).body.code).toBe('FARE_NOT_SET');
});

test("a layout's fare is stored beside the fare for all layouts", async () => {
  const company = await createTestCompany();

  await setFare(company, { layoutId: company.layout.id, amountCents: 80_000 });

  const fares = await listItems(company, '/v1/fares');
  expect(fares.map((fare) => fare.amountCents)).toEqual([50_000, 30_000, 30_000, 80_000]);
});

test("a fare against the route's direction is invalid", async () => {
  const company = await createTestCompany();

  const response = await setFare(company, {
    fromStopId: company.stops[2].id,
    toStopId: company.stops[0].id,
    amountCents: 100,
  });

  expect(response.status).toBe(400);
});

test('a second fare for a segment and layout is a duplicate', async () => {
  const company = await createTestCompany();
  const [fare] = await listItems(company, '/v1/fares');

  const response = await company.admin.post('/v1/fares', fare);

  expect(response.body.code).toBe('DUPLICATE_RECORD');
});

test('a deleted fare leaves the list', async () => {
  const company = await createTestCompany();
  const [fare, ...otherFares] = await listItems(company, '/v1/fares');

  await company.admin.delete(`/v1/fares/${fare.id}`);

  expect(await listItems(company, '/v1/fares')).toEqual(otherFares);
});

test('search matches either stop of a fare', async () => {
  const company = await createTestCompany();

  expect(await listItems(company, '/v1/fares', { query: 'cumilla' })).toHaveLength(2);
});

test('fromStopId limits the fares of a route, but not the counts by origin', async () => {
  const { admin, route, stops } = await createTestCompany();

  const { body } = await admin.get(`/v1/routes/${route.id}/fares`, { fromStopId: stops[1].id });

  expect(body.fares).toMatchObject([{ fromStopId: stops[1].id }]);
  expect(body.origins).toContainEqual({ fromStopId: stops[0].id, pricedSegmentCount: 2 });
});

test('one request prices every segment of a route of 100 stops', async () => {
  const company = await createEmptyCompany();
  const route = await createLongRoute(company, 100);
  const fares = route.stops.flatMap((fromStop, index) =>
    route.stops
      .slice(index + 1)
      .map((toStop) => ({ fromStopId: fromStop.stopId, toStopId: toStop.stopId, amountCents: 1000 })),
  );

  await readBody(company.admin.patch(`/v1/routes/${route.id}/fares`, { fares }));

  expect(await listItems(company, '/v1/routes')).toMatchObject([{ pricedSegmentCount: 4950 }]);
});
