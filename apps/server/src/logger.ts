import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';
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

/** Logs one line for each request, where Fastify's default logs two. */
export class RequestLogController extends LogController {
  override incomingRequest(): void {
    // requestCompleted logs the request together with its response.
  }

  override requestCompleted(
    error: Error | null | undefined,
    request: FastifyRequest,
    reply: FastifyReply,
  ): void {
    const fields = { req: request, res: reply, responseTime: reply.elapsedTime };
    if (error) reply.log.error({ ...fields, err: error }, 'Response failed');
    else reply.log.info(fields, 'Request completed');
  }
}

export function createWorkerLogger(logger: Logger): WorkerLogger {
  return new WorkerLogger(() => (level: string, message: string) => {
    if (level === 'error' || level === 'warning') logger.warn(message);
    else logger.debug(message);
  });
}
