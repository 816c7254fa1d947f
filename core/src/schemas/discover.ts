/** Discover's list, ranking and map. */
import { REASONS } from '../score';
import { CATEGORIES } from '../vocabulary';
import { eventCard } from './event';
import { day, instant, latitude, longitude, pageOf, pageQuery, text } from './fields';
import { corrected, listOf, maxKm, omittable, searchQuery } from './query';
import * as z from 'zod';

const categories = listOf(z.enum(CATEGORIES)).optional();
const dayOrInstant = omittable(z.union([day, instant]));

export const eventFilters = z.object({
  /** Words of the title, venue, address, organiser, category or description, in any order. */
  q: searchQuery,
  category: categories,
  /** A day counts whole, at either end. */
  from: dayOrInstant,
  to: dayOrInstant,
  /** An event whose distance is unknown fails it. */
  maxKm,
  friendsGoing: omittable(z.stringbool()),
  /** Open meetups, and events at which someone would like to meet people. */
  meetPeople: omittable(z.stringbool()),
  free: omittable(z.stringbool()),
  /** A pin's `id`: only the events at that position. `none` for those that have no position. */
  pin: omittable(text(60)),
});
export type EventFilters = z.infer<typeof eventFilters>;

/** Ongoing events began over a day ago and last over three days. */
export const ongoing = omittable(z.enum(['exclude', 'only']));

export const eventsQuery = eventFilters.extend({
  ...pageQuery.shape,
  ongoing,
  /** `nearest` puts unknown distances last, so without an origin it is `soonest`. */
  sort: omittable(z.enum(['soonest', 'nearest'])),
});
export type EventsQuery = z.infer<typeof eventsQuery>;

export const recommendedQuery = pageQuery.extend({
  /** `exclude` keeps the curators' picks. */
  ongoing,
  /** Lists a production once, by its best-placed showing. */
  showings: omittable(z.enum(['first'])),
  /** With either of these a curator previews the ranking of a member who chose them. */
  town: text(60).optional(),
  interests: categories,
});
export type RecommendedQuery = z.infer<typeof recommendedQuery>;

export const recommendedCard = eventCard.extend({
  score: z.int(),
  reasons: z.array(z.enum(REASONS)),
  /** How many more showings its production has ahead. */
  otherShowingCount: z.int(),
});
export type RecommendedCard = z.infer<typeof recommendedCard>;

/** On a first page with `ongoing=exclude`: how many `only` would list, and the latest titles. */
export const stillOn = z.object({ count: z.int(), titles: z.array(z.string()) });
export type StillOn = z.infer<typeof stillOn>;

export const eventPage = pageOf(eventCard).extend({ stillOn: stillOn.optional(), corrected });
export type EventPage = z.infer<typeof eventPage>;

export const recommendedPage = pageOf(recommendedCard).extend({ stillOn: stillOn.optional() });
export type RecommendedPage = z.infer<typeof recommendedPage>;

/** The matching events at one position. */
export const eventPin = z.object({
  id: z.string(),
  lat: latitude,
  lng: longitude,
  /** The centre of a town or locality, which the events there have for want of a better position. */
  approximate: z.boolean(),
  count: z.int(),
  /** That of the soonest event. */
  category: z.enum(CATEGORIES),
  /** A single event's title, else the venue or town. */
  label: z.string(),
});
export type EventPin = z.infer<typeof eventPin>;

export const eventPins = pageOf(eventPin).extend({
  /** How many matches have no position, and so no pin. */
  unplaced: z.int(),
  corrected,
});
export type EventPins = z.infer<typeof eventPins>;
