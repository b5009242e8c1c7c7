import pg from 'pg';
import { AppError } from '../errors';

const UNIQUE_VIOLATION = '23505';
const LOCK_NOT_AVAILABLE = '55P03';
// Connection exceptions, insufficient resources, server shutdown, and the idle-in-transaction timeout.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57P|25P03)/;

export function rethrowConnectError(cause: unknown): never {
  const error = new AppError('DATABASE_UNAVAILABLE', 'The database is unreachable');
  error.cause = cause;
  throw error;
}

/** PostgreSQL reports a failed statement as a DatabaseError; any other error comes from the socket. */
export function rethrowQueryError(error: unknown): never {
  const isStatementError =
    error instanceof pg.DatabaseError && !UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  if (isStatementError) throw error;
  rethrowConnectError(error);
}

export function isLockTimeoutError(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === LOCK_NOT_AVAILABLE;
}

/** Awaits `write`, and reports a unique violation as DUPLICATE_RECORD on the request's `field`. */
export async function rejectDuplicate<Result>(field: string, write: Promise<Result>): Promise<Result> {
  try {
    return await write;
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== UNIQUE_VIOLATION) throw error;
    const message = 'is already used by another record';
    throw new AppError('DUPLICATE_RECORD', `${field} ${message}`, { fields: [{ field, message }] });
  }
}
