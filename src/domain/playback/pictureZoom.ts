import type { Point, Size } from '../math/geometry';

/** A picture is scaled about its center and then moved by `x` and `y`, in points. */
export type Zoom = Point & { scale: number };

export const NO_ZOOM: Zoom = { x: 0, y: 0, scale: 1 };

const MAX_SCALE = 8;

/** Moves the picture as far as it goes while its view stays covered. */
export function panZoom({ x, y, scale }: Zoom, change: Point, view: Size): Zoom {
  'worklet';
  const maxX = (view.width * (scale - 1)) / 2;
  const maxY = (view.height * (scale - 1)) / 2;
  return {
    x: Math.min(Math.max(x + change.x, -maxX), maxX),
    y: Math.min(Math.max(y + change.y, -maxY), maxY),
    scale,
  };
}

/** Keeps the part of the picture at `focalPoint`, in view coordinates, where it is. */
export function scaleZoom(zoom: Zoom, scaleFactor: number, focalPoint: Point, view: Size): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * scaleFactor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const change = {
    x: (zoom.x + view.width / 2 - focalPoint.x) * growth,
    y: (zoom.y + view.height / 2 - focalPoint.y) * growth,
  };
  return panZoom({ ...zoom, scale }, change, view);
}
