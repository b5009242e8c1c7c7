import { type ErrorCode, type ErrorDetails, errorResponseSchema, isErrorCode } from '@bus/contract';
import { t } from 'i18next';
import { z } from 'zod';

const appErrorCodeSchema = z.enum([
  // No response arrived.
  'NO_CONNECTION',
  // The app is still finding out what happened.
  'OUTCOME_PENDING',
  // The request was not sent, because the device could not store its idempotency key.
  'STORAGE_FAILED',
]);

export interface ApiError {
  code: ErrorCode | z.infer<typeof appErrorCodeSchema>;
  details?: ErrorDetails;
}

const errorFieldsSchema = errorResponseSchema.omit({ message: true });

/** Accepts an error response, an ApiError or anything thrown. What it does not recognize is INTERNAL_ERROR. */
export function convertToApiError(error: unknown): ApiError {
  const { data } = errorFieldsSchema.safeParse(error);
  if (data === undefined) return { code: 'INTERNAL_ERROR' };
  const { code, details } = data;
  if (isErrorCode(code)) return { code, details };
  return { code: appErrorCodeSchema.safeParse(code).data ?? 'INTERNAL_ERROR' };
}

/** Returns the cause of `error` in the user's words. */
export function getErrorMessage(error: unknown): string {
  return t(`errors.${convertToApiError(error).code}`);
}
