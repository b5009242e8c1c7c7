import { expect, test } from 'vitest';
import { createTestCompany } from '@bus/test/factories/companies';
import {
  createCompanyWithTrip,
  createCost,
  listCosts,
  markDeparted,
  requestCost,
} from '@bus/test/factories/departures';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

const server = setUpTestServer();

function listCostEntries(trip) {
  return server.db
    .selectFrom('ledgerEntry')
    .select(['amountCents', 'method', 'userId'])
    .where('tripId', '=', trip.id)
    .where('type', '=', 'cost')
    .orderBy('id')
    .execute();
}

test("the totals are the trip's sales minus its costs", async () => {
  const { company, trip } = await createCompanyWithTrip();
  await createSoldTicket(company, { trip, seatNumbers: ['A1', 'A2'] });
  await createCost(company, trip, { amountCents: 20_000 });
  await createCost(company, trip, { type: 'toll', amountCents: 5_050 });

  const { totals } = await listCosts(company, trip);

  expect(totals).toEqual({
    netSalesCents: 100_000,
    transfersCents: 0,
    costsCents: 25_050,
    marginCents: 74_950,
  });
});

test("a cost paid from a user's cash is a negative cash entry of that user", async () => {
  const { company, trip } = await createCompanyWithTrip();

  await createCost(company, trip, { paidByUserId: company.agent.user.id });

  expect(await listCostEntries(trip)).toEqual([
    { amountCents: -20_000, method: 'cash', userId: company.agent.user.id },
  ]);
});

test('a deleted user can be the payer', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await company.admin.delete(`/v1/users/${company.agent.user.id}`);

  const response = await requestCost(company.supervisor, trip, { paidByUserId: company.agent.user.id });

  expect(response.status).toBe(201);
});

test("a cost that the office pays is the recorder's entry without a method", async () => {
  const { company, trip } = await createCompanyWithTrip();

  await createCost(company, trip);

  expect(await listCostEntries(trip)).toEqual([
    { amountCents: -20_000, method: null, userId: company.supervisor.user.id },
  ]);
});

test('a cost can be recorded after departure', async () => {
  const { company, trip } = await createCompanyWithTrip();
  await markDeparted(company, trip, 2);

  const response = await requestCost(company.supervisor, trip);

  expect(response.status).toBe(201);
});

test('editing the amount writes a reversal and a new entry', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const cost = await createCost(company, trip);

  await company.supervisor.patch(`/v1/costs/${cost.id}`, { amountCents: 25_000 });

  expect((await listCostEntries(trip)).map((entry) => entry.amountCents)).toEqual([-20_000, 20_000, -25_000]);
});

test('changing the payer returns the cash to the previous payer', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const cost = await createCost(company, trip, { paidByUserId: company.agent.user.id });

  await company.supervisor.patch(`/v1/costs/${cost.id}`, { paidByUserId: null });

  expect((await listCostEntries(trip)).slice(1)).toEqual([
    { amountCents: 20_000, method: 'cash', userId: company.agent.user.id },
    { amountCents: -20_000, method: null, userId: company.supervisor.user.id },
  ]);
});

test('editing only the note writes no ledger entry', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const cost = await createCost(company, trip);

  await company.supervisor.patch(`/v1/costs/${cost.id}`, { note: '40 litres' });

  expect(await listCostEntries(trip)).toHaveLength(1);
});

test('an edit keeps the fields that it omits', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const cost = await createCost(company, trip, { note: '40 litres', paidByUserId: company.agent.user.id });

  const response = await company.supervisor.patch(`/v1/costs/${cost.id}`, { type: 'other' });

  expect(response.body).toEqual({ ...cost, type: 'other' });
});

test('a deleted cost leaves the list', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const cost = await createCost(company, trip);

  await company.supervisor.delete(`/v1/costs/${cost.id}`);

  expect((await listCosts(company, trip)).items).toEqual([]);
});

test('concurrent deletions reverse a cost once', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const cost = await createCost(company, trip);

  await Promise.all(Array.from({ length: 5 }, () => company.supervisor.delete(`/v1/costs/${cost.id}`)));

  expect((await listCostEntries(trip)).map((entry) => entry.amountCents)).toEqual([-20_000, 20_000]);
});

test('after concurrent edits the ledger sums to the final amount', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const cost = await createCost(company, trip);

  await Promise.all(
    [100, 200, 300, 400].map((amountCents) =>
      company.supervisor.patch(`/v1/costs/${cost.id}`, { amountCents }),
    ),
  );

  const ledgerCents = (await listCostEntries(trip)).reduce((sum, entry) => sum + entry.amountCents, 0);
  expect(-ledgerCents).toBe((await listCosts(company, trip)).totals.costsCents);
});

test('a repeated Idempotency-Key records one cost', async () => {
  const { company, trip } = await createCompanyWithTrip();
  const headers = { 'idempotency-key': 'cost-1' };

  await requestCost(company.supervisor, trip, {}, headers);
  await requestCost(company.supervisor, trip, {}, headers);

  expect((await listCosts(company, trip)).items).toHaveLength(1);
});

test.each([
  [-1, 400],
  [0, 400],
  [999_999_99, 201],
  [1_000_000_00, 400],
])('amountCents of %i gets a %i', async (amountCents, expectedStatus) => {
  const { company, trip } = await createCompanyWithTrip();

  const response = await requestCost(company.supervisor, trip, { amountCents });

  expect(response.status).toBe(expectedStatus);
});

test("another company's user cannot be the payer", async () => {
  const { company, trip } = await createCompanyWithTrip();
  const otherCompany = await createTestCompany();

  const response = await requestCost(company.supervisor, trip, { paidByUserId: otherCompany.agent.user.id });

  expect(response.status).toBe(404);
});

test("another company's cost is not found", async () => {
  const { company, trip } = await createCompanyWithTrip();
  const cost = await createCost(company, trip);
  const otherCompany = await createTestCompany();

  const response = await otherCompany.supervisor.delete(`/v1/costs/${cost.id}`);

  expect(response.status).toBe(404);
});

test.each([
  ['list', (client, cost) => client.get(`/v1/trips/${cost.tripId}/costs`)],
  ['record', (client, cost) => requestCost(client, { id: cost.tripId })],
  ['edit', (client, cost) => client.patch(`/v1/costs/${cost.id}`, { amountCents: 1 })],
  ['delete', (client, cost) => client.delete(`/v1/costs/${cost.id}`)],
])('an agent cannot %s costs', async (_action, sendRequest) => {
  const { company, trip } = await createCompanyWithTrip();

  const response = await sendRequest(company.agent, await createCost(company, trip));

  expect(response.status).toBe(403);
});
