import { readBody } from '@bus/test/api-client';
import { createTestCompany } from '@bus/test/factories/companies';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { expect, test } from 'vitest';

setUpTestServer();

test('the staff list has only the id, name and counter of a user', async () => {
  const { agent, counter, supervisor } = await createTestCompany();

  const response = await supervisor.get('/v1/staff', { query: 'ARIF' });

  expect(response.body.items).toEqual([
    { id: agent.user.id, name: 'Arif Hossain', counterId: counter.id, counterName: 'Sayedabad counter' },
  ]);
});

test("the staff list pages through the company's own users by name", async () => {
  const [{ supervisor }] = await Promise.all([createTestCompany(), createTestCompany()]);

  const firstPage = await readBody(supervisor.get('/v1/staff', { limit: 2 }));
  const lastPage = await readBody(supervisor.get('/v1/staff', { cursor: firstPage.nextCursor }));

  const names = [...firstPage.items, ...lastPage.items].map((member) => member.name);
  expect(names).toEqual(['Administrator', 'Arif Hossain', 'Shirin Akter']);
});

test('a deleted user who owes cash is listed', async () => {
  const company = await createTestCompany();
  await createSoldTicket(company);
  await readBody(company.admin.delete(`/v1/users/${company.agent.user.id}`));

  const response = await company.supervisor.get('/v1/staff', { query: 'Arif' });

  expect(response.body.items).toMatchObject([{ id: company.agent.user.id }]);
});

test('a deleted user whose balance is 0 is not listed', async () => {
  const company = await createTestCompany();
  await readBody(company.admin.delete(`/v1/users/${company.agent.user.id}`));

  const response = await company.supervisor.get('/v1/staff', { query: 'Arif' });

  expect(response.body.items).toEqual([]);
});

test('an agent cannot list staff', async () => {
  const { agent } = await createTestCompany();

  expect((await agent.get('/v1/staff')).status).toBe(403);
});
