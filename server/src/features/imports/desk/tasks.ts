/** What the sources leave for a curator to decide. */
import { byId, groupBy } from '@debei/core/collections';
import { defaultOccurrence } from '@debei/core/recurrence';
import type { DeskTasks, EventVersion } from '@debei/core/schemas/desk';
import { whereInWords } from '@debei/core/where';
import type { Context } from '../../../platform/context';
import type { EventRow } from '../../events/tables';
import type { EventValues } from '../listings/event-values';
import { takeOffered } from '../listings/merge-event';
import { hasChanges } from '../merge';
import { listSources } from '../sources/service';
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
  const [sources, offers, conflicts, doubles] = await Promise.all([
    listSources(ctx),
    ctx.stores.offers.find({ state: 'pending' }),
    openConflicts(ctx),
    ctx.stores.doubles.open(ctx.clock.now()),
  ]);
  return { sources: sources.filter(({ need }) => need), offers, conflicts, doubles };
}

export async function countTasks(
  ctx: Context,
): Promise<Record<'sources' | 'offers' | 'conflicts' | 'doubles', number>> {
  const { sources, offers, conflicts, doubles } = await gather(ctx);
  return {
    sources: sources.length,
    offers: offers.length,
    conflicts: conflicts.length,
    doubles: doubles.length,
  };
}

export async function listTasks(ctx: Context): Promise<DeskTasks> {
  const { stores, catalogue, clock } = ctx;
  const [all, venues] = await Promise.all([gather(ctx), stores.venueNames.unknown(clock.now())]);
  const [conflicts, doubles] = [all.conflicts.slice(0, SHOWN), all.doubles.slice(0, SHOWN)];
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
    ...all,
    firstSteps: catalogue.events.size === 0 ? { placeCount: catalogue.places.size } : undefined,
    // A bare town is no venue.
    venues: venues.filter(({ name, town }) => name.replace(/^\d{5} /, '') !== town).slice(0, SHOWN),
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
