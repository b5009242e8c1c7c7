import { expect, test } from 'vitest';
import { advanceClock, TODAY, TOMORROW } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createRoute, createTrip } from '@bus/test/factories/network';
import { createHold, createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

function searchTrips(company, { fromIndex = 0, toIndex = 2, date = TOMORROW, client = company.agent } = {}) {
  return client.get('/v1/trips/search', {
    originStopId: company.stops[fromIndex].id,
    destinationStopId: company.stops[toIndex].id,
    date,
  });
}

test("a result has the times at the company's offset, the coach type, the fare and the free seats", async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company, { departAt: '2027-01-10T04:00:00Z' });

  const response = await searchTrips(company);

  expect(response.body.items).toMatchObject([
    {
      id: trip.id,
      departAt: '2027-01-10T10:00:00+06:00',
      arriveAt: '2027-01-10T15:30:00+06:00',
      coachType: 'AC',
      minFareCents: 50_000,
      freeSeatCount: 40,
    },
  ]);
});

test('a 23:30 coach is found at its 01:45 stop under the next date only', async () => {
  const company = await createTestCompany();
  await createTrip(company, { departAt: `${TODAY}T23:30:00+06:00` });

  const today = await searchTrips(company, { fromIndex: 1, date: TODAY });
  const tomorrow = await searchTrips(company, { fromIndex: 1, date: TOMORROW });

  expect(today.body.items).toEqual([]);
  expect(tomorrow.body.items).toMatchObject([{ departAt: `${TOMORROW}T01:45:00+06:00` }]);
});

test('results are ordered by departure time', async () => {
  const company = await createTestCompany();
  const laterTrip = await createTrip(company, { hoursUntilDeparture: 30 });
  const earlierTrip = await createTrip(company, { hoursUntilDeparture: 25 });

  const response = await searchTrips(company);

  expect(response.body.items.map((item) => item.id)).toEqual([earlierTrip.id, laterTrip.id]);
});

test('a trip in the opposite direction is not listed', async () => {
  const company = await createTestCompany();
  await createTrip(company);

  const response = await searchTrips(company, { fromIndex: 2, toIndex: 0 });

  expect(response.body.items).toEqual([]);
});

test('a trip that has departed from the origin is not listed', async () => {
  const company = await createTestCompany();
  await createTrip(company, { hoursUntilDeparture: 1 });
  await advanceClock({ minutes: 61 });

  const response = await searchTrips(company, { date: TODAY });

  expect(response.body.items).toEqual([]);
});

test('an unpriced pair of stops is offered at the fare of a segment that covers it', async () => {
  const company = await createTestCompany();
  const route = await createRoute(company, {
    name: 'Express',
    stops: company.stops,
    fares: [{ fromIndex: 0, toIndex: 2, amountCents: 70_000 }],
  });
  await createTrip(company, { routeId: route.id });

  const response = await searchTrips(company, { toIndex: 1 });

  expect(response.body.items).toMatchObject([{ minFareCents: 70_000, toStopId: company.stops[2].id }]);
});

test('the fares of legs are not added up', async () => {
  const company = await createTestCompany();
  const fares = [0, 1].map((legIndex) => ({ fromIndex: legIndex, toIndex: legIndex + 1, amountCents: 100 }));
  const route = await createRoute(company, { name: 'Local', stops: company.stops, fares });
  await createTrip(company, { routeId: route.id });

  const response = await searchTrips(company);

  expect(response.body.items).toEqual([]);
});

test('freeSeatCount counts only the legs of the segment', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  await createSoldTicket(company, { trip, seatNumbers: ['A1', 'A2'], toIndex: 1 });
  await createHold(company, { trip, seatNumbers: ['B1'] });

  const response = await searchTrips(company, { fromIndex: 1 });

  expect(response.body.items).toMatchObject([{ freeSeatCount: 39 }]);
});

test("another company's trips are not listed", async () => {
  const company = await createTestCompany();
  const otherCompany = await createTestCompany();
  await createTrip(company);

  const response = await searchTrips(company, { client: otherCompany.agent });

  expect(response.body.items).toEqual([]);
});

test.each(['2027-01-08', '2027-02-30', 'tomorrow'])(
  'the date %s gets a 400 that names date',
  async (date) => {
    const response = await searchTrips(await createTestCompany(), { date });

    expect(response.status).toBe(400);
    expect(response.body.details.fields[0].field).toBe('date');
  },
);
