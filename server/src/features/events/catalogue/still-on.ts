import { distinct } from '@debei/core/collections';
import { compareDates, type ListedDate } from '@debei/core/discovery/listing';
import type { Filter } from '@debei/core/discovery/selection';
import { allMatches } from '@debei/core/discovery/totals';
import type { StillOn } from '@debei/core/schemas/discover';
import type { Context } from '../../../platform/context';
import type { EventFacts } from '../tables';

const TITLES_NAMED = 3;

export function sumUp(dates: ListedDate<EventFacts>[]): StillOn {
  const titles = dates.sort((a, b) => compareDates(b, a)).map(({ event }) => event.title);
  return { count: dates.length, titles: distinct(titles).slice(0, TITLES_NAMED) };
}

/** Sums up the ongoing events that a list has left out. */
export function sumUpOngoing(
  { catalogue, clock }: Context,
  filter: Filter,
  counts: (event: EventFacts) => boolean = () => true,
): StillOn {
  const dates = allMatches(catalogue.programme, { ...filter, ongoing: 'only' }, clock.now());
  return sumUp(dates.filter(({ event }) => counts(event)));
}
