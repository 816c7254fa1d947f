/** The fields of an event that a file decides, and how a newer file changes them. */
import type { ImportReason } from '@debei/core/import-reasons';
import { scheduleErrors } from '@debei/core/schemas/event-input';
import type { Category } from '@debei/core/vocabulary';
import { timingOf, type Timing } from '../events/parts';
import type { EventRow, Whereabouts } from '../events/tables';
import { agree, merge, type FieldGroups, type Merged } from './merge';
import { reason, type FileEvent } from './rows';
import { withinLimit } from './values';
import type { Venue } from './venues';

export type EventValues = Timing &
  Whereabouts &
  Pick<EventRow, 'title' | 'category' | 'description' | 'organiser' | 'link' | 'status'>;

const PLACE_KEYS = ['placeId', 'freeAddress'] satisfies (keyof EventValues)[];

const GROUPS: FieldGroups<EventValues> = [
  ['title', ['title']],
  ['time', ['startAt', 'endAt', 'allDay', 'recurrence']],
  ['dates', ['recurrenceUntil']],
  ['place', PLACE_KEYS],
  ['category', ['category']],
  ['description', ['description']],
  ['organiser', ['organiser']],
  ['link', ['link']],
  ['status', ['status']],
];

export function valuesOf(
  row: FileEvent,
  venue: Venue,
  defaultCategory: Category,
  remarks: ImportReason[],
): EventValues {
  const room = venue.remark?.code === 'atDefaultPlace' ? row.location : null;
  return {
    title: row.title,
    ...timingOf(row),
    organiser: row.organiser,
    link: row.link,
    ...venue.whereabouts,
    category: row.category ?? defaultCategory,
    description: room
      ? withinLimit(`${room}\n\n${row.description ?? ''}`.trim(), 'description', remarks)
      : row.description,
    status: row.cancelled ? 'cancelled' : 'active',
  };
}

/** A date's state follows the file unless a curator skipped or restored it. */
function mergeSkippedDates(...versions: [EventValues, EventValues, EventValues]): string[] {
  const [stored, imported, incoming] = versions.map(({ skippedDates }) => new Set(skippedDates));
  return [...new Set(versions.flatMap(({ skippedDates }) => skippedDates))]
    .filter((day) => (stored?.has(day) === imported?.has(day) ? incoming : stored)?.has(day))
    .sort();
}

export function mergeEvent<Stored extends EventValues>(
  stored: Stored,
  imported: EventValues,
  incoming: EventValues,
): Merged<Stored> {
  let merged = merge(GROUPS, stored, imported, incoming);
  if (scheduleErrors(merged.values)) {
    // A curator's start and the file's last date, or the reverse, do not fit together.
    merged = merge(
      GROUPS.filter(([field]) => field !== 'time' && field !== 'dates'),
      stored,
      imported,
      incoming,
    );
    merged.reasons.push(reason('keptEdit', undefined, 'time'));
  }
  const { values, reasons } = merged;
  const noteChange = (field: 'dates' | 'place'): void => {
    if (!reasons.some((each) => each.code === 'changed' && each.field === field))
      reasons.push(reason('changed', undefined, field));
  };

  if (values.recurrence === 'none')
    Object.assign(values, { recurrenceUntil: null, skippedDates: [] });
  else values.skippedDates = mergeSkippedDates(stored, imported, incoming);
  if (String(values.skippedDates) !== String(stored.skippedDates.toSorted())) noteChange('dates');

  // Coordinates are derived on every save, so they follow the place and never count as an edit.
  const hasMoved =
    !agree(stored, values, PLACE_KEYS) ||
    [stored, imported].every((version) => !agree(version, incoming, ['lat', 'lng']));
  if (hasMoved && agree<EventValues>(values, incoming, PLACE_KEYS)) {
    const { lat, lng, town, approximate } = incoming;
    Object.assign(values, { lat, lng, town, approximate });
    noteChange('place');
  }
  return merged;
}
