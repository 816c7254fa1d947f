/** Where to look for a selection's matches. The choice changes the effort, never the result. */
import { DateIndex, type Scannable } from './date-index';
import type { Listable } from './listing';
import type { Programme } from './programme';
import { Reach } from './reach';
import type { Filter } from './selection';

/** Up to so many positions, reading each one's dates beats reading every day's. */
const FEW_SPOTS = 4;
/** The same for the events that a search has found, or that friends go to. */
const FEW_EVENTS = 99;

/** Small parts of the programme that hold every match once, or null if there are none. */
export function narrowSources<Event extends Listable>(
  programme: Programme<Event>,
  filter: Filter,
): Scannable<Event>[] | null {
  const { only, matches, pin, placeId, origin, maxKm } = filter;
  if (placeId) return [programme.places.get(placeId) ?? new DateIndex()];
  if (pin !== undefined) return [programme.spots.get(pin) ?? new DateIndex()];
  const ids = only && only.size <= FEW_EVENTS ? only.keys() : matches?.ids(FEW_EVENTS);
  if (ids) {
    return Array.from(ids, (id) => ({
      scan: (_scope, visit) => programme.listings.get(id)?.every(visit) ?? true,
    }));
  }
  if (maxKm === undefined) return null;
  const spots = programme.spotsAround(new Reach(origin, maxKm));
  return spots.length > FEW_SPOTS ? null : spots;
}
