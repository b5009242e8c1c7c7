import {
  parseAmount,
  type PaymentInput,
  paymentInputSchema,
  type PaymentMethod,
  type Ticket,
} from '@bus/contract';
import type { FormikErrors } from 'formik';
import { t } from 'i18next';
import { getAmountError, validateWithSchema } from '../../ui/form/validation';

export interface PaymentValues {
  method: PaymentMethod;
  /** A suggested amount in cents, or the choice between the exact total and `otherCash`. */
  cashReceived: number | 'exact' | 'other';
  otherCash: string;
  /** Applies only where the company has a payment gateway. */
  qrEntry: 'charge' | 'reference';
  reference: string;
}

export const INITIAL_PAYMENT_VALUES: PaymentValues = {
  method: 'cash',
  cashReceived: 'exact',
  otherCash: '',
  qrEntry: 'charge',
  reference: '',
};

export function buildPaymentInput(
  { method, qrEntry, reference }: PaymentValues,
  ticket: Ticket,
): PaymentInput {
  const isCharge = method === 'qr' && qrEntry === 'charge' && ticket.allowedActions.includes('charge');
  return method === 'cash' || isCharge ? { method } : { method, reference };
}

/** Returns null while the typed amount is not valid. The result is negative when the cash is short. */
export function calculateChangeCents(
  { method, cashReceived, otherCash }: PaymentValues,
  totalCents: number,
): number | null {
  if (method !== 'cash' || cashReceived === 'exact') return 0;
  if (cashReceived !== 'other') return cashReceived - totalCents;
  const amount = parseAmount(otherCash);
  return amount.status === 'valid' ? amount.amountCents - totalCents : null;
}

export function validatePayment(
  values: PaymentValues,
  ticket: Ticket,
  totalCents: number,
): FormikErrors<PaymentValues> {
  const errors = validateWithSchema<PaymentValues>(
    paymentInputSchema,
    buildPaymentInput(values, ticket),
    t('checkout.fieldErrors', { returnObjects: true }),
  );
  const changeCents = calculateChangeCents(values, totalCents);
  if (changeCents === null) errors.otherCash = getAmountError(values.otherCash);
  else if (changeCents < 0) errors.otherCash = t('checkout.insufficientCash');
  return errors;
}
