import { z } from 'zod';

/** The car's wall clock as `YYYY-MM-DDTHH:MM:SS`, without a time zone. */
export type LocalTimestamp = string;

export const localTimestampSchema = z.string().regex(/^\d{4}-\d{2}-\d{2}T\d{2}:\d{2}:\d{2}$/);

/**
 * Returns "local milliseconds": the wall-clock fields read as if they were UTC. Differences and
 * formatting are then independent of the phone's time zone.
 */
export function toLocalMs(timestamp: LocalTimestamp): number {
  return Date.parse(`${timestamp}Z`);
}

export function toLocalTimestamp(localMs: number): LocalTimestamp {
  return new Date(localMs).toISOString().slice(0, 19);
}

/** Converts an instant to the phone's wall clock. */
export function convertEpochToLocalMs(epochMs: number): number {
  return epochMs - new Date(epochMs).getTimezoneOffset() * 60_000;
}

/** Converts a wall-clock time to an instant. A null `utcOffsetMinutes` selects the phone's time zone. */
export function convertLocalToEpochMs(localMs: number, utcOffsetMinutes: number | null): number {
  if (utcOffsetMinutes !== null) return localMs - utcOffsetMinutes * 60_000;
  return new Date(new Date(localMs).toISOString().slice(0, -1)).getTime();
}
