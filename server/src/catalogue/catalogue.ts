import { byId, groupBy } from '@debei/core/collections';
import { createLister } from '@debei/core/discovery/listing';
import { listPlace, type ListedPlace } from '@debei/core/discovery/place-page';
import { Programme, type Revision } from '@debei/core/discovery/programme';
import { END_OF_TIME } from '@debei/core/recurrence';
import type { Place } from '@debei/core/schemas/place';
import { DAY, dayOf, msOf, plus, SECOND, type Day, type Instant } from '@debei/core/time';
import type { Parts } from '../context';
import type { EventRow } from '../events/tables';
import { paced } from '../paced';
import { readEvents } from './read-events';
import type { CatalogueChangeRow } from './tables';

/** Enough for the calendar's present month and most of the one before. */
const PAST_KEPT = 60 * DAY;
/** Each day series get their new dates and old events go. Listings last a day longer than that. */
const RENEW_AFTER = DAY;
const GOOD_FOR = 2 * DAY;
/** More new events than this in one version are read in the background, so many at a time. */
const NEW_AT_ONCE = 2500;
/** For so long at most, members' lists may lack some of them. */
const LONGEST_LAG = 5 * SECOND;

interface EventRevision extends Revision<EventRow> {
  event: EventRow | undefined;
}

/** A series that is on a long break has no dates for now. */
const mayResume = ({ status, recurrence, recurrenceUntil }: EventRow, after: Day): boolean =>
  status === 'active' && recurrence === 'weekly' && (!recurrenceUntil || recurrenceUntil > after);

/**
 * This process's copy of the public events and the places. Each session look-up also reads the
 * current version, so a signed-in request never sees an older one. The one exception is the new
 * events of a large import, which join members' lists over a moment instead of holding them up.
 */
export class Catalogue {
  /** All but the cancelled ones and those long over. */
  readonly events = new Map<string, EventRow>();
  readonly programme = new Programme<EventRow>();
  readonly places = new Map<string, Place>();
  listedPlaces: readonly ListedPlace[] = [];
  /** The public copies of members' events, by the original's id. */
  readonly copies = new Map<string, EventRow>();
  /** Dates that ended before this are only in the database. */
  keptFrom: Instant = END_OF_TIME;
  private renewAt: Instant = END_OF_TIME;
  private goodUntil: Instant = END_OF_TIME;
  /** The ids of new events that are yet to be read. */
  private backlog: string[] = [];
  /** When a request last found nothing missing. */
  private completeAt: Instant | null = null;
  private loading: Promise<void> | null = null;

  constructor(private readonly parts: Pick<Parts, 'stores' | 'clock' | 'log'>) {}

  async refresh(): Promise<void> {
    await this.catchUpTo(await this.parts.stores.catalogue.version(), { inFull: true });
  }

  async catchUpTo(version: number, { inFull }: { inFull: boolean }): Promise<void> {
    const { clock, log } = this.parts;
    const load = (): Promise<void> =>
      (this.loading ??= this.load(version).finally(() => (this.loading = null)));
    const isBehind = (now: Instant): boolean =>
      this.programme.version < version ||
      now < this.keptFrom ||
      now > this.goodUntil ||
      (this.backlog.length > 0 && (inFull || !this.mayLag(now)));
    let now = clock.now();
    while (isBehind(now)) {
      await load();
      now = clock.now();
    }
    if (this.backlog.length === 0) this.completeAt = now;
    if (!this.loading && (now > this.renewAt || this.backlog.length > 0)) {
      const loadAll = async (): Promise<void> => {
        do await load();
        while (this.backlog.length > 0);
      };
      loadAll().catch((err: unknown) => log.warn({ err }, 'Could not renew the catalogue yet'));
    }
  }

  /** The events with a date that is not over. */
  comingIds(): string[] {
    const now = msOf(this.parts.clock.now());
    const { listings } = this.programme;
    return [...listings.keys()].filter((id) => listings.get(id)?.some(({ end }) => end > now));
  }

  private mayLag(now: Instant): boolean {
    return this.completeAt !== null && now < plus(this.completeAt, LONGEST_LAG);
  }

