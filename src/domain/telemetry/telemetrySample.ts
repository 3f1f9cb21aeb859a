import { findLastIndexAtOrBefore } from '../math/findLastIndexAtOrBefore';

export type Gear = 'P' | 'R' | 'N' | 'D';

export type AssistState = 'off' | 'autosteer' | 'selfDriving' | 'cruiseControl';

export type TelemetrySample = {
  /** Event time of the video frame that carries the sample. */
  eventTimeMs: number;
  /** Unsigned. */
  speedKph: number;
  /** True if the recorded speed is negative. */
  isReversing: boolean;
  /** Positive to the right. */
  steeringDeg: number;
  brake: boolean;
  /** 0 to 100. */
  accelPct: number;
  gear: Gear;
  blinkerL: boolean;
  blinkerR: boolean;
  assistState: AssistState;
  /** `lat` and `lon` are both null without a position fix. */
  lat: number | null;
  lon: number | null;
  /** Clockwise from north, in [0, 360). */
  headingDeg: number;
  /** In m/s². `ax` is positive in a right turn; `ay` is longitudinal and positive when braking. */
  ax: number;
  ay: number;
  az: number;
  /** Set where recorded time is absent before this sample although event time continues. */
  followsRecordingGap?: true;
};

/** The samples of an event, ordered by `eventTimeMs`. */
export type TelemetryTrack = readonly TelemetrySample[];

/** Samples further apart than this are separated by a gap in telemetry. */
export const MAX_SAMPLE_AGE_MS = 500;

export function isGapBetween(earlierSample: TelemetrySample, laterSample: TelemetrySample): boolean {
  return (
    laterSample.eventTimeMs - earlierSample.eventTimeMs > MAX_SAMPLE_AGE_MS ||
    laterSample.followsRecordingGap === true
  );
}

/** Returns the runs of samples that hold no gap. */
export function splitAtGaps(track: TelemetryTrack): TelemetryTrack[] {
  const runs: TelemetryTrack[] = [];
  let startIndex = 0;
  track.forEach((sample, index) => {
    const nextSample = track[index + 1];
    if (nextSample && !isGapBetween(sample, nextSample)) return;
    runs.push(track.slice(startIndex, index + 1));
    startIndex = index + 1;
  });
  return runs;
}

/** Returns the index of the latest sample at or before `eventTimeMs`, or -1. */
export function findSampleIndex(track: TelemetryTrack, eventTimeMs: number): number {
  return findLastIndexAtOrBefore(track, eventTimeMs, (sample) => sample.eventTimeMs);
}

export function findSampleAt(track: TelemetryTrack, eventTimeMs: number): TelemetrySample | null {
  const sample = track[findSampleIndex(track, eventTimeMs)];
  return sample && eventTimeMs - sample.eventTimeMs <= MAX_SAMPLE_AGE_MS ? sample : null;
}

/** In m/s². */
export const STANDARD_GRAVITY = 9.81;

export function getGForce({ ax, ay }: Pick<TelemetrySample, 'ax' | 'ay'>): number {
  return Math.hypot(ax, ay) / STANDARD_GRAVITY;
}
