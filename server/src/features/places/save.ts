/** Changes to a locked place, which its events follow. */
import { LIMITS } from '@debei/core/limits';
import type { Place } from '@debei/core/schemas/place';
import { lengthOf } from '@debei/core/text';
import type { Write } from '../../platform/write';
import { saveChanges } from '../events/changes';
import type { Whereabouts } from '../events/tables';
import { atPlace } from '../events/whereabouts';

/** Only the record of the place changes, not where people meet, so nobody is notified. */
async function relocateEvents(tx: Write, moves: ReadonlyMap<string, Whereabouts>): Promise<void> {
  const { events } = tx.stores;
  const found = await events.byKey('placeId', [...moves.keys()]);
  const changes = (await events.lock(found.map(({ id }) => id))).flatMap((before) => {
    const whereabouts = moves.get(before.placeId ?? '');
    return whereabouts ? { before, after: { ...before, ...whereabouts } } : [];
  });
  await saveChanges(tx, changes);
}

export async function updatePlaces(tx: Write, places: readonly Place[]): Promise<void> {
  await tx.stores.places.put(places);
  await relocateEvents(tx, new Map(places.map((place) => [place.id, atPlace(place)])));
}

/** Its events keep its address and coordinates. */
export async function removePlace(tx: Write, place: Place): Promise<void> {
  const named = `${place.name}, ${place.address}`;
  const freeAddress = lengthOf(named) <= LIMITS.address ? named : place.address;
  await relocateEvents(
    tx,
    new Map([[place.id, { ...atPlace(place), placeId: null, freeAddress }]]),
  );
  await tx.stores.places.remove(place.id);
}
