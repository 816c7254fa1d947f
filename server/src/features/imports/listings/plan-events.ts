/** Works out what a file would do to its source's events, and what to report. */
import { byId, distinct, groupBy } from '@debei/core/collections';
import { readFieldError } from '@debei/core/errors';
import type { ImportOutcome, ImportReason } from '@debei/core/import-reasons';
import { scheduleErrors } from '@debei/core/schemas/event-input';
import type { ImportLine } from '@debei/core/schemas/imports';
import type { Instant } from '@debei/core/time';
import type { Stores } from '../../../platform/context';
import { paced } from '../../../platform/paced';
import { invalidInput } from '../../../platform/refusal';
import type { EventRow } from '../../events/tables';
import { hasChanges } from '../merge';
import { batchesOf, type Plan } from '../plan';
import type { EventContent } from '../read';
import { reason, type FileEvent } from '../rows';
import type { ListingRow, SourceRow } from '../tables';
import { venueFinder } from '../venues';
import { guessCategories } from './categories';
import { coverageOf, entryCountOf, needsCurator } from './coverage';
import { datesOfListing, datesOfRow, type FileDate, type ListedDate } from './dates';
import { describeRow, type EventValues, type Sorted } from './event-values';
import { mergeEvent } from './merge-event';
import { pairDates } from './pair-dates';
import { parentOf, reconcile, type Comparison, type Step } from './reconcile';
import { findTwins } from './twins';
import { writeSteps, type PlannedStep } from './write-steps';

export interface Delivery {
  source: SourceRow;
  content: EventContent;
  /** The default place that came with an uploaded file. */
  placeId?: string | null;
  /** More dates of rules that were read before. They speak for nothing else. */
  onlyAdds?: boolean;
}

export const lineOf = (
  { title, startAt, allDay, recurrence }: FileEvent | EventValues,
  row: number | undefined,
  outcome: ImportOutcome,
  ...reasons: ImportReason[]
): ImportLine => ({
  row: row ?? null,
  outcome,
  title,
  startAt,
  allDay,
  weekly: recurrence === 'weekly',
  reasons,
});

/** Defaults that an earlier upload was given still hold when this one is given none. */
const defaultPlaceOf = ({ source, placeId }: Delivery, listing?: ListingRow): string | null =>
  source.address ? source.placeId : (placeId ?? listing?.defaultPlaceId ?? source.placeId);

/** Where a file names no place, the default place tells its events from another venue's. */
const isElsewhere = (
  { uid, location, defaultPlaceId, values }: ListingRow,
  { placeId, source }: Delivery,
): boolean =>
  !source.address &&
  !uid &&
  !location &&
  Boolean(placeId && defaultPlaceId) &&
  placeId !== defaultPlaceId &&
  values.placeId === defaultPlaceId;

/** Rows that give no date, or one that another row gave, are reported in `lines`. */
async function datesIn(
  rows: FileEvent[],
  datesOf: (row: FileEvent) => FileDate[],
  lines: ImportLine[],
): Promise<FileDate[]> {
  const dates: FileDate[] = [];
  const seen = new Map<string, number>();
  for await (const row of paced(rows)) {
    const own = datesOf(row);
    const tooLong = scheduleErrors(row)?.endAt;
    if (own.length === 0) lines.push(lineOf(row, row.row, 'skipped', reason('past')));
    else if (tooLong)
      lines.push(lineOf(row, row.row, 'refused', reason('tooLong', readFieldError(tooLong).n)));
    for (const date of tooLong ? [] : own) {
      const key = `${date.isOn} ${date.startAt} ${date.titleKey} ${date.location?.toLowerCase()}`;
      const earlier = seen.get(key);
      seen.set(key, earlier ?? row.row);
      if (!earlier) dates.push(date);
      else if (row.recurrence === 'weekly') dates.push({ ...date, isOn: false });
      else lines.push(lineOf(row, row.row, 'skipped', reason('duplicate', earlier)));
    }
  }
  return dates;
}

