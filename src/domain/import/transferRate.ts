/** A shorter measurement is dominated by buffering. */
const MIN_MEASUREMENT_MS = 1_000;

/** Returns units per second, or null until the measurement is long enough. */
export function measureRate(finishedAmount: number, elapsedMs: number): number | null {
  return elapsedMs >= MIN_MEASUREMENT_MS && finishedAmount > 0 ? (finishedAmount * 1000) / elapsedMs : null;
}

export function estimateRemainingMs(remainingAmount: number, ratePerSecond: number | null): number | null {
  return ratePerSecond === null ? null : Math.round((Math.max(remainingAmount, 0) * 1000) / ratePerSecond);
}
