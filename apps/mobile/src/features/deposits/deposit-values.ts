import { type DepositInput, depositInputSchema, parseAmount } from '@bus/contract';
import type { FormikErrors } from 'formik';
import { t } from 'i18next';
import { getAmountError, validateWithSchema } from '../../ui/form/validation';

export interface DepositValues {
  /** Empty until a user is chosen. */
  userId: string;
  userName: string;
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
  amount,
  depositDate,
  reference,
}: DepositValues): DepositInput {
  return { userId, amountCents: readAmountCents(amount), depositDate, reference };
}

export function validateDeposit(values: DepositValues): FormikErrors<DepositValues> {
  const schemaErrors = validateWithSchema<DepositValues>(
    depositInputSchema.omit({ amountCents: true }),
    values,
    {
      userId: t('deposits.userRequired'),
    },
  );
  return { ...schemaErrors, ...validateAmount(values) };
}
