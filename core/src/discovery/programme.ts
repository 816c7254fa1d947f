import { ensure } from '../collections';
import { DAY } from '../time';
import { DateIndex, type Scannable, type Scope, type Visitor } from './date-index';
import { pinIdOf, type Listable, type ListedDate, type Listing } from './listing';
import type { Reach } from './reach';
import { PlaceDates, Spot } from './spot';

/** So many changes can be made while someone pages, without an event changing its place. */
const CHANGES_REMEMBERED = 1000;

export interface Revision<Event> {
  id: string;
  /** Empty for an event that is gone. */
  listing: Listing<Event>;
  /** The version that changed the event. None when only its listing was worked out again. */
  version?: number;
}

/** A day's margin covers the zone's offset and an assumed end that passes midnight. */
const daysOf = ({ from, to }: Scope): { first: number; last: number } => ({
  first: Math.floor(Math.min(from, to) / DAY) - 1,
  last: Math.floor(to / DAY) + 1,
});

/** The dates of all public events, filed so that a query reads few and a change touches few. */
export class Programme<Event extends Listable> implements Scannable<Event> {
  version = 0;
  readonly listings = new Map<string, Listing<Event>>();
  /** By `dayNumber`. A date is under every day that it covers. */
  readonly days = new Map<number, DateIndex<Event>>();
  /** By pin id. */
  readonly spots = new Map<string, Spot<Event>>();
  readonly places = new Map<string, DateIndex<Event>>();
  readonly picks = new DateIndex<Event>();
  /** From south to north. */
  allSpots: readonly Spot<Event>[] = [];
  /** The latitude and longitude of each of `allSpots`, side by side. */
  private positions = new Float64Array();
  private replaced: Required<Revision<Event>>[] = [];

  revise(revisions: readonly Revision<Event>[], newVersion: number): void {
    const outdated = new Set<ListedDate<Event>>();
    const touched = new Set<DateIndex<Event>>();
    for (const { id, listing, version } of revisions) {
      const before = this.listings.get(id);
      if (before && version) this.replaced.push({ id, listing: before, version });
      this.file(before ?? [], (index, date) => {
        outdated.add(date);
        touched.add(index);
      });
      this.file(listing, (index, date) => index.add(date));
      if (listing.length > 0) this.listings.set(id, listing);
      else this.listings.delete(id);
    }
    for (const index of touched) index.remove(outdated);
    for (const indexes of [this.days, this.spots, this.places] as Map<
      unknown,
      DateIndex<Event>
    >[]) {
      for (const [key, index] of indexes) if (index.size === 0) indexes.delete(key);
    }
    this.allSpots = [...this.spots.values()].sort((a, b) => (a.lat ?? 0) - (b.lat ?? 0));
    this.positions = new Float64Array(
      this.allSpots.flatMap(({ lat, lng }) => [lat ?? NaN, lng ?? NaN]),
    );
    this.replaced = this.replaced.slice(-CHANGES_REMEMBERED);
    this.version = newVersion;
  }

  /** The events that changed after `version`, as they were then. */
  listingsBefore(version: number): Map<string, Listing<Event>> {
    const changes = version < this.version ? this.replaced : [];
    const newestFirst = changes.filter((change) => change.version > version).reverse();
    return new Map(newestFirst.map(({ id, listing }) => [id, listing]));
  }

  /** All dates of an event's production, in order. None if the event is its only showing. */
  showingsOf(
    event: Pick<Event, 'id' | 'lat' | 'lng'>,
    pin = pinIdOf(event),
  ): readonly ListedDate<Event>[] {
    return this.spots.get(pin)?.showingsOf(event.id) ?? [];
  }

  /** All spots within the reach, and some just outside it. */
  spotsAround(reach: Reach): Spot<Event>[] {
    const { allSpots, positions } = this;
    const spots: Spot<Event>[] = [];
    for (let index = 0; index < allSpots.length; index++) {
      if (reach.mayHold(positions[2 * index] ?? NaN, positions[2 * index + 1] ?? NaN)) {
        spots.push(allSpots[index] as Spot<Event>);
      }
    }
    return spots;
  }

  hasFewerDatesThanSpots(scope: Scope): boolean {
    const { first, last } = daysOf(scope);
    let room = this.spots.size;
    for (let day = first; day <= last && room > 0; day++) room -= this.days.get(day)?.size ?? 0;
    return room > 0;
  }

  scan(scope: Scope, visit: Visitor<Event>): boolean {
    const { first, last } = daysOf(scope);
    let day = first;
    const visitOnce: Visitor<Event> = (date) => (day > first && date.firstDay < day) || visit(date);
    for (; day <= last; day++) {
      if (this.days.get(day)?.scan(scope, visitOnce) === false) return false;
    }
    return true;
  }

  /** Calls `put` for each date with each index that it belongs in. */
  private file(
    listing: Listing<Event>,
    put: (index: DateIndex<Event>, date: ListedDate<Event>) => void,
  ): void {
    const newIndex = (): DateIndex<Event> => new DateIndex();
    const newPlace = (): DateIndex<Event> => new PlaceDates();
    for (const date of listing) {
      const { lat, lng, placeId, recommended } = date.event;
      const spot = ensure(this.spots, date.pin, () => new Spot(lat, lng));
      put(spot, date);
      if (placeId) put(ensure(this.places, placeId, newPlace), date);
      if (recommended) put(this.picks, date);
      for (let day = date.firstDay; day <= date.lastDay; day++) {
        put(ensure(this.days, day, newIndex), date);
      }
    }
  }
}
