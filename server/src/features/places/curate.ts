/** What curators do with places. */
import type { Position } from '@debei/core/distance';
import { isTownCentre, townNameAt } from '@debei/core/region/position';
import { isFarFromRegion } from '@debei/core/region/towns';
import type { NewPlace, Place, PlaceChanges } from '@debei/core/schemas/place';
import type { Actor, Context } from '../../platform/context';
import { invalidInput, Refusal } from '../../platform/refusal';
import { idFor } from '../../platform/tokens';
import type { Write } from '../../platform/write';
import { write } from '../accounts/write';
import { chosenPicture } from '../events/chosen-picture';
import { removePlace, updatePlaces } from './save';

function inItsTown<Located extends Position>(
  place: Located,
): Located & Pick<Place, 'town' | 'approximate'> {
  if (isFarFromRegion(place)) throw invalidInput({ lat: 'outside_region', lng: 'outside_region' });
  return { ...place, town: townNameAt(place), approximate: isTownCentre(place) };
}

async function lockPlace({ stores }: Write, id: string): Promise<Place> {
  const [place] = await stores.places.lock([id]);
  if (!place) throw new Refusal('not_found');
  return place;
}

/** Gives the place's id; for a repeated `clientId`, that of the place made the first time. */
export async function createPlace(
  ctx: Context,
  curator: Actor,
  { clientId, ...input }: NewPlace,
): Promise<string> {
  const id = idFor('place', curator.id, clientId);
  const place = inItsTown({
    id,
    note: null,
    website: null,
    partner: false,

    ...input,
  });
  await write(ctx, curator, async ({ stores }) => {
    const picture = await chosenPicture(stores, curator, null, input.picture);
    await stores.places.add([{ ...place, picture }]);
  });
  await ctx.catalogue.refresh();
  return id;
}

export async function editPlace(
  ctx: Context,
  curator: Actor,
  id: string,
  changes: PlaceChanges,
): Promise<void> {
  await write(ctx, curator, async (tx) => {
    const place = await lockPlace(tx, id);
    const picture = await chosenPicture(tx.stores, curator, place.picture, changes.picture);
    const edited = { ...place, ...changes, picture };
    const moved = edited.lat !== place.lat || edited.lng !== place.lng;

    await updatePlaces(tx, [moved ? inItsTown(edited) : edited]);
  });
  await ctx.catalogue.refresh();
}

export const deletePlace = (ctx: Context, curator: Actor, id: string): Promise<void> =>
  write(ctx, curator, async (tx) => removePlace(tx, await lockPlace(tx, id)));
