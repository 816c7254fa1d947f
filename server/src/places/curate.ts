/** What curators do with places. */
import type { Position } from '@debei/core/distance';
import { nextOccurrence } from '@debei/core/recurrence';
import { townAt } from '@debei/core/region/boundaries';
import { isFarFromRegion } from '@debei/core/region/towns';
import type { NewPlace, Place, PlaceChanges } from '@debei/core/schemas/place';
import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import type { SavedChange } from '../events/changes';
import { markEventStale } from '../events/live-updates';
import { invalidInput, Refusal } from '../refusal';
import type { Stores } from '../stores';
import { removePlace, updatePlace } from './save';

function inItsTown<Located extends Position>(place: Located): Located & Pick<Place, 'town'> {
  if (isFarFromRegion(place)) throw invalidInput({ lat: 'outside_region', lng: 'outside_region' });
  return { ...place, town: townAt(place)?.name ?? null };
}

async function lockPlace(stores: Stores, id: string): Promise<Place> {
  const place = await stores.places.lock(id);
  if (!place) throw new Refusal('not_found');
  return place;
}

/** Only the record of the place changed, not where people meet, so nobody is notified. */
async function showChanges(ctx: Context, saved: readonly SavedChange[]): Promise<void> {
  const now = ctx.clock.now();
  for (const { after } of saved) if (nextOccurrence(after, now)) await markEventStale(ctx, after);
  await ctx.catalogue.refresh();
}

export async function createPlace(ctx: Context, input: NewPlace): Promise<string> {
  const place = inItsTown({ id: randomUUID(), note: null, partner: false, ...input });
  await ctx.stores.places.add([place]);
  await ctx.catalogue.refresh();
  return place.id;
}

export async function editPlace(ctx: Context, id: string, changes: PlaceChanges): Promise<void> {
  const saved = await ctx.stores.transaction(async (stores) => {
    const edited = { ...(await lockPlace(stores, id)), ...changes };
    const moved = changes.lat !== undefined || changes.lng !== undefined;
    return updatePlace(stores, moved ? inItsTown(edited) : edited, ctx.clock.now());
  });
  await showChanges(ctx, saved);
}

export async function deletePlace(ctx: Context, id: string): Promise<void> {
  const saved = await ctx.stores.transaction(async (stores) =>
    removePlace(stores, await lockPlace(stores, id), ctx.clock.now()),
  );
  await showChanges(ctx, saved);
}
