/**
 * The one place that decides what a newer file means. It goes date by date: a date stays in the
 * event that has it, with its answers and its chat, and only dates that no event has make new ones.
 */
import { groupBy } from '@debei/core/collections';
import { fallsOn } from '@debei/core/recurrence';
import { withDate } from '@debei/core/series';
import { addDays, dayOf, type Day } from '@debei/core/time';
import { ONCE, type FileEvent } from '../rows';
import type { ListingRow } from '../tables';
import type { Dated, FileDate, ListedDate } from './dates';
import type { Described, EventValues } from './event-values';
import type { Pairs } from './pair-dates';
import type { Twin } from './twins';

/** What a source now says about one event. */
export interface Step extends Described {
  /** Missing for one that is new to the source. */
  listing?: ListingRow;
  /** Missing for one that the file does not name. */
  row?: FileEvent;
  isDropped?: true;
  /** Of a series: the dates whose name changes, or is now another date's. */
  renamed?: Map<Day, Day | null>;
  /** Dates that come from a series which cannot keep them, by their name here. */
  inherited?: Map<Day, ListedDate>;
  twin?: Twin;
}

export const parentOf = ({ inherited }: Step): ListingRow | undefined =>
  inherited?.values().next().value?.listing;

export interface Comparison {
  dates: FileDate[];
  listed: ListedDate[];
  pairs: Pairs;
  twins: Map<FileDate, Twin>;
  isSpokenFor: (date: ListedDate) => boolean;
  describe: (row: FileEvent, listing?: ListingRow) => Described;
}

interface Pair {
  date: FileDate;
  match: ListedDate;
}

function asSingle({ row, entry, startAt, endAt, slot, isOn }: FileDate): FileEvent {
  if (row.recurrence === 'none') return row;
  return {
    ...entry,
    ...ONCE,
    startAt,
    endAt,
    seriesDate: slot,
    cancelled: !isOn,
    moved: undefined,
  };
}

function withDateSet(series: EventValues, day: Day, date: Dated): EventValues {
  const others = series.skippedDates.filter((skipped) => skipped !== day);
  // A date that is off stays known, so that it can come back with its answers.
  const known =
    date.isOn || !fallsOn(series, day) ? withDate(series, day, { ...date.where, ...date }) : series;
  return { ...known, skippedDates: date.isOn ? others : [...others, day].sort() };
}

/** The single dates that a series would keep with weeks between them, as if it still were weekly. */
function strewnDates(pairs: Pair[]): Pair[] {
  const held = pairs.filter(({ date }) => date.isOn);
  const days = new Set(held.map(({ match }) => match.day));
  const singles = held.filter(({ date }) => date.row.recurrence === 'none');
  const apart = singles.filter(
    ({ match }) => ![-7, 7].some((by) => days.has(addDays(match.day, by))),
  );
  return apart.length > singles.length / 2 ? singles : [];
}

/** Each series goes on as the weekly row that has its latest date. No row leads two. */
function chooseLeads(pairsOf: Map<ListingRow, Pair[]>): Map<ListingRow, FileEvent> {
  const leads = new Map<ListingRow, FileEvent>();
  const taken = new Set<FileEvent>();
  const weight = (pairs: Pair[]): number => pairs.filter(({ match }) => match.isOn).length;
  const series = [...pairsOf].filter(([{ values }]) => values.recurrence === 'weekly');
  for (const [listing, pairs] of series.sort(([, a], [, b]) => weight(b) - weight(a))) {
    const lead = pairs
      .toSorted((a, b) => a.match.day.localeCompare(b.match.day))
      .map(({ date }) => date.row)
      .findLast((row) => row.recurrence === 'weekly' && !row.cancelled && !taken.has(row));
    if (!lead) continue;
    leads.set(listing, lead);
    taken.add(lead);
  }
  return leads;
}

