import { sql } from 'kysely';
import type { Dependencies } from '../context';
import type { Database } from '../db/schema';

const MAX_ATTEMPT_COUNT = 8;

export const EVERY_MINUTE = '* * * * *';
export const EVERY_HOUR = '0 * * * *';

/** Background work. A job can run more than once, so `run` must be idempotent. */
export interface Job {
  name: string;
  /** A cron pattern. A job without one runs only when it is enqueued. */
  schedule?: string;
  run: (dependencies: Dependencies, payload: unknown) => Promise<void>;
}

/** Enqueues a job. Inside a transaction, the job exists only if the transaction commits. */
export async function enqueueJob(db: Database, name: string, payload: object): Promise<void> {
  await sql`
    select graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_ATTEMPT_COUNT})
  `.execute(db);
}
