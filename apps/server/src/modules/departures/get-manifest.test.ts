import { expect, test } from 'vitest';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createCompanyWithTrip, getManifest } from '@bus/test/factories/departures';
import { createBooking, createHold, createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

function requestBoardingList(client, trip, stopIndex) {
  return client.get(`/v1/trips/${trip.id}/boarding-list`, { stopId: trip.stops[stopIndex].stopId });
}

test('the manifest has the seat, name, PNR, boarding stop and status of a passenger', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const ticket = await createSoldTicket(company, { trip });

  const { passengers } = await getManifest(company, trip);

  expect(passengers).toMatchObject([
    {
      seatNumber: 'A1',
      name: 'Nusrat Jahan',
      pnr: ticket.pnr,
      boardingStopId: company.stops[0].id,
      status: 'sold',
    },
  ]);
});

test('passengers are ordered by boarding stop, then by seat', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await createSoldTicket(company, { trip, seatNumbers: ['A1'], fromIndex: 1 });
  await createSoldTicket(company, { trip, seatNumbers: ['C1', 'B2'] });

  const { passengers } = await getManifest(company, trip);

  expect(passengers.map((passenger) => passenger.seatNumber)).toEqual(['B2', 'C1', 'A1']);
});

test('an unpaid booking has the status booked', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await createBooking(company, { trip });

  expect((await getManifest(company, trip)).passengers).toMatchObject([{ status: 'booked' }]);
});

test('an expired booking is not on the manifest', async () => {
  const { company, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 3 });
  await createBooking(company, { trip });

  await advanceClock({ hours: 1 });

  expect((await getManifest(company, trip)).passengers).toEqual([]);
});

test('a cancelled seat is not on the manifest', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const ticket = await createSoldTicket(company, { trip, seatNumbers: ['A1', 'A2'] });

  await company.agent.post(`/v1/tickets/${ticket.id}/cancel`, { seatNumbers: ['A1'] });

  expect((await getManifest(company, trip)).passengers).toMatchObject([{ seatNumber: 'A2' }]);
});

test('a hold is not on the manifest', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await createHold(company, { trip });

  expect((await getManifest(company, trip)).passengers).toEqual([]);
});

test('an agent cannot read the manifest', async () => {
  const { company, trip } = await createCompanyWithTrip();

  const response = await company.agent.get(`/v1/trips/${trip.id}/manifest`);

  expect(response).toMatchObject({ status: 403, body: { code: 'PERMISSION_DENIED' } });
});

test("another company's manifest is not found", async () => {
  const { trip } = await createCompanyWithTrip();
  const otherCompany = await createTestCompany();

  const response = await otherCompany.supervisor.get(`/v1/trips/${trip.id}/manifest`);

  expect(response.status).toBe(404);
});

test("an agent's boarding list has only the passengers of the counter's stop", async () => {
  const { company, trip } = await createCompanyWithTrip();
  await createSoldTicket(company, { trip, seatNumbers: ['A1'] });
  await createSoldTicket(company, { trip, seatNumbers: ['B1'], fromIndex: 1 });

  const response = await requestBoardingList(company.agent, trip, 0);

  expect(response.body.passengers).toMatchObject([{ seatNumber: 'A1' }]);
});

test("an agent cannot read another stop's boarding list", async () => {
  const { company, trip } = await createCompanyWithTrip();

  const response = await requestBoardingList(company.agent, trip, 1);

  expect(response.status).toBe(403);
});
