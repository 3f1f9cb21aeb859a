import { clamp } from './clamp';
import type { Point, Rect, Size } from './geometry';

export const UNIT_RECT: Rect = { x: 0, y: 0, width: 1, height: 1 };

export function getRectCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function createCenteredRect(center: Point, { width, height }: Size): Rect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

/** Converts fractions of `size` to the unit of `size`. */
export function scaleRect(rect: Rect, size: Size): Rect {
  return mapRect(rect, UNIT_RECT, { x: 0, y: 0, width: size.width, height: size.height });
}

/** Converts to fractions of `size`. */
export function normalizeRect(rect: Rect, size: Size): Rect {
  return mapRect(rect, { x: 0, y: 0, width: size.width, height: size.height }, UNIT_RECT);
}

/** Applies the translation and scale that turn `sourceRect` into `targetRect`. */
export function mapRect(rect: Rect, sourceRect: Rect, targetRect: Rect): Rect {
  'worklet';
  const scaleX = targetRect.width / sourceRect.width;
  const scaleY = targetRect.height / sourceRect.height;
  return {
    x: targetRect.x + (rect.x - sourceRect.x) * scaleX,
    y: targetRect.y + (rect.y - sourceRect.y) * scaleY,
    width: rect.width * scaleX,
    height: rect.height * scaleY,
  };
}

/** Rounds the edges, so that rectangles that touch still touch. */
export function roundRect({ x, y, width, height }: Rect): Rect {
  const left = Math.round(x);
  const top = Math.round(y);
  return { x: left, y: top, width: Math.round(x + width) - left, height: Math.round(y + height) - top };
}

/** A negative `distance` shrinks the rectangle. */
export function expandRect({ x, y, width, height }: Rect, distance: number): Rect {
  return { x: x - distance, y: y - distance, width: width + 2 * distance, height: height + 2 * distance };
}

/** Returns null if the rectangles share no area. */
export function intersectRects(first: Rect, second: Rect): Rect | null {
  const x = Math.max(first.x, second.x);
  const y = Math.max(first.y, second.y);
  const width = Math.min(first.x + first.width, second.x + second.width) - x;
  const height = Math.min(first.y + first.height, second.y + second.height) - y;
  return width > 0 && height > 0 ? { x, y, width, height } : null;
}

export function getBoundingRect(rects: readonly Rect[]): Rect {
  const x = Math.min(...rects.map((rect) => rect.x));
  const y = Math.min(...rects.map((rect) => rect.y));
  return {
    x,
    y,
    width: Math.max(...rects.map((rect) => rect.x + rect.width)) - x,
    height: Math.max(...rects.map((rect) => rect.y + rect.height)) - y,
  };
}

/** Moves `rect` into `UNIT_RECT`. A larger one is first shrunk at its aspect ratio. */
export function constrainToUnitRect(rect: Rect): Rect {
  const divisor = Math.max(rect.width, rect.height, 1);
  const width = rect.width / divisor;
  const height = rect.height / divisor;
  return { x: clamp(rect.x, 0, 1 - width), y: clamp(rect.y, 0, 1 - height), width, height };
}
