import { DAY_MS } from '../time/timeUnits';

// Absorbs a device clock that is behind the server's, which would show a new 14-day trial as 15 days.
const CLOCK_TOLERANCE_MS = 3_600_000;

/** A started day counts as a whole one. 0 means that access has ended. */
export function getRemainingDayCount(accessEndsAt: number, currentEpochMs: number): number {
  const remainingMs = accessEndsAt - currentEpochMs;
  return remainingMs > 0 ? Math.max(Math.ceil((remainingMs - CLOCK_TOLERANCE_MS) / DAY_MS), 1) : 0;
}
