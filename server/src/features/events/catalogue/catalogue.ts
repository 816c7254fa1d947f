import { byId, ensure } from '@debei/core/collections';
import { createLister } from '@debei/core/discovery/listing';
import { listPlace, type ListedPlace } from '@debei/core/discovery/place-page';
import { Programme, type Revision } from '@debei/core/discovery/programme';
import { END_OF_TIME } from '@debei/core/recurrence';
import type { Place } from '@debei/core/schemas/place';
import { SearchIndex, type Matches } from '@debei/core/search/search-index';
import { searchableEvent, searchablePlace } from '@debei/core/search/searchables';
import { DAY, dayOf, msOf, plus, type Day, type Instant } from '@debei/core/time';
import type { Parts } from '../../../platform/context';
import { chore } from '../../accounts/write';
import type { EventFacts } from '../tables';
import { readEvents } from './read-events';

/** Enough for the calendar's present month and most of the one before. */
const PAST_KEPT = 60 * DAY;
/** Each day series get their new dates and old events go. Listings last a day longer than that. */
const RENEW_AFTER = DAY;
const GOOD_FOR = 2 * DAY;
/** A process that has missed more versions than this reads everything anew. */
const VERSIONS_KEPT = 1000;

export const pruneCatalogueChanges = chore('prune-catalogue-changes', 60, ({ stores }) =>
  stores.catalogue.prune(VERSIONS_KEPT),
);

interface EventRevision extends Revision<EventFacts> {
  event?: EventFacts;
}

/** A series that is on a long break has no dates for now. */
const mayResume = ({ status, recurrence, recurrenceUntil }: EventFacts, after: Day): boolean =>
  status === 'active' && recurrence === 'weekly' && (!recurrenceUntil || recurrenceUntil > after);

/**
 * This process's copy of the public events and the places. Each session look-up also reads the
 * current version, so a signed-in request never sees an older one.
 */
export class Catalogue {
  /** All but the cancelled ones and those long over. */
  readonly events = new Map<string, EventFacts>();
  readonly programme = new Programme<EventFacts>();
  readonly places = new Map<string, Place>();
  readonly listedPlaces = new Map<string, ListedPlace>();
  /** Those of `events` that have a host. */
  readonly meetups = new Map<string, EventFacts>();
  /** Dates that ended before this are only in the database. */
  keptFrom: Instant = END_OF_TIME;
  private renewAt: Instant = END_OF_TIME;
  private goodUntil: Instant = END_OF_TIME;

  private index = new SearchIndex();
  private loading: Promise<void> | null = null;

  constructor(private readonly parts: Pick<Parts, 'stores' | 'clock' | 'log'>) {}

  /** Events and places, past ones too. Undefined for an empty query. */
  search(query: string | undefined): Matches | undefined {
    return this.index.find(query);
  }

  /** Also forgives one slip in a word that no place and no coming event has. */
  searchAsMeant(query: string | undefined): Matches | undefined {
    if (!query) return undefined;
    const now = msOf(this.parts.clock.now());
    return this.index.find(query, (id, entry) => {
      const listed = this.listedPlaces.get(id);
      if (listed?.entry === entry) return searchablePlace(listed.place);
      const date = this.programme.listings
        .get(id)
        ?.find((each) => each.entry === entry && each.end > now);
      return date && searchableEvent(date.event, this.places.get(date.event.placeId ?? ''), null);
    });
  }

  async refresh(): Promise<void> {
    await this.catchUpTo(await this.parts.stores.catalogue.version());
  }

  /** A lower version than ours was read just before a change, or comes from another database. */
  async catchUpTo(version: number): Promise<void> {
    const now = this.parts.clock.now();
    const load = (): Promise<void> =>
      (this.loading ??= this.load().finally(() => (this.loading = null)));
    const isBehind = (): boolean =>
      this.programme.version !== version || now < this.keptFrom || now > this.goodUntil;

    // One that is under way may have begun before `version`. The next begins after it.
    if (isBehind()) await this.loading;
    if (isBehind()) await load();
    else if (now > this.renewAt)
      load().catch((err: unknown) =>
        this.parts.log.warn({ err }, 'Could not renew the catalogue yet'),
      );
  }

