import { createHmac, randomBytes } from 'node:crypto';
import {
  type Charge,
  type ChargeRequest,
  type ChargeStatus,
  type GatewayCallback,
  GatewayRefusalError,
  GatewayUnavailableError,
  type PaymentGateway,
} from '@bus/server/services/payment-gateway';
import { z } from 'zod';

const SIGNATURE_HEADER = 'x-fake-signature';
const callbackSchema = z.object({ paymentId: z.string() });

export const fakeGatewaySettingsSchema = z.object({
  /**
   * - `timeout`: every call times out without reaching the gateway.
   * - `lost_response`: every call is executed, and then times out.
   * - `refuse`: new charges are refused.
   */
  mode: z.enum(['normal', 'timeout', 'lost_response', 'refuse']),
  canChargeScannedCode: z.boolean(),
  /** `pending` imitates a wallet that asks the customer to confirm. */
  scannedCodeStatus: z.enum(['paid', 'pending', 'failed']),
});
type FakeGatewaySettings = z.infer<typeof fakeGatewaySettingsSchema>;

export interface FakePaymentGateway extends PaymentGateway {
  settings: FakeGatewaySettings;
  /** By payment id. A charge never expires by itself, like a code that outlives its payment. */
  charges: Map<string, Charge>;
  createCallback(paymentId: string): GatewayCallback;
}

export function createFakePaymentGateway(): FakePaymentGateway {
  const secret = randomBytes(32);
  const charges = new Map<string, Charge>();
  const settings: FakeGatewaySettings = {
    mode: 'normal',
    canChargeScannedCode: true,
    scannedCodeStatus: 'paid',
  };

  function signBody(rawBody: Buffer): string {
    return createHmac('sha256', secret).update(rawBody).digest('hex');
  }

  async function executeCall<Result>(operation: () => Result): Promise<Result> {
    if (settings.mode === 'timeout') throw new GatewayUnavailableError('The request timed out');
    const result = operation();
    if (settings.mode === 'lost_response') throw new GatewayUnavailableError('The response timed out');
    return structuredClone(result);
  }

  function createCharge(request: ChargeRequest, status: ChargeStatus, qrText: string | null): Charge {
    const { paymentId, amountCents, currency } = request;
    const existingCharge = charges.get(paymentId);
    if (existingCharge) return existingCharge;
    if (settings.mode === 'refuse') throw new GatewayRefusalError(`Payment (${paymentId}) was refused`);

    const reference = `QR-${randomBytes(4).toString('hex').toUpperCase()}`;
    const charge = { status, amountCents, currency, reference, qrText };
    charges.set(paymentId, charge);
    return charge;
  }

  function cancelPendingCharge(paymentId: string): Charge | null {
    const charge = charges.get(paymentId);
    if (charge?.status === 'pending') Object.assign(charge, { status: 'cancelled', qrText: null });
    return charge ?? null;
  }

  function chargeScannedCode(request: ChargeRequest): Promise<Charge> {
    return executeCall(() => createCharge(request, settings.scannedCodeStatus, null));
  }

  return {
    settings,
    charges,
    createQrCharge: (request) =>
      executeCall(() => createCharge(request, 'pending', `fake-gateway:${request.paymentId}`)),
    get chargeScannedCode() {
      return settings.canChargeScannedCode ? chargeScannedCode : undefined;
    },
    getStatus: ({ paymentId }) => executeCall(() => charges.get(paymentId) ?? null),
    cancelCharge: ({ paymentId }) => executeCall(() => cancelPendingCharge(paymentId)),
    verifyCallback({ rawBody, headers }) {
      if (headers[SIGNATURE_HEADER] !== signBody(rawBody)) return { isAuthentic: false };
      return { isAuthentic: true, ...callbackSchema.parse(JSON.parse(rawBody.toString())) };
    },
    createCallback(paymentId) {
      // Indented, so that a body that was parsed and serialized again fails verification.
      const rawBody = Buffer.from(JSON.stringify({ paymentId }, null, 2));
      const headers = { 'content-type': 'application/json', [SIGNATURE_HEADER]: signBody(rawBody) };
      return { rawBody, headers };
    },
  };
}
