import type { Answered } from '@debei/core/answers';
import type { Instant } from '@debei/core/time';

export interface RsvpRow extends Answered {
  eventId: string;
  updatedAt: Instant;
}

export interface AnswerTables {
  rsvps: RsvpRow;
}
