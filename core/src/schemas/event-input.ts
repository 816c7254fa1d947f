/** What hosts, guests and curators send about an event. */
import type { FieldError } from '../errors';
import { LIMITS } from '../limits';
import type { Schedule } from '../recurrence';
import { dayOf, plusLocalDays } from '../time';
import { CATEGORIES, VISIBILITIES } from '../vocabulary';
import { answer } from './event';
import { clientId, day, id, instant, optionalText, requiredText, webLink } from './fields';
import { pictureChoice } from './picture';
import * as z from 'zod';

const LONGEST_DAYS = { none: 366, weekly: 7 };

const inviteeIds = z.array(id).max(LIMITS.invitees, `too_many:${LIMITS.invitees}`);

export const eventFields = z.object({
  title: requiredText(LIMITS.title),
  category: z.enum(CATEGORIES),
  description: optionalText(LIMITS.description),
  startAt: instant,
  endAt: instant.nullable(),
  allDay: z.boolean(),
  placeId: id.nullable(),
  freeAddress: optionalText(LIMITS.address),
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

export const newEvent = eventChanges.extend({
  title: eventFields.shape.title,
  startAt: instant,
  clientId: clientId.optional(),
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

export const answerInput = z.object({
  answer,
  occurrenceDate: day.nullish(),
  /** With an answer for the series: also drops one's answers for single coming dates. */
  replaceDates: z.boolean().optional(),
});
export type AnswerInput = z.infer<typeof answerInput>;

export const invitation = z.object({ inviteeIds, occurrenceDate: day.optional() });
export type Invitation = z.infer<typeof invitation>;
