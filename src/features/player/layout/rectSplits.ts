import type { Rect } from '../../../domain/math/geometry';

/** Each function returns the part that it takes, then the rest beyond `gap`. */
type Split = [part: Rect, rest: Rect];

export function splitTop(rect: Rect, height: number, gap = 0): Split {
  return [
    { ...rect, height },
    { ...rect, y: rect.y + height + gap, height: Math.max(rect.height - height - gap, 0) },
  ];
}

export function splitBottom(rect: Rect, height: number, gap = 0): Split {
  return [
    { ...rect, y: rect.y + rect.height - height, height },
    { ...rect, height: Math.max(rect.height - height - gap, 0) },
  ];
}

export function splitLeft(rect: Rect, width: number, gap = 0): Split {
  return [
    { ...rect, width },
    { ...rect, x: rect.x + width + gap, width: Math.max(rect.width - width - gap, 0) },
  ];
}

export function insetSides(rect: Rect, margin: number): Rect {
  return { ...rect, x: rect.x + margin, width: rect.width - 2 * margin };
}

/** Returns the cells row by row. */
export function splitIntoGrid(rect: Rect, cellCount: number, columnCount: number, gap: number): Rect[] {
  const rowCount = Math.ceil(cellCount / columnCount);
  const width = (rect.width - gap * (columnCount - 1)) / columnCount;
  const height = (rect.height - gap * (rowCount - 1)) / rowCount;
  return Array.from({ length: cellCount }, (_cell, index) => ({
    x: rect.x + (index % columnCount) * (width + gap),
    y: rect.y + Math.floor(index / columnCount) * (height + gap),
    width,
    height,
  }));
}
