import svgpath from 'svgpath';
import type { Rect, Size } from '../math/geometry';
import { colors } from './colors';
import type { Color, DrawCommand, Matrix, PathCommand, PathSegment, TextCommand } from './drawCommand';

export const IDENTITY_MATRIX: Matrix = [1, 0, 0, 1, 0, 0];

/** Indexes into `FONT_FAMILIES`. */
export const FONT = { regular: 0, medium: 1, semibold: 2 } as const;

/** The distance of a cubic's control points that approximates a quarter circle of radius 1. */
const QUARTER_CIRCLE_CONTROL = 0.5523;

/** Two decimals are below a tenth of a pixel at 4K, and keep the serialized plan short. */
export function roundCoordinate(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Converts SVG path data. It is slow: call it once per path. */
export function parsePath(pathData: string): PathSegment[] {
  const segments: PathSegment[] = [];
  svgpath(pathData)
    .abs()
    .unarc()
    .unshort()
    .round(2)
    .iterate((segment, _index, x, y) => {
      if (segment[0] === 'H') segments.push(['L', segment[1], y]);
      else if (segment[0] === 'V') segments.push(['L', x, segment[1]]);
      else if (segment[0] === 'Q') {
        const [, controlX, controlY, endX, endY] = segment;
        const getCubicControl = (end: number, control: number): number =>
          roundCoordinate((end + 2 * control) / 3);
        // prettier-ignore
        segments.push(['C', getCubicControl(x, controlX), getCubicControl(y, controlY), getCubicControl(endX, controlX), getCubicControl(endY, controlY), endX, endY]);
      } else segments.push(segment as PathSegment);
    });
  return segments;
}

export function createRectPath({ x, y, width, height }: Rect): PathSegment[] {
  return [['M', x, y], ['L', x + width, y], ['L', x + width, y + height], ['L', x, y + height], ['Z']];
}

/** `cornerRadius` is limited to half of the shorter side, so the default gives a pill. */
export function createRoundedRectPath(rect: Size & Partial<Rect>, cornerRadius = Infinity): PathSegment[] {
  const { x = 0, y = 0, width, height } = rect;
  const radius = Math.min(cornerRadius, width / 2, height / 2);
  const control = radius * (1 - QUARTER_CIRCLE_CONTROL);
  const getStops = (start: number, length: number): number[] =>
    [0, control, radius, length - radius, length - control, length].map((offset) =>
      roundCoordinate(start + offset),
    );
  const [x0 = 0, x1 = 0, x2 = 0, x3 = 0, x4 = 0, x5 = 0] = getStops(x, width);
  const [y0 = 0, y1 = 0, y2 = 0, y3 = 0, y4 = 0, y5 = 0] = getStops(y, height);
  return [
    ['M', x2, y0],
    ['L', x3, y0],
    ['C', x4, y0, x5, y1, x5, y2],
    ['L', x5, y3],
    ['C', x5, y4, x4, y5, x3, y5],
    ['L', x2, y5],
    ['C', x1, y5, x0, y4, x0, y3],
    ['L', x0, y2],
    ['C', x0, y1, x1, y0, x2, y0],
    ['Z'],
  ];
}

export function createCirclePath(radius: number, centerX = 0, centerY = 0): PathSegment[] {
  const rect = { x: centerX - radius, y: centerY - radius, width: 2 * radius, height: 2 * radius };
  return createRoundedRectPath(rect).filter(([type]) => type !== 'L');
}

/** Scales and rotates clockwise around the origin, then moves the origin to `x`, `y`. */
export function createMatrix(x: number, y: number, scale = 1, rotationDeg = 0): Matrix {
  const angle = (rotationDeg * Math.PI) / 180;
  const cosine = Math.cos(angle) * scale;
  const sine = Math.sin(angle) * scale;
  return [cosine, sine, -sine, cosine, x, y];
}

export function fillPath(
  segments: PathSegment[],
  fill: NonNullable<PathCommand['fill']>,
  matrix = IDENTITY_MATRIX,
): PathCommand {
  return { type: 'path', segments, matrix, fill };
}

export function strokePath(
  segments: PathSegment[],
  color: Color,
  width: number,
  matrix = IDENTITY_MATRIX,
): PathCommand {
  return { type: 'path', segments, matrix, stroke: { color, width } };
}

/** Fills the shape and rounds its corners with a stroke of the same color, which must be opaque. */
export function fillRoundedPath(
  segments: PathSegment[],
  color: Color,
  width: number,
  matrix: Matrix,
): PathCommand {
  return { type: 'path', segments, matrix, fill: color, stroke: { color, width } };
}

type TextOptions = Partial<Pick<TextCommand, 'anchor' | 'color' | 'fontIndex'>>;

export function drawText(
  text: string,
  x: number,
  y: number,
  fontSize: number,
  options?: TextOptions,
): TextCommand {
  const { anchor = 'middle', color = colors.textPrimary, fontIndex = FONT.semibold } = options ?? {};
  return { type: 'text', text, x, y, fontIndex, fontSize, anchor, color };
}

/** Returns the baseline that centers capital letters and digits on `centerY`. */
export function getCenteredBaseline(centerY: number, fontSize: number): number {
  return centerY + fontSize * 0.364;
}

/** Scales `commands` around the origin, then translates them. Path segments are shared, not copied. */
export function transformCommands(
  commands: readonly DrawCommand[],
  scale: number,
  x = 0,
  y = 0,
): DrawCommand[] {
  const scaleAndRound = (value: number): number => Math.round(value * scale * 10_000) / 10_000;
  return commands.map((command): DrawCommand => {
    if (command.type === 'text') {
      return {
        ...command,
        x: roundCoordinate(command.x * scale + x),
        y: roundCoordinate(command.y * scale + y),
        fontSize: roundCoordinate(command.fontSize * scale),
      };
    }
    const { matrix } = command;
    return {
      ...command,
      matrix: [
        scaleAndRound(matrix[0]),
        scaleAndRound(matrix[1]),
        scaleAndRound(matrix[2]),
        scaleAndRound(matrix[3]),
        roundCoordinate(matrix[4] * scale + x),
        roundCoordinate(matrix[5] * scale + y),
      ],
    };
  });
}
