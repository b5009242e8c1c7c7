import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { advanceClock, runJobs } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { startQrSale } from '@bus/test/factories/charges';
import {
  cancelTicket,
  createBooking,
  createPendingCharge,
  createSoldTicket,
  getSeat,
  getTicket,
  requestPayout,
  requestSale,
} from '@bus/test/factories/tickets';
import {
  enablePaymentGateway,
  listCharges,
  sendGatewayCallback,
  setChargeStatus,
  setGatewayMode,
} from '@bus/test/payment-gateway';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';
import { listTicketLedgerEntries, sumTicketLedger } from '@bus/test/server/ticket-ledger';

const server = setUpTestServer();
const OVERPAYMENT_REFUND = { kind: 'overpayment', status: 'due', amountCents: 50_000, feeCents: 0 };
const WITHOUT_CALLBACK = { shouldSendCallback: false };

async function runJobsAfter(minutes) {
  await advanceClock({ minutes });
  await runJobs();
}

test('a charge paid at minute 12 completes the sale', async () => {
  const { company, ticket, payment } = await startQrSale();
  await runJobsAfter(12);

  await setChargeStatus(company, payment.id, 'paid');

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'sold',
    payments: [{ status: 'paid' }],
  });
  expect(await listTicketLedgerEntries(server, ticket)).toMatchObject([
    { type: 'sale', method: 'qr', isGatewayCharge: true, amountCents: 50_000, userId: company.agent.user.id },
    { type: 'commission', amountCents: 2500 },
  ]);
});

test('a charge unpaid for 15 minutes expires, releases the hold and is cancelled at the gateway', async () => {
  const { company, trip, ticket } = await startQrSale();

  await runJobsAfter(15);

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'cancelled',
    payments: [{ status: 'expired' }],
  });
  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ status: 'free' });
  expect(await listCharges(company)).toMatchObject([{ status: 'cancelled' }]);
});

test('a booking keeps its seat when its charge expires', async () => {
  const { company, ticket } = await startQrSale({ createTicket: createBooking });

  await runJobsAfter(15);

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'booked',
    payments: [{ status: 'expired' }],
  });
});

test('the status query before expiry finds a payment whose callback was lost', async () => {
  const { company, ticket, payment } = await startQrSale();
  await setChargeStatus(company, payment.id, 'paid', WITHOUT_CALLBACK);

  await runJobsAfter(15.5);

  expect(await getTicket(company.agent, ticket)).toMatchObject({ status: 'sold', refunds: [] });
});

test('a charge paid after expiry is an overpayment with a full refund due', async () => {
  const { company, ticket, payment } = await startQrSale();
  await runJobsAfter(15);

  await setChargeStatus(company, payment.id, 'paid');

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'cancelled',
    refunds: [OVERPAYMENT_REFUND],
  });
  expect(await listTicketLedgerEntries(server, ticket)).toMatchObject([
    { type: 'overpayment', amountCents: 50_000 },
  ]);
});

test('a paid charge does not take back a seat that another ticket claimed', async () => {
  const { company, trip, ticket, payment } = await startQrSale();
  await advanceClock({ minutes: 15 });
  const otherTicket = await createSoldTicket(company, { trip });

  await setChargeStatus(company, payment.id, 'paid');

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'cancelled',
    refunds: [OVERPAYMENT_REFUND],
  });
  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ ticketId: otherTicket.id });
});

test('a charge paid after departure is an overpayment', async () => {
  const { company, ticket, payment } = await startQrSale({ hoursUntilDeparture: 0.1 });
  await advanceClock({ minutes: 7 });

  await setChargeStatus(company, payment.id, 'paid');

  expect(await getTicket(company.agent, ticket)).toMatchObject({ refunds: [OVERPAYMENT_REFUND] });
});

test('a charge paid after the agent switched to cash is an overpayment', async () => {
  const { company, ticket, payment } = await startQrSale();
  await requestSale(company.agent, ticket);

  await setChargeStatus(company, payment.id, 'paid');

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'sold',
    refunds: [OVERPAYMENT_REFUND],
  });
  expect(await sumTicketLedger(server, ticket, 'sale')).toBe(50_000);
});

test('cancelling a charge finds a payment that came first, and notifies the agent and supervisors', async () => {
  const { company, ticket, payment } = await startQrSale();
  await setChargeStatus(company, payment.id, 'paid', WITHOUT_CALLBACK);
  await requestSale(company.agent, ticket);

  await runJobs();

  for (const client of [company.agent, company.supervisor]) {
    expect(await readBody(client.get('/v1/notifications'))).toMatchObject({
      items: [{ kind: 'late_payment' }],
    });
  }
});

