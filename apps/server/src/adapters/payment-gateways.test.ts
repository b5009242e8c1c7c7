import { expect, test } from 'vitest';
import { createPaymentGateways } from './payment-gateways';
import { systemClock } from './system-clock';

const HTTP_SETTINGS = {
  companyCode: 'MEGHNA',
  provider: 'http',
  url: 'https://bank.example/qr',
  secret: 's'.repeat(32),
};
const STRIPE_SETTINGS = {
  companyCode: 'MERLION',
  provider: 'stripe',
  secretKey: 'sk_test_key',
  webhookSecret: 'whsec_test',
  billingEmail: 'office@example.com',
};

function createGateways(gatewayList) {
  return createPaymentGateways({ PAYMENT_GATEWAYS: JSON.stringify(gatewayList) }, systemClock);
}

test('no company has a gateway by default', () => {
  expect(createPaymentGateways({}, systemClock).size).toBe(0);
});

test('each company gets the adapter of its provider', () => {
  const gateways = createGateways([HTTP_SETTINGS, STRIPE_SETTINGS]);

  expect(gateways.get('MEGHNA').chargeScannedCode).toBeDefined();
  expect(gateways.get('MERLION').chargeScannedCode).toBeUndefined();
});

test('a company code ignores letter case', () => {
  expect(createGateways([{ ...HTTP_SETTINGS, companyCode: 'meghna' }]).has('MEGHNA')).toBe(true);
});

test('a loopback address needs no TLS', () => {
  expect(createGateways([{ ...HTTP_SETTINGS, url: 'http://127.0.0.1:9000' }]).size).toBe(1);
});

test.each([
  ['PAYMENT_GATEWAYS.0.url', [{ ...HTTP_SETTINGS, url: 'http://bank.example/qr' }]],
  ['PAYMENT_GATEWAYS.0.secret', [{ ...HTTP_SETTINGS, secret: 'short' }]],
  ['PAYMENT_GATEWAYS.0.provider', [{ ...HTTP_SETTINGS, provider: 'other' }]],
  ['PAYMENT_GATEWAYS.1.secretKey', [HTTP_SETTINGS, { ...STRIPE_SETTINGS, secretKey: 'pk_test_key' }]],
  ['must not repeat a companyCode', [HTTP_SETTINGS, { ...STRIPE_SETTINGS, companyCode: 'meghna' }]],
])('an invalid list is reported as "%s"', (expectedMessage, gatewayList) => {
  expect(() => createGateways(gatewayList)).toThrow(expectedMessage);
});

test('malformed JSON is reported without its text', () => {
  expect(() =>
    createPaymentGateways({ PAYMENT_GATEWAYS: '[{"secretKey":sk_test_key}]' }, systemClock),
  ).toThrow(new Error('Invalid configuration. PAYMENT_GATEWAYS: must be valid JSON'));
});
