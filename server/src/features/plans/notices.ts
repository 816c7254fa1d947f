import type { Day } from '@debei/core/time';
import type { Answer } from '@debei/core/vocabulary';

/** What guests hear about a poll, their place and their missing answer. */
interface About {
  eventId: string;
  /** Null for a single event, and for all dates. */
  occurrenceDate: Day | null;
}

export interface DatePicked {
  kind: 'datePicked';
  eventId: string;
}
export type Question = About &
  ({ kind: 'confirm' } | { kind: 'nudge' | 'nudgeToVote'; actorId: string });
export type AnswerEntered = About & { kind: 'answerEntered'; actorId: string; answer: Answer };
