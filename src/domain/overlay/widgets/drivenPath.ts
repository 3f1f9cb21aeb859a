import type { Point, Rect } from '../../math/geometry';
import { createProjection } from '../../route/projection';
import { hasPosition } from '../../route/route';
import { findSampleAt, type TelemetryTrack } from '../../telemetry/telemetrySample';
import { applyOpacity, colors } from '../colors';
import type { DrawCommand, PathSegment } from '../drawCommand';
import { createMatrix, fillPath, parsePath, roundCoordinate, strokePath } from '../shapes';

// Design points of the center-screen widget.
export const PATH_RECT: Rect = { x: 12, y: 96, width: 192, height: 110 };

/** The path is drawn in perspective: a point `HALF_DEPTH_METERS` ahead is halfway to the horizon. */
export const CAR_POSITION: Point = { x: 108, y: 166 };
const HORIZON_Y = 84;
const HALF_DEPTH_METERS = 16;
const POINTS_PER_METER = 20;
const PATH_HALF_WIDTH_METERS = 0.95;

const CAR_BODY = parsePath(
  'M-22 6Q-22-3-19-7L-15-18Q-14-20-11-20H11Q14-20 15-18L19-7Q22-3 22 6V13Q22 16 19 16H-19Q-22 16-22 13Z',
);
const CAR_WINDOW = parsePath('M-12-17H12L15-8Q0-10-15-8Z');
const CAR_LIGHTS = parsePath('M-19 2H19');
const CAR_MATRIX = createMatrix(CAR_POSITION.x, CAR_POSITION.y + 12);
export const CAR = [
  fillPath(
    CAR_BODY,
    {
      x1: 0,
      y1: -20,
      x2: 0,
      y2: 16,
      stops: [
        { offset: 0, color: '#F5F6F7' },
        { offset: 1, color: '#A9ADB6' },
      ],
    },
    CAR_MATRIX,
  ),
  fillPath(CAR_WINDOW, colors.surfaceRaised, CAR_MATRIX),
  strokePath(CAR_LIGHTS, colors.track, 1.6, CAR_MATRIX),
];

const STEP_MS = 500;
const STEP_COUNT = 8;
const MIN_STEP_METERS = 0.5;

/**
 * Recordings hold no planned path, so this is the route of the next seconds in meters to the right
 * (`x`) and ahead (`y`) of the car. It ends where the car stops moving ahead.
 */
export function getDrivenPath(track: TelemetryTrack, eventTimeMs: number): Point[] {
  const origin = findSampleAt(track, eventTimeMs);
  if (!hasPosition(origin)) return [];
  const heading = (origin.headingDeg * Math.PI) / 180;
  const { projectCoordinate } = createProjection(origin);
  const points = [{ x: 0, y: 0 }];
  for (let stepIndex = 1; stepIndex <= STEP_COUNT; stepIndex += 1) {
    const sample = findSampleAt(track, eventTimeMs + stepIndex * STEP_MS);
    if (!hasPosition(sample)) break;
    const { x: east, y: south } = projectCoordinate(sample);
    const ahead = east * Math.sin(heading) - south * Math.cos(heading);
    if (ahead < (points.at(-1) as Point).y + MIN_STEP_METERS) continue;
    points.push({ x: east * Math.cos(heading) + south * Math.sin(heading), y: ahead });
  }
  return points;
}

export function drawDrivenPath(points: readonly Point[], isAssistActive: boolean): DrawCommand[] {
  if (points.length < 2) return CAR;
  const projectEdge = ({ x, y }: Point, side: number): [number, number] => {
    const nearness = HALF_DEPTH_METERS / (y + HALF_DEPTH_METERS);
    return [
      roundCoordinate(CAR_POSITION.x + (x + side * PATH_HALF_WIDTH_METERS) * POINTS_PER_METER * nearness),
      roundCoordinate(HORIZON_Y + (CAR_POSITION.y - HORIZON_Y) * nearness),
    ];
  };
  const outline = [
    ...points.map((point) => projectEdge(point, -1)),
    ...points.map((point) => projectEdge(point, 1)).reverse(),
  ];
  const segments = outline.map(([x, y], index): PathSegment => [index === 0 ? 'M' : 'L', x, y]);
  const color = isAssistActive ? colors.assist : colors.textSecondary;
  const stops = [
    { offset: 0, color: applyOpacity(color, 0.85) },
    { offset: 1, color: applyOpacity(color, 0.15) },
  ];
  return [
    fillPath([...segments, ['Z']], { x1: 0, y1: CAR_POSITION.y, x2: 0, y2: PATH_RECT.y, stops }),
    ...CAR,
  ];
}
