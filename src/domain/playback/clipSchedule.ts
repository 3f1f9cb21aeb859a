import { getLocationKey } from '../files/fileLocation';
import { clamp } from '../math/clamp';
import type { Camera } from '../recording/camera';
import { findSegmentAt, type EventTimeline, type PlayableClip } from '../recording/eventTimeline';

export function getClipKey({ location }: PlayableClip): string {
  return getLocationKey(location);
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
