import type { ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { cameraColors, colors } from '../../domain/overlay/colors';
import { CAMERAS, type Camera } from '../../domain/recording/camera';
import { CarBody } from './CarBody';
import { CAMERA_MOUNTS } from './carGeometry';
import { FieldOfView } from './FieldOfView';

type CarDiagramProps = {
  /** Width and height. */
  size: number;
  cameras?: readonly Camera[];
  /** Dims the fields of view of the other cameras. */
  highlightedCamera?: Camera | null;
  /** Adds range rings and camera positions, and shows the whole of every field of view. */
  isDetailed?: boolean;
};

const RING_RADII = [44, 62];

/** The car from above with each camera's field of view in its color. It is decorative. */
export function CarDiagram({
  size,
  cameras = CAMERAS,
  highlightedCamera,
  isDetailed = false,
}: CarDiagramProps): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={isDetailed ? '-66 -66 132 132' : '-50 -50 100 100'}>
      {isDetailed &&
        RING_RADII.map((ringRadius) => (
          <Circle key={ringRadius} r={ringRadius} fill="none" stroke={colors.divider} strokeWidth={0.5} />
        ))}
      {cameras.map((camera) => (
        <FieldOfView
          key={camera}
          {...CAMERA_MOUNTS[camera]}
          length={getFieldLength(camera, isDetailed)}
          color={cameraColors[camera]}
          opacity={highlightedCamera && highlightedCamera !== camera ? 0.3 : 0.7}
        />
      ))}
      <CarBody />
      {isDetailed &&
        cameras.map((camera) => (
          <Circle
            key={camera}
            cx={CAMERA_MOUNTS[camera].x}
            cy={CAMERA_MOUNTS[camera].y}
            r={1.9}
            fill={cameraColors[camera]}
            stroke={colors.background}
            strokeWidth={0.7}
          />
        ))}
    </Svg>
  );
}

/** Each field ends near the same circle around the car. */
function getFieldLength(camera: Camera, isDetailed: boolean): number {
  const outerRadius = isDetailed ? 62 : 50;
  const { x, y, directionDeg } = CAMERA_MOUNTS[camera];
  const directionRad = (directionDeg * Math.PI) / 180;
  return outerRadius - (x * Math.sin(directionRad) - y * Math.cos(directionRad)) - (x === 0 ? 0 : 3);
}
