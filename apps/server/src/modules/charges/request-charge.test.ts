import { expect, test } from 'vitest';
import { readBody } from '@bus/test/api-client';
import { advanceClock, runJobs } from '@bus/test/clock';
import { startQrSale } from '@bus/test/factories/charges';
import { createTestCompany } from '@bus/test/factories/companies';
import { markDeparted } from '@bus/test/factories/departures';
import { getSeat, getTicket, requestSale } from '@bus/test/factories/tickets';
import { listCharges, setChargeStatus, setGatewayMode } from '@bus/test/payment-gateway';
import { setUpTestServer } from '@bus/test/server/set-up-test-server';

const server = setUpTestServer();
const SCAN = { scannedCode: 'hQVDUFYwMQ' };

function requestCharge(client, payment, body) {
  return client.post(`/v1/payments/${payment.id}/charge`, body);
}

test('a charge has a QR code and extends the hold to its own expiry', async () => {
  const { company, ticket, payment } = await startQrSale();

  expect(payment).toMatchObject({
    status: 'pending',
    qrText: expect.any(String),
    expiresAt: '2027-01-09T09:56:00+06:00',
  });
  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'held',
    expiresAt: payment.expiresAt,
  });
});

test('a gateway timeout leaves the payment pending', async () => {
  const { payment } = await startQrSale({ gateway: { mode: 'timeout' } });

  expect(payment).toMatchObject({ status: 'pending', qrText: null, hasGatewayTimedOut: true });
});

test('a retry after a lost response creates no second charge', async () => {
  const { company, payment } = await startQrSale({ gateway: { mode: 'lost_response' } });
  await setGatewayMode(company, 'normal');

  const { qrText } = await readBody(requestCharge(company.agent, payment));

  expect(await listCharges(company)).toMatchObject([{ qrText }]);
});

test('a refusal fails the payment and keeps the hold', async () => {
  const { company, ticket } = await startQrSale({ gateway: { mode: 'refuse' } });

  expect(await getTicket(company.agent, ticket)).toMatchObject({
    status: 'held',
    payments: [{ status: 'failed' }],
  });
});

test('while the gateway is unreachable, an overdue charge stays pending but its seat is free', async () => {
  const { company, trip, ticket } = await startQrSale();
  await setGatewayMode(company, 'timeout');

  await advanceClock({ minutes: 15 });
  await runJobs();

  expect((await getTicket(company.agent, ticket)).payments).toMatchObject([{ status: 'pending' }]);
  expect(await getSeat(company.agent, trip, 'A1')).toMatchObject({ status: 'free' });
});

test('a poll settles a charge whose callback was lost', async () => {
  const { company, payment } = await startQrSale();
  await setChargeStatus(company, payment.id, 'paid', { shouldSendCallback: false });

  const response = await company.agent.post(`/v1/payments/${payment.id}/poll`);

  expect(response.body).toMatchObject({ status: 'paid', isOverpayment: false });
});

test('a scanned code sells the ticket and cancels the displayed code', async () => {
  const { company, ticket, payment } = await startQrSale();

  await requestCharge(company.agent, payment, SCAN);

  expect(await getTicket(company.agent, ticket)).toMatchObject({ status: 'sold' });
  expect(await listCharges(company)).toMatchObject([{ status: 'cancelled' }, { status: 'paid' }]);
});

test('a scanned code is not charged if the displayed code was already paid', async () => {
  const { company, payment } = await startQrSale();
  await setChargeStatus(company, payment.id, 'paid', { shouldSendCallback: false });

  const response = await requestCharge(company.agent, payment, SCAN);

  expect(response.body).toMatchObject({ id: payment.id, status: 'paid' });
  expect(await listCharges(company)).toHaveLength(1);
});

test('a scanned code gets a 400 if the gateway cannot charge one', async () => {
  const { company, payment } = await startQrSale({ gateway: { canChargeScannedCode: false } });

  const response = await requestCharge(company.agent, payment, SCAN);

  expect(response.body.details.fields).toMatchObject([{ field: 'scannedCode' }]);
});

test("another company's payment cannot be charged", async () => {
  const { payment } = await startQrSale();
  const { agent } = await createTestCompany();

  expect(await requestCharge(agent, payment)).toMatchObject({ status: 404 });
});

test('a scanned code is not charged after the coach has departed', async () => {
  const { company, trip, payment } = await startQrSale();
  await markDeparted(company, trip);

  const response = await requestCharge(company.agent, payment, SCAN);

  expect(response.body.code).toBe('TRIP_DEPARTED');
});

test('a charge that the gateway creates after its cancellation is cancelled again', async () => {
  const { company, ticket, payment } = await startQrSale({ gateway: { mode: 'timeout' } });
  await setGatewayMode(company, 'normal');
  const gateway = server.paymentGateways.get(company.code);
  const { createQrCharge } = gateway;
  gateway.createQrCharge = async (request) => {
    await requestSale(company.agent, ticket);
    await runJobs();
    return createQrCharge(request);
  };

  await requestCharge(company.agent, payment);
  await runJobs();

  expect(await listCharges(company)).toMatchObject([{ status: 'cancelled' }]);
});
