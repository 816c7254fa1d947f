import { byId } from '@debei/core/collections';
import { createLister } from '@debei/core/discovery/listing';
import { listPlace, type ListedPlace } from '@debei/core/discovery/place-page';
import { Programme, type Revision } from '@debei/core/discovery/programme';
import { END_OF_TIME } from '@debei/core/recurrence';
import type { Place } from '@debei/core/schemas/place';
import { DAY, dayOf, plus, type Day, type Instant } from '@debei/core/time';
import type { Parts } from '../../../platform/context';
import { paced } from '../../../platform/paced';
import { chore } from '../../accounts/write';
import type { EventRow } from '../tables';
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

interface EventRevision extends Revision<EventRow> {
  event: EventRow | undefined;
}

/** A series that is on a long break has no dates for now. */
const mayResume = ({ status, recurrence, recurrenceUntil }: EventRow, after: Day): boolean =>
  status === 'active' && recurrence === 'weekly' && (!recurrenceUntil || recurrenceUntil > after);

/**
 * This process's copy of the public events and the places. Each session look-up also reads the
 * current version, so a signed-in request never sees an older one.
 */
export class Catalogue {
  /** All but the cancelled ones and those long over. */
  readonly events = new Map<string, EventRow>();
  readonly programme = new Programme<EventRow>();
  readonly places = new Map<string, Place>();
  listedPlaces: readonly ListedPlace[] = [];
  /** Those of `events` that have a host. */
  readonly meetups = new Map<string, EventRow>();
  /** Dates that ended before this are only in the database. */
  keptFrom: Instant = END_OF_TIME;
  private renewAt: Instant = END_OF_TIME;
  private goodUntil: Instant = END_OF_TIME;

  private loading: Promise<void> | null = null;

  constructor(private readonly parts: Pick<Parts, 'stores' | 'clock' | 'log'>) {}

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
    const events = await readEvents(stores, ids, keptFrom);

    const revisions: EventRevision[] = [];
    const list = createLister({ from: keptFrom, to: END_OF_TIME }, goodUntil);
    const revise = (id: string, event: EventRow | undefined, version?: number): void => {
      const place = places.get(event?.placeId ?? '') ?? this.places.get(event?.placeId ?? '');
      const listing = event ? list(event, place?.name) : [];
      revisions.push({ id: event?.id ?? id, event, listing, version });
    };
    for await (const id of paced(ids)) revise(id, events.get(id), version);
    if (renewing || places.size > 0) {
      for await (const event of paced(this.outdated(places, renewing && keptFrom))) {
        if (!changed.has(event.id)) revise(event.id, event);
      }
    }

    this.keptFrom = keptFrom;
    this.goodUntil = goodUntil;
    if (renewing) this.renewAt = plus(now, RENEW_AFTER);
    this.replacePlaces(ids, places);
    this.replaceEvents(revisions);
    this.programme.revise(revisions, version);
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
