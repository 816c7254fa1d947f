/** What an import can say about a row or a file. The English serves the command and the app. */
import { LIMITS } from './limits';
import { shorten } from './text';

export const IMPORT_OUTCOMES = [
  'created',
  'updated',
  'unchanged',
  'cancelled',
  'skipped',
  'refused',
  'left',
] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

export const IMPORT_FORMATS = ['calendar', 'table', 'page'] as const;
export type ImportFormat = (typeof IMPORT_FORMATS)[number];

const ADDRESS_COLUMNS = [
  'address',
  'houseNumber',
  'postcode',
  'town',
  'spot',
  'lat',
  'lng',
] as const;

/** What a curator can say that a table's column holds. */
export const IMPORT_COLUMNS = {
  events: [
    ...([
      'title',
      'start',
      'end',
      'doors',
      'venue',
      'description',
      'category',
      'organiser',
    ] as const),
    ...(['link', 'price', 'free', 'ticketLink', 'soldOut', 'status', 'picture', 'credit'] as const),
    ...ADDRESS_COLUMNS,
    ...(['month', 'year', 'hours', 'team', 'cancelled', 'private', 'uid'] as const),
  ],
  places: ['name', 'type', ...ADDRESS_COLUMNS, 'note', 'website', 'picture', 'credit', 'partner'],
} as const;
export const IGNORED_COLUMN = 'ignored';

/** What a source remembers a column by: its header, or its number if it has none. */
export const columnKey = (header: string, index: number): string =>
  shorten(header, 80) || `#${index + 1}`;

export const IMPORT_FIELDS = {
  title: 'title',
  name: 'name',
  time: 'date and time',
  dates: 'dates of the series',
  place: 'place',
  address: 'address',
  position: 'position',
  category: 'category',
  type: 'type',
  description: 'description',
  note: 'note',
  organiser: 'organiser',
  link: 'link',
  price: 'price',
  ticketLink: 'ticket link',
  doors: 'time of the doors',
  soldOut: 'state of tickets',
  credit: 'picture credit',
  partner: 'partner',
  status: 'status',
} as const;
export type ImportField = keyof typeof IMPORT_FIELDS;

