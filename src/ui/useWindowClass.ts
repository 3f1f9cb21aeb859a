import { useWindowDimensions } from 'react-native';

/** `wide` has room for the library beside the player. A narrower tablet window counts as a phone. */
export type WindowClass = 'phonePortrait' | 'phoneLandscape' | 'wide';

const MIN_WIDE_WIDTH = 1000;
const MIN_WIDE_HEIGHT = 600;

export function useWindowClass(): WindowClass {
  const { width, height } = useWindowDimensions();
  if (width <= height) return 'phonePortrait';
  return width >= MIN_WIDE_WIDTH && height >= MIN_WIDE_HEIGHT ? 'wide' : 'phoneLandscape';
}
