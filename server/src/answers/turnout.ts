import type { Counts } from '@debei/core/answers';
import { distinct } from '@debei/core/collections';
import type { Day } from '@debei/core/time';
import { ANSWERS, type Answer } from '@debei/core/vocabulary';
import type { Context } from '../context';
import { batched, perStores } from '../db/batched';
import type { EventRow } from '../events/tables';
import { RollCache } from './roll-cache';
import { rollsOf, type Roll } from './rolls';

/** Who comes on one date, as one member sees it. */
export interface Turnout {
  roll: Roll;
  counts: Counts;
  myAnswer: Answer | null;
  friendIdsGoing: string[];
}

interface Turnouts {
  turnoutOn: (eventId: string, day: Day) => Turnout;
  friendIds: ReadonlySet<string>;
}

const cacheOf = perStores((stores) => new RollCache(stores));

const readAttendance = batched(
  (stores, asked: readonly { userId: string; events: readonly EventRow[] }[]) => {
    const eventIds = new Set<string>();
    for (const { events } of asked) for (const { id } of events) eventIds.add(id);
    return cacheOf(stores).read(distinct(asked.map(({ userId }) => userId)), eventIds);
  },
);

export async function loadTurnouts(
  { stores }: Context,
  userId: string,
  events: readonly EventRow[],
): Promise<Turnouts> {
  const attendance = await readAttendance(stores, { userId, events });
  const friendIds = new Set(attendance.friendIds.get(userId));
  return {
    friendIds,
    turnoutOn(eventId, day) {
      const { usual, dated } = attendance.rolls.get(eventId) ?? rollsOf([]);
      const roll = dated?.get(day) ?? usual;
      return {
        roll,
        counts: { going: roll.going.length, maybe: roll.maybe.length, no: roll.no.length },
        myAnswer: ANSWERS.find((answer) => roll[answer].includes(userId)) ?? null,
        friendIdsGoing: roll.going.filter((id) => friendIds.has(id)),
      };
    },
  };
}
