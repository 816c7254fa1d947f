import type { ImportReason } from '@debei/core/import-reasons';
import { dayOf, lastDayOf } from '@debei/core/time';
import { paced } from '../../../platform/paced';
import {
  attempt,
  checkRowCount,
  ImportRefusal,
  ONCE,
  reason,
  rejection,
  type FileEvent,
  type Reading,
} from '../rows';
import { readLink, readPosition, readRequiredText, readText } from '../values';
import { categoryNamed, dictionary, statusNamed, yesOrNo } from '../words';
import { ADDRESS_COLUMNS, addressLine, readWord } from './cells';
import { settleDayOrder } from './moments';
import { readTable, type Layout, type TableRow } from './table';
import { readTimes, type Times } from './times';

const COLUMNS = {
  ...ADDRESS_COLUMNS,
  uid: 'event id, Veranstaltungs-ID',
  title:
    'event, event name, event title, subject, Titel, Veranstaltung, Veranstaltungstitel, Veranstaltungsname',
  name: 'summary, Bezeichnung, Betreff, was',
  start:
    'date, day, time, from, begin, start at, start date, start time, Datum, Tag, Termin, wann, Uhrzeit, Zeit, Beginn, Anfang, von, Startdatum, Startzeit, Datum von, Uhrzeit von, Beginnt am, Beginnt um',
  end: 'to, until, end at, end date, end time, Ende, bis, Enddatum, Endzeit, Datum bis, Uhrzeit bis, Endet am, Endet um',
  hours: 'opening hours, Öffnungszeit, Öffnungszeiten',
  venue: 'place, location, Veranstaltungsort, Spielort, Spielstätte, Treffpunkt',
  category: 'categories, type, Kategorie, Kategorien, Rubrik, Sparte, Art, Genre',
  description:
    'details, notes, Beschreibung, Text, Info, Infos, Bemerkung, Bemerkungen, Hinweis, Hinweise',
  organiser: 'organizer, Veranstalter, Veranstalterin, Verein',
  link: 'url, website, web, www, w3, Webseite, Homepage, Internet',
  status: 'Stand',
  private: 'Privat',
};
type Row = TableRow<keyof typeof COLUMNS>;
type Rewrite = (cell: string) => string;

const LAYOUT: Layout<keyof typeof COLUMNS> = {
  columnNamed: dictionary(COLUMNS),
  isComplete: (has) => (has('title') || has('name')) && has('start'),
  withoutHeader: 'noEventHeader',
};
const MOST_DATES_IN_A_ROW = 100;

const titleOf = ({ first }: Row): string => first('title') || first('name');

/** Plain opening hours ("13-20 Uhr") give a single day its times; others stay in the description. */
function withOpeningHours(times: Times, hours: string): Times {
  const day = dayOf(times.startAt);
  if (!hours || !times.allDay || lastDayOf(times) !== day) return times;
  try {
    const open = readTimes([day, hours], []);
    return open.endAt ? open : times;
  } catch (error) {
    if (error instanceof ImportRefusal) return times;
    throw error;
  }
}

/** "5.12.27 | 12.12.27" is two events. A cell without a list holds for all of them. */
function datesOf({ all, first }: Row, inDayOrder: Rewrite): Times[] {
  const listsIn = (column: 'start' | 'end'): string[][] =>
    all(column).map((cell) => inDayOrder(cell).split('|'));
  const [starts, ends] = [listsIn('start'), listsIn('end')];
  const lengths = [...starts, ...ends].map((list) => list.length);
  const length = Math.max(1, ...lengths);
  if (length > MOST_DATES_IN_A_ROW || lengths.some((other) => other !== 1 && other !== length)) {
    throw new ImportRefusal('conflictingDates', [...all('start'), ...all('end')].join(', '));
  }
  return Array.from({ length }, (_, index) => {
    const pick = (list: string[]): string => (list[index] ?? list.join()).trim();
    return withOpeningHours(readTimes(starts.map(pick), ends.map(pick)), first('hours'));
  });
}

function eventsOf(cells: Row, inDayOrder: Rewrite): FileEvent[] {
  const { row, all, first } = cells;
  cells.checkWidth();
  const remarks: ImportReason[] = [];
  const location = [...all('venue'), addressLine(cells, first('venue') !== '')];
  const details = {
    row,
    uid: first('uid') || null,
    title: readRequiredText(titleOf(cells), 'title', remarks),
    description: readText(
      [...all('hours'), ...all('description')].join('\n\n'),
      'description',
      remarks,
    ),
    category: readWord(first('category'), categoryNamed, 'category', remarks),
    location: readText(location.filter(Boolean).join(', '), 'address', remarks),
    position: readPosition(first('lat'), first('lng'), remarks),
    organiser: readText(first('organiser'), 'organiser', remarks),
    link: readLink(first('link'), remarks),
    cancelled: readWord(first('status'), statusNamed, 'status', remarks) === 'cancelled',
    remarks,
  };
  return datesOf(cells, inDayOrder).map((times) => ({
    ...details,
    ...times,
    ...ONCE,
    seriesDate: null,
  }));
}

const isPrivate = ({ first }: Row): boolean =>
  statusNamed(first('status')) === 'private' || yesOrNo(first('private')) === 'yes';

export async function readEventTable(text: string): Promise<Reading<FileEvent>> {
  const table = await readTable(text, LAYOUT);
  const reading: Reading<FileEvent> = { rows: [], rejections: [], remarks: table.remarks };
  const dateCells: string[] = [];
  for await (const { all } of paced(table.rows)) dateCells.push(...all('start'), ...all('end'));
  const inDayOrder = settleDayOrder(dateCells);
  for await (const cells of paced(table.rows)) {
    const where = { row: cells.row, title: titleOf(cells) };
    if (isPrivate(cells)) reading.rejections.push(rejection(where, 'skipped', reason('private')));
    else attempt(reading, where, () => reading.rows.push(...eventsOf(cells, inDayOrder)));
    checkRowCount(reading.rows.length);
  }
  return reading;
}
