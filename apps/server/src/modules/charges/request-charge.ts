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
  convertToPayment,
  getPaymentRecord,
  insertPayment,
  cancelPendingCharges,
  type PaymentRecord,
} from '../payments/queries';
import { lockTripOfTicket } from '../trips/lock-trip';
import { type GatewayReport, isChargeOverdue, settleCharge } from './settle-charge';
import { buildChargeLookup, synchronizeCharge } from './synchronize-charge';

type ChargeOperation = (
  gateway: PaymentGateway | undefined,
  payment: PaymentRecord,
) => Promise<PaymentRecord>;

/** Runs `operation` on a pending charge. After a gateway timeout the charge stays pending. */
async function runChargeOperation(
  { db, actor, logger, paymentGateways }: ActorContext,
  paymentId: string,
  operation: ChargeOperation,
): Promise<ChargeState> {
  const { id: companyId, code, timezone } = actor.company;
  const payment = await getPaymentRecord(db, companyId, paymentId);
  try {
    const result =
      payment.status === 'pending' ? await operation(paymentGateways.get(code), payment) : payment;
    return { ...convertToPayment(result, timezone), hasGatewayTimedOut: false };
  } catch (error) {
    if (!(error instanceof GatewayUnavailableError)) throw error;
    logger.warn({ err: error, paymentId }, 'Payment gateway is unavailable');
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
  { id, companyId, ticketId }: PaymentRecord,
): Promise<PaymentRecord> {
  return runTransaction(context, async (transaction) => {
    const { db } = transaction;
    await lockTripOfTicket(transaction, companyId, ticketId);
    const payment = await getPaymentRecord(db, companyId, id);
    if (payment.status !== 'pending') return payment;

    await cancelPendingCharges(db, ticketId);
    return insertPayment(db, { ...payment, reference: null, qrText: null });
  });
}

/**
 * A payment has one charge, so a scanned code needs a new payment once a QR code was displayed.
 * The displayed code is cancelled first, so that the passenger cannot pay both.
 */
async function withdrawDisplayedCode(
  context: ActorContext,
  gateway: PaymentGateway,
  payment: PaymentRecord,
): Promise<PaymentRecord> {
  if (payment.qrText === null) return payment;
  const charge = await gateway.cancelCharge(buildChargeLookup(payment));
  return charge?.status === 'paid'
    ? settleCharge(context, payment, charge)
    : replacePendingPayment(context, payment);
}

/** Creates the payment's charge at the gateway. With `scannedCode`, the result may be a new payment. */
export function requestCharge(
  context: ActorContext,
  paymentId: string,
  { scannedCode }: ChargeInput,
): Promise<ChargeState> {
  return runChargeOperation(context, paymentId, async (gateway, payment) => {
    if (gateway === undefined || isChargeOverdue(payment, context.clock.now())) {
      return synchronizeCharge(context, gateway, payment);
    }
    if (scannedCode === undefined)
      return createCharge(context, payment, (request) => gateway.createQrCharge(request));

    const chargeScannedCode = gateway.chargeScannedCode?.bind(gateway);
    if (chargeScannedCode === undefined) {
      throw createValidationError('scannedCode', "is not supported by the company's payment gateway");
    }
    const currentPayment = await withdrawDisplayedCode(context, gateway, payment);
    if (currentPayment.status !== 'pending') return currentPayment;
    return createCharge(context, currentPayment, (request) => chargeScannedCode(request, scannedCode));
  });
}

export function pollCharge(context: ActorContext, paymentId: string): Promise<ChargeState> {
  return runChargeOperation(context, paymentId, (gateway, payment) =>
    synchronizeCharge(context, gateway, payment),
  );
}
