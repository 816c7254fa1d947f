/** Dates and times as people type them into a cell: "Sa, 7.1.27", "19.30 Uhr", "5.-7.12.2027". */
import { DAY, dayOf, MINUTE, timeOf, toInstant, type Day, type Instant } from '@debei/core/time';
import { ImportRefusal } from '../rows';
import { monthNamed } from '../words';

export interface Moment {
  day?: Day;
  /** `HH:mm` on the region's clock, up to 24:00. */
  time?: string;
  /** Where the cell names its offset from UTC. */
  instant?: Instant;
}

/** What the rest of the table, or its source, says about how to read a cell. */
export interface DateHints {
  /** For a date that names none. */
  year?: number;
  utcIsLocal?: boolean;
}

interface Moments {
  from: Moment[];
  until: Moment[];
  /** The time at which the doors open. */
  doors?: string;
}

/** A leap year, in which to read a date whose year is still to be found. */
export const ANY_YEAR = 2000;

const LONGEST_CELL = 120;
const WEEKDAY =
  /\b((mon|diens|donners|frei|sams|sonn)tag|mittwoch|sonnabend|(mon|tues|wednes|thurs|fri|satur|sun)day|mo|di|mi|do|fr|sa|so|mon|tue|wed|thu|fri|sat|sun)\b\.?/g;
const WEEKDAYS = [/^s[ou]/, /^mo/, /^(di|tu)/, /^(mi|we)/, /^(do|th)/, /^fr/, /^(sa|sonna)/];
const FILLER =
  /\b(ab|um|vo[nm]|den|ca|from|at|ganzt(ä|ae)gig|ganztags|all[ -]day|\p{L}*beginn|start|anfang|anpfiff|show)\b[.:]?|^am\b/gu;
const CLOCK = String.raw`(?<![\d.:])(\d\d?(?:[:.]\d\d)?(?: ?(?:uhr|h\b|[ap]m))?)`;
const DOORS = new RegExp(
  String.raw`[/;]? ?\b(?:einlass|einlaß|doors)(?: open)?:? ?(?:ab |um |at )?${CLOCK}(?: ?[/;]| -(?= \p{L}))?`,
  'u',
);
const DOORS_AFTER = new RegExp(
  String.raw`${CLOCK} (?:einlass|einlaß)\b(?!:? ?(?:ab |um )?\d)(?: ?[/;])?`,
);
/** Spreadsheets count days from this one, and times as fractions of a day. */
const DAY_ZERO = Date.UTC(1899, 11, 30);
const SERIAL = /^([3-7]\d{4}([.,]\d+)?|0[.,](\d|[6-9]\d|\d{3,}))$/;
/** After a space, "-22:00" is the end of a range and not an offset. */
const WITH_OFFSET =
  /^(\d{4}-\d\d-\d\d)(t[\d:.]+(z|[+-]\d\d:?\d\d)| [\d:.]+ ?(z|utc|\+\d\d(:?\d\d)?))$/;
const SHORT_RANGE = /^(\d\d?)\.(?:(\d\d?)\.)? ?(?:-|bis) ?(?=\d\d?\.(\d\d?)\.(\d*))/;
const YEAR = String.raw`(?<year>\d{4}|\d\d)(?![\d:]|\.\d|( ?- ?[\d:.]+)? ?uhr)`;
const DATES = [
  String.raw`(?<year>\d{4})[-/.](?<month>\d\d?)[-/.](?<day>\d\d?)(?!\d)(t(?=\d))?`,
  String.raw`(?<year>20\d\d)(?<month>\d\d)(?<day>\d\d)(?!\d)`,
  String.raw`(?<day>\d\d?)\.(?<gap> ?)(?<month>\d\d?)\.(\k<gap>| (?=\d{4}))${YEAR}`,
  String.raw`(?<day>\d\d?)(?<eitherOrder>[/-])(?<month>\d\d?)[/-]${YEAR}`,
  String.raw`(?<day>\d\d?)(st|nd|rd|th)?[. -]*(?<month>\p{L}{3,9})[., -]+${YEAR}`,
  String.raw`(?<month>\p{L}{3,9})\.? (?<day>\d\d?)(st|nd|rd|th)?,? ${YEAR}`,
  String.raw`(?<day>\d\d?)\. ?(?<month>\d\d?)\.(?!\d)`,
  String.raw`(?<day>\d\d?)(st|nd|rd|th)?[. -]*(?<month>\p{L}{3,9})\.?`,
].map((pattern) => new RegExp(`^${pattern}`, 'u'));
const TIME =
  /^(\d\d?)(?:(?:[:.,h]| uhr )(\d\d)(?::\d\d(?:\.\d+)?)?)?(?![\d.]) ?(?:uhr|h\b|([ap])\.?m\b\.?)?/;
const UNTIL = /^(-|bis( zum)?\b|to\b|until\b)/;

const twoDigits = (value: number | string): string => String(value).padStart(2, '0');

function existingDay(day: Day, cell: string): Day {
  const ms = Date.parse(day);
  if (!/^(19|20)/.test(day) || Number.isNaN(ms) || !toInstant(ms).startsWith(day))
    throw new ImportRefusal('badDate', cell);
  return day;
}

