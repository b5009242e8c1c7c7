import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { createEmptyCompany, createSignedInUser, createTestCompany } from '@bus/test/factories/companies';
import { createStop, listItems } from '@bus/test/factories/network';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

test('shouldAssignToSelf gives the admin the new counter', async () => {
  const { admin, stops } = await createTestCompany();

  await admin.post('/v1/counters', { name: 'Head office', stopId: stops[0].id, shouldAssignToSelf: true });

  expect((await admin.get('/v1/sessions/current')).body.counter).toMatchObject({ name: 'Head office' });
});

test('shouldAssignToSelf gives the admin an existing counter', async () => {
  const { admin, counter } = await createTestCompany();

  await admin.patch(`/v1/counters/${counter.id}`, { shouldAssignToSelf: true });

  expect((await admin.get('/v1/sessions/current')).body.counter).toEqual(counter);
});

test('shouldAssignToSelf requires users.manage', async () => {
  const company = await createTestCompany();
  const role = await readBody(
    company.admin.post('/v1/roles', { name: 'Planner', permissions: ['setup.manage'] }),
  );
  const planner = await createSignedInUser(company, { roleId: role.id, counterId: null });

  const response = await planner.patch(`/v1/counters/${company.counter.id}`, { shouldAssignToSelf: true });

  expect(response.status).toBe(403);
});

test('a counter can move to another stop', async () => {
  const { admin, counter, stops } = await createTestCompany();

  const response = await admin.patch(`/v1/counters/${counter.id}`, { stopId: stops[1].id });

  expect(response.body).toMatchObject({ name: counter.name, stopName: 'Cumilla' });
});

test("a counter cannot move to another company's stop", async () => {
  const { admin, counter } = await createTestCompany();
  const otherStop = await createStop(await createEmptyCompany(), { name: 'Feni' });

  const response = await admin.patch(`/v1/counters/${counter.id}`, { stopId: otherStop.id });

  expect(response.status).toBe(404);
});

test("search matches the name of the counter's stop", async () => {
  const company = await createTestCompany();
  await company.admin.post('/v1/counters', { name: 'Highway', stopId: company.stops[1].id });

  expect(await listItems(company, '/v1/counters', { query: 'cumilla' })).toMatchObject([{ name: 'Highway' }]);
});

test('deleting a counter with users names them', async () => {
  const { admin, counter } = await createTestCompany();

  const response = await admin.delete(`/v1/counters/${counter.id}`);

  expect(response.body.details.records).toMatchObject([{ name: 'Arif Hossain' }, { name: 'Shirin Akter' }]);
});

test('a deleted counter leaves the list', async () => {
  const company = await createTestCompany();
  const counter = await readBody(
    company.admin.post('/v1/counters', { name: 'Kiosk', stopId: company.stops[1].id }),
  );

  await company.admin.delete(`/v1/counters/${counter.id}`);

  expect(await listItems(company, '/v1/counters')).toEqual([company.counter]);
});
