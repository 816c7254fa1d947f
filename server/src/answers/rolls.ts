import { answersOn, countAnswers, type Answered, type Counts } from '@debei/core/answers';
import type { Day } from '@debei/core/time';
import { ANSWERS, type Answer } from '@debei/core/vocabulary';

/** An id's first 32 bits, which tell nearly any two members apart. */
export const fingerprintOf = (id: string): number => parseInt(id, 16) | 0;

/** Numbers stand for members in rolls: unlike ids, they lie side by side and compare at once. */
export class MemberNumbers {
  private readonly numbers = new Map<string, number>();
  readonly ids: string[] = [];
  readonly fingerprints: number[] = [];

  assign(id: string): number {
    let number = this.numbers.get(id);
    if (number === undefined) {
      this.numbers.set(id, (number = this.ids.push(id) - 1));
      this.fingerprints.push(fingerprintOf(id));
    }
    return number;
  }

  idOf(number: number): string {
    return this.ids[number] ?? '';
  }
}

/** Who gave which answer, sorted once for all who look at it. */
export interface Roll extends Counts {
  /** Those going, then those who said maybe, then no. */
  members: readonly number[];
  /** On an event's roll: those of the dates that someone answered by themselves. */
  dated: ReadonlyMap<Day, Roll> | null;
}

export function answerAt({ going, maybe }: Roll, index: number): Answer {
  if (index < going) return 'going';
  return index < going + maybe ? 'maybe' : 'no';
}

const ANY_OTHER_DAY = '';

export function rollOf(rsvps: readonly Answered[], numbers: MemberNumbers): Roll {
  function rollOn(day: Day, dated: Roll['dated']): Roll {
    const answers = answersOn(rsvps, day);
    const { going, maybe, no } = countAnswers(answers.values());
    const members = [...answers]
      .sort(([, a], [, b]) => ANSWERS.indexOf(a) - ANSWERS.indexOf(b))
      .map(([userId]) => numbers.assign(userId));
    return { going, maybe, no, members, dated };
  }

  const dated = new Map<Day, Roll>();
  for (const { occurrenceDate: day } of rsvps) {
    if (day && !dated.has(day)) dated.set(day, rollOn(day, null));
  }
  return rollOn(ANY_OTHER_DAY, dated.size > 0 ? dated : null);
}

export const NOBODY = rollOf([], new MemberNumbers());
