/** A null field was not reported by the owner's logger. */
export type VehicleDataSnapshot = {
  epochMs: number;
  batteryPct: number | null;
  rangeKm: number | null;
  powerKw: number | null;
  tempC: number | null;
  odometerKm: number | null;
  assistVersion: string | null;
};

const MAX_SNAPSHOT_DISTANCE_MS = 10 * 60_000;

export function findNearestSnapshot(
  snapshots: readonly VehicleDataSnapshot[],
  epochMs: number,
): VehicleDataSnapshot | null {
  let nearestSnapshot: VehicleDataSnapshot | null = null;
  let nearestDistanceMs = MAX_SNAPSHOT_DISTANCE_MS;
  for (const snapshot of snapshots) {
    const distanceMs = Math.abs(snapshot.epochMs - epochMs);
    if (distanceMs <= nearestDistanceMs) [nearestSnapshot, nearestDistanceMs] = [snapshot, distanceMs];
  }
  return nearestSnapshot;
}
