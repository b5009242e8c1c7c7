import { inspect } from 'node:util';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { START_TIME } from '../clock';
import { setUpTestServer } from '../server/set-up-test-server';
import { buildRequest, ENDPOINTS, sendRequest } from './endpoints/endpoints';
import { fetchFieldsByEndpoint, getField, replaceField } from './endpoints/fields';
import { listMalformedValues, randomValueArbitrary } from './endpoints/malformed-values';
import { createSampleCompany } from './endpoints/records';
import { RUN_COUNT, SEED } from './support/settings';

const MALFORMED_BODIES = [
  { rawBody: '' },
  { rawBody: '{"name":' },
  { rawBody: '{"__proto__":{"id":1}}' },
  { rawBody: `${'['.repeat(20_000)}${']'.repeat(20_000)}` },
  { rawBody: Buffer.from([0xff, 0xfe, 0x00]) },
  { rawBody: 'name=Nusrat', headers: { 'content-type': 'text/plain' } },
  { rawBody: '{}', headers: { 'content-type': ';' } },
];
const MALFORMED_HEADERS = [
  { 'idempotency-key': 'x'.repeat(5000) },
  { authorization: 'Bearer \xff%00' },
  { 'accept-language': '__proto__;q=1e999,,;' },
];

const READ_ENDPOINTS = ENDPOINTS.filter(({ method }) => method === 'GET');
const WRITE_ENDPOINTS = ENDPOINTS.filter(({ method }) => method !== 'GET');

const server = setUpTestServer();
let company;
let fieldsByEndpoint;

beforeAll(async () => {
  server.clock.freezeAt(new Date(START_TIME));
  company = await createSampleCompany();
  fieldsByEndpoint = await fetchFieldsByEndpoint();
});

/** Sends the sample once for each function of `mutations`, and lists the requests that got a 5xx status. */
async function listServerErrors(endpoint, mutations) {
  const serverErrors = [];
  let sample;
  for (const mutateRequest of mutations) {
    sample ??= await buildRequest(endpoint, company, company.admin);
    const request = mutateRequest(sample);
    const { status } = await sendRequest(server, request);
    if (status >= 500)
      serverErrors.push(
        inspect({ status, ...request }, { depth: 4, maxStringLength: 80, maxArrayLength: 3 }),
      );
    // A successful write can change the sample's record, so that later requests would be refused too early.
    if (status < 300 && endpoint.method !== 'GET') sample = undefined;
  }
  return serverErrors;
}

test('every endpoint in /openapi.json is tested', () => {
  expect(new Set(ENDPOINTS.map(({ name }) => name))).toEqual(new Set(fieldsByEndpoint.keys()));
});

// The reads come last, so that they also return the extreme values that a write accepted.
test.for([...WRITE_ENDPOINTS, ...READ_ENDPOINTS])(
  `$method $path gives no 5xx for a malformed field (seed ${SEED})`,
  { timeout: 120_000 * RUN_COUNT },
  async (endpoint) => {
    const mutations = fieldsByEndpoint.get(endpoint.name).flatMap((field) => {
      const seed = fc.hash(`${SEED} ${endpoint.name} ${field.path}`);
      const randomValues = fc.sample(randomValueArbitrary, { seed, numRuns: RUN_COUNT });
      return [...listMalformedValues(field), ...randomValues].map(
        (value) => (request) => replaceField(request, field.path, value),
      );
    });

    expect(await listServerErrors(endpoint, mutations)).toEqual([]);
  },
);

test.for(WRITE_ENDPOINTS)('$method $path gives no 5xx for a repeated array item', async (endpoint) => {
  const arrayFields = fieldsByEndpoint.get(endpoint.name).filter(({ schema }) => schema.type === 'array');
  const mutations = arrayFields.flatMap(({ path }) =>
    [2, 2000].map(
      (length) => (request) =>
        replaceField(request, path, Array(length).fill(getField(request, [...path, 0]))),
    ),
  );

  expect(await listServerErrors(endpoint, mutations)).toEqual([]);
});

test.for(WRITE_ENDPOINTS)('$method $path gives no 5xx for a malformed body', async (endpoint) => {
  const mutations = MALFORMED_BODIES.map((changes) => (request) => ({ ...request, ...changes }));

  expect(await listServerErrors(endpoint, mutations)).toEqual([]);
});

test.for(ENDPOINTS)('$method $path gives no 5xx for a malformed header', async (endpoint) => {
  const mutations = MALFORMED_HEADERS.map((headers) => (request) => ({ ...request, headers }));

  expect(await listServerErrors(endpoint, mutations)).toEqual([]);
});

test.for(WRITE_ENDPOINTS)('$method $path refuses a body over 1 MB', async (endpoint) => {
  const request = await buildRequest(endpoint, company, company.admin);

  const response = await sendRequest(server, { ...request, rawBody: Buffer.alloc(1024 * 1024 + 1, ' ') });

  expect(response.errorCode).toBe('PAYLOAD_TOO_LARGE');
});
