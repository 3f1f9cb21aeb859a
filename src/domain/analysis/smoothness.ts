import { sumBy } from '../collections/sumBy';
import { clamp } from '../math/clamp';
import type { TelemetryTrack } from '../telemetry/telemetrySample';

/** Jerk between single frames is mostly sensor noise, so acceleration is averaged over windows first. */
const WINDOW_MS = 500;
const PENALTY_PER_JERK = 10;
const MAX_SCORE = 100;

type WindowSum = { index: number; sampleCount: number; ax: number; ay: number };

function sumByWindow(run: TelemetryTrack): WindowSum[] {
  const sums: WindowSum[] = [];
  run.forEach((sample) => {
    const index = Math.floor(sample.eventTimeMs / WINDOW_MS);
    let sum = sums[sums.length - 1];
    if (sum?.index !== index) {
      sum = { index, sampleCount: 0, ax: 0, ay: 0 };
      sums.push(sum);
    }
    sum.sampleCount += 1;
    sum.ax += sample.ax;
    sum.ay += sample.ay;
  });
  return sums;
}

/** Returns jerks in m/s³. The windows of a run are adjacent, because a run skips at most `WINDOW_MS`. */
function listJerks(run: TelemetryTrack): number[] {
  const sums = sumByWindow(run);
  return sums.slice(1).map((later, index) => {
    const earlier = sums[index] as WindowSum;
    const changeX = later.ax / later.sampleCount - earlier.ax / earlier.sampleCount;
    const changeY = later.ay / later.sampleCount - earlier.ay / earlier.sampleCount;
    return Math.hypot(changeX, changeY) / (WINDOW_MS / 1000);
  });
}

/** Returns 0 to 100, or null if no run spans two windows. */
export function computeSmoothnessScore(runs: readonly TelemetryTrack[]): number | null {
  const jerks = runs.flatMap(listJerks);
  if (jerks.length === 0) return null;
  const meanJerk = sumBy(jerks, (jerk) => jerk) / jerks.length;
  return Math.round(MAX_SCORE - clamp(meanJerk * PENALTY_PER_JERK, 0, MAX_SCORE));
}

export function rateSmoothness(score: number): 'Great' | 'Good' | 'Fair' | 'Rough' {
  if (score >= 90) return 'Great';
  if (score >= 75) return 'Good';
  return score >= 50 ? 'Fair' : 'Rough';
}
