import { expect, test } from 'vitest';
import { TODAY } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { buildSeriesInput, createLongRoute, createTripSeries, listItems } from '@bus/test/factories/network';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

setUpTestServer();

test('a series has one trip on each chosen weekday, up to its last date', async () => {
  const trips = await createTripSeries(await createTestCompany(), { weekdays: [1, 5], toDate: '2027-01-18' });

  expect(trips.map((trip) => trip.departAt)).toEqual([
    '2027-01-11T08:00:00+06:00',
    '2027-01-15T08:00:00+06:00',
    '2027-01-18T08:00:00+06:00',
  ]);
});

test('a series keeps its wall-clock time across a daylight saving change', async () => {
  const company = await createTestCompany({ timezone: 'Europe/Berlin' });

  const trips = await createTripSeries(company, { fromDate: '2027-03-27', toDate: '2027-03-28' });

  expect(trips.map((trip) => trip.departAt)).toEqual([
    '2027-03-27T08:00:00+01:00',
    '2027-03-28T08:00:00+02:00',
  ]);
});

test('a time that daylight saving skips moves forward', async () => {
  const company = await createTestCompany({ timezone: 'Europe/Berlin' });

  const [trip] = await createTripSeries(company, {
    fromDate: '2027-03-28',
    toDate: '2027-03-28',
    time: '02:30',
  });

  expect(trip.departAt).toBe('2027-03-28T03:30:00+02:00');
});

test('a series can have 366 trips on a route of 100 stops', async () => {
  const company = await createTestCompany();
  const route = await createLongRoute(company, 100);

  const response = await company.admin.post(
    '/v1/trip-series',
    buildSeriesInput(company, { routeId: route.id, toDate: '2028-01-10' }),
  );

  expect(response.body.tripCount).toBe(366);
});

test.each([
  ['367 trips', { toDate: '2028-01-11' }, 'toDate'],
  ['no trips', { toDate: '2027-01-09' }, 'toDate'],
  ['a first departure in the past', { fromDate: TODAY, time: '09:00' }, 'time'],
])('a series with %s is invalid', async (_, fields, expectedField) => {
  const company = await createTestCompany();

  const response = await company.admin.post('/v1/trip-series', buildSeriesInput(company, fields));

  expect(response.body.details.fields).toMatchObject([{ field: expectedField }]);
});

test('a series that is sent twice creates its trips once', async () => {
  const company = await createTestCompany();
  const input = buildSeriesInput(company);

  await Promise.all([
    company.admin.post('/v1/trip-series', input),
    company.admin.post('/v1/trip-series', input),
  ]);

  expect(await listItems(company, '/v1/trips')).toHaveLength(3);
});
