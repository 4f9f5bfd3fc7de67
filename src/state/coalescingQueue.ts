import { Mutex } from 'async-mutex';

export interface CoalescingQueue {
  /** Resolves when a task that started after this call has finished. */
  run(task: () => Promise<void>): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

/** Runs equivalent tasks one at a time. Calls that wait behind the same task share one run. */
export function createCoalescingQueue(): CoalescingQueue {
  const mutex = new Mutex();
  let pendingRun: Promise<void> | null = null;
  return {
    run(task) {
      pendingRun ??= mutex.runExclusive(() => {
        pendingRun = null;
        return task();
      });
      return pendingRun;
    },
    waitUntilIdle: () => mutex.waitForUnlock(),
  };
}
