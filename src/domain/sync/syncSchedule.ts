export const POLL_INTERVAL_MS = 15_000;
export const EDIT_DELAY_MS = 500;

const FIRST_RETRY_DELAY_MS = 2_000;
// Below one minute, so that an edit arrives within a minute of the backend's recovery.
const MAX_RETRY_DELAY_MS = 40_000;

/**
 * Exponential backoff, never shorter than `retryAfterMs`. `randomFraction` (0 to 1) shortens the
 * backoff by up to a half, so that devices do not retry in step.
 */
export function getRetryDelayMs(failureCount: number, retryAfterMs: number, randomFraction: number): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return Math.max(backoffMs * (1 - randomFraction / 2), retryAfterMs);
}
