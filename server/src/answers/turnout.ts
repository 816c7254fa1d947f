import type { Counts } from '@debei/core/answers';
import type { Day } from '@debei/core/time';
import type { Answer } from '@debei/core/vocabulary';
import { catchUpFor, crowdOf, type Onlooker } from '../catalogue/crowd';
import type { Context } from '../context';
import type { EventRow } from '../events/tables';
import { answerAt, fingerprintOf, NOBODY, type Roll } from './rolls';

/** Who comes on one date, as one member sees it. */
export interface Turnout {
  counts: Counts;
  myAnswer: Answer | null;
  friendIdsGoing: string[];
}

export interface Respondent {
  userId: string;
  answer: Answer;
  isViewer: boolean;
  isFriend: boolean;
}

interface Turnouts {
  turnoutOn: (eventId: string, day: Day) => Turnout;
  respondentsOn: (eventId: string, day: Day) => Respondent[];
}

export async function loadTurnouts(
  { stores }: Context,
  viewer: Onlooker,
  events: readonly EventRow[],
): Promise<Turnouts> {
  const friendIds = await catchUpFor(stores, viewer);
  const { rolls: cache } = crowdOf(stores);
  const rolls = await cache.read(events.map(({ id }) => id));
  const { numbers } = cache;
  // Most people on a roll are strangers, and are passed over without comparing ids.
  const known = new Set<number | undefined>([viewer.id, ...friendIds].map(fingerprintOf));
  const mayBeKnown = (member: number): boolean => known.has(numbers.fingerprints[member]);

  function rollOn(eventId: string, day: Day): Roll {
    const roll = rolls.get(eventId) ?? NOBODY;
    return roll.dated?.get(day) ?? roll;
  }

  function turnoutOn(eventId: string, day: Day): Turnout {
    const roll = rollOn(eventId, day);
    const { going, maybe, no, members } = roll;
    const turnout: Turnout = { counts: { going, maybe, no }, myAnswer: null, friendIdsGoing: [] };
    members.forEach((member, index) => {
      if (!mayBeKnown(member)) return;
      const userId = numbers.idOf(member);
      if (userId === viewer.id) turnout.myAnswer = answerAt(roll, index);
      else if (index < going && friendIds.includes(userId)) turnout.friendIdsGoing.push(userId);
    });
    return turnout;
  }

  function respondentsOn(eventId: string, day: Day): Respondent[] {
    const roll = rollOn(eventId, day);
    return roll.members.map((member, index) => ({
      userId: numbers.idOf(member),
      answer: answerAt(roll, index),
      isViewer: mayBeKnown(member) && numbers.idOf(member) === viewer.id,
      isFriend: mayBeKnown(member) && friendIds.includes(numbers.idOf(member)),
    }));
  }

  return { turnoutOn, respondentsOn };
}
