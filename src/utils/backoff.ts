const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** The delay after `failureCount` consecutive failures: 1 s, 2 s, 4 s … 60 s. */
export function getBackoffMs(failureCount: number) {
  return Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
}
