import type { EventDetail } from '@debei/core/schemas/event';
import type { AnswerInput } from '@debei/core/schemas/event-input';
import type { Person } from '@debei/core/schemas/user';

/** Changes a cached event as the server is about to, so that a tap shows at once. */
export function applyAnswer(
  event: EventDetail,
  { id, username, displayName, avatarUrl }: Person,
  { answer, occurrenceDate }: AnswerInput,
): void {
  const covers = (date: EventDetail['occurrence']): boolean =>
    !occurrenceDate || date.occurrenceDate === occurrenceDate;

  function recount(tally: Pick<EventDetail, 'counts' | 'myAnswer'>): void {
    if (tally.myAnswer) tally.counts[tally.myAnswer]--;
    tally.counts[answer]++;
    tally.myAnswer = answer;
  }

  event.occurrences.filter(covers).forEach(recount);
  if (!covers(event.occurrence)) return;
  recount(event);
  const isSomeoneElse = (person: Person): boolean => person.id !== id;
  event.attendees = [
    { id, username, displayName, avatarUrl, answer },
    ...event.attendees.filter(isSomeoneElse),
  ];
}
