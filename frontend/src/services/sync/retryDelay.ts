const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Doubles with each failure. Half of it is random, so that devices do not return together after an outage. */
export function getRetryDelay(failureCount: number): number {
  const maxDelayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1),
    MAX_RETRY_DELAY_MS,
  );
  return (maxDelayMs * (1 + Math.random())) / 2;
}
