import { startLoopbackServer } from '@bus/test/server/start-loopback-server';
import Stripe from 'stripe';
import { describe, expect, test } from 'vitest';
import { GatewayRefusalError, GatewayUnavailableError } from '../services/payment-gateway';
import { createStripePaymentGateway } from './stripe-payment-gateway';

const OPTIONS = { webhookSecret: 'whsec_test', billingEmail: 'office@example.com' };
const PAYMENT_ID = '01a3185c-5000-7000-8000-000000000001';
const REQUEST = {
  paymentId: PAYMENT_ID,
  amountCents: 3500,
  currency: 'SGD',
  expiresAt: new Date(1_800_000_900_000),
};
const LOOKUP = { paymentId: PAYMENT_ID, reference: 'pi_1', createdAt: new Date(1_800_000_000_000) };
const LOOKUP_WITHOUT_REFERENCE = { ...LOOKUP, reference: null };

function buildIntent(fields) {
  return {
    id: 'pi_1',
    object: 'payment_intent',
    status: 'requires_action',
    amount: 3500,
    amount_received: 0,
    currency: 'sgd',
    metadata: { payment_id: PAYMENT_ID },
    last_payment_error: null,
    next_action: null,
    ...fields,
  };
}

function buildIntentResponse(fields) {
  return { body: JSON.stringify(buildIntent(fields)) };
}

function buildListResponse(intents, hasMore = false) {
  return { body: JSON.stringify({ object: 'list', data: intents, has_more: hasMore }) };
}

function buildErrorResponse(status, type, code) {
  return { status, body: JSON.stringify({ error: { type, code, message: 'The request failed.' } }) };
}

/** Answers the SDK's requests with `responses` in order, and leaves further requests unanswered. */
async function startStripeServer(responses, timeout = 30_000) {
  const { port, requests } = await startLoopbackServer(() => responses.shift());
  const config = {
    host: '127.0.0.1',
    port,
    protocol: 'http',
    timeout,
    maxNetworkRetries: 0,
    telemetry: false,
  };
  return { requests, gateway: createStripePaymentGateway(new Stripe('sk_test_key', config), OPTIONS) };
}

function parseForm(request) {
  return Object.fromEntries(new URLSearchParams(request.body));
}

describe('createQrCharge', () => {
  test('confirms a PaymentIntent that is keyed by the payment id', async () => {
    const { gateway, requests } = await startStripeServer([buildIntentResponse()]);

    await gateway.createQrCharge(REQUEST);

    expect(requests[0].headers['idempotency-key']).toBe(PAYMENT_ID);
    expect(parseForm(requests[0])).toEqual({
      amount: '3500',
      currency: 'sgd',
      confirm: 'true',
      'allowed_payment_method_types[0]': 'paynow',
      'payment_method_data[type]': 'paynow',
      'payment_method_data[billing_details][email]': 'office@example.com',
      'metadata[payment_id]': PAYMENT_ID,
    });
  });

  test.each([
    ['SGD', 'paynow'],
    ['THB', 'promptpay'],
    ['BRL', 'pix'],
  ])('%s gets a %s code', async (currency, method) => {
    const nextAction = { [`${method}_display_qr_code`]: { data: '000201' } };
    const { gateway, requests } = await startStripeServer([
      buildIntentResponse({ currency: currency.toLowerCase(), next_action: nextAction }),
    ]);

    const charge = await gateway.createQrCharge({ ...REQUEST, currency });

    expect(parseForm(requests[0])['payment_method_data[type]']).toBe(method);
    expect(charge).toEqual({
      status: 'pending',
      amountCents: 3500,
      currency,
      reference: 'pi_1',
      qrText: '000201',
    });
  });

  test('a Pix code expires with its payment', async () => {
    const { gateway, requests } = await startStripeServer([buildIntentResponse()]);

    await gateway.createQrCharge({ ...REQUEST, currency: 'BRL' });

    expect(parseForm(requests[0])['payment_method_options[pix][expires_at]']).toBe('1800000900');
  });

  test('refuses a currency without a QR method, and sends nothing', async () => {
    const { gateway, requests } = await startStripeServer([]);

    await expect(gateway.createQrCharge({ ...REQUEST, currency: 'BDT' })).rejects.toThrow(
      GatewayRefusalError,
    );
    expect(requests).toEqual([]);
  });

  test.each([
    [400, 'invalid_request_error', GatewayRefusalError],
    [401, 'invalid_request_error', GatewayRefusalError],
    [402, 'card_error', GatewayRefusalError],
    [400, 'idempotency_error', GatewayUnavailableError],
    [409, 'idempotency_error', GatewayUnavailableError],
    [429, 'invalid_request_error', GatewayUnavailableError],
    [500, 'api_error', GatewayUnavailableError],
  ])('maps status %i with type %s', async (status, type, expectedErrorClass) => {
    const { gateway } = await startStripeServer([buildErrorResponse(status, type)]);

    await expect(gateway.createQrCharge(REQUEST)).rejects.toThrow(expectedErrorClass);
  });

  test('a timeout counts as unavailable', async () => {
    const { gateway } = await startStripeServer([], 50);

    await expect(gateway.createQrCharge(REQUEST)).rejects.toThrow(GatewayUnavailableError);
  });
});