async function compare(
  stores: Stores,
  delivery: Delivery,
  lines: ImportLine[],
  now: Instant,
): Promise<Comparison> {
  const { source, content } = delivery;
  const places = await stores.imported.currentPlaces();
  if (source.placeId && !places.some(({ id }) => id === source.placeId))
    throw invalidInput({ placeId: 'unknown_place' });
  const findVenue = venueFinder(places, await stores.venueNames.all());
  const venueOf = (row: FileEvent, listing?: ListingRow) =>
    findVenue(row, defaultPlaceOf(delivery, listing));

  const dates = await datesIn(
    content.rows,
    (row) => datesOfRow(row, (entry) => venueOf(entry).whereabouts, now),
    lines,
  );
  const listed: ListedDate[] = [];
  for (const ids of batchesOf(await stores.listings.comingIds(source.id, now)))
    for await (const listing of paced(await stores.listings.byIds(ids)))
      if (!isElsewhere(listing, delivery)) listed.push(...datesOfListing(listing, now));

  const isSpokenFor = delivery.onlyAdds ? () => false : coverageOf(content, source, now);
  const mayMove = ({ startAt }: ListedDate): boolean => !delivery.onlyAdds && startAt > now;
  const pairs = await pairDates(dates, listed, isSpokenFor, mayMove);
  const twins = await findTwins(stores, source.id, dates, pairs, now);
  for (const [date, { isSure }] of twins) if (isSure) pairs.delete(date);

  const given = source.category === 'other' ? null : source.category;
  const guesses = await guessCategories(
    stores,
    given ? [] : distinct(dates.map(({ entry }) => entry)),
    venueOf,
  );
  const guessByTitle = new Map([...guesses].map(([{ title }, category]) => [title, category]));
  function sort(row: FileEvent, earlier?: EventValues): Sorted {
    const category = row.category ?? given;
    if (category) return { category, categoryInferred: false };
    // A guess stays, or events would change their category with their neighbours.
    if (
      earlier &&
      earlier.category !== 'other' &&
      (!earlier.categoryInferred || earlier.title === row.title)
    )
      return { category: earlier.category, categoryInferred: earlier.categoryInferred };
    return {
      category: guesses.get(row) ?? guessByTitle.get(row.title) ?? 'other',
      categoryInferred: true,
    };
  }
  const describe: Comparison['describe'] = (row, listing) =>
    describeRow(row, venueOf(row, listing), sort(row, listing?.values));
  return { dates, listed, pairs, twins, isSpokenFor, describe };
}

const doubtsIn = (reasons: ImportReason[]): ImportReason[] =>
  reasons.filter(({ code }) => code === 'unclear');

const whyOff = (remarks: ImportReason[]): ImportReason[] => [
  remarks.find(({ code }) => code === 'postponed') ?? reason('cancelled'),
  ...doubtsIn(remarks),
];

type Verdict = Omit<PlannedStep, 'step'> & { outcome: ImportOutcome; reasons: ImportReason[] };

const DELETED: Verdict = { outcome: 'skipped', reasons: [reason('deleted')], action: 'remember' };

/** `isShared`: another source lists the event too. */
function judge(step: Step, event: EventRow | undefined, isShared: boolean, now: Instant): Verdict {
  const { listing, twin, remarks } = step;
  if (!event) {
    return {
      outcome: 'created',
      reasons: twin ? [...remarks, reason('maybeDouble', twin.title)] : remarks,
      action: 'create',
    };
  }
  if (step.isDropped)
    return {
      outcome: 'left',
      reasons: isShared ? [reason('listedElsewhere')] : [],
      action: 'withdraw',
    };

  const merged = mergeEvent(event, listing?.values, step, now);
  const open = merged.reasons.filter(
    ({ code, field }) =>
      code === 'conflict' ||
      (code === 'keptEdit' && listing?.conflicts.some((each) => each === field)),
  );
  const conflicts = distinct(open.map(({ field }) => field));
  const action = hasChanges(merged) ? 'change' : 'remember';
  const reasons = merged.reasons.filter(({ code }) => !isShared || code !== 'keptEdit');
  if (event.status === 'active' && merged.values.status === 'cancelled')
    return {
      outcome: 'cancelled',
      reasons: whyOff(remarks),
      action,
    };
  if (twin?.isSure) return { outcome: 'updated', reasons: [reason('sameAs', twin.title)], action };
  if (twin) reasons.push(reason('maybeDouble', twin.title));
  return action === 'change'
    ? { outcome: 'updated', reasons: [...reasons, ...remarks], action, conflicts }
    : { outcome: 'unchanged', reasons: [...reasons, ...doubtsIn(remarks)], action, conflicts };
}

