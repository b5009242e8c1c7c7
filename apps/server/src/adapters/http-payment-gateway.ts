import { createHmac, timingSafeEqual } from 'node:crypto';
import { amountCentsSchema, createTextSchema, SECOND_MS } from '@bus/contract';
import { z } from 'zod';
import type { Clock } from '../services/clock';
import {
  type CallbackVerification,
  type Charge,
  CHARGE_STATUSES,
  type ChargeRequest,
  type GatewayCallback,
  GatewayRefusalError,
  GatewayUnavailableError,
  type PaymentGateway,
} from '../services/payment-gateway';

const TIMESTAMP_HEADER = 'x-gateway-timestamp';
const SIGNATURE_HEADER = 'x-gateway-signature';
const CALLBACK_TOLERANCE_SECONDS = 300;

const chargeSchema = z.object({
  status: z.enum(CHARGE_STATUSES),
  amountCents: amountCentsSchema,
  currency: z.string().regex(/^[A-Z]{3}$/),
  reference: createTextSchema(1, 64),
  qrText: z.string().min(1).max(1000).nullable().default(null),
});
const callbackSchema = z.object({ paymentId: z.string() });

interface HttpGatewayOptions {
  url: string;
  secret: string;
  timeoutMs: number;
}

interface GatewayResponse {
  status: number;
  body: Buffer;
}

function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    return undefined;
  }
}

function isMatchingSignature(received: unknown, expected: string): boolean {
  if (typeof received !== 'string' || Buffer.byteLength(received) !== expected.length) return false;
  return timingSafeEqual(Buffer.from(received), Buffer.from(expected));
}

function parseCharge({ status, body }: GatewayResponse): Charge {
  if (status !== 200 && status !== 201)
    throw new GatewayUnavailableError(`Expected HTTP status 200 or 201, received ${status}`);
  const result = chargeSchema.safeParse(parseJson(body));
  if (result.success) return result.data;
  throw new GatewayUnavailableError(`The response is not a charge: ${z.prettifyError(result.error)}`);
}

function parseOptionalCharge(response: GatewayResponse): Charge | null {
  return response.status === 404 ? null : parseCharge(response);
}

/** Connects to an operator's own bank or terminal service. docs/payments.md specifies the protocol. */
export function createHttpPaymentGateway(options: HttpGatewayOptions, clock: Clock): PaymentGateway {
  const baseUrl = options.url.replace(/\/$/, '');

  function getUnixSeconds(): number {
    return Math.floor(clock.now().getTime() / SECOND_MS);
  }

  function signMessage(fields: string[], body: Buffer | string = ''): string {
    const header = fields.map((field) => `${field}\n`).join('');
    return createHmac('sha256', options.secret).update(header).update(body).digest('hex');
  }

  async function sendRequest(method: string, path: string, payload?: object): Promise<GatewayResponse> {
    const requestBody = payload && JSON.stringify(payload);
    const timestamp = String(getUnixSeconds());
    const signature = signMessage(['request', timestamp, method, path], requestBody);
    try {
      const response = await fetch(`${baseUrl}${path}`, {
        method,
        body: requestBody,
        headers: {
          ...(payload && { 'content-type': 'application/json' }),
          [TIMESTAMP_HEADER]: timestamp,
          [SIGNATURE_HEADER]: signature,
        },
        redirect: 'error',
        signal: AbortSignal.timeout(options.timeoutMs),
      });
      const body = Buffer.from(await response.arrayBuffer());
      // The signature also keeps a proxy's own 404 from being read as "this payment has no charge".
      const expectedSignature = signMessage(['response', signature, String(response.status)], body);
      if (!isMatchingSignature(response.headers.get(SIGNATURE_HEADER), expectedSignature))
        throw new Error(`The response (HTTP status ${response.status}) has no valid signature`);
      return { status: response.status, body };
    } catch (cause) {
      throw new GatewayUnavailableError(`${method} ${path} failed`, { cause });
    }
  }

  async function createCharge(request: ChargeRequest, scannedCode?: string): Promise<Charge> {
    const { paymentId, amountCents, currency, expiresAt } = request;
    const payload = { amountCents, currency, expiresAt, scannedCode };
    const response = await sendRequest('PUT', `/charges/${paymentId}`, payload);
    // The response body is not quoted, because it can repeat scannedCode.
    if (response.status === 422) throw new GatewayRefusalError(`Payment (${paymentId}) was refused`);
    return parseCharge(response);
  }

  function verifyCallback({ rawBody, headers }: GatewayCallback): CallbackVerification {
    const timestamp = String(headers[TIMESTAMP_HEADER]);
    const isRecent = Math.abs(getUnixSeconds() - Number(timestamp)) <= CALLBACK_TOLERANCE_SECONDS;
    const expectedSignature = signMessage(['callback', timestamp], rawBody);
    if (!isRecent || !isMatchingSignature(headers[SIGNATURE_HEADER], expectedSignature))
      return { isAuthentic: false };
    const { data } = callbackSchema.safeParse(parseJson(rawBody));
    return { isAuthentic: true, paymentId: data?.paymentId ?? null };
  }

  return {
    createQrCharge: (request) => createCharge(request),
    chargeScannedCode: createCharge,
    getStatus: ({ paymentId }) => sendRequest('GET', `/charges/${paymentId}`).then(parseOptionalCharge),
    cancelCharge: ({ paymentId }) =>
      sendRequest('POST', `/charges/${paymentId}/cancel`).then(parseOptionalCharge),
    verifyCallback,
  };
}
