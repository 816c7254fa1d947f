/** Figures over all of a filter's matches, not just a page. */
import { msOf, type Instant } from '../time';
import type { Listable } from './listing';
import type { Programme } from './programme';
import { Selection, type Filter } from './selection';
import { narrowSources } from './sources';

/** The events at any one position come soonest first. */
function forEachMatch<Event extends Listable>(
  programme: Programme<Event>,
  filter: Filter,
  now: Instant,
  visit: (event: Event) => void,
): void {
  const selection = new Selection<Event>(filter, msOf(now));
  for (const source of narrowSources(programme, filter) ?? [programme]) {
    source.scan(selection, (date) => {
      if (selection.shows(date)) visit(date.event);
      return true;
    });
  }
}

export function countMatches<Event extends Listable>(
  programme: Programme<Event>,
  filter: Filter,
  now: Instant,
): number {
  let count = 0;
  forEachMatch(programme, filter, now, () => count++);
  return count;
}

interface Gathering<Event> {
  lat: number;
  lng: number;
  count: number;
  soonest: Event;
}

/** The matches that have a position, gathered by it. */
export function gatherByPosition<Event extends Listable>(
  programme: Programme<Event>,
  filter: Filter,
  now: Instant,
): Gathering<Event>[] {
  // Keyed by a number, since writing out a pin id for every event would take most of the time.
  const byLatitude = new Map<number, Gathering<Event>[]>();
  forEachMatch(programme, filter, now, (event) => {
    const { lat, lng } = event;
    if (lat === null || lng === null) return;
    const level = byLatitude.get(lat) ?? [];
    const known = level.find((gathering) => gathering.lng === lng);
    if (known) known.count++;
    else byLatitude.set(lat, [...level, { lat, lng, count: 1, soonest: event }]);
  });
  return [...byLatitude.values()].flat();
}
