import { expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '@bus/test/api-client';
import { advanceClock, START_TIME, TODAY } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { createTrip } from '@bus/test/factories/network';
import {
  buildPassengers,
  createHold,
  createSoldTicket,
  getSeat,
  getTicket,
  requestSale,
} from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { startTestServer } from '@bus/test/server/start-test-server';
import { listTicketLedgerEntries } from '@bus/test/server/ticket-ledger';

const server = setUpTestServer();

test('a cash sale records a paid payment of the total fare', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });

  const ticket = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });

  expect(ticket).toMatchObject({
    status: 'sold',
    payments: [{ method: 'cash', status: 'paid', amountCents: 100_000 }],
  });
});

test("a sale writes the fare and the seller's commission to the ledger", async () => {
  const company = await createTestCompany({ fareCents: 50_000, agent: { commissionRate: 0.05 } });

  const ticket = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });

  const attribution = { userId: company.agent.user.id, counterId: company.counter.id, businessDate: TODAY };
  expect(await listTicketLedgerEntries(server, ticket)).toMatchObject([
    { ...attribution, type: 'sale', method: 'cash', amountCents: 100_000 },
    { ...attribution, type: 'commission', method: null, amountCents: 5000 },
  ]);
});

test('the history says who sold the ticket, where and when', async () => {
  const ticket = await createSoldTicket(await createTestCompany());

  expect(ticket.history.at(-1)).toMatchObject({
    type: 'sold',
    userName: 'Arif Hossain',
    counterName: 'Sayedabad counter',
    createdAt: START_TIME,
  });
});

test('a sold seat stays sold after the time of its hold has passed', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  await createSoldTicket(company, { trip });

  await advanceClock({ minutes: 11 });

  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ status: 'sold' });
});

test('concurrent sales of one hold take one payment', async () => {
  const company = await createTestCompany();
  const hold = await createHold(company);

  const responses = await Promise.all(Array.from({ length: 10 }, () => requestSale(company.agent, hold)));

  expect(responses.filter((response) => response.status === 200)).toHaveLength(1);
  expect((await getTicket(company.agent, hold)).payments).toHaveLength(1);
});

test('only the owner of a hold can sell it', async () => {
  const company = await createTestCompany();
  const hold = await createHold(company);

  const response = await requestSale(company.supervisor, hold);

  expect(response.status).toBe(403);
});

test('an expired hold cannot be sold before the expiry job runs', async () => {
  const company = await createTestCompany();
  const hold = await createHold(company);
  await advanceClock({ minutes: 10 });

  const response = await requestSale(company.agent, hold);

  expect(response).toMatchObject({ status: 409, body: { code: 'HOLD_EXPIRED' } });
});

test('a process whose clock is behind cannot sell a hold that lost one leg of one seat', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  const expiredHold = await createHold(company, { trip, seatNumbers: ['A1', 'A2'] });
  await advanceClock({ minutes: 10 });
  await createHold(company, { trip, client: company.supervisor, seatNumbers: ['A2'], fromIndex: 1 });
  const laggingServer = await startTestServer({ databaseUrl: server.databaseUrl });
  onTestFinished(laggingServer.stop);
  laggingServer.clock.freezeAt(new Date(START_TIME));

  const response = await requestSale(
    createApiClient({ token: company.agent.token, serverUrl: laggingServer.url }),
    expiredHold,
  );

  expect(response.body.code).toBe('HOLD_EXPIRED');
  expect(await listTicketLedgerEntries(server, expiredHold)).toEqual([]);
});

test('a hold cannot be sold after the coach departs', async () => {
  const company = await createTestCompany();
  const hold = await createHold(company, { hoursUntilDeparture: 0.05 });
  await advanceClock({ minutes: 4 });

  const response = await requestSale(company.agent, hold);

  expect(response.body.code).toBe('TRIP_DEPARTED');
});

test('a phone typed in Bengali digits with separators is stored as plain digits', async () => {
  const ticket = await createSoldTicket(await createTestCompany(), {
    passenger: { phone: '(০১৭০০) ০০০-১২৩' },
  });

  expect(ticket.passengers[0].phone).toBe('01700000123');
});

test.each([
  ['passengers.0.phone', { phone: '123456' }],
  ['passengers.0.name', { name: ' A ' }],
  ['passengers.0.name', { name: 'Null\u0000Byte' }],
  ['passengers.0.gender', { gender: 'unknown' }],
  ['passengers', { seatNumber: 'B4' }],
])(
  'an invalid %s gets a 400 that names it, and leaves the hold unchanged',
  async (field, passengerFields) => {
    const company = await createTestCompany();
    const hold = await createHold(company);

    const response = await requestSale(company.agent, hold, {
      passengers: buildPassengers(hold, passengerFields),
    });

    expect(response).toMatchObject({ status: 400, body: { details: { fields: [{ field }] } } });
    expect(await getTicket(company.agent, hold)).toEqual(hold);
  },
);
