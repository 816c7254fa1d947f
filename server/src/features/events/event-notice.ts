/** What all notices about an event share: who may hear, and the event's title, date and place. */
import { rowsOn } from '@debei/core/answers';
import { byId, distinct, ensure, groupBy } from '@debei/core/collections';
import {
  comingOccurrences,
  defaultOccurrence,
  isPoll,
  occurrenceOn,
  type Occurrence,
} from '@debei/core/recurrence';
import { effectiveEnd } from '@debei/core/time';
import type { Answer } from '@debei/core/vocabulary';
import { whereInWords } from '@debei/core/where';
import type { Context } from '../../platform/context';
import {
  noticeKind,
  type Gather,
  type Notice,
  type NoticeKind,
  type NoticeRules,
  type Reading,
  type Words,
} from '../notices/notice';
import { loadSights } from './access';
import type { EventRow } from './tables';

export type AboutEvent = Notice & { eventId: string };
export type Spot = Pick<EventRow, 'placeId' | 'freeAddress' | 'town'>;

export interface NoticeFacts {
  event: EventRow;
  /** The notice's date, or null if that no longer takes place. If it names none, the next. */
  date: (Occurrence & { allDay: boolean }) | null;
  where: string | null;
  /** The reader's, for that date. */
  myAnswer: Answer | null;
  /** Their yes waits for a place. */
  isWaiting: boolean;
  spotInWords: (spot: Spot) => string | null;
}

export const spotWording =
  ({ catalogue }: Context): NoticeFacts['spotInWords'] =>
  ({ placeId, freeAddress, town }) =>
    whereInWords({
      freeAddress,
      town,
      placeName: catalogue.places.get(placeId ?? '')?.name ?? null,
    }) ?? town;

/** The same for every reader. */
export function factsAbout(
  ctx: Context,
  event: EventRow,
  { occurrenceDate: day }: Notice,
): NoticeFacts {
  const [now, spotInWords] = [ctx.clock.now(), spotWording(ctx)];
  const occurrence = day ? occurrenceOn(event, day, now) : defaultOccurrence(event, now);
  const date = occurrence && { allDay: event.allDay, ...occurrence };
  return {
    event,
    date,
    where: spotInWords({ ...event, ...date }),
    myAnswer: null,
    isWaiting: false,
    spotInWords,
  };
}

/** Nothing for a cancelled or deleted event, or for someone who no longer sees it. */
export const gatherNoticeFacts: Gather<AboutEvent, NoticeFacts> = async (ctx, all) => {
  const { stores } = ctx;
  const pairs = all.map(({ userId, notice: { eventId } }) => ({ eventId, userId }));
  const eventIds = distinct(pairs.map(({ eventId }) => eventId));
  const events = await stores.events.byIds(eventIds);
  const isSeen = await loadSights(stores, events, pairs);
  // Requests keep the catalogue current, but this process may have had none since the change.
  await ctx.catalogue.refresh();

  const eventWith = byId(events);
  const factsOf = new Map<Notice, NoticeFacts>();
  for (const { notice } of all) {
    const event = eventWith.get(notice.eventId);
    if (event?.status === 'active') ensure(factsOf, notice, () => factsAbout(ctx, event, notice));
  }
  const dayIn = (notice: Notice) =>
    notice.occurrenceDate ?? factsOf.get(notice)?.date?.occurrenceDate ?? null;
  const answers = await stores.respondents.answersOn(
    all.map(({ userId, notice }) => ({ eventId: notice.eventId, userId, day: dayIn(notice) })),
  );
  const answersOf = groupBy(answers, ({ eventId, userId }) => eventId + userId);
  return ({ notice, userId }) => {
    const facts = factsOf.get(notice);
    if (!facts || !isSeen({ eventId: notice.eventId, userId })) return null;
    const mine = rowsOn(answersOf.get(notice.eventId + userId) ?? [], dayIn(notice)).get(userId);
    return { ...facts, myAnswer: mine?.answer ?? null, isWaiting: Boolean(mine?.queued) };
  };
};

/** What a notice about an event says unless its kind knows better. */
export function eventWords(
  { occurrenceDate: day }: Notice,
  { event, date, where }: NoticeFacts,
): Omit<Words, 'body'> {
  const isSeries = event.recurrence === 'weekly';
  // A poll's first day must not pass for the date.
  const isSet = day || !isPoll(event);
  return {
    title: event.title,
    path: `/events/${event.id}${day && date && isSeries ? `?date=${day}` : ''}`,
    ...(date && isSet && { happening: { ...date, where }, expiresAt: effectiveEnd(date) }),
  };
}

interface EventKind<Told> extends NoticeRules {
  word(
    this: void,
    notice: Told,
    facts: NoticeFacts & Reading,
  ): (Partial<Words> & Pick<Words, 'body'>) | null;
}

/** For a feature's `notices`. */
export const eventNotice = <Told extends AboutEvent>({
  word,
  ...rules
}: EventKind<Told>): NoticeKind =>
  noticeKind<Told, NoticeFacts>({
    ...rules,
    gather: gatherNoticeFacts,
    word(notice, facts) {
      const own = word(notice, facts);
      const { event, date, where, myAnswer, isWaiting, now } = facts;
      const asked = isPoll(event) ? 'poll' : { myAnswer, isWaiting };
      const question = rules.answerable && date && effectiveEnd(date) > now ? asked : null;
      const options =
        question === 'poll'
          ? comingOccurrences(event, now).map((option) => ({
              ...option,
              allDay: event.allDay,
              where,
            }))
          : undefined;
      return own && { ...eventWords(notice, facts), question, options, ...own };
    },
  });
