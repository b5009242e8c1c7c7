import { advanceClock } from '@bus/test/clock';
import {
  createCompanyWithAgent,
  issueResetCode,
  NEW_PASSWORD,
  readEmailedCode,
  readEmails,
  requestPasswordReset,
  requestResetEmail,
  requestSignIn,
  updateUser,
} from '@bus/test/factories/accounts';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { beforeEach, expect, test, vi } from 'vitest';
import { createLogger } from '../../logger';

const logLines = [];
const server = setUpTestServer({ logger: createLogger('debug', { write: (line) => logLines.push(line) }) });
let company;
beforeEach(async () => {
  company = await createCompanyWithAgent();
});

/** Sends concurrent attempts whose first digit differs from that of `code`. */
function sendIncorrectCodes(code, attemptCount) {
  const incorrectCode = `${(Number(code[0]) + 1) % 10}${code.slice(1)}`;
  return Promise.all(
    Array.from({ length: attemptCount }, () => requestPasswordReset(company, incorrectCode)),
  );
}

test('an emailed code sets a new password', async () => {
  await requestResetEmail(company);

  await requestPasswordReset(company, await readEmailedCode(company));

  expect((await requestSignIn(company, { password: NEW_PASSWORD })).status).toBe(201);
});

test('an admin-issued code sets a new password', async () => {
  await requestPasswordReset(company, await issueResetCode(company));

  expect((await requestSignIn(company, { password: NEW_PASSWORD })).status).toBe(201);
});

test('a code can be typed in Bengali digits with spaces', async () => {
  const code = await issueResetCode(company);
  const typedCode = [...code].map((digit) => '০১২৩৪৫৬৭৮৯'[digit]).join(' ');

  expect((await requestPasswordReset(company, typedCode)).status).toBe(204);
});

test("a reset ends the user's sessions", async () => {
  await requestPasswordReset(company, await issueResetCode(company));

  expect((await company.agent.get('/v1/sessions/current')).status).toBe(401);
});

test('a reset clears the sign-in attempt limit', async () => {
  await Promise.all(Array.from({ length: 10 }, () => requestSignIn(company, { password: 'incorrect' })));

  await requestPasswordReset(company, await issueResetCode(company));

  expect((await requestSignIn(company, { password: NEW_PASSWORD })).status).toBe(201);
});

test('a code works once', async () => {
  const code = await issueResetCode(company);
  await requestPasswordReset(company, code);

  expect((await requestPasswordReset(company, code)).body.code).toBe('INVALID_RESET_CODE');
});

test('one of several concurrent resets with the same code succeeds', async () => {
  const code = await issueResetCode(company);

  const responses = await Promise.all(Array.from({ length: 4 }, () => requestPasswordReset(company, code)));

  expect(responses.map((response) => response.status).sort()).toEqual([204, 400, 400, 400]);
});

test.each([
  [14, 204],
  [15, 400],
])('a code used after %i minutes gives status %i', async (minutes, expectedStatus) => {
  const code = await issueResetCode(company);

  await advanceClock({ minutes });

  expect((await requestPasswordReset(company, code)).status).toBe(expectedStatus);
});

test('only 5 of many concurrent guesses are evaluated', async () => {
  const responses = await sendIncorrectCodes(await issueResetCode(company), 20);

  expect(responses.filter((response) => response.status !== 429)).toHaveLength(5);
});

test('the correct code is refused after 5 incorrect ones', async () => {
  const code = await issueResetCode(company);
  await sendIncorrectCodes(code, 5);

  expect((await requestPasswordReset(company, code)).body.code).toBe('TOO_MANY_ATTEMPTS');
});

test('requesting another email does not clear the attempt limit', async () => {
  await sendIncorrectCodes(await issueResetCode(company), 5);

  await requestResetEmail(company);

  expect((await requestPasswordReset(company, await readEmailedCode(company))).status).toBe(429);
});

test('a new admin-issued code clears the attempt limit', async () => {
  await sendIncorrectCodes(await issueResetCode(company), 5);

  const code = await issueResetCode(company);

  expect((await requestPasswordReset(company, code)).status).toBe(204);
});

test('requesting an email keeps an admin-issued code valid', async () => {
  const code = await issueResetCode(company);

  await requestResetEmail(company);
  await readEmailedCode(company);

  expect((await requestPasswordReset(company, code)).status).toBe(204);
});

test.each(['admin', 'unknown'])('the code of another user is refused for username "%s"', async (username) => {
  const response = await requestPasswordReset(company, await issueResetCode(company), { username });

  expect(response.body.code).toBe('INVALID_RESET_CODE');
});

test.each([
  ['a newer code', () => issueResetCode(company)],
  ['deactivation', () => updateUser(company, company.agent.user, { isActive: false })],
  ['a password change', () => updateUser(company, company.agent.user, { password: NEW_PASSWORD })],
  ['an email change', () => updateUser(company, company.agent.user, { email: null })],
  ['a role change', () => updateUser(company, company.agent.user, { roleId: company.roleIds.admin })],
])('%s invalidates a code', async (_name, changeAccount) => {
  const code = await issueResetCode(company);

  await changeAccount();

  expect((await requestPasswordReset(company, code)).body.code).toBe('INVALID_RESET_CODE');
});

test('an admin cannot issue a code for a disabled user', async () => {
  await updateUser(company, company.agent.user, { isActive: false });

  await expect(issueResetCode(company)).rejects.toThrow('ACCOUNT_DISABLED');
});

test('a code whose delivery failed appears in no job, table or log line', async () => {
  await readEmails(company.agentEmail);
  const sendEmail = vi
    .spyOn(server.mailer, 'sendEmail')
    .mockRejectedValueOnce(new Error('Connection refused'));

  await requestResetEmail(company);
  await readEmails(company.agentEmail);

  const [, code] = /code is (\d{8})/.exec(sendEmail.mock.calls[0][0].text);
  const { rows: jobs } = await server.pool.query('select * from graphile_worker._private_jobs');
  const storedCodes = await server.db.selectFrom('resetCode').selectAll().execute();
  expect(jobs).toHaveLength(1);
  expect(JSON.stringify([jobs, storedCodes, logLines])).not.toContain(code);
});
