import type { MaybePositioned } from '../distance';
import { DAY } from '../time';
import { ensure } from './ensure';
import { Lane, type Scannable, type Scope, type Visitor } from './lane';
import type { Listable, ListedDate, Listing } from './listing';
import type { Reach } from './reach';

/** So many changes can be made while someone pages, without an event changing its place. */
const CHANGES_REMEMBERED = 1000;

export interface Revision<Event> {
  id: string;
  /** Empty for an event that is gone. */
  listing: Listing<Event>;
  /** The version that changed the event. None when only its listing was worked out again. */
  version?: number;
}

/** The dates at one position, or at none. */
class Spot<Event extends Listable> extends Lane<Event> implements MaybePositioned {
  constructor(
    readonly lat: number | null,
    readonly lng: number | null,
  ) {
    super();
  }
}

/** The dates of all public events, filed so that a query reads few and a change touches few. */
export class Programme<Event extends Listable> implements Scannable<Event> {
  version = 0;
  readonly listings = new Map<string, Listing<Event>>();
  /** By `dayNumber`. A date is under every day that it covers. */
  readonly days = new Map<number, Lane<Event>>();
  /** By pin id. */
  readonly spots = new Map<string, Spot<Event>>();
  readonly places = new Map<string, Lane<Event>>();
  readonly picks = new Lane<Event>();
  private replaced: Required<Revision<Event>>[] = [];

  revise(revisions: readonly Revision<Event>[], newVersion: number): void {
    const outdated = new Set<ListedDate<Event>>();
    const touched = new Set<Lane<Event>>();
    for (const { id, listing, version } of revisions) {
      const before = this.listings.get(id);
      if (before && version) this.replaced.push({ id, listing: before, version });
      this.file(before ?? [], (lane, date) => {
        outdated.add(date);
        touched.add(lane);
      });
      this.file(listing, (lane, date) => lane.add(date));
      if (listing.length > 0) this.listings.set(id, listing);
      else this.listings.delete(id);
    }
    for (const lane of touched) lane.remove(outdated);
    for (const lanes of [this.days, this.spots, this.places] as Map<unknown, Lane<Event>>[]) {
      for (const [key, lane] of lanes) if (lane.size === 0) lanes.delete(key);
    }
    this.replaced = this.replaced.slice(-CHANGES_REMEMBERED);
    this.version = newVersion;
  }

  /** The events that changed after `version`, as they were then. */
  listingsBefore(version: number): Map<string, Listing<Event>> {
    const changes = version < this.version ? this.replaced : [];
    const newestFirst = changes.filter((change) => change.version > version).reverse();
    return new Map(newestFirst.map(({ id, listing }) => [id, listing]));
  }

  spotsIn(reach: Reach, most: number): Spot<Event>[] {
    const spots: Spot<Event>[] = [];
    for (const spot of this.spots.values()) {
      if (reach.holds(spot) && spots.push(spot) === most) break;
    }
    return spots;
  }

  scan(scope: Scope, visit: Visitor<Event>): boolean {
    // A day's margin covers the zone's offset and an assumed end that passes midnight.
    const first = Math.floor(Math.min(scope.from, scope.to) / DAY) - 1;
    const last = Math.floor(scope.to / DAY) + 1;
    let day = first;
    const visitOnce: Visitor<Event> = (date) => (day > first && date.firstDay < day) || visit(date);
    for (; day <= last; day++) {
      if (this.days.get(day)?.scan(scope, visitOnce) === false) return false;
    }
    return true;
  }

  /** Calls `put` for each date with each lane that it belongs in. */
  private file(
    listing: Listing<Event>,
    put: (lane: Lane<Event>, date: ListedDate<Event>) => void,
  ): void {
    if (!listing[0]) return;
    const { event, pin } = listing[0];
    const newLane = (): Lane<Event> => new Lane();
    const lanes: Lane<Event>[] = [ensure(this.spots, pin, () => new Spot(event.lat, event.lng))];
    if (event.placeId) lanes.push(ensure(this.places, event.placeId, newLane));
    if (event.recommended) lanes.push(this.picks);
    for (const date of listing) {
      for (const lane of lanes) put(lane, date);
      for (let day = date.firstDay; day <= date.lastDay; day++) {
        put(ensure(this.days, day, newLane), date);
      }
    }
  }
}
