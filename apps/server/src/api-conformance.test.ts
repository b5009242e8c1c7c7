import { randomUUID } from 'node:crypto';
import { createDatabaseIfMissing, dropDatabase } from '@bus/dev-server/databases';
import { readBody } from '@bus/test/api-client';
import { createSignedInUser, signIn, TEST_PASSWORD } from '@bus/test/factories/companies';
import { createLayout, createRoute, createStop } from '@bus/test/factories/network';
import { buildPassengers } from '@bus/test/factories/tickets';
import { runServerScript, spawnProductionServer } from '@bus/test/server/production-process';
import { createTestDatabaseUrl } from '@bus/test/server/start-test-server';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

// Other programs are written against the names, shapes and codes in this file. It calls the production entry
// with the system clock and no optional service, sends only required fields, and imports no schema.

const HOUR_MS = 3_600_000;
const JSON_HEADERS = { 'content-type': 'application/json' };
const COMPANY_OPTIONS = '--code API --name Padma --currency BDT --timezone Asia/Dhaka --admin-username owner';
const environment = { DATABASE_URL: createTestDatabaseUrl() };
let server;
let company;
let segment;
let agent;
let trip;

/** The first stop, the counter, the route and the coach layout share one name. */
async function createCompany() {
  await runServerScript('commands/create-company.ts', COMPANY_OPTIONS.split(' '), {
    ...environment,
    ADMIN_PASSWORD: TEST_PASSWORD,
  });
  const admin = await signIn('API', 'owner');
  const { items: roles } = await readBody(admin.get('/v1/roles'));
  const name = 'Dhaka';
  const stops = [await createStop({ admin }, { name }), await createStop({ admin }, { name: 'Sylhet' })];
  const fares = [{ fromIndex: 0, toIndex: 1, amountCents: 50_000 }];
  await readBody(admin.post('/v1/cancel-rules', { minHoursBeforeDeparture: 24, feePercent: 10 }));
  return {
    code: 'API',
    admin,
    stops,
    roleIds: Object.fromEntries(roles.map((role) => [role.name, role.id])),
    counter: await readBody(admin.post('/v1/counters', { name, stopId: stops[0].id })),
    route: await createRoute({ admin }, { name, stops, fares }),
    layout: await createLayout({ admin }, { name }),
  };
}

function getDhakaDate(instant) {
  return new Date(instant).toLocaleDateString('en-CA', { timeZone: 'Asia/Dhaka' });
}

function createTrip(hoursUntilDeparture = 30) {
  const departAt = new Date(Date.now() + hoursUntilDeparture * HOUR_MS).toISOString();
  const input = { routeId: company.route.id, layoutId: company.layout.id, departAt, coachNumber: '301' };
  return readBody(company.admin.post('/v1/trips', input));
}

function getSeatMap(tripId = trip.id) {
  return readBody(agent.get(`/v1/trips/${tripId}/seat-map`, segment));
}

/** Requests seats A1 and A2, which cost 1,000.00 together. */
async function requestHold(tripId = trip.id) {
  const { seatMapVersion } = await getSeatMap(tripId);
  const points = { boardingStopId: segment.fromStopId, droppingStopId: segment.toStopId };
  return agent.post('/v1/tickets', {
    tripId,
    ...segment,
    ...points,
    seatNumbers: ['A1', 'A2'],
    seatMapVersion,
  });
}

function requestAction(ticket, action, body, headers) {
  return agent.post(`/v1/tickets/${ticket.id}/${action}`, body, headers);
}

async function requestSale(headers) {
  const hold = await readBody(requestHold());
  return requestAction(
    hold,
    'sell',
    { passengers: buildPassengers(hold), payment: { method: 'cash' } },
    headers,
  );
}

async function requestReschedule(ticket) {
  const hold = await readBody(requestHold((await createTrip()).id));
  return requestAction(ticket, 'reschedule', { heldTicketId: hold.id });
}

