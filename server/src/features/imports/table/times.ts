/** A row's start and end, from however many date and time columns the table has. */
import { addDays, atLocal, daySpan, type Instant, type Timed } from '@debei/core/time';
import { ImportRefusal } from '../rows';
import { readMoments, type DateHints, type Moment } from './moments';

export interface Times extends Timed {
  allDay: boolean;
  /** The time at which the doors open. */
  doors?: string;
}

function combine(moments: Moment[], cells: string[]): Moment {
  const days = new Set(moments.flatMap(({ day }) => day ?? []));
  const times = new Set(moments.flatMap(({ time }) => time ?? []));
  // Spreadsheets pad a plain date with midnight.
  if (times.size > 1) times.delete('00:00');
  if (days.size > 1 || times.size > 1)
    throw new ImportRefusal('conflictingDates', cells.join(', '));
  const [[day], [time]] = [days, times];
  return { day, time, instant: moments.find((moment) => moment.time === time)?.instant };
}

function endOf(start: Required<Moment>, end: Moment): Instant | null {
  if (!end.time) return end.day && end.day !== start.day ? daySpan(end.day).to : null;
  const nextMorning = end.time < start.time;
  const endAt =
    end.instant ?? atLocal(end.day ?? addDays(start.day, nextMorning ? 1 : 0), end.time);
  return endAt === start.instant ? null : endAt;
}

export function readTimes(startCells: string[], endCells: string[], hints?: DateHints): Times {
  const cells = [...startCells, ...endCells];
  const starts = startCells.map((cell) => readMoments(cell, hints));
  const ends = endCells
    .map((cell) => readMoments(cell, hints))
    .flatMap(({ from, until }) => [...from, ...until]);
  const doors = starts.find((start) => start.doors)?.doors;
  // A party that names only its doors begins with them.
  const {
    day,
    time = doors,
    instant,
  } = combine(
    starts.flatMap(({ from }) => from),
    cells,
  );
  const end = combine([...starts.flatMap(({ until }) => until), ...ends], cells);
  if (!day) throw new ImportRefusal('noDate');
  if (end.day && end.day < day) throw new ImportRefusal('endBeforeStart');
  if (!time) {
    if (end.time) throw new ImportRefusal('endWithoutStart');
    const { from, to } = daySpan(day, end.day);
    return { startAt: from, endAt: to, allDay: true };
  }
  const startAt = instant ?? atLocal(day, time);
  const endAt = endOf({ day, time, instant: startAt }, end);
  if (endAt && endAt < startAt) throw new ImportRefusal('endBeforeStart');
  return { startAt, endAt, allDay: false, doors };
}
