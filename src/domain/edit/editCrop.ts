import { clamp } from '../math/clamp';
import type { Point } from '../math/geometry';
import { getRectCenter } from '../math/rect';
import { FILL_CROP, getMinimumZoom, MAX_CROP_ZOOM, projectPicture } from './crop';
import type { FrameSource } from './frameSources';
import type { Project } from './project';

/** Returns the zoom that is in effect, which the slot's shape can raise above the stored one. */
export function getEffectiveZoom(project: Project, { camera, pictureSize, slotRect }: FrameSource): number {
  return Math.max((project.crops[camera] ?? FILL_CROP).zoom, getMinimumZoom(pictureSize, slotRect));
}

/** Multiplies the zoom by `zoomFactor`, and moves the picture by `offset` output pixels as far as its edges allow. */
export function adjustCrop(
  project: Project,
  source: FrameSource,
  offset: Point,
  zoomFactor: number,
): Project {
  const { camera, pictureSize, slotRect, isMirrored } = source;
  const minimumZoom = getMinimumZoom(pictureSize, slotRect);
  const zoom = clamp(getEffectiveZoom(project, source) * zoomFactor, minimumZoom, MAX_CROP_ZOOM);
  const zoomedCrop = { ...(project.crops[camera] ?? FILL_CROP), zoom };
  const { cropRect, destinationRect } = projectPicture(zoomedCrop, pictureSize, slotRect);
  const center = getRectCenter(cropRect);
  const shiftX = ((isMirrored ? offset.x : -offset.x) * cropRect.width) / destinationRect.width;
  const shiftY = (-offset.y * cropRect.height) / destinationRect.height;
  const crop = {
    zoom,
    centerX: clamp(center.x + shiftX, cropRect.width / 2, 1 - cropRect.width / 2),
    centerY: clamp(center.y + shiftY, cropRect.height / 2, 1 - cropRect.height / 2),
  };
  return { ...project, crops: { ...project.crops, [camera]: crop } };
}
