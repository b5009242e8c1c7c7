import { type Counter, type DepositInput, depositInputSchema, parseAmount } from '@bus/contract';
import type { FormikErrors } from 'formik';
import { t } from 'i18next';
import { getAmountError, validateWithSchema } from '../../ui/form/validation';

export interface DepositValues {
  /** Empty until a user is chosen. */
  userId: string;
  userName: string;
  /** Absent while the server derives the counter from the user or the recorder. Null when neither has one. */
  counter?: Counter | null;
  amount: string;
  depositDate: string;
  reference: string;
}

/** Returns 0 for text that is not a valid amount. */
export function readAmountCents(text: string): number {
  const parsedAmount = parseAmount(text);
  return parsedAmount.status === 'valid' ? parsedAmount.amountCents : 0;
}

export function validateAmount({ amount }: { amount: string }): { amount?: string } {
  const syntaxError = getAmountError(amount);
  if (syntaxError !== undefined) return { amount: syntaxError };
  const isInRange = depositInputSchema.shape.amountCents.safeParse(readAmountCents(amount)).success;
  return isInRange ? {} : { amount: t('deposits.amountOutOfRange') };
}

export function convertToDepositInput({
  userId,
  counter,
  amount,
  depositDate,
  reference,
}: DepositValues): DepositInput {
  return { userId, counterId: counter?.id, amountCents: readAmountCents(amount), depositDate, reference };
}

export function validateDeposit(values: DepositValues): FormikErrors<DepositValues> {
  const errors = validateWithSchema<DepositValues>(depositInputSchema.omit({ amountCents: true }), values, {
    userId: t('deposits.userRequired'),
  });
  if (values.counter === null) errors.counter = t('deposits.counterRequired');
  return { ...errors, ...validateAmount(values) };
}
