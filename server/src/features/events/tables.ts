import type { Admission } from '@debei/core/admission';
import type { Picture } from '@debei/core/schemas/picture';
import type { Answered } from '@debei/core/answers';
import type { Schedule } from '@debei/core/recurrence';
import type { Day, Instant } from '@debei/core/time';
import type { Guarded, GuestStatus } from '@debei/core/visibility';
import type { Category } from '@debei/core/vocabulary';

export interface Whereabouts {
  placeId: string | null;
  freeAddress: string | null;
  town: string | null;
  lat: number | null;
  lng: number | null;
  approximate: boolean;
}

export interface EventRow extends Admission, Schedule, Guarded, Whereabouts {
  id: string;
  title: string;
  category: Category;
  /** An import guessed the category, and no curator has chosen one since. */
  categoryInferred: boolean;
  description: string | null;
  allDay: boolean;
  /** On a public copy: the member's event that a curator approved. */
  originalId: string | null;
  groupId: string | null;
  status: 'active' | 'cancelled';
  cancelledAt: Instant | null;
  recommended: boolean;
  organiser: string | null;
  link: string | null;
  picture: Picture | null;
  chatChannelId: string;
  /** Stands for the request that made the event, so that a retry makes no second one. */
  clientKey: string | null;
  createdAt: Instant;
}

export interface Participant {
  eventId: string;
  userId: string;
}

export interface AnswerRow extends Answered, Participant {
  updatedAt: Instant;
}

export interface GuestRow extends Participant {
  status: GuestStatus;
  inviterId: string | null;
  /** The date of a series that the invitation points at. */
  occurrenceDate: Day | null;
  createdAt: Instant;
}

declare module '../../platform/db/database' {
  interface Database {
    events: EventRow;
    answers: AnswerRow;
    guests: GuestRow;
  }
}
