import type { Answered } from '@debei/core/answers';
import type { Instant } from '@debei/core/time';

export interface RsvpRow extends Answered {
  eventId: string;
  updatedAt: Instant;
}

export interface AnswerNews {
  /** Stands for this moment, to ask from next time. */
  mark: string;
  changedEventIds: string[];
  changedUserIds: string[];
  friends: [userId: string, friendIds: string[]][];
}

export interface AnswerTables {
  rsvps: RsvpRow;
  /** The transaction that last changed each event's answers. Triggers write it. */
  answerChanges: { eventId: string; changedBy: string };
}
