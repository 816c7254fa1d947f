/** Decides what becomes of each event in a file, and of those that are no longer in it. */
import { byId, groupBy } from '@debei/core/collections';
import { readFieldError } from '@debei/core/errors';
import type { ImportOutcome, ImportReason } from '@debei/core/import-reasons';
import { nextOccurrence, type Schedule } from '@debei/core/recurrence';
import { scheduleErrors } from '@debei/core/schemas/event-input';
import type { ImportLine, ImportOptions } from '@debei/core/schemas/imports';
import { dayOf, effectiveEnd, type Instant } from '@debei/core/time';
import type { Stores } from '../../platform/context';
import { paced } from '../../platform/paced';
import { invalidInput } from '../../platform/refusal';
import { newEventRow } from '../events/new-event';
import { mergeEvent, valuesOf, type EventValues } from './event-values';
import { isElsewhere, matchEvents, matchKeyOf, slotOf } from './match-events';
import { hasChanges } from './merge';
import type { Plan } from './plan';
import { reason, type FileEvent } from './rows';
import type { ImportedEventRow } from './tables';
import { venueFinder } from './venues';
import { wordKey } from './words';
import { writeEvents, type EventWrites } from './write-events';

function isOver(schedule: Schedule, now: Instant): boolean {
  const { recurrence, recurrenceUntil } = schedule;
  if (recurrence === 'none') return effectiveEnd(schedule) <= now;
  return (
    recurrenceUntil !== null && recurrenceUntil <= dayOf(now) && !nextOccurrence(schedule, now)
  );
}

const lineOf = (
  {
    row,
    title,
    startAt,
    allDay,
    recurrence,
  }: Schedule & { row?: number; title: string; allDay: boolean },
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

/** The rows by their match key. A second row for the same date is reported in `lines`. */
async function groupRows(rows: FileEvent[], lines: ImportLine[]) {
  const groups = new Map<string, Map<Instant, FileEvent>>();
  for await (const row of paced(rows)) {
    const key = matchKeyOf(row);
    const slots = groups.get(key) ?? new Map<Instant, FileEvent>();
    const twin = slots.get(slotOf(row));
    if (twin) lines.push(lineOf(row, 'skipped', reason('duplicate', twin.row)));
    else groups.set(key, slots.set(slotOf(row), row));
  }
  return groups;
}

export async function planEvents(
  stores: Stores,
  rows: FileEvent[],
  options: ImportOptions,
  now: Instant,
): Promise<Plan> {
  const { placeId, category, source: typedSource = '' } = options;
  const places = await stores.imported.currentPlaces();
  if (placeId && !places.some(({ id }) => id === placeId))
    throw invalidInput({ placeId: 'unknown_place' });
  const venueOf = venueFinder(places);
  const sources = await stores.imported.sources();
  const source = sources.find((known) => wordKey(known) === wordKey(typedSource)) ?? typedSource;
  const earlier = await stores.imported.events(source);
  const stored = byId(await stores.events.byIds(earlier.map(({ id }) => id)));
  const writes: EventWrites = { created: [], detached: [], updated: [], remembered: [] };

  function decide(
    row: FileEvent,
    matchKey: string,
    match: ImportedEventRow | undefined,
    seriesId: string | undefined,
  ): ImportLine {
    const event = match && stored.get(match.id);
    if (isOver(row, now) && (!event || isOver(event, now)))
      return lineOf(row, 'skipped', reason('past'));
    if (match && !event) return lineOf(row, 'skipped', reason('deleted'));
    if (row.cancelled && !event) return lineOf(row, 'skipped', reason('cancelled'));
    const tooLong = scheduleErrors(row)?.endAt;
    if (tooLong) return lineOf(row, 'refused', reason('tooLong', readFieldError(tooLong).n));

    // Defaults that an earlier import was given still hold when this one is given none.
    const defaultPlaceId = placeId ?? match?.defaultPlaceId ?? null;
    const venue = venueOf(row, defaultPlaceId);
    const remarks = [...row.remarks, ...(venue.remark ? [venue.remark] : [])];
    const values: EventValues =
      row.cancelled && match
        ? { ...match.values, status: 'cancelled' }
        : valuesOf(row, venue, category ?? match?.values.category ?? 'other', remarks);
    const taken = (outcome: ImportOutcome, reasons: ImportReason[]): ImportLine => ({
      ...lineOf({ ...values, row: row.row }, outcome, ...reasons),
      where: venue.label,
    });
    const memory = { source, matchKey, slot: slotOf(row), defaultPlaceId, values };

    if (!event) {
      const created = newEventRow({ ...values, visibility: 'public' }, now);
      writes.created.push(created);
      writes.remembered.push({ id: created.id, ...memory });
      if (seriesId && row.seriesDate)
        writes.detached.push({ seriesId, day: dayOf(row.seriesDate), event: created });
      return taken('created', remarks);
    }
    const remembered = { ...match, ...memory };
    if (JSON.stringify(remembered) !== JSON.stringify(match)) writes.remembered.push(remembered);
    const merged = mergeEvent(event, match.values, values);
    if (!hasChanges(merged)) return taken('unchanged', merged.reasons);
    writes.updated.push({ id: event.id, imported: match.values, incoming: values });
    const cancels = event.status === 'active' && merged.values.status === 'cancelled';
    return cancels
      ? taken('cancelled', [reason('cancelled')])
      : taken('updated', [...merged.reasons, ...remarks]);
  }

  const lines: ImportLine[] = [];
  const left = new Map(stored);
  const earlierByKey = groupBy(
    earlier.filter((each) => !isElsewhere(each, placeId)),
    ({ matchKey }) => matchKey,
  );
  for await (const [key, slots] of paced(await groupRows(rows, lines))) {
    const candidates = earlierByKey.get(key) ?? [];
    const matches = matchEvents([...slots.values()], candidates);
    const series = candidates.find(({ values }) => values.recurrence === 'weekly');
    for await (const row of paced(slots.values()))
      lines.push(decide(row, key, matches.get(row), series?.id));
    for (const { id } of matches.values()) left.delete(id);
  }
  for await (const event of paced(left.values())) {
    if (event.status === 'active' && !isOver(event, now))
      lines.push({ ...lineOf(event, 'left'), eventId: event.id });
  }
  return { lines, apply: (tx, onProgress) => writeEvents(tx, writes, onProgress) };
}
