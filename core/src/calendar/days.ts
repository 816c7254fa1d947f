/** The month's grid, and what lies on each of its days. */
import { addDays, daysBetween, daysCovered, mondayOf, type Day, type Timed } from '../time';

/** In the order of an agenda. */
export const SOURCES = ['own', 'friends', 'public'] as const;
export type Source = (typeof SOURCES)[number];

/** Both days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export const firstOfMonth = (day: Day): Day => `${day.slice(0, 8)}01`;

/** The first day of the month before or after. */
export const adjacentMonth = (day: Day, direction: -1 | 1): Day =>
  firstOfMonth(addDays(firstOfMonth(day), direction > 0 ? 31 : -1));

/** The whole weeks, Monday to Sunday, that hold a day's month. */
export const gridOf = (day: Day): DayRange => ({
  from: mondayOf(firstOfMonth(day)),
  to: addDays(mondayOf(addDays(adjacentMonth(day, 1), -1)), 6),
});

export const daysOf = ({ from, to }: DayRange): Day[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** Each day's agenda: the items that cover it, source by source and otherwise in their order. */
export function agendas<Item extends Timed & { source: Source }>(
  items: readonly Item[],
  range: DayRange,
): Map<Day, Item[]> {
  const byDay = new Map(daysOf(range).map((day) => [day, [] as Item[]]));
  for (const item of SOURCES.flatMap((source) => items.filter((each) => each.source === source))) {
    for (const day of daysCovered(item)) byDay.get(day)?.push(item);
  }
  return byDay;
}
