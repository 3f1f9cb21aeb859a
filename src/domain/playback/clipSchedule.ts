import { clamp } from '../math/clamp';
import type { Camera } from '../recording/camera';
import { findSegmentAt, type EventTimeline, type PlayableClip } from '../recording/eventTimeline';

const NOMINAL_FRAME_RATE = 36;

export function getClipKey({ location }: PlayableClip): string {
  return `${location.rootId}/${location.filePath}`;
}

/**
 * Returns null where the camera shows "No video". A clip that starts late already counts before its
 * `startMs`, and the end of the event counts as its last frame.
 */
export function findClipAt(
  timeline: EventTimeline,
  camera: Camera,
  eventTimeMs: number,
): PlayableClip | null {
  const clip = findSegmentAt(timeline, eventTimeMs).clips[camera];
  if (clip?.status !== 'ok') return null;
  return Math.min(eventTimeMs, timeline.durationMs - 1) < clip.startMs + clip.durationMs ? clip : null;
}

/** Returns the time of the clip's picture: its first frame before it starts, its last one after it ends. */
export function getClipTimeMs(clip: PlayableClip, eventTimeMs: number): number {
  return clamp(eventTimeMs - clip.startMs, 0, Math.max(clip.durationMs - 1, 0));
}

export function isSegmentUnprobed(timeline: EventTimeline, eventTimeMs: number): boolean {
  return Object.values(findSegmentAt(timeline, eventTimeMs).clips).some((clip) => clip.status === 'unprobed');
}

/** Returns the middle of the target frame, so that variable frame times do not select its neighbor. */
export function getSteppedTimeMs(
  timeline: EventTimeline,
  camera: Camera,
  eventTimeMs: number,
  frameCount: number,
): number {
  const clip = findClipAt(timeline, camera, eventTimeMs);
  const originMs = clip?.startMs ?? 0;
  const frameDurationMs = 1000 / (clip?.frameRate ?? NOMINAL_FRAME_RATE);
  const frameIndex = Math.floor(
    (Math.min(eventTimeMs, timeline.durationMs - 1) - originMs) / frameDurationMs,
  );
  return clamp(originMs + (frameIndex + frameCount + 0.5) * frameDurationMs, 0, timeline.durationMs);
}
