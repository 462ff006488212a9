export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 } as const;
export type Space = keyof typeof space;

export const radius = { control: 8, card: 12, sheet: 20, pill: 999 } as const;

/** The widest that a page or a sheet grows, so that its lines stay easy to read. */
export const READABLE_WIDTH = 720;

/** The smallest side of anything that can be tapped. */
export const TOUCH_TARGET = 44;

/** Heights above the foot of a screen. */
export const foot = {
  /** The top of the create button. */
  createButton: 76,
  /** What a scrolling body leaves at its end, to scroll clear of that button and of a toast. */
  room: 152,
} as const;

export const SLIDE_MS = 250;

export const typography = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.5 },
  headline: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 26, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} as const;
