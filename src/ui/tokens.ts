import type { TextStyle } from 'react-native';
import { FONT_FAMILIES } from '../domain/overlay/drawCommand';

const [REGULAR, MEDIUM, SEMIBOLD] = FONT_FAMILIES;

export const typography = {
  display: { fontFamily: SEMIBOLD, fontSize: 64, lineHeight: 64, letterSpacing: -1.28 },
  speed: { fontFamily: SEMIBOLD, fontSize: 40, lineHeight: 40, letterSpacing: -0.8 },
  titleLarge: { fontFamily: SEMIBOLD, fontSize: 32, lineHeight: 36, letterSpacing: -0.64 },
  title: { fontFamily: SEMIBOLD, fontSize: 22, lineHeight: 26, letterSpacing: -0.44 },
  headline: { fontFamily: SEMIBOLD, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: MEDIUM, fontSize: 15, lineHeight: 20 },
  bodyValue: { fontFamily: REGULAR, fontSize: 15, lineHeight: 20 },
  label: { fontFamily: SEMIBOLD, fontSize: 13, lineHeight: 18 },
  footnote: { fontFamily: REGULAR, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: MEDIUM, fontSize: 11, lineHeight: 14 },
  badge: { fontFamily: SEMIBOLD, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export const spacing = { video: 2, panel: 6, card: 8, row: 12, cardPadding: 14, screen: 16 } as const;

export const radius = { band: 8, thumbnail: 10, cameraButton: 12, tool: 14, card: 18, sheet: 28 } as const;

export const sizes = { touchTarget: 44, button: 52, chip: 36, badge: 22, checkbox: 24, toolbar: 56 } as const;

export const motion = {
  pressMs: 100,
  toggleMs: 160,
  cameraSwapMs: 240,
  snapMs: 120,
  reducedMotionMs: 120,
  panelSpring: { damping: 28, stiffness: 300, mass: 1 },
} as const;

export const layout = {
  /** The widest column of text and controls on a tablet. */
  readableWidth: 640,
  sheetWidth: 520,
  sidebarWidth: 316,
} as const;

export const DISABLED_OPACITY = 0.4;

/** Limits of the system text size: content scales up to 200 %, text inside a fixed control less. */
export const maxFontScales = { content: 2, control: 1.3 } as const;

/** Without a limit, a jump through a long list leaves hundreds of unused rows mounted. */
export const MAX_RECYCLED_ROW_COUNT = 30;
