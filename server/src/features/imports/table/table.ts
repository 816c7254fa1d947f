/** CSV as offices save it: any common separator, a title above the header, empty rows. */
import type { ImportReasonCode } from '@debei/core/import-reasons';
import { CsvError, parse } from 'csv-parse';
import { Readable } from 'node:stream';
import { paced } from '../../../platform/paced';
import { checkRowCount, ImportRefusal, LONGEST_ENTRY, reason, type Reading } from '../rows';
import { wordKey } from '../words';

const DELIMITERS = [';', ',', '\t', '|'];
const HEADER_WITHIN = { rows: 30, characters: 32_768 };
const CHUNK_BYTES = 2048;
/** Empty rows cost time too, so this many of them count as one towards the limit. */
const EMPTY_ROWS_PER_ROW = 5;
const NO_VALUE = /^([-–—]+|#?n\/[av]|null|k\. ?a\.)$/i;

export interface Layout<Column extends string> {
  columnNamed: (header: string) => Column | undefined;
  isComplete: (has: (column: Column) => boolean) => boolean;
  withoutHeader: ImportReasonCode;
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

function* chunksOf(bytes: Buffer): Generator<Buffer> {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
}

const recordsOf = (text: string, delimiter: string, isExcerpt = false): AsyncIterable<string[]> =>
  Readable.from(paced(chunksOf(Buffer.from(text)))).pipe(
    parse({
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: delimiter !== '\t',
      skip_records_with_error: isExcerpt,
    }),
  );

/** Spreadsheets save every row that was ever formatted, up to a million empty ones. */
function withoutEmptyTail(text: string, delimiter: string): string {
  const blank = `${delimiter} \r\n`;
  let end = text.length;
  while (end > 0 && blank.includes(text.charAt(end - 1))) end--;
  return text.slice(0, end);
}

async function checkLines(text: string): Promise<void> {
  let line = 0;
  for await (const [{ length }] of paced(text.matchAll(/[^\r\n]+/g))) {
    line++;
    if (length > LONGEST_ENTRY) throw new ImportRefusal('oversized', line);
  }
}

interface Header<Column> {
  row: number;
  delimiter: string;
  names: string[];
  columns: (Column | undefined)[];
}

async function findHeader<Column extends string>(
  text: string,
  layout: Layout<Column>,
): Promise<Header<Column>> {
  for (const delimiter of DELIMITERS) {
    let row = 0;
    for await (const record of recordsOf(
      text.slice(0, HEADER_WITHIN.characters),
      delimiter,
      true,
    )) {
      if (++row > HEADER_WITHIN.rows) break;
      const names = record.map((name) => name.trim());
      // A hint may follow the name: "Datum (TT.MM.JJJJ)".
      const columns = names.map(
        (name) => layout.columnNamed(name) ?? layout.columnNamed(name.replace(/[([].*/s, '')),
      );
      if (layout.isComplete((column) => columns.includes(column)))
        return { row, delimiter, names, columns };
    }
  }
  throw new ImportRefusal(layout.withoutHeader);
}

function tableRow<Column extends string>(
  header: Header<Column>,
  row: number,
  cells: string[],
): TableRow<Column> {
  const all = (column: Column): string[] =>
    cells.filter((cell, index) => header.columns[index] === column && cell && !NO_VALUE.test(cell));
  return {
    row,
    all,
    first: (column) => all(column)[0] ?? '',
    checkWidth() {
      if (cells.slice(header.names.length).some(Boolean))
        throw new ImportRefusal('extraCells', header.delimiter);
    },
  };
}

export async function readTable<Column extends string>(
  text: string,
  layout: Layout<Column>,
): Promise<Omit<Reading<TableRow<Column>>, 'rejections'>> {
  const header = await findHeader(text, layout);
  const known = header.names.filter((_, index) => header.columns[index]);
  const repeated = known.find(
    (name, index) => known.findIndex((other) => wordKey(other) === wordKey(name)) < index,
  );
  if (repeated) throw new ImportRefusal('repeatedColumn', repeated);

  const body = withoutEmptyTail(text, header.delimiter);
  await checkLines(body);
  const rows: TableRow<Column>[] = [];
  let row = 0;
  try {
    for await (const record of recordsOf(body, header.delimiter)) {
      if (++row <= header.row) continue;
      checkRowCount(row / EMPTY_ROWS_PER_ROW);
      const cells = record.map((cell) => cell.slice(0, LONGEST_ENTRY).trim());
      // Printed lists repeat their header on every page.
      if (cells.every((cell, index) => !cell || cell === header.names[index])) continue;
      checkRowCount(rows.push(tableRow(header, row, cells)));
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new ImportRefusal('openQuote', Number(error.records) + 1)
      : error;
  }
  if (rows.length === 0) throw new ImportRefusal('emptyFile');
  const ignored = header.names.filter((name, index) => name && !header.columns[index]);
  return {
    rows,
    remarks: ignored.length > 0 ? [reason('ignoredColumns', ignored.join(', '))] : [],
  };
}
