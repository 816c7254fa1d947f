import { answer, eventCard, eventDetail } from './event';
import { id, instant } from './fields';
import { eventForecast } from './weather';
import * as z from 'zod';

export const inviteToken = z.string().regex(/^[A-Za-z0-9]{22}$/);

export const inviteLink = z.object({
  token: inviteToken,
  url: z.string(),
  expiresAt: instant,
  /** How many people have joined through it. */
  uses: z.int(),
});
export type InviteLink = z.infer<typeof inviteLink>;

/** One date of an event at a glance, with no person. */
const glance = eventCard
  .pick({
    title: true,
    category: true,
    picture: true,
    startAt: true,
    endAt: true,
    allDay: true,
    recurrence: true,
    placeName: true,
    freeAddress: true,
    town: true,
    counts: true,
    capacity: true,
  })
  .extend({
    eventId: id,
    /** The starts that a poll still offers. */
    dateOptions: z.array(instant),
    /** Null unless one is at hand. */
    forecast: eventForecast.nullable(),
  });
export type Glance = z.infer<typeof glance>;

/** What anyone who holds a link may read. */
export const invitePreview = glance.extend({
  hostFirstName: z.string().nullable(),
  sharerFirstName: z.string().nullable(),
  /** Where to get the app, as far as the operator has said. */
  appStores: z.object({ ios: z.string().nullable(), android: z.string().nullable() }),
});
export type InvitePreview = z.infer<typeof invitePreview>;

/** Without an `answer` it is going, unless one has answered already. */
export const linkAnswer = z.object({
  answer: answer.nullish(),
  /** Has an earlier answer stay even so. */
  unlessAnswered: z.boolean().optional(),
});
export type LinkAnswer = z.infer<typeof linkAnswer>;

export const acceptedInvite = z.object({
  eventId: id,
  changed: z.boolean(),
  previousAnswer: answer.nullable(),
  /** Set if the yes is on the waiting list. */
  waiting: z.boolean().optional(),
});
export type AcceptedInvite = z.infer<typeof acceptedInvite>;

export const afterRemoval = eventDetail.extend({
  /** The guest had joined by a link, which no longer works for anyone. */
  linkEnded: z.boolean(),
});
export type AfterRemoval = z.infer<typeof afterRemoval>;
