import { describe, expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { createEmptyCompany, createTestCompany } from '@bus/test/factories/companies';
import { createTrip, listItems } from '@bus/test/factories/network';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

describe.each(['stops', 'counters', 'routes', 'coach-layouts', 'fares', 'trips'])('%s', (resource) => {
  const listPath = `/v1/${resource}`;

  async function createRecord() {
    const company = await createTestCompany();
    await createTrip(company);
    const [record] = await listItems(company, listPath);
    return { company, path: `${listPath}/${record.id}` };
  }

  test('a user without setup.manage cannot write', async () => {
    const { company, path } = await createRecord();
    const client = company.supervisor;

    const responses = await Promise.all([
      client.post(listPath, {}),
      client.patch(path, {}),
      client.delete(path),
    ]);

    expect(responses.map((response) => response.status)).toEqual([403, 403, 403]);
  });

  test('another company cannot see or change a record', async () => {
    const { path } = await createRecord();
    const otherCompany = await createEmptyCompany();
    const client = otherCompany.admin;

    const responses = await Promise.all([client.get(path), client.patch(path, {}), client.delete(path)]);

    expect(responses.map((response) => response.status)).toEqual([404, 404, 404]);
    expect(await listItems(otherCompany, listPath)).toEqual([]);
  });

  test('PATCH keeps omitted fields', async () => {
    const { company, path } = await createRecord();
    const expectedRecord = await readBody(company.admin.get(path));

    const response = await company.admin.patch(path, {});

    expect(response.body).toEqual(expectedRecord);
  });

  test('a malformed cursor is a validation error', async () => {
    const { admin } = await createEmptyCompany();

    const response = await admin.get(listPath, { cursor: 'abc' });

    expect(response.body.code).toBe('VALIDATION_FAILED');
  });
});

test('the setup summary reports what exists', async () => {
  const company = await createTestCompany();

  const response = await company.admin.get('/v1/setup-summary');

  expect(response.body).toEqual({
    stopCount: 3,
    routeCount: 1,
    layoutCount: 1,
    counterCount: 1,
    hasFares: true,
    hasTrips: false,
    hasCounterStaff: true,
  });
});
