import { getBackoffMs } from './backoff';

/**
 * Runs `task` on request, never twice at once. Requests during a run cause one
 * more run. A run that throws is repeated with backoff.
 */
export function createScheduler(task: () => Promise<void>) {
  let activeRun: Promise<void> | null = null;
  let isRunRequested = false;
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runWhileRequested() {
    while (isRunRequested && !isStopped) {
      isRunRequested = false;
      clearTimeout(retryTimer);
      failureCount = await task().then(
        () => 0,
        () => failureCount + 1,
      );
    }
    activeRun = null;
    if (failureCount > 0 && !isStopped) {
      retryTimer = setTimeout(requestRun, getBackoffMs(failureCount));
    }
  }

  /** Resolves when the requested run has ended, however it ended. */
  async function requestRun() {
    if (!isStopped) {
      isRunRequested = true;
      // Deferred, so that a request made by `task` itself finds `activeRun` set.
      activeRun ??= Promise.resolve().then(runWhileRequested);
      await activeRun;
    }
  }

  function stopRuns() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { requestRun, stopRuns };
}
