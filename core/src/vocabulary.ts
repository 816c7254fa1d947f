/** The fixed lists of the data model. Free of zod, so that any screen can import them cheaply. */
export const CATEGORIES = [
  'concert',
  'festival',
  'sport',
  'theatre',
  'nightlife',
  'games',
  'food',
  'culture',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const PLACE_TYPES = [
  'sports_field',
  'restaurant',
  'cinema',
  'club',
  'bar',
  'theatre',
  'other',
] as const;
export type PlaceType = (typeof PLACE_TYPES)[number];

export const ANSWERS = ['going', 'maybe', 'no'] as const;
export type Answer = (typeof ANSWERS)[number];

export const MOODS = ['sport', 'games', 'food', 'drinks', 'culture', 'chill'] as const;
export type Mood = (typeof MOODS)[number];

export const LOCALES = ['de', 'en'] as const;
export type Locale = (typeof LOCALES)[number];

export const ROLES = ['member', 'curator'] as const;
export type Role = (typeof ROLES)[number];

export const REVIEW_STATES = ['pending', 'approved', 'declined'] as const;
export type ReviewState = (typeof REVIEW_STATES)[number];

export const CURATION_FILTERS = [
  'recommended',
  'unlocated',
  'uncategorised',
  'inferred',
  'cancelled',
  'past',
] as const;
export type CurationFilter = (typeof CURATION_FILTERS)[number];

export const REPORT_KINDS = ['event', 'message', 'person'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'inappropriate',
  'misleading',
  'danger',
  'other',
] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const VISIBILITIES = ['private', 'friends', 'public'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const GROUP_COLORS = {
  red: '#C62F3B',
  amber: '#9A6700',
  green: '#2E7D32',
  teal: '#00796B',
  blue: '#1565C0',
  indigo: '#4540B5',
  purple: '#8E35A8',
  pink: '#C2286F',
} as const;
export type GroupColor = (typeof GROUP_COLORS)[keyof typeof GROUP_COLORS];

export const LEGAL_PAGES = ['terms', 'privacy', 'imprint'] as const;
export type LegalPage = (typeof LEGAL_PAGES)[number];
