import { expect, test } from 'vitest';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import {
  createCompanyWithTrip,
  markDeparted,
  requestBoardingStart,
  startBoarding,
} from '@bus/test/factories/departures';
import { createTrip } from '@bus/test/factories/network';
import { createSoldTicket, requestHold } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

test("an agent starts boarding at their counter's stop", async () => {
  const { company, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 1 });

  const response = await requestBoardingStart(company.agent, trip, 0);

  expect(response.body.stops.map((stop) => stop.status)).toEqual(['boarding', 'scheduled', 'scheduled']);
});

test('an agent cannot start boarding at another stop', async () => {
  const { company, trip } = await createCompanyWithTrip();

  expect((await requestBoardingStart(company.agent, trip, 1)).status).toBe(403);
});

test('a supervisor starts boarding at any stop', async () => {
  const { company, trip } = await createCompanyWithTrip();

  const response = await requestBoardingStart(company.supervisor, trip, 1);

  expect(response.body.stops[1].status).toBe('boarding');
});

test('starting boarding twice succeeds', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await startBoarding(company, trip);

  expect((await requestBoardingStart(company.agent, trip)).status).toBe(200);
});

test('a stop that is not boarding refuses sales once its expected time has passed', async () => {
  const { company, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 1 });

  await advanceClock({ minutes: 61 });

  expect((await requestHold(company.agent, trip)).body.code).toBe('TRIP_DEPARTED');
});

test('a boarding stop still sells 2 hours past its expected time', async () => {
  const { company, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 1 });
  await startBoarding(company, trip);

  await advanceClock({ hours: 3 });

  expect((await requestHold(company.agent, trip)).status).toBe(201);
});

test('a boarding stop refuses sales more than 2 hours past its expected time', async () => {
  const { company, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 1 });
  await startBoarding(company, trip);

  await advanceClock({ hours: 3, minutes: 1 });

  expect((await requestHold(company.agent, trip)).body.code).toBe('TRIP_DEPARTED');
});

test('starting to board a late coach reopens sales at its stop', async () => {
  const { company, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 1 });
  await advanceClock({ minutes: 90 });

  await requestBoardingStart(company.agent, trip);

  expect((await requestHold(company.agent, trip)).status).toBe(201);
});

test('boarding cannot start more than 2 hours past the expected time', async () => {
  const { company, trip } = await createCompanyWithTrip({ hoursUntilDeparture: 1 });
  await advanceClock({ hours: 3, minutes: 1 });

  expect((await requestBoardingStart(company.agent, trip)).body.code).toBe('TRIP_DEPARTED');
});

test('boarding cannot start at a stop that is marked departed', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await markDeparted(company, trip);

  expect((await requestBoardingStart(company.agent, trip)).body.code).toBe('TRIP_DEPARTED');
});

test('at a boarding stop past its expected time, the cancel rule for 0 hours applies', async () => {
  const company = await createTestCompany({ cancelRules: [{ minHoursBeforeDeparture: 0, feePercent: 50 }] });
  const trip = await createTrip(company, { hoursUntilDeparture: 1 });
  const ticket = await createSoldTicket(company, { trip });
  await startBoarding(company, trip);
  await advanceClock({ hours: 2 });

  const response = await company.agent.post(`/v1/tickets/${ticket.id}/cancel`);

  expect(response.body.refunds).toMatchObject([{ feeCents: 25_000 }]);
});
