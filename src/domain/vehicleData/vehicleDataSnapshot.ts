import { z } from 'zod';
import { findLastIndexAtOrBefore } from '../math/findLastIndexAtOrBefore';

/** A null field was not reported by the owner's logger. */
export const vehicleDataSnapshotSchema = z.object({
  epochMs: z.number(),
  batteryPct: z.number().nullable(),
  rangeKm: z.number().nullable(),
  powerKw: z.number().nullable(),
  tempC: z.number().nullable(),
  odometerKm: z.number().nullable(),
  assistVersion: z.string().nullable(),
});

export type VehicleDataSnapshot = z.infer<typeof vehicleDataSnapshotSchema>;

/** `startEpochMs` is inclusive and `endEpochMs` is exclusive. */
export type EpochRange = { startEpochMs: number; endEpochMs: number };

export const MAX_SNAPSHOT_DISTANCE_MS = 10 * 60_000;

/** `snapshots` is ordered by `epochMs`. Of two equally near snapshots, the later one is returned. */
export function findNearestSnapshot(
  snapshots: readonly VehicleDataSnapshot[],
  epochMs: number,
): VehicleDataSnapshot | null {
  const getDistanceMs = (snapshot?: VehicleDataSnapshot): number =>
    snapshot ? Math.abs(snapshot.epochMs - epochMs) : Infinity;
  const index = findLastIndexAtOrBefore(snapshots, epochMs, (snapshot) => snapshot.epochMs);
  const [earlier, later] = [snapshots[index], snapshots[index + 1]];
  const nearest = getDistanceMs(earlier) < getDistanceMs(later) ? earlier : later;
  return nearest && getDistanceMs(nearest) <= MAX_SNAPSHOT_DISTANCE_MS ? nearest : null;
}
