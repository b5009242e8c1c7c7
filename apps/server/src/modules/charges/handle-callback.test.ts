import { expect, test } from 'vitest';
import { runJobs } from '@bus/test/clock';
import { createTestCompany } from '@bus/test/factories/companies';
import { OVERPAYMENT_REFUND, runJobsAfter, startQrSale, WITHOUT_CALLBACK } from '@bus/test/factories/charges';
import { getTicket } from '@bus/test/factories/tickets';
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
