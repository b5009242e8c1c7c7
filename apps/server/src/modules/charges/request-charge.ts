import type { ChargeInput, ChargeState } from '@bus/contract';
import { type ActorContext, runTransaction } from '../../context';
import { AppError, createValidationError } from '../../errors';
import {
  type Charge,
  type ChargeRequest,
  GatewayRefusalError,
  GatewayUnavailableError,
  type PaymentGateway,
} from '../../services/payment-gateway';
import {
  cancelPendingCharges,
  convertToPayment,
  getPaymentRecord,
  insertPayment,
  type PaymentRecord,
} from '../payments/queries';
import { getTicketRecord } from '../tickets/queries';
import { getTicketTripStatus } from '../tickets/status';
import { assertTripOpen } from '../trips/departure-rules';
import { lockCharge } from './lock-charge';
import { type GatewayReport, isChargeOverdue, settleCharge } from './settle-charge';
import { buildChargeLookup, synchronizeCharge } from './synchronize-charge';

/** Runs `callGateway` if the payment is pending. After a gateway timeout it stays pending. */
async function resolveChargeState(
  { actor, logger }: ActorContext,
  payment: PaymentRecord,
  callGateway: () => Promise<PaymentRecord>,
): Promise<ChargeState> {
  const { timezone } = actor.company;
  try {
    const result = payment.status === 'pending' ? await callGateway() : payment;
    return { ...convertToPayment(result, timezone), hasGatewayTimedOut: false };
  } catch (error) {
    if (!(error instanceof GatewayUnavailableError)) throw error;
    logger.warn({ err: error, paymentId: payment.id }, 'Payment gateway is unavailable');
    return { ...convertToPayment(payment, timezone), hasGatewayTimedOut: true };
  }
}

function convertRefusalToReport(error: unknown): GatewayReport {
  if (error instanceof GatewayRefusalError) return { status: 'refused' };
  throw error;
}

async function createCharge(
  context: ActorContext,
  payment: PaymentRecord,
  sendRequest: (request: ChargeRequest) => Promise<Charge>,
): Promise<PaymentRecord> {
  const { id: paymentId, amountCents, expiresAt } = payment;
  if (expiresAt === null)
    throw new AppError('INVALID_TICKET_STATUS', `Payment (${paymentId}) is not a charge`);
  const request = { paymentId, amountCents, expiresAt, currency: context.actor.company.currency };
  return settleCharge(context, payment, await sendRequest(request).catch(convertRefusalToReport));
}

/** Replaces a pending payment with a copy that has no charge yet. Any other payment is returned unchanged. */
function replacePendingPayment(
  context: ActorContext,
  displayedPayment: PaymentRecord,
): Promise<PaymentRecord> {
  return runTransaction(context, async (transaction) => {
    const { payment } = await lockCharge(transaction, displayedPayment);
    if (payment.status !== 'pending') return payment;

    await cancelPendingCharges(transaction.db, payment.ticketId);
    return insertPayment(transaction.db, { ...payment, reference: null, qrText: null });
  });
}

/**
 * A payment has one charge, so a scanned code needs a new payment once a QR code was displayed.
 * The displayed code is cancelled before the scanned one is charged, so that the passenger cannot pay both.
 */
async function requestScannedCharge(
  context: ActorContext,
  gateway: PaymentGateway,
  payment: PaymentRecord,
  scannedCode: string,
): Promise<ChargeState> {
  const chargeScannedCode = gateway.chargeScannedCode?.bind(gateway);
  if (chargeScannedCode === undefined) {
    throw createValidationError('scannedCode', "is not supported by the company's payment gateway");
  }

  const wasCodeDisplayed = payment.qrText !== null;
  const scanPayment = wasCodeDisplayed ? await replacePendingPayment(context, payment) : payment;
  return resolveChargeState(context, scanPayment, async () => {
    const displayedCharge = wasCodeDisplayed ? await gateway.cancelCharge(buildChargeLookup(payment)) : null;
    if (displayedCharge?.status === 'paid') return settleCharge(context, payment, displayedCharge);
    return createCharge(context, scanPayment, (request) => chargeScannedCode(request, scannedCode));
  });
}

export async function pollCharge(context: ActorContext, paymentId: string): Promise<ChargeState> {
  const { db, actor, paymentGateways } = context;
  const payment = await getPaymentRecord(db, actor.company.id, paymentId);
  const gateway = paymentGateways.get(actor.company.code);
  return resolveChargeState(context, payment, () => synchronizeCharge(context, gateway, payment));
}

/** Creates the payment's charge at the gateway. With `scannedCode`, the result may be a new payment. */
export async function requestCharge(
  context: ActorContext,
  paymentId: string,
  { scannedCode }: ChargeInput,
): Promise<ChargeState> {
  const { db, actor, clock, paymentGateways } = context;
  const payment = await getPaymentRecord(db, actor.company.id, paymentId);
  const gateway = paymentGateways.get(actor.company.code);
  const now = clock.now();
  if (gateway === undefined || payment.status !== 'pending' || isChargeOverdue(payment, now)) {
    return pollCharge(context, paymentId);
  }

  const ticket = await getTicketRecord(db, actor.company.id, payment.ticketId);
  assertTripOpen(ticket.tripId, getTicketTripStatus(ticket, now));
  if (scannedCode !== undefined) return requestScannedCharge(context, gateway, payment, scannedCode);
  return resolveChargeState(context, payment, () =>
    createCharge(context, payment, (request) => gateway.createQrCharge(request)),
  );
}
