import type * as z from 'zod';
import { eventCard } from './event';
import { pageOf } from './fields';
import { placeCard } from './place';

export const placeDetail = placeCard.extend({
  /** The coming events that the viewer may see. `GET /places/:id/events` gives further pages. */
  events: pageOf(eventCard),
});
export type PlaceDetail = z.infer<typeof placeDetail>;
