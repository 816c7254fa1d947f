import { answersOn, type Answered } from '@debei/core/answers';
import type { Day } from '@debei/core/time';
import type { Answer } from '@debei/core/vocabulary';

/** Who gave which answer for one date. */
export type Roll = Readonly<Record<Answer, readonly string[]>>;

/** An event's answers, sorted once for all who look at it. */
export interface Rolls {
  /** For every date that nobody answered by itself. */
  usual: Roll;
  dated: ReadonlyMap<Day, Roll> | null;
}

const NOBODY: readonly string[] = [];
const NO_DAY = '';

function rollOn(rsvps: readonly Answered[], day: Day): Roll {
  const lists: Record<Answer, string[]> = { going: [], maybe: [], no: [] };
  for (const [userId, answer] of answersOn(rsvps, day)) lists[answer].push(userId);
  // An array that has grown holds spare room, and a copy of it does not.
  const trimmed = (userIds: string[]): readonly string[] =>
    userIds.length > 0 ? userIds.slice() : NOBODY;
  return { going: trimmed(lists.going), maybe: trimmed(lists.maybe), no: trimmed(lists.no) };
}

export function rollsOf(rsvps: readonly Answered[]): Rolls {
  const dated = new Map<Day, Roll>();
  for (const { occurrenceDate: day } of rsvps) {
    if (day && !dated.has(day)) dated.set(day, rollOn(rsvps, day));
  }
  return { usual: rollOn(rsvps, NO_DAY), dated: dated.size > 0 ? dated : null };
}
