import { createDatabaseIfMissing, dropDatabase } from '@bus/dev-server/databases';
import { createApiClient } from '@bus/test/api-client';
import { runServerScript, spawnProductionServer } from '@bus/test/server/production-process';
import { createTestDatabaseUrl } from '@bus/test/server/start-test-server';
import pg from 'pg';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

const environment = { DATABASE_URL: createTestDatabaseUrl() };
let server;

beforeAll(async () => {
  await createDatabaseIfMissing(environment.DATABASE_URL);
  await runServerScript('commands/migrate-database.ts', [], environment);
  server = await spawnProductionServer(environment);
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(environment.DATABASE_URL);
});

function createCompany({ code, timezone = 'Asia/Dhaka' }, variables) {
  const args = [
    '--code',
    code,
    '--name',
    'Padma Lines',
    '--currency',
    'BDT',
    '--timezone',
    timezone,
    '--admin-username',
    'owner',
  ];
  return runServerScript('commands/create-company.ts', args, { ...environment, ...variables });
}

function requestSignIn(companyCode, password, serverUrl = server.url) {
  return createApiClient({ serverUrl }).post('/v1/sessions', { companyCode, username: 'owner', password });
}

test('the admin of a created company signs in with ADMIN_PASSWORD', async () => {
  await createCompany({ code: 'ONE' }, { ADMIN_PASSWORD: 'chosen-password' });

  expect((await requestSignIn('ONE', 'chosen-password')).status).toBe(201);
});

test('without ADMIN_PASSWORD the command prints a password that signs in', async () => {
  const { stdout } = await createCompany({ code: 'TWO' });

  const [, password] = /shown once\): (\S+)/.exec(stdout);

  expect((await requestSignIn('TWO', password)).status).toBe(201);
});

test('an unknown time zone stops company creation with a line that names the option', async () => {
  const result = await createCompany({ code: 'THREE', timezone: 'Asia/Atlantis' });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^[^\n]*timezone: must be an IANA time zone[^\n]*\n$/),
  });
});

test('a second migration changes nothing', async () => {
  const result = await runServerScript('commands/migrate-database.ts', [], environment);

  expect(result).toMatchObject({ exitCode: 0, stdout: 'The database is up to date\n' });
});

test('the server names a missing DATABASE_URL and exits', async () => {
  const result = await runServerScript('main.ts', [], {});

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('DATABASE_URL') });
});

test('SIGTERM lets a request in flight finish before the server exits', async () => {
  const stoppingServer = await spawnProductionServer(environment);
  const lockHolder = new pg.Client(environment.DATABASE_URL);
  await lockHolder.connect();
  onTestFinished(() => lockHolder.end());
  await lockHolder.query('begin; lock table app_user');
  const pendingResponse = requestSignIn('NONE', 'any-password', stoppingServer.url);
  const blockedLocksQuery = "select from pg_locks where not granted and relation = 'app_user'::regclass";
  await expect
    .poll(async () => (await lockHolder.query(blockedLocksQuery)).rowCount, { timeout: 20_000 })
    .toBeGreaterThan(0);

  const exitCode = stoppingServer.stop('SIGTERM');
  await lockHolder.query('commit');

  expect((await pendingResponse).body.code).toBe('INVALID_CREDENTIALS');
  expect(await exitCode).toBe(0);
});
