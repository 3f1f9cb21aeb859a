import { findLastIndexAtOrBefore } from '../math/findLastIndexAtOrBefore';
import type { PlayableClip } from '../recording/eventTimeline';

/** `frameTimesMs` holds the clip time of every frame, in ascending order. */
export type ClipFrames = Pick<PlayableClip, 'startMs' | 'durationMs'> & { frameTimesMs: readonly number[] };

const NOMINAL_FRAME_DURATION_MS = 1000 / 36;

/**
 * Returns the event time of the middle of the target frame, so that a player's rounding cannot select its
 * neighbor. A step past either end of the clip lands just outside it. Where there is no frame, a step has
 * the nominal duration.
 */
export function getSteppedTimeMs(clip: ClipFrames | null, eventTimeMs: number, frameCount: number): number {
  if (!clip || eventTimeMs < clip.startMs) return eventTimeMs + frameCount * NOMINAL_FRAME_DURATION_MS;
  const { startMs, durationMs, frameTimesMs } = clip;
  const targetIndex =
    findLastIndexAtOrBefore(frameTimesMs, eventTimeMs - startMs, (timeMs) => timeMs) + frameCount;
  const frameStartMs = frameTimesMs[targetIndex];
  if (frameStartMs === undefined) return targetIndex < 0 ? startMs - 1 : startMs + durationMs + 1;
  return startMs + (frameStartMs + (frameTimesMs[targetIndex + 1] ?? durationMs)) / 2;
}
