import * as z from 'zod';
import { LIMITS } from '../limits';
import { PUSH_PLATFORMS } from '../push';
import { LOCALES } from '../vocabulary';
import { answer } from './event';
import { day, id, instant, optionalText, pageQuery } from './fields';
import { person } from './user';

const NEWS_ICONS = [
  'invitation',
  'person',
  'group',
  'change',
  'confirmed',
  'cancelled',
  'reminder',
  'info',
] as const;
export type NewsIcon = (typeof NEWS_ICONS)[number];

const change = z.object({ label: z.string(), from: z.string(), to: z.string() });
/** Old and new, in words. */
export type Change = z.infer<typeof change>;

const seq = z.int().min(0);

/** A notice, worded in the member's language. */
export const newsItem = z.object({
  id,
  /** Rises with each newer item. */
  seq,
  kind: z.string(),
  eventId: id.nullable(),
  /** Set if it is about one date of a series. */
  occurrenceDate: day.nullable(),
  createdAt: instant,
  read: z.boolean(),
  icon: z.enum(NEWS_ICONS),
  actor: person.nullable(),
  title: z.string(),
  body: z.string(),
  detail: z.string().nullable(),
  changes: z.array(change),
  /** Someone's own words, such as the reason for a cancellation. */
  quote: z.string().nullable(),
  /** The screen that it leads to. */
  path: z.string(),
  /** Set while it can be answered, for its `eventId` and `occurrenceDate`. */
  question: z.object({ myAnswer: answer.nullable(), isWaiting: z.boolean() }).nullable(),
  /** It asks for a vote in a poll, which takes the screen at `path`. */
  canVote: z.boolean(),
});
export type NewsItem = z.infer<typeof newsItem>;

/** A member's devices may differ in language. Unset, the account's counts. */
export const newsLanguage = z.object({ locale: z.enum(LOCALES).optional() });
export type NewsLanguage = z.infer<typeof newsLanguage>;

export const newsQuery = pageQuery.extend({
  ...newsLanguage.shape,
  cursor: z.coerce.number().pipe(seq).optional(),
});
export type NewsQuery = z.infer<typeof newsQuery>;

export const unseenNews = z.object({
  /** The unread items, and the changes to events that the member has not opened since. */
  items: z.array(newsItem.extend({ marksEvent: z.boolean() })),
  unread: z.int(),
});
export type UnseenNews = z.infer<typeof unseenNews>;

export const newsMark = z.object({
  upTo: seq,
  /** Only this event's items, whose changes then count as seen too. */
  eventId: id.optional(),
});
export type NewsMark = z.infer<typeof newsMark>;

/** The kinds of device that a push would go to now. */
export const reach = z.object({ platforms: z.array(z.enum([...PUSH_PLATFORMS, 'web'])) });
export type Reach = z.infer<typeof reach>;

export const cancellation = z.object({ reason: optionalText(LIMITS.cancelReason).optional() });
export type Cancellation = z.infer<typeof cancellation>;
