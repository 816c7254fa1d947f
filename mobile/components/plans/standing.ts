import type { EventDetail } from '@debei/core/schemas/event';
import type { Person } from '@debei/core/schemas/user';

/** Whether there are days left to vote on. */
export const isVoting = (event: EventDetail): boolean =>
  event.dateOptions.length > 0 && event.status === 'active' && event.occurrences.length > 0;

/** For the host. In a poll, a vote for any day is an answer. */
export const silentGuests = ({ unanswered, voters }: EventDetail): Person[] =>
  unanswered.filter(({ id }) => !voters.some((voter) => voter.id === id));

/** Whether the viewer's yes waits for a place, or would. */
export const mustWait = ({
  capacity,
  counts,
  myAnswer,
  myWaitingPlace,
}: Pick<EventDetail, 'capacity' | 'counts' | 'myAnswer' | 'myWaitingPlace'>): boolean =>
  myAnswer === 'going' ? Boolean(myWaitingPlace) : counts.going >= (capacity ?? Infinity);
