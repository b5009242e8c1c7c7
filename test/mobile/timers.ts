import { jest } from '@jest/globals';

/** Runs every fake timer that `operation` waits for, and settles like `operation`. */
export async function runWithTimers(operation) {
  await Promise.allSettled([operation, jest.runAllTimersAsync()]);
  return operation;
}
