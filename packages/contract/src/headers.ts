export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

/** Response header with the server's current time at the company's UTC offset. */
export const SERVER_TIME_HEADER = 'x-server-time';
