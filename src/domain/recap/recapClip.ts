import { CAMERA_SIDES } from '../library/libraryEntry';
import { clamp } from '../math/clamp';
import { findClipAt } from '../playback/clipSchedule';
import { CAMERAS, type Camera } from '../recording/camera';
import { findSegmentAt, type EventTimeline } from '../recording/eventTimeline';
import type { TimeRange } from '../time/timeRange';

export const RECAP_WINDOWS_MS = [5_000, 10_000, 20_000, 30_000, 60_000] as const;

/** The car goes on recording for about this long after a trigger. */
const TRIGGER_TO_END_MS = 60_000;

/** A null `camera` follows each event's trigger. */
export type RecapView = { camera: Camera | null; windowMs: number };

export const DEFAULT_RECAP_VIEW: RecapView = { camera: null, windowMs: RECAP_WINDOWS_MS[0] };

/** What the recap plays of one event. `hasVideo` is false if `camera` recorded nothing at the trigger. */
export type RecapClip = { camera: Camera; range: TimeRange; hasVideo: boolean };

export function getFallbackTriggerTimeMs(durationMs: number): number {
  return Math.max(durationMs - TRIGGER_TO_END_MS, 0);
}

/** The window is centered on the trigger, and shifts to keep its length at either end of the event. */
export function planRecapClip(timeline: EventTimeline, view: RecapView): RecapClip {
  const triggerTimeMs = timeline.triggerEventTimeMs ?? getFallbackTriggerTimeMs(timeline.durationMs);
  const windowMs = Math.min(view.windowMs, timeline.durationMs);
  const startMs = clamp(triggerTimeMs - windowMs / 2, 0, timeline.durationMs - windowMs);

  const hasVideo = (camera: Camera): boolean =>
    findSegmentAt(timeline, triggerTimeMs).clips[camera]?.status === 'unprobed' ||
    findClipAt(timeline, camera, triggerTimeMs) !== null;
  const triggerCamera = timeline.triggerCamera ?? 'front';
  const sameSideCameras = CAMERAS.filter((camera) => CAMERA_SIDES[camera] === CAMERA_SIDES[triggerCamera]);
  const camera =
    view.camera ?? [triggerCamera, ...sameSideCameras, ...CAMERAS].find(hasVideo) ?? triggerCamera;

  return { camera, range: { startMs, endMs: startMs + windowMs }, hasVideo: hasVideo(camera) };
}
