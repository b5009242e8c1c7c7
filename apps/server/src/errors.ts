import type { ErrorCode, ErrorDetails } from '@bus/contract';

/** A refusal that the API reports by its code. `message` must not contain secrets or passenger data. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message);
  }
}

export function createValidationError(field: string, message: string): AppError {
  return new AppError('VALIDATION_FAILED', `${field}: ${message}`, { fields: [{ field, message }] });
}

export function createNotFoundError(resource: string, id: string): AppError {
  return new AppError('NOT_FOUND', `${resource} (${id}) does not exist`);
}
