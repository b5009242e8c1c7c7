import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { TODAY, TOMORROW } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip, createTripSeries, listItems } from '@bus/test/factories/network';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

test('the list by day uses the business date', async () => {
  const company = await createTestCompany();
  await createTrip(company, { departAt: `${TODAY}T23:30:00+06:00` });
  const trip = await createTrip(company, { departAt: `${TOMORROW}T00:30:00+06:00` });

  expect(await listItems(company, '/v1/trips', { date: TOMORROW })).toMatchObject([{ id: trip.id }]);
});

test('the next page continues between trips with the same departure time', async () => {
  const company = await createTestCompany();
  await createTrip(company);
  const secondTrip = await createTrip(company);
  const { nextCursor } = await readBody(company.admin.get('/v1/trips', { limit: 1 }));

  expect(await listItems(company, '/v1/trips', { cursor: nextCursor })).toMatchObject([
    { id: secondTrip.id },
  ]);
});

test('search matches the coach number', async () => {
  const company = await createTestCompany();
  await createTrip(company);
  await createTrip(company, { coachNumber: 'DM-77' });

  expect(await listItems(company, '/v1/trips', { query: 'dm-7' })).toMatchObject([{ coachNumber: 'DM-77' }]);
});

test('a trip counts the later trips of its series', async () => {
  const trips = await createTripSeries(await createTestCompany());

  expect(trips.map((trip) => trip.laterTripCount)).toEqual([2, 1, 0]);
});
