import type { EventDetail } from '@debei/core/schemas/event';
import type { AnswerInput } from '@debei/core/schemas/event-input';
import type { Person } from '@debei/core/schemas/user';

type Tally = Pick<EventDetail, 'counts' | 'myAnswer' | 'waitingCount' | 'myWaitingPlace'>;

/** Changes a cached event as the server is about to, so that a tap shows at once. */
export function applyAnswer(event: EventDetail, me: Person, input: AnswerInput): void {
  const { id, username, displayName, avatarUrl } = me;
  const { answer, occurrenceDate } = input;
  const isSomeoneElse = (person: Person): boolean => person.id !== id;
  const covers = (date: EventDetail['occurrence']): boolean =>
    !occurrenceDate || date.occurrenceDate === occurrenceDate;
  const isPoll = event.dateOptions.length > 0;
  const capacity = (!isPoll && event.capacity) || Infinity;
  const earlier = event.attendees.find((person) => person.id === id)?.companions ?? 0;
  const companions = answer === 'going' ? (input.companions ?? earlier) : 0;

  function recount(tally: Tally): void {
    const { counts, myAnswer, myWaitingPlace } = tally;
    const hadPlace = myAnswer === 'going' && !myWaitingPlace;
    if (myWaitingPlace) tally.waitingCount--;
    else if (myAnswer) counts[myAnswer] -= hadPlace ? 1 + earlier : 1;
    const waits = answer === 'going' && !hadPlace && counts.going + 1 + companions > capacity;
    if (waits) tally.waitingCount++;
    else counts[answer] += 1 + companions;
    tally.myAnswer = answer;
    tally.myWaitingPlace = waits ? (myWaitingPlace ?? tally.waitingCount) : null;
  }

  event.occurrences.filter(covers).forEach(recount);
  const person = { id, username, displayName, avatarUrl };
  if (isPoll) {
    const votes = event.occurrences.map(({ myAnswer }) => myAnswer);
    event.voters = [{ ...person, votes }, ...event.voters.filter(isSomeoneElse)];
  }
  if (!covers(event.occurrence)) return;
  recount(event);
  event.attendees = [
    { ...person, answer, companions, waitingPlace: event.myWaitingPlace, byHost: false },
    ...event.attendees.filter(isSomeoneElse),
  ];
}
