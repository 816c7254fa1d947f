/** schema.org's dates, which sites write in many ways besides ISO 8601. */
import { dayOf, daySpan, lastDayOf, timeOf } from '@debei/core/time';
import { ImportRefusal } from '../rows';
import { readMoments, type DateHints } from '../table/moments';
import { readTimes, type Times } from '../table/times';

const ISO =
  /^(\d{4})-(\d\d?)-(\d\d?)(?:[T ](\d\d?):(\d\d?)(?::[\d.]+)?)? ?(Z|[+-]\d\d?(?::?\d\d)?)?$/i;
const FURTHEST_WEST = '-12:00';

const padded = (digits = ''): string => digits.padStart(2, '0');

/** In a form that the cells of tables have too. */
function asCell(written: string): string {
  const [, year, month, day, hour, minute, zone = ''] = ISO.exec(written) ?? [];
  if (!year) return written;
  const date = `${year}-${padded(month)}-${padded(day)}`;
  if (!hour) return date;
  const offset = zone.replace(
    /(\d\d??):?(\d\d)?$/,
    (_, hours: string, minutes?: string) => `${padded(hours)}:${padded(minutes)}`,
  );
  // "20:00-23:00" is a range where an offset belongs.
  const isRange = offset.startsWith('-') && offset > FURTHEST_WEST;
  return `${date}${isRange ? ' ' : 'T'}${padded(hour)}:${padded(minute)}${offset}`;
}

function unlessRefused<Result>(read: () => Result): Result | undefined {
  try {
    return read();
  } catch (error) {
    if (error instanceof ImportRefusal) return undefined;
    throw error;
  }
}

export function readPageTimes(
  [start = '', end = '', doors = '']: string[],
  hints: DateHints,
): Times {
  // Sites fill the end with anything, so one that makes no sense is left out.
  const times =
    unlessRefused(() => readTimes([asCell(start)], [asCell(end)], hints)) ??
    readTimes([asCell(start)], [], hints);
  const { startAt, endAt } = times;
  if (timeOf(startAt) === '00:00' && (!endAt || /^(00:00|23:59)$/.test(timeOf(endAt)))) {
    const { from, to } = daySpan(dayOf(startAt), lastDayOf(times));
    return { startAt: from, endAt: to, allDay: true };
  }
  return {
    ...times,
    doors: unlessRefused(() => readMoments(asCell(doors), hints))?.from.at(-1)?.time,
  };
}
