/** The year of "14. Feb", where the rest of the table leaves no doubt. */
import { distinct } from '@debei/core/collections';
import { ImportRefusal } from '../rows';
import { ANY_YEAR, readMoments } from './moments';

/** A list in the order of time has reached the next year when its month drops by so many. */
const NEW_YEAR_DROP = 6;
const SEASON_START = 7;

function firstDateIn(cells: string[]): { year: number; month: number } | undefined {
  try {
    const day = cells
      .flatMap((cell) => readMoments(cell, { year: ANY_YEAR }).from)
      .find((each) => each.day)?.day;
    return day ? { year: Number(day.slice(0, 4)), month: Number(day.slice(5, 7)) } : undefined;
  } catch (error) {
    if (error instanceof ImportRefusal) return undefined;
    throw error;
  }
}

/** "Termine 2027" and "Saison 2026/27" name years; "Stand: 17.11.2026" does not. */
function yearsIn(heading: string): number[] {
  const named = heading.matchAll(
    /(?<![\d./-]|stand\b.{0,20})(20\d\d)(?: ?[/–-] ?(?:20)?(\d\d))?(?![\d-])/gi,
  );
  return distinct(
    [...named].flatMap(([, year, next]) =>
      Number(`20${next}`) === Number(year) + 1 ? [Number(year), Number(year) + 1] : Number(year),
    ),
  ).sort((a, b) => a - b);
}

/** For each row, given as its date cells: the year that the other dates, or the heading, give it. */
export function settleYears(rows: string[][], heading: string): (number | undefined)[] {
  let [turns, lastMonth] = [0, 0];
  const dates = rows.map((cells) => {
    const date = firstDateIn(cells);
    if (date && lastMonth - date.month >= NEW_YEAR_DROP) turns++;
    lastMonth = date?.month ?? lastMonth;
    return { year: date?.year ?? ANY_YEAR, month: lastMonth, turns };
  });

  const firstYears = distinct(
    dates.flatMap((date) => (date.year === ANY_YEAR ? [] : date.year - date.turns)),
  );
  const [year, nextYear, ...more] = firstYears.length > 0 ? firstYears : yearsIn(heading);
  if (!year || turns > 1 || more.length > 0) return [];
  if (firstYears.length > 0) return nextYear ? [] : dates.map((date) => year + date.turns);
  // With one year named, December and then January could be its start or its end.
  if (!nextYear) return turns === 0 ? dates.map(() => year) : [];
  if (nextYear !== year + 1) return [];
  return dates.map((date) => year + (turns > 0 ? date.turns : Number(date.month < SEASON_START)));
}
