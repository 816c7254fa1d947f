import { distinct } from '@debei/core/collections';
import { compareDates } from '@debei/core/discovery/listing';
import type { Filter } from '@debei/core/discovery/selection';
import { allMatches } from '@debei/core/discovery/totals';
import type { StillOn } from '@debei/core/schemas/discover';
import type { Context } from '../../platform/context';
import type { EventRow } from '../events/tables';

const TITLES_NAMED = 3;

/** Sums up the ongoing events that a list has left out. */
export function sumUpOngoing(
  { catalogue, clock }: Context,
  filter: Filter,
  counts: (event: EventRow) => boolean = () => true,
): StillOn {
  const dates = allMatches(catalogue.programme, { ...filter, ongoing: 'only' }, clock.now())
    .filter(({ event }) => counts(event))
    .sort((a, b) => compareDates(b, a));
  const titles = distinct(dates.map(({ event }) => event.title)).slice(0, TITLES_NAMED);
  return { count: dates.length, titles };
}
