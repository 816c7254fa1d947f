/** Which row of a sheet is its header, and what each column means. */
import { columnKey, type ImportReasonCode } from '@debei/core/import-reasons';
import type { ImportOptions, ImportTable } from '@debei/core/schemas/imports';
import { shorten } from '@debei/core/text';
import { DAY, SECOND, toInstant } from '@debei/core/time';
import type { Sheet } from './table';

export type Choices = ImportOptions['columns'];

export interface Layout<Column extends string> {
  columnNamed: (header: string) => Column | undefined;
  isComplete: (has: (column: Column) => boolean) => boolean;
  withoutHeader: ImportReasonCode;
}

export interface Header<Column> {
  sheet: Sheet;
  /** 0 for a table that has none. */
  row: number;
  names: string[];
  columns: (Column | undefined)[];
}

const MOST_COLUMNS = 60;
const SAMPLE_LENGTH = 60;
const DATE = /\d\d?[./]\d\d?[./]\d\d|\d{4}-\d\d-\d\d/;

const widthOf = (cells: string[]): number => cells.filter((cell) => cell.trim()).length;

function headerAt<Column extends string>(
  sheet: Sheet,
  row: number,
  { columnNamed }: Layout<Column>,
  choices: Choices = {},
): Header<Column> {
  const cells =
    sheet.head[row - 1] ??
    Array.from({ length: Math.max(...sheet.head.map(({ length }) => length)) }, () => '');
  const names = cells.map((name) => name.trim());
  const columns = names.map((name, index) => {
    const key = columnKey(name, index);
    if (Object.hasOwn(choices, key)) return columnNamed(choices[key] ?? '');
    // A hint may follow the name: "Datum (TT.MM.JJJJ)".
    return name ? (columnNamed(name) ?? columnNamed(name.replace(/[([].*/s, ''))) : undefined;
  });
  return { sheet, row, names, columns };
}

/** By its shape alone: the first row that is about as wide as most, unless it holds a date. */
function likelyHeader(sheets: Sheet[]): [Sheet, row: number] | undefined {
  const usualWidth = ({ head }: Sheet): number => {
    const widths = head
      .map(widthOf)
      .filter(Boolean)
      .sort((a, b) => a - b);
    return widths[Math.floor(widths.length / 2)] ?? 0;
  };
  const [sheet] = sheets.toSorted((a, b) => usualWidth(b) - usualWidth(a));
  if (!sheet || usualWidth(sheet) < 2) return undefined;
  const index = sheet.head.findIndex((cells) => widthOf(cells) > 0.6 * usualWidth(sheet));
  return [sheet, sheet.head[index]?.some((cell) => DATE.test(cell)) ? 0 : index + 1];
}

/** The headers that name the needed columns, one for a sheet; else the likeliest, as `unclear`. */
export function findHeaders<Column extends string>(
  sheets: Sheet[],
  layout: Layout<Column>,
  choices: Choices,
): { headers: Header<Column>[]; unclear?: Header<Column> } {
  const headers = sheets.flatMap(
    (sheet) =>
      sheet.head
        .map((_, index) => headerAt(sheet, index + 1, layout, choices))
        .find(({ names, columns }) =>
          layout.isComplete((column) =>
            columns.some((each, index) => each === column && names[index]),
          ),
        ) ?? [],
  );
  if (headers[0]) return { headers: headers[0].sheet.delimiter ? [headers[0]] : headers };
  const likely = likelyHeader(sheets);
  const unclear = likely && headerAt(...likely, layout, choices);
  return unclear && layout.isComplete((column) => unclear.columns.includes(column))
    ? { headers: [unclear] }
    : { headers: [], unclear };
}

/** A workbook's time of day is a fraction with six digits, which may fall just short of its minute. */
const asShown = (cell: string): string =>
  /^0\.\d{6}$/.test(cell) ? toInstant(Math.round(Number(cell) * DAY) + SECOND).slice(11, 16) : cell;

/** What a curator needs to see to say which column is which. */
export const describeTable = ({ sheet, row, names, columns }: Header<string>): ImportTable =>
  names.slice(0, MOST_COLUMNS).flatMap((name, index) => {
    const sample =
      sheet.head
        .slice(row)
        .map((cells) => cells[index]?.trim())
        .find(Boolean) ?? '';
    if (!name && !sample) return [];
    return {
      key: columnKey(name, index),
      sample: shorten(asShown(sample), SAMPLE_LENGTH),
      meaning: columns[index] ?? null,
    };
  });
