/** A file and a source's listings, each taken apart into the dates that are still to come. */
import { distinct } from '@debei/core/collections';
import { comingOccurrences, daysLater, isWeeklyDay, occurrenceOn } from '@debei/core/recurrence';
import { eachOwnDate, type Series } from '@debei/core/series';
import {
  addDays,
  atLocal,
  dayOf,
  daysBetween,
  effectiveEnd,
  type Day,
  type Instant,
  type Timed,
} from '@debei/core/time';
import { whereaboutsOf, type Whereabouts } from '@debei/core/whereabouts';
import type { FileEvent } from '../rows';
import type { ListingRow } from '../tables';
import { wordKey } from '../words';

export interface Dated extends Timed {
  allDay: boolean;
  where: Whereabouts;
  /** False for one that is cancelled, skipped or withdrawn. */
  isOn: boolean;
}

export interface KnownDate extends Dated {
  /** Its name within its event. */
  day: Day;
  uid: string | null;
  /** Its start, or its start by the rule before it was moved. */
  slot: Instant;
  title: string;
  titleKey: string;
  location: string | null;
}

export interface FileDate extends KnownDate {
  /** The single or weekly event that it is a date of. */
  row: FileEvent;
  /** The entry that words it: the row, or the one that moved it. */
  entry: FileEvent;
}

export interface ListedDate extends KnownDate {
  listing: ListingRow;
}

/** So late that every date is in sight. */
const FAR_AHEAD = '2999-01-01T00:00:00.000Z';

/** The date of that name in a series, skipped or not. */
export function dateIn(series: Series, day: Day): Dated | null {
  const date = occurrenceOn({ ...series, skippedDates: [], cancelledAt: null }, day, FAR_AHEAD);
  if (!date) return null;
  const { startAt, endAt, allDay, ...rest } = { ...series, ...date };
  return {
    startAt,
    endAt,
    allDay,
    where: whereaboutsOf(rest),
    isOn: !series.skippedDates.includes(day),
  };
}

/** Start and end on that day by the weekly pattern, whether or not the series runs then. */
export const usualTimes = (series: Timed, day: Day): Timed =>
  daysLater(series, daysBetween(dayOf(series.startAt), day));

const weeklyDays = (
  { startAt, endAt, recurrenceUntil }: Timed & Pick<Series, 'recurrenceUntil'>,
  now: Instant,
): Day[] =>
  comingOccurrences(
    { startAt, endAt, recurrenceUntil, recurrence: 'weekly', skippedDates: [] },
    now,
  ).map(({ occurrenceDate }) => occurrenceDate);

export function datesOfRow(
  row: FileEvent,
  whereOf: (entry: FileEvent) => Whereabouts,
  now: Instant,
): FileDate[] {
  const { uid, title } = row;
  const titleKey = wordKey(title);
  const date = (
    entry: FileEvent,
    { startAt, endAt }: Timed,
    slot: Instant,
    day: Day,
    isOn: boolean,
  ): FileDate => ({
    row,
    entry,
    uid,
    title,
    titleKey,
    slot,
    day,
    startAt,
    endAt,
    allDay: entry.allDay,
    location: entry.location,
    where: whereOf(entry),
    isOn: isOn && !row.cancelled,
  });
  const [firstSlot, firstDay] = [row.seriesDate ?? row.startAt, dayOf(row.startAt)];
  if (row.recurrence === 'none')
    return effectiveEnd(row) > now ? [date(row, row, firstSlot, firstDay, true)] : [];

  const dates = new Map<Day, FileDate>();
  for (const day of weeklyDays(row, now)) {
    const slot = daysLater({ startAt: firstSlot, endAt: null }, daysBetween(firstDay, day)).startAt;
    dates.set(day, date(row, usualTimes(row, day), slot, day, !row.skippedDates.includes(day)));
  }
  for (const entry of row.moved ?? []) {
    const slot = entry.seriesDate ?? entry.startAt;
    const day = addDays(firstDay, daysBetween(dayOf(firstSlot), dayOf(slot)));
    dates.set(day, date(entry, entry, slot, day, true));
  }
  return [...dates.values()].filter((each) => effectiveEnd(each) > now);
}

export function datesOfListing(listing: ListingRow, now: Instant): ListedDate[] {
  const { values, uid, location } = listing;
  const { title } = values;
  const titleKey = wordKey(title);
  const isListed = values.status === 'active' && listing.state !== 'withdrawn';
  const date = (
    { startAt, endAt, allDay, where, isOn }: Dated,
    slot: Instant,
    day: Day,
  ): ListedDate[] =>
    effectiveEnd({ startAt, endAt }) > now
      ? [
          {
            listing,
            uid,
            title,
            titleKey,
            slot,
            day,
            startAt,
            endAt,
            allDay,
            location,
            where,
            isOn: isOn && isListed,
          },
        ]
      : [];
  if (values.recurrence === 'none') {
    const { startAt, endAt, allDay } = values;
    return date(
      { startAt, endAt, allDay, where: values, isOn: true },
      listing.slot,
      dayOf(startAt),
    );
  }

  const days = distinct([
    ...weeklyDays(values, now),
    ...eachOwnDate(values).map((own) => own.occurrenceDate),
  ]);
  return days.sort().flatMap((day) => {
    const own = dateIn(values, day);
    return own
      ? date(own, (isWeeklyDay(values, day) ? usualTimes(values, day) : own).startAt, day)
      : [];
  });
}

/** By then all its dates are over. Null for a series without end. */
export function lastsUntil(values: Series): Instant | null {
  if (values.recurrence === 'none') return effectiveEnd(values);
  const { recurrenceUntil: until } = values;
  if (!until) return null;
  return (
    [usualTimes(values, until), ...eachOwnDate(values)].map(effectiveEnd).sort().at(-1) ??
    atLocal(until)
  );
}
