import type { Rect } from '../math/geometry';
import { intersectRects, roundRect } from '../math/rect';
import type { DrawCommand } from './drawCommand';
import { memoizeLast } from './memoizeLast';
import { transformCommands } from './shapes';

/** Returns the same array for as long as the picture is unchanged. */
export type Drawing = (eventTimeMs: number) => DrawCommand[];

/** A part of a widget that changes at its own rate. `rect` limits it to an area, in the widget's units. */
export type WidgetPart = { name: string; rect: Rect; getCommands: Drawing };

export type AnimatedLayer = {
  id: string;
  /** The overlay item that the layer belongs to, or null for masks, labels and layout artwork. */
  overlayId: string | null;
  /** Whole output pixels inside the frame. Commands are relative to its top-left corner and clipped to it. */
  bounds: Rect;
  opacity: number;
  getCommands: Drawing;
};

/** Where the origin of a widget lies in the frame, in pixels, and the pixels per unit of the widget. */
export type WidgetTransform = { x: number; y: number; scale: number; frameRect: Rect };

export function createStaticDrawing(commands: DrawCommand[]): Drawing {
  return () => commands;
}

export function createLayers(
  idPrefix: string,
  parts: readonly WidgetPart[],
  { x, y, scale, frameRect }: WidgetTransform,
  { overlayId = null, opacity = 1 }: Partial<Pick<AnimatedLayer, 'overlayId' | 'opacity'>> = {},
): AnimatedLayer[] {
  return parts.flatMap(({ name, rect, getCommands }) => {
    const pixelRect = roundRect({
      x: x + rect.x * scale,
      y: y + rect.y * scale,
      width: rect.width * scale,
      height: rect.height * scale,
    });
    const bounds = intersectRects(pixelRect, frameRect);
    if (!bounds) return [];
    const convertToPixels = memoizeLast((commands: DrawCommand[]) =>
      transformCommands(commands, scale, x - bounds.x, y - bounds.y),
    );
    const getPixelCommands: Drawing = (eventTimeMs) => convertToPixels(getCommands(eventTimeMs));
    return [{ id: `${idPrefix}-${name}`, overlayId, bounds, opacity, getCommands: getPixelCommands }];
  });
}
