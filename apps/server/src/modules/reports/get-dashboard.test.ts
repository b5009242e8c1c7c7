import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import { createHold, createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

const getDashboard = (client, query) => readBody(client.get('/v1/dashboard', query));

test("the dashboard sums today's sales and commission", async () => {
  const company = await createTestCompany({ fareCents: 50_000, agent: { commissionRate: 0.05 } });
  await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });

  const dashboard = await getDashboard(company.agent);

  expect(dashboard).toMatchObject({
    soldTicketCount: 1,
    grossSalesCents: 100_000,
    netCashCents: 100_000,
    refundsCents: 0,
    commissionCents: 5000,
  });
});

test("the dashboard excludes other users' sales", async () => {
  const company = await createTestCompany();
  await createSoldTicket(company, { client: company.supervisor });

  expect(await getDashboard(company.agent)).toMatchObject({ soldTicketCount: 0, grossSalesCents: 0 });
});

test("the company scope includes every user's sales", async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  await createSoldTicket(company);

  expect(await getDashboard(company.supervisor, { scope: 'company' })).toMatchObject({
    grossSalesCents: 50_000,
  });
});

test('an agent is refused the company scope', async () => {
  const company = await createTestCompany();

  const response = await company.agent.get('/v1/dashboard', { scope: 'company' });

  expect(response.status).toBe(403);
});

test('heldSeatCount excludes expired holds', async () => {
  const company = await createTestCompany();
  await createHold(company, { seatNumbers: ['A1'] });
  await advanceClock({ minutes: 10 });
  await createHold(company, { seatNumbers: ['B1', 'B2'] });

  expect(await getDashboard(company.agent)).toMatchObject({
    heldSeatCount: 2,
    activeHolds: [{ seatNumbers: ['B1', 'B2'] }],
  });
});

test.each(['agent', 'admin'])('the %s sees the next departures, each to its last stop', async (role) => {
  const company = await createTestCompany();
  await createTrip(company, { hoursUntilDeparture: 0.5 });
  const laterTrip = await createTrip(company, { hoursUntilDeparture: 5 });
  const nextTrip = await createTrip(company, { hoursUntilDeparture: 2 });
  await advanceClock({ hours: 1 });

  const { upcomingDepartures } = await getDashboard(company[role]);

  expect(upcomingDepartures).toMatchObject([
    { id: nextTrip.id, destinationName: 'Chattogram' },
    { id: laterTrip.id, destinationName: 'Chattogram' },
  ]);
});
