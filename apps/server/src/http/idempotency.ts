import {
  type AbortResult,
  abortResultSchema,
  IDEMPOTENCY_KEY_HEADER,
  idempotencyKeySchema,
} from '@bus/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import {
  type ActorContext,
  type ActorTransactionContext,
  type Dependencies,
  runTransaction,
} from '../context';
import { type ParameterSet, precompileQuery } from '../db/precompile';
import { AppError } from '../errors';
import { EVERY_HOUR, type Job } from '../jobs/job';
import { addMinutes } from '../values/business-time';
import { hashText } from '../values/hash';
import type { Api } from './api';

const KEY_RETENTION_MINUTES = 24 * 60;

export const idempotencyHeadersSchema = z.looseObject({ [IDEMPOTENCY_KEY_HEADER]: idempotencyKeySchema });

interface IdempotentRequest extends Pick<
  FastifyRequest,
  'actorContext' | 'method' | 'url' | 'body' | 'routeOptions'
> {
  headers: z.infer<typeof idempotencyHeadersSchema>;
}

/** An endpoint without a body schema ignores its body, which is unvalidated and may be nested too deeply to serialize. */
function hashRequest({ method, url, body, routeOptions }: IdempotentRequest): string {
  const validatedBody = routeOptions.schema?.body === undefined ? null : body;
  return hashText(JSON.stringify([method, url, validatedBody]));
}

interface KeyReference {
  userId: string;
  key: string;
}

const insertKeyQuery = precompileQuery(
  (db, record: ParameterSet<KeyReference & { requestHash: string | null; createdAt: Date }>) =>
    db
      .insertInto('idempotencyKey')
      .values(record)
      .onConflict((conflict) => conflict.doNothing()),
);

const storeResponseQuery = precompileQuery(
  (db, { userId, key, responseBody }: ParameterSet<KeyReference & { responseBody: string }>) =>
    db
      .updateTable('idempotencyKey')
      .set({ responseBody })
      .where('userId', '=', userId)
      .where('key', '=', key),
);

/** Returns false if the key exists. While another transaction holds the key, this waits for its outcome. */
async function insertKey(
  { db, actor, clock }: ActorContext,
  key: string,
  requestHash: string | null,
): Promise<boolean> {
  const record = { userId: actor.user.id, key, requestHash, createdAt: clock.now() };
  return (await insertKeyQuery.executeCountRows(db, record)) === 1;
}

function getKeyRecord(
  { db, actor }: ActorContext,
  key: string,
): Promise<{ requestHash: string | null; responseBody: string | null }> {
  return db
    .selectFrom('idempotencyKey')
    .select(['requestHash', 'responseBody'])
    .where('userId', '=', actor.user.id)
    .where('key', '=', key)
    .executeTakeFirstOrThrow();
}

async function getStoredResponse(context: ActorContext, key: string, requestHash: string): Promise<unknown> {
  const record = await getKeyRecord(context, key);
  if (record.responseBody === null)
    throw new AppError('REQUEST_ABORTED', `Idempotency-Key (${key}) was aborted`);
  if (record.requestHash !== requestHash) {
    throw new AppError('IDEMPOTENCY_KEY_REUSED', `Idempotency-Key (${key}) was used for a different request`);
  }
  return JSON.parse(record.responseBody);
}

/**
 * Runs `useCase` in a transaction that also stores its result under the request's Idempotency-Key.
 * A repeated request gets the stored result. A refused request stores nothing, so its key can be sent again.
 */
export function runIdempotent<Result>(
  request: IdempotentRequest,
  resultSchema: z.ZodType<Result>,
  useCase: (context: ActorTransactionContext) => Promise<Result>,
): Promise<Result> {
  const key = request.headers[IDEMPOTENCY_KEY_HEADER];
  const requestHash = hashRequest(request);

  return runTransaction(request.actorContext, async (context) => {
    const isFirstRequest = await insertKey(context, key, requestHash);
    if (!isFirstRequest) return resultSchema.parse(await getStoredResponse(context, key, requestHash));

    const result = resultSchema.parse(await useCase(context));
    const responseBody = JSON.stringify(result);
    await storeResponseQuery.execute(context.db, { userId: context.actor.user.id, key, responseBody });
    return result;
  });
}

/** Settles a lost response: waits for a request in flight, and blocks one that has not arrived. */
async function abortKey(context: ActorContext, key: string): Promise<AbortResult> {
  await insertKey(context, key, null);
  const { responseBody } = await getKeyRecord(context, key);
  if (responseBody === null) return { status: 'aborted' };
  return { status: 'completed', response: JSON.parse(responseBody) };
}

export function registerIdempotencyEndpoints(api: Api): void {
  api.post(
    '/idempotency-keys/:key/abort',
    {
      config: { permission: 'authenticated' },
      schema: {
        summary: 'Find out whether a request completed, and block it if it has not',
        params: z.object({ key: idempotencyKeySchema }),
        response: { 200: abortResultSchema },
      },
    },
    (request) => abortKey(request.actorContext, request.params.key),
  );
}

async function deleteExpiredKeys({ db, clock }: Dependencies): Promise<void> {
  await db
    .deleteFrom('idempotencyKey')
    .where('createdAt', '<', addMinutes(clock.now(), -KEY_RETENTION_MINUTES))
    .execute();
}

export const idempotencyJobs: Job[] = [
  { name: 'delete-expired-idempotency-keys', schedule: EVERY_HOUR, run: deleteExpiredKeys },
];
