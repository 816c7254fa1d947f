import type { ImportReason } from '@debei/core/import-reasons';
import type { ImportOptions } from '@debei/core/schemas/imports';
import { dayOf, lastDayOf } from '@debei/core/time';
import { paced } from '../../../platform/paced';
import { admissionOf, minutesBefore, readPrice } from '../admission';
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
import { isMarked, withStatus } from '../status/status';
import { isMarkedPrivate, splitTitle } from '../status/title';
import { readLink, readPicture, readPosition, readRequiredText, readText } from '../values';
import { categoryNamed, dictionary, statusNamed, yesOrNo } from '../words';
import { ADDRESS_COLUMNS, addressLine, PICTURE_COLUMNS, readWord } from './cells';
import type { Layout } from './header';
import { settleDayOrder, type DateHints } from './moments';
import { readTable, type Sheet, type TableRow } from './table';
import { readTimes, type Times } from './times';
import { settleYears } from './years';

const COLUMNS = {
  ...ADDRESS_COLUMNS,
  ...PICTURE_COLUMNS,
  uid: 'event id, Veranstaltungs-ID',
  title:
    'event, event name, event title, subject, Titel, Veranstaltung, Veranstaltungstitel, Veranstaltungsname',
  name: 'summary, Bezeichnung, Betreff, Anlass, was',
  team: 'home team, away team, Heim, Gast, Heimmannschaft, Gastmannschaft',
  start:
    'date, day, time, from, begin, start at, start date, start time, Datum, Tag, Termin, wann, Uhrzeit, Zeit, Beginn, Anfang, Anstoß, von, Startdatum, Startzeit, Datum von, Uhrzeit von, Beginnt am, Beginnt um',
  end: 'to, until, end at, end date, end time, Ende, bis, Enddatum, Endzeit, Datum bis, Uhrzeit bis, Endet am, Endet um',
  month: 'Monat',
  year: 'Jahr',
  doors: 'doors open, door time, Einlass, Einlass ab',
  hours: 'opening hours, Öffnungszeit, Öffnungszeiten',
  venue: 'place, location, Veranstaltungsort, Spielort, Spielstätte, Treffpunkt',
  category: 'categories, type, Kategorie, Kategorien, Rubrik, Sparte, Art, Genre',
  description:
    'details, notes, Beschreibung, Text, Info, Infos, Bemerkung, Bemerkungen, Hinweis, Hinweise',
  organiser: 'organizer, Veranstalter, Veranstalterin, Verein',
  link: 'url, website, web, www, w3, Webseite, Homepage, Internet',
  price: 'cost, admission, Preis, Preise, Eintritt, Eintrittspreis, Kosten',
  free: 'free entry, kostenlos, Eintritt frei',
  ticketLink: 'tickets, ticket url, Karten, Kartenlink, Vorverkauf',
  soldOut: 'ausverkauft',
  status: 'Stand',
  cancelled: 'canceled, abgesagt, entfällt',
  private: 'Privat',
};
type Row = TableRow<keyof typeof COLUMNS>;
type DateCells = (cells: Row, column: 'start' | 'end') => string[];

const LAYOUT: Layout<keyof typeof COLUMNS> = {
  columnNamed: dictionary(COLUMNS),
  isComplete: (has) => (has('title') || has('name') || has('team')) && has('start'),
  withoutHeader: 'noEventHeader',
};
const MOST_DATES_IN_A_ROW = 100;
const DAY_ALONE = /^(\p{L}+[.,]*\s+)?\d\d?\.$/u;
const TIME_OF_DAY =
  /(?:^|\s)((?:[01]?\d|2[0-3])(?:[:.][0-5]\d)?)(?::00)?(?: ?(?:uhr|h)|( ?[ap]m))?$/i;

const titleOf = ({ all, first }: Row): string =>
  first('title') || first('name') || all('team').join(' – ');

const says = ({ first }: Row, column: 'free' | 'soldOut' | 'cancelled' | 'private'): boolean =>
  first(column) !== '' &&
  (yesOrNo(first(column)) === 'yes' || LAYOUT.columnNamed(first(column)) === column);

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
function datesOf(cells: Row, dateCells: DateCells, hints: DateHints): Times[] {
  const { all, first } = cells;
  const listsIn = (column: 'start' | 'end'): string[][] =>
    dateCells(cells, column).map((cell) =>
      cell.replace(/\|(?=\s*(einlass|beginn))/gi, ',').split('|'),
    );
  const [starts, ends] = [listsIn('start'), listsIn('end')];
  const [, doors, half = ''] = TIME_OF_DAY.exec(first('doors')) ?? [];
  if (doors) starts.push([`doors ${doors}${half}`]);
  const lengths = [...starts, ...ends].map((list) => list.length);
  const length = Math.max(1, ...lengths);
  if (length > MOST_DATES_IN_A_ROW || lengths.some((other) => other !== 1 && other !== length)) {
    throw new ImportRefusal('conflictingDates', [...all('start'), ...all('end')].join(', '));
  }
  return Array.from({ length }, (_, index) => {
    const pick = (list: string[]): string => (list[index] ?? list.join()).trim();
    return withOpeningHours(readTimes(starts.map(pick), ends.map(pick), hints), first('hours'));
  });
}

