/** Turns a file into rows. It needs no database, so it can run in a process of its own. */
import type { ImportOptions } from '@debei/core/schemas/imports';
import type { Instant } from '@debei/core/time';
import { readCalendar } from './calendar/calendar';
import { fileText, isCalendar } from './file-text';
import { ImportRefusal, type FileEvent, type FilePlace, type Reading } from './rows';
import { readEventTable } from './table/event-table';
import { readPlaceTable } from './table/place-table';

export interface ReadRequest {
  file: Buffer;
  kind: ImportOptions['kind'];
  now: Instant;
}

export type FileContent =
  ({ kind: 'events' } & Reading<FileEvent>) | ({ kind: 'places' } & Reading<FilePlace>);

/** Throws an `ImportRefusal` for a file that cannot be read at all. */
export type ImportReader = (request: ReadRequest) => Promise<FileContent>;

export const readImport: ImportReader = async ({ file, kind, now }) => {
  const text = fileText(file);
  if (kind === 'events')
    return { kind, ...(await (isCalendar(text) ? readCalendar(text, now) : readEventTable(text))) };
  if (isCalendar(text)) throw new ImportRefusal('calendarForPlaces');
  return { kind, ...(await readPlaceTable(text)) };
};
