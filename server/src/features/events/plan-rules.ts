/** What follows from an edit for a poll and for a series. */
import {
  defaultOccurrence,
  isWeeklyDay,
  START_OF_TIME,
  untilAfterLastDate,
} from '@debei/core/recurrence';
import { pollErrors, type EventChanges } from '@debei/core/schemas/event-input';
import { changedFromNow, weekdayShift } from '@debei/core/series';
import { addDays, atLocal, dayOf, type Instant } from '@debei/core/time';
import { invalidInput, Refusal } from '../../platform/refusal';
import { isBegunSeries } from './answers/history';
import type { EventChange } from './changes';
import type { EventRow } from './tables';

/** Refuses options that make no poll, and puts the rest in order, with the event at the first. */
export function withOrderedOptions(event: EventRow): EventRow {
  const dateOptions = event.dateOptions
    .map((start) => (event.allDay ? atLocal(dayOf(start)) : start))
    .sort();
  if (dateOptions.length === 0) return event;
  const errors = pollErrors({
    ...event,
    dateOptions,
    visibility: event.review === 'pending' ? 'public-request' : event.visibility,
  });
  if (errors) throw invalidInput(errors);
  const { startAt, endAt } = defaultOccurrence({ ...event, dateOptions }, START_OF_TIME);
  return { ...event, startAt, endAt, dateOptions };
}

/** A single event has no room for past dates, so a series that has some ends with its start instead. */
export function keepingBegunDates(
  before: EventRow,
  input: EventChanges,
  now: Instant,
): EventChanges {
  if (input.recurrence !== 'none' || !isBegunSeries(before, now)) return input;
  const lastDate = dayOf(input.startAt ?? before.startAt);
  return { ...input, recurrence: 'weekly', recurrenceUntil: untilAfterLastDate(lastDate) };
}

/** A series' new time or place holds for the dates to come. Those that have begun stay as they were. */
export function fromNowOn(
  before: EventRow,
  wanted: EventRow,
  input: EventChanges,
  now: Instant,
): EventChange {
  if (before.recurrence !== 'weekly' || wanted.recurrence !== 'weekly')
    return { before, after: wanted };
  const shift = weekdayShift(before, wanted.startAt, now);
  const recurrenceUntil =
    wanted.recurrenceUntil && input.recurrenceUntil === undefined
      ? addDays(wanted.recurrenceUntil, shift)
      : wanted.recurrenceUntil;
  const after = changedFromNow(before, { ...wanted, recurrenceUntil }, now).after;
  if (!isWeeklyDay(after, dayOf(after.startAt))) throw new Refusal('no_dates_to_come');
  return { before, after, shift };
}
