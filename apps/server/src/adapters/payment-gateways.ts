import { companyCodeSchema, hasUniqueValues } from '@bus/contract';
import Stripe from 'stripe';
import { z } from 'zod';
import { parseSettings } from '../config';
import type { Clock } from '../services/clock';
import type { PaymentGateway } from '../services/payment-gateway';
import { createHttpPaymentGateway } from './http-payment-gateway';
import { createStripePaymentGateway } from './stripe-payment-gateway';

// Shorter than the app's 10-second request timeout, so that a slow gateway does not look like a lost connection.
const GATEWAY_TIMEOUT_MS = 7000;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

/** A request can hold a scanned code, and so a card number. It leaves the host only over TLS. */
function isSecureUrl(url: string): boolean {
  if (!URL.canParse(url)) return false;
  const { protocol, hostname } = new URL(url);
  return protocol === 'https:' || (protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(hostname));
}

const gatewaySettingsSchema = z.discriminatedUnion('provider', [
  z.strictObject({
    companyCode: companyCodeSchema,
    provider: z.literal('http'),
    url: z.string().refine(isSecureUrl, 'must be an https:// URL, or an http:// URL of a loopback address'),
    secret: z.string().min(32, 'must have at least 32 characters'),
  }),
  z.strictObject({
    companyCode: companyCodeSchema,
    provider: z.literal('stripe'),
    secretKey: z.string().regex(/^[sr]k_\w+$/, 'must be a secret (sk_) or restricted (rk_) API key'),
    webhookSecret: z.string().regex(/^whsec_\S+$/, 'must be a webhook signing secret (whsec_)'),
    billingEmail: z.email(),
  }),
]);

function parseJsonSetting(text: string, context: z.RefinementCtx): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The SyntaxError quotes the text, which holds secrets.
    context.addIssue('must be valid JSON');
    return z.NEVER;
  }
}

const gatewayListSchema = z
  .array(gatewaySettingsSchema)
  .refine(
    (gateways) => hasUniqueValues(gateways.map((gateway) => gateway.companyCode)),
    'must not repeat a companyCode',
  );

const environmentSchema = z.object({
  PAYMENT_GATEWAYS: z.string().default('[]').transform(parseJsonSetting).pipe(gatewayListSchema),
});

function createPaymentGateway(settings: z.infer<typeof gatewaySettingsSchema>, clock: Clock): PaymentGateway {
  if (settings.provider === 'http')
    return createHttpPaymentGateway({ ...settings, timeoutMs: GATEWAY_TIMEOUT_MS }, clock);
  // The app and the jobs repeat failed calls, so the SDK does not.
  const stripeConfig = { timeout: GATEWAY_TIMEOUT_MS, maxNetworkRetries: 0, telemetry: false };
  return createStripePaymentGateway(new Stripe(settings.secretKey, stripeConfig), settings);
}

/** Builds the gateway of each company that PAYMENT_GATEWAYS lists. Throws if a setting is invalid. */
export function createPaymentGateways(
  environment: NodeJS.ProcessEnv,
  clock: Clock,
): Map<string, PaymentGateway> {
  const gatewayList = parseSettings(environmentSchema, environment).PAYMENT_GATEWAYS;
  return new Map(
    gatewayList.map((settings) => [settings.companyCode, createPaymentGateway(settings, clock)]),
  );
}
