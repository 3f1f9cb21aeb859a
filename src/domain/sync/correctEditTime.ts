/** Epoch milliseconds. The device's clock was read first, so latency never overstates its lead. */
export type ClockReadings = { deviceEpochMs: number; serverEpochMs: number };

/**
 * Returns the `updatedAt` with which a local edit is synced. It is free of the device clock's lead and
 * not in the server's future, so it blocks no later edit. It is after `previousUpdatedAt`, the version
 * that was edited, so a clock that is behind does not lose the edit.
 */
export function correctEditTime(
  updatedAt: number,
  previousUpdatedAt: number | null,
  { deviceEpochMs, serverEpochMs }: ClockReadings,
): number {
  const clockLeadMs = Math.max(deviceEpochMs - serverEpochMs, 0);
  const correctedUpdatedAt = Math.round(Math.min(updatedAt - clockLeadMs, serverEpochMs));
  return Math.max(correctedUpdatedAt, previousUpdatedAt === null ? 0 : previousUpdatedAt + 1);
}
