import { groupColorIn, palettes, type Scheme } from './colors';
import { fonts, radius, shadows, size, space, type } from './tokens';

const themeFor = (scheme: Scheme) => ({
  scheme,
  colors: palettes[scheme],
  shadow: shadows[scheme],
  groupColor: (stored: string): string => groupColorIn(scheme, stored),
  fonts,
  radius,
  size,
  space,
  type,
});

export type Theme = ReturnType<typeof themeFor>;

export const themes: Record<Scheme, Theme> = { light: themeFor('light'), dark: themeFor('dark') };
