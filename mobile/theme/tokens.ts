import type { TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 16 } as const;

export const radius = { chip: 12, control: 14, row: 16, card: 20, sheet: 28, round: 999 } as const;

export const size = {
  /** The least that a thumb can hit. */
  target: 44,
  /** The drawn height of chips and compact buttons, inside a full target. */
  chip: 36,
  control: 52,
  /** The app's width in a wide browser or on a tablet. */
  column: 560,
  /** Room at the end of a list, so that its last row scrolls clear of the floating button. */
  fabClearance: 88,
} as const;

/** Each weight is a family of its own, so styles never set `fontWeight`. */
export const fonts = {
  regular: 'Figtree_400Regular',
  semibold: 'Figtree_600SemiBold',
  bold: 'Figtree_700Bold',
  heading: 'BricolageGrotesque_700Bold',
  title: 'BricolageGrotesque_800ExtraBold',
} as const;

export const type = {
  display: { fontFamily: fonts.title, fontSize: 52, lineHeight: 60, letterSpacing: -1 },
  title: { fontFamily: fonts.title, fontSize: 29, lineHeight: 34, letterSpacing: -0.5 },
  subtitle: { fontFamily: fonts.heading, fontSize: 25, lineHeight: 30, letterSpacing: -0.3 },
  heading: { fontFamily: fonts.heading, fontSize: 19, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;

export const shadows = {
  light: {
    card: '0 2px 8px rgba(49, 28, 12, 0.08)',
    floating: '0 6px 16px rgba(92, 42, 10, 0.28)',
  },
  dark: {
    card: '0 2px 8px rgba(0, 0, 0, 0.24)',
    floating: '0 6px 16px rgba(0, 0, 0, 0.5)',
  },
};

/** Text inside a shape of fixed size follows the system's text size only this far. */
export const TIGHT_FONT_SCALE = 1.3;
