import { SOURCES } from '../calendar/days';
import { eventCard } from './event';
import { day, id, instant, pageOf } from './fields';
import { person } from './user';
import * as z from 'zod';

const bound = z.union([day, instant]);

/** Whole days, the last one included. Instants are widened to the days that they touch. */
export const calendarQuery = z.object({ from: bound, to: bound });
export type CalendarQuery = z.infer<typeof calendarQuery>;

/** One date of an event. A month holds hundreds, so it carries only what a row shows. */
export const calendarItem = eventCard
  .pick({
    title: true,
    occurrenceDate: true,
    startAt: true,
    endAt: true,
    allDay: true,
    recurrence: true,
    status: true,
    lat: true,
    lng: true,
    myAnswer: true,
    myWaitingPlace: true,
    capacity: true,
  })
  .extend({
    eventId: id,
    source: z.enum(SOURCES),
    /** One of the days that a poll offers. */
    tentative: z.boolean(),
    /** The group's, on an own item. */
    color: z.string().nullable(),
    groupName: z.string().nullable(),
    /** Null on one's own events and on public ones. */
    hostName: z.string().nullable(),
    venue: z.string().nullable(),
    goingCount: z.int(),
    /** On a public event: one friend who is going, and how many friends are in all. */
    friendsGoing: z.object({ name: z.string(), count: z.int() }).nullable(),
  });
export type CalendarItem = z.infer<typeof calendarItem>;

/** An item that lasts several days is listed once; `publicCounts` counts it on each. */
export const calendar = pageOf(calendarItem).extend({
  from: day,
  to: day,
  /** Each day's public events that are not among the items. */
  publicCounts: z.record(z.string(), z.int()),
  /** Where a series goes on past the twelve weeks that it shows. */
  laterDates: z.array(
    calendarItem.pick({ eventId: true, title: true, occurrenceDate: true, source: true }),
  ),
});
export type Calendar = z.infer<typeof calendar>;

export const dayParams = z.object({ day });

export const openInvitation = eventCard.extend({
  invitedBy: person.nullable(),
  /** Set if the invitation is for one date of a series. The answer then is too. */
  invitedDate: day.nullable(),
  /** The days that a poll offers; else 0. */
  optionCount: z.int(),
});
export type OpenInvitation = z.infer<typeof openInvitation>;
