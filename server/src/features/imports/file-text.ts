import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import { checkFileSize, ImportRefusal } from './rows';

const SAMPLE_BYTES = 4096;
const OLD_WORKBOOK = 'd0cf11e0';
/** Of the one-byte encodings, which a few umlauts cannot tell apart, offices here use only one. */
const ENCODINGS = ['utf-8', 'utf-16', 'windows-1252'];

function decode(bytes: Buffer): string {
  // Leading ASCII tells nothing, and a title such as "BMX" or "MZG" passes for a file signature.
  const sample = bytes.subarray(bytes.toString('latin1').search(/[\x80-\xff]/));
  const { encoding } = chardet.detect(sample, { includeEncodings: ENCODINGS });
  if (!encoding) throw new ImportRefusal('notText');
  return iconv.decode(bytes, encoding);
}

/** Calendars fold their lines by bytes, some of them in the middle of a character. */
function mendFolds(bytes: Buffer): Buffer {
  const splitCharacter = /(?<=[\x80-\xf4])(\r?\n[ \t])([\x80-\xbf]{1,3})/g;
  const text = bytes.toString('latin1');
  return isCalendar(text) ? Buffer.from(text.replace(splitCharacter, '$2$1'), 'latin1') : bytes;
}

export const isCalendar = (text: string): boolean =>
  /^BEGIN:VCALENDAR/im.test(text.slice(0, SAMPLE_BYTES).trimStart());

export const isPage = (text: string): boolean =>
  /^\s*(<[!?a-z]|(\[\s*)?\{\s*")/i.test(text.slice(0, SAMPLE_BYTES));

export function fileText(file: Buffer): string {
  checkFileSize(file.length);
  if (file.toString('hex', 0, 4) === OLD_WORKBOOK) throw new ImportRefusal('workbook');
  if (file.toString('latin1', 0, 5) === '%PDF-') throw new ImportRefusal('pdf');
  const text = decode(mendFolds(file));
  if (!text.trim()) throw new ImportRefusal('emptyFile');
  // PostgreSQL cannot store this character, and a Mac may write "ä" as two.
  return text.replaceAll('\0', '').normalize();
}
