/** What the form holds, and where that comes from. */
import { UNKNOWN_ADMISSION } from '@debei/core/admission';
import { LIMITS } from '@debei/core/limits';
import { daysLater, isWeeklyDay } from '@debei/core/recurrence';
import { positionOf } from '@debei/core/distance';
import type { EventDetail } from '@debei/core/schemas/event';
import type { EventChanges } from '@debei/core/schemas/event-input';
import type { Picture } from '@debei/core/schemas/picture';
import type { Person } from '@debei/core/schemas/user';
import { firstDayToCome } from '@debei/core/series';
import { dayOf, daysBetween, type Instant, plus, HOUR, msOf, MINUTE } from '@debei/core/time';
import { movedAhead, suggestedStart, weeksOf, type Timing } from '@debei/core/timing';
import { isAmongStrangers } from '@debei/core/visibility';
import { CATEGORIES } from '@debei/core/vocabulary';
import type { UseFormReturn } from 'react-hook-form';

export type EventInput = Required<EventChanges>;
/** Where the invitees came from, if not by hand. */
interface Origins {
  /** The event that is planned again, and its guests, who need not be friends. */
  original?: { id: string; guests: Person[] };
}
export type Draft = EventInput & Timing & Origins & { picture: Picture | null };
export type DraftForm = UseFormReturn<Draft, unknown, EventInput>;
export type Params = Partial<Record<string, string | string[]>>;

/** An address can hold anything, so a value that makes no sense is left out. */
export const idsIn = (param: Params[string]): string[] =>
  String(param).match(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g) ?? [];

function instantIn(param: Params[string]): Instant | null {
  const instant = new Date(String(param)).toJSON() as Instant | null;
  return instant?.startsWith('20') ? instant : null;
}

const NO_ADMISSION = { ...UNKNOWN_ADMISSION, price: '', ticketLink: '' };

export function newDraft(params: Params, isCurator: boolean, now: Instant): Draft {
  const startAt =
    instantIn(params.startAt) ?? suggestedStart(now, dayOf(instantIn(params.day) ?? now));
  const endAt = instantIn(params.endAt);
  return {
    title: String(params.title ?? ''),
    category: CATEGORIES.find((category) => category === params.category) ?? 'other',
    description: '',
    startAt,
    endAt: endAt && endAt > startAt ? endAt : null,
    allDay: false,
    recurrence: 'none',
    recurrenceUntil: null,
    weeks: null,
    dateOptions: [],
    capacity: null,
    maxCompanions: 0,
    confirmEachDate: false,
    placeId: idsIn(params.placeId)[0] ?? null,
    freeAddress: null,
    position: null,
    visibility: isCurator && params.visibility === 'public' ? 'public' : 'private',
    groupId: idsIn(params.groupId)[0] ?? null,
    wholeGroup: false,
    showHost: false,
    leadsToId: null,
    leadsToDate: null,
    inviteeIds: idsIn(params.inviteeIds),
    recommended: false,
    organiser: '',
    link: '',
    picture: null,
    ...NO_ADMISSION,
  };
}

function draftOf(event: EventDetail): Draft {
  const isRequested = event.review === 'pending' || event.review === 'approved';
  return {
    title: event.title,
    category: event.category,
    description: event.description ?? '',
    startAt: event.startAt,
    endAt: event.endAt,
    allDay: event.allDay,
    recurrence: event.recurrence,
    recurrenceUntil: event.recurrenceUntil,
    weeks: weeksOf(event.startAt, event.recurrenceUntil),
    dateOptions: event.dateOptions,
    capacity: event.capacity,
    maxCompanions: event.maxCompanions,
    confirmEachDate: event.confirmEachDate,
    placeId: event.placeId,
    freeAddress: event.freeAddress,
    visibility: isRequested ? 'public-request' : event.visibility,
    position: event.freeAddress && !event.approximate ? positionOf(event) : null,
    groupId: event.groupId,
    wholeGroup: event.wholeGroup && event.groupId !== null,
    showHost: event.showHost,
    leadsToId: event.leadsToId,
    leadsToDate: event.leadsToDate,
    inviteeIds: [],
    recommended: event.recommended,
    organiser: event.organiser ?? '',
    link: event.link ?? '',
    picture: event.picture,
    free: event.free,
    price: event.price ?? '',
    ticketLink: event.ticketLink ?? '',
    doorsMinutes: event.doorsMinutes,
    soldOut: event.soldOut,
  };
}