function fitsWeekday(day: Day, cell: string): boolean {
  const named = cell.toLowerCase().match(WEEKDAY);
  return !named || named.some((name) => WEEKDAYS[new Date(day).getUTCDay()]?.test(name));
}

type Token = [length: number, moment: Moment];

function dateAtStart(text: string, cell: string, hints: DateHints): Token | undefined {
  for (const pattern of DATES) {
    const match = pattern.exec(text);
    if (!match?.groups) continue;
    const { year = hints.year?.toString(), month: monthText = '', eitherOrder } = match.groups;
    let [day, month] = [
      Number(match.groups.day),
      Number(monthText) || Number(monthNamed(monthText)),
    ];
    if (Number.isNaN(month)) continue;
    if (eitherOrder && day !== month && day <= 12) {
      if (month <= 12) throw new ImportRefusal('ambiguousDate', cell);
      [day, month] = [month, day];
    }
    if (!year) throw new ImportRefusal('noYear', cell);
    const written = existingDay(
      `${year.padStart(4, '20')}-${twoDigits(month)}-${twoDigits(day)}`,
      cell,
    );
    if (!match.groups.year && hints.year !== ANY_YEAR && !fitsWeekday(written, cell))
      throw new ImportRefusal('noYear', cell);
    return [match[0].length, { day: written }];
  }
  return undefined;
}

function timeAtStart(text: string): Token | undefined {
  const [matched, hours, minutes = '00', half] = TIME.exec(text) ?? [];
  if (!matched) return undefined;
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const time = `${twoDigits(hour)}:${minutes}`;
  return time <= '24:00' && minutes < '60' ? [matched.length, { time }] : undefined;
}

const EITHER_ORDER = /(?<![\d/-])(\d\d?)([/-])(\d\d?)\2(?=\d\d)/g;

/** One "25/01/2027" in a table tells how to read its "01/02/2027". Gives a rewriter of cells. */
export function settleDayOrder(dateCells: string[]): (cell: string) => string {
  const dates = [...dateCells.join('\n').matchAll(EITHER_ORDER)];
  const [dayFirst, monthFirst] = [1, 3].map((part) =>
    dates.some((date) => Number(date[part]) > 12),
  );
  if (dayFirst === monthFirst) return (cell) => cell;
  return (cell) => cell.replace(EITHER_ORDER, dayFirst ? '$1.$3.' : '$3.$1.');
}

function serialMoment(text: string): Moment {
  const days = Number(text.replace(',', '.'));
  const wall = toInstant(DAY_ZERO + Math.round((days * DAY) / MINUTE) * MINUTE);
  return {
    day: days < 1 ? undefined : wall.slice(0, 10),
    time: days < 1 || days % 1 ? wall.slice(11, 16) : undefined,
  };
}

function offsetMoment(text: string, { utcIsLocal }: DateHints): Moment {
  const instant = toInstant(text);
  const time = timeOf(instant);
  // Sites write one of Berlin's two offsets all year round, and mean the time on the poster.
  const hasWrongSeason = /\+0[12](:?00)?$/.test(text) && time !== text.slice(11, 16);
  const wall = utcIsLocal ? instant : hasWrongSeason && toInstant(text.replace(/ ?\+.*/, 'z'));
  return wall
    ? { day: wall.slice(0, 10), time: wall.slice(11, 16) }
    : { instant, day: dayOf(instant), time };
}

/** What a cell says before and after its dash or "bis". */
export function readMoments(cell: string, hints: DateHints = {}): Moments {
  if (cell.length > LONGEST_CELL) throw new ImportRefusal('badDate', cell);
  const text = cell
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\p{Pd}−]/gu, '-');
  const offsetDay = WITH_OFFSET.exec(text)?.[1];
  if (offsetDay && existingDay(offsetDay, cell) && !Number.isNaN(Date.parse(text)))
    return { from: [offsetMoment(text, hints)], until: [] };
  if (SERIAL.test(text)) return { from: [serialMoment(text)], until: [] };
  // In "7-9 pm" the start would be read as the morning.
  if (/(^| )\d\d?(:\d\d)? ?(-|to) ?[\d:]+ ?p\.?m/.test(text))
    throw new ImportRefusal('badDate', cell);

  const [doorsPhrase = '', doors = ''] = DOORS_AFTER.exec(text) ?? DOORS.exec(text) ?? [];
  let rest = text
    .replace(doorsPhrase, doorsPhrase && ' ')
    .replace(WEEKDAY, '')
    .replace(FILLER, '')
    .replace(/[\s()]+/g, ' ')
    .trim()
    .replace(
      SHORT_RANGE,
      (_, day: string, month: string | undefined, lastMonth: string, year: string) =>
        `${day}.${month ?? lastMonth}.${year} - `,
    );
  const sides: Moments = { from: [], until: [], doors: timeAtStart(doors)?.[1].time };
  let side = sides.from;
  while ((rest = rest.replace(/^[ ,']+/, ''))) {
    if (side === sides.from && UNTIL.test(rest)) {
      side = sides.until;
      rest = rest.replace(UNTIL, '');
      continue;
    }
    const token = dateAtStart(rest, cell, hints) ?? timeAtStart(rest);
    if (!token) throw new ImportRefusal('badDate', cell);
    side.push(token[1]);
    rest = rest.slice(token[0]);
  }
  return sides;
}
