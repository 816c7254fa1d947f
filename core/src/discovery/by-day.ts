/** The programme as a calendar reads it: any day, past or beyond Discover's window. */
import { horizonOf } from '../recurrence';
import { dayOf, msOf, type Day, type Instant } from '../time';
import { dayNumber, dueAt, type Listable, type ListedDate } from './listing';
import type { Programme } from './programme';

interface DayReader<Event> {
  /** The dates that cover a day, by start and id. */
  datesOn: (day: Day) => Iterable<ListedDate<Event>>;
  countOn: (day: Day) => number;
}

export function dayReader<Event extends Listable>(
  { days }: Programme<Event>,
  hidden: ReadonlySet<ListedDate<Event>>,
  now: Instant,
): DayReader<Event> {
  const horizonDay = dayOf(horizonOf(now));
  const horizon = msOf(horizonOf(now));
  function* datesOn(day: Day): Generator<ListedDate<Event>> {
    for (const date of days.get(dayNumber(day))?.inOrder() ?? [])
      if (dueAt(date) < horizon && !hidden.has(date)) yield date;
  }

  function countOn(day: Day): number {
    if (day >= horizonDay) return [...datesOn(day)].length;
    const number = dayNumber(day);
    let count = days.get(number)?.size ?? 0;
    for (const { firstDay, lastDay } of hidden) {
      if (firstDay <= number && number <= lastDay) count--;
    }
    return count;
  }

  return { datesOn, countOn };
}
