import {
  type CancelInput,
  cancelInputSchema,
  type CancellationQuote,
  type PaymentMethod,
  type RefundInput,
  refundInputSchema,
} from '@bus/contract';
import type { FormikErrors } from 'formik';
import { t } from 'i18next';
import { validateWithSchema } from '../../ui/form/validation';
import { buildPayout } from './payout-fields';

export type CancellationMode = 'cancel' | 'refund';
export type PayoutOption = CancellationQuote['payoutOptions'][number];

export interface CancellationValues {
  /** Null until the user chooses one. */
  method: PaymentMethod | null;
  reference: string;
  feeWaiverReason: string;
}

/** Returns what is paid out on confirming, or undefined if the seats are only cancelled. */
export function findPayout(
  mode: CancellationMode,
  quote: CancellationQuote,
  values: CancellationValues,
): PayoutOption | undefined {
  if (mode === 'cancel' || quote.requiresApproval) return undefined;
  return quote.payoutOptions.find((option) => option.method === values.method) ?? quote.payoutOptions[0];
}

export function buildCancellationInput(
  mode: CancellationMode,
  quote: CancellationQuote,
  values: CancellationValues,
  isFeeWaived: boolean,
): CancelInput | RefundInput {
  const payout = findPayout(mode, quote, values);
  return {
    seatNumbers: quote.seatNumbers,
    expectedRefundCents: quote.refundCents,
    feeWaiverReason: isFeeWaived ? values.feeWaiverReason : undefined,
    ...(payout && buildPayout(payout.method, values.reference)),
  };
}

export function validateCancellation(input: CancelInput | RefundInput): FormikErrors<CancellationValues> {
  const schema = 'method' in input ? refundInputSchema : cancelInputSchema;
  return validateWithSchema(schema, input, t('refunds.fieldErrors', { returnObjects: true }));
}
