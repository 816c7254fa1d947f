/** Figures over all of a filter's matches, not just a page. */
import { ensure } from '../collections';
import { msOf, type Instant } from '../time';
import { compareDates, type Listable, type ListedDate } from './listing';
import type { Programme } from './programme';
import { Selection, type Filter } from './selection';
import { narrowSources } from './sources';

/** The coming events at a place. */
export const countAtPlace = <Event extends Listable>(
  { places }: Programme<Event>,
  filter: Required<Pick<Filter, 'placeId' | 'origin'>>,
  now: Instant,
): number => places.get(filter.placeId)?.tally(new Selection(filter, msOf(now))).count ?? 0;

/** In no order. */
export function allMatches<Event extends Listable>(
  programme: Programme<Event>,
  filter: Filter,
  now: Instant,
): ListedDate<Event>[] {
  const selection = new Selection<Event>(filter, msOf(now));
  const dates: ListedDate<Event>[] = [];
  for (const source of narrowSources(programme, filter) ?? [programme]) {
    source.scan(selection, (date) => {
      if (selection.shows(date)) dates.push(date);
      return true;
    });
  }
  return dates;
}

interface Gathering<Event> {
  count: number;
  soonest: ListedDate<Event>;
}

/** The matches by their position. Those that have none are one gathering too. */
export function gatherByPosition<Event extends Listable>(
  programme: Programme<Event>,
  filter: Omit<Filter, 'ongoing'>,
  now: Instant,
): Gathering<Event>[] {
  if (filter.only || narrowSources(programme, filter)) {
    const byPin = new Map<string, Gathering<Event>>();
    for (const date of allMatches(programme, filter, now).sort(compareDates))
      ensure(byPin, date.pin, () => ({ count: 0, soonest: date })).count++;
    return [...byPin.values()];
  }
  const hiddenDates = filter.hidden?.flatMap((id) => programme.listings.get(id) ?? []);
  const selection = new Selection<Event>(filter, msOf(now));
  const { reach } = selection;
  const gatherings: Gathering<Event>[] = [];
  for (const spot of reach ? programme.spotsAround(reach) : programme.allSpots) {
    if (reach && !reach.holds(spot)) continue;
    const { count, soonest } = spot.tally(selection);
    if (!soonest) continue;
    if (hiddenDates?.some(({ pin }) => pin === soonest.pin))
      gatherings.push(...gatherByPosition(programme, { ...filter, pin: soonest.pin }, now));
    else gatherings.push({ count, soonest });
  }
  return gatherings;
}
