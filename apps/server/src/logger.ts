import type { FastifyRequest } from 'fastify';
import { Logger as WorkerLogger } from 'graphile-worker';
import { type DestinationStream, type LevelWithSilent, type Logger, pino } from 'pino';

/** Keeps only the listed properties: a PostgreSQL error's `detail`, for example, quotes the row. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    stack: error.stack,
    cause: error.cause === undefined ? undefined : serializeError(error.cause),
  };
}

/** Logs the endpoint's pattern instead of the URL, whose query can hold a passenger's name or phone. */
function serializeRequest(request: FastifyRequest): object {
  return { method: request.method, endpoint: request.routeOptions.url };
}

export function createLogger(level: LevelWithSilent, destination?: DestinationStream): Logger {
  return pino({ level, serializers: { err: serializeError, req: serializeRequest } }, destination);
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error' || level === 'warning') logger.warn(message);
    else logger.debug(message);
  });
}
