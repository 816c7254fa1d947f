/** A curator's answers to what the sources could not settle. */
import { byId } from '@debei/core/collections';
import type { ConflictDecision, VenueLink } from '@debei/core/schemas/desk';
import type { Actor, Context } from '../../../platform/context';
import { invalidInput, Refusal } from '../../../platform/refusal';
import type { Write } from '../../../platform/write';
import { write } from '../../accounts/write';
import { changeEvents, saveChanges } from '../../events/changes';
import { newEventRow } from '../../events/new-event';
import { atPlace } from '../../events/whereabouts';
import { mergeEvent, takeOffered } from '../listings/merge-event';
import { withdrawEvents } from '../listings/withdraw';
import { queuePictures } from '../sources/pictures';
import { addressKey } from '../words';

async function lockListing({ stores }: Write, id: string) {
  await stores.imported.takeTurn();
  const [listing] = await stores.listings.byIds([id]);
  const [event] = await stores.events.lock(listing ? [listing.eventId] : []);
  if (!listing || !event) throw new Refusal('not_found');
  return { listing, event };
}

export const settleConflict = (
  ctx: Context,
  curator: Actor,
  id: string,
  { keep }: ConflictDecision,
): Promise<void> =>
  write(ctx, curator, async (tx) => {
    const { listing, event } = await lockListing(tx, id);
    if (listing.conflicts.length === 0) return;
    if (keep === 'offered')
      await changeEvents(tx, [
        { before: event, after: takeOffered(event, listing, tx.now).values },
      ]);
    await tx.stores.listings.put([{ ...listing, conflicts: [] }]);
  });

/** One source's entry becomes an event of its own. Answers and chat stay with the other. */
export const partListing = (ctx: Context, curator: Actor, id: string): Promise<void> =>
  write(ctx, curator, async (tx) => {
    const { stores, now } = tx;
    const { listing, event } = await lockListing(tx, id);
    const otherIds = (await stores.listings.ofEvents([event.id])).flatMap((each) =>
      each.id === id ? [] : each.id,
    );
    const [other] = await stores.listings.byIds(otherIds);
    if (!other) return;

    const withdrawn = listing.state === 'withdrawn';
    const status = withdrawn ? 'cancelled' : listing.values.status;
    const own = newEventRow({ ...listing.values, visibility: 'public', status, withdrawn }, now);
    await stores.events.add([own]);
    await stores.listings.put([{ ...listing, eventId: own.id, conflicts: [], fetched: null }]);
    if (listing.picture) queuePictures(tx, listing.sourceId);
    // What the event has from the parted entry gives way to what the remaining one says.
    if (other.state === 'withdrawn') await withdrawEvents(tx, other.sourceId, [event.id]);
    else
      await changeEvents(tx, [
        { before: event, after: mergeEvent(event, listing.values, other, now).values },
      ]);
  });

/** People still meet where they did, so nobody is told. */
export const linkVenue = (
  ctx: Context,
  curator: Actor,
  { name, placeId }: VenueLink,
): Promise<void> =>
  write(ctx, curator, async (tx) => {
    const { stores, now } = tx;
    await stores.imported.takeTurn();
    const [place] = await stores.places.lock([placeId]);
    if (!place) throw invalidInput({ placeId: 'unknown_place' });
    const key = addressKey(name);
    if (!key) throw invalidInput({ name: 'invalid' });
    await stores.venueNames.put(key, placeId);

    const spellings = (await stores.venueNames.unknown(now))
      .map((venue) => venue.name)
      .filter((each) => addressKey(each) === key);
    const listings = await stores.venueNames.listingsAt([name, ...spellings], now);
    const listingOf = byId(listings.map((listing) => ({ id: listing.eventId, listing })));
    const events = (await stores.events.lock([...listingOf.keys()])).filter((event) =>
      event.placeId
        ? event.placeId === listingOf.get(event.id)?.listing.values.placeId
        : addressKey(event.freeAddress ?? '') === key,
    );
    await saveChanges(
      tx,
      events.map((before) => ({ before, after: { ...before, ...atPlace(place) }, shift: 0 })),
    );
    await stores.listings.put(
      listings.map((listing) => ({ ...listing, values: { ...listing.values, ...atPlace(place) } })),
    );
  });
