/** What needs a curator in the catalogue, and what they can do about it. */
import { LIMITS } from '../limits';
import { CATEGORIES } from '../vocabulary';
import { eventCard } from './event';
import { id, optionalText, requiredText } from './fields';
import { programmeOffer, source } from './sources';
import * as z from 'zod';

/** A source's entry for an event. */
const listing = z.object({ id, sourceId: id, name: z.string() });

export const deskEvent = eventCard.extend({
  listings: z.array(listing),
  categoryInferred: z.boolean(),
  /** Cancelled only because no source lists it any more. */
  withdrawn: z.boolean(),
  /** A member hosts it, so a curator can only recommend it or end its listing. */
  hosted: z.boolean(),
});
export type DeskEvent = z.infer<typeof deskEvent>;

const version = eventCard
  .pick({ title: true, startAt: true, endAt: true, allDay: true, recurrence: true })
  .extend({
    where: z.string().nullable(),
    sources: z.array(z.string()),
  });
/** An event as it is listed, or as a source has it. */
export type EventVersion = z.infer<typeof version>;

/** Of each kind, the first few. */
export const deskTasks = z.object({
  sources: z.array(source),
  offers: z.array(programmeOffer),
  conflicts: z.array(
    z.object({ id, eventId: id, listed: version, offered: version, isAboutDates: z.boolean() }),
  ),
  /** Merging keeps `first`. */
  doubles: z.array(z.object({ id, first: version.extend({ id }), second: version.extend({ id }) })),
  /** What files name as a venue, without an exact position. */
  venues: z.array(z.object({ name: z.string(), town: z.string().nullable(), eventCount: z.int() })),
  /** Set while the catalogue has no events. */
  firstSteps: z.object({ placeCount: z.int() }).optional(),
  /** Set while any of the lists has more. */
  nextCursor: z.string().nullable(),
});
export type DeskTasks = z.infer<typeof deskTasks>;

const ids = z.array(id).min(1, 'required').max(LIMITS.page, `too_many:${LIMITS.page}`);

export const bulkAction = z.union([
  /** `merge` keeps the first. */
  z.object({ ids, action: z.enum(['recommend', 'unrecommend', 'cancel', 'delete', 'merge']) }),
  z.object({ ids, action: z.literal('category'), category: z.enum(CATEGORIES) }),
  z.object({ ids, action: z.literal('place'), placeId: id }),
]);
export type BulkAction = z.infer<typeof bulkAction>;

export const bulkResult = z.object({ changed: z.int() });
export type BulkResult = z.infer<typeof bulkResult>;

export const conflictDecision = z.object({ keep: z.enum(['listed', 'offered']) });
export type ConflictDecision = z.infer<typeof conflictDecision>;

export const venueLink = z.object({ name: requiredText(LIMITS.address), placeId: id });
export type VenueLink = z.infer<typeof venueLink>;

export const offerRefusal = z.object({ reason: optionalText(LIMITS.reportNote).optional() });
