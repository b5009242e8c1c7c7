import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { advanceClock } from '@bus/test/clock';
import { createSignedInUser, createTestCompany } from '@bus/test/factories/companies';
import {
  cancelTicket,
  createBooking,
  createSoldTicket,
  getTicket,
  refundTicket,
  requestPayout,
  requestRefund,
} from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { listTicketLedgerEntries, sumTicketLedger } from '@bus/test/server/ticket-ledger';

const server = setUpTestServer();
const cancelRules = [{ minHoursBeforeDeparture: 24, feePercent: 10 }];
const CARD_PAYMENT = { method: 'card', reference: '004217' };

test('a refund deducts the fee of the matching cancel rule', async () => {
  const company = await createTestCompany({ cancelRules });
  const ticket = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });

  const { refunds } = await refundTicket(company.agent, ticket);

  expect(refunds).toMatchObject([{ status: 'paid', amountCents: 90_000, feeCents: 10_000 }]);
});

test('a refund of every seat marks the ticket and its payment refunded', async () => {
  const company = await createTestCompany();

  const ticket = await refundTicket(company.agent, await createSoldTicket(company));

  expect(ticket).toMatchObject({ status: 'refunded', payments: [{ status: 'refunded' }] });
});

test('a ticket whose refunds are paid is refunded when its last seat is cancelled at a 100% fee', async () => {
  const company = await createTestCompany({ cancelRules });
  const ticket = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'], hoursUntilDeparture: 25 });
  await refundTicket(company.agent, ticket, { seatNumbers: ['A1'] });
  await advanceClock({ hours: 2 });

  const { status } = await cancelTicket(company.agent, ticket);

  expect(status).toBe('refunded');
});

test('a refund is a ledger entry of the user who pays it', async () => {
  const company = await createTestCompany({ cancelRules });
  const payer = await createSignedInUser(company);
  const ticket = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });

  await refundTicket(payer, ticket);

  expect(await listTicketLedgerEntries(server, ticket)).toContainEqual(
    expect.objectContaining({
      type: 'refund',
      userId: payer.user.id,
      amountCents: -90_000,
      method: 'cash',
      seatCount: -2,
      paymentId: ticket.payments[0].id,
    }),
  );
});

test('two simultaneous refunds of one ticket pay once', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company);

  const responses = await Promise.all([
    requestRefund(company.agent, ticket),
    requestRefund(company.supervisor, ticket),
  ]);

  expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  expect(await sumTicketLedger(server, ticket, 'refund')).toBe(-50_000);
});

test('refunding a cancelled ticket pays the amount that was fixed at the cancellation', async () => {
  const company = await createTestCompany({ cancelRules });
  const ticket = await createSoldTicket(company, { hoursUntilDeparture: 25 });
  await cancelTicket(company.agent, ticket);
  await advanceClock({ hours: 2 });

  const refundedTicket = await refundTicket(company.agent, ticket);

  expect(refundedTicket).toMatchObject({ status: 'refunded', refunds: [{ amountCents: 45_000 }] });
});

test('refunding a seat that is already cancelled leaves the other seat sold', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { seatNumbers: ['A1', 'A2'] });
  await cancelTicket(company.agent, ticket, { seatNumbers: ['A1'] });

  const updatedTicket = await refundTicket(company.agent, ticket, { seatNumbers: ['A1'] });

  expect(updatedTicket).toMatchObject({ status: 'sold', seatNumbers: ['A2'], refunds: [{ status: 'paid' }] });
});

test('a booking cannot be refunded', async () => {
  const company = await createTestCompany();

  const response = await requestRefund(company.agent, await createBooking(company));

  expect(response.body.code).toBe('INVALID_TICKET_STATUS');
});

test('refunding a fare of 0 cancels the ticket without a refund', async () => {
  const company = await createTestCompany({ fareCents: 0, agent: { refundLimitCents: 0 } });

  const ticket = await refundTicket(company.agent, await createSoldTicket(company));

  expect(ticket).toMatchObject({ status: 'cancelled', refunds: [] });
});

test.each([
  [{ method: 'card' }, 'VALIDATION_FAILED'],
  [{ method: 'cash' }, 'REFUND_APPROVAL_REQUIRED'],
  [{ method: 'qr', reference: 'R1' }, 'REFUND_METHOD_MISMATCH'],
])("an agent's refund %j of a card payment is refused with %s", async (payout, expectedCode) => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { payment: CARD_PAYMENT });

  const response = await requestRefund(company.agent, ticket, payout);

  expect(response.body.code).toBe(expectedCode);
  expect(await getTicket(company.agent, ticket)).toEqual(ticket);
});

test('a card payment is refunded to the card with a reference', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { payment: CARD_PAYMENT });

  const { refunds } = await refundTicket(company.agent, ticket, { method: 'card', reference: 'R1' });

  expect(refunds).toMatchObject([{ status: 'paid', paidMethod: 'card', reference: 'R1' }]);
});

test('a supervisor can refund a card payment in cash', async () => {
  const company = await createTestCompany();
  const ticket = await createSoldTicket(company, { payment: CARD_PAYMENT });

  const { refunds } = await refundTicket(company.supervisor, ticket);

  expect(refunds).toMatchObject([{ status: 'paid', method: 'card', paidMethod: 'cash' }]);
});

test('a refund that is due can be paid after departure', async () => {
  const company = await createTestCompany();
  const ticket = await cancelTicket(
    company.agent,
    await createSoldTicket(company, { hoursUntilDeparture: 1 }),
  );
  await advanceClock({ hours: 2 });

  await readBody(requestPayout(company.agent, ticket.refunds[0]));

  expect(await getTicket(company.agent, ticket)).toMatchObject({ status: 'refunded' });
});

test('two simultaneous payouts of one refund pay once', async () => {
  const company = await createTestCompany();
  const ticket = await cancelTicket(company.agent, await createSoldTicket(company));

  const responses = await Promise.all(
    [company.agent, company.supervisor].map((client) => requestPayout(client, ticket.refunds[0])),
  );

  expect(responses.map((response) => response.body.code)).toContain('REFUND_ALREADY_PAID');
  expect(await sumTicketLedger(server, ticket, 'refund')).toBe(-50_000);
});
