/** Brings a stored series in line with its source. Its past stays, and so does what a curator changed. */
import { distinct } from '@debei/core/collections';
import type { ImportReason } from '@debei/core/import-reasons';
import { daysLater, fallsOn } from '@debei/core/recurrence';
import { changedFrom, eachOwnDate, isSameTime, withDate } from '@debei/core/series';
import {
  addDays,
  dayOf,
  daysBetween,
  effectiveEnd,
  type Day,
  type Instant,
} from '@debei/core/time';
import { isSamePlace, whereaboutsOf } from '@debei/core/whereabouts';
import { verdictOn, type Merged } from '../merge';
import { reason } from '../rows';
import { dateIn, usualTimes, type Dated } from './dates';
import type { EventValues } from './event-values';

const isOnWeekdayOf = (series: EventValues, day: Day): boolean =>
  daysBetween(dayOf(series.startAt), day) % 7 === 0;

const hasUsualTime = (
  series: EventValues,
  day: Day,
  date: Omit<Dated, 'where' | 'isOn'>,
): boolean =>
  isOnWeekdayOf(series, day) &&
  series.allDay === date.allDay &&
  isSameTime(usualTimes(series, day), date);

const isSameRhythm = (a: EventValues, b: EventValues): boolean =>
  a.recurrence === b.recurrence && hasUsualTime(a, dayOf(b.startAt), b);

/** How a coming date departs from its series, in a form to compare. */
function departureOf(series: EventValues, day: Day, now: Instant): string {
  const date = dateIn(series, day);
  if (!date?.isOn || date.startAt <= now) return 'off';
  const { startAt, endAt, where } = date;
  return JSON.stringify([
    hasUsualTime(series, day, date) || [startAt, endAt],
    isSamePlace(series, where) || [where.placeId, where.freeAddress],
  ]);
}

/** The days on which any of these may have something else than its usual coming date. */
function unusualDays(versions: EventValues[], now: Instant): Day[] {
  const recently = addDays(dayOf(now), -8);
  const lastStart =
    versions
      .map(({ startAt }) => dayOf(startAt))
      .sort()
      .at(-1) ?? '';
  return distinct(
    versions.flatMap((series) => {
      const days = [...series.skippedDates];
      for (let day = dayOf(series.startAt); day < lastStart; day = addDays(day, 7)) days.push(day);
      const own = eachOwnDate(series).filter(
        (date) => date.occurrenceDate >= recently || effectiveEnd(date) > now,
      );
      return [...days.filter((day) => day >= recently), ...own.map((date) => date.occurrenceDate)];
    }),
  );
}

/** The dates of `stored` that have begun, followed by the weekly ones of `wanted`. */
function withPattern<Stored extends EventValues>(
  stored: Stored,
  wanted: Stored,
  now: Instant,
): Stored {
  const history = eachOwnDate(changedFrom(stored, stored, addDays(dayOf(now), 1), 0)).filter(
    ({ startAt, occurrenceDate }) =>
      startAt <= now && !stored.skippedDates.includes(occurrenceDate),
  );
  let first = daysLater(
    wanted,
    Math.max(0, Math.floor(daysBetween(dayOf(wanted.startAt), dayOf(now)) / 7)) * 7,
  );
  if (first.startAt <= now)
    first = daysLater(wanted, daysBetween(dayOf(wanted.startAt), first.occurrenceDate) + 7);
  const series = {
    ...wanted,
    startAt: first.startAt,
    endAt: first.endAt,
    skippedDates: [],
    ownDates: history,
  };
  // This packs the history's weeks into runs.
  return changedFrom(series, series, first.occurrenceDate, 0);
}

/** Gives one date of `series` the state that it has in `model`, where it is called `modelDay`. */
function withDateOf<Stored extends EventValues>(
  series: Stored,
  day: Day,
  model: EventValues,
  modelDay: Day,
  now: Instant,
): Stored {
  const [current, wanted] = [dateIn(series, day), dateIn(model, modelDay)];
  const isOn = wanted?.isOn && effectiveEnd(wanted) > now;
  if (current?.isOn && current.startAt <= now && !(isOn && wanted.startAt > now)) return series;

  let result = series;
  if (wanted && (isOn || !current)) {
    const isUsual = hasUsualTime(model, modelDay, wanted) && isOnWeekdayOf(series, day);
    const times = isUsual ? { ...usualTimes(series, day), allDay: series.allDay } : wanted;
    result = withDate(series, day, {
      ...whereaboutsOf(isSamePlace(model, wanted.where) ? series : wanted.where),
      ...times,
    });
  }
  const others = series.skippedDates.filter((skipped) => skipped !== day);
  return {
    ...result,
    skippedDates: isOn || !fallsOn(result, day) ? others : [...others, day].sort(),
  };
}

export function mergeSeries<Stored extends EventValues>(
  stored: Stored,
  imported: EventValues,
  incoming: EventValues,
  renamed: ReadonlyMap<Day, Day | null>,
  now: Instant,
): Merged<Stored> {
  const versions: [EventValues, EventValues, EventValues] = [stored, imported, incoming];
  const time = verdictOn('time', versions, isSameRhythm);
  const place = verdictOn('place', versions, isSamePlace);
  const end = verdictOn('dates', versions, (a, b) => a.recurrenceUntil === b.recurrenceUntil);
  const reasons = distinct([time, place, end]);
  const takes = (verdict: ImportReason | null): boolean => verdict?.code === 'changed';
  const differ = (a: EventValues, b: EventValues): boolean =>
    unusualDays([a, b], now).some((day) => departureOf(a, day, now) !== departureOf(b, day, now));

  let values = takes(place) ? { ...stored, ...whereaboutsOf(incoming) } : stored;
  if (
    !takes(time) &&
    (stored.recurrence === 'none' || !isOnWeekdayOf(stored, dayOf(incoming.startAt)))
  ) {
    // A curator gave it other days altogether, so no date of the file is one of its dates.
    const hasNewDates =
      differ(imported, incoming) || imported.recurrenceUntil !== incoming.recurrenceUntil;
    return {
      values,
      reasons: distinct([hasNewDates ? reason('conflict', undefined, 'time') : time, place]),
    };
  }
  if (takes(end)) values = { ...values, recurrenceUntil: incoming.recurrenceUntil };
  if (takes(time) || takes(place)) {
    const { startAt, endAt, allDay } = takes(time) ? incoming : stored;
    values = withPattern(stored, { ...values, startAt, endAt, allDay, recurrence: 'weekly' }, now);
  }

  for (const day of unusualDays([values, incoming], now))
    values = withDateOf(values, day, incoming, day, now);
  for (const day of unusualDays([stored, imported], now)) {
    const [edited, before] = [departureOf(stored, day, now), departureOf(imported, day, now)];
    const name = renamed.has(day) ? renamed.get(day) : day;
    if (edited === before || !name) continue;
    const after = departureOf(incoming, name, now);
    // What the organiser calls off is off, wherever a curator had moved it.
    if (after === 'off' && before !== 'off') continue;
    values = withDateOf(values, name, stored, day, now);
    if (after !== before && after !== edited) reasons.push(reason('conflict', undefined, 'dates'));
  }
  if (!takes(time) && !takes(end) && differ(stored, values))
    reasons.push(reason('changed', undefined, 'dates'));
  return { values, reasons };
}
