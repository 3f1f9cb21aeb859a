import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng, type Region } from 'react-native-maps';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../domain/overlay/colors';
import type { Coordinate, SatelliteMapProps } from '../services/satelliteMap';

const MARKER_SIZE = 32;
const MARKER_ANCHOR = { x: 0.5, y: 0.5 };
const REGION_MARGIN_FACTOR = 1.4;
/** About 200 m. */
const MIN_REGION_SPAN_DEG = 0.002;

const toLatLng = ({ lat, lon }: Coordinate): LatLng => ({ latitude: lat, longitude: lon });

function getCenterAndSpan(degrees: number[]): [center: number, span: number] {
  const minimum = degrees.reduce((left, right) => Math.min(left, right));
  const maximum = degrees.reduce((left, right) => Math.max(left, right));
  return [(minimum + maximum) / 2, Math.max(MIN_REGION_SPAN_DEG, (maximum - minimum) * REGION_MARGIN_FACTOR)];
}

function fitRegion(coordinates: Coordinate[]): Region | undefined {
  if (coordinates.length === 0) return undefined;
  const [latitude, latitudeDelta] = getCenterAndSpan(coordinates.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = getCenterAndSpan(coordinates.map(({ lon }) => lon));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

type RouteLinesProps = {
  lines: SatelliteMapProps['routeLines'];
  color: string;
  width: number;
  zIndex: number;
};

function RouteLines({ lines, color, width, zIndex }: RouteLinesProps): ReactNode {
  return lines.map((line, index) => (
    <Polyline
      key={index}
      coordinates={line.map(toLatLng)}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
    />
  ));
}

function PositionMarker({ position }: { position: NonNullable<SatelliteMapProps['position']> }): ReactNode {
  const headingDeg = position.headingDeg ?? 0;
  // Apple Maps ignores `rotation`. Google Maps draws a snapshot of the child, which a transform would clip.
  const childRotationDeg = Platform.OS === 'ios' ? headingDeg : 0;
  return (
    <Marker coordinate={toLatLng(position)} anchor={MARKER_ANCHOR} rotation={headingDeg} flat>
      <View style={{ transform: [{ rotate: `${childRotationDeg}deg` }] }}>
        <Svg width={MARKER_SIZE} height={MARKER_SIZE} viewBox="-16 -16 32 32">
          <Circle r={14} fill={colors.background} stroke={colors.textPrimary} strokeWidth={2} />
          {position.headingDeg === null ? (
            <Circle r={6} fill={colors.accent} />
          ) : (
            <Path d="M0-9 7 7 0 3-7 7Z" fill={colors.accent} />
          )}
        </Svg>
      </View>
    </Marker>
  );
}

/** Mounting it on Android without a Google Maps key terminates the app. */
export function NativeSatelliteMap({
  routeLines,
  trailLines,
  position,
  onPressCoordinate,
}: SatelliteMapProps): ReactNode {
  const [initialRegion] = useState(() => fitRegion([...routeLines.flat(), ...(position ? [position] : [])]));

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      mapType="satellite"
      userInterfaceStyle="dark"
      initialRegion={initialRegion}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPressCoordinate({ lat: coordinate.latitude, lon: coordinate.longitude })
      }
    >
      {/* The dark outline keeps the route readable on bright imagery and without tiles. */}
      <RouteLines lines={routeLines} color={colors.background} width={7} zIndex={1} />
      <RouteLines lines={routeLines} color={colors.textPrimary} width={3} zIndex={2} />
      <RouteLines lines={trailLines} color={colors.accent} width={4} zIndex={3} />
      {position && <PositionMarker position={position} />}
    </MapView>
  );
}
