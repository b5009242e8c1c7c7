import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { TODAY, TOMORROW } from '@bus/test/clock';
import { createSignedInUser, createTestCompany, createUser } from '@bus/test/factories/companies';
import {
  buildDepositInput,
  createConfirmedDeposit,
  createDeposit,
  getBalance,
} from '@bus/test/factories/money';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

const listDeposits = (client, query) => readBody(client.get('/v1/deposits', query));

test('a deposit names the user, their counter and its recorder', async () => {
  const company = await createTestCompany();

  expect(await createDeposit(company)).toMatchObject({
    status: 'recorded',
    userName: 'Arif Hossain',
    counterName: 'Sayedabad counter',
    recorderName: 'Shirin Akter',
    allowedActions: ['edit', 'delete'],
  });
});

test('an unconfirmed deposit is shown beside the balance without reducing it', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  await createSoldTicket(company);

  const deposit = await createDeposit(company, { amountCents: 30_000 });

  expect(await getBalance(company.agent)).toMatchObject({
    balanceCents: 50_000,
    pendingDepositsCents: 30_000,
    pendingDeposits: [{ id: deposit.id, amountCents: 30_000, depositDate: TODAY }],
  });
});

test('recording a deposit notifies the users who can confirm it', async () => {
  const company = await createTestCompany();

  const deposit = await createDeposit(company);

  const { items } = await readBody(company.admin.get('/v1/notifications'));
  expect(items).toMatchObject([{ kind: 'deposit_recorded', refId: deposit.id }]);
});

test('a repeated Idempotency-Key records one deposit', async () => {
  const company = await createTestCompany();
  const sendRequest = () =>
    company.supervisor.post('/v1/deposits', buildDepositInput(company), { 'idempotency-key': 'key-1' });

  await Promise.all([sendRequest(), sendRequest()]);

  expect((await listDeposits(company.supervisor)).items).toHaveLength(1);
});

test.each([
  ['amountCents', 0],
  ['amountCents', -100],
  ['amountCents', 10.5],
  ['depositDate', TOMORROW],
  ['reference', 'x'.repeat(61)],
])('a deposit with %s %s is refused', async (field, value) => {
  const company = await createTestCompany();

  const response = await company.supervisor.post(
    '/v1/deposits',
    buildDepositInput(company, { [field]: value }),
  );

  expect(response.body.code).toBe('VALIDATION_FAILED');
  expect(response.body.details.fields[0].field).toBe(field);
});

test('a deposit is refused when neither the user nor the recorder has a counter', async () => {
  const company = await createTestCompany();

  const response = await company.admin.post(
    '/v1/deposits',
    buildDepositInput(company, { userId: company.admin.user.id }),
  );

  expect(response.body.code).toBe('COUNTER_REQUIRED');
});

test.each(['userId', 'counterId'])("another company's %s is not found", async (field) => {
  const [company, otherCompany] = await Promise.all([createTestCompany(), createTestCompany()]);
  const otherIds = { userId: otherCompany.agent.user.id, counterId: otherCompany.counter.id };

  const response = await company.supervisor.post(
    '/v1/deposits',
    buildDepositInput(company, { [field]: otherIds[field] }),
  );

  expect(response.status).toBe(404);
});

test.each([
  ['record', (company) => company.agent.post('/v1/deposits', buildDepositInput(company))],
  ['list', ({ agent }) => agent.get('/v1/deposits')],
  ['edit', ({ agent }, deposit) => agent.patch(`/v1/deposits/${deposit.id}`, { amountCents: 1 })],
  ['delete', ({ agent }, deposit) => agent.delete(`/v1/deposits/${deposit.id}`)],
])('an agent cannot %s deposits', async (_action, sendRequest) => {
  const company = await createTestCompany();

  const response = await sendRequest(company, await createDeposit(company));

  expect(response.status).toBe(403);
});

test('an agent reads a deposit only if the cash is theirs', async () => {
  const company = await createTestCompany();
  const otherAgent = await createSignedInUser(company);
  const deposit = await createDeposit(company);

  expect((await company.agent.get(`/v1/deposits/${deposit.id}`)).status).toBe(200);
  expect((await otherAgent.get(`/v1/deposits/${deposit.id}`)).status).toBe(403);
});

test("another company's deposit is not found", async () => {
  const [company, { admin }] = await Promise.all([createTestCompany(), createTestCompany()]);
  const path = `/v1/deposits/${(await createDeposit(company)).id}`;

  const responses = await Promise.all([
    admin.get(path),
    admin.patch(path, { amountCents: 1 }),
    admin.delete(path),
    admin.post(`${path}/confirm`, { amountCents: 30_000 }),
  ]);

  expect(responses.map((response) => response.status)).toEqual([404, 404, 404, 404]);
});

test('an edit keeps the omitted fields', async () => {
  const company = await createTestCompany();
  const deposit = await createDeposit(company);

  const response = await company.supervisor.patch(`/v1/deposits/${deposit.id}`, { amountCents: 45_000 });

  expect(response.body).toEqual({ ...deposit, amountCents: 45_000 });
});

test("changing the user moves the deposit to that user's counter", async () => {
  const company = await createTestCompany();
  const counter = await readBody(
    company.admin.post('/v1/counters', { name: 'Cumilla counter', stopId: company.stops[1].id }),
  );
  const user = await createUser(company, { counterId: counter.id });
  const deposit = await createDeposit(company);

  const response = await company.supervisor.patch(`/v1/deposits/${deposit.id}`, { userId: user.id });

  expect(response.body.counterName).toBe('Cumilla counter');
});

test('an unconfirmed deposit can be deleted', async () => {
  const company = await createTestCompany();
  const deposit = await createDeposit(company);

  await readBody(company.supervisor.delete(`/v1/deposits/${deposit.id}`));

  expect((await listDeposits(company.supervisor)).items).toEqual([]);
});

test('the list filters by status', async () => {
  const company = await createTestCompany();
  await createConfirmedDeposit(company);
  const deposit = await createDeposit(company);

  expect((await listDeposits(company.admin, { status: 'recorded' })).items).toMatchObject([
    { id: deposit.id },
  ]);
});

test('the list is paged from the latest depositDate', async () => {
  const company = await createTestCompany();
  await createDeposit(company, { depositDate: TODAY });
  await createDeposit(company, { depositDate: '2027-01-02' });

  const firstPage = await listDeposits(company.admin, { limit: 1 });
  const secondPage = await listDeposits(company.admin, { limit: 1, cursor: firstPage.nextCursor });

  expect(firstPage.items).toMatchObject([{ depositDate: TODAY }]);
  expect(secondPage).toMatchObject({ items: [{ depositDate: '2027-01-02' }], nextCursor: null });
});
