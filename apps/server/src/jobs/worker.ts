import { parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { Dependencies } from '../context';
import { idempotencyJobs } from '../http/idempotency';
import { createWorkerLogger } from '../logger';
import { chargeJobs } from '../modules/charges/jobs';
import { identityJobs } from '../modules/identity/jobs';
import { notificationJobs } from '../modules/notifications/jobs';
import { salesJobs } from '../modules/sales/jobs';
import type { Job } from './job';

const CONCURRENT_JOB_COUNT = 8;

// prettier-ignore
export const JOBS: Job[] = [
  ...chargeJobs,
  ...idempotencyJobs,
  ...identityJobs,
  ...notificationJobs,
  ...salesJobs,
];

export function createTaskList(dependencies: Dependencies): TaskList {
  return Object.fromEntries(
    JOBS.map((job) => [job.name, (payload: unknown) => job.run(dependencies, payload)]),
  );
}

export function startWorker(pool: pg.Pool, dependencies: Dependencies): Promise<Runner> {
  const cronItems = JOBS.flatMap(({ name, schedule }) =>
    schedule === undefined
      ? []
      : [{ task: name, match: schedule, options: { maxAttempts: 1, backfillPeriod: 0 } }],
  );
  return run({
    pgPool: pool,
    taskList: createTaskList(dependencies),
    parsedCronItems: parseCronItems(cronItems),
    concurrency: CONCURRENT_JOB_COUNT,
    logger: createWorkerLogger(dependencies.logger),
    noHandleSignals: true,
  });
}
