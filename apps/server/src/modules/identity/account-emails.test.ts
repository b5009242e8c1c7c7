import { advanceClock } from '@bus/test/clock';
import {
  createCompanyWithAgent,
  issueResetCode,
  NEW_PASSWORD,
  readEmails,
  requestPasswordReset,
  requestResetEmail,
  updateUser,
} from '@bus/test/factories/accounts';
import { TEST_PASSWORD } from '@bus/test/factories/companies';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { beforeEach, describe, expect, test } from 'vitest';
import { runTransaction } from '../../context';
import { enqueueAccountNotice } from './account-emails';

const server = setUpTestServer();
let company;
beforeEach(async () => {
  company = await createCompanyWithAgent();
});

/** Returns the subjects of the agent's emails after the one about their new account. */
async function readLaterSubjects() {
  const emails = await readEmails(company.agentEmail);
  return emails.slice(1).map((email) => email.subject);
}

test('a new user is emailed the company code and username, but not the password', async () => {
  const [email] = await readEmails(company.agentEmail);

  expect(email.text).toContain(`Company code: ${company.code}\nUsername: agent`);
  expect(email.text).not.toContain(TEST_PASSWORD);
});

test('a user who is disabled twice is notified once', async () => {
  await updateUser(company, company.agent.user, { isActive: false });
  await updateUser(company, company.agent.user, { isActive: false });

  expect(await readLaterSubjects()).toEqual(['Your Meghna Coach account was disabled']);
});

test.each([
  [
    'the user',
    () =>
      company.agent.post('/v1/password/change', {
        currentPassword: TEST_PASSWORD,
        newPassword: NEW_PASSWORD,
      }),
  ],
  ['an admin', () => updateUser(company, company.agent.user, { password: NEW_PASSWORD })],
  ['a reset code', async () => requestPasswordReset(company, await issueResetCode(company))],
])('a password change by %s sends a notice', async (_name, changePassword) => {
  await changePassword();

  expect(await readLaterSubjects()).toEqual(['Your Meghna Coach password was changed']);
});

test('a notice is not sent if its transaction rolls back', async () => {
  const transaction = runTransaction(server.environment, async (context) => {
    await enqueueAccountNotice(context, {
      kind: 'accountDisabled',
      userId: company.agent.user.id,
      language: 'en',
    });
    throw new Error('rollback');
  });
  await expect(transaction).rejects.toThrow('rollback');

  expect(await readLaterSubjects()).toEqual([]);
});

test.each([
  ['with an email address', 'agent'],
  ['without an email address', 'admin'],
  ['that does not exist', 'unknown'],
])('an account %s accepts 3 reset requests and refuses the next', async (_name, username) => {
  const responses = await Promise.all(Array.from({ length: 4 }, () => requestResetEmail(company, username)));

  expect(responses.map((response) => response.status).sort()).toEqual([204, 204, 204, 429]);
});

test('a disabled user is not emailed a reset code', async () => {
  await updateUser(company, company.agent.user, { isActive: false });

  await requestResetEmail(company);

  expect(await readLaterSubjects()).toEqual(['Your Meghna Coach account was disabled']);
});

test('a reset request that is not delivered in 15 minutes is dropped', async () => {
  await requestResetEmail(company);

  await advanceClock({ minutes: 15 });

  expect(await readLaterSubjects()).toEqual([]);
});

describe('without a mailer', () => {
  beforeEach(() => {
    server.environment.mailer = null;
    return () => {
      server.environment.mailer = server.mailer;
    };
  });

  test('a reset request gives EMAIL_NOT_CONFIGURED', async () => {
    expect((await requestResetEmail(company)).body.code).toBe('EMAIL_NOT_CONFIGURED');
  });

  test('an admin-issued code still works', async () => {
    expect((await requestPasswordReset(company, await issueResetCode(company))).status).toBe(204);
  });
});
