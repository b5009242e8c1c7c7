import { expect, test } from 'vitest';
import { advanceClock, setClock, TODAY, TOMORROW } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import {
  createCompanyWithTrip,
  delayTrip,
  markDeparted,
  requestDelay,
  searchTripsFrom,
} from '@bus/test/factories/departures';
import { createTrip } from '@bus/test/factories/network';
import {
  createBooking,
  createHold,
  createSoldTicket,
  getSeat,
  getTicket,
  requestHold,
} from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

test("a stop's expected time is its scheduled time plus the delay", async () => {
  const { company, trip } = await createCompanyWithTrip({ departAt: `${TODAY}T15:00:00+06:00` });

  const { stops } = await delayTrip(company, trip, 45);

  expect(stops[0]).toMatchObject({
    scheduledAt: `${TODAY}T15:00:00+06:00`,
    expectedAt: `${TODAY}T15:45:00+06:00`,
  });
});

test('a delay applies from the chosen stop onward', async () => {
  const { company, trip } = await createCompanyWithTrip();

  const { stops } = await delayTrip(company, trip, 45, 1);

  expect(stops.map((stop) => stop.delayMinutes)).toEqual([0, 45, 45]);
});

test('a second delay replaces the first', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await delayTrip(company, trip, 45);

  const { stops } = await delayTrip(company, trip, 20);

  expect(stops.map((stop) => stop.delayMinutes)).toEqual([20, 20, 20]);
});

test('a delay reported after the scheduled time reopens sales', async () => {
  const { company, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 1 });
  await advanceClock({ minutes: 70 });

  await delayTrip(company, trip, 30);

  expect((await requestHold(company.agent, trip)).status).toBe(201);
});

test("a delay moves a booking's expiry", async () => {
  const { company, trip } = await createCompanyWithTrip({ departAt: `${TODAY}T15:00:00+06:00` });
  const booking = await createBooking(company, { trip });

  await delayTrip(company, trip, 45);

  expect((await getTicket(company.agent, booking)).expiresAt).toBe(`${TODAY}T13:45:00+06:00`);
});

test('a delayed booking keeps its seat past its original expiry', async () => {
  const { company, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 3 });
  await createBooking(company, { trip });
  await delayTrip(company, trip, 60);

  await advanceClock({ minutes: 90 });

  expect((await getSeat(company.agent, trip, 'A1')).status).toBe('booked');
});

test('a delay does not revive an expired booking', async () => {
  const { company, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 3 });
  const booking = await createBooking(company, { trip });
  await advanceClock({ minutes: 61 });

  await delayTrip(company, trip, 240);

  expect((await getTicket(company.agent, booking)).status).toBe('cancelled');
  expect((await getSeat(company.agent, trip, 'A1')).status).toBe('free');
});

test("a delay from a later stop leaves an earlier stop's booking unchanged", async () => {
  const { company, trip } = await createCompanyWithTrip();
  const booking = await createBooking(company, { trip });

  await delayTrip(company, trip, 45, 1);

  expect((await getTicket(company.agent, booking)).expiresAt).toBe(booking.expiresAt);
});

test('a delay does not extend a hold', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const hold = await createHold(company, { trip });

  await delayTrip(company, trip, 45);

  expect((await getTicket(company.agent, hold)).expiresAt).toBe(hold.expiresAt);
});

test('the cancellation fee counts the hours to the delayed time', async () => {
  const company = await createTestCompany({
    cancelRules: [
      { minHoursBeforeDeparture: 0, feePercent: 50 },
      { minHoursBeforeDeparture: 24, feePercent: 10 },
    ],
  });
  const trip = await createTrip(company, { hoursUntilDeparture: 23 });
  const ticket = await createSoldTicket(company, { trip });
  await delayTrip(company, trip, 60);

  const response = await company.agent.post(`/v1/tickets/${ticket.id}/cancel`);

  expect(response.body.refunds).toMatchObject([{ feeCents: 5_000 }]);
});

test('search lists a trip that is delayed past midnight under its scheduled date', async () => {
  const { company, trip } = await createCompanyWithTrip({ departAt: `${TODAY}T23:30:00+06:00` });

  await delayTrip(company, trip, 120);

  expect(await searchTripsFrom(company, 0, TODAY)).toMatchObject([{ id: trip.id }]);
  expect(await searchTripsFrom(company, 0, TOMORROW)).toEqual([]);
});

test("today's search lists yesterday's delayed trip", async () => {
  await setClock(`${TODAY}T22:00:00+06:00`);
  const { company, trip } = await createCompanyWithTrip({ departAt: `${TODAY}T23:30:00+06:00` });
  await delayTrip(company, trip, 120);
  await setClock(`${TOMORROW}T00:30:00+06:00`);

  const offers = await searchTripsFrom(company, 0, TOMORROW);

  expect(offers).toMatchObject([{ id: trip.id, departAt: `${TOMORROW}T01:30:00+06:00` }]);
});

test('a stop that is marked departed cannot be delayed', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await markDeparted(company, trip);

  expect((await requestDelay(company.supervisor, trip, 30)).body.code).toBe('TRIP_DEPARTED');
});

test('a stop cannot be expected before the previous stop', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await delayTrip(company, trip, 240);

  expect((await requestDelay(company.supervisor, trip, 0, 1)).body.code).toBe('DELAY_OUT_OF_ORDER');
});

test.each([-1, 1.5, 2881])('delayMinutes of %s gets a 400', async (delayMinutes) => {
  const { company, trip } = await createCompanyWithTrip();

  expect((await requestDelay(company.supervisor, trip, delayMinutes)).status).toBe(400);
});

test('an agent cannot delay a trip', async () => {
  const { company, trip } = await createCompanyWithTrip();

  expect((await requestDelay(company.agent, trip, 30)).status).toBe(403);
});
