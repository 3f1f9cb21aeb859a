import { findLastIndexAtOrBefore } from '../../math/findLastIndexAtOrBefore';
import type { Point, Rect } from '../../math/geometry';
import { expandRect } from '../../math/rect';
import { fitProjection, type Coordinate } from '../../route/projection';
import { buildRoute, hasPosition, type Route } from '../../route/route';
import { findSampleAt, type TelemetryTrack } from '../../telemetry/telemetrySample';
import { applyOpacity, colors } from '../colors';
import type { DrawCommand, PathSegment } from '../drawCommand';
import type { Drawing } from '../layer';
import { memoizeLast } from '../memoizeLast';
import { createCirclePath, createMatrix, fillPath, fillRoundedPath, strokePath } from '../shapes';
import { HEADING_ARROW } from '../symbols';

const ROUTE_WIDTH = 3.2;
const GRID_SPACING = 14;
const MARKER_DISC = createCirclePath(9.5);
const MARKER_HALO = createCirclePath(14);
const END_POINT = createCirclePath(3.6);

const routesByTrack = new WeakMap<TelemetryTrack, Route>();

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

/** The editor rebuilds its widgets after each edit, and the route of a track never changes. */
export function getTrackRoute(track: TelemetryTrack): Route {
  const route = routesByTrack.get(track) ?? buildRoute(track);
  routesByTrack.set(track, route);
  return route;
}

function drawMarker(x: number, y: number, headingDeg: number): DrawCommand[] {
  return [
    fillPath(MARKER_HALO, applyOpacity(colors.textPrimary, 0.14), createMatrix(x, y)),
    fillPath(MARKER_DISC, colors.textPrimary, createMatrix(x, y)),
    fillRoundedPath(HEADING_ARROW, colors.background, 2, createMatrix(x, y, 0.52, headingDeg)),
  ];
}

/** The whole route fitted into `routeRect` with north up, and the trail and position at the event time. */
export function createRouteMap(track: TelemetryTrack, routeRect: Rect): RouteMap | null {
  const route = getTrackRoute(track);
  const routePoints = route.flat();
  const [firstPoint] = routePoints;
  if (!firstPoint) return null;
  const { projectCoordinate } = fitProjection(routePoints, routeRect, 0);
  const projectToWidget = (coordinate: Coordinate): Point => {
    const { x, y } = projectCoordinate(coordinate);
    return { x: roundToStep(x), y: roundToStep(y) };
  };
  const segments = route.flatMap((line) =>
    line.map(projectToWidget).map(({ x, y }, index): PathSegment => [index === 0 ? 'M' : 'L', x, y]),
  );
  const startPoint = drawEndPoint(projectToWidget(firstPoint), colors.accent);

  const drawTrail = memoizeLast((pointCount: number) => [
    strokePath(segments.slice(0, Math.max(pointCount, 1)), colors.accent, ROUTE_WIDTH),
    startPoint,
  ]);
  const drawTrailAndMarker = memoizeLast((pointCount: number, x: number, y: number, headingDeg: number) => {
    const isOnLine = pointCount > 0 && segments[pointCount]?.[0] === 'L';
    const trail: PathSegment[] = [...segments.slice(0, pointCount), [isOnLine ? 'L' : 'M', x, y]];
    return [strokePath(trail, colors.accent, ROUTE_WIDTH), startPoint, ...drawMarker(x, y, headingDeg)];
  });

  return {
    staticCommands: [
      drawDotGrid(expandRect(routeRect, 12)),
      strokePath(segments, '#7C828D', ROUTE_WIDTH),
      drawEndPoint(projectToWidget(routePoints.at(-1) ?? firstPoint), colors.textSecondary),
    ],
    getProgressCommands: (eventTimeMs) => {
      const pointCount = findLastIndexAtOrBefore(routePoints, eventTimeMs, (point) => point.eventTimeMs) + 1;
      const sample = findSampleAt(track, eventTimeMs);
      if (!hasPosition(sample)) return drawTrail(pointCount);
      const { x, y } = projectToWidget(sample);
      return drawTrailAndMarker(pointCount, x, y, Math.round(sample.headingDeg / 2) * 2);
    },
  };
}

/** A quarter of a design point is less than a pixel at 1080p. */
function roundToStep(value: number): number {
  return Math.round(value * 4) / 4;
}
