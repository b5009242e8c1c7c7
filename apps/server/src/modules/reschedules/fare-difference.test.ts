import { expect, test } from 'vitest';
import { createTestCompany } from '@bus/test/factories/companies';
import {
  createHold,
  createSoldTicket,
  createTripWithFare,
  getTicket,
  refundTicket,
  requestPayout,
  requestRefund,
  requestReschedule,
  rescheduleTicket,
} from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { listTicketLedgerEntries, sumTicketLedger } from '@bus/test/server/ticket-ledger';

const server = setUpTestServer();
const cancelRules = [{ minHoursBeforeDeparture: 0, feePercent: 10 }];

/** The agent sells one seat for 500.00 in cash, and the supervisor reschedules it to a trip at `newFareCents`. */
async function rescheduleToFare(newFareCents, { payment = { method: 'cash' }, agent } = {}) {
  const company = await createTestCompany({ fareCents: 50_000, cancelRules, agent });
  const oldTicket = await createSoldTicket(company);
  const trip = await createTripWithFare(company, newFareCents);
  const newTicket = await rescheduleTicket(company, oldTicket, { client: company.supervisor, trip, payment });
  return { company, oldTicket, newTicket };
}

async function findLedgerEntry(ticket, type) {
  return (await listTicketLedgerEntries(server, ticket)).find((entry) => entry.type === type);
}

test('a transfer pair moves the paid fare and its seats to the new trip', async () => {
  const { oldTicket, newTicket } = await rescheduleToFare(70_000);

  expect(await findLedgerEntry(oldTicket, 'transfer')).toMatchObject({
    tripId: oldTicket.tripId,
    amountCents: -50_000,
    seatCount: -1,
    method: null,
  });
  expect(await findLedgerEntry(newTicket, 'transfer')).toMatchObject({
    tripId: newTicket.tripId,
    amountCents: 50_000,
    seatCount: 1,
    method: null,
  });
});

test('a higher fare is a sale of the difference by the user who collects it', async () => {
  const { company, newTicket } = await rescheduleToFare(70_000);

  expect(await findLedgerEntry(newTicket, 'sale')).toMatchObject({
    amountCents: 20_000,
    seatCount: 0,
    userId: company.supervisor.user.id,
  });
});

test("a reschedule reverses the old ticket's commission", async () => {
  const { oldTicket } = await rescheduleToFare(70_000);

  expect(await sumTicketLedger(server, oldTicket, 'commission')).toBe(0);
});

test('the original seller earns the commission on the new fare', async () => {
  const { company, newTicket } = await rescheduleToFare(70_000);

  expect(await findLedgerEntry(newTicket, 'commission')).toMatchObject({
    amountCents: 3500,
    userId: company.agent.user.id,
  });
});

test('a lower fare creates a refund due with no fee, and takes no payment', async () => {
  const { newTicket } = await rescheduleToFare(35_000);

  expect(newTicket).toMatchObject({
    status: 'sold',
    payments: [],
    refunds: [{ kind: 'fare_difference', status: 'due', amountCents: 15_000, feeCents: 0 }],
  });
});

test.each([
  [{}, 'VALIDATION_FAILED'],
  [{ payment: { method: 'cash' }, expectedDifferenceCents: 0 }, 'QUOTE_CHANGED'],
])('a reschedule to a higher fare with %j is refused with %s', async (fields, expectedCode) => {
  const company = await createTestCompany();
  const hold = await createHold(company, { trip: await createTripWithFare(company, 70_000) });

  const response = await requestReschedule(company.agent, await createSoldTicket(company), hold, fields);

  expect(response.body.code).toBe(expectedCode);
});

test('two cash payments are refunded as one amount', async () => {
  const { company, newTicket } = await rescheduleToFare(70_000);

  const { refunds } = await refundTicket(company.agent, newTicket);

  expect(refunds).toMatchObject([{ status: 'paid', amountCents: 63_000, feeCents: 7000 }]);
});

test('a fare paid in cash and by card is refunded in one part for each method', async () => {
  const { company, newTicket } = await rescheduleToFare(70_000, {
    payment: { method: 'card', reference: '1' },
  });

  const ticket = await refundTicket(company.agent, newTicket);

  expect(ticket).toMatchObject({
    status: 'cancelled',
    refunds: [
      { method: 'cash', status: 'paid', amountCents: 50_000, feeCents: 7000 },
      { method: 'card', status: 'due', amountCents: 13_000, feeCents: 0 },
    ],
  });
});

test('a ticket is refunded once its last part is paid', async () => {
  const { company, newTicket } = await rescheduleToFare(70_000, {
    payment: { method: 'card', reference: '1' },
  });
  const { refunds } = await refundTicket(company.agent, newTicket);

  await requestPayout(company.agent, refunds[1], { method: 'card', reference: '2' });

  expect(await getTicket(company.agent, newTicket)).toMatchObject({ status: 'refunded' });
});

test('the refund limit counts the refunds of the replaced ticket', async () => {
  const company = await createTestCompany({ fareCents: 50_000, agent: { refundLimitCents: 50_000 } });
  const ticket = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });
  const newTicket = await rescheduleTicket(
    company,
    await refundTicket(company.agent, ticket, { seatNumbers: ['A1'] }),
  );

  const response = await requestRefund(company.agent, newTicket);

  expect(response.body.code).toBe('REFUND_APPROVAL_REQUIRED');
});
