import type { Counts } from '@debei/core/answers';
import { distinct } from '@debei/core/collections';
import type { Day } from '@debei/core/time';
import type { Answer } from '@debei/core/vocabulary';
import { crowdOf } from '../catalogue/crowd';
import type { Context } from '../context';
import { batched } from '../db/batched';
import type { EventRow } from '../events/tables';
import { answerAt, NOBODY, type Roll } from './rolls';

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

const readAttendance = batched(
  async (stores, asked: readonly { userId: string; events: readonly EventRow[] }[]) => {
    const eventIds = new Set<string>();
    for (const { events } of asked) for (const { id } of events) eventIds.add(id);
    const crowd = crowdOf(stores);
    const friendIds = await crowd.catchUp(distinct(asked.map(({ userId }) => userId)));
    return { friendIds, rolls: await crowd.rolls.read(eventIds) };
  },
);

export async function loadTurnouts(
  { stores }: Context,
  userId: string,
  events: readonly EventRow[],
): Promise<Turnouts> {
  const attendance = await readAttendance(stores, { userId, events });
  const { numbers } = crowdOf(stores).rolls;
  const me = numbers.find(userId);
  const friends = new Set(attendance.friendIds.get(userId)?.map((id) => numbers.find(id)));

  function rollOn(eventId: string, day: Day): Roll {
    const roll = attendance.rolls.get(eventId) ?? NOBODY;
    return roll.dated?.get(day) ?? roll;
  }

  function turnoutOn(eventId: string, day: Day): Turnout {
    const roll = rollOn(eventId, day);
    const { going, maybe, no, members } = roll;
    const turnout: Turnout = { counts: { going, maybe, no }, myAnswer: null, friendIdsGoing: [] };
    members.forEach((member, index) => {
      if (member === me) turnout.myAnswer = answerAt(roll, index);
      else if (index < going && friends.has(member))
        turnout.friendIdsGoing.push(numbers.idOf(member));
    });
    return turnout;
  }

  function respondentsOn(eventId: string, day: Day): Respondent[] {
    const roll = rollOn(eventId, day);
    return roll.members.map((member, index) => ({
      userId: numbers.idOf(member),
      answer: answerAt(roll, index),
      isViewer: member === me,
      isFriend: friends.has(member),
    }));
  }

  return { turnoutOn, respondentsOn };
}