function buildError(status, code) {
  return { status, body: { code, message: expect.any(String) } };
}

beforeAll(async () => {
  await createDatabaseIfMissing(environment.DATABASE_URL);
  await runServerScript('commands/migrate-database.ts', [], environment);
  server = await spawnProductionServer(environment);
  process.env.TEST_SERVER_URL = server.url;
  company = await createCompany();
  segment = { fromStopId: company.stops[0].id, toStopId: company.stops[1].id };
});

beforeEach(async () => {
  agent = await createSignedInUser(company);
  trip = await createTrip();
});

afterAll(async () => {
  await server.stop();
  await dropDatabase(environment.DATABASE_URL);
});

test("a search result has its times at the company's offset, its fare and its free seats", async () => {
  const query = { originStopId: segment.fromStopId, destinationStopId: segment.toStopId };

  const { body } = await agent.get('/v1/trips/search', { ...query, date: getDhakaDate(trip.departAt) });

  expect(body.items.find((item) => item.id === trip.id)).toMatchObject({
    departAt: expect.stringMatching(/\+06:00$/),
    arriveAt: expect.stringMatching(/\+06:00$/),
    coachType: 'Dhaka',
    minFareCents: 50_000,
    freeSeatCount: 40,
  });
});

test('a seat map has the fare, the layout and the status of each seat', async () => {
  await requestHold();

  const { fareCents, layout, seats } = await getSeatMap();

  expect({ fareCents, layout, seat: seats[0] }).toMatchObject({
    fareCents: 50_000,
    layout: { rowCount: 10, columnCount: 5 },
    seat: { seatNumber: 'A1', status: 'held', wasCancelled: false },
  });
});

test('a second hold on a seat is SEAT_TAKEN', async () => {
  await requestHold();

  expect(await requestHold()).toMatchObject(buildError(409, 'SEAT_TAKEN'));
});

test('a sale returns the ticket', async () => {
  expect(await readBody(requestSale())).toMatchObject({
    pnr: expect.stringMatching(/^[A-Z2-9]{8}$/),
    status: 'sold',
    totalFareCents: 100_000,
    passengers: [{ seatNumber: 'A1' }, { seatNumber: 'A2' }],
    payments: [{ method: 'cash', status: 'paid', amountCents: 100_000 }],
    refunds: [],
    history: expect.any(Array),
    printCount: 0,
    replacedByTicketId: null,
    allowedActions: expect.arrayContaining(['print', 'cancel', 'refund', 'reschedule']),
  });
});

test.each([
  [
    '/v1/dashboard',
    {
      soldTicketCount: 1,
      heldSeatCount: 0,
      grossSalesCents: 100_000,
      refundsCents: 0,
      netCashCents: 100_000,
      commissionCents: 5000,
      upcomingDepartures: expect.any(Array),
    },
  ],
  ['/v1/balance', { balanceCents: 100_000 }],
])('%s counts a cash sale', async (path, expectedBody) => {
  await requestSale();

  expect(await readBody(agent.get(path))).toMatchObject(expectedBody);
});

test('a PNR finds exactly its ticket', async () => {
  const { id, pnr } = await readBody(requestSale());

  const { body } = await agent.get('/v1/tickets', { query: pnr });

  expect(body).toMatchObject({ items: [{ id, pnr, status: 'sold' }], nextCursor: null });
});

test('a booking is sold without repeating its passengers', async () => {
  const hold = await readBody(requestHold());
  await readBody(requestAction(hold, 'book', { passengers: buildPassengers(hold) }));

  const { body } = await requestAction(hold, 'sell', { payment: { method: 'qr', reference: 'TXN1' } });

  expect(body.status).toBe('sold');
});

