import { DAY_MS } from '../src/domain/time/timeUnits';
import type { EpochRange, VehicleDataSnapshot } from '../src/domain/vehicleData/vehicleDataSnapshot';

const SNAPSHOT_INTERVAL_MS = 10_000;
const FULL_RANGE_KM = 480;

/** Returns a plausible snapshot for every tenth second. Its values depend only on its time. */
export function generateSnapshots({ startEpochMs, endEpochMs }: EpochRange): VehicleDataSnapshot[] {
  const snapshots: VehicleDataSnapshot[] = [];
  const firstEpochMs = Math.ceil(startEpochMs / SNAPSHOT_INTERVAL_MS) * SNAPSHOT_INTERVAL_MS;
  for (let epochMs = firstEpochMs; epochMs < endEpochMs; epochMs += SNAPSHOT_INTERVAL_MS) {
    const dayFraction = (epochMs % DAY_MS) / DAY_MS;
    const batteryPct = Math.round(90 - 18 * dayFraction);
    snapshots.push({
      epochMs,
      batteryPct,
      rangeKm: Math.round((FULL_RANGE_KM * batteryPct) / 100),
      powerKw: Math.round(16 + 12 * Math.sin(epochMs / 17_000)),
      tempC: Math.round(17 + 4 * Math.cos(2 * Math.PI * dayFraction)),
      odometerKm: Math.round((epochMs / DAY_MS) * 2),
      assistVersion: '14.2.1',
    });
  }
  return snapshots;
}