export const IMPORT_REASONS = {
  // The whole file is refused.
  emptyFile: 'The file holds no entries.',
  fileTooLarge: 'The file is larger than {{value}} MB. Split it into smaller files.',
  tooManyRows: 'The file holds more than {{value}} entries. Split it into smaller files.',
  tooManyRules:
    'The repeat rules in this file are too many to work out. Split it into smaller files.',
  workbook:
    'This is an archive, or a workbook other than .xlsx. Open the table in Excel or LibreOffice, choose File, Save As, CSV or .xlsx, and import that file. Unpack a ZIP file first.',
  tooComplex:
    'The file is too much to read at once. Split it into smaller files, or save the table as CSV.',
  noPageEvents:
    'The page does not describe its events for programs (schema.org in JSON-LD). Ask the organiser for a calendar link or a table.',
  pageInstead: 'The address answered with a web page in place of the programme.',
  pdf: 'This is a PDF. Ask for the table behind it, or copy it into Excel or LibreOffice, then choose File, Save As, CSV.',
  notText: 'This is no table (.csv, .xlsx), calendar (.ics) or web page.',
  whichSource:
    'The file shares events with the source “{{value}}”, but may be another programme. Name its source: that one if this is a newer version, else a new one.',
  calendarForPlaces:
    'This is a calendar or a web page. Import it as events; places come from a table.',
  noEventHeader:
    'No header row was found. The table needs columns named Title and Date (Titel, Datum).',
  noPlaceHeader:
    'No header row was found. The table needs a column named Name, and Address (Adresse) or Lat and Lng.',
  repeatedColumn: 'Two columns are named “{{value}}”. Rename or remove one.',
  openQuote: 'A quotation mark in row {{value}} is never closed.',
  oversized: 'The entry in row {{value}} is far too long.',
  cutOff: 'The calendar stops before its end. Download or export it again.',
  // An address gives no file.
  badAddress: 'The address must start with https://, http:// or webcal://.',
  notPublic: 'The address is not on the public internet.',
  unknownHost: 'No server has that name. Check the address.',
  unreachable: 'The server could not be reached, or broke off.',
  badCertificate: 'The server’s certificate is not valid.',
  timeout: 'The server took too long to answer.',
  tooManyRedirects: 'The server redirects too often.',
  httpStatus: 'The server answered with status {{value}}.',
  robots: 'The site’s robots.txt does not let programs read this page.',
  ourFault: 'Reading it failed on our side. It will be tried again.',
  // A row is refused.
  missing: 'The {{field}} is missing.',
  noDate: 'The date is missing.',
  badDate: '“{{value}}” is not a date or time. Write it like 07.01.2027 and 19:30.',
  noYear: '“{{value}}” names no year, and the table does not settle it. Write it like 07.01.2027.',
  ambiguousDate:
    'In “{{value}}” day and month could be either way round. Write it like 07.01.2027.',
  conflictingDates: '“{{value}}” names several starts or ends. Give each date its own row.',
  endWithoutStart: 'There is an end time but no start time.',
  endBeforeStart: 'End must be after start.',
  tooLong: 'It lasts longer than {{value}} days.',
  extraCells:
    'The row has more cells than the header. Put text that contains “{{value}}” in quotation marks.',
  badPosition: '“{{value}}” is not a position. Write it like 49.2354 and 6.9969.',
  noPosition: 'There are no coordinates, and the address names no town in Saarland.',
  badEntry: 'The entry is not valid iCalendar: {{value}}',
  unknownZone: 'The time zone “{{value}}” is unknown.',
  badRule: 'The repeat rule “{{value}}” is too frequent or too unusual to work out.',
  // A row is skipped.
  past: 'It is over.',
  private: 'It is marked as private.',
  cancelled: 'It is marked as cancelled.',
  postponed: 'It is postponed, so it is off on this date.',
  noComingDates: 'Its repeat rule gives no date in the next {{value}} weeks.',
  duplicate: 'Row {{value}} holds the same entry.',
  deleted: 'A curator deleted it.',
  // A row is taken, with a remark.
  changed: 'New {{field}}.',
  keptEdit: 'A curator edited the {{field}}, and that edit stays.',
  conflict: 'The source changed the {{field}}, which was changed here too. Decide on the desk.',
  sameAs: 'It is listed already as “{{value}}”, and stays one event.',
  maybeDouble: 'It may be the same as “{{value}}”. Decide on the desk.',
  unclear: '“{{value}}” leaves open whether it takes place. Ask the organiser.',
  unclearTitles: 'These may be cancelled or postponed, so ask the organiser: {{value}}',
  inferred: 'The category was inferred: {{value}}.',
  inferredCount: 'Events whose category was inferred: {{value}}.',
  listedElsewhere: 'Another source still lists it, so it stays.',
  held: 'It stays listed until a curator decides.',
  heldCount:
    'Unusually many events are missing ({{value}}). They stay listed until a curator decides on the desk.',
  partlyRead: 'Part of the page could not be read, so nothing is withdrawn.',
  shortened: 'The {{field}} was shortened to {{value}} characters.',
  unknownWord: '“{{value}}” is not a known value for {{field}}, so the default applies.',
  badLink: '“{{value}}” is not a usable web address and was left out.',
  ignoredPosition: '“{{value}}” is not a position and was left out.',
  farAway: 'The position {{value}} is far outside Saarland.',
  unlocated: '“{{value}}” matches no single place in Saarland, so the event has no pin.',
  atDefaultPlace:
    '“{{value}}” is no known place, so the default place applies and the description names it.',
  noPlace: 'It names no place.',
  townCentre: 'There are no coordinates, so the pin is in the centre of {{value}}.',
  ignoredSheets: 'These sheets were not read: {{value}}',
  ignoredColumns: 'These columns were not read: {{value}}',
} as const;
export type ImportReasonCode = keyof typeof IMPORT_REASONS;

export interface ImportReason {
  code: ImportReasonCode;
  field?: ImportField;
  value?: string;
}

export const FILE_TOO_LARGE: ImportReason = {
  code: 'fileTooLarge',
  value: String(LIMITS.importBytes / 2 ** 20),
};

export const SOURCE_LENGTH = 80;

/** The source to assume for a file: "Programm (2).ics" is a newer "Programm.ics". */
export const sourceOfFile = (fileName: string): string =>
  shorten(fileName.replace(/(.)( ?\(\d+\))?\.\w+$/, '$1'), SOURCE_LENGTH);
