import type { Camera } from '../recording/camera';

/** The palette of screens and exported overlays. Every value is `#RRGGBB` or `#RRGGBBAA`. */
export const colors = {
  background: '#090A0C',
  surface: '#15171A',
  surfaceRaised: '#23262B',
  track: '#383C44',
  textPrimary: '#F5F6F7',
  textSecondary: '#A9ADB6',
  /** Its contrast is below 4.5 on `track` and on video. */
  textTertiary: '#8E939D',
  toolLabel: '#D4D7DC',
  divider: '#FFFFFF12',
  accent: '#D2F65A',
  onAccent: '#0D1003',
  alert: '#FF6259',
  onAlert: '#160403',
  turnSignal: '#FFB224',
  /** White at 26 % over `surface`. It is opaque, because the arrow's fill and stroke overlap. */
  turnSignalInactive: '#525356',
  assist: '#57A2FF',
  assistText: '#A5CCFF',
  autosteer: '#1F3D63',
  badgeBackground: '#090A0CCC',
  overlayBackground: '#090A0CE0',
  videoBackground: '#000000',
} as const;

export const cameraColors: Record<Camera, string> = {
  front: '#E4E6EC',
  back: '#C4A484',
  leftPillar: '#7FE3EA',
  leftRepeater: '#3FCB98',
  rightPillar: '#FFA6D5',
  rightRepeater: '#B693FF',
};

/** Returns the `#RRGGBB` part of `color` with `opacity` (0 to 1) as its alpha channel. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return `${color.slice(0, 7)}${alpha.toString(16).padStart(2, '0')}`;
}