test("refunding an overpayment ignores the refund limit and leaves the ticket's figures alone", async () => {
  const { company, ticket, payment } = await startQrSale({ agent: { refundLimitCents: 0 } });
  await requestSale(company.agent, ticket);
  await setChargeStatus(company, payment.id, 'paid');
  const { refunds } = await getTicket(company.agent, ticket);

  await readBody(requestPayout(company.agent, refunds[0], { method: 'qr', reference: 'R1' }));

  expect(await getTicket(company.agent, ticket)).toMatchObject({ status: 'sold' });
  expect((await listTicketLedgerEntries(server, ticket)).slice(2)).toMatchObject([
    { type: 'overpayment', amountCents: 50_000 },
    { type: 'overpayment', amountCents: -50_000 },
  ]);
});

test('cancelling a booking cancels its charge', async () => {
  const { company, ticket } = await startQrSale({ createTicket: createBooking });

  await cancelTicket(company.agent, ticket);
  await runJobs();

  expect(await listCharges(company)).toMatchObject([{ status: 'cancelled' }]);
});

test('paying a replaced code completes the sale and cancels the newer charge', async () => {
  const { company, ticket, payment } = await startQrSale();
  await createPendingCharge(company.agent, ticket);

  await setChargeStatus(company, payment.id, 'paid');

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'sold',
    payments: [{ status: 'paid' }, { status: 'expired' }],
  });
});

test('a payment of another amount sells nothing and is owed back', async () => {
  const { company, ticket, payment } = await startQrSale();

  await setChargeStatus(company, payment.id, 'paid', { amountCents: 100 });

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'held',
    refunds: [{ ...OVERPAYMENT_REFUND, amountCents: 100 }],
  });
});

test('a payment in another currency fails the charge', async () => {
  const { company, ticket, payment } = await startQrSale();

  await setChargeStatus(company, payment.id, 'paid', { currency: 'INR' });

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'held',
    payments: [{ status: 'failed' }],
  });
});

test('a repeated callback records one sale', async () => {
  const { company, ticket, payment } = await startQrSale();
  await setChargeStatus(company, payment.id, 'paid', WITHOUT_CALLBACK);

  const statuses = await Promise.all([1, 2, 3].map(() => sendGatewayCallback(company, payment.id)));

  expect(statuses).toEqual([200, 200, 200]);
  expect(await listTicketLedgerEntries(server, ticket)).toMatchObject([
    { type: 'sale' },
    { type: 'commission' },
  ]);
});

test('an out-of-order expiry callback does not undo a paid sale', async () => {
  const { company, ticket, payment } = await startQrSale();
  await setChargeStatus(company, payment.id, 'paid');

  await setChargeStatus(company, payment.id, 'expired');

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'sold',
    payments: [{ status: 'paid' }],
  });
});

test('a wrongly signed callback is refused and changes nothing', async () => {
  const { company, ticket, payment } = await startQrSale();
  await setChargeStatus(company, payment.id, 'paid', WITHOUT_CALLBACK);

  const status = await sendGatewayCallback(company, payment.id, { isSignatureValid: false });

  expect(status).toBe(401);
  expect(await getTicket(company.agent, ticket)).toMatchObject({ status: 'held' });
});

test("another company's callback changes nothing", async () => {
  const { company, ticket, payment } = await startQrSale();
  const otherCompany = await createTestCompany();
  await enablePaymentGateway(otherCompany);
  const [charge] = await listCharges(company);
  server.paymentGateways.get(otherCompany.code).charges.set(payment.id, { ...charge, status: 'paid' });

  await sendGatewayCallback(otherCompany, payment.id);

  expect(await getTicket(company.agent, ticket)).toMatchObject({ status: 'held' });
});

test('a callback whose payment id is not a UUID is acknowledged', async () => {
  const { company } = await startQrSale();

  expect(await sendGatewayCallback(company, 'not-a-uuid')).toBe(200);
});

test('a late callback whose status query times out is retried by a job', async () => {
  const { company, ticket, payment } = await startQrSale();
  await runJobsAfter(15);
  await setGatewayMode(company, 'timeout');
  await setChargeStatus(company, payment.id, 'paid');
  await setGatewayMode(company, 'normal');

  await runJobs();

  expect(await getTicket(company.agent, ticket)).toMatchObject({ refunds: [OVERPAYMENT_REFUND] });
});
