import type { EventCard } from '@debei/core/schemas/event';
import type { Change, NewsIcon, NewsItem } from '@debei/core/schemas/news';
import type { Topic } from '@debei/core/schemas/user';
import type { Day, Instant } from '@debei/core/time';
import type { Locale } from '@debei/core/vocabulary';
import type { dateWording } from '@debei/core/wording';
import type { Context } from '../../platform/context';
import type { PersonRow } from '../accounts/tables';

/** Something that people hear about. Its kind decides what other facts it holds, as JSON. */
export interface Notice {
  kind: string;
  eventId?: string;
  occurrenceDate?: Day | null;
  /** Whom it names. A block either way, a suspension or their deletion silences it. */
  actorId?: string;
}

export interface Addressed<Told extends Notice = Notice> {
  userId: string;
  notice: Told;
}

export interface Happening extends Pick<EventCard, 'startAt' | 'endAt' | 'allDay'> {
  where: string | null;
  isOff?: boolean;
}

/** A notice for one reader. The list, the push and the mail are all made from this. */
export interface Words {
  title: string;
  body: string;
  /** Follows the body, where there are no changes or dates to show in its place. */
  detail?: string;
  changes?: Change[];
  /** Someone's own words. */
  quote?: string | null;
  /** A last line, such as the forecast. */
  note?: string | null;
  /** The screen that it leads to. */
  path: string;
  /** Set while it can be answered. A poll takes more room than the list has, so that leads to it. */
  question?: NewsItem['question'] | 'poll';
  /** From then on it is no longer sent. It stays in the list. */
  expiresAt?: Instant;
  /** The mail's date badge, time and place. */
  happening?: Happening;
  /** The same for each of a poll's days. */
  options?: Happening[];
  /** Stands in the mail for a body that names the date, since the badge does that there. */
  lead?: string;
  /** The mail's subject, if not title and body. */
  subject?: string;
  /** The label of the mail's button, or null for no button. */
  button?: string | null;
}

/** What every kind is worded with. */
export interface Reading {
  locale: Locale;
  /** Says "tomorrow" only in a push, since the rest may be read on another day. */
  dates: ReturnType<typeof dateWording>;
  now: Instant;
  /** Set whenever the notice has an `actorId`. */
  actor: PersonRow | null;
  /** Those whom the reader must not hear of. */
  blockedIds: readonly string[];
}

export interface NoticeRules {
  /** Null for what must reach people whatever they have switched off. */
  switch: Topic | null;
  icon: NewsIcon;
  /**
   * For those whom no push reached. Unset, it is `capped` by the daily limit. `bundled` ones are
   * not, and after the first about an event, those of the next minutes go as one.
   */
  mail?: 'capped' | 'always' | 'bundled' | 'never';
  push?: false;
  listed?: false;
  /** One item for each event takes in the later ones. Only the first after a quiet hour is pushed. */
  grouped?: true;
  /** It shows on the event and in the calendar until the member has opened the event. */
  marksEvent?: true;
  /** Its mail and its item let the reader answer for the notice's event and date. */
  answerable?: true;
}

/** Loads the facts for many notices at once. Null stands for one that its reader may not have. */
export type Gather<Told extends Notice, Facts> = (
  ctx: Context,
  all: readonly Addressed<Told>[],
) => Promise<(one: Addressed<Told>) => Facts | null>;

export interface NoticeKind<Told extends Notice = Notice, Facts = object> extends NoticeRules {
  /** Kinds that name the same function share its queries. */
  gather?: Gather<Told, Facts>;
  /** Runs whenever it is sent or listed. Null if it is no longer true. */
  word(notice: Told, facts: Facts & Reading): Words | null;
}

/** For a feature's `notices`. */
export const noticeKind = <Told extends Notice, Facts = object>(
  kind: NoticeKind<Told, Facts>,
): NoticeKind => kind as unknown as NoticeKind;

declare module '../../platform/feature' {
  interface Feature {
    /** The kinds of notice that it sends, by name. */
    notices?: Record<string, NoticeKind>;
  }
}

export function kindOf({ features }: Pick<Context, 'features'>, { kind }: Notice): NoticeKind {
  const found = features.find(({ notices }) => notices?.[kind])?.notices?.[kind];
  if (!found) throw new Error(`No feature lists the notice ${kind}`);
  return found;
}