export function* reconcile({
  dates,
  listed,
  pairs,
  twins,
  isSpokenFor,
  describe,
}: Comparison): Generator<Step> {
  const datesOf = groupBy(dates, ({ row }) => row);
  const pairsOf = groupBy(
    [...pairs].map(([date, match]) => ({ date, match })),
    ({ match }) => match.listing,
  );
  const leads = chooseLeads(pairsOf);

  const paired = new Set(pairs.values());
  const thinned = new Set(
    listed.flatMap((match) =>
      match.isOn && !paired.has(match) && isSpokenFor(match) ? match.listing : [],
    ),
  );

  // A series is weekly, and has one title and one date of each name.
  const leaving = new Set<FileDate>();
  for (const [listing, own] of pairsOf) {
    if (listing.values.recurrence === 'none') continue;
    const lead = leads.get(listing);
    const title = (lead ?? own.find(({ date }) => date.isOn)?.date)?.title;
    const names = (lead && datesOf.get(lead))
      ?.filter((date) => date.isOn || pairs.has(date))
      .map(({ day }) => day);
    for (const { date, match } of own)
      if (date.isOn && date.row !== lead && (date.title !== title || names?.includes(match.day)))
        leaving.add(date);
    for (const { date, match } of thinned.has(listing) ? strewnDates(own) : [])
      if (isSpokenFor(match)) leaving.add(date);
  }
  const holderOf = (date: FileDate): ListingRow | undefined =>
    leaving.has(date) ? undefined : pairs.get(date)?.listing;
  function inheritedBy(own: FileDate[]): Step['inherited'] {
    const heirs = own.filter((date) => leaving.has(date));
    return heirs.length > 0
      ? new Map(heirs.map((date) => [date.day, pairs.get(date) as ListedDate]))
      : undefined;
  }

  /** A weekly row without the dates that other events have. */
  function weeklyStep(row: FileEvent, listing?: ListingRow): Step {
    const step = {
      ...describe(row, listing),
      row,
      listing,
      inherited: inheritedBy(datesOf.get(row) ?? []),
    };
    for (const date of datesOf.get(row) ?? []) {
      const isOn = date.isOn && (holderOf(date) ?? listing) === listing && !twins.get(date)?.isSure;
      if (!isOn || date.entry !== row)
        step.values = withDateSet(step.values, date.day, { ...date, isOn });
    }
    return step;
  }

  /** The file has none of its dates on, and speaks for them all. */
  function endingStep(listing: ListingRow, own: ListedDate[], calledOff?: FileDate): Step[] {
    if (!calledOff)
      return own.some(({ isOn }) => isOn)
        ? [{ listing, values: listing.values, remarks: [], isDropped: true }]
        : [];
    // A cancellation may say no more than which event it is.
    const row = asSingle(calledOff);
    return [
      { listing, row, values: { ...listing.values, status: 'cancelled' }, remarks: row.remarks },
    ];
  }

  function seriesSteps(listing: ListingRow, own: ListedDate[]): Step[] {
    const lead = leads.get(listing);
    const successors = new Map(pairsOf.get(listing)?.map(({ date, match }) => [match, date]));
    const stays = (match: ListedDate): boolean =>
      match.isOn && !successors.has(match) && (listing.state === 'kept' || !isSpokenFor(match));
    const heldAs = (match: ListedDate): FileDate | undefined => {
      const date = successors.get(match);
      return date?.isOn && !leaving.has(date) ? date : undefined;
    };
    const remaining = own.filter((match) => stays(match) || heldAs(match));
    const last = remaining.at(-1);
    if (successors.size === 0 && own.every((match) => !match.isOn || stays(match))) return [];

    const heir = [...successors.values()].find((date) => leaving.has(date));
    let step: Step;
    if (lead) step = weeklyStep(lead, listing);
    else if (!last && !heir)
      return endingStep(
        listing,
        own,
        [...successors.values()].find(({ isOn }) => !isOn),
      );
    else {
      // The rule is no longer weekly. The series ends with the dates that it still has.
      const first = remaining.map(heldAs).find(Boolean);
      const row = first && asSingle(first);
      const { values, ...rest } = row
        ? describe(row, listing)
        : { values: listing.values, remarks: [] };
      const { startAt, endAt, allDay, recurrence, skippedDates } = listing.values;
      const { recurrenceUntil: until } = listing.values;
      const lastDay = last?.day ?? addDays(own[0]?.day ?? dayOf(startAt), -1);
      const afterLast = addDays(lastDay > dayOf(startAt) ? lastDay : dayOf(startAt), 1);
      const keepsItsEnd =
        (last && last === own.at(-1) && stays(last)) || (until !== null && until < afterLast);
      const recurrenceUntil = keepsItsEnd ? until : afterLast;
      step = {
        ...rest,
        row: row ?? (heir && asSingle(heir)),
        listing,
        values: { ...values, startAt, endAt, allDay, recurrence, recurrenceUntil, skippedDates },
      };
    }

    const leadDays = new Set(
      (lead && datesOf.get(lead))
        ?.filter((date) => date.isOn || pairs.has(date))
        .map(({ day }) => day),
    );
    step.renamed = new Map();
    for (const match of own) {
      const date = successors.get(match);
      const name =
        date && date.row === lead ? date.day : leadDays.has(match.day) ? null : undefined;
      if (name === undefined)
        step.values = withDateSet(
          step.values,
          match.day,
          heldAs(match) ?? { ...match, isOn: stays(match) },
        );
      else if (name !== match.day) step.renamed.set(match.day, name);
    }
    return [step];
  }

  for (const [listing, own] of groupBy(listed, (match) => match.listing)) {
    const date = pairsOf.get(listing)?.[0]?.date;
    if (listing.values.recurrence === 'weekly') yield* seriesSteps(listing, own);
    else if (date?.isOn)
      yield {
        ...describe(asSingle(date), listing),
        row: asSingle(date),
        listing,
        twin: twins.get(date),
      };
    else if (date || (listing.state !== 'kept' && own.every(isSpokenFor)))
      yield* endingStep(listing, own, date);
  }

  const led = new Set(leads.values());
  for (const [row, own] of datesOf) {
    const homeless = own.filter((date) => !holderOf(date));
    const isWeekly = row.recurrence === 'weekly';
    for (const date of homeless) {
      const twin = twins.get(date);
      const isWanted = twin?.isSure ? twin.recurrence === 'none' : date.isOn && !isWeekly;
      if (isWanted)
        yield {
          ...describe(asSingle(date)),
          row: asSingle(date),
          twin,
          inherited: inheritedBy([date]),
        };
    }
    if (!isWeekly || row.cancelled || led.has(row)) continue;
    const found = homeless.filter(({ isOn }) => isOn).map((date) => twins.get(date));
    const goesOn = fallsOn(
      row,
      addDays(
        own
          .map(({ day }) => day)
          .sort()
          .at(-1) ?? '',
        7,
      ),
    );
    const isAnothersSeries = found.some((twin) => twin?.isSure && twin.recurrence === 'weekly');
    if (found.some((twin) => !twin?.isSure) || (goesOn && !isAnothersSeries))
      yield {
        ...weeklyStep(row),
        twin: found.find((twin) => twin?.recurrence === 'weekly' && !twin.isSure),
      };
  }
}
