import { z } from 'zod';

export const HTTP_STATUS_BY_ERROR_CODE = {
  // Any endpoint
  VALIDATION_FAILED: 400,
  UNAUTHENTICATED: 401,
  PERMISSION_DENIED: 403,
  NOT_FOUND: 404,
  IDEMPOTENCY_KEY_REUSED: 409,
  REQUEST_ABORTED: 409,
  PAYLOAD_TOO_LARGE: 413,
  TOO_MANY_ATTEMPTS: 429,
  INTERNAL_ERROR: 500,
  DATABASE_UNAVAILABLE: 503,

  // Accounts
  INCORRECT_PASSWORD: 400,
  INVALID_RESET_CODE: 400,
  INVALID_CREDENTIALS: 401,
  ACCOUNT_DISABLED: 403,
  NO_COUNTER_ASSIGNED: 403,
  BUILT_IN_ROLE: 409,
  COUNTER_REQUIRED: 409,
  EMAIL_NOT_CONFIGURED: 409,
  LAST_ADMIN: 409,

  // Setup
  DUPLICATE_RECORD: 409,
  RECORD_IN_USE: 409,

  // Deposits and reports
  DEPOSIT_ALREADY_CONFIRMED: 409,
  DEPOSIT_AMOUNT_MISMATCH: 409,
  DEPOSIT_SELF_CONFIRMATION: 409,
  EXPORT_TOO_LARGE: 413,

  // Trips
  TRIP_DEPARTED: 409,
  TRIP_CANCELLED: 409,
  DELAY_OUT_OF_ORDER: 409,
  SEAT_ASSIGNMENT_REQUIRED: 409,

  // Tickets
  SEAT_TAKEN: 409,
  HOLD_EXPIRED: 409,
  FARE_NOT_SET: 409,
  INVALID_TICKET_STATUS: 409,
  SEAT_NOT_ON_TICKET: 409,
  BOOKING_CLOSED: 409,
  PASSENGER_BOARDED: 409,
  RESCHEDULE_NOT_ALLOWED: 409,
  QUOTE_CHANGED: 409,

  // Payments and refunds
  PAYMENT_REFERENCE_USED: 409,
  REFUND_APPROVAL_REQUIRED: 409,
  REFUND_METHOD_MISMATCH: 409,
  REFUND_ALREADY_PAID: 409,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export function isErrorCode(code: string): code is ErrorCode {
  return code in HTTP_STATUS_BY_ERROR_CODE;
}

const fieldErrorSchema = z.object({ field: z.string(), message: z.string() });
export type FieldError = z.infer<typeof fieldErrorSchema>;

/** Other keys depend on the error code; a reader parses them with the schema of that code. */
const errorDetailsSchema = z.looseObject({ fields: z.array(fieldErrorSchema).optional() });
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorResponseSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: errorDetailsSchema.optional(),
});
