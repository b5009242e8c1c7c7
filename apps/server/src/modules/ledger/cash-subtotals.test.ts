import { expect, test } from 'vitest';
import { runJobs } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createConfirmedDeposit, getBalance } from '@bus/test/factories/money';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { getActor } from '../identity/actor-queries';
import { rebuildCashSubtotals } from './cash-subtotals';
import { insertLedgerEntries } from './entries';

const server = setUpTestServer();

test('a rebuild changes no term of a balance', async () => {
  const company = await createTestCompany();
  await createSoldTicket(company);
  await createConfirmedDeposit(company);
  const expectedBalance = await getBalance(company.agent);

  await runJobs();

  expect(await getBalance(company.agent)).toEqual(expectedBalance);
});

test('a balance adds the entries after the rebuild to the subtotals', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  await createSoldTicket(company);
  await runJobs();

  await createSoldTicket(company);
  await createConfirmedDeposit(company, { amountCents: 30_000 });

  expect((await getBalance(company.agent)).balanceCents).toBe(70_000);
});

test('concurrent rebuilds count each entry once', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  await createSoldTicket(company);

  await Promise.all([rebuildCashSubtotals(server.db), rebuildCashSubtotals(server.db)]);

  expect((await getBalance(company.agent)).balanceCents).toBe(50_000);
});

test('a rebuild does not skip an entry that commits after one with a higher id', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  const actor = await getActor(server.db, company.agent.user.id);
  const entry = { type: 'sale', method: 'cash', amountCents: 700, userId: actor.user.id };

  await server.db.transaction().execute(async (db) => {
    await insertLedgerEntries(db, actor.company, [entry], new Date());
    await createSoldTicket(company);
    await rebuildCashSubtotals(server.db);
  });

  expect((await getBalance(company.agent)).balanceCents).toBe(50_700);
});
