import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5000;
// Ends a transaction whose process stopped responding, which would otherwise keep its trip locked.
const IDLE_IN_TRANSACTION_TIMEOUT_MS = 30_000;
// JIT compilation takes longer than the reports that trigger it. The default random_page_cost assumes a spinning
// disk, and makes a lookup of 5 stops scan the whole table.
export const SESSION_OPTIONS = '-c jit=off -c random_page_cost=1.1';

function createTypeParsers(): pg.CustomTypesConfig {
  const parsers = new pg.TypeOverrides();
  // Amounts are limited to 10 digits, so their sums stay far below Number.MAX_SAFE_INTEGER.
  parsers.setTypeParser(pg.types.builtins.INT8, Number);
  parsers.setTypeParser(pg.types.builtins.NUMERIC, Number);
  // The default parser converts a date to midnight in the process's time zone.
  parsers.setTypeParser(pg.types.builtins.DATE, String);
  return parsers;
}

export function createPool(databaseUrl: string, maxConnectionCount: number, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnectionCount,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_IN_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    options: SESSION_OPTIONS,
    types: createTypeParsers(),
  });
  // An 'error' event without a listener would end the process when a connection is cut.
  const logConnectionError = (error: Error): void => logger.warn({ err: error }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}
