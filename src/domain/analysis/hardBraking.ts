import { STANDARD_GRAVITY, type TelemetrySample, type TelemetryTrack } from '../telemetry/telemetrySample';
import type { TimeRange } from '../time/timeRange';

export type HardBrakingMarker = TimeRange & {
  peakDecelerationG: number;
  startSpeedKph: number;
  endSpeedKph: number;
  /** From releasing the accelerator to pressing the brake. Null if the pedals do not show it. */
  reactionTimeMs: number | null;
};

/** Indexes into a run. The sample at `endIndex` is the first one below the threshold, or the run's last. */
type SampleSpan = { startIndex: number; endIndex: number };

/** In m/s². */
const MIN_HARD_DECELERATION = 4;
const MIN_HARD_BRAKING_MS = 300;
const MIN_MARKER_SEPARATION_MS = 1000;
const MAX_REACTION_TIME_MS = 3000;

function getDeceleration(sample: TelemetrySample): number {
  return sample.isReversing ? -sample.ay : sample.ay;
}

function getSample(run: TelemetryTrack, index: number): TelemetrySample {
  return run[index] as TelemetrySample;
}

function getElapsedMs(run: TelemetryTrack, startIndex: number, endIndex: number): number {
  return getSample(run, endIndex).eventTimeMs - getSample(run, startIndex).eventTimeMs;
}

/** `run` holds no gap. */
export function findHardBrakingMarkers(run: TelemetryTrack): HardBrakingMarker[] {
  return findHardBrakingSpans(run).map((span) => {
    const [firstSample, lastSample] = [getSample(run, span.startIndex), getSample(run, span.endIndex)];
    const peakDeceleration = run
      .slice(span.startIndex, span.endIndex + 1)
      .reduce((peak, sample) => Math.max(peak, getDeceleration(sample)), 0);
    return {
      startMs: firstSample.eventTimeMs,
      endMs: lastSample.eventTimeMs,
      peakDecelerationG: peakDeceleration / STANDARD_GRAVITY,
      startSpeedKph: firstSample.speedKph,
      endSpeedKph: lastSample.speedKph,
      reactionTimeMs: getReactionTimeMs(run, span),
    };
  });
}

function findHardBrakingSpans(run: TelemetryTrack): SampleSpan[] {
  const spans: SampleSpan[] = [];
  let startIndex = -1;
  run.forEach((sample, index) => {
    const isHard = getDeceleration(sample) >= MIN_HARD_DECELERATION;
    if (isHard && startIndex < 0) startIndex = index;
    if (startIndex < 0 || (isHard && index < run.length - 1)) return;

    if (getElapsedMs(run, startIndex, index) >= MIN_HARD_BRAKING_MS) {
      const previousSpan = spans[spans.length - 1];
      if (previousSpan && getElapsedMs(run, previousSpan.endIndex, startIndex) < MIN_MARKER_SEPARATION_MS) {
        previousSpan.endIndex = index;
      } else {
        spans.push({ startIndex, endIndex: index });
      }
    }
    startIndex = -1;
  });
  return spans;
}

/** Returns the start of the first brake press that overlaps `span`, or -1. */
function findBrakePressIndex(run: TelemetryTrack, { startIndex, endIndex }: SampleSpan): number {
  let index = startIndex;
  while (index < endIndex && !getSample(run, index).brake) index += 1;
  if (index === endIndex) return -1;
  while (run[index - 1]?.brake) index -= 1;
  return index;
}

function getReactionTimeMs(run: TelemetryTrack, span: SampleSpan): number | null {
  const pressIndex = findBrakePressIndex(run, span);
  for (let index = pressIndex; index >= 0; index -= 1) {
    const sample = getSample(run, index);
    // The pedals record the driver alone, so they show no reaction while an assist drives.
    if (sample.assistState !== 'off') return null;
    if (sample.accelPct > 0) return index < pressIndex ? getElapsedMs(run, index + 1, pressIndex) : null;
    if (getElapsedMs(run, index, pressIndex) > MAX_REACTION_TIME_MS) return null;
  }
  return null;
}
