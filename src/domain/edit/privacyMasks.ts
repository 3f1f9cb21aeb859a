import { findLastIndexAtOrBefore } from '../math/findLastIndexAtOrBefore';
import type { Rect } from '../math/geometry';
import { expandRect, getBoundingRect, intersectRects, mapRect, roundRect } from '../math/rect';
import { colors } from '../overlay/colors';
import type { DrawCommand } from '../overlay/drawCommand';
import type { AnimatedLayer } from '../overlay/layer';
import { memoizeLast } from '../overlay/memoizeLast';
import { createMatrix, createRectPath, fillPath } from '../overlay/shapes';
import type { PlayableClip, TimelineSegment } from '../recording/eventTimeline';
import { isTimeInRange, type TimeRange } from '../time/timeRange';
import type { FrameSource } from './frameSources';
import type { MaskKeyframe, TimelineMask } from './projectTimes';

const MASK_COLOR = colors.surface;

/** Output pixels. Scaling and chroma subsampling spread a subject's edge by about this much. */
const MASK_BLEED = 2;

/** Longer than a frame at 24 fps. The frame on which a mask starts or ends is also shown just outside its range. */
const MASK_TIME_MARGIN_MS = 50;

const NO_COMMANDS: DrawCommand[] = [];

type SourceGeometry = Pick<FrameSource, 'cropRect' | 'destinationRect' | 'isMirrored'>;

export function isMaskActive(mask: TimelineMask, eventTimeMs: number): boolean {
  return eventTimeMs >= mask.startMs - MASK_TIME_MARGIN_MS && eventTimeMs < mask.endMs + MASK_TIME_MARGIN_MS;
}

/** Interpolates linearly between keyframes, and holds the first and the last one. */
export function getMaskRectAt(keyframes: readonly MaskKeyframe[], eventTimeMs: number): Rect {
  const index = findLastIndexAtOrBefore(keyframes, eventTimeMs, (keyframe) => keyframe.eventTimeMs);
  const previous = keyframes[Math.max(index, 0)] as MaskKeyframe;
  const next = keyframes[index + 1];
  if (index < 0 || !next) return previous.rect;
  const fraction = (eventTimeMs - previous.eventTimeMs) / (next.eventTimeMs - previous.eventTimeMs);
  const interpolateField = (key: keyof Rect): number =>
    previous.rect[key] + (next.rect[key] - previous.rect[key]) * fraction;
  return {
    x: interpolateField('x'),
    y: interpolateField('y'),
    width: interpolateField('width'),
    height: interpolateField('height'),
  };
}

function mirrorRect(rect: Rect, { destinationRect, isMirrored }: SourceGeometry): Rect {
  return isMirrored
    ? { ...rect, x: 2 * destinationRect.x + destinationRect.width - rect.x - rect.width }
    : rect;
}

/** Converts fractions of the camera's picture to output pixels. The result can leave the slot. */
export function convertPictureToFrameRect(rect: Rect, source: SourceGeometry): Rect {
  return mirrorRect(mapRect(rect, source.cropRect, source.destinationRect), source);
}

export function convertFrameToPictureRect(rect: Rect, source: SourceGeometry): Rect {
  return mapRect(mirrorRect(rect, source), source.destinationRect, source.cropRect);
}

/** Returns a range that contains every event time at which `clip` shows the same frame as at `eventTimeMs`. */
function getHeldRange(segment: TimelineSegment, clip: PlayableClip | null, eventTimeMs: number): TimeRange {
  const marginMs = Math.max(MASK_TIME_MARGIN_MS, clip ? 1000 / clip.frameRate : 0);
  // A clip that starts late shows its first frame from the start of the segment.
  const clipStartMs = clip?.startMs ?? segment.startMs;
  const isLateFirstFrame = clipStartMs > segment.startMs && eventTimeMs < clipStartMs + marginMs;
  return {
    startMs: (isLateFirstFrame ? segment.startMs : eventTimeMs) - marginMs,
    endMs: Math.max(eventTimeMs, clipStartMs) + marginMs,
  };
}

/**
 * The picture advances in frames and the mask continuously, so a mask at one instant would run ahead of a fast
 * subject. Returns the rectangle that covers all of the mask's positions during `heldRange`.
 */
function getSweptRect({ keyframes }: TimelineMask, heldRange: TimeRange): Rect {
  return getBoundingRect([
    getMaskRectAt(keyframes, heldRange.startMs),
    getMaskRectAt(keyframes, heldRange.endMs),
    ...keyframes.filter(({ eventTimeMs }) => isTimeInRange(eventTimeMs, heldRange)).map(({ rect }) => rect),
  ]);
}

/** Returns no layer if the mask's camera is not visible. Insets above that camera stay uncovered. */
export function createMaskLayers(
  mask: TimelineMask,
  sources: readonly FrameSource[],
  segment: TimelineSegment,
): AnimatedLayer[] {
  const sourceIndex = sources.findIndex(({ camera }) => camera === mask.camera);
  const source = sources[sourceIndex];
  if (!source) return [];
  const insetRects = sources.slice(sourceIndex + 1).map(({ destinationRect }) => destinationRect);
  const getPixelRect = (pictureRect: Rect): Rect | null =>
    intersectRects(
      roundRect(expandRect(convertPictureToFrameRect(pictureRect, source), MASK_BLEED)),
      source.destinationRect,
    );
  const bounds = getPixelRect(getBoundingRect(mask.keyframes.map(({ rect }) => rect)));
  if (!bounds) return [];

  const draw = memoizeLast((x: number, y: number, width: number, height: number): DrawCommand[] => {
    const rect = { x, y, width, height };
    const holes = insetRects.flatMap((insetRect) => intersectRects(rect, insetRect) ?? []);
    return [
      fillPath([rect, ...holes].flatMap(createRectPath), MASK_COLOR, createMatrix(-bounds.x, -bounds.y)),
    ];
  });
  const getCommands = (eventTimeMs: number): DrawCommand[] => {
    const heldRange = getHeldRange(segment, source.clip, eventTimeMs);
    const isActive = heldRange.endMs >= mask.startMs && heldRange.startMs < mask.endMs;
    const rect = isActive && getPixelRect(getSweptRect(mask, heldRange));
    return rect ? draw(rect.x, rect.y, rect.width, rect.height) : NO_COMMANDS;
  };
  return [{ id: `mask-${mask.id}`, overlayId: null, bounds, opacity: 1, getCommands }];
}
