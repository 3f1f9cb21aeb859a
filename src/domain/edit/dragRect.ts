import type { Point, Rect } from '../math/geometry';

// These functions run on the UI thread for every frame of a drag. Distances are in screen points.

export const SNAP_DISTANCE = 6;

const TOUCH_RADIUS = 22;
const MIN_SIDE = 8;

export type SnapLines = { xs: number[]; ys: number[] };

/** -1 is the left or top edge and 1 the right or bottom edge. */
export type Corner = { x: -1 | 1; y: -1 | 1 };

/** `guideX` and `guideY` are the lines that `rect` snapped to. */
export type DragResult = { rect: Rect; guideX: number | null; guideY: number | null };

export function getDistanceToRect({ x, y }: Point, rect: Rect): number {
  'worklet';
  return Math.hypot(
    Math.max(rect.x - x, x - rect.x - rect.width, 0),
    Math.max(rect.y - y, y - rect.y - rect.height, 0),
  );
}

/** Returns the last of the rectangles that contain `point`, else the nearest within a thumb's reach, else -1. */
export function findRectIndexAt(rects: readonly Rect[], point: Point): number {
  'worklet';
  let nearestIndex = -1;
  let nearestDistance = Infinity;
  rects.forEach((rect, index) => {
    const distance = getDistanceToRect(point, rect);
    const reach = Math.max(TOUCH_RADIUS - Math.min(rect.width, rect.height) / 2, 0);
    if (distance <= reach && distance <= nearestDistance) {
      nearestIndex = index;
      nearestDistance = distance;
    }
  });
  return nearestIndex;
}

/** Inside a small rectangle the corners shrink, so that its middle can still be dragged. */
export function findCornerAt(rect: Rect, point: Point): Corner | null {
  'worklet';
  const x = point.x < rect.x + rect.width / 2 ? -1 : 1;
  const y = point.y < rect.y + rect.height / 2 ? -1 : 1;
  const distance = Math.hypot(
    point.x - rect.x - (x > 0 ? rect.width : 0),
    point.y - rect.y - (y > 0 ? rect.height : 0),
  );
  const isInside = getDistanceToRect(point, rect) === 0;
  const radius = isInside ? Math.min(TOUCH_RADIUS, 0.35 * Math.min(rect.width, rect.height)) : TOUCH_RADIUS;
  return distance <= radius ? { x, y } : null;
}

function snapSpan(
  start: number,
  length: number,
  lines: readonly number[],
  minimum: number,
  maximum: number,
): { start: number; guide: number | null } {
  'worklet';
  const constrainedStart = Math.max(Math.min(start, maximum - length), minimum);
  let result: { start: number; guide: number | null } = { start: constrainedStart, guide: null };
  let nearestDistance = SNAP_DISTANCE;
  for (const line of lines) {
    for (const offset of [length / 2, 0, length]) {
      const snappedStart = line - offset;
      const distance = Math.abs(snappedStart - constrainedStart);
      const isInside = snappedStart >= minimum && snappedStart + length <= maximum;
      // The earlier line wins a tie, also against rounding errors.
      if (isInside && distance <= nearestDistance) {
        result = { start: snappedStart, guide: line };
        nearestDistance = distance - 0.01;
      }
    }
  }
  return result;
}

/** Keeps the rectangle in `limits`, and snaps its center or an edge to the nearest line on each axis. */
export function moveRect(rect: Rect, offset: Point, limits: Rect, lines: SnapLines): DragResult {
  'worklet';
  const horizontal = snapSpan(rect.x + offset.x, rect.width, lines.xs, limits.x, limits.x + limits.width);
  const vertical = snapSpan(rect.y + offset.y, rect.height, lines.ys, limits.y, limits.y + limits.height);
  return {
    rect: { x: horizontal.start, y: vertical.start, width: rect.width, height: rect.height },
    guideX: horizontal.guide,
    guideY: vertical.guide,
  };
}

/** Drags `corner` by `offset` while the opposite corner stays. */
export function resizeRect(
  rect: Rect,
  corner: Corner,
  offset: Point,
  limits: Rect,
  isAspectRatioLocked: boolean,
): Rect {
  'worklet';
  const anchorX = corner.x > 0 ? rect.x : rect.x + rect.width;
  const anchorY = corner.y > 0 ? rect.y : rect.y + rect.height;
  const maxWidth = corner.x > 0 ? limits.x + limits.width - anchorX : anchorX - limits.x;
  const maxHeight = corner.y > 0 ? limits.y + limits.height - anchorY : anchorY - limits.y;
  let width = rect.width + corner.x * offset.x;
  let height = rect.height + corner.y * offset.y;
  if (isAspectRatioLocked) {
    const projectedScale = (width * rect.width + height * rect.height) / (rect.width ** 2 + rect.height ** 2);
    const minScale = Math.min(MIN_SIDE / Math.min(rect.width, rect.height), 1);
    const scale = Math.min(
      Math.max(projectedScale, minScale),
      maxWidth / rect.width,
      maxHeight / rect.height,
    );
    width = rect.width * scale;
    height = rect.height * scale;
  } else {
    width = Math.min(Math.max(width, MIN_SIDE), maxWidth);
    height = Math.min(Math.max(height, MIN_SIDE), maxHeight);
  }
  return {
    x: corner.x > 0 ? anchorX : anchorX - width,
    y: corner.y > 0 ? anchorY : anchorY - height,
    width,
    height,
  };
}
