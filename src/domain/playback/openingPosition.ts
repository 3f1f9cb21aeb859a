import type { Camera } from '../recording/camera';
import type { EventTimeline } from '../recording/eventTimeline';
import { findClipAt } from './clipSchedule';

const TRIGGER_LEAD_MS = 10_000;

export function getOpeningTimeMs(timeline: EventTimeline): number {
  return Math.max((timeline.triggerEventTimeMs ?? 0) - TRIGGER_LEAD_MS, 0);
}

/** The trigger camera, else the front one, unless only another camera has a picture at `eventTimeMs`. */
export function getOpeningCamera(timeline: EventTimeline, eventTimeMs: number): Camera {
  const { triggerCamera, cameras } = timeline;
  const candidates = triggerCamera && cameras.includes(triggerCamera) ? [triggerCamera, ...cameras] : cameras;
  return candidates.find((camera) => findClipAt(timeline, camera, eventTimeMs)) ?? candidates[0] ?? 'front';
}
