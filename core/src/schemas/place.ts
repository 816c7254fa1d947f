import { LIMITS } from '../limits';
import { PLACE_TYPES } from '../vocabulary';
import {
  clientId,
  id,
  latitude,
  longitude,
  optionalText,
  pageOf,
  pageQuery,
  requiredLine,
  requiredText,
  webLink,
} from './fields';
import { picture, pictureChoice } from './picture';
import { corrected, listOf, maxKm, omittable, searchQuery } from './query';
import * as z from 'zod';

export const place = z.object({
  id,
  name: z.string(),
  type: z.enum(PLACE_TYPES),
  address: z.string(),
  town: z.string().nullable(),
  lat: latitude,
  lng: longitude,
  /** The position is only the town's or locality's. */
  approximate: z.boolean(),
  note: z.string().nullable(),
  website: z.string().nullable(),
  picture: picture.nullable(),
  partner: z.boolean(),
});
export type Place = z.infer<typeof place>;

export const placeCard = place.extend({
  distanceKm: z.number().nullable(),
  /** The coming public events here. */
  eventCount: z.int(),
});
export type PlaceCard = z.infer<typeof placeCard>;

export const placePin = place.pick({
  id: true,
  name: true,
  type: true,
  lat: true,
  lng: true,
  approximate: true,
});
export type PlacePin = z.infer<typeof placePin>;

export const placePage = pageOf(placeCard).extend({ corrected });
export type PlacePage = z.infer<typeof placePage>;

export const placePins = pageOf(placePin).extend({ corrected });
export type PlacePins = z.infer<typeof placePins>;

export const placeFilters = z.object({
  /** Words of the name, address, town, type or note, in any order. */
  q: searchQuery,
  type: listOf(z.enum(PLACE_TYPES)).optional(),
  maxKm,
});
export type PlaceFilters = z.infer<typeof placeFilters>;

export const placesQuery = placeFilters.extend({
  ...pageQuery.shape,
  /** `nearest` unless given; without an origin that is by name. */
  sort: omittable(z.enum(['nearest', 'name'])),
});
export type PlacesQuery = z.infer<typeof placesQuery>;

/** What a curator sends. The town is derived from the position. */
export const placeFields = z.object({
  name: requiredLine(LIMITS.placeName),
  type: z.enum(PLACE_TYPES),
  address: requiredText(LIMITS.address),
  lat: latitude,
  lng: longitude,
  note: optionalText(LIMITS.placeNote),
  website: webLink,
  picture: pictureChoice,
  partner: z.boolean(),
});

export const newPlace = placeFields
  .partial({ note: true, website: true, picture: true, partner: true })
  .extend({ clientId: clientId.optional() });
export type NewPlace = z.infer<typeof newPlace>;

export const placeChanges = placeFields.partial();
export type PlaceChanges = z.infer<typeof placeChanges>;
