import { parseAmount } from '@bus/contract';
import { type FormikErrors, setIn } from 'formik';
import { t } from 'i18next';
import type { z } from 'zod';

/**
 * Validates `input` with a contract schema, and returns Formik errors in the user's words.
 * `messages` is keyed by the last part of a field's path: `phone` for `passengers.0.phone`.
 */
export function validateWithSchema<Values>(
  schema: z.ZodType,
  input: unknown,
  messages: Record<string, string>,
): FormikErrors<Values> {
  const errors: FormikErrors<Values> = {};
  for (const { path } of schema.safeParse(input).error?.issues ?? []) {
    const message = messages[String(path[path.length - 1])] ?? t('errors.VALIDATION_FAILED');
    Object.assign(errors, setIn(errors, path.join('.'), message));
  }
  return errors;
}

/** Returns the message for a typed amount that cannot be used, or undefined if it is valid. */
export function getAmountError(text: string): string | undefined {
  const { status } = parseAmount(text);
  return status === 'valid' ? undefined : t(`common.amountErrors.${status}`);
}
