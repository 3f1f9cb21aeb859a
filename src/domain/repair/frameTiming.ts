import { MAX_SEI_BYTES, parseFrameCounterSei } from '../telemetry/parseSei';
import type { NalSyntax } from './nalSyntax';
import type { Frame } from './splitFrames';

export type FrameTiming = {
  /** The mean time from one frame to the next. */
  frameDurationMs: number;
  /** The time for each step of the telemetry's frame counter. Null if it could not be measured. */
  counterStepMs: number | null;
};

export const NOMINAL_TIMING: FrameTiming = { frameDurationMs: 1000 / 36, counterStepMs: null };

/** A longer jump of the counter is a restart of the counter, not a run of dropped frames. */
const MAX_FRAME_GAP_MS = 2000;
const MIN_FRAME_GAP_MS = 1;

export function readFrameCounter({ leadingUnits }: Frame, { headerBytes }: NalSyntax): number | null {
  for (const { kind, bytes } of leadingUnits) {
    if (kind !== 'sei' || bytes.length > MAX_SEI_BYTES) continue;
    const frameCounter = parseFrameCounterSei(bytes.subarray(headerBytes));
    if (frameCounter !== null) return frameCounter;
  }
  return null;
}

/** Returns the time between two consecutive frames. Their counters show where the car dropped frames. */
export function estimateFrameGapMs(
  { frameDurationMs, counterStepMs }: FrameTiming,
  previousCounter: number | null,
  counter: number | null,
): number {
  if (counterStepMs === null || previousCounter === null || counter === null) return frameDurationMs;
  const gapMs = (counter - previousCounter) * counterStepMs;
  return gapMs >= MIN_FRAME_GAP_MS && gapMs <= MAX_FRAME_GAP_MS ? gapMs : frameDurationMs;
}
