import { createTaskList, JOBS } from '@bus/server/jobs/worker';
import { createWorkerLogger } from '@bus/server/logger';
import { runOnce } from 'graphile-worker';
import type { DevEnvironment } from './environment';

/** Runs every scheduled job once, then every enqueued job that is due. */
export async function runJobs(environment: DevEnvironment): Promise<void> {
  for (const job of JOBS) {
    if (job.schedule !== undefined) await job.run(environment, {});
  }
  await runOnce({
    pgPool: environment.pool,
    taskList: createTaskList(environment),
    logger: createWorkerLogger(environment.logger),
    noHandleSignals: true,
  });
}
