export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** The origin is the top-left corner. */
export type Rect = Point & Size;
