/** CSV as offices save it, with any common separator. */
import { CsvError, parse } from 'csv-parse';
import { Readable } from 'node:stream';
import { paced } from '../../../platform/paced';
import { ImportRefusal, LONGEST_ENTRY } from '../rows';
import { HEAD_ROWS, type Sheet } from './table';

const DELIMITERS = [';', ',', '\t', '|'];
const HEAD_CHARACTERS = 32_768;
const CHUNK_BYTES = 2048;

function* chunksOf(bytes: Buffer): Generator<Buffer> {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
}

const parsed = (text: string, delimiter: string, isExcerpt = false): AsyncIterable<string[]> =>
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

async function* recordsOf(text: string, delimiter: string): AsyncGenerator<string[]> {
  const body = withoutEmptyTail(text, delimiter);
  let line = 0;
  for await (const [{ length }] of paced(body.matchAll(/[^\r\n]+/g))) {
    line++;
    if (length > LONGEST_ENTRY) throw new ImportRefusal('oversized', line);
  }
  try {
    yield* parsed(body, delimiter);
  } catch (error) {
    throw error instanceof CsvError
      ? new ImportRefusal('openQuote', Number(error.records) + 1)
      : error;
  }
}

/** The text as each separator would split it. The one that gives a header is meant. */
export async function csvSheets(text: string): Promise<Sheet[]> {
  const sheets: Sheet[] = [];
  for (const delimiter of DELIMITERS) {
    const head: string[][] = [];
    for await (const record of parsed(text.slice(0, HEAD_CHARACTERS), delimiter, true))
      if (head.push(record) === HEAD_ROWS) break;
    sheets.push({ name: '', delimiter, head, records: () => recordsOf(text, delimiter) });
  }
  return sheets;
}
