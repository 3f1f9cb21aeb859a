import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../domain/overlay/colors';

// The geometry of assets/artwork/logo.svg: one arc per camera around a play symbol.
const ARC_PATH = 'M-3.09-9.511A10 10 0 0 1 3.09-9.511';
const ARC_ROTATIONS_DEG = [0, 60, 120, 180, 240, 300];
const PLAY_PATH = 'M-2.2-3.4 3.8 0-2.2 3.4Z';

export function Logo({ size = 24, color = colors.accent }: { size?: number; color?: string }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="-12 -12 24 24" fill="none">
      {ARC_ROTATIONS_DEG.map((rotationDeg) => (
        <Path
          key={rotationDeg}
          d={ARC_PATH}
          transform={`rotate(${rotationDeg})`}
          stroke={color}
          strokeWidth={2.6}
          strokeLinecap="round"
        />
      ))}
      <Path d={PLAY_PATH} fill={color} stroke={color} strokeWidth={1.4} strokeLinejoin="round" />
    </Svg>
  );
}
