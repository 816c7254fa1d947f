/** What a change did to each of an event's coming dates. */
import {
  comingOccurrences,
  daysLater,
  fallsOn,
  hasSeveralDates,
  occurrenceOn,
  whereOn,
  type Occurrence,
} from './recurrence';
import { dayAfterChange, isSameTime, type Series } from './series';
import { dayOf, plusLocalDays, type Instant } from './time';
import { isSamePlace } from './whereabouts';

export interface DateChange {
  before: Occurrence;
  /** Null if it no longer takes place. */
  after: Occurrence | null;
  time: boolean;
  place: boolean;
}

/** Only the dates that changed. A series' moved by `shift` days. */
export function changedDates(
  before: Series,
  after: Series,
  shift: number,
  now: Instant,
): DateChange[] {
  // A date that moves beyond the twelve weeks in sight is not lost.
  const later = plusLocalDays(now, 366);
  function successorOf({ occurrenceDate }: Occurrence, index: number): Occurrence | null {
    const day = dayAfterChange(before, after, shift, occurrenceDate);
    if (day) return occurrenceOn(after, day, later);
    const isTheOne =
      !hasSeveralDates(before) ||
      (index === 0 && !hasSeveralDates(after) && !fallsOn(before, dayOf(after.startAt)));
    return isTheOne ? daysLater(after, 0) : null;
  }
  return comingOccurrences(before, now).flatMap((date, index) => {
    const next = successorOf(date, index);
    const time = next !== null && !isSameTime(date, next);
    const place = next !== null && !isSamePlace(whereOn(before, date), whereOn(after, next));
    return !next || time || place ? { before: date, after: next, time, place } : [];
  });
}
