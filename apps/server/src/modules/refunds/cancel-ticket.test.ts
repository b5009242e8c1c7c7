import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { advanceClock } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { boardTicket } from '@bus/test/factories/departures';
import { createTrip } from '@bus/test/factories/network';
import {
  cancelTicket,
  createBooking,
  createSoldTicket,
  getSeat,
  getTicket,
  requestCancellation,
  requestSale,
} from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { listTicketLedgerEntries } from '@bus/test/server/ticket-ledger';

const server = setUpTestServer();
const cancelRules = [
  { minHoursBeforeDeparture: 48, feePercent: 0 },
  { minHoursBeforeDeparture: 24, feePercent: 10 },
];

test('cancelling a sold ticket leaves its refund due and moves no money', async () => {
  const company = await createTestCompany({ cancelRules });
  const ticket = await createSoldTicket(company);

  const cancelledTicket = await cancelTicket(company.agent, ticket);

  expect(cancelledTicket).toMatchObject({
    status: 'cancelled',
    refunds: [{ status: 'due', amountCents: 45_000, feeCents: 5000 }],
  });
  expect(await listTicketLedgerEntries(server, ticket)).toMatchObject([
    { type: 'sale' },
    { type: 'commission' },
  ]);
});

test('cancelling one seat frees it and keeps the other sold', async () => {
  const company = await createTestCompany();
  const trip = await createTrip(company);
  const ticket = await createSoldTicket(company, { trip, seatNumbers: ['A1', 'A2'] });

  const updatedTicket = await cancelTicket(company.agent, ticket, { seatNumbers: ['A1'] });

  expect(updatedTicket).toMatchObject({
    status: 'sold',
    seatNumbers: ['A2'],
    passengers: [{ isCancelled: true }, { isCancelled: false }],
  });
  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ status: 'free', wasCancelled: true });
  expect(await getSeat(company.agent, trip, 'A2')).toMatchObject({ status: 'sold' });
});

test('cancelling a booking creates no refund', async () => {
  const company = await createTestCompany({ cancelRules });

  const ticket = await cancelTicket(company.agent, await createBooking(company));

  expect(ticket).toMatchObject({ status: 'cancelled', refunds: [] });
});

test('a booking with a cancelled seat sells at the fare of its other seats', async () => {
  const company = await createTestCompany({ fareCents: 50_000 });
  const booking = await createBooking(company, { seatNumbers: ['A1', 'A2'] });
  const smallerBooking = await cancelTicket(company.agent, booking, { seatNumbers: ['A1'] });

  const ticket = await readBody(requestSale(company.agent, smallerBooking));

  expect(ticket.payments).toMatchObject([{ amountCents: 50_000 }]);
});

test('a 24 h rule applies with exactly 24 h remaining', async () => {
  const company = await createTestCompany({ cancelRules });
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 24 });

  const { refunds } = await cancelTicket(company.agent, ticket);

  expect(refunds).toMatchObject([{ amountCents: 45_000, feeCents: 5000 }]);
});

test('when no rule matches, the fee is 100% and no refund is created', async () => {
  const company = await createTestCompany({ cancelRules });
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 24 });
  await advanceClock({ seconds: 1 });

  const cancelledTicket = await cancelTicket(company.agent, ticket);

  expect(cancelledTicket).toMatchObject({ status: 'cancelled', refunds: [] });
});

test('a company without cancel rules takes no fee', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 1 });

  const { refunds } = await cancelTicket(company.agent, ticket);

  expect(refunds).toMatchObject([{ amountCents: 50_000, feeCents: 0 }]);
});

test('the hours remaining count to the boarding stop', async () => {
  const company = await createTestCompany({ cancelRules });
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 23, fromIndex: 1 });

  const { refunds } = await cancelTicket(company.agent, ticket);

  expect(refunds).toMatchObject([{ amountCents: 27_000, feeCents: 3000 }]);
});

test('the quote lists every fee band and marks the current one', async () => {
  const company = await createTestCompany({ cancelRules });
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 30 });

  const quote = await readBody(company.agent.post(`/v1/tickets/${ticket.id}/cancellation-quote`));

  expect(quote.feeBands).toEqual([
    { minHours: 48, maxHours: null, feePercent: 0, isCurrent: false },
    { minHours: 24, maxHours: 48, feePercent: 10, isCurrent: true },
    { minHours: 0, maxHours: 24, feePercent: 100, isCurrent: false },
  ]);
});

test('a cancellation whose quote has changed is refused and changes nothing', async () => {
  const company = await createTestCompany({ cancelRules });
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 48 });
  await advanceClock({ minutes: 1 });

  const response = await requestCancellation(company.agent, ticket, { expectedRefundCents: 50_000 });

  expect(response).toMatchObject({ status: 409, body: { code: 'QUOTE_CHANGED' } });
  expect(await getTicket(company.agent, ticket)).toEqual(ticket);
});

test('nothing can be cancelled after departure', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 1 });
  await advanceClock({ minutes: 61 });

  const response = await requestCancellation(company.agent, ticket);

  expect(response.body.code).toBe('TRIP_DEPARTED');
});

test('a passenger who has boarded cannot be cancelled', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 1 });
  await boardTicket(company, ticket);

  const response = await requestCancellation(company.agent, ticket);

  expect(response.body.code).toBe('PASSENGER_BOARDED');
});

test('a seat cannot be cancelled twice', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });
  await cancelTicket(company.agent, ticket, { seatNumbers: ['A1'] });

  const response = await requestCancellation(company.agent, ticket, { seatNumbers: ['A1'] });

  expect(response.body.code).toBe('SEAT_NOT_ON_TICKET');
});

test("a supervisor's waiver removes the fee and logs its reason", async () => {
  const company = await createTestCompany({ cancelRules });
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 1 });

  const { refunds, history } = await cancelTicket(company.supervisor, ticket, { feeWaiverReason: 'Illness' });

  expect(refunds).toMatchObject([{ amountCents: 50_000, feeCents: 0 }]);
  expect(history.at(-1)).toMatchObject({ type: 'fee_waived', details: { reason: 'Illness' } });
});

test('an agent cannot waive the fee', async () => {
  const company = await createTestCompany({ cancelRules });

  const response = await requestCancellation(company.agent, await createSoldTicket(company), {
    feeWaiverReason: 'Illness',
  });

  expect(response.status).toBe(403);
});
