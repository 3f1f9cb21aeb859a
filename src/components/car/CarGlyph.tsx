import { memo, type ReactNode } from 'react';
import Svg, { Circle } from 'react-native-svg';
import { colors } from '../../domain/overlay/colors';
import type { Camera } from '../../domain/recording/camera';
import { CarBody } from './CarBody';
import { CAMERA_MOUNTS } from './carGeometry';
import { FieldOfView } from './FieldOfView';

const VIEW_BOX_WIDTH = 88;
const VIEW_BOX_HEIGHT = 104;

/** The car with the camera that triggered Sentry. `size` is the width. It is decorative. */
export const CarGlyph = memo(function CarGlyph({
  camera,
  size = 58,
}: {
  camera: Camera;
  size?: number;
}): ReactNode {
  const { x, y, directionDeg } = CAMERA_MOUNTS[camera];
  // A repeater's field is turned outwards, because the body would hide most of it at this size.
  const glyphDirectionDeg = camera.endsWith('Repeater') ? Math.sign(directionDeg) * 122 : directionDeg;
  return (
    <Svg
      aria-hidden
      width={size}
      height={(size * VIEW_BOX_HEIGHT) / VIEW_BOX_WIDTH}
      viewBox={`${-VIEW_BOX_WIDTH / 2} ${-VIEW_BOX_HEIGHT / 2} ${VIEW_BOX_WIDTH} ${VIEW_BOX_HEIGHT}`}
    >
      <FieldOfView
        x={x}
        y={y}
        directionDeg={glyphDirectionDeg}
        angleDeg={58}
        length={camera === 'back' ? 24 : 33}
        color={colors.alert}
        opacity={1}
      />
      <CarBody />
      <Circle cx={x} cy={y} r={3.6} fill={colors.alert} stroke={colors.background} strokeWidth={1.2} />
    </Svg>
  );
});
