import { sumBy } from '../collections/sumBy';
import {
  getGForce,
  splitAtGaps,
  type TelemetrySample,
  type TelemetryTrack,
} from '../telemetry/telemetrySample';
import { HOUR_MS } from '../time/timeUnits';
import {
  computeAssistShares,
  findAssistRanges,
  sumDurationsMs,
  type AssistRange,
  type AssistShares,
} from './assistRanges';
import { findHardBrakingMarkers, type HardBrakingMarker } from './hardBraking';
import { computeSmoothnessScore } from './smoothness';

export type DriveAnalysis = {
  distanceKm: number;
  /** Over the time that has telemetry, stops included. */
  meanSpeedKph: number;
  topSpeed: { speedKph: number; eventTimeMs: number };
  peakGForce: { gForce: number; eventTimeMs: number; ax: number; ay: number };
  /** 0 to 100. Null for less than two windows of telemetry. */
  smoothnessScore: number | null;
  hardBrakingMarkers: HardBrakingMarker[];
  assistRanges: AssistRange[];
  assistShares: AssistShares;
};

/** Returns null for an empty track. No figure includes the time of a gap. */
export function analyzeDrive(track: TelemetryTrack): DriveAnalysis | null {
  if (track.length === 0) return null;
  const runs = splitAtGaps(track);
  const assistRanges = runs.flatMap(findAssistRanges);
  const distanceKm = sumBy(runs, computeDistanceKm);
  const measuredMs = sumDurationsMs(assistRanges);
  const fastestSample = findHighestSample(track, (sample) => sample.speedKph);
  const peakSample = findHighestSample(track, ({ ax, ay }) => ax * ax + ay * ay);
  const { eventTimeMs, ax, ay } = peakSample;
  return {
    distanceKm,
    meanSpeedKph: measuredMs > 0 ? (distanceKm * HOUR_MS) / measuredMs : fastestSample.speedKph,
    topSpeed: { speedKph: fastestSample.speedKph, eventTimeMs: fastestSample.eventTimeMs },
    peakGForce: { gForce: getGForce(peakSample), eventTimeMs, ax, ay },
    smoothnessScore: computeSmoothnessScore(runs),
    hardBrakingMarkers: runs.flatMap(findHardBrakingMarkers),
    assistRanges,
    assistShares: computeAssistShares(assistRanges),
  };
}

function findHighestSample(
  track: TelemetryTrack,
  getValue: (sample: TelemetrySample) => number,
): TelemetrySample {
  return track.reduce((highest, sample) => (getValue(sample) > getValue(highest) ? sample : highest));
}

/** Integrates speed, which unlike position is present in tunnels and does not drift at a standstill. */
function computeDistanceKm(run: TelemetryTrack): number {
  return run.reduce((distanceKm, sample, index) => {
    const previousSample = index > 0 ? (run[index - 1] as TelemetrySample) : sample;
    const meanSpeedKph = (previousSample.speedKph + sample.speedKph) / 2;
    return distanceKm + (meanSpeedKph * (sample.eventTimeMs - previousSample.eventTimeMs)) / HOUR_MS;
  }, 0);
}
