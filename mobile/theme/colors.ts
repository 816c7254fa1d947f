import { GROUP_COLORS } from '@debei/core/vocabulary';

export type Scheme = 'light' | 'dark';

const light = {
  ground: '#F7F0E2',
  surface: '#FFFFFF',
  /** A step below the ground: the page around a wide browser's column. */
  sunken: '#EBE2D1',
  line: '#E0D7C7',
  skeleton: '#E4DAC8',
  ink: '#311C0C',
  softInk: '#6B5A4B',
  /** For shapes, never for text: friends' calendar items, empty ticks, a switch that is off. */
  grey: '#827D77',
  accent: '#AD4B14',
  accentTint: '#FBE7D6',
  positive: '#2A7238',
  positiveTint: '#E1F0DF',
  danger: '#B3261E',
  dangerTint: '#FBE3DF',
  /** On a fill of accent, positive, danger, ink or a group's colour. */
  onAccent: '#FFFFFF',
  /** On artwork and avatars, which look the same in both schemes. */
  onArtwork: '#FFFFFF',
  scrim: '#1F120880',
  /** The gradient behind sign-in. */
  welcomeTop: '#FFF8EF',
  welcomeBottom: '#FFE8D1',
  mapOutside: '#E9E1D0',
  mapLand: '#FBF7EE',
  mapTownBorder: '#DDD2BC',
  mapDistrictBorder: '#BFAE8E',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

const dark: Colors = {
  ground: '#1C1C1C',
  surface: '#2C2C2C',
  sunken: '#131313',
  line: '#4F4B45',
  skeleton: '#4D4943',
  ink: '#F7F0E2',
  softInk: '#BFB4A5',
  grey: '#948F88',
  accent: '#FF8C42',
  accentTint: '#43301F',
  positive: '#6FCF7F',
  positiveTint: '#233A28',
  danger: '#FF8A80',
  dangerTint: '#462826',
  onAccent: '#1C1C1C',
  onArtwork: '#FFFFFF',
  scrim: '#000000B3',
  welcomeTop: '#1C1C1C',
  welcomeBottom: '#2E2118',
  mapOutside: '#161616',
  mapLand: '#2A2927',
  mapTownBorder: '#413E39',
  mapDistrictBorder: '#6B6357',
};

export const palettes: Record<Scheme, Colors> = { light, dark };

export type Tone = 'accent' | 'positive' | 'danger' | 'neutral';

/** The text and fill of tags, banners and icon tiles. */
export const tones: Record<Tone, { text: ColorName; fill: ColorName }> = {
  accent: { text: 'accent', fill: 'accentTint' },
  positive: { text: 'positive', fill: 'positiveTint' },
  danger: { text: 'danger', fill: 'dangerTint' },
  neutral: { text: 'ink', fill: 'ground' },
};

const lightenedGroupColors: Record<string, string> = {
  [GROUP_COLORS.red]: '#F0707A',
  [GROUP_COLORS.amber]: '#DDB13C',
  [GROUP_COLORS.green]: '#62BA67',
  [GROUP_COLORS.teal]: '#3DB9A9',
  [GROUP_COLORS.blue]: '#62A6F2',
  [GROUP_COLORS.indigo]: '#9793F0',
  [GROUP_COLORS.purple]: '#CB84E0',
  [GROUP_COLORS.pink]: '#F075AC',
};

/** A group's stored colour as it is drawn in a scheme. */
export const groupColorIn = (scheme: Scheme, stored: string): string =>
  (scheme === 'dark' && lightenedGroupColors[stored]) || stored;
