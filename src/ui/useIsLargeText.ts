import { useWindowDimensions } from 'react-native';
import { maxFontScales } from './tokens';

/** True when the system text size leaves no room for two texts side by side on a phone. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > maxFontScales.control;
}
