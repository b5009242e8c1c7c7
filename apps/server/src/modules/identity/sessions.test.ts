import { createApiClient } from '@bus/test/api-client';
import { advanceClock, runJobs } from '@bus/test/clock';
import {
  createCompanyWithAgent,
  NEW_PASSWORD,
  requestSignIn,
  updateUser,
} from '@bus/test/factories/accounts';
import { signIn } from '@bus/test/factories/companies';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { beforeEach, expect, test } from 'vitest';
import { hashText } from '../../values/hash';
import { replacePassword } from './credentials';

const server = setUpTestServer();
let company;
beforeEach(async () => {
  company = await createCompanyWithAgent();
});

async function getSessionStatus(client) {
  return (await client.get('/v1/sessions/current')).status;
}

function listStoredSessions(user) {
  return server.db.selectFrom('session').selectAll().where('userId', '=', user.id).execute();
}

async function countBlockedQueries() {
  const { rowCount } = await server.pool.query(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
  return rowCount;
}

test('only the hash of a token is stored', async () => {
  const sessions = await listStoredSessions(company.agent.user);

  expect(sessions).toEqual([
    { tokenHash: hashText(company.agent.token), userId: company.agent.user.id, lastUsedAt: expect.any(Date) },
  ]);
});

test.each([undefined, 'unknown'])('token %s is refused', async (token) => {
  expect(await getSessionStatus(createApiClient({ token }))).toBe(401);
});

test('a token expires after 12 hours without a request', async () => {
  await advanceClock({ hours: 12 });

  expect(await getSessionStatus(company.agent)).toBe(401);
});

test('a request restarts the 12 hours', async () => {
  await advanceClock({ hours: 11 });
  await getSessionStatus(company.agent);

  await advanceClock({ hours: 11, minutes: 59 });

  expect(await getSessionStatus(company.agent)).toBe(200);
});

test('a job deletes expired sessions', async () => {
  await advanceClock({ hours: 12 });

  await runJobs();

  expect(await listStoredSessions(company.agent.user)).toEqual([]);
});

test('sign-out ends only its own session', async () => {
  const secondDevice = await signIn(company.code, 'agent');

  await company.agent.delete('/v1/sessions/current');

  expect(await getSessionStatus(company.agent)).toBe(401);
  expect(await getSessionStatus(secondDevice)).toBe(200);
});

test('a role change applies to the next request', async () => {
  await updateUser(company, company.agent.user, { roleId: company.roleIds.supervisor });

  expect((await company.agent.get('/v1/staff')).status).toBe(200);
});

test("a disabled user's next request is refused", async () => {
  await updateUser(company, company.agent.user, { isActive: false });

  expect(await getSessionStatus(company.agent)).toBe(401);
});

test('enabling a user again does not restore their sessions', async () => {
  await updateUser(company, company.agent.user, { isActive: false });

  await updateUser(company, company.agent.user, { isActive: true });

  expect(await getSessionStatus(company.agent)).toBe(401);
});

test('deleting a user ends their sessions', async () => {
  await company.admin.delete(`/v1/users/${company.agent.user.id}`);

  expect(await getSessionStatus(company.agent)).toBe(401);
});

test("a password that an admin sets ends the user's sessions", async () => {
  await updateUser(company, company.agent.user, { password: NEW_PASSWORD });

  expect(await getSessionStatus(company.agent)).toBe(401);
});

test('a sign-in is refused if its password changes before the session is created', async () => {
  let pendingSignIn;

  await server.db.transaction().execute(async (db) => {
    await replacePassword(db, company.agent.user.id, NEW_PASSWORD);
    pendingSignIn = requestSignIn(company);
    await expect.poll(countBlockedQueries, { timeout: 20_000 }).toBe(1);
  });

  expect((await pendingSignIn).body.code).toBe('INVALID_CREDENTIALS');
});
