import { createHmac } from 'node:crypto';
import { inspect } from 'node:util';
import { startLoopbackServer } from '@bus/test/server/start-loopback-server';
import { describe, expect, test } from 'vitest';
import { GatewayRefusalError, GatewayUnavailableError } from '../services/payment-gateway';
import { createHttpPaymentGateway } from './http-payment-gateway';

const SECRET = '0123456789abcdef0123456789abcdef';
const NOW_SECONDS = 1_800_000_000;
const PAYMENT_ID = '01a3185c-5000-7000-8000-000000000001';
const EXPIRES_AT = '2027-01-15T08:15:00.000Z';
const REQUEST = {
  paymentId: PAYMENT_ID,
  amountCents: 100_000,
  currency: 'BDT',
  expiresAt: new Date(EXPIRES_AT),
};
const LOOKUP = { paymentId: PAYMENT_ID, reference: null, createdAt: new Date(NOW_SECONDS * 1000) };
const CHARGE = {
  status: 'pending',
  amountCents: 100_000,
  currency: 'BDT',
  reference: 'TX-1',
  qrText: '000201',
};

function signText(text, secret = SECRET) {
  return createHmac('sha256', secret).update(text).digest('hex');
}

function createGateway(url = 'http://127.0.0.1', timeoutMs = 30_000) {
  return createHttpPaymentGateway(
    { url, secret: SECRET, timeoutMs },
    { now: () => new Date(NOW_SECONDS * 1000) },
  );
}

function buildSignedResponse(requestSignature, status, payload) {
  const body = JSON.stringify(payload);
  const signature = signText(`response\n${requestSignature}\n${status}\n${body}`);
  return { status, body, headers: { 'x-gateway-signature': signature } };
}

async function startBankService(status, payload = {}) {
  const server = await startLoopbackServer(({ headers }) =>
    buildSignedResponse(headers['x-gateway-signature'], status, payload),
  );
  return { requests: server.requests, gateway: createGateway(`${server.url}/qr/`) };
}

describe('requests', () => {
  test('createQrCharge puts the charge under the payment id', async () => {
    const { gateway, requests } = await startBankService(201, CHARGE);

    const charge = await gateway.createQrCharge(REQUEST);

    expect(charge).toEqual(CHARGE);
    expect(`${requests[0].method} ${requests[0].url.pathname}`).toBe(`PUT /qr/charges/${PAYMENT_ID}`);
    expect(JSON.parse(requests[0].body)).toEqual({
      amountCents: 100_000,
      currency: 'BDT',
      expiresAt: EXPIRES_AT,
    });
  });

  test('the signature covers the timestamp, method, path and body', async () => {
    const { gateway, requests } = await startBankService(201, CHARGE);

    await gateway.createQrCharge(REQUEST);

    expect(requests[0].headers).toMatchObject({
      'x-gateway-timestamp': '1800000000',
      'x-gateway-signature': signText(
        `request\n1800000000\nPUT\n/charges/${PAYMENT_ID}\n${requests[0].body}`,
      ),
    });
  });

  test('chargeScannedCode sends the code in the body', async () => {
    const { gateway, requests } = await startBankService(201, {
      ...CHARGE,
      status: 'paid',
      qrText: undefined,
    });

    const charge = await gateway.chargeScannedCode(REQUEST, 'hQVDUFYwMQ==');

    expect(charge).toMatchObject({ status: 'paid', qrText: null });
    expect(JSON.parse(requests[0].body).scannedCode).toBe('hQVDUFYwMQ==');
  });

  test.each([
    ['getStatus', `GET /qr/charges/${PAYMENT_ID}`],
    ['cancelCharge', `POST /qr/charges/${PAYMENT_ID}/cancel`],
  ])('%s needs no reference', async (methodName, expectedRequestLine) => {
    const { gateway, requests } = await startBankService(200, CHARGE);

    expect(await gateway[methodName](LOOKUP)).toEqual(CHARGE);
    expect(`${requests[0].method} ${requests[0].url.pathname}`).toBe(expectedRequestLine);
  });

  test.each(['getStatus', 'cancelCharge'])('%s returns null for a signed 404', async (methodName) => {
    const { gateway } = await startBankService(404);

    expect(await gateway[methodName](LOOKUP)).toBeNull();
  });
});

