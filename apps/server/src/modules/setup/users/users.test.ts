import { readBody } from '@bus/test/api-client';
import { createCompanyWithAgent, requestSignIn, updateUser } from '@bus/test/factories/accounts';
import { createTestCompany, createUser } from '@bus/test/factories/companies';
import { createSoldTicket, getTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { beforeEach, expect, test } from 'vitest';

setUpTestServer();
let company;
let agentPath;
beforeEach(async () => {
  company = await createCompanyWithAgent();
  agentPath = `/v1/users/${company.agent.user.id}`;
});

async function listUsernames(query) {
  const { items } = await readBody(company.admin.get('/v1/users', query));
  return items.map((user) => user.username);
}

test('a user is returned with email and counter name, and without a password hash', async () => {
  const response = await company.admin.get(agentPath);

  expect(response.body).toEqual({
    ...company.agent.user,
    email: company.agentEmail,
    counterName: 'Sayedabad counter',
  });
});

test.each(['HOSSAIN', 'agent', 'sayedabad'])('the search "%s" finds the agent', async (query) => {
  expect(await listUsernames({ query })).toEqual(['agent']);
});

test('the next page continues after the cursor', async () => {
  const { nextCursor } = await readBody(company.admin.get('/v1/users', { limit: 1 }));

  expect(await listUsernames({ cursor: nextCursor })).toEqual(['agent']);
});

test.each([
  {},
  { displayName: 'আরিফ হোসেন' },
  { commissionRate: 0.075 },
  { refundLimitCents: 0 },
  { email: null },
])('PATCH %j changes no other field', async (changes) => {
  const previousUser = await readBody(company.admin.get(agentPath));

  const user = await updateUser(company, previousUser, changes);

  expect(user).toEqual({ ...previousUser, ...changes });
});

test.each([
  ['commissionRate', 0.21],
  ['refundLimitCents', -1],
  ['displayName', 'A'],
  ['username', ' '],
  ['password', 'short'],
  ['email', 'arif@example.com, other@example.com'],
  ['roleId', null],
])('%s %j is refused by name', async (field, value) => {
  const response = await company.admin.patch(agentPath, { [field]: value });

  expect(response).toMatchObject({ status: 400, body: { details: { fields: [{ field }] } } });
});

test('a username that differs only in letter case is a duplicate', async () => {
  const response = await company.admin.patch(agentPath, { username: 'ADMIN' });

  expect(response.body).toMatchObject({
    code: 'DUPLICATE_RECORD',
    details: { fields: [{ field: 'username' }] },
  });
});

test('a deleted user is not listed', async () => {
  await company.admin.delete(agentPath);

  expect(await listUsernames()).toEqual(['admin']);
});

test('a deleted user cannot sign in', async () => {
  await company.admin.delete(agentPath);

  expect((await requestSignIn(company)).body.code).toBe('INVALID_CREDENTIALS');
});

test("a deleted user's username can be used again", async () => {
  await company.admin.delete(agentPath);

  expect(await createUser(company, { username: 'agent' })).toMatchObject({ username: 'agent' });
});

test('a ticket keeps its status and history after its seller is deleted', async () => {
  const sellingCompany = await createTestCompany();
  const ticket = await createSoldTicket(sellingCompany);

  await readBody(sellingCompany.admin.delete(`/v1/users/${sellingCompany.agent.user.id}`));

  expect(await getTicket(sellingCompany.admin, ticket)).toMatchObject({
    status: 'sold',
    history: ticket.history,
  });
});

const REQUESTS_FOR_AGENT = [
  ['read', (client) => client.get(agentPath)],
  ['change', (client) => client.patch(agentPath, { refundLimitCents: 1 })],
  ['delete', (client) => client.delete(agentPath)],
  ['reset', (client) => client.post(`${agentPath}/reset-codes`)],
];

test.each([
  ['list', (client) => client.get('/v1/users')],
  ['create', (client) => client.post('/v1/users', {})],
  ...REQUESTS_FOR_AGENT,
])('an agent cannot %s users', async (_action, sendRequest) => {
  expect((await sendRequest(company.agent)).status).toBe(403);
});

test.each(REQUESTS_FOR_AGENT)("an admin cannot %s another company's user", async (_action, sendRequest) => {
  const otherCompany = await createCompanyWithAgent();

  expect((await sendRequest(otherCompany.admin)).status).toBe(404);
});

test.each(['roleId', 'counterId'])("another company's %s is refused", async (field) => {
  const otherCompany = await createCompanyWithAgent();

  const response = await company.admin.patch(agentPath, { [field]: otherCompany.agent.user[field] });

  expect(response.status).toBe(404);
});
