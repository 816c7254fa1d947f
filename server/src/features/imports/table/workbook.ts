/** An .xlsx workbook's sheets, with each cell as the text that a CSV file would hold. */
import { MINUTE, toInstant } from '@debei/core/time';
import readWorkbook from 'read-excel-file/universal';
import { checkFileSize, ImportRefusal } from '../rows';
import { HEAD_ROWS, type Sheet } from './table';

const MOST_UNPACKED_BYTES = 100 * 2 ** 20;
const DIRECTORY_ENTRY = /PK\x01\x02.{20}(.{4})/gs;

export const isWorkbook = (file: Buffer): boolean => file.toString('hex', 0, 4) === '504b0304';

/** As the archive's directory states it. No part is unpacked past its stated size. */
const unpackedBytes = (file: Buffer): number =>
  [...file.toString('latin1').matchAll(DIRECTORY_ENTRY)].reduce(
    (sum, [, size = '']) => sum + Buffer.from(size, 'latin1').readUInt32LE(),
    0,
  );

function textOf(cell: unknown): string {
  if (typeof cell === 'string') return cell.replaceAll('\0', '').normalize();
  if (typeof cell === 'boolean') return String(cell);
  if (typeof cell === 'number') {
    // A time of day is a fraction, and "19.30" typed as a number has lost its zero.
    if (cell > 0 && cell < 1) return cell.toFixed(6);
    return /\.\d$/.test(String(cell)) ? cell.toFixed(2) : String(cell);
  }
  if (!(cell instanceof Date) || Number.isNaN(cell.getTime())) return '';
  // The wall clock arrives as UTC, at times a millisecond short. A time alone is on day zero.
  const [day = '', time = ''] = toInstant(Math.round(cell.getTime() / MINUTE) * MINUTE)
    .slice(0, 16)
    .split('T');
  if (day < '1905') return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

export async function workbookSheets(file: Buffer): Promise<Sheet[]> {
  checkFileSize(file.length);
  if (unpackedBytes(file) > MOST_UNPACKED_BYTES) throw new ImportRefusal('tooComplex');
  const sheets = await readWorkbook(new Blob([new Uint8Array(file)])).catch(() => {
    throw new ImportRefusal('workbook');
  });
  return sheets.map(({ sheet: name, data }) => ({
    name,
    head: data.slice(0, HEAD_ROWS).map((cells) => cells.map(textOf)),
    *records() {
      for (const cells of data) yield cells.map(textOf);
    },
  }));
}
