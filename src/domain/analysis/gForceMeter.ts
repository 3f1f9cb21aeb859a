import {
  findSampleAt,
  findSampleIndex,
  isGapBetween,
  type TelemetrySample,
  type TelemetryTrack,
} from '../telemetry/telemetrySample';

/** In g: the outer ring of a G-force meter, and the value from which its bubble has the alert color. */
export const G_FORCE_FULL_SCALE = 0.9;
export const G_FORCE_ALERT_THRESHOLD = 0.4;

const TRAIL_MS = 2000;
const TRAIL_POINT_SPACING_MS = 125;

/** Returns recent samples, the current one first. The trail ends at a gap, and is empty inside one. */
export function getGForceTrail(track: TelemetryTrack, eventTimeMs: number): TelemetrySample[] {
  const currentSample = findSampleAt(track, eventTimeMs);
  if (!currentSample) return [];
  const trail = [currentSample];
  for (let index = findSampleIndex(track, eventTimeMs); index > 0; index -= 1) {
    const [earlier, later] = [track[index - 1], track[index]] as [TelemetrySample, TelemetrySample];
    if (isGapBetween(earlier, later) || eventTimeMs - earlier.eventTimeMs > TRAIL_MS) break;
    // Points are picked on a fixed grid of event time, so the trail does not shimmer as it advances.
    const isOnGrid =
      Math.floor(earlier.eventTimeMs / TRAIL_POINT_SPACING_MS) <
      Math.floor(later.eventTimeMs / TRAIL_POINT_SPACING_MS);
    if (isOnGrid) trail.push(earlier);
  }
  return trail;
}
