import type { Rect } from '../domain/math/geometry';

type RectStyle = { position: 'absolute'; left: number; top: number; width: number; height: number };

export function getRectStyle({ x, y, width, height }: Rect): RectStyle {
  'worklet';
  return { position: 'absolute', left: x, top: y, width, height };
}
