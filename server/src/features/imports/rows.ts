/** What the readers make of a file, before anything is compared with the database. */
import type { Admission } from '@debei/core/admission';
import type { Position } from '@debei/core/distance';
import {
  FILE_TOO_LARGE,
  type ImportField,
  type ImportReason,
  type ImportReasonCode,
} from '@debei/core/import-reasons';
import { LIMITS } from '@debei/core/limits';
import type { Schedule } from '@debei/core/recurrence';
import type { ImportTable } from '@debei/core/schemas/imports';
import { shorten } from '@debei/core/text';
import type { Instant } from '@debei/core/time';
import type { Category, PlaceType } from '@debei/core/vocabulary';

/** A picture that a file points to. It is fetched only where a curator allows it. */
export interface PictureLink {
  url: string;
  credit: string | null;
}

export interface EventDetails {
  /** The row of a table, or the line on which a calendar's entry begins. */
  row: number;
  uid: string | null;
  title: string;
  description: string | null;
  category: Category | null;
  /** The file's own word for the kind of event. */
  label: string | null;
  /** The venue and its address, as the file words them. */
  location: string | null;
  position: Position | null;
  organiser: string | null;
  link: string | null;
  admission: Admission;
  picture: PictureLink | null;
  /** Cancelled, or postponed from this date. */
  cancelled: boolean;
  remarks: ImportReason[];
}

export interface FileEvent extends EventDetails, Schedule {
  allDay: boolean;
  /** For one date of a series: its start by the rule, even if it was moved since. */
  seriesDate: Instant | null;
  /** Of a weekly event: dates with a time or place of their own. They are among the skipped ones. */
  moved?: FileEvent[];
}

export interface FilePlace extends Position {
  row: number;
  name: string;
  type: PlaceType | null;
  address: string;
  /** The position is only that of the address's town. */
  approximate: boolean;
  note: string | null;
  website: string | null;
  picture: PictureLink | null;
  partner: boolean | null;
  remarks: ImportReason[];
}

export interface Rejection {
  row: number;
  title: string;
  outcome: 'skipped' | 'refused';
  reason: ImportReason;
}

export interface Reading<Row> {
  rows: Row[];
  rejections: Rejection[];
  /** About the file as a whole. */
  remarks: ImportReason[];
  table?: ImportTable;
  /** A calendar of the public entries whose rules go on past the twelve weeks that were read. */
  openRules?: string;
}

export const ONCE = {
  recurrence: 'none',
  recurrenceUntil: null,
  skippedDates: [],
} satisfies Partial<Schedule>;

/** In characters.  */
export const LONGEST_ENTRY = 200_000;
const QUOTED_LENGTH = 300;

export const reason = (
  code: ImportReasonCode,
  value?: string | number,
  field?: ImportField,
): ImportReason => ({
  code,
  ...(value !== undefined && {
    value: shorten(String(value).slice(0, 2 * QUOTED_LENGTH), QUOTED_LENGTH),
  }),
  ...(field && { field }),
});

/** Refuses the row being read or, outside of one, the file. */
export class ImportRefusal extends Error {
  readonly reason: ImportReason;
  /** Where a curator can help by saying which column is which. */
  table?: ImportTable;

  constructor(...why: Parameters<typeof reason>) {
    super(why[0]);
    this.reason = reason(...why);
  }
}

export const rejection = (
  { row, title }: { row: number; title: string },
  outcome: Rejection['outcome'],
  why: ImportReason,
): Rejection => ({ row, title: shorten(title, LIMITS.title), outcome, reason: why });

/** Reads one row. A refusal is recorded against it and gives undefined; the file goes on. */
export function attempt<Result>(
  reading: Reading<unknown>,
  where: { row: number; title: string },
  read: () => Result,
): Result | undefined {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof ImportRefusal)) throw error;
    reading.rejections.push(rejection(where, 'refused', error.reason));
    return undefined;
  }
}

export function checkRowCount(count: number): void {
  if (count > LIMITS.importEvents) throw new ImportRefusal('tooManyRows', LIMITS.importEvents);
}

export const fileTooLarge = (): ImportRefusal =>
  new ImportRefusal(FILE_TOO_LARGE.code, FILE_TOO_LARGE.value);

export function checkFileSize(bytes: number): void {
  if (bytes > LIMITS.importBytes) throw fileTooLarge();
}
