/** The fields of an event that a file decides. */
import type { Admission } from '@debei/core/admission';
import type { ImportReason } from '@debei/core/import-reasons';
import type { Whereabouts } from '@debei/core/whereabouts';
import type { EventRow } from '../../events/tables';
import { reason, type FileEvent } from '../rows';
import { withinLimit } from '../shortening';
import type { Venue } from '../venues';

export type Sorted = Pick<EventRow, 'category' | 'categoryInferred'>;

export type EventValues = Whereabouts &
  Admission &
  Sorted &
  Pick<
    EventRow,
    'startAt' | 'endAt' | 'allDay' | 'recurrence' | 'recurrenceUntil' | 'skippedDates' | 'ownDates'
  > &
  Pick<EventRow, 'title' | 'description' | 'organiser' | 'link' | 'status'>;

export interface Described {
  values: EventValues;
  /** The place in words. */
  where?: string;
  remarks: ImportReason[];
}

export function describeRow(row: FileEvent, venue: Venue, sorted: Sorted): Described {
  const {
    title,
    startAt,
    endAt,
    allDay,
    recurrence,
    recurrenceUntil,
    skippedDates,
    organiser,
    link,
  } = row;
  const remarks = row.remarks.concat(venue.remark ?? []);
  if (sorted.categoryInferred && sorted.category !== 'other')
    remarks.push(reason('inferred', sorted.category));
  const room = venue.remark?.code === 'atDefaultPlace' ? row.location : null;
  const description = room
    ? withinLimit(`${room}\n\n${row.description ?? ''}`.trim(), 'description', remarks)
    : row.description;
  const status = row.cancelled ? 'cancelled' : 'active';
  const own = {
    title,
    description,
    organiser,
    link,
    status,
    startAt,
    endAt,
    allDay,
    recurrence,
    recurrenceUntil,
    skippedDates,
  } as const;
  return {
    values: { ownDates: [], ...own, ...row.admission, ...venue.whereabouts, ...sorted },
    where: venue.place?.name ?? row.location ?? undefined,
    remarks,
  };
}
