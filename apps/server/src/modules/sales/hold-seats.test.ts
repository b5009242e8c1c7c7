import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createRoute, createStop, createTrip } from '@bus/test/factories/network';
import {
  buildHoldInput,
  createHold,
  createSoldTicket,
  getSeat,
  requestHold,
} from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

async function createCompanyWithTrip(tripOptions) {
  const company = await createTestCompany();
  return { company, agent: company.agent, trip: await createTrip(company, tripOptions) };
}

test('a hold prices each seat at the fare of its segment', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });

  const hold = await createHold(company, { seatNumbers: ['A1', 'A2'] });

  expect(hold).toMatchObject({ status: 'held', seatFareCents: 50_000, totalFareCents: 100_000 });
});

test('a hold expires 10 minutes after it is made', async () => {
  const hold = await createHold(await createTestCompany());

  expect(hold.expiresAt).toBe('2027-01-09T09:51:00+06:00');
});

test('a PNR has 8 characters without look-alikes', async () => {
  const hold = await createHold(await createTestCompany());

  expect(hold.pnr).toMatch(/^[A-HJ-NP-Z379]{8}$/);
});

test('exactly one of 50 concurrent holds on a seat succeeds', async () => {
  const { agent, trip } = await createCompanyWithTrip();
  const input = await buildHoldInput(agent, trip);

  const responses = await Promise.all(Array.from({ length: 50 }, () => agent.post('/v1/tickets', input)));

  expect(responses.filter((response) => response.status === 201)).toHaveLength(1);
  expect(responses.filter((response) => response.body.code === 'SEAT_TAKEN')).toHaveLength(49);
});

test('a seat sold on the first leg also sells on the second', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await createSoldTicket(company, { trip, fromIndex: 0, toIndex: 1 });

  const ticket = await createSoldTicket(company, { trip, fromIndex: 1, toIndex: 2 });

  expect(ticket).toMatchObject({ status: 'sold', seatNumbers: ['A1'] });
});

test.each([0, 1])('a seat sold on leg %i is refused for the whole trip', async (legIndex) => {
  const { company, agent, trip } = await createCompanyWithTrip();
  await createSoldTicket(company, { trip, fromIndex: legIndex, toIndex: legIndex + 1 });

  const response = await requestHold(agent, trip);

  expect(response).toMatchObject({ status: 409, body: { code: 'SEAT_TAKEN' } });
});

test('a hold with one taken seat claims none of its seats', async () => {
  const { company, agent, trip } = await createCompanyWithTrip();
  await createHold(company, { trip, seatNumbers: ['A2'] });

  const response = await requestHold(agent, trip, { seatNumbers: ['A1', 'A2'] });

  expect(response.body.details).toEqual({ seatNumbers: ['A2'] });
  expect(await getSeat(agent, trip, 'A1')).toMatchObject({ status: 'free' });
});

test('a seatMapVersion from the future does not overwrite a sold seat', async () => {
  const { company, agent, trip } = await createCompanyWithTrip();
  await createSoldTicket(company, { trip });

  const response = await requestHold(agent, trip, { seatMapVersion: 1_000_000 });

  expect(response.body.code).toBe('SEAT_TAKEN');
});

test('an old seatMapVersion is accepted for a seat that nobody claimed since', async () => {
  const { company, agent, trip } = await createCompanyWithTrip();
  const input = await buildHoldInput(agent, trip, { seatNumbers: ['A1'] });
  await createHold(company, { trip, seatNumbers: ['B1'] });

  const response = await agent.post('/v1/tickets', input);

  expect(response.status).toBe(201);
});

test('a segment without a fare cannot be held', async () => {
  const company = await createTestCompany();
  const route = await createRoute(company, { name: 'Unpriced', stops: company.stops });
  const trip = await createTrip(company, { routeId: route.id });

  const response = await requestHold(company.agent, trip);

  expect(response).toMatchObject({ status: 409, body: { code: 'FARE_NOT_SET' } });
});

test("a fare for the trip's layout replaces the general fare", async () => {
  const { company, trip } = await createCompanyWithTrip();
  const segment = {
    routeId: company.route.id,
    fromStopId: company.stops[0].id,
    toStopId: company.stops[2].id,
  };
  await readBody(
    company.admin.post('/v1/fares', { ...segment, layoutId: company.layout.id, amountCents: 90_000 }),
  );

  const hold = await createHold(company, { trip });

  expect(hold.totalFareCents).toBe(90_000);
});

test('a stop refuses holds once its expected time has passed', async () => {
  const { agent, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 1 });
  await advanceClock({ minutes: 61 });

  const response = await requestHold(agent, trip);

  expect(response.body.code).toBe('TRIP_DEPARTED');
});

test('a later stop accepts holds after the coach leaves the first', async () => {
  const { agent, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 1 });
  await advanceClock({ minutes: 61 });

  const response = await requestHold(agent, trip, { fromIndex: 1 });

  expect(response.status).toBe(201);
});

test('a user without a counter cannot hold seats', async () => {
  const { company, trip } = await createCompanyWithTrip();

  const response = await requestHold(company.admin, trip);

  expect(response.body.code).toBe('COUNTER_REQUIRED');
});

test('a stop that is not a boarding point is refused as boardingStopId', async () => {
  const company = await createTestCompany();
  const depot = await createStop(company, { name: 'Depot', isBoardingPoint: false });
  const fares = [{ fromIndex: 0, toIndex: 1, amountCents: 100 }];
  const route = await createRoute(company, { name: 'Shuttle', stops: [depot, company.stops[0]], fares });

  const response = await requestHold(company.agent, await createTrip(company, { routeId: route.id }));

  expect(response).toMatchObject({
    status: 400,
    body: { details: { fields: [{ field: 'boardingStopId' }] } },
  });
});

test('a dropping point outside the segment is refused', async () => {
  const { company, agent, trip } = await createCompanyWithTrip();

  const response = await requestHold(agent, trip, { toIndex: 1, droppingStopId: company.stops[2].id });

  expect(response).toMatchObject({
    status: 400,
    body: { details: { fields: [{ field: 'droppingStopId' }] } },
  });
});

test.each([
  ['no seat', []],
  ['a repeated seat', ['A1', 'a1']],
  ['an unknown seat', ['A1', 'Z9']],
  ['11 seats', ['A1', 'A2', 'A3', 'A4', 'B1', 'B2', 'B3', 'B4', 'C1', 'C2', 'C3']],
])(
  'a hold of %s gets a 400 that names seatNumbers, and claims nothing',
  async (_description, seatNumbers) => {
    const { agent, trip } = await createCompanyWithTrip();

    const response = await requestHold(agent, trip, { seatNumbers });

    expect(response).toMatchObject({
      status: 400,
      body: { details: { fields: [{ field: 'seatNumbers' }] } },
    });
    expect(await getSeat(agent, trip, 'A1')).toMatchObject({ status: 'free' });
  },
);

test("another company's trip is not found", async () => {
  const { agent, trip } = await createCompanyWithTrip();
  const otherCompany = await createTestCompany();

  const response = await otherCompany.agent.post('/v1/tickets', await buildHoldInput(agent, trip));

  expect(response.status).toBe(404);
});
