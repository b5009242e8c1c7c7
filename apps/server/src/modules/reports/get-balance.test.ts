import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { setClock, START_TIME } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createCompanyWithTrip, createCost } from '@bus/test/factories/departures';
import { createConfirmedDeposit, getBalance } from '@bus/test/factories/money';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

const listBalances = (client, query) => readBody(client.get('/v1/balances', query));

test('a balance includes the cash of earlier days', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  await setClock('2026-11-02T10:00:00+06:00');
  await createSoldTicket(company);
  await setClock(START_TIME);
  await createSoldTicket(company);

  expect((await getBalance(company.agent)).balanceCents).toBe(100_000);
});

test('a cost reduces the balance of the user who paid it, even below 0', async () => {
  const { company, trip } = await createCompanyWithTrip();

  await createCost(company, trip, { amountCents: 20_000, paidByUserId: company.agent.user.id });

  expect(await getBalance(company.agent)).toMatchObject({ cashCostsCents: 20_000, balanceCents: -20_000 });
});

test("a cost that the office paid leaves its recorder's balance unchanged", async () => {
  const { company, trip } = await createCompanyWithTrip();

  await createCost(company, trip);

  expect((await getBalance(company.supervisor)).balanceCents).toBe(0);
});

test("a supervisor reads another user's balance", async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  await createSoldTicket(company);

  const balance = await getBalance(company.supervisor, { userId: company.agent.user.id });

  expect(balance).toMatchObject({ name: 'Arif Hossain', balanceCents: 50_000 });
});

test.each(['/v1/balance', '/v1/balances', '/v1/reports/commission'])(
  "%s refuses an agent another user's money",
  async (path) => {
    const company = await createTestCompany();

    expect((await company.agent.get(path, { userId: company.supervisor.user.id })).status).toBe(403);
  },
);

test("the balance of another company's user is not found", async () => {
  const [company, otherCompany] = await Promise.all([createTestCompany(), createTestCompany()]);

  expect((await company.admin.get('/v1/balance', { userId: otherCompany.agent.user.id })).status).toBe(404);
});

test("the list pages through every user's balance by name", async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  await createSoldTicket(company);

  const firstPage = await listBalances(company.supervisor, { limit: 2 });
  const secondPage = await listBalances(company.supervisor, { cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items]).toMatchObject([
    { id: company.admin.user.id, balanceCents: 0 },
    { name: 'Arif Hossain', counterName: 'Sayedabad counter', balanceCents: 50_000 },
    { name: 'Shirin Akter', balanceCents: 0 },
  ]);
});

test('the list matches part of a name', async () => {
  const company = await createTestCompany();

  expect((await listBalances(company.supervisor, { query: 'hoss' })).items).toMatchObject([
    { name: 'Arif Hossain' },
  ]);
});

test('a deleted user stays in the list until their balance is 0', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  await createSoldTicket(company);
  await readBody(company.admin.delete(`/v1/users/${company.agent.user.id}`));

  const pageBeforeDeposit = await listBalances(company.supervisor, { query: 'Arif' });
  await createConfirmedDeposit(company, { amountCents: 50_000 });
  const pageAfterDeposit = await listBalances(company.supervisor, { query: 'Arif' });

  expect(pageBeforeDeposit.items).toMatchObject([{ balanceCents: 50_000 }]);
  expect(pageAfterDeposit.items).toEqual([]);
});
