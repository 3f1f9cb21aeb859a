import { useId, type ReactNode } from 'react';
import { Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

// The paths and colors of assets/artwork/car.svg. The car is 58 units long and centered on the origin.
const MIRRORS_PATH = 'M-12-10.5l-3.2 1.2M12-10.5l3.2 1.2';
const BODY_PATH =
  'M0-29C7-29 11.5-26.5 12.2-20C12.6-15 12-10 12 0C12 8 12.8 14 12.3 21C11.8 27 8 29 0 29C-8 29-11.8 27-12.3 21C-12.8 14-12 8-12 0C-12-10-12.6-15-12.2-20C-11.5-26.5-7-29 0-29Z';
const GLASS_PATH =
  'M-9.6-12Q0-18.5 9.6-12Q8.3-5 8.3 4Q8.3 14 7.4 21Q0 25.5-7.4 21Q-8.3 14-8.3 4Q-8.3-5-9.6-12Z';
const ROOF_SEAMS_PATH = 'M-8.3-4Q0-7 8.3-4M-8 12.5Q0 14 8 12.5';
const HEADLIGHTS_PATH = 'M-10.3-22.5Q-9.3-26-6-26.8M10.3-22.5Q9.3-26 6-26.8';
const HOOD_LINES_PATH = 'M-8-15.5Q-7-22-4-25M8-15.5Q7-22 4-25';

export function CarBody(): ReactNode {
  const bodyGradientId = useId();
  const glassGradientId = useId();
  return (
    <G fill="none" strokeLinecap="round">
      <Defs>
        <LinearGradient id={bodyGradientId} x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor="#8A909B" />
          <Stop offset="0.3" stopColor="#E6E9EE" />
          <Stop offset="0.7" stopColor="#D5D9E0" />
          <Stop offset="1" stopColor="#7D838E" />
        </LinearGradient>
        <LinearGradient id={glassGradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#343A45" />
          <Stop offset="1" stopColor="#0E1013" />
        </LinearGradient>
      </Defs>
      <Path d={MIRRORS_PATH} stroke="#B5BAC3" strokeWidth={1.8} />
      <Path d={BODY_PATH} fill={`url(#${bodyGradientId})`} />
      <Path d={GLASS_PATH} fill={`url(#${glassGradientId})`} />
      <Path d={ROOF_SEAMS_PATH} stroke="#69707C" strokeWidth={0.5} />
      <Path d={HEADLIGHTS_PATH} stroke="#454B56" strokeWidth={1} />
      <Path d={HOOD_LINES_PATH} stroke="#00000022" strokeWidth={0.4} />
    </G>
  );
}
