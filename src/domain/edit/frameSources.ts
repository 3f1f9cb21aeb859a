import type { Rect, Size } from '../math/geometry';
import { isCameraMirrored } from '../playback/mirroring';
import type { Camera } from '../recording/camera';
import type { PlayableClip, TimelineSegment } from '../recording/eventTimeline';
import { FILL_CROP, projectPicture, type PictureProjection } from './crop';
import type { EventData } from './eventData';
import { assignSlotCamera, resolveSlotCameras } from './layout';
import type { Project } from './project';
import { getSlotRects } from './slotRects';

/** Applies to a camera without a readable clip, whose slot shows no picture. */
const DEFAULT_PICTURE_SIZE: Size = { width: 1448, height: 938 };

export type FrameSource = PictureProjection & {
  camera: Camera;
  /** The camera's clip in the current segment, or null if it is absent, damaged or unprobed. */
  clip: PlayableClip | null;
  pictureSize: Size;
  /** Output pixels. It contains `destinationRect`, and is larger if the picture has black bars. */
  slotRect: Rect;
  isMirrored: boolean;
};

/** Returns one source per slot, in drawing order. `cutCamera` takes the primary slot. */
export function createFrameSources(
  { timeline, settings }: EventData,
  frameSize: Size,
  project: Project,
  segment: TimelineSegment,
  cutCamera: Camera | null,
): FrameSource[] {
  const layoutCameras = resolveSlotCameras(project.layoutId, project.slotCameras, timeline.cameras);
  const cameras = cutCamera ? assignSlotCamera(layoutCameras, 0, cutCamera) : layoutCameras;
  const slotRects = getSlotRects(project.layoutId, project.orientation, cameras.length, frameSize);
  return cameras.map((camera, slotIndex) => {
    const timelineClip = segment.clips[camera];
    const clip = timelineClip?.status === 'ok' ? timelineClip : null;
    const { width, height } = clip ?? DEFAULT_PICTURE_SIZE;
    const slotRect = slotRects[slotIndex] as Rect;
    return {
      ...projectPicture(project.crops[camera] ?? FILL_CROP, { width, height }, slotRect),
      camera,
      clip,
      pictureSize: { width, height },
      slotRect,
      isMirrored: project.isMirroringAllowed && isCameraMirrored(camera, settings.areRearCamerasMirrored),
    };
  });
}
