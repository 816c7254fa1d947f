/** Changes to a stored place, which its events follow. For use in a transaction. */
import { LIMITS } from '@debei/core/limits';
import type { Place } from '@debei/core/schemas/place';
import { lengthOf } from '@debei/core/text';
import type { Instant } from '@debei/core/time';
import { saveChanges, type SavedChange } from '../events/changes';
import type { Whereabouts } from '../events/tables';
import { atPlace } from '../events/whereabouts';
import type { Stores } from '../stores';

async function relocateEvents(
  stores: Stores,
  placeId: string,
  whereabouts: Whereabouts,
  now: Instant,
): Promise<SavedChange[]> {
  const ids = (await stores.events.byKey('placeId', [placeId])).map(({ id }) => id);
  const stillThere = (await stores.events.lock(ids)).filter((event) => event.placeId === placeId);
  return saveChanges(
    stores,
    stillThere.map((before) => ({ before, after: { ...before, ...whereabouts } })),
    now,
  );
}

export async function updatePlace(
  stores: Stores,
  place: Place,
  now: Instant,
): Promise<SavedChange[]> {
  await stores.places.update(place.id, place);
  return relocateEvents(stores, place.id, atPlace(place), now);
}

/** Its events keep its address and coordinates. */
export async function removePlace(
  stores: Stores,
  place: Place,
  now: Instant,
): Promise<SavedChange[]> {
  const named = `${place.name}, ${place.address}`;
  const freeAddress = lengthOf(named) <= LIMITS.address ? named : place.address;
  const whereabouts = { ...atPlace(place), placeId: null, freeAddress };
  const saved = await relocateEvents(stores, place.id, whereabouts, now);
  await stores.places.remove(place.id);
  return saved;
}
