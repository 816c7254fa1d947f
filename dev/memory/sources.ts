import { groupBy } from '@debei/core/collections';
import { alphabetically } from '@debei/core/name-order';
import type { Instant } from '@debei/core/time';
import type { deskStores } from '@debei/server/features/imports/desk/stores';
import type { listingStores } from '@debei/server/features/imports/listings/stores';
import type { offerStores } from '@debei/server/features/imports/offers/stores';
import type { sourceStores } from '@debei/server/features/imports/sources/stores';
import type { ListingRow } from '@debei/server/features/imports/tables';
import type { MemoryDb } from './memory-db';

type SourceStores = ReturnType<typeof sourceStores> &
  ReturnType<typeof listingStores> &
  ReturnType<typeof deskStores> &
  ReturnType<typeof offerStores>;

export function memorySourceStores(db: MemoryDb): SourceStores {
  const [events, places] = [db.table('events'), db.table('places')];
  const sources = db.table('sources').references('placeId', places, 'set null');
  const rules = db.table('openRules').references('sourceId', sources);
  const listings = db.table('importedEvents').references('sourceId', sources);
  const doubles = db.table('doubles').references('eventId', events).references('otherId', events);
  const names = db.table('venueNames').references('placeId', places);
  const offers = db.table('programmeOffers').references('userId', db.table('users'));

  const coming = (now: Instant, where: Parameters<typeof listings.find>[0] = {}): ListingRow[] =>
    listings.find(where).filter(({ lastsUntil }) => !lastsUntil || lastsUntil > now);
  const eventIds = (rows: ListingRow[]): string[] => rows.map(({ eventId }) => eventId);

  return {
    sources: {
      all: async () => sources.find(),
      byName: async ({ offset, limit }) =>
        sources
          .find()
          .sort((a, b) => alphabetically(a.name, b.name))
          .slice(offset, offset + limit),
      find: async (id) => sources.find({ id })[0],
      put: async (source) =>
        void (sources.insertUnique(source, ['id']) || sources.update({ id: source.id }, source)),
      update: async (id, changes) => void sources.update({ id }, changes),
      remove: async (id) => void sources.remove({ id }),
      async claim(now, dueAt, limit) {
        const due = sources
          .find((source) => source.dueAt !== null && source.dueAt <= now)
          .slice(0, limit);
        return sources.update({ id: due.map(({ id }) => id) }, { dueAt });
      },
      counts: async (ids, now) =>
        [
          ...groupBy(
            coming(now, { sourceId: ids, state: ['listed', 'held', 'kept'] }),
            ({ sourceId }) => sourceId,
          ),
        ].map(([id, own]) => ({
          id,
          eventCount: own.length,
          heldCount: own.filter(({ state }) => state === 'held').length,
        })),
      rulesOf: async (sourceId) => rules.find({ sourceId })[0],
      keepRules: async (sourceId, kept) =>
        void (kept ? rules.put([{ sourceId, ...kept }], 'sourceId') : rules.remove({ sourceId })),
    },
    listings: {
      put: async (rows) => listings.put(rows, 'id'),
      byIds: async (id) => listings.find({ id }),
      comingIds: async (sourceId, now, state) =>
        coming(now, { sourceId, state }).map(({ id }) => id),
      eventIdsOf: async (sourceId) => eventIds(listings.find({ sourceId })),
      ofEvents: async (eventId) =>
        listings
          .find({ eventId })
          .flatMap((listing) =>
            sources.find({ id: listing.sourceId }).map(({ name }) => ({ ...listing, name })),
          )
          .sort((a, b) => a.name.localeCompare(b.name)),
      listedByOthers: async (own, eventId) =>
        eventIds(
          listings
            .find({ eventId })
            .filter(({ sourceId, state }) => sourceId !== own && state !== 'withdrawn'),
        ),
      async othersAround(sourceId) {
        const own = new Set(eventIds(listings.find({ sourceId })));
        return events.find({ visibility: 'public', hostId: null }).filter(({ id }) => !own.has(id));
      },
      categoriesAt: async (placeId) =>
        events.find({ placeId, visibility: 'public', categoryInferred: false }),
      uploadedWithTitles: async (titles, now) =>
        coming(now, { sourceId: sources.find({ address: null }).map(({ id }) => id) })
          .map(({ sourceId, values }) => ({ sourceId, ...values }))
          .filter(({ title }) => titles.includes(title)),
      withOutdatedPicture: async (sourceId, areAllowed, now, limit) =>
        (areAllowed ? coming(now, { sourceId }) : listings.find({ sourceId }))
          .filter(
            ({ fetched, picture }) => fetched?.url !== (areAllowed ? picture?.url : undefined),
          )
          .slice(0, limit),
    },
    doubles: {
      async add(rows) {
        for (const row of rows) {
          const pair = [row.eventId, row.otherId];
          if (doubles.find({ eventId: pair, otherId: pair }).length === 0) doubles.insert([row]);
        }
      },
      remove: async (id) => void doubles.remove({ id }),
      open: async (now) =>
        doubles.find(
          ({ eventId, otherId }) =>
            coming(now, { eventId }).length > 0 &&
            events.find({ id: [eventId, otherId], status: 'active' }).length === 2,
        ),
    },
    venueNames: {
      all: async () => names.find(),
      put: async (key, placeId) => names.put([{ key, placeId }], 'key'),
      async unknown(now) {
        const vague = events
          .find({ id: eventIds(coming(now)), status: 'active', placeId: null })
          .filter(
            ({ freeAddress, lat, approximate }) => freeAddress && (lat === null || approximate),
          );
        return [...groupBy(vague, ({ freeAddress }) => freeAddress ?? '')]
          .map(([name, own]) => ({ name, town: own[0]?.town ?? null, eventCount: own.length }))
          .sort(
            (a, b) =>
              Number(a.town !== null) - Number(b.town !== null) || b.eventCount - a.eventCount,
          );
      },
      listingsAt: async (location, now) => coming(now, { location }),
    },
    conflicts: { all: async (now) => coming(now).filter(({ conflicts }) => conflicts.length > 0) },
    eventMerges: {
      async redirect(eventId, id) {
        for (const table of ['links', 'formerIds'] as const)
          db.table(table).update({ eventId: id }, { eventId });
        for (const guest of db.table('guests').find({ eventId: id }))
          db.table('guests').insertUnique({ ...guest, eventId }, ['eventId', 'userId']);
        events.update({ leadsToId: id }, { leadsToId: eventId });
        db.table('formerIds').insert(
          events
            .find({ id })
            .flatMap((gone) => [gone.id, gone.chatChannelId])
            .map((former) => ({ id: former, eventId })),
        );
      },
    },
    offers: {
      add: async (offer) => void offers.insertUnique(offer, ['id']),
      find: async (id) => offers.find({ id })[0],
      list: async (key, order, { offset, limit }) =>
        (order === 'asc' ? offers.find(key) : offers.find(key).reverse()).slice(
          offset,
          offset + limit,
        ),
      count: async (key) => offers.find(key).length,
      fileOf: async (id) => offers.find({ id })[0]?.file ?? null,
      decide: async (id, verdict) =>
        offers.update({ id, state: 'pending' }, { ...verdict, file: null })[0],
      removeOf: async (userId) => void offers.remove({ userId }),
    },
  };
}
