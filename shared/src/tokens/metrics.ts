export const SPACING = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, hero: 48 };
export type SpacingName = keyof typeof SPACING;

export const RADIUS = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, pill: 999 };

export const FONT_SIZE = {
  caption: 12,
  small: 14,
  body: 16,
  heading: 18,
  title: 20,
  headline: 24,
  display: 28,
};

/** Arabic dots and marks are clipped below this ratio. */
export const LINE_HEIGHT_RATIO = 1.5;

export const SIZES = {
  hairline: 1,
  touchTarget: 44,
  control: 48,
  chip: 36,
  statusStrip: 30,
  sidebar: 240,
  dialog: 520,
  narrowContent: 720,
  wideContent: 1200,
  /** Below this window width, a header drops optional parts so that a name is not truncated. */
  smallPhoneBreakpoint: 360,
  wideBreakpoint: 900,
};
