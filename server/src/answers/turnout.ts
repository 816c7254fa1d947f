import { answersOn, countAnswers, type Counts } from '@debei/core/answers';
import { groupBy } from '@debei/core/collections';
import type { Day } from '@debei/core/time';
import type { Answer } from '@debei/core/vocabulary';
import type { Context } from '../context';
import type { EventRow } from '../events/tables';

/** Who comes on one date, as one member sees it. */
export interface Turnout {
  answers: ReadonlyMap<string, Answer>;
  counts: Counts;
  myAnswer: Answer | null;
  friendIdsGoing: string[];
}

interface Turnouts {
  turnoutOn: (eventId: string, day: Day) => Turnout;
  friendIds: ReadonlySet<string>;
}

export async function loadTurnouts(
  { stores }: Context,
  userId: string,
  events: readonly EventRow[],
): Promise<Turnouts> {
  const [rsvps, friendIds] = await Promise.all([
    stores.rsvps.ofEvents(events.map(({ id }) => id)),
    stores.friendships.friendIds(userId),
  ]);
  const byEvent = groupBy(rsvps, (rsvp) => rsvp.eventId);
  return {
    friendIds: new Set(friendIds),
    turnoutOn(eventId, day) {
      const answers = answersOn(byEvent.get(eventId) ?? [], day);
      return {
        answers,
        counts: countAnswers(answers.values()),
        myAnswer: answers.get(userId) ?? null,
        friendIdsGoing: friendIds.filter((id) => answers.get(id) === 'going'),
      };
    },
  };
}
