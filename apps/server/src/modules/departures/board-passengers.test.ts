import { formatPnr } from '@bus/contract';
import { expect, test } from 'vitest';
import { createTestCompany } from '@bus/test/factories/companies';
import {
  boardTicket,
  cancelTrip,
  createCompanyWithTrip,
  getManifest,
  requestBoarding,
} from '@bus/test/factories/departures';
import { createBooking, createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

async function listBoardedSeatNumbers(company, trip) {
  const { passengers } = await getManifest(company, trip);
  return passengers.filter((passenger) => passenger.hasBoarded).map((passenger) => passenger.seatNumber);
}

test("a PNR boards all of the ticket's passengers", async () => {
  const { company, trip } = await createCompanyWithTrip();
  const { pnr } = await createSoldTicket(company, { trip, seatNumbers: ['A1', 'A2'] });

  const response = await requestBoarding(company.agent, trip, { pnr });

  expect(response.body.outcome).toBe('boarded');
  expect(await listBoardedSeatNumbers(company, trip)).toEqual(['A1', 'A2']);
});

test('seatNumbers boards only those passengers', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const { pnr } = await createSoldTicket(company, { trip, seatNumbers: ['A1', 'A2'] });

  await requestBoarding(company.agent, trip, { pnr, seatNumbers: ['A2'] });

  expect(await listBoardedSeatNumbers(company, trip)).toEqual(['A2']);
});

test('a PNR is accepted in lower case and with a space', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const { pnr } = await createSoldTicket(company, { trip });

  const response = await requestBoarding(company.agent, trip, { pnr: formatPnr(pnr).toLowerCase() });

  expect(response.body.outcome).toBe('boarded');
});

test('of two concurrent scans, one is boarded and the other is already_boarded', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const { pnr } = await createSoldTicket(company, { trip });

  const responses = await Promise.all(
    [company.agent, company.supervisor].map((client) => requestBoarding(client, trip, { pnr })),
  );

  expect(responses.map((response) => response.body.outcome).sort()).toEqual(['already_boarded', 'boarded']);
});

test("another trip's ticket is wrong_trip", async () => {
  const { company, trip } = await createCompanyWithTrip();
  const { pnr } = await createSoldTicket(company, { hoursUntilDeparture: 50 });

  const response = await requestBoarding(company.agent, trip, { pnr });

  expect(response.body).toMatchObject({
    outcome: 'wrong_trip',
    ticket: { passengers: [{ hasBoarded: false }] },
  });
});

test('a booking is unpaid', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const { pnr } = await createBooking(company, { trip });

  const response = await requestBoarding(company.agent, trip, { pnr });

  expect(response.body).toMatchObject({ outcome: 'unpaid', ticket: { passengers: [{ hasBoarded: false }] } });
});

test('a cancelled ticket is cancelled', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const { id, pnr } = await createSoldTicket(company, { trip });
  await company.agent.post(`/v1/tickets/${id}/cancel`);

  const response = await requestBoarding(company.agent, trip, { pnr });

  expect(response.body.outcome).toBe('cancelled');
});

test("another company's PNR is not_found", async () => {
  const { company, trip } = await createCompanyWithTrip();
  const { pnr } = await createSoldTicket(await createTestCompany());

  const response = await requestBoarding(company.agent, trip, { pnr });

  expect(response.body).toEqual({ outcome: 'not_found', ticket: null });
});

test.each([
  ['agent', 'wrong_stop'],
  ['supervisor', 'boarded'],
])("for the %s, a ticket from another stop than the counter's is %s", async (role, expectedOutcome) => {
  const { company, trip } = await createCompanyWithTrip();
  const { pnr } = await createSoldTicket(company, { trip, fromIndex: 1 });

  const response = await requestBoarding(company[role], trip, { pnr });

  expect(response.body.outcome).toBe(expectedOutcome);
});

test('a cancelled trip refuses boarding', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const { pnr } = await createSoldTicket(company, { trip });
  await cancelTrip(company, trip);

  const response = await requestBoarding(company.agent, trip, { pnr });

  expect(response.body.code).toBe('TRIP_CANCELLED');
});

test('undoing boarding unmarks only the given seats', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const ticket = await createSoldTicket(company, { trip, seatNumbers: ['A1', 'A2'] });
  await boardTicket(company, ticket);

  await company.agent.post(`/v1/tickets/${ticket.id}/undo-boarding`, { seatNumbers: ['A1'] });

  expect(await listBoardedSeatNumbers(company, trip)).toEqual(['A2']);
});

test('an agent cannot undo boarding at another stop', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { fromIndex: 1 });
  await boardTicket(company, ticket);

  const response = await company.agent.post(`/v1/tickets/${ticket.id}/undo-boarding`, {
    seatNumbers: ['A1'],
  });

  expect(response.status).toBe(403);
});
