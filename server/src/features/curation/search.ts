/** The desk's list: every public event that is coming, however far off, or was until recently. */
import { groupBy } from '@debei/core/collections';
import { createLister, type Listing } from '@debei/core/discovery/listing';
import { END_OF_TIME } from '@debei/core/recurrence';
import type { CurationQuery } from '@debei/core/schemas/curation';
import type { DeskEvent } from '@debei/core/schemas/desk';
import type { Page } from '@debei/core/schemas/fields';
import { SearchIndex, type Matches } from '@debei/core/search/search-index';
import { searchableEvent } from '@debei/core/search/searchables';
import { msOf, type Instant } from '@debei/core/time';
import type { CurationFilter } from '@debei/core/vocabulary';
import type { Context, Viewer } from '../../platform/context';
import { rankedPage, type Ranked } from '../../platform/http/paging';
import { presentCards, type DatedEvent } from '../events/cards';
import type { EventFacts, EventRow } from '../events/tables';

const isGuessed = ({ categoryInferred, status }: EventFacts, isOver: boolean): boolean =>
  categoryInferred && status === 'active' && !isOver;

export const PASSES: Record<CurationFilter, (event: EventFacts, isOver: boolean) => boolean> = {
  recommended: ({ recommended, status }, isOver) => recommended && status === 'active' && !isOver,
  cancelled: ({ status }) => status === 'cancelled',
  past: (_event, isOver) => isOver,
  unlocated: ({ lat, hostId, status }, isOver) =>
    lat === null && !hostId && status === 'active' && !isOver,
  uncategorised: (event, isOver) => event.category === 'other' && isGuessed(event, isOver),
  inferred: (event, isOver) => event.category !== 'other' && isGuessed(event, isOver),
};

const LAST_RANK = msOf(END_OF_TIME);

/** What members are not offered: cancelled events, and series on a long break. */
async function listUnlisted(
  { catalogue, stores, clock }: Context,
  index: SearchIndex,
): Promise<Listing<EventFacts>[]> {
  const datesOf = (event: EventRow, from: Instant): Listing<EventFacts> =>
    createLister({ from, to: END_OF_TIME }, clock.now())<EventRow>(
      { ...event, status: 'active' },
      (at) =>
        index.add(searchableEvent(at, catalogue.places.get(at.placeId ?? ''), at.description)),
    ).map((date) => ({ ...date, event }));

  const cancelled = await stores.curation.cancelledEvents(catalogue.keptFrom);
  const resting = await stores.events.byIds(
    [...catalogue.events.keys()].filter((id) => !catalogue.programme.listings.has(id)),
  );
  return [
    ...cancelled
      .filter(({ id }) => !catalogue.events.has(id))
      .map((event) => datesOf(event, catalogue.keptFrom)),
    ...resting.map((event) => datesOf(event, event.startAt)),
  ];
}

/** Coming events by their next date, soonest first; then past ones by their last, latest first. */
function* matching(
  sources: [Iterable<Listing<EventFacts>>, Matches | undefined][],
  { only, category }: CurationQuery,
  among: ReadonlySet<string> | null,
  now: number,
): Generator<Ranked & DatedEvent> {
  for (const [source, matches] of sources) {
    for (const listing of source) {
      const last = listing.at(-1);
      if (!last || matches?.has(last.entry) === false) continue;
      const next = listing.find(({ end }) => end > now);
      const { event, occurrence, start } = next ?? last;
      if (only && !PASSES[only](event, !next)) continue;
      if ((category && event.category !== category) || among?.has(event.id) === false) continue;
      yield { id: event.id, rank: next ? start : LAST_RANK - start, event, occurrence };
    }
  }
}

type CurationSearch = (viewer: Viewer, query: CurationQuery) => Promise<Page<DeskEvent>>;

export function createCurationSearch(ctx: Context): CurationSearch {
  const { catalogue, clock } = ctx;
  let unlisted = { edition: '', index: new SearchIndex(), listings: [] as Listing<EventFacts>[] };

  return async (viewer, query) => {
    const edition = `${catalogue.programme.version} ${catalogue.keptFrom}`;
    if (unlisted.edition !== edition) {
      const index = new SearchIndex();
      unlisted = { edition, index, listings: await listUnlisted(ctx, index) };
    }
    const sources: Parameters<typeof matching>[0] = [
      [catalogue.programme.listings.values(), catalogue.search(query.q)],
      [unlisted.listings, unlisted.index.find(query.q)],
    ];
    const { listings } = ctx.stores;
    const among = query.sourceId ? new Set(await listings.eventIdsOf(query.sourceId)) : null;
    const { items, nextCursor } = rankedPage(
      matching(sources, query, among, msOf(clock.now())),
      query,
    );
    const [cards, named] = await Promise.all([
      presentCards(ctx, viewer, items),
      listings.ofEvents(items.map(({ id }) => id)),
    ]);
    const listingsOf = groupBy(named, ({ eventId }) => eventId);
    return {
      nextCursor,
      items: cards.map((card, index) => {
        const { categoryInferred, withdrawn, hostId } = (items[index] as DatedEvent).event;
        return {
          ...card,
          categoryInferred,
          withdrawn,
          hosted: hostId !== null,
          listings: listingsOf.get(card.id) ?? [],
        };
      }),
    };
  };
}
