import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { setClock, TODAY, TOMORROW } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { cancelTrip, createCompanyWithTrip, delayTrip, markDeparted } from '@bus/test/factories/departures';
import { createTrip } from '@bus/test/factories/network';
import { createBooking, createHold, createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

async function listDepartures(client, query) {
  return (await readBody(client.get('/v1/departures', { date: TOMORROW, ...query }))).items;
}

test('the load counts the sold and booked seats on the leg from the stop', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await createSoldTicket(company, { trip, seatNumbers: ['A1', 'A2'] });
  await createBooking(company, { trip, seatNumbers: ['B1'] });
  await createHold(company, { trip, seatNumbers: ['C1'] });
  await createSoldTicket(company, { trip, seatNumbers: ['D1'], fromIndex: 1 });

  const departures = await listDepartures(company.supervisor);

  expect(departures).toMatchObject([{ id: trip.id, seatCount: 40, passengerCount: 3 }]);
});

test("the status is the trip's at the listed stop", async () => {
  const { company, trip } = await createCompanyWithTrip();
  await markDeparted(company, trip, 0);

  const [atFirstStop] = await listDepartures(company.supervisor, { stopId: company.stops[0].id });
  const [atSecondStop] = await listDepartures(company.supervisor, { stopId: company.stops[1].id });

  expect([atFirstStop.status, atSecondStop.status]).toEqual(['departed', 'scheduled']);
});

test('a cancelled trip stays in the list', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await cancelTrip(company, trip);

  expect(await listDepartures(company.supervisor)).toMatchObject([{ status: 'cancelled' }]);
});

test('status=open omits departed and cancelled trips', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await markDeparted(company, await createTrip(company));
  await cancelTrip(company, await createTrip(company));

  expect(await listDepartures(company.agent, { status: 'open' })).toMatchObject([{ id: trip.id }]);
});

test('a 23:30 coach is listed at its 01:45 stop under the next date', async () => {
  const { company } = await createCompanyWithTrip({ departAt: `${TODAY}T23:30:00+06:00` });

  const departures = await listDepartures(company.supervisor, { stopId: company.stops[1].id });

  expect(departures).toMatchObject([{ scheduledAt: `${TOMORROW}T01:45:00+06:00` }]);
});

test.each(['agent', 'supervisor'])(
  "the %s's list for today has yesterday's trip only if it has not departed",
  async (role) => {
    await setClock(`${TODAY}T22:00:00+06:00`);
    const { company, trip } = await createCompanyWithTrip({ departAt: `${TODAY}T23:30:00+06:00` });
    await createTrip(company, { departAt: `${TODAY}T23:45:00+06:00` });
    await delayTrip(company, trip, 120);
    await setClock(`${TOMORROW}T00:30:00+06:00`);

    const departures = await listDepartures(company[role], { date: TOMORROW });

    expect(departures).toMatchObject([{ id: trip.id, delayMinutes: 120 }]);
  },
);

test("a trip's last stop has no departure", async () => {
  const { company } = await createCompanyWithTrip();

  expect(await listDepartures(company.supervisor, { stopId: company.stops[2].id })).toEqual([]);
});

test('nextCursor continues after a trip with the same departure time', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const trips = [trip, await createTrip(company), await createTrip(company)];

  const firstPage = await readBody(company.supervisor.get('/v1/departures', { date: TOMORROW, limit: 2 }));
  const secondPageItems = await listDepartures(company.supervisor, { cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPageItems].map(({ id }) => id)).toEqual(trips.map(({ id }) => id));
});

test("an agent cannot list another stop's departures", async () => {
  const company = await createTestCompany();

  const response = await company.agent.get('/v1/departures', { date: TODAY, stopId: company.stops[1].id });

  expect(response.status).toBe(403);
});

test("another company's departures are not listed", async () => {
  const { company } = await createCompanyWithTrip();
  const otherCompany = await createTestCompany();

  expect(await listDepartures(otherCompany.supervisor, { stopId: company.stops[0].id })).toEqual([]);
});