function eventsOf(cells: Row, readDates: () => Times[]): FileEvent[] {
  const { row, all, first } = cells;
  cells.checkWidth();
  const remarks: ImportReason[] = [];
  const location = [...all('venue'), addressLine(cells, first('venue') !== '')];
  const [title, titleStatus] = splitTitle(titleOf(cells));
  const details = {
    row,
    uid: first('uid') || null,
    title: readRequiredText(title, 'title', remarks),
    description: readText(
      [...all('hours'), ...all('description')].join('\n\n'),
      'description',
      remarks,
    ),
    // A word that is none of ours is a clue for inferring the category, and worth no remark.
    category: readWord(first('category'), categoryNamed, 'category', []),
    label: readText(first('category'), 'title', []),
    location: readText(location.filter(Boolean).join(', '), 'address', remarks),
    position: readPosition(first('lat'), first('lng'), remarks),
    organiser: readText(first('organiser'), 'organiser', remarks),
    link: readLink(first('link'), remarks),
    picture: readPicture(first('picture'), first('credit'), remarks),
    cancelled: says(cells, 'cancelled'),
    remarks,
  };
  // "Karten" holds a link in one table, and a price or "ausverkauft" in the next.
  const tickets = all('ticketLink');
  const ticketLink = tickets.find((cell) => /^\S+\.\p{L}{2}\S*$/u.test(cell));
  const prices = [...all('price'), ...tickets.filter((cell) => cell !== ticketLink)];
  const admission = {
    free: says(cells, 'free'),
    ...readPrice(prices.find((cell) => !isMarked(cell)) ?? '', remarks),
    ticketLink: readLink(ticketLink ?? '', remarks),
    soldOut: says(cells, 'soldOut'),
  };
  if (!isMarked(first('status'))) readWord(first('status'), statusNamed, 'status', remarks);
  const phrases = [titleStatus, first('status'), ...prices];

  return readDates().map(({ doors, ...times }) =>
    withStatus(
      {
        ...details,
        ...times,
        ...ONCE,
        admission: admissionOf({ ...admission, doorsMinutes: minutesBefore(times.startAt, doors) }),
        seriesDate: null,
      },
      { phrases, texts: all('description'), times },
    ),
  );
}

const isPrivate = (cells: Row): boolean =>
  statusNamed(cells.first('status')) === 'private' ||
  says(cells, 'private') ||
  isMarkedPrivate(titleOf(cells));

export async function readEventTable(
  sheets: Sheet[],
  { columns, utcIsLocal }: Pick<ImportOptions, 'columns' | 'utcIsLocal'> = {},
): Promise<Reading<FileEvent>> {
  const { rows, heading, table, remarks } = await readTable(sheets, LAYOUT, columns);
  const reading: Reading<FileEvent> = { rows: [], rejections: [], remarks, table };
  const inDayOrder = settleDayOrder(rows.flatMap(({ all }) => [...all('start'), ...all('end')]));
  const dateCells: DateCells = ({ all, first }, column) =>
    all(column).map((cell) =>
      DAY_ALONE.test(cell) ? `${cell} ${first('month')}`.trim() : inDayOrder(cell),
    );

  // Worked out only for a table that needs it.
  let years: (number | undefined)[] | undefined;
  const hintsFor = ({ first }: Row, index: number): DateHints => ({
    utcIsLocal,
    get year() {
      if (/^20\d\d$/.test(first('year'))) return Number(first('year'));
      years ??= settleYears(
        rows.map((cells) => dateCells(cells, 'start')),
        heading,
      );
      return years[index];
    },
  });

  for await (const [index, cells] of paced(rows.entries())) {
    const where = { row: cells.row, title: titleOf(cells) };
    const readDates = (): Times[] => datesOf(cells, dateCells, hintsFor(cells, index));
    if (isPrivate(cells)) reading.rejections.push(rejection(where, 'skipped', reason('private')));
    else attempt(reading, where, () => reading.rows.push(...eventsOf(cells, readDates)));
    checkRowCount(reading.rows.length);
  }
  return reading;
}
