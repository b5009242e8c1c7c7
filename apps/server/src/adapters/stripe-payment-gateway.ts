import { MINUTE_MS, SECOND_MS } from '@bus/contract';
import Stripe from 'stripe';
import {
  type CallbackVerification,
  type Charge,
  type ChargeLookup,
  type ChargeRequest,
  type ChargeStatus,
  type GatewayCallback,
  GatewayRefusalError,
  GatewayUnavailableError,
  type PaymentGateway,
} from '../services/payment-gateway';

type QrMethod = 'paynow' | 'pix' | 'promptpay';

// Each of these currencies has two decimals, so cents are Stripe's minor unit.
const QR_METHOD_BY_CURRENCY: Record<string, QrMethod> = { BRL: 'pix', SGD: 'paynow', THB: 'promptpay' };

// A PaymentIntent is created within the 15 minutes that its payment lasts. The rest allows for clock skew.
const SEARCH_WINDOW_BEFORE_MS = 5 * MINUTE_MS;
const SEARCH_WINDOW_AFTER_MS = 20 * MINUTE_MS;

const REFUSAL_ERROR_CLASSES = [
  Stripe.errors.StripeAuthenticationError,
  Stripe.errors.StripeCardError,
  Stripe.errors.StripeInvalidRequestError,
  Stripe.errors.StripePermissionError,
];

interface StripeGatewayOptions {
  webhookSecret: string;
  /** The operator's address, sent as the payer's, because passengers give none. */
  billingEmail: string;
}

function convertToUnixSeconds(timeMs: number): number {
  return Math.floor(timeMs / SECOND_MS);
}

function getChargeStatus({ status, last_payment_error: lastError }: Stripe.PaymentIntent): ChargeStatus {
  if (status === 'succeeded') return 'paid';
  if (status === 'canceled') return 'cancelled';
  // A confirmed PaymentIntent returns to this status when its only payment attempt ends unpaid.
  if (status === 'requires_payment_method')
    return lastError?.code === 'payment_intent_payment_attempt_expired' ? 'expired' : 'failed';
  return 'pending';
}

function convertToCharge(intent: Stripe.PaymentIntent): Charge {
  const status = getChargeStatus(intent);
  const action = intent.next_action;
  const qrCode =
    action?.paynow_display_qr_code ?? action?.pix_display_qr_code ?? action?.promptpay_display_qr_code;
  return {
    status,
    amountCents: status === 'paid' ? intent.amount_received : intent.amount,
    currency: intent.currency.toUpperCase(),
    reference: intent.id,
    qrText: qrCode?.data ?? null,
  };
}

function throwUnavailableError(cause: unknown): never {
  throw new GatewayUnavailableError('The request to Stripe failed', { cause });
}

/** Takes PayNow, Pix or PromptPay, chosen by the currency. Stripe cannot charge a customer-presented code. */
export function createStripePaymentGateway(stripe: Stripe, options: StripeGatewayOptions): PaymentGateway {
  async function createQrCharge(request: ChargeRequest): Promise<Charge> {
    const { paymentId, amountCents, currency, expiresAt } = request;
    const method = QR_METHOD_BY_CURRENCY[currency];
    if (!method) throw new GatewayRefusalError(`No Stripe QR payment method takes currency (${currency})`);

    const pixOptions = { pix: { expires_at: convertToUnixSeconds(expiresAt.getTime()) } };
    const parameters: Stripe.PaymentIntentCreateParams = {
      amount: amountCents,
      currency: currency.toLowerCase(),
      confirm: true,
      allowed_payment_method_types: [method],
      payment_method_data: { type: method, billing_details: { email: options.billingEmail } },
      // PayNow and PromptPay take no expiry time, so only cancelCharge ends them.
      payment_method_options: method === 'pix' ? pixOptions : undefined,
      metadata: { payment_id: paymentId },
    };
    try {
      return convertToCharge(await stripe.paymentIntents.create(parameters, { idempotencyKey: paymentId }));
    } catch (cause) {
      if (REFUSAL_ERROR_CLASSES.some((errorClass) => cause instanceof errorClass))
        throw new GatewayRefusalError(`Stripe refused payment (${paymentId})`, { cause });
      throwUnavailableError(cause);
    }
  }

  async function findCharge({ paymentId, reference, createdAt }: ChargeLookup): Promise<Charge | null> {
    if (reference !== null) return convertToCharge(await stripe.paymentIntents.retrieve(reference));

    // Stripe's search endpoint can lag by up to an hour, and would miss a new PaymentIntent.
    const created = {
      gte: convertToUnixSeconds(createdAt.getTime() - SEARCH_WINDOW_BEFORE_MS),
      lte: convertToUnixSeconds(createdAt.getTime() + SEARCH_WINDOW_AFTER_MS),
    };
    for await (const intent of stripe.paymentIntents.list({ created, limit: 100 })) {
      if (intent.metadata.payment_id === paymentId) return convertToCharge(intent);
    }
    return null;
  }

  async function cancelPendingCharge(lookup: ChargeLookup): Promise<Charge | null> {
    const charge = await findCharge(lookup);
    if (charge?.status !== 'pending') return charge;
    try {
      return convertToCharge(await stripe.paymentIntents.cancel(charge.reference));
    } catch (error) {
      // Stripe refuses the cancellation if the customer paid after the lookup.
      const currentCharge = convertToCharge(await stripe.paymentIntents.retrieve(charge.reference));
      if (currentCharge.status === 'pending') throw error;
      return currentCharge;
    }
  }

  function verifyCallback({ rawBody, headers }: GatewayCallback): CallbackVerification {
    try {
      const signature = headers['stripe-signature'] ?? '';
      const { object } = stripe.webhooks.constructEvent(rawBody, signature, options.webhookSecret).data;
      const paymentId = object.object === 'payment_intent' ? object.metadata.payment_id : null;
      return { isAuthentic: true, paymentId: paymentId ?? null };
    } catch {
      return { isAuthentic: false };
    }
  }

  return {
    createQrCharge,
    getStatus: (lookup) => findCharge(lookup).catch(throwUnavailableError),
    cancelCharge: (lookup) => cancelPendingCharge(lookup).catch(throwUnavailableError),
    verifyCallback,
  };
}
