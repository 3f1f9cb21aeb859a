/** `#RRGGBB` or `#RRGGBBAA`, with straight alpha. */
export type Color = string;

export type PathSegment =
  | [type: 'M', x: number, y: number]
  | [type: 'L', x: number, y: number]
  | [type: 'C', x1: number, y1: number, x2: number, y2: number, x: number, y: number]
  | [type: 'Z'];

/** The affine transform of SVG and Core Graphics: x' = a·x + c·y + tx, y' = b·x + d·y + ty. */
export type Matrix = [a: number, b: number, c: number, d: number, tx: number, ty: number];

/** Coordinates are those of the path's segments. The end colors extend beyond both points. */
export type LinearGradient = {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  stops: { offset: number; color: Color }[];
};

/** Caps and joins are round. `matrix` scales `width`. */
type Stroke = { color: Color; width: number };

/** Filled by the even-odd rule, then stroked. */
export type PathCommand = {
  type: 'path';
  segments: PathSegment[];
  matrix: Matrix;
  fill?: Color | LinearGradient;
  stroke?: Stroke;
};

/** One line with tabular numerals. `y` is the baseline and `fontIndex` selects from `FONT_FAMILIES`. */
export type TextCommand = {
  type: 'text';
  text: string;
  x: number;
  y: number;
  fontIndex: number;
  fontSize: number;
  anchor: 'start' | 'middle' | 'end';
  color: Color;
};

export type DrawCommand = PathCommand | TextCommand;

export const FONT_FAMILIES = ['Inter_400Regular', 'Inter_500Medium', 'Inter_600SemiBold'] as const;