describe('failures', () => {
  test('a signed 422 is a refusal', async () => {
    const { gateway } = await startBankService(422);

    await expect(gateway.createQrCharge(REQUEST)).rejects.toThrow(GatewayRefusalError);
  });

  test.each([200, 422, 500])('the error for status %i does not quote the scanned code', async (status) => {
    const { gateway } = await startBankService(status, { status: 'hQVDUFYwMQ==' });

    const error = await gateway.chargeScannedCode(REQUEST, 'hQVDUFYwMQ==').catch((cause) => cause);

    expect(error).toBeInstanceOf(Error);
    expect(inspect(error)).not.toContain('hQVDUFY');
  });

  test.each([
    ['a server error', 503, CHARGE],
    ['a fractional amount', 200, { ...CHARGE, amountCents: 1000.5 }],
    ['an unknown status', 200, { ...CHARGE, status: 'settled' }],
  ])('%s counts as unavailable', async (_description, status, payload) => {
    const { gateway } = await startBankService(status, payload);

    await expect(gateway.createQrCharge(REQUEST)).rejects.toThrow(GatewayUnavailableError);
  });

  test.each([
    ['an unsigned 404', { status: 404, body: 'Not Found' }],
    ['a response signed for another request', buildSignedResponse(signText('other'), 200, CHARGE)],
  ])('%s counts as unavailable', async (_description, response) => {
    const server = await startLoopbackServer(() => response);

    await expect(createGateway(server.url).getStatus(LOOKUP)).rejects.toThrow(GatewayUnavailableError);
  });

  test('a redirect is not followed', async () => {
    const server = await startLoopbackServer(() => ({ status: 307, headers: { location: '/moved' } }));

    await expect(createGateway(server.url).createQrCharge(REQUEST)).rejects.toThrow(GatewayUnavailableError);
    expect(server.requests).toHaveLength(1);
  });

  test('a timeout counts as unavailable', async () => {
    const server = await startLoopbackServer(() => undefined);

    await expect(createGateway(server.url, 50).getStatus(LOOKUP)).rejects.toThrow(GatewayUnavailableError);
  });
});

describe('callbacks', () => {
  function buildCallback({ body = `{"paymentId":"${PAYMENT_ID}"}`, timestamp = NOW_SECONDS, secret } = {}) {
    const headers = {
      'x-gateway-timestamp': String(timestamp),
      'x-gateway-signature': signText(`callback\n${timestamp}\n${body}`, secret),
    };
    return { rawBody: Buffer.from(body), headers };
  }

  test('a signed callback names its payment', () => {
    expect(createGateway().verifyCallback(buildCallback())).toEqual({
      isAuthentic: true,
      paymentId: PAYMENT_ID,
    });
  });

  test('a signed callback that is not JSON names no payment', () => {
    const verification = createGateway().verifyCallback(buildCallback({ body: 'ping' }));

    expect(verification).toEqual({ isAuthentic: true, paymentId: null });
  });

  test.each([
    ['another secret', buildCallback({ secret: 'another-secret' })],
    ['a changed body', { ...buildCallback(), rawBody: Buffer.from('{"paymentId":"other"}') }],
    ['a timestamp over 5 minutes old', buildCallback({ timestamp: NOW_SECONDS - 301 })],
    ['a timestamp that is not a number', buildCallback({ timestamp: 'now' })],
    ['no headers', { ...buildCallback(), headers: {} }],
    [
      'a non-ASCII signature',
      { ...buildCallback(), headers: { ...buildCallback().headers, 'x-gateway-signature': 'é'.repeat(64) } },
    ],
  ])('a callback with %s is not authentic', (_description, callback) => {
    expect(createGateway().verifyCallback(callback)).toEqual({ isAuthentic: false });
  });
});
