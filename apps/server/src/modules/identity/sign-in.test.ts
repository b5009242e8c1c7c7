import { advanceClock } from '@bus/test/clock';
import { createCompanyWithAgent, requestSignIn, updateUser } from '@bus/test/factories/accounts';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { beforeEach, expect, test } from 'vitest';

const server = setUpTestServer();
let company;
beforeEach(async () => {
  company = await createCompanyWithAgent();
});

function sendIncorrectPasswords(attemptCount, username = 'agent') {
  return Promise.all(
    Array.from({ length: attemptCount }, () => requestSignIn(company, { username, password: 'incorrect' })),
  );
}

test('sign-in returns a token with the user, company and counter', async () => {
  const response = await requestSignIn(company);

  expect(response.body).toMatchObject({
    token: expect.any(String),
    user: { username: 'agent', roleName: 'agent' },
    company: { code: company.code },
    counter: { name: 'Sayedabad counter' },
  });
});

test('company code and username ignore letter case and surrounding spaces', async () => {
  const response = await requestSignIn(company, {
    companyCode: ` ${company.code.toLowerCase()} `,
    username: ' AGENT ',
  });

  expect(response.status).toBe(201);
});

test.each(['companyCode', 'username', 'password'])(
  'an incorrect %s gives INVALID_CREDENTIALS',
  async (field) => {
    const response = await requestSignIn(company, { [field]: 'incorrect' });

    expect(response).toMatchObject({ status: 401, body: { code: 'INVALID_CREDENTIALS' } });
  },
);

const ACCOUNT_REFUSALS = [
  ['ACCOUNT_DISABLED', { isActive: false }],
  ['NO_COUNTER_ASSIGNED', { counterId: null }],
];

test.each(ACCOUNT_REFUSALS)('%s is reported after a correct password', async (code, changes) => {
  await updateUser(company, company.agent.user, changes);

  expect(await requestSignIn(company)).toMatchObject({ status: 403, body: { code } });
});

test.each(ACCOUNT_REFUSALS)('%s is not reported after an incorrect password', async (_code, changes) => {
  await updateUser(company, company.agent.user, changes);

  const response = await requestSignIn(company, { password: 'incorrect' });

  expect(response.body.code).toBe('INVALID_CREDENTIALS');
});

test('a user who can manage setup signs in without a counter', async () => {
  const response = await requestSignIn(company, { username: 'admin' });

  expect(response).toMatchObject({ status: 201, body: { counter: null } });
});

test.each(['agent', 'unknown'])(
  'only 10 concurrent attempts for username "%s" are evaluated',
  async (username) => {
    const responses = await sendIncorrectPasswords(13, username);

    expect(responses.filter((response) => response.status === 429)).toHaveLength(3);
  },
);

test('the attempt limit also refuses the correct password', async () => {
  await sendIncorrectPasswords(10);

  expect((await requestSignIn(company)).body.code).toBe('TOO_MANY_ATTEMPTS');
});

test('the attempt limit ends after 15 minutes', async () => {
  await sendIncorrectPasswords(10);

  await advanceClock({ minutes: 15 });

  expect((await requestSignIn(company)).status).toBe(201);
});

test('the attempt limit does not affect another account', async () => {
  await sendIncorrectPasswords(11);

  expect((await requestSignIn(company, { username: 'admin' })).status).toBe(201);
});

test('a correct password resets the attempt count', async () => {
  await sendIncorrectPasswords(9);
  await requestSignIn(company);

  expect((await requestSignIn(company)).status).toBe(201);
});

test('equal passwords are stored as different argon2id hashes', async () => {
  const [first, second] = await server.db
    .selectFrom('appUser')
    .select('passwordHash')
    .where('companyId', '=', company.id)
    .execute();

  expect(first.passwordHash).toMatch(/^\$argon2id\$/);
  expect(first.passwordHash).not.toBe(second.passwordHash);
});
