/** What hosts, guests and curators send about an event. */
import type { FieldError } from '../errors';
import { LIMITS } from '../limits';
import type { Schedule } from '../recurrence';
import { dayOf, plusLocalDays } from '../time';
import { CATEGORIES, VISIBILITIES } from '../vocabulary';
import { answer } from './event';
import {
  clientId,
  day,
  id,
  instant,
  latitude,
  longitude,
  optionalText,
  requiredLine,
  webLink,
} from './fields';
import { pictureChoice } from './picture';
import * as z from 'zod';

const LONGEST_DAYS = { none: 366, weekly: 7 };

const inviteeIds = z.array(id).max(LIMITS.invitees, `too_many:${LIMITS.invitees}`);

const companions = z.int().min(0).max(LIMITS.companions, `too_many:${LIMITS.companions}`);

export const eventFields = z.object({
  title: requiredLine(LIMITS.title),
  category: z.enum(CATEGORIES),
  description: optionalText(LIMITS.description),
  startAt: instant,
  endAt: instant.nullable(),
  allDay: z.boolean(),
  placeId: id.nullable(),
  freeAddress: optionalText(LIMITS.address),
  /** Where exactly the free address is. It stays until the address changes, or null is sent. */
  position: z.object({ lat: latitude, lng: longitude }).nullable(),
  visibility: z.enum([...VISIBILITIES, 'public-request']),
  /** Whether strangers see the host's name once a curator has approved the event. */
  showHost: z.boolean(),
  groupId: id.nullable(),
  /** Invites the group's members, present and future. */
  wholeGroup: z.boolean(),
  /** The public event that this one meets ahead of, and its date. */
  leadsToId: id.nullable(),
  leadsToDate: day.nullable(),
  recurrence: z.enum(['none', 'weekly']),
  recurrenceUntil: day.nullable(),
  /** Makes it a poll: two to eight starts on different days, `startAt` among them. */
  dateOptions: z.array(instant).max(LIMITS.dateOptions, `too_many_days:${LIMITS.dateOptions}`),
  /** The places on each date, the host's included. A lower number takes nobody's away. */
  capacity: z.int().min(1).max(LIMITS.capacity, `too_many:${LIMITS.capacity}`).nullable(),
  maxCompanions: companions,
  /** In a series, a guest's yes holds for one date only. */
  confirmEachDate: z.boolean(),
  /** Adds to those already invited. */
  inviteeIds,
  recommended: z.boolean(),
  organiser: optionalText(LIMITS.organiser),
  link: webLink,
  picture: pictureChoice,
  /** `free: true` removes the price, and a price alone ends `free`. */
  free: z.boolean(),
  price: optionalText(LIMITS.price),
  ticketLink: webLink,
  doorsMinutes: z
    .int()
    .min(1)
    .max(LIMITS.doorsMinutes, `too_many:${LIMITS.doorsMinutes}`)
    .nullable(),
  soldOut: z.boolean(),
});

export const eventChanges = eventFields.partial();
export type EventChanges = z.infer<typeof eventChanges>;

export const dateChanges = eventChanges.pick({
  startAt: true,
  endAt: true,
  allDay: true,
  placeId: true,
  freeAddress: true,
  position: true,
});
export type DateChanges = z.infer<typeof dateChanges>;

export const newEvent = eventChanges.extend({
  title: eventFields.shape.title,
  startAt: instant,
  clientId: clientId.optional(),
  /** An earlier event of this host. Its guests can be invited, friends or not. */
  copyOf: id.optional(),
});
export type NewEvent = z.infer<typeof newEvent>;

/** The rules between a schedule's fields, for the form and for the event as it would be saved. */
export function scheduleErrors({
  startAt,
  endAt,
  recurrence,
  recurrenceUntil,
}: Omit<Schedule, 'skippedDates'>): Record<string, FieldError> | null {
  if (endAt && endAt <= startAt) return { endAt: 'end_before_start' };
  const longest = LONGEST_DAYS[recurrence];
  if (endAt && endAt > plusLocalDays(startAt, longest))
    return { endAt: `too_many_days:${longest}` };
  if (recurrence === 'weekly' && recurrenceUntil && recurrenceUntil <= dayOf(startAt)) {
    return { recurrenceUntil: 'last_date_before_start' };
  }
  return null;
}

/** The rules of a poll, for the form and for the event as it would be saved. */
export function pollErrors({
  startAt,
  dateOptions,
  recurrence,
  visibility,
}: Pick<
  z.infer<typeof eventFields>,
  'startAt' | 'dateOptions' | 'recurrence' | 'visibility'
>): Record<string, FieldError> | null {
  if (dateOptions.length === 0) return null;
  if (dateOptions.length === 1) return { dateOptions: 'too_few_days:2' };
  if (new Set(dateOptions.map(dayOf)).size < dateOptions.length) return { dateOptions: 'same_day' };
  if (recurrence === 'weekly' || !dateOptions.includes(startAt)) return { dateOptions: 'invalid' };
  return visibility.startsWith('public') ? { visibility: 'poll_not_public' } : null;
}

export const answerInput = z.object({
  answer,
  /** With going. Left out, they stay as they were. */
  companions: companions.optional(),
  occurrenceDate: day.nullish(),
  /** With an answer for the series: also drops one's answers for single coming dates. */
  replaceDates: z.boolean().optional(),
  /** With going to a public event. Left out, it stays as it was. */
  openToMeet: z.boolean().optional(),
});
export type AnswerInput = z.infer<typeof answerInput>;

export const enteredAnswer = answerInput.pick({
  answer: true,
  occurrenceDate: true,
  companions: true,
});
export type EnteredAnswer = z.infer<typeof enteredAnswer>;

export const invitation = z.object({ inviteeIds, occurrenceDate: day.optional() });
export type Invitation = z.infer<typeof invitation>;
