import type { Rect } from '../math/geometry';
import { constrainToUnitRect, createCenteredRect, getRectCenter } from '../math/rect';
import type { Camera } from '../recording/camera';
import type { EventTimeline } from '../recording/eventTimeline';
import { toStoredTime } from '../recording/storedTime';
import type { TimeRange } from '../time/timeRange';
import { WHOLE_PICTURE_CROP } from './crop';
import type { FrameSource } from './frameSources';
import { LAYOUT } from './layout';
import type { Project, StoredMask } from './project';
import { locateTime, toStoredEnds } from './projectTimes';

/** Half a frame at 36 fps: a second change on the same frame replaces the first. */
export const KEYFRAME_TOLERANCE_MS = 14;

/** Of the shorter side of the visible picture. */
const DEFAULT_MASK_SIZE = { width: 0.4, height: 0.24 };

/** The new mask is centered in what `source` shows, and lasts for the whole event. */
export function addMask(
  project: Project,
  timeline: EventTimeline,
  id: string,
  source: FrameSource,
  eventTimeMs: number,
): Project {
  const { cropRect, destinationRect, camera } = source;
  const side = Math.min(destinationRect.width, destinationRect.height);
  const rect = createCenteredRect(getRectCenter(cropRect), {
    width: (cropRect.width * DEFAULT_MASK_SIZE.width * side) / destinationRect.width,
    height: (cropRect.height * DEFAULT_MASK_SIZE.height * side) / destinationRect.height,
  });
  const keyframes = [{ ...toStoredTime(timeline, eventTimeMs), rect }];
  const mask = { id, camera, start: null, end: null, keyframes };
  return { ...project, masks: [...project.masks, mask] };
}

/** Returns the view of `project` in which the masks of `camera` are edited: its whole picture and nothing else. */
export function enlargeCamera(project: Project, camera: Camera): Project {
  return {
    ...project,
    layoutId: LAYOUT.single,
    orientation: 'landscape',
    slotCameras: [camera],
    crops: { [camera]: WHOLE_PICTURE_CROP },
    overlays: [],
    areDirectorCutsApplied: false,
  };
}

export function removeMask(project: Project, id: string): Project {
  return { ...project, masks: project.masks.filter((mask) => mask.id !== id) };
}

function updateMask(
  project: Project,
  id: string,
  getChanges: (mask: StoredMask) => Partial<StoredMask>,
): Project {
  return {
    ...project,
    masks: project.masks.map((mask) => (mask.id === id ? { ...mask, ...getChanges(mask) } : mask)),
  };
}

export function setMaskRange(
  project: Project,
  timeline: EventTimeline,
  id: string,
  range: TimeRange,
): Project {
  return updateMask(project, id, () => toStoredEnds(timeline, range));
}

function omitKeyframeAt(
  mask: StoredMask,
  timeline: EventTimeline,
  eventTimeMs: number,
): StoredMask['keyframes'] {
  return mask.keyframes.filter(
    (keyframe) => Math.abs(locateTime(timeline, keyframe) - eventTimeMs) > KEYFRAME_TOLERANCE_MS,
  );
}

/** `rect` is in fractions of the camera's picture. */
export function setMaskKeyframe(
  project: Project,
  timeline: EventTimeline,
  id: string,
  eventTimeMs: number,
  rect: Rect,
): Project {
  const keyframe = { ...toStoredTime(timeline, eventTimeMs), rect: constrainToUnitRect(rect) };
  return updateMask(project, id, (mask) => ({
    keyframes: [...omitKeyframeAt(mask, timeline, eventTimeMs), keyframe],
  }));
}

/** The last keyframe stays. */
export function removeMaskKeyframe(
  project: Project,
  timeline: EventTimeline,
  id: string,
  eventTimeMs: number,
): Project {
  return updateMask(project, id, (mask) => {
    const keyframes = omitKeyframeAt(mask, timeline, eventTimeMs);
    return keyframes.length > 0 ? { keyframes } : {};
  });
}
