/** Changes to a locked place, which its events follow. */
import { LIMITS } from '@debei/core/limits';
import type { Place } from '@debei/core/schemas/place';
import { lengthOf } from '@debei/core/text';
import type { Whereabouts } from '@debei/core/whereabouts';
import type { Write } from '../../platform/write';
import { saveChanges } from '../events/changes';
import { atPlace } from '../events/whereabouts';

/** Only the record of the place changes, not where people meet, so nobody is notified. */
async function relocateEvents(tx: Write, moves: ReadonlyMap<string, Whereabouts>): Promise<void> {
  const { events } = tx.stores;
  const placeIds = [...moves.keys()];
  const found = [
    ...(await events.byKey('placeId', placeIds)),
    ...(await events.withDatesAt(placeIds)),
  ];
  const changes = (await events.lock(found.map(({ id }) => id))).map((before) => {
    const ownDates = before.ownDates.map((own) => ({
      ...own,
      where: moves.get(own.where?.placeId ?? '') ?? own.where,
    }));
    return { before, after: { ...before, ...moves.get(before.placeId ?? ''), ownDates } };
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
