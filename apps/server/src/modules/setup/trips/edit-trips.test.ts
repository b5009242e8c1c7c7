import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import {
  createLayout,
  createRoute,
  createTrip,
  createTripSeries,
  listItems,
} from '@bus/test/factories/network';
import { createSoldTicket, getSeat } from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { subscribeToTrip } from '@bus/test/server/trip-sockets';

setUpTestServer();

test('a new departure time moves every stop', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);

  const response = await company.admin.patch(`/v1/trips/${trip.id}`, {
    departAt: '2027-01-15T23:00:00+06:00',
  });

  expect(response.body.stops[1].scheduledAt).toBe('2027-01-16T01:15:00+06:00');
});

test('an edit applies to one trip of a series by default', async () => {
  const company = await createTestCompany();
  const [, trip] = await createTripSeries(company, { coachNumber: '214' });

  await company.admin.patch(`/v1/trips/${trip.id}`, { coachNumber: '900' });

  const trips = await listItems(company, '/v1/trips');
  expect(trips.map(({ coachNumber }) => coachNumber)).toEqual(['214', '900', '214']);
});

test('restOfSeries sets the wall-clock time of this and each later trip', async () => {
  const company = await createTestCompany({ timezone: 'Europe/Berlin' });
  const [, trip] = await createTripSeries(company, { fromDate: '2027-03-26', toDate: '2027-03-28' });

  await company.admin.patch(`/v1/trips/${trip.id}?scope=restOfSeries`, { time: '09:15' });

  const trips = await listItems(company, '/v1/trips');
  expect(trips.map(({ departAt }) => departAt)).toEqual([
    '2027-03-26T08:00:00+01:00',
    '2027-03-27T09:15:00+01:00',
    '2027-03-28T09:15:00+02:00',
  ]);
});

test('restOfSeries cannot change the date', async () => {
  const company = await createTestCompany();
  const [trip] = await createTripSeries(company);

  const response = await company.admin.patch(`/v1/trips/${trip.id}?scope=restOfSeries`, {
    date: '2027-02-01',
  });

  expect(response.status).toBe(400);
});

test('a trip with a ticket cannot change its departure time', async () => {
  const company = await createTestCompany();
  const { tripId, departAt } = await createSoldTicket(company);

  const response = await company.admin.patch(`/v1/trips/${tripId}`, { time: '06:00' });

  expect(response.body.details).toMatchObject({ reason: 'seatsTaken', records: [{ id: tripId, departAt }] });
});

test('a trip with a ticket cannot change its route', async () => {
  const company = await createTestCompany();
  const { tripId } = await createSoldTicket(company);
  const route = await createRoute(company, { name: 'Express', stops: company.stops });

  const response = await company.admin.patch(`/v1/trips/${tripId}`, { routeId: route.id });

  expect(response.body.code).toBe('RECORD_IN_USE');
});

test('an unknown routeId is not found', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);

  const response = await company.admin.patch(`/v1/trips/${trip.id}`, { routeId: company.layout.id });

  expect(response.status).toBe(404);
});

test('a sold seat stays sold in a new layout that has its number', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  await createSoldTicket(company, { trip, seatNumbers: ['A1'] });
  const layout = await createLayout(company, { name: 'Mini', rowCount: 5 });

  await readBody(company.admin.patch(`/v1/trips/${trip.id}`, { layoutId: layout.id }));

  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ status: 'sold' });
});

test('a layout that lacks a sold seat is refused', async () => {
  const company = await createTestCompany();
  const { tripId } = await createSoldTicket(company, { seatNumbers: ['J1'] });
  const layout = await createLayout(company, { name: 'Mini', rowCount: 5 });

  const response = await company.admin.patch(`/v1/trips/${tripId}`, { layoutId: layout.id });

  expect(response.body.details).toMatchObject({ reason: 'seatsTaken', records: [{ id: tripId }] });
});

test('a departed trip cannot be edited', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company, { hoursUntilDeparture: 1 });
  await advanceClock({ hours: 2 });

  const response = await company.admin.patch(`/v1/trips/${trip.id}`, { time: '23:00' });

  expect(response.body.code).toBe('TRIP_DEPARTED');
});

test('a time that has passed is invalid', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company, { hoursUntilDeparture: 1 });

  const response = await company.admin.patch(`/v1/trips/${trip.id}`, { time: '06:00' });

  expect(response.body.details.fields).toMatchObject([{ field: 'time' }]);
});

test('a new layout on a trip with a ticket notifies its agent', async () => {
  const company = await createTestCompany();
  const { tripId } = await createSoldTicket(company);
  const layout = await createLayout(company, { name: 'Non-AC' });

  await company.admin.patch(`/v1/trips/${tripId}`, { layoutId: layout.id });

  const { items } = await readBody(company.agent.get('/v1/notifications'));
  expect(items).toMatchObject([{ kind: 'layout_changed', refId: tripId }]);
});

test("an edit is reported to the trip's open seat maps", async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  const socket = await subscribeToTrip(company.agent, trip);

  await company.admin.patch(`/v1/trips/${trip.id}`, { coachNumber: '900' });

  expect(await socket.readMessage()).toMatchObject({ type: 'changed' });
});
