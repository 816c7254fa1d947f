/** Tables as offices keep them: a title above the header, empty rows, a sheet for each month. */
import { distinct } from '@debei/core/collections';
import { checkRowCount, ImportRefusal, LONGEST_ENTRY, reason, type Reading } from '../rows';
import { wordKey } from '../words';
import { describeTable, findHeaders, type Choices, type Header, type Layout } from './header';

/** The header is among so many rows. */
export const HEAD_ROWS = 30;
/** Empty rows cost time too, so this many of them count as one towards the limit. */
const EMPTY_ROWS_PER_ROW = 5;
const NO_VALUE = /^([-–—]+|#?n\/[av]|null|k\. ?a\.)$/i;

export interface Sheet {
  name: string;
  /** Of a CSV file. */
  delimiter?: string;
  head: string[][];
  records(): AsyncIterable<string[]> | Iterable<string[]>;
}

export interface TableRow<Column extends string> {
  /** As a spreadsheet numbers it. */
  row: number;
  /** The filled cells under all headers with that meaning, from left to right. */
  all: (column: Column) => string[];
  first: (column: Column) => string;
  /** Refuses a row whose cells have slipped, as they do after a separator outside quotes. */
  checkWidth: () => void;
}

interface Table<Column extends string> extends Omit<Reading<TableRow<Column>>, 'rejections'> {
  /** The sheets' names, and what stands above their headers. */
  heading: string;
}

function tableRow<Column extends string>(
  { sheet, names, columns }: Header<Column>,
  row: number,
  cells: string[],
): TableRow<Column> {
  const all = (column: Column): string[] =>
    cells.filter((cell, index) => columns[index] === column && cell && !NO_VALUE.test(cell));
  return {
    row,
    all,
    first: (column) => all(column)[0] ?? '',
    checkWidth() {
      if (sheet.delimiter && cells.slice(names.length).some(Boolean))
        throw new ImportRefusal('extraCells', sheet.delimiter);
    },
  };
}

async function readRows<Column extends string>(
  header: Header<Column>,
  rows: TableRow<Column>[],
): Promise<void> {
  const known = header.names.filter((name, index) => name && header.columns[index]);
  const repeated = known.find(
    (name, index) => known.findIndex((other) => wordKey(other) === wordKey(name)) < index,
  );
  if (repeated) throw new ImportRefusal('repeatedColumn', repeated);

  let row = 0;
  for await (const record of header.sheet.records()) {
    if (++row <= header.row) continue;
    checkRowCount(row / EMPTY_ROWS_PER_ROW);
    const cells = record.map((cell) => cell.slice(0, LONGEST_ENTRY).trim());
    // Printed lists repeat their header on every page.
    if (cells.every((cell, index) => !cell || cell === header.names[index])) continue;
    checkRowCount(rows.push(tableRow(header, row, cells)));
  }
}

export async function readTable<Column extends string>(
  sheets: Sheet[],
  layout: Layout<Column>,
  choices: Choices,
): Promise<Table<Column>> {
  const { headers, unclear } = findHeaders(sheets, layout, choices);
  const [first] = headers;
  if (!first)
    throw Object.assign(new ImportRefusal(layout.withoutHeader), {
      table: unclear && describeTable(unclear),
    });

  const rows: TableRow<Column>[] = [];
  for (const header of headers) await readRows(header, rows);
  if (rows.length === 0) throw new ImportRefusal('emptyFile');

  const unread = {
    ignoredColumns: headers.flatMap(({ names, columns }) =>
      names.filter((name, index) => name && !columns[index]),
    ),
    ignoredSheets: sheets
      .filter(
        (sheet) =>
          sheet.name && sheet.head.length > 0 && headers.every((header) => header.sheet !== sheet),
      )
      .map(({ name }) => name),
  };
  return {
    rows,
    table: describeTable(first),
    heading: headers
      .flatMap(({ sheet, row }) => [sheet.name, ...sheet.head.slice(0, row).flat()])
      .join(' '),
    remarks: (['ignoredColumns', 'ignoredSheets'] as const)
      .filter((code) => unread[code].length > 0)
      .map((code) => reason(code, distinct(unread[code]).join(', '))),
  };
}
