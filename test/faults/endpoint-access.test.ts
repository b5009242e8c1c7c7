import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { anonymousClient } from '../api-client';
import { START_TIME } from '../clock';
import { readWorkbook } from '../read-workbook';
import { setUpTestServer } from '../server/set-up-test-server';
import { buildRequest, ENDPOINTS, sendRequest } from './endpoints/endpoints';
import { fetchFieldsByEndpoint, getField, replaceField } from './endpoints/fields';
import { createSampleCompany, ROLES } from './endpoints/records';

const ID_PATTERN = /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}/g;
// An id in a query can be a filter, which then matches nothing.
const UNKNOWN_ID_STATUSES = { params: [404], query: [200, 400, 404], body: [400, 404, 409] };

const PUBLIC_ENDPOINTS = ENDPOINTS.filter(({ minimumRole }) => minimumRole === 'public');
const GUARDED_ENDPOINTS = ENDPOINTS.filter(({ minimumRole }) => minimumRole !== 'public');
const ROLE_CASES = GUARDED_ENDPOINTS.flatMap((endpoint) =>
  ROLES.map((role, rank) => ({ ...endpoint, role, isAllowed: rank >= ROLES.indexOf(endpoint.minimumRole) })),
);

const server = setUpTestServer();
let company;
let otherCompany;
let fieldsByEndpoint;

beforeAll(async () => {
  server.clock.freezeAt(new Date(START_TIME));
  [company, otherCompany] = await Promise.all([createSampleCompany(), createSampleCompany()]);
  fieldsByEndpoint = await fetchFieldsByEndpoint();
});

/** Access control runs before validation, so this request needs no body and no existing record. */
function buildEmptyRequest({ method, path }, token) {
  return { method, path, token, params: { id: randomUUID(), key: 'unused-key', seatNumber: 'A1' } };
}

function listIdPaths({ name }) {
  const isIdField = ({ path, schema }) => schema.format === 'uuid' || /(^id|Id)s?$/.test(path.at(-1));
  return fieldsByEndpoint
    .get(name)
    .filter(isIdField)
    .map((field) => field.path);
}

function replaceFields(request, paths, getValue) {
  return paths.reduce((result, path) => replaceField(result, path, getValue(path)), request);
}

/** Returns the response without the ids that an error message quotes, and without an XLSX file's creation time. */
async function getComparableResponse(request) {
  const { status, text } = await sendRequest(server, request);
  const isWorkbook = text.includes('.xlsx"');
  return {
    status,
    content: isWorkbook ? readWorkbook(JSON.parse(text).base64) : text.replace(ID_PATTERN, '<id>'),
  };
}

async function listRecordIds({ id: companyId }) {
  const { rows: tables } = await server.pool.query(
    `select table_name from information_schema.columns
     where table_schema = 'public' and column_name in ('id', 'company_id') group by table_name having count(*) = 2`,
  );
  const selects = tables.map((table) => `select id::text from ${table.table_name} where company_id = $1`);
  const { rows } = await server.pool.query(selects.join(' union all '), [companyId]);
  return [companyId, ...rows.map((row) => row.id)];
}

test('every endpoint in /openapi.json has a sample request', () => {
  expect(ENDPOINTS.map(({ name }) => name).sort()).toEqual([...fieldsByEndpoint.keys()].sort());
});

test.for(PUBLIC_ENDPOINTS)('$method $path needs no token', async (endpoint) => {
  const request = await buildRequest(endpoint, company, anonymousClient);

  expect((await sendRequest(server, request)).errorCode).toBe(request.expectedErrorCode);
});

test.for(GUARDED_ENDPOINTS)('$method $path refuses a request without a token', async (endpoint) => {
  const response = await sendRequest(server, buildEmptyRequest(endpoint));

  expect(response.errorCode).toBe('UNAUTHENTICATED');
});

test.for(ROLE_CASES.filter(({ isAllowed }) => !isAllowed))(
  '$method $path refuses the role $role',
  async ({ role, ...endpoint }) => {
    const response = await sendRequest(server, buildEmptyRequest(endpoint, company[role].token));

    expect(response.errorCode).toBe('PERMISSION_DENIED');
  },
);

test.for(ROLE_CASES.filter(({ isAllowed }) => isAllowed))(
  '$method $path succeeds for the role $role',
  async ({ role, ...endpoint }) => {
    const response = await sendRequest(server, await buildRequest(endpoint, company, company[role]));

    expect(response.status, response.text).toBeLessThan(300);
  },
);

test.for(GUARDED_ENDPOINTS)("$method $path treats another company's ids as unknown", async (endpoint) => {
  const request = await buildRequest(endpoint, company, company.admin);
  const otherRequest = await buildRequest(endpoint, otherCompany, otherCompany.admin);
  const idPaths = listIdPaths(endpoint);
  const getOtherId = (path) =>
    getField(otherRequest, path) ?? expect.fail(`The sample must set ${path.join('.')}`);
  const pathSets = idPaths.map((path) => [path]);
  // Ids that must belong together, such as a trip and its stops, are also replaced all at once.
  if (idPaths.length > 1) pathSets.push(idPaths);

  for (const paths of pathSets) {
    const response = await getComparableResponse(replaceFields(request, paths, getOtherId));
    const expectedResponse = await getComparableResponse(replaceFields(request, paths, () => randomUUID()));

    const [[location]] = paths;
    expect(response, paths.join(' ')).toEqual(expectedResponse);
    expect(response.status, paths.join(' ')).toBeOneOf(UNKNOWN_ID_STATUSES[location]);
  }
  const ownResponse = await sendRequest(server, request);
  expect(ownResponse.status, `With the company's own ids: ${ownResponse.text}`).toBeLessThan(300);
});

// These run last, when the samples above have given the other company records of every kind.
test.for(GUARDED_ENDPOINTS.filter(({ method }) => method === 'GET'))(
  "$method $path returns no other company's record",
  async (endpoint) => {
    const otherIds = await listRecordIds(otherCompany);

    const { text } = await sendRequest(server, await buildRequest(endpoint, company, company.admin));

    const returnedIds = text.match(ID_PATTERN) ?? [];
    expect(returnedIds.filter((id) => otherIds.includes(id))).toEqual([]);
  },
);
