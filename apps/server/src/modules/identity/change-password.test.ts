import { createApiClient } from '@bus/test/api-client';
import { createCompanyWithAgent, NEW_PASSWORD, requestSignIn } from '@bus/test/factories/accounts';
import { signIn, TEST_PASSWORD } from '@bus/test/factories/companies';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { beforeEach, expect, test } from 'vitest';

setUpTestServer();
let company;
beforeEach(async () => {
  company = await createCompanyWithAgent();
});

function requestPasswordChange(fields) {
  return company.agent.post('/v1/password/change', {
    currentPassword: TEST_PASSWORD,
    newPassword: NEW_PASSWORD,
    ...fields,
  });
}

test('the new password replaces the previous one', async () => {
  await requestPasswordChange();

  expect((await requestSignIn(company)).status).toBe(401);
  expect((await requestSignIn(company, { password: NEW_PASSWORD })).status).toBe(201);
});

test('a password change ends every existing session', async () => {
  const secondDevice = await signIn(company.code, 'agent');

  await requestPasswordChange();

  expect((await company.agent.get('/v1/sessions/current')).status).toBe(401);
  expect((await secondDevice.get('/v1/sessions/current')).status).toBe(401);
});

test('a password change returns a new session', async () => {
  const { body: session } = await requestPasswordChange();

  const response = await createApiClient({ token: session.token }).get('/v1/sessions/current');

  expect(response.body.user.username).toBe('agent');
});

test('an incorrect currentPassword is refused', async () => {
  const response = await requestPasswordChange({ currentPassword: 'incorrect' });

  expect(response).toMatchObject({ status: 400, body: { code: 'INCORRECT_PASSWORD' } });
});

test('a newPassword of 7 characters is refused', async () => {
  const response = await requestPasswordChange({ newPassword: '1234567' });

  expect(response.body.details.fields).toMatchObject([{ field: 'newPassword' }]);
});

test('currentPassword is limited to 10 attempts', async () => {
  for (let index = 0; index < 10; index += 1) await requestPasswordChange({ currentPassword: 'incorrect' });

  expect((await requestPasswordChange()).status).toBe(429);
});
