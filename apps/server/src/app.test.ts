import { anonymousClient } from '@bus/test/api-client';
import { createTestCompany, TEST_PASSWORD } from '@bus/test/factories/companies';
import { createSoldTicket } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { createTestDatabaseUrl } from '@bus/test/server/start-test-server';
import Fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { buildApp } from './app';
import { createDatabase } from './db/database';
import { createPool } from './db/pool';
import { registerAccessControl } from './http/access-control';
import { createLogger } from './logger';

const logLines = [];
const server = setUpTestServer({ logger: createLogger('debug', { write: (line) => logLines.push(line) }) });

function postRawBody(payload, contentType = 'application/json') {
  return server.app.inject({
    method: 'POST',
    url: '/v1/sessions',
    headers: { 'content-type': contentType },
    payload,
  });
}

test('/health answers 200 without a token', async () => {
  expect((await anonymousClient.get('/health')).status).toBe(200);
});

test('/health answers 503 when the database is unreachable', async () => {
  const pool = createPool(createTestDatabaseUrl(), 1, server.logger);
  onTestFinished(() => pool.end());
  const app = buildApp({ ...server.environment, db: createDatabase(pool) });

  const response = await app.inject('/health');

  expect([response.statusCode, response.json().code]).toEqual([503, 'DATABASE_UNAVAILABLE']);
});

test("the OpenAPI document has an endpoint's schema and permission", async () => {
  const { body: document } = await anonymousClient.get('/openapi.json');

  const operation = document.paths['/v1/tickets'].post;
  expect(operation['x-permission']).toBe('tickets.sell');
  expect(operation.requestBody.content['application/json'].schema.required).toContain('seatNumbers');
});

test('an endpoint without a permission cannot be registered', () => {
  const app = Fastify();
  registerAccessControl(app);

  expect(() => app.get('/unguarded', () => 'ok')).toThrow('must declare config.permission');
});

test('an unknown path gets a 404 in the error format', async () => {
  expect(await anonymousClient.get('/v1/unknown')).toMatchObject({
    status: 404,
    body: { code: 'NOT_FOUND' },
  });
});

test.each([
  ['malformed JSON', '{"companyCode":', undefined],
  ['an unsupported content type', '<xml/>', 'application/xml'],
])('%s gets a 400', async (_description, payload, contentType) => {
  const response = await postRawBody(payload, contentType);

  expect([response.statusCode, response.json().code]).toEqual([400, 'VALIDATION_FAILED']);
});

test('a body over 1 MB gets a 413', async () => {
  const response = await postRawBody(JSON.stringify({ password: 'x'.repeat(1024 * 1024) }));

  expect([response.statusCode, response.json().code]).toEqual([413, 'PAYLOAD_TOO_LARGE']);
});

test('the log names endpoints and holds no secret or passenger data', async () => {
  const company = await createTestCompany();
  await createSoldTicket(company, { passenger: { name: 'Zubaida', phone: '01999888777' } });
  await company.agent.get('/v1/tickets', { query: 'Zubaida' });

  const log = logLines.join('');

  expect(log).toContain('/v1/tickets/:id/sell');
  expect(
    [TEST_PASSWORD, company.agent.token, 'Zubaida', '01999888777'].filter((secret) => log.includes(secret)),
  ).toEqual([]);
});

test("a logged database error omits the row's values", () => {
  server.logger.error({
    err: Object.assign(new Error('check violation'), { detail: 'Failing row contains (Zubaida)' }),
  });

  expect(logLines.at(-1)).toContain('check violation');
  expect(logLines.at(-1)).not.toContain('Zubaida');
});
