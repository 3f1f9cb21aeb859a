import type { Rect, Size } from '../math/geometry';
import { DESIGN_FRAME_SIZES, MARGINS } from './overlayAnchors';
import type { SnapLines } from './dragRect';
import type { Orientation } from './layout';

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
