import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { runTaskList, type TaskList, type WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import type { Dependencies } from '../context';
import { idempotencyJobs } from '../http/idempotency';
import { createWorkerLogger } from '../logger';
import { chargeJobs } from '../modules/charges/jobs';
import { identityJobs } from '../modules/identity/jobs';
import { ledgerJobs } from '../modules/ledger/jobs';
import { notificationJobs } from '../modules/notifications/jobs';
import { salesJobs } from '../modules/sales/jobs';
import { enqueueNextRun, type Job, unlockJobs } from './job';

export const CONCURRENT_JOB_COUNT = 8;
const SCHEDULING_INTERVAL_MS = 20_000;
const RESTART_DELAY_MS = 1000;

// prettier-ignore
export const JOBS: Job[] = [
  ...chargeJobs,
  ...idempotencyJobs,
  ...identityJobs,
  ...ledgerJobs,
  ...notificationJobs,
  ...salesJobs,
];

export function createTaskList(dependencies: Dependencies): TaskList {
  return Object.fromEntries(
    JOBS.map((job) => [job.name, (payload: unknown) => job.run(dependencies, payload)]),
  );
}

/** Replaces graphile-worker's cron, which in version 0.16 ends the process if a tick cannot reach the database. */
async function scheduleJobs({ db }: Dependencies, signal: AbortSignal): Promise<never> {
  for (;;) {
    for (const { name, schedule } of JOBS) {
      if (schedule !== undefined) await enqueueNextRun(db, name, schedule.intervalMs);
    }
    await sleep(SCHEDULING_INTERVAL_MS, undefined, { signal });
  }
}

/** Rejects when `stopSignal` aborts or the queue is unreachable. Adds each worker that takes a job to `workerIds`. */
async function runWorkerPool(
  pool: pg.Pool,
  dependencies: Dependencies,
  workerIds: Set<string>,
  stopSignal: AbortSignal,
): Promise<void> {
  const failure = new AbortController();
  const events: WorkerEvents = new EventEmitter();
  events.on('job:start', ({ worker }) => workerIds.add(worker.workerId));
  events.on('worker:getJob:error', ({ error }) => failure.abort(error));
  // A worker that cannot record a job's result exits, and the library does not replace it.
  events.on('worker:fatalError', ({ error }) => failure.abort(error));

  const logger = createWorkerLogger(dependencies.logger);
  const options = { concurrency: CONCURRENT_JOB_COUNT, events, logger, noHandleSignals: true };
  const workerPool = runTaskList(options, createTaskList(dependencies), pool);
  try {
    await scheduleJobs(dependencies, AbortSignal.any([stopSignal, failure.signal]));
  } finally {
    await workerPool.gracefulShutdown();
  }
}

/** Runs jobs in the background, and restarts after every database failure. `stop` waits for running jobs. */
export function startWorker(pool: pg.Pool, dependencies: Dependencies): { stop(): Promise<void> } {
  const shutdown = new AbortController();
  const workerIds = new Set<string>();

  async function maintainWorkerPool(): Promise<void> {
    while (!shutdown.signal.aborted) {
      try {
        await unlockJobs(dependencies.db, [...workerIds]);
        workerIds.clear();
        await runWorkerPool(pool, dependencies, workerIds, shutdown.signal);
      } catch (error) {
        if (shutdown.signal.aborted) return;
        dependencies.logger.warn({ err: error }, 'The job worker failed and will restart');
        await sleep(RESTART_DELAY_MS);
      }
    }
  }

  const workerLoop = maintainWorkerPool();
  return {
    stop() {
      shutdown.abort();
      return workerLoop;
    },
  };
}
