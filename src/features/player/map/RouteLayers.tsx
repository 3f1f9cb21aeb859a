import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import type { Playback } from '../../../components/playback/playback';
import type { Point, Size } from '../../../domain/math/geometry';
import { colors } from '../../../domain/overlay/colors';
import type { Projection } from '../../../domain/route/projection';
import { getTrail, type Route } from '../../../domain/route/route';
import { getCarPosition, type MapContent } from './mapContent';
import { useMapTime } from './useMapTime';

type LayerProps = { projection: Projection; size: Size };

const GRID_SPACING = 22;
const UPDATE_INTERVAL_MS = 50;
const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function formatRoutePath(route: Route, { projectCoordinate }: Projection): string {
  const formatPoint = ({ x, y }: Point): string => `${x.toFixed(1)} ${y.toFixed(1)}`;
  return route.map((line) => `M${line.map(projectCoordinate).map(formatPoint).join('L')}`).join('');
}

function formatGridPath({ width, height }: Size): string {
  const rowCount = Math.ceil(height / GRID_SPACING);
  return Array.from(
    { length: rowCount },
    (_, row) => `M${GRID_SPACING / 2} ${(row + 0.5) * GRID_SPACING}H${width}`,
  ).join('');
}

/** The parts that do not move: the dotted background, the whole route and its end. */
export function RouteLayer({ route, projection, size }: LayerProps & { route: Route }): ReactNode {
  const end = route.at(-1)?.at(-1);
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path
        {...LINE_PROPS}
        d={formatGridPath(size)}
        stroke={colors.track}
        strokeWidth={1.5}
        strokeDasharray={[0.1, GRID_SPACING]}
      />
      <Path
        {...LINE_PROPS}
        testID="map-route"
        d={formatRoutePath(route, projection)}
        stroke={colors.textTertiary}
        strokeWidth={3.5}
      />
      {end && <RouteEnd point={projection.projectCoordinate(end)} color={colors.textSecondary} />}
    </Svg>
  );
}

export function TrailLayer({
  content,
  playback,
  projection,
  size,
}: LayerProps & { content: MapContent; playback: Playback }): ReactNode {
  const eventTimeMs = useMapTime(content, playback, UPDATE_INTERVAL_MS);
  const position = getCarPosition(content, eventTimeMs);
  const trailPath = formatRoutePath(getTrail(content.route, eventTimeMs, position), projection);
  const start = content.route[0]?.[0];
  return (
    <Svg {...size} style={StyleSheet.absoluteFill}>
      <Path {...LINE_PROPS} d={trailPath} stroke={colors.accent} strokeOpacity={0.14} strokeWidth={11} />
      <Path {...LINE_PROPS} testID="map-trail" d={trailPath} stroke={colors.accent} strokeWidth={4} />
      {start && <RouteEnd point={projection.projectCoordinate(start)} color={colors.accent} />}
      {position && (
        <CarMarker point={projection.projectCoordinate(position)} headingDeg={position.headingDeg} />
      )}
    </Svg>
  );
}

function RouteEnd({ point, color }: { point: Point; color: string }): ReactNode {
  return <Circle cx={point.x} cy={point.y} r={4.5} fill={colors.surface} stroke={color} strokeWidth={2} />;
}

function CarMarker({ point, headingDeg }: { point: Point; headingDeg: number | null }): ReactNode {
  const transform = `translate(${point.x.toFixed(1)} ${point.y.toFixed(1)}) rotate(${Math.round(headingDeg ?? 0)})`;
  return (
    <G testID="map-car" transform={transform}>
      <Circle r={17} fill={colors.textPrimary} fillOpacity={0.14} />
      <Circle r={11.5} fill={colors.textPrimary} />
      {headingDeg === null ? (
        <Circle r={4.5} fill={colors.background} />
      ) : (
        <Path d="M0-7.5 5.5 5.5 0 2.5-5.5 5.5Z" fill={colors.background} />
      )}
    </G>
  );
}
