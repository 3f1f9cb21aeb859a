import { useId, type ReactNode } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

type FieldOfViewProps = {
  x: number;
  y: number;
  directionDeg: number;
  /** The angle between the sector's edges. */
  angleDeg: number;
  length: number;
  color: string;
  opacity: number;
};

/** A sector that fades with the distance from the camera. */
export function FieldOfView({
  x,
  y,
  directionDeg,
  angleDeg,
  length,
  color,
  opacity,
}: FieldOfViewProps): ReactNode {
  const gradientId = useId();
  const halfAngleRad = (angleDeg * Math.PI) / 360;
  const edgeX = length * Math.sin(halfAngleRad);
  const edgeY = -length * Math.cos(halfAngleRad);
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
