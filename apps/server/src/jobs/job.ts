import { HOUR_MS, MINUTE_MS } from '@bus/contract';
import { sql } from 'kysely';
import type { Dependencies } from '../context';
import type { Database } from '../db/schema';

// Retries back off exponentially: 8 attempts span half an hour, and 25 span almost four days.
const DEFAULT_MAX_ATTEMPT_COUNT = 8;
/** For a job that can be the only way to learn of a payment, and so must outlast a gateway outage. */
export const GATEWAY_MAX_ATTEMPT_COUNT = 25;

export const EVERY_MINUTE = { intervalMs: MINUTE_MS };
export const EVERY_HOUR = { intervalMs: HOUR_MS };

/** Background work. A job can run more than once, so `run` must be idempotent. */
export interface Job {
  name: string;
  /** A job without one runs only when it is enqueued. */
  schedule?: { intervalMs: number };
  run: (dependencies: Dependencies, payload: unknown) => Promise<void>;
}

/** Enqueues a job. Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob(
  db: Database,
  name: string,
  payload: object,
  maxAttemptCount = DEFAULT_MAX_ATTEMPT_COUNT,
): Promise<void> {
  await sql`
    select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, max_attempts => ${maxAttemptCount})
  `.execute(db);
}

/** Enqueues a job for the next multiple of `intervalMs`. The job key makes all processes share that one run. */
export async function enqueueNextRun(db: Database, name: string, intervalMs: number): Promise<void> {
  // The queue compares run_at with PostgreSQL's time, so this is system time and not the Clock's.
  const runAt = new Date(Math.ceil(Date.now() / intervalMs) * intervalMs);
  const jobKey = `${name} ${runAt.toISOString()}`;
  await sql`
    select graphile_worker.add_job(${name}, run_at => ${runAt}, job_key => ${jobKey}, max_attempts => 1)
  `.execute(db);
}

/** Makes the jobs that stopped workers still hold available again, which otherwise takes 4 hours. */
export async function unlockJobs(db: Database, workerIds: string[]): Promise<void> {
  await sql`select graphile_worker.force_unlock_workers(${workerIds})`.execute(db);
}