/** Rows whose dates are all off, or in events that other rows speak for. */
function linesWithoutStep({ dates, twins }: Comparison, steps: Step[]): ImportLine[] {
  const spoken = new Set(steps.map(({ row }) => row));
  const spokenRows = new Set(steps.map(({ row }) => row?.row));
  return [
    ...groupBy(
      dates.filter(({ row }) => !spoken.has(row)),
      ({ row }) => row,
    ),
  ].flatMap(([row, own]) => {
    if (row.recurrence === 'weekly' && spokenRows.has(row.row)) return [];
    const twin = own.map((date) => twins.get(date)).find(Boolean);
    if (row.cancelled) return lineOf(row, row.row, 'skipped', ...whyOff(row.remarks));
    return twin
      ? lineOf(row, row.row, 'skipped', reason('sameAs', twin.title))
      : lineOf(row, row.row, 'unchanged');
  });
}

async function decide(stores: Stores, delivery: Delivery, lines: ImportLine[], now: Instant) {
  const comparison = await compare(stores, delivery, lines, now);
  const steps: Step[] = [];
  for await (const step of paced(reconcile(comparison))) steps.push(step);
  for (const line of linesWithoutStep(comparison, steps)) lines.push(line);

  const { listed, isSpokenFor } = comparison;
  const dropped = steps.filter(({ isDropped }) => isDropped).length;
  const inQuestion = dropped > 0 ? listed.filter((date) => date.isOn && isSpokenFor(date)) : [];
  return {
    steps,
    isHeld: needsCurator(
      dropped,
      distinct(inQuestion.map(({ listing }) => listing)).length,
      entryCountOf(delivery.content) === 0,
    ),
  };
}

export async function planEvents(stores: Stores, delivery: Delivery, now: Instant): Promise<Plan> {
  const lines: ImportLine[] = [];
  const { steps, isHeld } = await decide(stores, delivery, lines, now);
  const eventIdOf = ({ listing, twin }: Step): string | undefined =>
    listing?.eventId ?? (twin?.isSure ? twin.id : undefined);

  const planned: PlannedStep[] = [];
  for (const batch of batchesOf(steps)) {
    const ids = distinct(batch.map(eventIdOf));
    const wanted = distinct([...ids, ...batch.map((step) => parentOf(step)?.eventId)]);
    const events = byId(wanted.length > 0 ? await stores.events.byIds(wanted) : []);
    const shared = new Set(
      ids.length > 0 ? await stores.listings.listedByOthers(delivery.source.id, ids) : [],
    );
    for await (const step of paced(batch)) {
      if (isHeld && !step.row && !step.isDropped) continue;
      const event = events.get(eventIdOf(step) ?? '');
      const parent = events.get(parentOf(step)?.eventId ?? '');
      const isDeleted = !event && (step.listing ?? (parentOf(step) && !parent));
      const { outcome, reasons, ...verdict } = isDeleted
        ? DELETED
        : judge(step, event, shared.has(event?.id ?? ''), now);
      const waits = isHeld && step.isDropped;
      planned.push({ step, parent, ...verdict, ...(waits && event && { action: 'hold' }) });
      if (!step.row && event?.status !== 'active') continue;
      const line = lineOf(
        step.values,
        step.row?.row,
        outcome,
        ...(waits ? [reason('held')] : reasons),
      );
      lines.push(step.row ? { ...line, where: step.where } : { ...line, eventId: event?.id });
    }
  }

  const count = (code: ImportReason['code']): number =>
    lines.filter(({ reasons }) => reasons.some((each) => each.code === code)).length;
  const doubtful = lines.flatMap(({ title, reasons }) => doubtsIn(reasons).map(() => title));
  return {
    lines,
    remarks: [
      ...(doubtful.length > 0
        ? [reason('unclearTitles', distinct(doubtful).sort().join('; '))]
        : []),
      ...(count('inferred') > 0 ? [reason('inferredCount', count('inferred'))] : []),
      ...(count('held') > 0 ? [reason('heldCount', count('held'))] : []),
    ],
    apply: (tx, onProgress) =>
      writeSteps(tx, planned, {
        sourceId: delivery.source.id,
        defaultPlaceOf: (listing) => defaultPlaceOf(delivery, listing),
        onProgress,
      }),
  };
}
