/** What the sources leave for a curator to decide. */
import { byId, groupBy } from '@debei/core/collections';
import { defaultOccurrence } from '@debei/core/recurrence';
import type { DeskTasks, EventVersion } from '@debei/core/schemas/desk';
import type { OffsetQuery } from '@debei/core/schemas/fields';
import { whereInWords } from '@debei/core/where';
import type { Context } from '../../../platform/context';
import { readPage, slicePage } from '../../../platform/http/paging';
import type { EventRow } from '../../events/tables';
import type { EventValues } from '../listings/event-values';
import { takeOffered } from '../listings/merge-event';
import { hasChanges } from '../merge';
import { sourcesInNeed } from '../sources/service';
import type { ListingRow } from '../tables';

const SHOWN = 20;

/** A curator may have settled one by editing the event. */
async function openConflicts({
  stores,
  clock,
}: Context): Promise<{ listing: ListingRow; event: EventRow }[]> {
  const listings = await stores.conflicts.all(clock.now());
  const events = byId(
    listings.length > 0 ? await stores.events.byIds(listings.map(({ eventId }) => eventId)) : [],
  );
  return listings.flatMap((listing) => {
    const event = events.get(listing.eventId);
    return event?.status === 'active' && hasChanges(takeOffered(event, listing, clock.now()))
      ? { listing, event }
      : [];
  });
}

async function gather(ctx: Context) {
  const [sources, conflicts, doubles] = await Promise.all([
    sourcesInNeed(ctx),
    openConflicts(ctx),
    ctx.stores.doubles.open(ctx.clock.now()),
  ]);
  return { sources, conflicts, doubles };
}

export async function countTasks(
  ctx: Context,
): Promise<Record<'sources' | 'offers' | 'conflicts' | 'doubles', number>> {
  const { sources, conflicts, doubles } = await gather(ctx);
  return {
    sources: sources.length,
    offers: await ctx.stores.offers.count({ state: 'pending' }),
    conflicts: conflicts.length,
    doubles: doubles.length,
  };
}

export async function listTasks(ctx: Context, query: OffsetQuery): Promise<DeskTasks> {
  const { stores, catalogue, clock } = ctx;
  const [all, unknown, offers] = await Promise.all([
    gather(ctx),
    stores.venueNames.unknown(clock.now()),
    readPage(query, SHOWN, (window) => stores.offers.list({ state: 'pending' }, 'asc', window)),
  ]);
  // A bare town is no venue.
  const venues = unknown.filter(({ name, town }) => name.replace(/^\d{5} /, '') !== town);
  const pages = {
    offers,
    sources: slicePage(all.sources, query, SHOWN),
    conflicts: slicePage(all.conflicts, query, SHOWN),
    doubles: slicePage(all.doubles, query, SHOWN),
    venues: slicePage(venues, query, SHOWN),
  };
  const [conflicts, doubles] = [pages.conflicts.items, pages.doubles.items];
  const doubleIds = doubles.flatMap(({ eventId, otherId }) => [eventId, otherId]);
  const events = byId(await stores.events.byIds(doubleIds));
  const named = await stores.listings.ofEvents([
    ...doubleIds,
    ...conflicts.map(({ event }) => event.id),
  ]);
  const listingsOf = groupBy(named, ({ eventId }) => eventId);

  function versionOf(values: EventValues, listings: { name: string }[] = []): EventVersion {
    const date = { ...values, ...defaultOccurrence(values, clock.now()) };
    const placeName = catalogue.places.get(date.placeId ?? '')?.name ?? null;
    return {
      ...date,
      where: whereInWords({ ...date, placeName }),
      sources: listings.map(({ name }) => name),
    };
  }

  return {
    nextCursor: Object.values(pages).find(({ nextCursor }) => nextCursor)?.nextCursor ?? null,
    sources: pages.sources.items,
    offers: offers.items,
    firstSteps: catalogue.events.size === 0 ? { placeCount: catalogue.places.size } : undefined,
    venues: pages.venues.items,
    conflicts: conflicts.map(({ listing: { id, values, conflicts: fields }, event }) => ({
      id,
      eventId: event.id,
      listed: versionOf(event),
      offered: versionOf(
        values,
        named.filter((each) => each.id === id),
      ),
      isAboutDates: fields.includes('dates'),
    })),
    doubles: doubles.flatMap(({ id, otherId, eventId }) => {
      const [first, second] = [otherId, eventId].map((each) => {
        const event = events.get(each);
        return event && { ...versionOf(event, listingsOf.get(each)), id: each };
      });
      return first && second ? { id, first, second } : [];
    }),
  };
}
