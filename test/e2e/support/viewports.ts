const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

export const VIEWPORTS = {
  small: { width: 360, height: 640, insets: { ...NO_INSETS, top: 24 } },
  phone: { width: 393, height: 852, insets: { ...NO_INSETS, top: 59, bottom: 34 } },
  landscape: { width: 852, height: 393, insets: { top: 0, right: 59, bottom: 21, left: 59 } },
  tablet: { width: 1194, height: 834, insets: { ...NO_INSETS, top: 24, bottom: 20 } },
  tabletPortrait: { width: 834, height: 1194, insets: { ...NO_INSETS, top: 24, bottom: 20 } },
};

export type ViewportName = keyof typeof VIEWPORTS;
