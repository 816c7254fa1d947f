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
    'This is a workbook or an archive. Open the table in Excel or LibreOffice, choose File, Save As, CSV, and import that file. Unpack a ZIP file first.',
  pdf: 'This is a PDF. Ask for the table behind it, or copy it into Excel or LibreOffice, then choose File, Save As, CSV.',
  notText: 'This is neither a CSV table nor an iCalendar (.ics) file.',
  calendarForPlaces: 'This is a calendar. Import it as events; places come from a CSV table.',
  noEventHeader:
    'No header row was found. The table needs columns named Title and Date (Titel, Datum).',
  noPlaceHeader:
    'No header row was found. The table needs a column named Name, and Address (Adresse) or Lat and Lng.',
  repeatedColumn: 'Two columns are named “{{value}}”. Rename or remove one.',
  openQuote: 'A quotation mark in row {{value}} is never closed.',
  oversized: 'The entry in row {{value}} is far too long.',
  cutOff: 'The calendar stops before its end. Download or export it again.',
  // A row is refused.
  missing: 'The {{field}} is missing.',
  noDate: 'The date is missing.',
  badDate: '“{{value}}” is not a date or time. Write it like 07.01.2027 and 19:30.',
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
  noComingDates: 'Its repeat rule gives no date in the next {{value}} weeks.',
  duplicate: 'Row {{value}} holds the same entry.',
  deleted: 'A curator deleted it.',
  // A row is taken, with a remark.
  changed: 'New {{field}}.',
  keptEdit: 'A curator edited the {{field}}, and that edit stays.',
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
  onlyThisDate: 'The change is meant for later dates too, but applies to this date only.',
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
