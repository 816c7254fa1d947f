/** Figures over all of a filter's matches, not just a page. */
import { msOf, type Instant } from '../time';
import { compareDates, type Listable, type ListedDate } from './listing';
import type { Programme } from './programme';
import { Selection, type Filter } from './selection';
import { narrowSources } from './sources';

function forEachMatch<Event extends Listable>(
  programme: Programme<Event>,
  filter: Filter,
  now: Instant,
  visit: (date: ListedDate<Event>) => void,
): void {
  const selection = new Selection<Event>(filter, msOf(now));
  for (const source of narrowSources(programme, filter) ?? [programme]) {
    source.scan(selection, (date) => {
      if (selection.shows(date)) visit(date);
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
  soonest: ListedDate<Event>;
}

/** The matches that have a position, gathered by it. */
export function gatherByPosition<Event extends Listable>(
  programme: Programme<Event>,
  filter: Filter,
  now: Instant,
): Gathering<Event>[] {
  const byPin = new Map<string, Gathering<Event>>();
  forEachMatch(programme, filter, now, (date) => {
    const known = byPin.get(date.pin);
    if (known) {
      known.count++;
      if (compareDates(date, known.soonest) < 0) known.soonest = date;
    } else {
      const { lat, lng } = date.event;
      if (lat !== null && lng !== null) byPin.set(date.pin, { lat, lng, count: 1, soonest: date });
    }
  });
  return [...byPin.values()];
}