test.each([
  ['release', 'no body', undefined, undefined],
  ['release', 'an empty object', {}, undefined],
  ['release', 'an empty JSON body', undefined, JSON_HEADERS],
  ['cancel', 'no body', undefined, undefined],
  ['cancel', 'an empty object', {}, undefined],
  ['cancel', 'an empty JSON body', undefined, JSON_HEADERS],
])('%s accepts %s', async (action, _description, body, headers) => {
  const response = await requestAction(await readBody(requestHold()), action, body, headers);

  expect(response.body.status).toBe('cancelled');
});

test('DELETE accepts an empty JSON body', async () => {
  expect((await company.admin.delete(`/v1/trips/${trip.id}`, JSON_HEADERS)).status).toBe(204);
});

test('a request whose key was aborted is REQUEST_ABORTED', async () => {
  const key = randomUUID();
  await readBody(agent.post(`/v1/idempotency-keys/${key}/abort`, undefined, JSON_HEADERS));

  expect(await requestSale({ 'idempotency-key': key })).toMatchObject(buildError(409, 'REQUEST_ABORTED'));
});

test('paying the refund of a cancellation returns the refund', async () => {
  const { refunds } = await readBody(requestAction(await readBody(requestSale()), 'cancel'));

  const { body } = await agent.post(`/v1/refunds/${refunds[0].id}/pay`, { method: 'cash' });

  expect(body).toMatchObject({ status: 'paid', amountCents: 90_000, feeCents: 10_000 });
});

test.each(['date', 'coach', 'counter'])('the report by %s totals a refunded sale', async (groupBy) => {
  const fromDate = getDhakaDate(Date.now());
  await requestAction(await readBody(requestSale()), 'refund', { method: 'cash' });

  const { body } = await agent.get('/v1/reports/sales', {
    groupBy,
    fromDate,
    toDate: getDhakaDate(Date.now()),
  });

  expect(body).toMatchObject({
    rows: expect.any(Array),
    totals: { grossSalesCents: 100_000, refundsCents: 90_000, netSalesCents: 10_000, commissionCents: 0 },
  });
});

test('a reschedule returns the ticket that the old one links to', async () => {
  const oldTicket = await readBody(requestSale());

  const newTicket = await readBody(requestReschedule(oldTicket));

  const { body } = await agent.get(`/v1/tickets/${oldTicket.id}`);
  expect(body).toMatchObject({ status: 'rescheduled', replacedByTicketId: newTicket.id });
});

test('a second reschedule is RESCHEDULE_NOT_ALLOWED', async () => {
  const ticket = await readBody(requestReschedule(await readBody(requestSale())));

  expect(await requestReschedule(ticket)).toMatchObject(buildError(409, 'RESCHEDULE_NOT_ALLOWED'));
});

test('a print returns ESC/POS bytes', async () => {
  const { body } = await requestAction(await readBody(requestSale()), 'prints', { paperWidthMm: 58 });

  expect(body).toEqual({ isCopy: false, escposBase64: expect.any(String) });
});

test('a manifest lists the passengers', async () => {
  const { pnr } = await readBody(requestSale());

  const { body } = await company.admin.get(`/v1/trips/${trip.id}/manifest`);

  expect(body.passengers[0]).toMatchObject({
    seatNumber: 'A1',
    name: 'Nusrat Jahan',
    pnr,
    boardingStopId: segment.fromStopId,
    status: 'sold',
  });
});

test("an agent's request for a manifest is a 403", async () => {
  expect(await agent.get(`/v1/trips/${trip.id}/manifest`)).toMatchObject(
    buildError(403, 'PERMISSION_DENIED'),
  );
});

test('a hold after the departure is TRIP_DEPARTED', async () => {
  await company.admin.post(`/v1/trips/${trip.id}/depart`, { stopId: segment.fromStopId });

  expect(await requestHold()).toMatchObject(buildError(409, 'TRIP_DEPARTED'));
});

test('a hold on a cancelled trip is TRIP_CANCELLED', async () => {
  await company.admin.post(`/v1/trips/${trip.id}/cancel`, { reason: 'Fog' });

  expect(await requestHold()).toMatchObject(buildError(409, 'TRIP_CANCELLED'));
});
