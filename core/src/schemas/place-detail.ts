import type * as z from 'zod';
import { ongoing, stillOn } from './discover';
import { eventCard } from './event';
import { pageOf, pageQuery } from './fields';
import { placeCard } from './place';

export const placeEventsQuery = pageQuery.extend({ ongoing });
export type PlaceEventsQuery = z.infer<typeof placeEventsQuery>;

export const placeDetail = placeCard.extend({
  /** The coming events that the viewer may see. `GET /places/:id/events` gives further pages. */
  events: pageOf(eventCard),
  stillOn: stillOn.optional(),
});
export type PlaceDetail = z.infer<typeof placeDetail>;
