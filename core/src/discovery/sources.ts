/** Where to look for a selection's matches. The choice changes the effort, never the result. */
import { Lane, type Scannable } from './lane';
import type { Listable } from './listing';
import type { Programme, Spot } from './programme';
import { isWithin, type Filter } from './selection';

/** Up to so many positions, reading each one's dates beats reading every day's. */
const FEW_SPOTS = 25;

function fewSpotsInReach<Event extends Listable>(
  { spots }: Programme<Event>,
  { maxKm, origin }: Filter,
): Spot<Event>[] | null {
  const near: Spot<Event>[] = [];
  for (const spot of spots.values()) {
    if (isWithin(maxKm, origin, spot) && near.push(spot) > FEW_SPOTS) return null;
  }
  return near;
}

/** Small parts of the programme that hold every match once, or null if there are none. */
export function narrowSources<Event extends Listable>(
  programme: Programme<Event>,
  filter: Filter,
): Scannable<Event>[] | null {
  const { only, pin, placeId, maxKm } = filter;
  if (placeId) return [programme.places.get(placeId) ?? new Lane()];
  if (pin) return [programme.spots.get(pin) ?? new Lane()];
  if (only) {
    const lane = new Lane<Event>();
    for (const id of only.keys()) programme.listings.get(id)?.forEach((date) => lane.add(date));
    return [lane];
  }
  return maxKm === undefined ? null : fewSpotsInReach(programme, filter);
}
