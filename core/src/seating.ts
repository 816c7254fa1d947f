/** Who has one of a date's places, and who waits for one. */
import { rowsOn, type Answered } from './answers';
import { distinct } from './collections';
import { msOf, type Day, type Instant } from './time';

export interface Seated extends Answered {
  /** They take places too. Only with going. */
  companions: number;
  /** Set while a yes waits for a place. The lowest number came first. */
  queued: number | null;
  /** No answer of its own: it notes where an answer for all dates stands or stood on this one, if that differs. */
  inherited: boolean;
  updatedAt: Instant;
}

export interface Seating<Row> {
  rows: Row[];
  /** The rows of those who were waiting and now have a place, under the date that it is for. */
  movedUp: Row[];
  /** Set if someone who has a place asks for more than are free. The rows must then not be saved. */
  isOverbooked: boolean;
}

export const hasPlace = (row: Pick<Seated, 'answer' | 'queued'> | undefined): boolean =>
  row?.answer === 'going' && !row.queued;

const placesOf = (rows: readonly Seated[]): number =>
  rows.reduce((sum, row) => sum + 1 + row.companions, 0);

/** For one date. Whoever had a place keeps it; the others get one in their order, as far as they fit. */
function seatDate<Row extends Seated>(
  earlier: ReadonlyMap<string, Row>,
  yeses: readonly Row[],
  capacity: number,
  newTurn: (row: Row) => number,
): Seating<Row> {
  const earlierOf = ({ userId }: Row): Row | undefined => earlier.get(userId);
  const holders = yeses.filter((row) => hasPlace(earlierOf(row)));
  const line = yeses
    .filter((row) => !hasPlace(earlierOf(row)))
    .map((row) => ({ ...row, queued: earlierOf(row)?.queued ?? newTurn(row) }))
    .sort((a, b) => a.queued - b.queued);

  let free = capacity - placesOf(holders);
  const asksForMore = (row: Row): boolean => row.companions > (earlierOf(row)?.companions ?? 0);
  const seating: Seating<Row> = {
    rows: holders.map((row) => ({ ...row, queued: null })),
    movedUp: [],
    isOverbooked: free < 0 && holders.some(asksForMore),
  };
  for (const row of line) {
    const fits = placesOf([row]) <= free;
    if (fits) free -= placesOf([row]);
    seating.rows.push(fits ? { ...row, queued: null } : row);
    if (fits && earlierOf(row)?.queued) seating.movedUp.push(row);
  }
  return seating;
}

/**
 * Settles an event's places after its answers went from `before` to `wanted`. Answers for all dates
 * are seated like a date of their own, which holds for every date that nobody answered singly.
 * Dates that are not `isOpen`, such as past ones, stay as they are.
 */
export function seat<Row extends Seated>(
  before: readonly Row[],
  wanted: readonly Row[],
  { capacity, hostId }: { capacity: number | null; hostId: string | null },
  isOpen: (day: Day) => boolean,
): Seating<Row> {
  const days = distinct([...before, ...wanted].map((row) => row.occurrenceDate)).filter(isOpen);
  const arrivalOf = (row: Row): number => (row.userId === hostId ? 0 : msOf(row.updatedAt));
  const given = wanted.filter((row) => !row.inherited).sort((a, b) => arrivalOf(a) - arrivalOf(b));
  const lastTurn = before.reduce((last, { queued }) => Math.max(last, queued ?? 0), 0);

  const result: Seating<Row> = {
    rows: wanted.filter(({ occurrenceDate: day }) => day && !days.includes(day)),
    movedUp: [],
    isOverbooked: false,
  };
  let usual = new Map<string, Row>();
  for (const day of [null, ...days]) {
    const rows = [...rowsOn(given, day).values()].map((row) => ({
      ...row,
      occurrenceDate: day,
      inherited: row.occurrenceDate !== day,
    }));
    let turn = lastTurn;
    const yeses = rows.filter(({ answer }) => answer === 'going');
    const date = seatDate(rowsOn(before, day), yeses, capacity ?? Infinity, () => ++turn);
    if (!day) usual = rowsOn(date.rows, null);
    result.rows.push(
      ...date.rows.filter((row) => !row.inherited || row.queued !== usual.get(row.userId)?.queued),
      ...rows.filter((row) => row.answer !== 'going' && !row.inherited),
    );
    result.movedUp.push(...date.movedUp);
    result.isOverbooked ||= date.isOverbooked;
  }
  return result;
}