/** A series is edited at its next date, and with its usual place. */
export function draftToEdit(event: EventDetail, now: Instant): Draft {
  const series = { ...event, ...event.usual };
  const next = firstDayToCome(series, now);
  if (event.recurrence === 'none' || !isWeeklyDay(series, next)) return draftOf(series);
  return draftOf({ ...series, ...daysLater(series, daysBetween(dayOf(series.startAt), next)) });
}

export const draftOfDate = (event: EventDetail): Draft =>
  draftOf({ ...event, ...event.occurrence, recurrenceUntil: null });

/** For its host, an event's guests are invited again, unless it was open to everyone. */
function guestsAgain(event: EventDetail): Partial<Draft> {
  if (!event.canEdit || isAmongStrangers(event)) return {};
  const answered = event.attendees.filter(({ removed }) => !removed);
  const guests = [...answered, ...event.unanswered].filter(({ id }) => id !== event.hostId);
  return { original: { id: event.id, guests }, inviteeIds: guests.map(({ id }) => id) };
}

/** A copy is private like any new event, unless a curator duplicates a public one. */
export function copyOf(event: EventDetail, isCurator: boolean, now: Instant): Draft {
  const dateOptions = event.startAt > now ? event.dateOptions : [];
  const original = { ...draftOf({ ...event, ...event.usual, dateOptions }), ...guestsAgain(event) };
  const copy = {
    ...original,
    ...movedAhead(original, now),
    picture: event.canEdit ? event.picture : null,
    soldOut: false,
    recommended: false,
    leadsToId: null,
    leadsToDate: null,
  };
  if (isCurator && event.visibility === 'public') return copy;
  return { ...copy, ...NO_ADMISSION, visibility: 'private', organiser: '', link: '' };
}

/** A private plan at a public event's place, in the hour before it. */
export function draftBefore(
  event: EventDetail,
  title: string,
  friendIds: string[],
  now: Instant,
): Draft {
  const { occurrence, placeId, freeAddress } = event;
  const hourBefore = plus(occurrence.startAt, -HOUR);
  const timing =
    event.allDay || occurrence.startAt <= now
      ? { day: occurrence.startAt > now ? occurrence.startAt : now }
      : {
          startAt: hourBefore > now ? hourBefore : plus(now, -(msOf(now) % MINUTE)),
          endAt: occurrence.startAt,
        };
  const going = event.attendees.filter(
    ({ id, answer }) => answer === 'going' && friendIds.includes(id),
  );
  return {
    ...newDraft(timing, false, now),
    title: [...title].slice(0, LIMITS.title).join(''),
    placeId,
    freeAddress,
    inviteeIds: going.map(({ id }) => id),
    leadsToId: event.id,
    leadsToDate: event.recurrence === 'weekly' ? occurrence.occurrenceDate : null,
  };
}

/** The part of `input` in which `draft` differs from any of the `earlier` drafts. */
export function changesSince(earlier: Draft[], draft: Draft, input: EventInput): EventChanges {
  const differs = (field: keyof Draft): boolean =>
    earlier.some((other) => JSON.stringify(other[field]) !== JSON.stringify(draft[field]));
  const changes: EventChanges = Object.fromEntries(
    Object.entries(input).filter(([field]) => differs(field as keyof Draft)),
  );
  // A series' form shows its next date, whose start and end make sense only together.
  const isMoved = input.recurrence === 'weekly' && (differs('startAt') || differs('endAt'));
  return isMoved ? { ...changes, startAt: input.startAt, endAt: input.endAt } : changes;
}
