import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { createTestCompany } from '@bus/test/factories/companies';
import {
  createConfirmedDeposit,
  createDeposit,
  getBalance,
  listTransactions,
  requestDepositConfirmation,
  TODAY_RANGE,
} from '@bus/test/factories/money';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

test("a confirmed deposit reduces its user's balance", async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  await createSoldTicket(company);

  await createConfirmedDeposit(company, { amountCents: 30_000 });

  expect(await getBalance(company.agent)).toMatchObject({
    balanceCents: 20_000,
    confirmedDepositsCents: 30_000,
    pendingDepositsCents: 0,
  });
});

test('the ledger entry has the date of the confirmation', async () => {
  const company = await createTestCompany();

  const deposit = await createConfirmedDeposit(company, { depositDate: '2027-01-05' });

  expect(await listTransactions(company.agent, TODAY_RANGE)).toMatchObject([{ depositId: deposit.id }]);
});

test.each(['agent', 'supervisor'])('a confirmation notifies the %s of the deposit', async (role) => {
  const company = await createTestCompany();

  const deposit = await createConfirmedDeposit(company);

  const { items } = await readBody(company[role].get('/v1/notifications'));
  expect(items).toMatchObject([{ kind: 'deposit_confirmed', refId: deposit.id }]);
});

test('a supervisor cannot confirm', async () => {
  const company = await createTestCompany();
  const deposit = await createDeposit(company, { client: company.admin });

  expect((await requestDepositConfirmation(company.supervisor, deposit)).status).toBe(403);
});

test('the recorder cannot confirm', async () => {
  const company = await createTestCompany();
  const deposit = await createDeposit(company, { client: company.admin });

  const response = await requestDepositConfirmation(company.admin, deposit);

  expect(response.body.code).toBe('DEPOSIT_SELF_CONFIRMATION');
});

test('the user who changed the amount cannot confirm', async () => {
  const company = await createTestCompany();
  const deposit = await createDeposit(company);
  await readBody(company.admin.patch(`/v1/deposits/${deposit.id}`, { amountCents: 100 }));

  const response = await requestDepositConfirmation(company.admin, deposit, 100);

  expect(response.body.code).toBe('DEPOSIT_SELF_CONFIRMATION');
});

test('the recorder still cannot confirm after another user edits only the reference', async () => {
  const company = await createTestCompany();
  const deposit = await createDeposit(company, { client: company.admin });
  await readBody(company.supervisor.patch(`/v1/deposits/${deposit.id}`, { reference: 'Slip 15' }));

  const response = await requestDepositConfirmation(company.admin, deposit);

  expect(response.body.code).toBe('DEPOSIT_SELF_CONFIRMATION');
});

test('a counted amount that differs by one cent is refused', async () => {
  const company = await createTestCompany();
  const deposit = await createDeposit(company, { amountCents: 30_000 });

  const response = await requestDepositConfirmation(company.admin, deposit, 29_999);

  expect(response.body.code).toBe('DEPOSIT_AMOUNT_MISMATCH');
});

test('a confirmed deposit cannot be edited', async () => {
  const company = await createTestCompany();
  const deposit = await createConfirmedDeposit(company);

  const response = await company.supervisor.patch(`/v1/deposits/${deposit.id}`, { amountCents: 100 });

  expect(response.body.code).toBe('DEPOSIT_ALREADY_CONFIRMED');
});

test('a confirmed deposit cannot be deleted', async () => {
  const company = await createTestCompany();
  const deposit = await createConfirmedDeposit(company);

  const response = await company.supervisor.delete(`/v1/deposits/${deposit.id}`);

  expect(response.body.code).toBe('DEPOSIT_ALREADY_CONFIRMED');
});

test('concurrent confirmations write one ledger entry', async () => {
  const company = await createTestCompany();
  const deposit = await createDeposit(company);

  await Promise.all(Array.from({ length: 6 }, () => requestDepositConfirmation(company.admin, deposit)));

  expect(await listTransactions(company.agent)).toHaveLength(1);
});

test('of a confirmation and a concurrent amount edit, exactly one succeeds', async () => {
  const company = await createTestCompany();
  const deposit = await createDeposit(company, { amountCents: 30_000 });

  const responses = await Promise.all([
    requestDepositConfirmation(company.admin, deposit, 30_000),
    company.supervisor.patch(`/v1/deposits/${deposit.id}`, { amountCents: 90_000 }),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
});
