import { readBody } from '@bus/test/api-client';
import { createCompanyWithAgent } from '@bus/test/factories/accounts';
import { createEmptyCompany } from '@bus/test/factories/companies';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { expect, test } from 'vitest';

setUpTestServer();

test.each([{ name: 'Padma Lines' }, { ticketFooter: 'শুভ যাত্রা' }])(
  'PATCH %j changes no other field',
  async (changes) => {
    const { admin } = await createEmptyCompany();

    await readBody(admin.patch('/v1/company', changes));

    expect((await admin.get('/v1/company')).body).toEqual({ ...admin.session.company, ...changes });
  },
);

test('code, currency and timezone cannot be changed', async () => {
  const { admin } = await createEmptyCompany();

  const response = await admin.patch('/v1/company', { code: 'OTHER', currency: 'USD', timezone: 'UTC' });

  expect(response.body).toEqual(admin.session.company);
});

test('a ticketFooter of 201 characters is refused', async () => {
  const { admin } = await createEmptyCompany();

  expect((await admin.patch('/v1/company', { ticketFooter: 'a'.repeat(201) })).status).toBe(400);
});

test('an agent cannot change the company', async () => {
  const { agent } = await createCompanyWithAgent();

  expect((await agent.patch('/v1/company', { name: 'Padma Lines' })).status).toBe(403);
});
