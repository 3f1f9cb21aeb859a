import { useId, type ReactNode } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

type FieldOfViewProps = {
  x: number;
  y: number;
  directionDeg: number;
  length: number;
  color: string;
  opacity?: number;
};

const HALF_ANGLE_RAD = (31 * Math.PI) / 180;

/** A sector that fades with the distance from the camera. */
export function FieldOfView({
  x,
  y,
  directionDeg,
  length,
  color,
  opacity = 0.85,
}: FieldOfViewProps): ReactNode {
  const gradientId = useId();
  const edgeX = length * Math.sin(HALF_ANGLE_RAD);
  const edgeY = -length * Math.cos(HALF_ANGLE_RAD);
  return (
    <G transform={`translate(${x} ${y}) rotate(${directionDeg})`}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="1" x2="0" y2="0">
          <Stop offset="0" stopColor={color} stopOpacity={opacity} />
          <Stop offset="1" stopColor={color} stopOpacity={0.03} />
        </LinearGradient>
      </Defs>
      <Path
        d={`M${-edgeX} ${edgeY}A${length} ${length} 0 0 1 ${edgeX} ${edgeY}L0 0Z`}
        fill={`url(#${gradientId})`}
      />
    </G>
  );
}
