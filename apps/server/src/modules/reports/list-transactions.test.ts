import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { START_TIME } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { listTransactions } from '@bus/test/factories/money';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

test('a sale is one transaction that names its ticket', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  const { id, pnr } = await createSoldTicket(company);

  expect(await listTransactions(company.agent)).toMatchObject([
    { type: 'sale', channel: 'cash', amountCents: 50_000, ticketId: id, pnr, createdAt: START_TIME },
  ]);
});

test('the type filter lists commission entries', async () => {
  const company = await createTestCompany({ fareCents: 50_000, agent: { commissionRate: 0.05 } });
  await createSoldTicket(company);

  expect(await listTransactions(company.agent, { type: 'commission' })).toMatchObject([
    { amountCents: 2500 },
  ]);
});

test('a sale between two page requests repeats no transaction', async () => {
  const company = await createTestCompany();
  const oldestTicket = await createSoldTicket(company);
  await createSoldTicket(company);
  const firstPage = await readBody(company.agent.get('/v1/transactions', { limit: 1 }));
  await createSoldTicket(company);

  const transactions = await listTransactions(company.agent, { cursor: firstPage.nextCursor });

  expect(transactions).toMatchObject([{ ticketId: oldestTicket.id }]);
});

test('a malformed cursor is refused', async () => {
  const company = await createTestCompany();

  expect((await company.agent.get('/v1/transactions', { cursor: 'malformed' })).status).toBe(400);
});
