/** Discover's list, ranking and map. */
import * as z from 'zod';
import { REASONS } from '../score';
import { CATEGORIES } from '../vocabulary';
import { eventCard } from './event';
import { day, instant, latitude, longitude, pageQuery, text } from './fields';
import { listOf, maxKm, omittable, searchQuery } from './query';

const categories = listOf(z.enum(CATEGORIES)).optional();
const dayOrInstant = omittable(z.union([day, instant]));

export const eventFilters = z.object({
  /** Words of the title, venue, town or organiser, in any order. */
  q: searchQuery,
  category: categories,
  /** A day counts whole, at either end. */
  from: dayOrInstant,
  to: dayOrInstant,
  /** An event whose distance is unknown fails it. */
  maxKm,
  friendsGoing: omittable(z.stringbool()),
  /** A pin's `id`: only the events at that position. */
  pin: omittable(text(60)),
});
export type EventFilters = z.infer<typeof eventFilters>;

export const eventsQuery = eventFilters.extend({
  ...pageQuery.shape,
  /** `nearest` puts unknown distances last, so without an origin it is `soonest`. */
  sort: omittable(z.enum(['soonest', 'nearest'])),
});
export type EventsQuery = z.infer<typeof eventsQuery>;

export const recommendedQuery = pageQuery.extend({
  /** With either of these a curator previews the ranking of a member who chose them. */
  town: text(60).optional(),
  interests: categories,
});
export type RecommendedQuery = z.infer<typeof recommendedQuery>;

export const recommendedCard = eventCard.extend({
  score: z.int(),
  reasons: z.array(z.enum(REASONS)),
});
export type RecommendedCard = z.infer<typeof recommendedCard>;

/** The matching events at one position. */
export const eventPin = z.object({
  id: z.string(),
  lat: latitude,
  lng: longitude,
  count: z.int(),
  /** That of the soonest event. */
  category: z.enum(CATEGORIES),
  /** A single event's title, else the venue or town. */
  label: z.string(),
});
export type EventPin = z.infer<typeof eventPin>;
