import type { Rect, Size } from '../math/geometry';
import { DESIGN_FRAME_SIZES, MARGINS } from './overlayAnchors';
import type { SnapLines } from './dragRect';
import type { Orientation } from './layout';

/**
 * Fractions of the frame. In portrait it leaves out an estimate of the header, caption and button column
 * of vertical video apps. In landscape it is the title-safe area.
 */
export const SAFE_AREAS: Record<Orientation, Rect> = {
  portrait: { x: 0.04, y: 0.1, width: 0.82, height: 0.69 },
  landscape: { x: 0.05, y: 0.05, width: 0.9, height: 0.9 },
};

/** The center of the canvas, its margins and the edges of `rects`, in that order of priority. */
export function createSnapLines(
  orientation: Orientation,
  canvasSize: Size,
  rects: readonly Rect[],
): SnapLines {
  const { width, height } = canvasSize;
  const margin = (MARGINS[orientation] * width) / DESIGN_FRAME_SIZES[orientation].width;
  return {
    xs: [width / 2, margin, width - margin, ...rects.flatMap((rect) => [rect.x, rect.x + rect.width])],
    ys: [height / 2, margin, height - margin, ...rects.flatMap((rect) => [rect.y, rect.y + rect.height])],
  };
}
