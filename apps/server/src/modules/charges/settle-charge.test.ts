import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { advanceClock, runJobs } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { runJobsAfter, startQrSale, WITHOUT_CALLBACK } from '@bus/test/factories/charges';
import { listNotifications } from '@bus/test/factories/notifications';
import {
  cancelTicket,
  createBooking,
  createHold,
  createPendingCharge,
  createSoldTicket,
  getSeat,
  getTicket,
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
import { listTicketLedgerEntries } from '@bus/test/server/ticket-ledger';

const server = setUpTestServer();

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

test('a charge unpaid for 15 minutes expires with its hold', async () => {
  const { company, trip, ticket } = await startQrSale();

  await runJobsAfter(15);

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'cancelled',
    payments: [{ status: 'expired' }],
  });
  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ status: 'free' });
});

test('an expired charge is cancelled at the gateway', async () => {
  const { company } = await startQrSale();

  await runJobsAfter(15);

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

test('a payment in another currency fails the charge', async () => {
  const { company, ticket, payment } = await startQrSale();

  await setChargeStatus(company, payment.id, 'paid', { currency: 'INR' });

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'held',
    payments: [{ status: 'failed' }],
  });
});

test.each(['agent', 'supervisor'])('a payment in another currency notifies the %s once', async (role) => {
  const { company, payment } = await startQrSale();

  await setChargeStatus(company, payment.id, 'paid', { currency: 'INR' });
  await sendGatewayCallback(company, payment.id);

  expect(await listNotifications(company[role])).toMatchObject([{ kind: 'wrong_currency_payment' }]);
});

test("the ticket's history has the reference of a payment in another currency", async () => {
  const { company, ticket, payment } = await startQrSale();

  await setChargeStatus(company, payment.id, 'paid', { currency: 'INR' });

  const { history } = await getTicket(company.agent, ticket);
  expect(history.at(-1)).toMatchObject({
    type: 'wrong_currency_paid',
    details: { reference: payment.reference },
  });
});

test('a paid charge whose reference the agent typed is not recorded a second time', async () => {
  const { company, ticket, payment } = await startQrSale({ gateway: { mode: 'lost_response' } });
  const [{ reference }] = await listCharges(company);
  await readBody(requestSale(company.agent, ticket, { payment: { method: 'qr', reference } }));
  await setGatewayMode(company, 'normal');

  const callbackStatus = await setChargeStatus(company, payment.id, 'paid');

  expect(callbackStatus).toBe(200);
  expect(await listTicketLedgerEntries(server, ticket)).toMatchObject([
    { type: 'sale' },
    { type: 'commission' },
  ]);
});

test('a charge completes its sale although an earlier typed reference equals its own', async () => {
  const company = await createTestCompany();
  await enablePaymentGateway(company);
  await createSoldTicket(company, { payment: { method: 'qr', reference: '1001' } });
  await advanceClock({ minutes: 1 });
  const ticket = await createHold(company);
  const payment = await createPendingCharge(company.agent, ticket);
  server.paymentGateways.get(company.code).charges.get(payment.id).reference = '1001';

  await setChargeStatus(company, payment.id, 'paid');

  expect(await getTicket(company.agent, ticket)).toMatchObject({ status: 'sold' });
});
