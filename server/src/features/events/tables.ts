import type { Admission } from '@debei/core/admission';
import type { OwnDate, Schedule } from '@debei/core/recurrence';
import type { Picture } from '@debei/core/schemas/picture';
import type { Seated } from '@debei/core/seating';
import type { Day, Instant } from '@debei/core/time';
import type { Guarded, GuestStatus } from '@debei/core/visibility';
import type { Category } from '@debei/core/vocabulary';
import type { Whereabouts } from '@debei/core/whereabouts';

/** An event without its description, which is most of its size and in no list. */
export interface EventFacts extends Admission, Schedule, Guarded, Whereabouts {
  id: string;
  title: string;
  category: Category;
  /** An import guessed the category, and no curator has chosen one since. */
  categoryInferred: boolean;
  allDay: boolean;
  ownDates: OwnDate[];
  dateOptions: Instant[];
  /** The places on each date, the host's included. */
  capacity: number | null;
  maxCompanions: number;
  confirmEachDate: boolean;
  /** The latest date for which guests were asked to confirm. */
  askedFor: Day | null;
  /** When the host last reminded those who have not answered. */
  nudgedAt: Instant | null;
  reviewReason: string | null;
  /** A member's event that a curator has approved, now or earlier. */
  wasPublic: boolean;
  showHost: boolean;
  wholeGroup: boolean;
  leadsToId: string | null;
  leadsToDate: Day | null;
  groupId: string | null;
  status: 'active' | 'cancelled';
  cancelledAt: Instant | null;
  /** It is cancelled only because no source lists it any more, and returns if one does. */
  withdrawn: boolean;
  cancelReason: string | null;
  recommended: boolean;
  organiser: string | null;
  link: string | null;
  picture: Picture | null;
  chatChannelId: string;
  /** Stands for the request that made the event, so that a retry makes no second one. */
  clientKey: string | null;
  createdAt: Instant;
}

export interface EventRow extends EventFacts {
  description: string | null;
}

export interface Participant {
  eventId: string;
  userId: string;
}

export interface AnswerRow extends Seated, Participant {
  /** The host entered it for them. */
  byHost: boolean;
  openToMeet: boolean;
}

export interface GuestRow extends Participant {
  status: GuestStatus;
  inviterId: string | null;
  /** They were a guest before the event became public. */
  early?: boolean | null;
  /** The date of a series that the invitation points at. */
  occurrenceDate: Day | null;
  createdAt: Instant;
}

declare module '../../platform/db/database' {
  interface Database {
    events: EventRow;
    answers: AnswerRow;
    guests: GuestRow;
    formerIds: { id: string; eventId: string };
  }
}
