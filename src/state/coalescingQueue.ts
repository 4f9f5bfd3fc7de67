import { Mutex } from 'async-mutex';

import { MINUTE_MS } from '../domain/time';

const TASK_TIMEOUT_MS = MINUTE_MS;

type Task = () => Promise<void>;

export interface CoalescingQueue {
  /** Resolves when a task that started after this call has finished or timed out. */
  run(task: Task): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

/** Settles like `promise`, or resolves after `timeoutMs` if that is sooner. */
function waitWithTimeout(promise: Promise<void>, timeoutMs: number): Promise<void> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(resolve, timeoutMs);
    promise.finally(() => clearTimeout(timeoutId)).then(resolve, reject);
  });
}

/**
 * Runs equivalent tasks one at a time. Calls that wait behind the same task share one run. A task
 * that times out stops blocking the queue; if a later one overlaps it, a final run follows both.
 */
export function createCoalescingQueue(): CoalescingQueue {
  const mutex = new Mutex();
  let pendingRun: Promise<void> | null = null;
  let activeTaskCount = 0;
  let hasOverlap = false;

  async function executeTask(task: Task): Promise<void> {
    activeTaskCount += 1;
    hasOverlap = activeTaskCount > 1;
    try {
      await task();
    } finally {
      activeTaskCount -= 1;
      if (hasOverlap && activeTaskCount === 0) void run(task);
    }
  }

  function run(task: Task): Promise<void> {
    pendingRun ??= mutex.runExclusive(() => {
      pendingRun = null;
      return waitWithTimeout(executeTask(task), TASK_TIMEOUT_MS);
    });
    return pendingRun;
  }

  return { run, waitUntilIdle: () => mutex.waitForUnlock() };
}
