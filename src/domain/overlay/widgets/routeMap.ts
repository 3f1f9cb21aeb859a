import { findLastIndexAtOrBefore } from '../../math/findLastIndexAtOrBefore';
import type { Point, Rect } from '../../math/geometry';
import { expandRect, getBoundingRect, getRectCenter } from '../../math/rect';
import { findSampleAt, type TelemetryTrack } from '../../telemetry/telemetrySample';
import { applyOpacity, colors } from '../colors';
import type { DrawCommand, PathSegment } from '../drawCommand';
import type { Drawing } from '../layer';
import { memoizeLast } from '../memoizeLast';
import { getOffsetMeters, hasPosition, sampleRoute, type Position } from '../routeTrace';
import {
  createCirclePath,
  createMatrix,
  fillPath,
  fillRoundedPath,
  roundCoordinate,
  strokePath,
} from '../shapes';
import { HEADING_ARROW } from '../symbols';

const MAX_POINT_COUNT = 120;

/** A car that hardly moves is not magnified into position noise. */
const MIN_EXTENT_METERS = 100;

const GRID_SPACING = 14;
const MARKER_DISC = createCirclePath(9.5);
const MARKER_HALO = createCirclePath(14);
const END_POINT = createCirclePath(3.6);

export type RouteMap = { staticCommands: DrawCommand[]; getProgressCommands: Drawing };

function drawDotGrid({ x, y, width, height }: Rect): DrawCommand {
  const segments: PathSegment[] = [];
  for (let dotY = y; dotY <= y + height; dotY += GRID_SPACING) {
    for (let dotX = x; dotX <= x + width; dotX += GRID_SPACING)
      segments.push(['M', dotX, dotY], ['L', dotX + 0.1, dotY]);
  }
  return strokePath(segments, '#FFFFFF26', 1.1);
}

function drawEndPoint({ x, y }: Point, color: string): DrawCommand {
  return { ...strokePath(END_POINT, color, 2, createMatrix(x, y)), fill: colors.background };
}

/** The whole route fitted into `routeRect` with north up, and the trail and position at the event time. */
export function createRouteMap(track: TelemetryTrack, routeRect: Rect): RouteMap | null {
  const samples = sampleRoute(track, MAX_POINT_COUNT);
  const [origin] = samples;
  if (!origin) return null;
  const extent = getBoundingRect(
    samples.map((sample) => ({ ...getOffsetMeters(origin, sample), width: 0, height: 0 })),
  );
  const scale = Math.min(
    routeRect.width / Math.max(extent.width, MIN_EXTENT_METERS),
    routeRect.height / Math.max(extent.height, MIN_EXTENT_METERS),
  );
  const extentCenter = getRectCenter(extent);
  const center = getRectCenter(routeRect);
  const project = (position: Position): Point => {
    const { x, y } = getOffsetMeters(origin, position);
    return {
      x: roundCoordinate(center.x + (x - extentCenter.x) * scale),
      y: roundCoordinate(center.y + (y - extentCenter.y) * scale),
    };
  };
  const points = samples.map(project);
  const route = points.map(({ x, y }, index): PathSegment => [index === 0 ? 'M' : 'L', x, y]);
  const startPoint = drawEndPoint(project(origin), colors.accent);

  const drawProgress = memoizeLast((pointCount: number, x: number, y: number, headingDeg: number | null) => {
    const trail: PathSegment[] = [...route.slice(0, pointCount), ['L', x, y]];
    const trailCommands = [strokePath(trail, colors.accent, 3.2), startPoint];
    if (headingDeg === null) return trailCommands;
    return [
      ...trailCommands,
      fillPath(MARKER_HALO, applyOpacity(colors.textPrimary, 0.14), createMatrix(x, y)),
      fillPath(MARKER_DISC, colors.textPrimary, createMatrix(x, y)),
      fillRoundedPath(HEADING_ARROW, colors.background, 2, createMatrix(x, y, 0.52, headingDeg)),
    ];
  });

  return {
    staticCommands: [
      drawDotGrid(expandRect(routeRect, 12)),
      strokePath(route, '#7C828D', 3.2),
      drawEndPoint(points.at(-1) as Point, colors.textSecondary),
    ],
    getProgressCommands: (eventTimeMs) => {
      const index = Math.max(
        findLastIndexAtOrBefore(samples, eventTimeMs, (sample) => sample.eventTimeMs),
        0,
      );
      const sample = findSampleAt(track, eventTimeMs);
      const { x, y } = hasPosition(sample) ? project(sample) : (points[index] as Point);
      const headingDeg = hasPosition(sample) ? Math.round(sample.headingDeg / 2) * 2 : null;
      return drawProgress(index + 1, Math.round(x * 4) / 4, Math.round(y * 4) / 4, headingDeg);
    },
  };
}
