import type { SharedValue } from 'react-native-reanimated';
import type { Corner, DragResult, SnapLines } from '../../../domain/edit/dragRect';
import type { Point, Rect } from '../../../domain/math/geometry';
import type { Selection } from '../useEditor';

/** Something on the canvas that can be selected. It is plain data, which the UI thread copies. */
export type CanvasTarget = {
  selection: NonNullable<Selection>;
  /** Canvas points, as is `limits`. */
  rect: Rect;
  limits: Rect;
  label: string;
  isResizable: boolean;
  /** The width of a background that reaches beyond `rect` on the left and right, per point of height. */
  paddingRatio?: number;
  snapLines: SnapLines;
};

export type CanvasDrag = DragResult & {
  target: CanvasTarget;
  corner: Corner | null;
  /** Where the target is drawn relative to `rect` while it eases to or from a guide. */
  snapOffset: Point;
  /** The drag applies to this revision of the project only, so its result stays until the edit is drawn. */
  revision: number;
};

export type DragValue = SharedValue<CanvasDrag | null>;

export function getCurrentDrag(dragValue: DragValue, revision: number): CanvasDrag | null {
  'worklet';
  const drag = dragValue.get();
  return drag?.revision === revision ? drag : null;
}

export function getDrawnRect({ rect, snapOffset }: CanvasDrag): Rect {
  'worklet';
  return { ...rect, x: rect.x + snapOffset.x, y: rect.y + snapOffset.y };
}
