import { z } from 'zod';
import { clamp } from '../math/clamp';
import type { Rect, Size } from '../math/geometry';
import { constrainToUnitRect, createCenteredRect, getRectCenter, roundRect } from '../math/rect';
import { fractionSchema } from './overlayItem';

export const MAX_CROP_ZOOM = 4;

/** Independent of the slot's shape, so that it still frames its subject in another layout. */
export const cropSchema = z.object({
  /** 1 fills the slot. Smaller values show more, up to the whole picture between black bars. */
  zoom: z.number().min(0).max(MAX_CROP_ZOOM),
  /** Fractions of the unmirrored picture. */
  centerX: fractionSchema,
  centerY: fractionSchema,
});

export type Crop = z.infer<typeof cropSchema>;

export const FILL_CROP: Crop = { zoom: 1, centerX: 0.5, centerY: 0.5 };
export const WHOLE_PICTURE_CROP: Crop = { ...FILL_CROP, zoom: 0 };

/** `cropRect` is in fractions of the unmirrored picture; `destinationRect` is in the unit of the slot. */
export type PictureProjection = { cropRect: Rect; destinationRect: Rect };

/** Returns the `zoom` at which the whole picture is visible. */
export function getMinimumZoom(pictureSize: Size, slotSize: Size): number {
  const ratio = pictureSize.width / pictureSize.height / (slotSize.width / slotSize.height);
  return Math.min(ratio, 1 / ratio);
}

/** The picture keeps its aspect ratio. */
export function projectPicture(crop: Crop, pictureSize: Size, slotRect: Rect): PictureProjection {
  const fillScale = Math.max(slotRect.width / pictureSize.width, slotRect.height / pictureSize.height);
  const scale = fillScale * clamp(crop.zoom, getMinimumZoom(pictureSize, slotRect), MAX_CROP_ZOOM);
  const scaledWidth = pictureSize.width * scale;
  const scaledHeight = pictureSize.height * scale;
  const width = Math.min(scaledWidth, slotRect.width);
  const height = Math.min(scaledHeight, slotRect.height);
  const cropSize = { width: width / scaledWidth, height: height / scaledHeight };
  return {
    cropRect: constrainToUnitRect(createCenteredRect({ x: crop.centerX, y: crop.centerY }, cropSize)),
    destinationRect: roundRect(createCenteredRect(getRectCenter(slotRect), { width, height })),
  };
}
