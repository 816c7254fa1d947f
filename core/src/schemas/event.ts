/** Events as the API gives them. */
import { ANSWERS, CATEGORIES, REVIEW_STATES, VISIBILITIES } from '../vocabulary';
import { day, id, instant, offsetQuery } from './fields';
import { picture } from './picture';
import { place } from './place';
import { person } from './user';
import * as z from 'zod';

export const answer = z.enum(ANSWERS);
/** `going` is the places taken: with companions, and without those who wait. */
const counts = z.object({ going: z.int(), maybe: z.int(), no: z.int() });
const occurrence = z.object({
  occurrenceDate: day,
  startAt: instant,
  endAt: instant.nullable(),
});

/** One date of an event, as lists show it. `startAt` and `endAt` are that date's. */
export const eventCard = occurrence.extend({
  id,
  title: z.string(),
  category: z.enum(CATEGORIES),
  allDay: z.boolean(),
  recurrence: z.enum(['none', 'weekly']),
  status: z.enum(['active', 'cancelled']),
  visibility: z.enum(VISIBILITIES),
  recommended: z.boolean(),
  picture: picture.nullable(),
  free: z.boolean(),
  soldOut: z.boolean(),
  placeId: id.nullable(),
  placeName: z.string().nullable(),
  freeAddress: z.string().nullable(),
  town: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  /** The position is only the town's or locality's. */
  approximate: z.boolean(),
  distanceKm: z.number().nullable(),
  capacity: z.int().nullable(),
  counts,
  myAnswer: answer.nullable(),
  /** From 1, while a yes waits for a place. */
  myWaitingPlace: z.int().nullable(),
  /** The first three; `friendsGoingCount` counts all. */
  friendsGoing: z.array(person),
  friendsGoingCount: z.int(),
  /** A member's event that a curator has made public. */
  meetup: z.boolean(),
  /** How many of those going would like to meet people. */
  openToMeetCount: z.int(),
});
export type EventCard = z.infer<typeof eventCard>;

const attendee = person.extend({
  answer,
  /** Given only if both they and the viewer would like to meet people. */
  sharedInterests: z.array(z.enum(CATEGORIES)).optional(),
  companions: z.int(),
  waitingPlace: z.int().nullable(),
  /** The host entered the answer. */
  byHost: z.boolean(),
  /** For the host, on a date that is over: they have removed this guest since. */
  removed: z.boolean().optional(),
});
export type Attendee = z.infer<typeof attendee>;

const turnout = eventCard
  .pick({ counts: true, myAnswer: true, myWaitingPlace: true })
  .extend({ waitingCount: z.int() });

export const guestPage = z.object({
  /** Those whose names the viewer may see: the viewer, friends, then others, each by their answer. */
  attendees: z.array(attendee),
  /** Invitees who have not answered, for the host. They follow the last attendee. */
  unanswered: z.array(person),
  /** Set if there are more of either. */
  guestsCursor: z.string().nullable(),
});
export type GuestPage = z.infer<typeof guestPage>;

/**
 * `startAt` and `endAt` are a series' first date since its time or place last changed. The date
 * being viewed is `occurrence`, and the place, `status`, `counts` and people are that date's.
 */
export const eventDetail = eventCard.omit({ occurrenceDate: true }).extend({
  description: z.string().nullable(),
  organiser: z.string().nullable(),
  link: z.string().nullable(),
  price: z.string().nullable(),
  ticketLink: z.string().nullable(),
  /** How long before each start the doors open. */
  doorsMinutes: z.int().nullable(),
  place: place.nullable(),
  hostId: id.nullable(),
  host: person.nullable(),
  /** Given to the group's members only. */
  groupId: id.nullable(),
  group: z.object({ id, name: z.string(), color: z.string() }).nullable(),
  /** Where a request to publish stands, for its host and curators. */
  review: z.enum(REVIEW_STATES).nullable(),
  /** Why a curator declined it, for the host. */
  reviewReason: z.string().nullable(),
  /** A member's event that a curator has approved, now or earlier. */
  wasPublic: z.boolean(),
  /** Without it, strangers get no `host` or `hostId` of such an event. */
  showHost: z.boolean(),
  /** The group's members, present and future, are invited. */
  wholeGroup: z.boolean(),
  /** The public event that this one meets ahead of, and its date. */
  leadsToId: id.nullable(),
  leadsToDate: day.nullable(),
  recurrenceUntil: day.nullable(),
  skippedDates: z.array(day),
  cancelReason: z.string().nullable(),
  /** It is cancelled only because its source no longer lists it, and may return. */
  withdrawn: z.boolean(),
  /** The series' own, where the date being viewed has a time or place apart. */
  usual: eventCard
    .pick({
      allDay: true,
      placeId: true,
      freeAddress: true,
      town: true,
      lat: true,
      lng: true,
      approximate: true,
    })
    .nullable(),
  /** A series has dates before `startAt`, with an earlier time or place. */
  hasEarlierDates: z.boolean(),
  cancelledAt: instant.nullable(),
  /** Empty unless guests are voting on the day. The options that are left are the `occurrences`. */
  dateOptions: z.array(instant),
  /** In a poll: the first hundred, each with a vote for each of `occurrences`. */
  voters: z.array(person.extend({ votes: z.array(answer.nullable()) })),
  waitingCount: z.int(),
  maxCompanions: z.int(),
  confirmEachDate: z.boolean(),
  /** For the host: when they last reminded those who have not answered. */
  nudgedAt: instant.nullable(),
  chatChannelId: id,
  createdAt: instant,
  occurrence,
  /** The dates that have not ended. */
  occurrences: z.array(occurrence.extend({ ...turnout.shape, isApart: z.boolean() })),
  /** The next dates of other public events with this title at this venue, if there are any. */
  otherShowings: z
    .array(
      eventCard.pick({
        id: true,
        occurrenceDate: true,
        recurrence: true,
        startAt: true,
        allDay: true,
        soldOut: true,
      }),
    )
    .optional(),
  ...guestPage.shape,
  /** Whether the viewer would like to meet people. */
  openToMeet: z.boolean(),
  /** Among friends: the guests whom the viewer has blocked. */
  blockedGuests: z.array(person),
  invitedBy: person.nullable(),
  canEdit: z.boolean(),
  /** False for a curator who sees the event only to review it. */
  canTakePart: z.boolean(),
});
export type EventDetail = z.infer<typeof eventDetail>;

export const dateQuery = z.object({ occurrenceDate: day.optional() });

export const guestsQuery = dateQuery.extend(offsetQuery.shape);
export type GuestsQuery = z.infer<typeof guestsQuery>;
