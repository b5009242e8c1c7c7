import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { createTestCompany } from '@bus/test/factories/companies';
import {
  cancelTicket,
  createSoldTicket,
  createTripWithFare,
  getTicket,
  refundTicket,
  requestPayout,
  rescheduleTicket,
} from '@bus/test/factories/tickets';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { sumTicketLedger } from '@bus/test/server/ticket-ledger';
import { sumAmountCents } from '../payments/refund-rules';

const server = setUpTestServer();
const RUN_OPTIONS = { seed: 20270109, numRuns: 20, endOnFailure: true };
const TEST_TIMEOUT_MS = 180_000;
const SEAT_NUMBERS = ['A1', 'A2', 'A3', 'A4'];

const fareCentsArbitrary = fc.integer({ min: 10, max: 300_000 });
const methodArbitrary = fc.constantFrom('cash', 'card', 'qr');
const scenarioArbitrary = fc.record({
  fareCents: fareCentsArbitrary,
  method: methodArbitrary,
  // At most 90%, so that every seat has a refund above 0.
  feePercent: fc.integer({ min: 0, max: 9000 }).map((basisPoints) => basisPoints / 100),
  commissionRate: fc.integer({ min: 0, max: 2000 }).map((basisPoints) => basisPoints / 10_000),
  seatActions: fc.array(fc.constantFrom('cancel', 'refund'), {
    minLength: 1,
    maxLength: SEAT_NUMBERS.length,
  }),
  reschedule: fc.record({
    beforeActionIndex: fc.nat(2),
    fareCents: fareCentsArbitrary,
    method: methodArbitrary,
  }),
});

async function payDueRefunds(client, ticket) {
  const { refunds } = await getTicket(client, ticket);
  for (const refund of refunds.filter(({ status }) => status === 'due').reverse()) {
    await readBody(requestPayout(client, refund, { method: refund.method, reference: 'REFUND' }));
  }
  return getTicket(client, ticket);
}

/** Sells a ticket and gives up its seats one by one, then pays every refund. Returns it with its replacement, if any. */
async function runScenario({ fareCents, method, feePercent, commissionRate, seatActions, reschedule }) {
  const cancelRules = [{ minHoursBeforeDeparture: 0, feePercent }];
  const company = await createTestCompany({ fareCents, cancelRules, agent: { commissionRate } });
  let ticket = await createSoldTicket(company, {
    seatNumbers: SEAT_NUMBERS.slice(0, seatActions.length),
    payment: { method, reference: 'SALE' },
  });
  const tickets = [ticket];

  for (const [index, action] of seatActions.entries()) {
    if (index === reschedule.beforeActionIndex) {
      const trip = await createTripWithFare(company, reschedule.fareCents);
      ticket = await rescheduleTicket(company, ticket, {
        trip,
        payment: { method: reschedule.method, reference: 'DIFFERENCE' },
      });
      tickets.push(ticket);
    }
    const applyAction = action === 'cancel' ? cancelTicket : refundTicket;
    ticket = await applyAction(company.supervisor, ticket, { seatNumbers: [ticket.seatNumbers[0]] });
  }
  return Promise.all(tickets.map((issuedTicket) => payDueRefunds(company.supervisor, issuedTicket)));
}

test(
  'refunds plus fees add up to the payments, and never exceed them',
  { timeout: TEST_TIMEOUT_MS },
  async () => {
    const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
      const tickets = await runScenario(scenario);

      const refunds = tickets.flatMap((ticket) => ticket.refunds);
      const feesCents = refunds.reduce((totalCents, refund) => totalCents + refund.feeCents, 0);
      expect(sumAmountCents(refunds) + feesCents).toBe(
        sumAmountCents(tickets.flatMap((ticket) => ticket.payments)),
      );
    });

    await fc.assert(property, RUN_OPTIONS);
  },
);

test('commission on a fully refunded ticket is exactly 0', { timeout: TEST_TIMEOUT_MS }, async () => {
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const tickets = await runScenario(scenario);

    expect(tickets.at(-1).status).toBe('refunded');
    for (const ticket of tickets) expect(await sumTicketLedger(server, ticket, 'commission')).toBe(0);
  });

  await fc.assert(property, RUN_OPTIONS);
});
