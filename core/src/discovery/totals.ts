/** Figures over all of a filter's matches, not just a page. */
import { ensure } from '../collections';
import { msOf, type Instant } from '../time';
import type { Scannable, Scope } from './date-index';
import { compareDates, type Listable, type ListedDate } from './listing';
import type { Programme } from './programme';
import { Selection, type Filter } from './selection';
import { narrowSources } from './sources';

/** Counts what a scan lets through, without reading the dates. */
function tally<Event>(
  index: Scannable<Event> | undefined,
  scope: Scope,
): { count: number; soonest?: ListedDate<Event> } {
  let count = 0;
  let soonest: ListedDate<Event> | undefined;
  index?.scan(scope, (date) => {
    if (count++ === 0) soonest = date;
    return true;
  });
  return { count, soonest };
}

/** The coming events at a place. */
export const countAtPlace = <Event extends Listable>(
  { places }: Programme<Event>,
  filter: Required<Pick<Filter, 'placeId' | 'origin'>>,
  now: Instant,
): number => tally(places.get(filter.placeId), new Selection(filter, msOf(now))).count;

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
  const selection = new Selection<Event>(filter, msOf(now));
  const byPin = new Map<string, Gathering<Event>>();
  function gather(date: ListedDate<Event>, count = 1): true {
    const { lat, lng } = date.event;
    if (lat === null || lng === null || !selection.shows(date)) return true;
    const gathering = ensure(byPin, date.pin, () => ({ lat, lng, count: 0, soonest: date }));
    gathering.count += count;
    if (compareDates(date, gathering.soonest) < 0) gathering.soonest = date;
    return true;
  }

  const sources = narrowSources(programme, filter) ?? (filter.q ? [programme] : null);
  if (sources) {
    for (const source of sources) source.scan(selection, (date) => gather(date));
  } else {
    // The scan settles all but the distance, which a spot's dates share: the first speaks for all.
    const { reach } = selection;
    for (const spot of reach ? programme.spotsAround(reach) : programme.allSpots) {
      const { count, soonest } = tally(spot, selection);
      if (soonest) gather(soonest, count);
    }
  }
  return [...byPin.values()];
}
