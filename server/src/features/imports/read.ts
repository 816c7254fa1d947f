/** Turns a file into rows. It needs no database, so it can run in a process of its own. */
import type { ImportFormat } from '@debei/core/import-reasons';
import type { ImportOptions } from '@debei/core/schemas/imports';
import type { Instant } from '@debei/core/time';
import { readCalendar } from './calendar/calendar';
import { fileText, isCalendar, isPage } from './file-text';
import { readPage } from './page/page';
import { ImportRefusal, type FileEvent, type FilePlace, type Reading } from './rows';
import { csvSheets } from './table/csv';
import { readEventTable } from './table/event-table';
import { readPlaceTable } from './table/place-table';
import type { Sheet } from './table/table';
import { isWorkbook, workbookSheets } from './table/workbook';

export interface ReadRequest extends Pick<ImportOptions, 'kind' | 'columns' | 'utcIsLocal'> {
  file: Buffer;
  now: Instant;
  /** Where the file was fetched, for a page's relative links. */
  base?: string;
}

export type EventContent = { kind: 'events'; format: ImportFormat } & Reading<FileEvent>;
export type FileContent = EventContent | ({ kind: 'places'; format: 'table' } & Reading<FilePlace>);

/** Throws an `ImportRefusal` for a file that cannot be read at all. */
export type ImportReader = (request: ReadRequest) => Promise<FileContent>;

async function readSheets(sheets: Sheet[], { kind, ...hints }: ReadRequest): Promise<FileContent> {
  return kind === 'events'
    ? { kind, format: 'table', ...(await readEventTable(sheets, hints)) }
    : { kind, format: 'table', ...(await readPlaceTable(sheets, hints.columns)) };
}

export const readImport: ImportReader = async (request) => {
  const { file, kind, now, utcIsLocal } = request;
  if (isWorkbook(file)) return readSheets(await workbookSheets(file), request);
  const text = fileText(file);
  if (!isCalendar(text) && !isPage(text)) return readSheets(await csvSheets(text), request);
  if (kind === 'places') throw new ImportRefusal('calendarForPlaces');
  return isPage(text)
    ? { kind, format: 'page', ...(await readPage(text, request)) }
    : { kind, format: 'calendar', ...(await readCalendar(text, now, utcIsLocal)) };
};
