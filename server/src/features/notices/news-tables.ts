import type { Instant } from '@debei/core/time';
import type { Addressed } from './notice';

export interface NewsRow extends Addressed {
  id: string;
  seq: number;
  /** It may hold their words, so it goes with their account. */
  causedBy: string | null;
  createdAt: Instant;
  read: boolean;
  /** Until they have opened the event. */
  marksEvent: boolean;
  /** How many more of a grouped kind it has taken in since its last quiet hour. */
  repeats: number;
}

/** A mail that waits, or one that went and whose links still work. */
export interface MailRow extends Addressed {
  /** The secret in its links. */
  token: string;
  seq: number;
  /** The event whose changes go out together. */
  bundle: string | null;
  plannedAt: Instant;
  /** When it is tried next. Null once it is sent. */
  dueAt: Instant | null;
  attempts: number;
  sentAt: Instant | null;
}

declare module '../../platform/db/database' {
  interface Database {
    news: NewsRow;
    mails: MailRow;
  }
}