  /** Works in slices between other requests, which see all of the result or none. */
  private async load(): Promise<void> {
    const { stores, clock } = this.parts;
    const now = clock.now();
    const fromScratch = now < this.keptFrom;
    const renewing = fromScratch || now > this.renewAt;
    const keptFrom = renewing ? plus(now, -PAST_KEPT) : this.keptFrom;
    const goodUntil = renewing ? plus(now, GOOD_FOR) : this.goodUntil;

    const { version, changedIds } = await stores.catalogue.since(this.programme.version);
    const changed = new Set(
      (!fromScratch && changedIds) || [
        ...this.events.keys(),
        ...this.places.keys(),
        ...(await stores.catalogue.ids(keptFrom)),
      ],
    );
    const ids = [...changed];
    const places = byId(await stores.catalogue.places(ids));

    // The index keeps an entry for every revision, so it starts anew when most are outdated.
    const isStale = renewing && this.index.size > 2 * (this.events.size + this.places.size);
    const reindexing = fromScratch || !changedIds || isStale;
    const index = reindexing ? new SearchIndex() : this.index;
    const placeOf = (id: string | null): Place | undefined =>
      places.get(id ?? '') ?? this.places.get(id ?? '');

    const outdated = isStale ? this.events.keys() : this.outdated(places, renewing && keptFrom);
    const unseen = new Set([...ids, ...outdated]);
    const versionOf = (id: string): number | undefined => (changed.has(id) ? version : undefined);
    const list = createLister({ from: keptFrom, to: END_OF_TIME }, goodUntil);
    const revisions: EventRevision[] = [];
    for await (const { event, description } of readEvents(stores, [...unseen], keptFrom)) {
      const listing = list(event, (at) =>
        index.add(searchableEvent(at, placeOf(at.placeId), description)),
      );
      revisions.push({ id: event.id, event, listing, version: versionOf(event.id) });
      unseen.delete(event.id);
    }
    for (const id of unseen) revisions.push({ id, listing: [], version: versionOf(id) });

    this.keptFrom = keptFrom;
    this.goodUntil = goodUntil;
    if (renewing) this.renewAt = plus(now, RENEW_AFTER);
    this.index = index;
    if (reindexing) this.listedPlaces.clear();
    this.replacePlaces(ids, places);
    this.replaceEvents(revisions);
    this.programme.revise(revisions, version);
  }

  /** Events whose listing changes with their place, or with the time that has passed. */
  private outdated(places: ReadonlyMap<string, Place>, newStart: Instant | false): string[] {
    if (places.size === 0 && !newStart) return [];
    return [...this.events.values()]
      .filter(
        ({ placeId, ownDates, recurrence, startAt }) =>
          (placeId && places.has(placeId)) ||
          ownDates.some(({ where }) => where?.placeId && places.has(where.placeId)) ||
          (newStart && (recurrence === 'weekly' || startAt < newStart)),
      )
      .map(({ id }) => id);
  }

  private replacePlaces(changedIds: readonly string[], places: ReadonlyMap<string, Place>): void {
    for (const id of changedIds) if (this.places.delete(id)) this.listedPlaces.delete(id);
    for (const [id, place] of places) this.places.set(id, place);
    for (const [id, place] of this.places)
      ensure(this.listedPlaces, id, () => listPlace(place, this.index));
  }

  private replaceEvents(revisions: readonly EventRevision[]): void {
    for (const { id } of revisions) {
      this.meetups.delete(id);
      this.events.delete(id);
    }
    const firstDay = dayOf(this.keptFrom);
    for (const { id, event, listing } of revisions) {
      if (!event || (listing.length === 0 && !mayResume(event, firstDay))) continue;
      this.events.set(id, event);
      if (event.hostId) this.meetups.set(id, event);
    }
  }
}

declare module '../../../platform/context' {
  interface Context {
    catalogue: Catalogue;
  }
}
