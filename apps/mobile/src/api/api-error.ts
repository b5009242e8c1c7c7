import { type ErrorCode, type ErrorDetails, errorResponseSchema, isErrorCode } from '@bus/contract';
import { t } from 'i18next';

export interface ApiError {
  /** NO_CONNECTION: no response arrived. OUTCOME_PENDING: the app is still finding out what happened. */
  code: ErrorCode | 'NO_CONNECTION' | 'OUTCOME_PENDING';
  details?: ErrorDetails;
}

const errorFieldsSchema = errorResponseSchema.omit({ message: true });

/** Accepts an error response, an ApiError or anything thrown. What it does not recognize is INTERNAL_ERROR. */
export function convertToApiError(error: unknown): ApiError {
  const { data } = errorFieldsSchema.safeParse(error);
  if (data === undefined) return { code: 'INTERNAL_ERROR' };
  const { code, details } = data;
  if (isErrorCode(code) || code === 'NO_CONNECTION' || code === 'OUTCOME_PENDING') return { code, details };
  return { code: 'INTERNAL_ERROR' };
}

/** Returns the cause of `error` in the user's words. */
export function getErrorMessage(error: unknown): string {
  return t(`errors.${convertToApiError(error).code}`);
}