describe('getStatus', () => {
  test.each([
    ['processing', undefined, 'pending'],
    ['succeeded', undefined, 'paid'],
    ['canceled', undefined, 'cancelled'],
    ['requires_payment_method', 'payment_intent_payment_attempt_failed', 'failed'],
    ['requires_payment_method', 'payment_intent_payment_attempt_expired', 'expired'],
  ])('%s with error code %s is %s', async (status, code, expectedStatus) => {
    const { gateway } = await startStripeServer([
      buildIntentResponse({ status, last_payment_error: code && { code } }),
    ]);

    expect((await gateway.getStatus(LOOKUP)).status).toBe(expectedStatus);
  });

  test('a paid charge has the amount received', async () => {
    const { gateway } = await startStripeServer([
      buildIntentResponse({ status: 'succeeded', amount_received: 3000 }),
    ]);

    expect((await gateway.getStatus(LOOKUP)).amountCents).toBe(3000);
  });

  test('without a reference it pages through the PaymentIntents created around the payment', async () => {
    const { gateway, requests } = await startStripeServer([
      buildListResponse([buildIntent({ id: 'pi_other', metadata: {} })], true),
      buildListResponse([buildIntent()]),
    ]);

    const charge = await gateway.getStatus(LOOKUP_WITHOUT_REFERENCE);

    expect(charge.reference).toBe('pi_1');
    expect(Object.fromEntries(requests[1].url.searchParams)).toEqual({
      'created[gte]': '1799999700',
      'created[lte]': '1800001200',
      limit: '100',
      starting_after: 'pi_other',
    });
  });

  test('returns null if no PaymentIntent names the payment', async () => {
    const { gateway } = await startStripeServer([buildListResponse([])]);

    expect(await gateway.getStatus(LOOKUP_WITHOUT_REFERENCE)).toBeNull();
  });

  test('a revoked API key counts as unavailable, because the charge may be paid', async () => {
    const { gateway } = await startStripeServer([buildErrorResponse(401, 'invalid_request_error')]);

    await expect(gateway.getStatus(LOOKUP)).rejects.toThrow(GatewayUnavailableError);
  });
});

describe('cancelCharge', () => {
  const stateError = buildErrorResponse(400, 'invalid_request_error', 'payment_intent_unexpected_state');

  test('cancels a charge whose creation response was lost', async () => {
    const { gateway, requests } = await startStripeServer([
      buildListResponse([buildIntent()]),
      buildIntentResponse({ status: 'canceled' }),
    ]);

    const charge = await gateway.cancelCharge(LOOKUP_WITHOUT_REFERENCE);

    expect(charge.status).toBe('cancelled');
    expect(requests[1].url.pathname).toBe('/v1/payment_intents/pi_1/cancel');
  });

  test('a second cancellation only reads the charge', async () => {
    const { gateway, requests } = await startStripeServer([buildIntentResponse({ status: 'canceled' })]);

    await gateway.cancelCharge(LOOKUP);

    expect(requests.map((request) => request.method)).toEqual(['GET']);
  });

  test('a charge that is paid during the cancellation stays paid', async () => {
    const paidResponse = buildIntentResponse({ status: 'succeeded' });
    const { gateway } = await startStripeServer([buildIntentResponse(), stateError, paidResponse]);

    expect((await gateway.cancelCharge(LOOKUP)).status).toBe('paid');
  });

  test('a charge that is still processing counts as unavailable, so that the caller tries again', async () => {
    const processingResponse = buildIntentResponse({ status: 'processing' });
    const { gateway } = await startStripeServer([processingResponse, stateError, processingResponse]);

    await expect(gateway.cancelCharge(LOOKUP)).rejects.toThrow(GatewayUnavailableError);
  });
});

describe('verifyCallback', () => {
  const gateway = createStripePaymentGateway(new Stripe('sk_test_key'), OPTIONS);

  function buildWebhook({ object = buildIntent(), secret = OPTIONS.webhookSecret, timestamp } = {}) {
    const payload = JSON.stringify({ object: 'event', data: { object } }, null, 2);
    const signature = Stripe.webhooks.generateTestHeaderString({ payload, secret, timestamp });
    return { rawBody: Buffer.from(payload), headers: { 'stripe-signature': signature } };
  }

  test('a signed PaymentIntent event names its payment', () => {
    expect(gateway.verifyCallback(buildWebhook())).toEqual({ isAuthentic: true, paymentId: PAYMENT_ID });
  });

  test.each([
    ['another object', { object: 'payout' }],
    ['a PaymentIntent of another system', buildIntent({ metadata: {} })],
  ])('an event about %s names no payment', (_description, object) => {
    expect(gateway.verifyCallback(buildWebhook({ object }))).toEqual({ isAuthentic: true, paymentId: null });
  });

  test.each([
    ['another secret', buildWebhook({ secret: 'whsec_other' })],
    ['an old timestamp', buildWebhook({ timestamp: 1 })],
    ['no signature', { ...buildWebhook(), headers: {} }],
  ])('an event with %s is not authentic', (_description, webhook) => {
    expect(gateway.verifyCallback(webhook)).toEqual({ isAuthentic: false });
  });
});
