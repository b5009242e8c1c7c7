import { listSeatNumbers } from '@bus/contract';
import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import {
  boardTicket,
  cancelTrip,
  createCompanyWithTrip,
  markDeparted,
  requestTripCancellation,
} from '@bus/test/factories/departures';
import { createTrip } from '@bus/test/factories/network';
import {
  createBooking,
  createHold,
  createSoldTicket,
  createTripWithFare,
  getTicket,
  refundTicket,
  requestCancellation,
  requestHold,
  requestRefund,
  requestSale,
  rescheduleTicket,
} from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

async function listWaitingTickets(company, trip) {
  return (await readBody(company.supervisor.get(`/v1/trips/${trip.id}/waiting-tickets`))).items;
}

test('a cancelled trip has its reason', async () => {
  const { company, trip } = await createCompanyWithTrip();

  const response = await requestTripCancellation(company.supervisor, trip, 'Road closed');

  expect(response.body).toMatchObject({ status: 'cancelled', cancelReason: 'Road closed' });
});

test('a cancelled trip refuses holds', async () => {
  const { company, trip } = await createCompanyWithTrip();

  await cancelTrip(company, trip);

  expect((await requestHold(company.agent, trip)).body.code).toBe('TRIP_CANCELLED');
});

test.each([
  ['hold', 'cancelled', createHold],
  ['booking', 'cancelled', createBooking],
  ['sale', 'sold', createSoldTicket],
])('after a trip cancellation, a %s is %s', async (_kind, expectedStatus, createTicket) => {
  const { company, trip } = await createCompanyWithTrip();
  const ticket = await createTicket(company, { trip });

  await cancelTrip(company, trip);

  expect((await getTicket(company.agent, ticket)).status).toBe(expectedStatus);
});

test('no sale that races a trip cancellation is confirmed after it', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const holds = await Promise.all(
    listSeatNumbers(company.layout.cells).map((seatNumber) =>
      createHold(company, { trip, seatNumbers: [seatNumber] }),
    ),
  );

  const earlySales = holds.slice(0, 10).map((hold) => requestSale(company.agent, hold));
  const waitingAtCancellation = cancelTrip(company, trip).then(() => listWaitingTickets(company, trip));
  const lateSales = holds.slice(10).map((hold) => requestSale(company.agent, hold));
  const sales = await Promise.all([...earlySales, ...lateSales]);

  const soldIds = sales.filter((sale) => sale.status !== 409).map((sale) => sale.body.id);
  expect(soldIds.sort()).toEqual((await waitingAtCancellation).map((ticket) => ticket.id).sort());
});

test('a trip that has left its first stop can be cancelled', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await markDeparted(company, trip, 0);

  expect((await requestTripCancellation(company.supervisor, trip)).status).toBe(200);
});

test('a trip that has reached its last stop cannot be cancelled', async () => {
  const { company, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 1 });
  await advanceClock({ hours: 7 });

  expect((await requestTripCancellation(company.supervisor, trip)).body.code).toBe('TRIP_DEPARTED');
});

test('a trip cannot be cancelled twice', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await cancelTrip(company, trip);

  expect((await requestTripCancellation(company.supervisor, trip)).body.code).toBe('TRIP_CANCELLED');
});

test('an agent cannot cancel a trip', async () => {
  const { company, trip } = await createCompanyWithTrip();

  expect((await requestTripCancellation(company.agent, trip)).status).toBe(403);
});

test("another company's trip cannot be cancelled", async () => {
  const { trip } = await createCompanyWithTrip();
  const otherCompany = await createTestCompany();

  expect((await requestTripCancellation(otherCompany.supervisor, trip)).status).toBe(404);
});

test('a boarded passenger of a cancelled trip is refunded in full after its arrival time', async () => {
  const company = await createTestCompany({ cancelRules: [{ minHoursBeforeDeparture: 24, feePercent: 10 }] });
  const trip = await createTrip(company, { hoursUntilDeparture: 1 });
  const ticket = await createSoldTicket(company, { trip });
  await boardTicket(company, ticket);
  await cancelTrip(company, trip);
  await advanceClock({ hours: 10 });

  const { refunds } = await refundTicket(company.agent, ticket);

  expect(refunds).toMatchObject([{ amountCents: 50_000, feeCents: 0 }]);
});

test('a passenger who reached the dropping point before the cancellation gets no refund', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const ticket = await createSoldTicket(company, { trip, toIndex: 1 });
  await markDeparted(company, trip, 1);
  await cancelTrip(company, trip);

  const response = await requestRefund(company.agent, ticket);

  expect(response.status).toBe(409);
});

test("a cancelled trip's ticket is rescheduled within 2 hours of departure", async () => {
  const { company, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 1 });
  const ticket = await createSoldTicket(company, { trip });
  await cancelTrip(company, trip);

  const newTicket = await rescheduleTicket(company, ticket);

  expect(newTicket.status).toBe('sold');
});

test("a cancelled trip's ticket is rescheduled a second time", async () => {
  const { company, trip } = await createCompanyWithTrip();
  const ticket = await rescheduleTicket(company, await createSoldTicket(company), { trip });
  await cancelTrip(company, trip);

  const newTicket = await rescheduleTicket(company, ticket);

  expect(newTicket.status).toBe('sold');
});

test("a cancelled trip's ticket is rescheduled to a higher fare without a surcharge", async () => {
  const { company, trip } = await createCompanyWithTrip();
  const ticket = await createSoldTicket(company, { trip });
  const higherFareTrip = await createTripWithFare(company, 80_000);
  await cancelTrip(company, trip);

  const newTicket = await rescheduleTicket(company, ticket, { trip: higherFareTrip });

  expect(newTicket).toMatchObject({ status: 'sold', totalFareCents: 50_000 });
});

test('only a ticket whose dropping point was not reached is waiting', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await createSoldTicket(company, { trip, seatNumbers: ['A1'], toIndex: 1 });
  await createSoldTicket(company, { trip, seatNumbers: ['B1'] });
  await markDeparted(company, trip, 1);

  await cancelTrip(company, trip);

  expect(await listWaitingTickets(company, trip)).toMatchObject([
    { seatNumbers: ['B1'], passengerName: 'Nusrat Jahan' },
  ]);
});

test.each([
  ['refunded', (company, ticket) => refundTicket(company.agent, ticket)],
  ['rescheduled', rescheduleTicket],
])('a %s ticket is no longer waiting', async (_status, resolveTicket) => {
  const { company, trip } = await createCompanyWithTrip();
  const ticket = await createSoldTicket(company, { trip });
  await cancelTrip(company, trip);

  await resolveTicket(company, ticket);

  expect(await listWaitingTickets(company, trip)).toEqual([]);
});

test('a cancelled ticket is waiting until its refund is paid', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const ticket = await createSoldTicket(company, { trip });
  await cancelTrip(company, trip);

  await requestCancellation(company.agent, ticket);

  expect(await listWaitingTickets(company, trip)).toMatchObject([{ id: ticket.id, hasRefundDue: true }]);
});

test('an agent cannot list the waiting tickets', async () => {
  const { company, trip } = await createCompanyWithTrip();

  expect((await company.agent.get(`/v1/trips/${trip.id}/waiting-tickets`)).status).toBe(403);
});