  /** Works in slices between other requests, which see all of the result or none. */
  private async load(wanted: number): Promise<void> {
    const { stores, clock } = this.parts;
    const now = clock.now();
    const fromScratch = now < this.keptFrom;
    const renewing = fromScratch || now > this.renewAt;
    const keptFrom = renewing ? plus(now, -PAST_KEPT) : this.keptFrom;
    const goodUntil = renewing ? plus(now, GOOD_FOR) : this.goodUntil;

    const news = await stores.catalogue.changesSince(fromScratch ? 0 : this.programme.version);
    const places = byId(await stores.catalogue.places(news.map(({ id }) => id)));
    const postponed = new Set(fromScratch ? [] : this.importedInBulk(news, places));
    const due = this.backlog.slice(0, NEW_AT_ONCE).map((id) => ({ id }));
    const changes = byId<{ id: string; version?: number }>([
      ...due,
      ...news.filter((change) => !postponed.has(change)),
    ]);
    const ids = [...changes.keys()];
    const events = await readEvents(stores, ids, keptFrom);

    const revisions: EventRevision[] = [];
    const list = createLister({ from: keptFrom, to: END_OF_TIME }, goodUntil);
    const revise = (id: string, event: EventRow | undefined, version?: number): void => {
      const place = places.get(event?.placeId ?? '') ?? this.places.get(event?.placeId ?? '');
      const listing = event ? list(event, place?.name) : [];
      revisions.push({ id: event?.id ?? id, event, listing, version });
    };
    for await (const { id, version } of paced(changes.values()))
      revise(id, events.get(id), version);
    if (renewing || places.size > 0) {
      for await (const event of paced(this.outdated(places, renewing && keptFrom))) {
        if (!changes.has(event.id)) revise(event.id, event);
      }
    }

    this.keptFrom = keptFrom;
    this.goodUntil = goodUntil;
    if (renewing) this.renewAt = plus(now, RENEW_AFTER);
    this.replacePlaces(ids, places);
    this.replaceEvents(revisions);
    this.programme.revise(revisions, Math.max(wanted, this.programme.version));
    // Those of later versions will be reported again.
    const waiting = [...postponed].filter(({ version }) => version <= wanted);
    this.backlog = this.backlog.slice(due.length).concat(waiting.map(({ id }) => id));
  }

  /** Only events that are not here yet can wait: until they are, a look-up by id asks the database. */
  private importedInBulk(
    changes: readonly CatalogueChangeRow[],
    places: ReadonlyMap<string, Place>,
  ): CatalogueChangeRow[] {
    const unknown = changes.filter(
      ({ id }) => !this.events.has(id) && !this.places.has(id) && !places.has(id),
    );
    const versions = [...groupBy(unknown, ({ version }) => version).values()];
    return versions.filter(({ length }) => length > NEW_AT_ONCE).flat();
  }

  /** Events whose listing changes with their place's name, or with the time that has passed. */
  private outdated(places: ReadonlyMap<string, Place>, newStart: Instant | false): EventRow[] {
    return [...this.events.values()].filter(
      ({ placeId, recurrence, startAt }) =>
        (placeId && places.has(placeId)) ||
        (newStart && (recurrence === 'weekly' || startAt < newStart)),
    );
  }

  private replacePlaces(changedIds: readonly string[], places: ReadonlyMap<string, Place>): void {
    const removed = changedIds.filter((id) => this.places.delete(id));
    for (const [id, place] of places) this.places.set(id, place);
    if (removed.length + places.size > 0) {
      this.listedPlaces = [...this.places.values()].map(listPlace);
    }
  }

  private replaceEvents(revisions: readonly EventRevision[]): void {
    for (const { id } of revisions) {
      this.copies.delete(this.events.get(id)?.originalId ?? '');
      this.events.delete(id);
    }
    const firstDay = dayOf(this.keptFrom);
    for (const { id, event, listing } of revisions) {
      if (!event || (listing.length === 0 && !mayResume(event, firstDay))) continue;
      this.events.set(id, event);
      if (event.originalId) this.copies.set(event.originalId, event);
    }
  }
}
